import { expect, it } from 'vitest';
import { convertTimestampToIso } from './timestamps';

it.each([
  ['2027-03-01 07:30:00+00', '2027-03-01T07:30:00.000Z'],
  ['2027-03-01 07:30:00.5+00', '2027-03-01T07:30:00.500Z'],
  ['2027-03-01 07:30:00.012+00', '2027-03-01T07:30:00.012Z'],
  ['2027-03-01 23:59:59.999999+00', '2027-03-01T23:59:59.999Z'],
  ['2027-06-01 00:30:00.25+01', '2027-05-31T23:30:00.250Z'],
  ['2027-06-01 06:00:00+05:30', '2027-06-01T00:30:00.000Z'],
])('converts %s to %s', (timestamp, expected) => {
  expect(convertTimestampToIso(timestamp)).toBe(expected);
});
