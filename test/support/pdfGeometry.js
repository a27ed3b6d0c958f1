import { getDocument, OPS, Util } from './pdfjs';

const MM_PER_POINT = 25.4 / 72;
const CAP_HEIGHT_EMS = 0.73;
const ARGUMENT_COUNTS = {
  [OPS.moveTo]: 2,
  [OPS.lineTo]: 2,
  [OPS.curveTo]: 6,
  [OPS.curveTo2]: 4,
  [OPS.curveTo3]: 4,
  [OPS.rectangle]: 4,
  [OPS.closePath]: 0,
};

function transformPoint(point, matrix) {
  const [x, y] = Util.applyTransform(point, matrix);
  return { x, y };
}

function listPathSegments([operators, coordinates], matrix) {
  const segments = [];
  let offset = 0;
  for (const operator of operators) {
    if (operator === OPS.lineTo) {
      segments.push([offset - 2, offset].map((start) => transformPoint(coordinates.slice(start, start + 2), matrix)));
    }
    offset += ARGUMENT_COUNTS[operator];
  }
  return segments;
}

function listSegments({ fnArray, argsArray }, pageMatrix) {
  const matrices = [pageMatrix];
  return fnArray.flatMap((operator, index) => {
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[index]));
    return operator === OPS.constructPath ? listPathSegments(argsArray[index], matrices.at(-1)) : [];
  });
}

function measureText({ str, transform, width }, pageMatrix) {
  const emBox = [0, 0, width / Math.hypot(transform[0], transform[1]), CAP_HEIGHT_EMS];
  const [left, top, right, bottom] = Util.getAxialAlignedBoundingBox(emBox, Util.transform(pageMatrix, transform));
  return { text: str, box: { left, top, right, bottom } };
}

async function measurePage(page) {
  const { width, height, transform } = page.getViewport({ scale: MM_PER_POINT });
  const { items } = await page.getTextContent();
  const texts = items.filter((item) => item.str.trim() !== '').map((item) => measureText(item, transform));
  return { width, height, texts, segments: listSegments(await page.getOperatorList(), transform) };
}

/** Returns each page's size, text boxes and straight segments, in millimetres from its top left corner. */
export async function measurePdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(measurePage)),
    );
  } finally {
    await pdf.destroy();
  }
}
