import { mapValues } from 'lodash-es';
import type { Content } from 'pdfmake/interfaces';

const DEFAULT_MIN_LENGTH = 30;
const CHILD_KEYS = ['text', 'stack', 'columns'];

function splitText(text: string, longWordPattern: RegExp): Content {
  // With a capturing group, `split` returns the long words at the odd indexes.
  const parts = text.split(longWordPattern);
  if (parts.length === 1) return text;
  return { text: parts.map((part, index) => ({ text: part, wordBreak: index % 2 === 1 ? 'break-all' : 'normal' })) };
}

function splitNode(node: unknown, longWordPattern: RegExp): unknown {
  if (typeof node === 'string') return splitText(node, longWordPattern);
  if (Array.isArray(node)) return node.map((child) => splitNode(child, longWordPattern));
  if (typeof node !== 'object' || node === null) return node;
  return mapValues(node, (value, key) => (CHILD_KEYS.includes(key) ? splitNode(value, longWordPattern) : value));
}

/**
 * Lets each word of `minLength` or more characters break at any character. Without this, pdfmake widens a flexible
 * column to its longest word, past the edge of the page if necessary.
 */
export function breakLongWords(content: Content, minLength: number = DEFAULT_MIN_LENGTH): Content {
  // A line can already break after a hyphen, unless a digit follows it.
  return splitNode(content, new RegExp(`((?:[^\\s-]|-(?=\\d)){${minLength},})`)) as Content;
}
