import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { getCancelUntil } from './cancellation';
import { hashContent } from './contentHash';

it.each([
  ['2027-03-01T23:59:00Z', '2027-03-15'],
  ['2027-06-01T23:30:00Z', '2027-06-16'],
])('counts 14 days from the London date of %s', (signedAt, expected) => {
  expect(getCancelUntil(signedAt)).toBe(expected);
});

it('hashes content as JSON with its keys sorted at every depth', () => {
  const expected = createHash('sha256').update('{"a":[{"x":"£","y":2}],"b":null}').digest('hex');
  expect(hashContent({ b: null, a: [{ y: 2, x: '£' }] })).toBe(expected);
});
