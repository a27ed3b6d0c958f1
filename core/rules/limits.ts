export const limits = {
  uploadBytes: 25 * 1024 * 1024,
  imagePixels: 100_000_000,
  /** Pictures are scaled to fit this edge, on the device and again on the server. */
  photoEdgePixels: 2000,
  photosPerRecord: 40,
  linesPerDocument: 500,
  textLength: 100_000,
  shortTextLength: 300,
  jsonBodyBytes: 1024 * 1024,
  partsPerDrawing: 100_000,
  /** With `quantity` and `linesPerDocument`, keeps every document total a safe integer. */
  pence: 100_000_000,
  quantity: 50_000,
} as const;
