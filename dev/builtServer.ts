import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSandbox, type Sandbox } from './sandbox';

const START_TIMEOUT_MS = 90_000;
/** The heap limits of `npm start`. */
const NODE_FLAGS = ['--max-old-space-size=768'];

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the output of `npm run build` as `npm start` does, from the repository root, and resolves once it answers. */
export async function spawnBuiltServer(
  environment: Record<string, string>,
  { isQuiet = false }: { isQuiet?: boolean } = {},
): Promise<ChildProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS, 'server/dist/main.js'], {
    env: environment,
    stdio: ['ignore', isQuiet ? 'ignore' : 'pipe', 'inherit'],
  });
  // Passes on warnings and errors from the server's log.
  child.stdout?.on('data', (chunk: Buffer) => /"level":[456]0/.test(chunk.toString()) && process.stderr.write(chunk));
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(`http://127.0.0.1:${environment.PORT}`))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`server/dist/main.js did not start (exit code ${child.exitCode}); run "npm run build" first`);
    }
    await sleep(100);
  }
  return child;
}

export async function killProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

export interface BuiltServer extends Sandbox {
  process: ChildProcess;
}

/** Starts the built server in a new sandbox. `dispose` stops it and removes the sandbox. */
export async function startBuiltServer(): Promise<BuiltServer> {
  const sandbox = await createSandbox();
  const child = await spawnBuiltServer(sandbox.environment);
  return { ...sandbox, process: child, dispose: () => killProcess(child).then(sandbox.dispose) };
}
