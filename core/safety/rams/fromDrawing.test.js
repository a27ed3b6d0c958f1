import { expect, test } from 'vitest';
import { createRamsScaffold } from '../../../test/support/safety';
import { createScaffoldFromDrawing, listDrawingDifferences } from './fromDrawing';

test.each([
  [{}, ['Internal ladder']],
  [{ access: 'stair' }, ['Stair bay']],
  [{ access: 'stair', liftHeights: [1000] }, ['Stair bay', 'Internal ladder']],
  [{ insideBrackets: 'narrow' }, ['Internal ladder', 'Brackets or cantilever']],
  [{ elevations: [{ roofCatch: true }] }, ['Internal ladder', 'Roof catch']],
])('a Layher drawing with %j ticks %j', (params, expected) => {
  const drawing = {
    id: '0194b7a0-0000-7000-8000-000000000001',
    name: '',
    type: 'independent',
    system: 'layher',
    params,
  };
  expect(createScaffoldFromDrawing(drawing).types).toEqual(['Independent', ...expected]);
});

test.each([
  ['a new size in the drawing', { size: '3 lifts' }, { size: '5 lifts' }, ['5 lifts']],
  ['a drawing that now fails', {}, { designBasis: '' }, ['Outside the standard design']],
  ['an engineer’s design for a failing drawing', { designBasis: 'Engineer’s design' }, { designBasis: '' }, []],
  ['an extra tick in the RAMS', { types: ['Independent', 'Tower'] }, {}, []],
])('differences with %s', (_description, ramsValues, drawnValues, expected) => {
  expect(listDrawingDifferences(createRamsScaffold(ramsValues), createRamsScaffold(drawnValues))).toEqual(expected);
});
