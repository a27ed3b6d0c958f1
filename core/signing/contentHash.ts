import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { isPlainObject, sortBy } from 'lodash-es';

function sortKeys(_key: string, value: unknown): unknown {
  return isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value as object), ([key]) => key)) : value;
}

/** Returns the hex SHA-256 of `content` as JSON with sorted keys, because `jsonb` does not preserve key order. */
export function hashContent(content: object): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(content, sortKeys))));
}
