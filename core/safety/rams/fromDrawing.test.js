import { expect, test } from 'vitest';
import { createScaffoldFromDrawing } from './fromDrawing';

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
