import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildModel, createParamsArbitrary, listParts } from '../../../test/support/scaffold.js';
import { buildScaffold } from '../build';

/** Four bays of 2.57 m, 1.09 m wide. The top deck is at 6.25 m and its rail at 7.25 m. */
function measureNetting(params, elevation = {}) {
  const elevations = [{ length: 10_280, ...elevation }];
  return buildModel('independent', { cladding: 'netting', elevations, ...params }, 'layher').measures.nettingArea;
}

describe('the netting on a 10.28 m facade', () => {
  const plainArea = (10.28 + 2 * 1.09) * 7.25;

  it.each([
    ['the face and both ends', {}, 0],
    ['both sides of a stairtower', { access: 'stair' }, 2 * 1.4 * 7.25],
    ['the underside and ends of top brackets', { outsideBrackets: 'wide' }, 0.73 * (10.28 + 2 * 1.3)],
    [
      'brackets at every lift in one drop',
      { outsideBrackets: 'narrow', outsideBracketLifts: 'all' },
      0.39 * (10.28 + 2 * 5.3),
    ],
    [
      'the top of brackets at a lower lift',
      { outsideBrackets: 'narrow', outsideBracketLifts: [1] },
      0.39 * (2 * 10.28 + 2 * 2.3),
    ],
    ['only the ends of inside brackets', { insideBrackets: 'narrow' }, 2 * 0.39 * 5.3],
  ])('covers %s', (_description, params, addedArea) => {
    expect(measureNetting(params)).toBeCloseTo(plainArea + addedArea, 1);
  });
});

/** Returns the decks from which a person, looking away from the wall, would see no cladding. */
function findUncladDecks(model) {
  const panels = listParts(model, 'netting').map((part) => part.shape);
  return listParts(model, 'board').filter(({ shape: { min, max }, faceIndex, lift }) => {
    const { normal } = model.layout.faces[faceIndex];
    const [along, across] = normal.x === 0 ? ['x', 'y'] : ['y', 'x'];
    const eye = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2, z: max.z + 500 };
    const isInView = (panel) =>
      (panel.min[across] - eye[across]) * normal[across] > 0 &&
      [along, 'z'].every((axis) => panel.min[axis] <= eye[axis] && eye[axis] <= panel.max[axis]);
    return lift > 0 && !panels.some(isInView);
  });
}

it.each(['independent', 'tower'])('encloses every deck of a random %s', (type) => {
  const models = fc
    .sample(createParamsArbitrary(type, 'layher'), { seed: 8, numRuns: 40 })
    .flatMap(
      (params) => buildScaffold({ type, system: 'layher', params: { ...params, cladding: 'netting' } }).model ?? [],
    );
  expect(models.length).toBeGreaterThan(25);
  for (const model of models) expect(findUncladDecks(model), JSON.stringify(model.params)).toEqual([]);
});
