import { expect, it } from 'vitest';
import { parsePostcode, parseSortCode, parseTime, parseVatNumber } from './identifiers';

it.each([
  [' ls62qf ', 'LS6 2QF'],
  ['M1 1AA', 'M1 1AA'],
  ['ec1a1bb', 'EC1A 1BB'],
  ['N1P 1AA', 'N1P 1AA'],
  ['Q1 1AA', null],
  ['M1 1CI', null],
  ['LS6', null],
])('parsePostcode(%j) is %j', (text, expected) => expect(parsePostcode(text)).toBe(expected));

it.each([
  ['gb123456782', 'GB 123 4567 82'],
  ['999 9999 73', 'GB 999 9999 73'],
  ['GB 123 4567 27', 'GB 123 4567 27'],
  ['123456782001', 'GB 123 4567 82 001'],
  ['GB 123 4567 89', null],
  ['000000000', null],
])('parseVatNumber(%j) is %j', (text, expected) => expect(parseVatNumber(text)).toBe(expected));

it.each([
  ['7:30', '07:30'],
  ['7.30', '07:30'],
  ['0730', '07:30'],
  ['24:00', null],
  ['7:60', null],
])('parseTime(%j) is %j', (text, expected) => expect(parseTime(text)).toBe(expected));

it.each([
  ['12 34 56', '12-34-56'],
  ['12345', null],
])('parseSortCode(%j) is %j', (text, expected) => expect(parseSortCode(text)).toBe(expected));
