import { buildScaffold } from '@soleboard/core/scaffold/build';
import { SCAFFOLD_TYPE_LABELS, SYSTEM_LABELS } from '@soleboard/core/scaffold/options';
import { listParamNames } from '@soleboard/core/scaffold/paramNames';
import { elevationSchema, paramsSchemas } from '@soleboard/core/scaffold/params';
import { difference, range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { addElevation, fitLiftsToHeight, listLiftHeights } from './paramEdits';
import { selectVisibleGroups } from './paramFields';
import { PARAM_GROUPS } from './paramGroups';

function listVisibleTargets(type, system, params, elevationIndex = 0) {
  const scope = { type, system, params: { ...paramsSchemas[type].parse({}), ...params }, elevationIndex };
  return selectVisibleGroups(PARAM_GROUPS, scope).flatMap((group) => group.fields.map((field) => field.target));
}

function buildIndependent(params) {
  return buildScaffold({ type: 'independent', system: 'tube', params });
}

describe.each(Object.keys(SYSTEM_LABELS))('in %s', (system) => {
  test.each(Object.keys(SCAFFOLD_TYPE_LABELS))('every parameter of a %s has a field', (type) => {
    const targets = listVisibleTargets(type, system, {
      tieType: 'anchor',
      allRound: true,
      insideBrackets: 'narrow',
      outsideBrackets: 'narrow',
      elevations: [elevationSchema.parse({ roofCatch: true })],
    });
    // These two have their own editors: the elevation list and the compliance sheet.
    expect(difference(listParamNames(type, system), targets, ['elevations', 'compliance'])).toEqual([]);
  });
});

test('every parameter of an elevation has a field', () => {
  const elevations = [{}, {}].map((elevation) => elevationSchema.parse(elevation));
  const expected = Object.keys(elevationSchema.shape).map((name) => `elevation.${name}`);
  expect(difference(expected, listVisibleTargets('independent', 'layher', { elevations }, 1))).toEqual([]);
});

test.each([
  [6000, [2000, 2000, 2000]],
  [5200, [1200, 2000, 2000]],
  [4800, [1400, 1400, 2000]],
  [4500, [1200, 1300, 2000]],
  [4200, [1400, 1400, 1400]],
  [2100, [1000, 1100]],
  [1500, [1500]],
])('a top deck at %i mm has lifts of %j', (height, expected) => {
  const params = paramsSchemas.independent.parse({});
  expect(listLiftHeights({ ...params, ...fitLiftsToHeight(params, height, 0) }, 0)).toEqual(expected);
});

test.each([{}, { pavementLift: true }, { liftHeight: 1350 }])(
  'the built top deck is at the height entered, with %j',
  (overrides) => {
    const params = paramsSchemas.independent.parse({ ...overrides, elevations: [{ length: 4000 }] });
    const heights = range(3700, 9000, 433);
    const builtHeights = heights.map(
      (height) => buildIndependent({ ...params, ...fitLiftsToHeight(params, height, 0) }).model.layout.height,
    );
    expect(builtHeights).toEqual(heights);
  },
);

test('adding three elevations to a single wall closes the loop round the building', () => {
  const params = range(3).reduce(
    (current) => ({ ...current, ...addElevation(current) }),
    paramsSchemas.independent.parse({}),
  );
  expect(params.allRound).toBe(true);
  expect(buildIndependent(params).model.layout.faces.map((face) => face.wall.length)).toEqual([8000, 7000, 8000, 7000]);
});

test('short Layher lifts land on rosettes', () => {
  expect(fitLiftsToHeight(paramsSchemas.independent.parse({}), 4500, 0, 500)).toEqual({
    lifts: 3,
    liftHeights: [1000, 1500],
  });
});
