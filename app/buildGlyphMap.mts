/** Writes the code points of the icons whose names appear as strings in the app's source. The full map has over 7,000. */
import { pick } from 'lodash-es';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const SOURCE_DIRECTORY = new URL('src/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('generated/', import.meta.url);

const codePoints: object = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const sourcePaths = (await readdir(SOURCE_DIRECTORY, { recursive: true })).filter((path) => /\.tsx?$/.test(path));
const sources = await Promise.all(sourcePaths.map((path) => readFile(new URL(path, SOURCE_DIRECTORY), 'utf8')));
const stringLiterals = sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('glyphMap.json', OUTPUT_DIRECTORY), JSON.stringify(pick(codePoints, stringLiterals)));
