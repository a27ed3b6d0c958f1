/** Not every Hermes release has `TextDecoder`, and pdfmake needs its ASCII and UTF-16 decoders to read fonts. */
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

if (!('TextDecoder' in globalThis)) Object.assign(globalThis, { TextDecoder });
