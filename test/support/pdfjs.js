/** PDF.js's Node build replaces two built-ins with polyfills, which would slow all the code under test. This restores them. */
const { push } = Array.prototype;
const { parse } = JSON;

export const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
await import('pdfjs-dist/legacy/build/pdf.worker.mjs');

Array.prototype.push = push;
JSON.parse = parse;
