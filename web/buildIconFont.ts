/** Writes the icon font cut down to the glyphs that the app uses. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import glyphMap from '../app/generated/glyphMap.json';

const FONT_MODULE = '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const OUTPUT_DIRECTORY = new URL('generated/', import.meta.url);

const font = await readFile(createRequire(import.meta.url).resolve(FONT_MODULE));
const glyphs = String.fromCodePoint(...Object.values(glyphMap));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('icons.woff2', OUTPUT_DIRECTORY), await subsetFont(font, glyphs, { targetFormat: 'woff2' }));
