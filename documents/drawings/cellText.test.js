import { expect, it } from 'vitest';
import { buildCellText } from './cellText';

it('keeps text that fits on one line', () => {
  expect(buildCellText('Tube, 21 ft', 100, 8).noWrap).toBe(true);
});

it('lets text that is too wide wrap', () => {
  expect(buildCellText('Double (right-angle coupler)', 100, 8).noWrap).toBe(false);
});

it('lets text with characters of unknown width wrap', () => {
  expect(buildCellText('@@@@@@@ @@@@@@@', 100, 8).noWrap).toBe(false);
});
