import { describe, expect, it } from 'vitest';
import { memoizeLast, memoizePerRecord } from './memoize';

const listArguments = (...args) => args;
const record = { id: 'first' };

describe.each([memoizeLast, memoizePerRecord])('%o', (memoize) => {
  it('reuses the result for identical arguments', () => {
    const getResult = memoize(listArguments);
    expect(getResult(record, 1)).toBe(getResult(record, 1));
  });

  it.each([
    ['changes', [2]],
    ['is added', [1, 2]],
    ['is removed', []],
  ])('computes again when an argument %s', (_change, args) => {
    const getResult = memoize(listArguments);
    getResult(record, 1);
    expect(getResult(record, ...args)).toEqual([record, ...args]);
  });
});

it('memoizePerRecord keeps one record’s result while it computes another’s', () => {
  const getResult = memoizePerRecord(listArguments);
  const result = getResult(record);
  getResult({ id: 'second' });
  expect(getResult(record)).toBe(result);
});
