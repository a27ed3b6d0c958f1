import { expect, test } from 'vitest';
import { formatCount, formatDocumentTitle } from './text';

test.each([
  ['Invoice-1043.pdf', 'Invoice 1043'],
  ['Drawing-J-0012-01-Rev-A.pdf', 'Drawing J-0012-01 Rev A'],
  ['Hire-terms-J-0006-signed.pdf', 'Hire terms J-0006 (signed copy)'],
  ['Inspection-report-K7M4-9QXD-9-Jan-2027.pdf', 'Inspection report K7M4-9QXD 9 Jan 2027'],
])('the title of %s is "%s"', (filename, expected) => {
  expect(formatDocumentTitle(filename)).toBe(expected);
});

test.each([
  [1, '1 hour'],
  [37.25, '37.25 hours'],
  [10_011, '10,011 hours'],
])('a count of %d reads "%s"', (count, expected) => {
  expect(formatCount(count, 'hour')).toBe(expected);
});
