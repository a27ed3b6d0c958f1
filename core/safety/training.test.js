import { expect, test } from 'vitest';
import { getExpiryState } from '../rules/expiry';
import { buildTrainingMatrix, describeCards, listFlaggedCards } from './training';

const TODAY = '2027-03-01';
const users = [
  { id: 'lee', name: 'Lee', active: true },
  { id: 'kyle', name: 'Kyle', active: true },
  { id: 'former', name: 'Former', active: false },
];

test.each([
  ['2027-02-28', 'expired'],
  ['2027-03-01', 'expiring'],
  ['2027-03-31', 'expiring'],
  ['2027-04-01', 'valid'],
  [null, 'valid'],
])('on 1 March an expiry of %s is %s', (expires, expected) => {
  expect(getExpiryState(expires, TODAY)).toBe(expected);
});

test('spellings of one course share a column', () => {
  const cards = [
    { userId: 'lee', course: 'first-aid' },
    { userId: 'kyle', course: 'FIRST AID' },
  ];
  expect(buildTrainingMatrix(users, cards).courses).toEqual(['First aid']);
});

test('a renewed card replaces the expired one', () => {
  const cards = ['2026-01-01', '2029-01-01'].map((expires) => ({ userId: 'lee', course: 'First aid', expires }));
  expect(listFlaggedCards(buildTrainingMatrix(users, cards), TODAY)).toEqual([]);
});

test('someone who has left is not in the matrix', () => {
  const matrix = buildTrainingMatrix(users, [{ userId: 'former', course: 'SMSTS' }]);
  expect(matrix).toMatchObject({ courses: [], rows: [{ name: 'Kyle' }, { name: 'Lee' }] });
});

test('a RAMS marks an expired card', () => {
  const card = { course: 'CISRS Scaffolder', cardNumber: '123', expires: '2027-02-28' };
  expect(describeCards([card], TODAY)).toEqual(['CISRS Scaffolder, no. 123, EXPIRED 28 Feb 2027']);
});
