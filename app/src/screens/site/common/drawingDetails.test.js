import { expect, test } from 'vitest';
import { readDrawingDetails } from './drawingDetails';

test.each([
  ['sheeting', 'sheeting', true],
  ['sheeting', null, false],
  ['netting', 'netting', false],
])('a drawing with %s, on a sheet that covers %s, sets allowsSheeting to %s', (cladding, coveredCladding, expected) => {
  const params = { cladding, compliance: { reference: 'CS-1', cladding: coveredCladding } };
  const drawing = { type: 'independent', number: 1, revision: 'A', params };
  expect(readDrawingDetails(drawing, { number: 1 }).allowsSheeting).toBe(expected);
});
