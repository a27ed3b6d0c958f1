const { fork } = require('node:child_process');
const path = require('node:path');

/** The server runs in its own process because Jest cannot load its ES modules. */
module.exports = async function startServer() {
  const child = fork(path.join(__dirname, 'serveSample.js'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  const urls = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', (code) => reject(new Error(`serveSample.js exited with code ${code}`)));
  });
  Object.assign(process.env, urls);
};
