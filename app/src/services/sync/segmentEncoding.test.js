import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeSegment, encodeSegment } from './segmentEncoding';

const copyThroughJson = (value) => JSON.parse(JSON.stringify(value));

it('gives back the records that plain JSON would', () => {
  const value = fc.oneof(fc.constantFrom(undefined, null, 'null', 0, '0', '', [], '[]'), fc.jsonValue());
  const segment = fc.array(fc.record({ id: fc.uuid(), status: value, lines: value }, { requiredKeys: ['id'] }));
  fc.assert(
    fc.property(segment, (records) => {
      expect(decodeSegment(copyThroughJson(encodeSegment(records)))).toStrictEqual(copyThroughJson(records));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('writes a repeated value once', () => {
  const records = ['Pay in 14 days', 'Pay on order', 'Pay in 14 days'].map((termsText, id) => ({ id, termsText }));
  expect(JSON.stringify(encodeSegment(records)).match(/Pay in 14 days/g)).toHaveLength(1);
});
