/**
 * Writes the PDF fonts with every glyph but only the layout features that documents need.
 * Shaping text with all of Inter's features takes more than half the time of rendering a PDF.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  keepAllGlyphs: true,
  noHinting: true,
  // A character that the font lacks must print as a box, not as a blank.
  notdefOutline: true,
} as const;
const TEXT_OPTIONS = { ...SUBSET_OPTIONS, keepFeatures: ['kern', 'mark'], dropTables: ['GSUB'] };
const LETTERING_OPTIONS = { ...SUBSET_OPTIONS, dropTables: ['GSUB', 'GPOS', 'GDEF'] };

async function encodeFont(path: string, options: typeof SUBSET_OPTIONS): Promise<string> {
  const font = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${path}`));
  return (await subsetFont(font, '', options)).toString('base64');
}

async function encodeFamily(options: typeof SUBSET_OPTIONS): Promise<{ regular: string; bold: string }> {
  return {
    regular: await encodeFont('400Regular/Inter_400Regular.ttf', options),
    bold: await encodeFont('600SemiBold/Inter_600SemiBold.ttf', options),
  };
}

const fonts = { text: await encodeFamily(TEXT_OPTIONS), lettering: await encodeFamily(LETTERING_OPTIONS) };
const outputDirectory = new URL('generated/', import.meta.url);
await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('pdfFonts.json', outputDirectory), JSON.stringify(fonts));
