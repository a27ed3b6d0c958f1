import { getDocument } from './pdfjs';

async function readPageText(pdf, pageNumber) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  return items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join('');
}

/** Returns the text of each page. */
export async function readPdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => readPageText(pdf, index + 1)));
  } finally {
    await pdf.destroy();
  }
}

/** Returns all the text, with each run of white space as one space. */
export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).join(' ').replace(/\s+/g, ' ');
}

/** Returns the first page as a PNG, at `scale` pixels a point. */
export async function rasterizeFirstPage(bytes, scale) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer('image/png');
  } finally {
    await pdf.destroy();
  }
}
