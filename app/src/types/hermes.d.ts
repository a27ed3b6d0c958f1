/** Globals that Hermes provides and React Native's type definitions omit. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: ArrayBuffer | Uint8Array): string;
}
