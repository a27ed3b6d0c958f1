/** Builds what can be built without a mobile SDK. It takes minutes, so it runs as `npm run test:release`. */
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import appManifest from '../../app/package.json';

const CLI_PATH = resolve('node_modules/react-native/cli.js');
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
/** Linked without being imported: the icon font, and a native dependency of the camera. */
const NATIVE_ONLY_DEPENDENCIES = ['@react-native-vector-icons/material-design-icons', 'react-native-nitro-image'];
const outputDirectory = await mkdtemp(join(tmpdir(), 'soleboard-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

function runCommand(command, commandArguments) {
  return promisify(execFile)(command, commandArguments, {
    cwd: 'app',
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: 2 ** 28,
  });
}

async function listNativeDependencies() {
  const names = [];
  for (const name of Object.keys(appManifest.dependencies).filter((candidate) => candidate !== 'react-native')) {
    const directory = [join('app/node_modules', name), join('node_modules', name)].find(existsSync);
    if ((await readdir(directory)).some((filename) => filename.endsWith('.podspec'))) names.push(name);
  }
  return names.sort();
}

describe.each(['android', 'ios'])('%s', (platform) => {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  let projectSources;

  beforeAll(async () => {
    const outputArguments = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
    await runCommand(process.execPath, [
      CLI_PATH,
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      ...outputArguments,
    ]);
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    projectSources = sources.map((source) => relative('.', source));
  }, 1_200_000);

  it('compiles to Hermes bytecode', async () => {
    const hermesc = resolve('node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc');
    await runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
    expect((await stat(`${bundlePath}.hbc`)).size).toBeGreaterThan(1_000_000);
  }, 600_000);

  it('holds nothing from dev/ or test/ but the push service', () => {
    expect(projectSources.filter((source) => /^(dev|test|bench)\//.test(source))).toEqual([
      'dev/notifeePushService.ts',
    ]);
  });

  it('autolinks exactly the native dependencies that its bundle imports', async () => {
    const { dependencies } = JSON.parse((await runCommand(process.execPath, [CLI_PATH, 'config'])).stdout);
    const linkedNames = Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
    const isImported = (name) => projectSources.some((source) => source.includes(`node_modules/${name}/`));
    const expectedNames = (await listNativeDependencies()).filter(
      (name) => isImported(name) || NATIVE_ONLY_DEPENDENCIES.includes(name),
    );
    expect(linkedNames.sort()).toEqual(expectedNames);
  });

  it('generates the native module bindings', async () => {
    const directory = join(outputDirectory, `${platform}-codegen`);
    const script = resolve('node_modules/react-native/scripts/generate-codegen-artifacts.js');
    await runCommand(process.execPath, [
      script,
      '--path',
      resolve('app'),
      '--targetPlatform',
      platform,
      '--outputPath',
      directory,
    ]);
    expect(await readdir(directory, { recursive: true })).toContainEqual(expect.stringMatching(/rnscreens\/Props\.h$/));
  });
});
