import { expect, test } from 'vitest';
import { buildCsv, createCsvFile } from './csv';

const formatRow = (row) => buildCsv(['Header'], [row]).split('\r\n')[1];

test('the file starts with a UTF-8 byte order mark', () => {
  const { bytes } = createCsvFile('Names.csv', buildCsv(['Name'], [['Łukasz']]));
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=SUM(A1)', '+44 7700 900123', '-1+1', '@home', ' =1'])('the text %j is not a formula', (text) => {
  expect(formatRow([text])).toBe(`'${text}`);
});

test('a formula that spans lines is escaped too', () => {
  expect(formatRow(['=1\n+2'])).toBe(`"'=1\n+2"`);
});

test('negative amounts and numbers stay numeric', () => {
  expect(formatRow([{ pence: -120_050 }, -3, null, { pence: 5 }])).toBe('-1200.50,-3,,0.05');
});

test('commas and quotation marks are quoted', () => {
  expect(formatRow(['Smith, "Jack"', '<b>'])).toBe('"Smith, ""Jack""",<b>');
});
