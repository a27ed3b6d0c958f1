import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: { main: 'src/main.ts', loadPostcodes: 'src/loadPostcodes.ts', pdfWorker: 'src/pdf/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  jsx: 'automatic',
  sourcemap: true,
  // Workspace packages export TypeScript source, so they are bundled; registry packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@soleboard/')),
});
