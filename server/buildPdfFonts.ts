/**
 * Writes the PDF fonts with every glyph but without OpenType layout tables, so text has no kerning or ligatures.
 * Applying those tables takes more than half the time of rendering a PDF.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  keepAllGlyphs: true,
  dropTables: ['GSUB', 'GPOS', 'GDEF'],
  noHinting: true,
  // A character that the font lacks must print as a box, not as a blank.
  notdefOutline: true,
} as const;

async function encodeFont(path: string): Promise<string> {
  const font = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${path}`));
  return (await subsetFont(font, '', SUBSET_OPTIONS)).toString('base64');
}

const fonts = {
  regular: await encodeFont('400Regular/Inter_400Regular.ttf'),
  bold: await encodeFont('600SemiBold/Inter_600SemiBold.ttf'),
};
const outputDirectory = new URL('generated/', import.meta.url);
await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('pdfFonts.json', outputDirectory), JSON.stringify(fonts));
