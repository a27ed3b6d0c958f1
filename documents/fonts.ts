import type { TFontDictionary, TFontFamilyTypes } from 'pdfmake/interfaces';

export const FONT_FAMILY = 'Inter';
/** The small lettering of drawing sheets, which does not need kerning. */
export const LETTERING_FONT_FAMILY = 'InterLettering';

/** The fonts' bytes on the server, and virtual file names on a device. */
export type FontFiles = Record<'regular' | 'bold', TFontFamilyTypes['normal']>;

/** Documents use no italics. */
function createFamily({ regular, bold }: FontFiles): TFontFamilyTypes {
  return { normal: regular, italics: regular, bold, bolditalics: bold };
}

export function createFontDictionary(files: FontFiles, letteringFiles: FontFiles = files): TFontDictionary {
  return { [FONT_FAMILY]: createFamily(files), [LETTERING_FONT_FAMILY]: createFamily(letteringFiles) };
}
