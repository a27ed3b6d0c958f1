import type { TFontDictionary, TFontFamilyTypes } from 'pdfmake/interfaces';

export const FONT_FAMILY = 'Inter';

/** `files` are parsed fonts on the server and virtual file names on a device. Documents use no italics. */
export function createFontDictionary(files: Record<'regular' | 'bold', TFontFamilyTypes['normal']>): TFontDictionary {
  return {
    [FONT_FAMILY]: { normal: files.regular, italics: files.regular, bold: files.bold, bolditalics: files.bold },
  };
}
