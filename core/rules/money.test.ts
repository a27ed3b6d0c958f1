import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPence, parsePounds } from './money';

describe('parsePounds', () => {
  it.each([
    ['£1,200', 120000],
    ['1200.5', 120050],
    [' £ 8.75 ', 875],
    ['.5', 50],
    ['-£20', -2000],
    ['£-20', -2000],
  ])('parses %j as %i pence', (text, expected) => expect(parsePounds(text)).toBe(expected));

  it.each(['', '£', '1,20', '1.234', '12 50', '1e3', '--5', 'ten'])('rejects %j', (text) => {
    expect(parsePounds(text)).toBeNull();
  });

  it('inverts formatPence', () => {
    fc.assert(
      fc.property(fc.integer(), (pence) => parsePounds(formatPence(pence)) === pence),
      { seed: 1 },
    );
  });
});
