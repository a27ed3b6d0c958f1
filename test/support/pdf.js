import { extractText } from 'unpdf';

/** Returns the text of each page. */
export async function readPdfPages(bytes) {
  return (await extractText(new Uint8Array(bytes))).text;
}

/** Returns all the text, with each run of white space as one space. */
export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).join(' ').replace(/\s+/g, ' ');
}
