import fc from 'fast-check';
import { range, sortBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { MAX_SEGMENT_LENGTH, regroupSegments, updateSegments } from './segments';

/** A `textLength` of null deletes the record. */
function createChange(number, textLength) {
  const id = `record-${number}`;
  return { collection: 'jobs', id, record: textLength === null ? null : { id, text: 'x'.repeat(textLength) } };
}

function createSegments(recordCount, textLength) {
  const changes = range(recordCount).map((number) => createChange(number, textLength));
  return updateSegments([], changes);
}

function countRewrittenSegments(segments, changes) {
  return updateSegments(segments, changes).filter((segment, index) => segment !== segments[index]).length;
}

it('holds the latest version of each record exactly once after any changes', () => {
  const change = fc
    .tuple(fc.nat(20), fc.option(fc.nat(MAX_SEGMENT_LENGTH / 2), { freq: 3 }))
    .map(([number, textLength]) => createChange(number, textLength));
  const property = fc.property(fc.array(fc.array(change)), (pages) => {
    const latest = new Map(pages.flat().map(({ id, record }) => [id, record]));
    const segments = pages.reduce((previous, page) => updateSegments(previous, page), []);
    expect(sortBy(segments.flat(), 'id')).toEqual(sortBy([...latest.values()].filter(Boolean), 'id'));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

it('starts a new segment when the next record would not fit', () => {
  expect(createSegments(5, MAX_SEGMENT_LENGTH * 0.4).map((segment) => segment.length)).toEqual([2, 2, 1]);
});

it('gives an oversized record a segment to itself', () => {
  expect(createSegments(2, MAX_SEGMENT_LENGTH * 2).map((segment) => segment.length)).toEqual([1, 1]);
});

it('rewrites only its own segment and the smallest for one edit', () => {
  expect(countRewrittenSegments(createSegments(1000, 2000), [createChange(500, 2001)])).toBe(2);
});

it('rewrites nothing for the removal of a record that it does not hold', () => {
  expect(countRewrittenSegments(createSegments(10, 10), [createChange(99, null)])).toBe(0);
});

it('reuses an emptied segment before adding one', () => {
  const emptied = updateSegments(createSegments(3, MAX_SEGMENT_LENGTH), [createChange(1, null)]);
  expect(updateSegments(emptied, [createChange(3, MAX_SEGMENT_LENGTH)])).toHaveLength(3);
});

describe('regroupSegments', () => {
  const segments = createSegments(40, MAX_SEGMENT_LENGTH * 0.19);
  const isEven = ({ id }) => Number(id.split('-')[1]) % 2 === 0;

  it('keeps each record exactly once, whichever are current', () => {
    const property = fc.property(fc.subarray(segments.flat()), (currentRecords) => {
      const regrouped = regroupSegments(segments, (record) => currentRecords.includes(record));
      fc.pre(regrouped !== null);
      expect(
        regrouped
          .flat()
          .map(({ id }) => id)
          .sort(),
      ).toEqual(
        segments
          .flat()
          .map(({ id }) => id)
          .sort(),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('gathers the current records', () => {
    expect(regroupSegments(segments, isEven).map((segment) => segment.filter(isEven).length)).toEqual([
      5, 5, 5, 5, 0, 0, 0, 0,
    ]);
  });

  it('leaves two mixed segments alone', () => {
    expect(regroupSegments(segments.slice(0, 2), isEven)).toBeNull();
  });
});
