import { expect, test } from 'vitest';
import { MAX_NAME_LENGTH } from './drawing';
import { createUniqueName } from './labels';
import { isLineLoaded, mergeLoadTicks } from './loadTicks';
import { formatRevision } from './revisions';

test('revision letters skip I and O and continue after Z', () => {
  expect([0, 7, 8, 12, 13, 23, 24, 25].map(formatRevision)).toEqual(['A', 'H', 'J', 'N', 'P', 'Z', 'AA', 'AB']);
});

test('a taken name gets the next free copy number', () => {
  expect(createUniqueName('Semi (2)', ['Semi', 'Semi (2)'])).toBe('Semi (3)');
});

test('a copy of the longest name still fits the limit', () => {
  const name = 'x'.repeat(MAX_NAME_LENGTH);
  expect(createUniqueName(name, [name])).toBe(`${name.slice(4)} (2)`);
});

test('a tick of quantity 0 removes only its own line', () => {
  const ticks = [
    { key: 'tube', qty: 4 },
    { key: 'board', qty: 9 },
  ];
  expect(mergeLoadTicks(ticks, [{ key: 'tube', qty: 0 }])).toEqual([{ key: 'board', qty: 9 }]);
});

test('a line that has grown since its tick is not loaded', () => {
  const ticks = [{ key: 'tube', qty: 4 }];
  expect([3, 4, 5].map((qty) => isLineLoaded(ticks, { key: 'tube', qty }))).toEqual([true, true, false]);
});
