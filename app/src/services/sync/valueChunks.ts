/** Android cannot read back a stored value over about 2 MB, so a longer JSON text is stored as a header and chunks. */
import { times } from 'lodash-es';

/** In UTF-16 code units, each of which takes at most three bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;
/** No JSON text starts with this. */
const HEADER_PREFIX = 'chunks:';
const CHUNK_KEY_PATTERN = /#chunk\d+$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function buildChunkKey(key: string, index: number): string {
  return `${key}#chunk${index}`;
}

export function isChunkKey(key: string): boolean {
  return CHUNK_KEY_PATTERN.test(key);
}

/** Returns the keys of the chunks that `storedValue` is the header of, or none if it is plain JSON. */
export function listChunkKeys(key: string, storedValue: string): string[] {
  if (!storedValue.startsWith(HEADER_PREFIX)) return [];
  return times(Number(storedValue.slice(HEADER_PREFIX.length)), (index) => buildChunkKey(key, index));
}

/** Returns the storage entries for `json`. A surrogate pair stays in one chunk, because half of one is not valid UTF-8. */
export function splitIntoEntries(key: string, json: string): [key: string, value: string][] {
  if (json.length <= MAX_CHUNK_LENGTH) return [[key, json]];
  const chunkEntries: [string, string][] = [];
  let start = 0;
  while (start < json.length) {
    let end = start + MAX_CHUNK_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(json.charAt(end - 1))) end -= 1;
    chunkEntries.push([buildChunkKey(key, chunkEntries.length), json.slice(start, end)]);
    start = end;
  }
  return [[key, HEADER_PREFIX + chunkEntries.length], ...chunkEntries];
}
