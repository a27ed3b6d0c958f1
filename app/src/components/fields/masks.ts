/** Masks only insert separators. They never drop a letter or digit, so a typing mistake still fails validation. */
import type { Mask, MaskArray } from 'react-native-mask-input';

const CHARACTER = /[A-Z0-9]/;

function countCharacters(text: string): number {
  return text.replace(/[^A-Z0-9]/g, '').length;
}

/** Builds groups of the given lengths, then one more that holds the rest of `text`. */
function buildGroups(text: string, groupLengths: number[], separator: string): MaskArray {
  const buildGroup = (length: number): RegExp[] => Array.from({ length }, () => CHARACTER);
  return [...groupLengths.flatMap((length) => [...buildGroup(length), separator]), ...buildGroup(text.length)];
}

/** The last three characters are the inward code, once there are enough for a whole postcode. */
export const postcodeMask: Mask = (text = '') =>
  buildGroups(text, countCharacters(text) >= 5 ? [countCharacters(text) - 3] : [], ' ');

export const vatNumberMask: Mask = (text = '') =>
  buildGroups(text, /^\s*[A-Z]/.test(text) ? [2, 3, 4, 2] : [3, 4, 2], ' ');

export const sortCodeMask: Mask = (text = '') => buildGroups(text, [2, 2], '-');
