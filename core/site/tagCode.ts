/** Omits 0, 1, I, L, O and U, which are misread on a weathered tag. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;
/** The leading 48 bits of a version 4 UUID are all random. */
const RANDOM_HEX_DIGIT_COUNT = 12;

/** Returns a code such as `K7M4-9QXD`, one of 30^8, from a version 4 UUID. */
export function createTagCode(randomUuid: string): string {
  const randomValue = parseInt(randomUuid.replace(/-/g, '').slice(0, RANDOM_HEX_DIGIT_COUNT), 16);
  const characters = Array.from(
    { length: 2 * GROUP_LENGTH },
    (_, index) => ALPHABET[Math.floor(randomValue / ALPHABET.length ** index) % ALPHABET.length],
  ).join('');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

/** Returns the form in which tag codes are compared: upper case, without separators. */
export function normalizeTagCode(tagCode: string): string {
  return tagCode.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
}

/** The address in a tag's QR code. */
export function buildTagUrl(serverUrl: string, tagCode: string): string {
  return `${serverUrl}/t/${tagCode.replace(/ /g, '-')}`;
}

/** Returns the normalised code from a scanned tag address or a typed code. */
export function extractTagCode(text: string): string {
  return normalizeTagCode(/\/t\/([^/?#]+)/i.exec(text)?.[1] ?? text);
}
