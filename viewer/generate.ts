/** Bundles the two entry points in `page/` into string modules that the app and the server import. */
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { buildEmbeddedHtml } from './page/embeddedHtml';

async function bundleScript(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['es2020', 'safari15'],
    write: false,
  });
  return outputFiles[0].text;
}

function writeModule(name: string, constants: Record<string, string>): Promise<void> {
  const lines = Object.entries(constants).map(
    ([constantName, value]) => `export const ${constantName}: string = ${JSON.stringify(value)};\n`,
  );
  return writeFile(`generated/${name}.ts`, lines.join(''));
}

const [embeddedScript, clientScript] = await Promise.all(
  ['page/embeddedEntry.ts', 'page/clientEntry.ts'].map(bundleScript),
);
await mkdir('generated', { recursive: true });
await writeModule('embeddedPage', { EMBEDDED_PAGE_HTML: buildEmbeddedHtml(embeddedScript) });
await writeModule('clientScript', { CLIENT_SCRIPT: clientScript });
await writeModule('hashes', {
  EMBEDDED_SCRIPT_SHA256_BASE64: createHash('sha256').update(embeddedScript).digest('base64'),
  CLIENT_SCRIPT_SHA256_HEX: createHash('sha256').update(clientScript).digest('hex'),
});
