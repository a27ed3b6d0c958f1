/** Writes the icon font cut down to the glyphs whose names appear as strings in the app's source. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const SOURCE_DIRECTORY = new URL('../app/src/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('generated/', import.meta.url);

const codePoints: Record<string, number> = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
const sourcePaths = (await readdir(SOURCE_DIRECTORY, { recursive: true })).filter((path) => /\.tsx?$/.test(path));
const sources = await Promise.all(sourcePaths.map((path) => readFile(new URL(path, SOURCE_DIRECTORY), 'utf8')));
const names = (sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []).filter((name) =>
  Object.hasOwn(codePoints, name),
);
const glyphs = String.fromCodePoint(...new Set(names.map((name) => codePoints[name])));

const font = await readFile(require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('icons.woff2', OUTPUT_DIRECTORY), await subsetFont(font, glyphs, { targetFormat: 'woff2' }));
