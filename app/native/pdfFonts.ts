import type { PdfFonts } from '@/device/types';
import { fonts } from '@/theme';
import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

function readBundledFont(name: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${name}.ttf`, 'base64')
    : readFile(`${MainBundlePath}/${name}.ttf`, 'base64');
}

/** Reads the font files that the screens already use. */
export async function loadPdfFonts(): Promise<PdfFonts> {
  return { regular: await readBundledFont(fonts.regular), bold: await readBundledFont(fonts.semibold) };
}
