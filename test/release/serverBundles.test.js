import { readFile } from 'node:fs/promises';
import { relative, resolve } from 'node:path';
import { build } from 'vite';
import { expect, it } from 'vitest';

function listTopDirectories(paths) {
  const projectPaths = paths.filter((path) => !path.includes('node_modules') && !path.startsWith('\0'));
  return [...new Set(projectPaths.map((path) => relative('.', path).split('/')[0]))];
}

it.each(['main', 'pdfWorker'])('builds the server’s %s bundle without dev/ or test/', async (name) => {
  const { sources } = JSON.parse(await readFile(`server/dist/${name}.js.map`, 'utf8'));
  const directories = listTopDirectories(sources.map((source) => resolve('server/dist', source)));
  expect(directories.filter((directory) => ['server', 'dev', 'test', 'app'].includes(directory))).toEqual(['server']);
});

it('builds the website without dev/ or test/', async () => {
  const { output } = await build({ root: 'web', logLevel: 'silent', build: { write: false } });
  const directories = listTopDirectories(output.flatMap((chunk) => chunk.moduleIds ?? []));
  expect(directories.filter((directory) => ['server', 'dev', 'test', 'app'].includes(directory))).toEqual(['app']);
});
