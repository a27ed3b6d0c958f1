import { expect, it } from 'vitest';
import { isLegibleSignature } from './signature';

it('accepts a single vertical stroke', () => {
  expect(
    isLegibleSignature([
      [
        { x: 10, y: 10 },
        { x: 10, y: 80 },
      ],
    ]),
  ).toBe(true);
});

it('rejects scattered dots', () => {
  expect(
    isLegibleSignature([
      [{ x: 10, y: 10 }],
      [
        { x: 200, y: 90 },
        { x: 202, y: 91 },
      ],
    ]),
  ).toBe(false);
});
