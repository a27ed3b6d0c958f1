import type { TFontDictionary } from 'pdfmake/interfaces';

export const FONT_FAMILY = 'Inter';

/** `files` are paths on the server and virtual file names on a device. Documents use no italics. */
export function createFontDictionary(files: { regular: string; bold: string }): TFontDictionary {
  return {
    [FONT_FAMILY]: { normal: files.regular, italics: files.regular, bold: files.bold, bolditalics: files.bold },
  };
}
