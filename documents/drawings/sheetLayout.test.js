import { buildScaffold } from '@soleboard/core/scaffold/build';
import { STARTING_POINTS } from '@soleboard/core/scaffold/startingPoints';
import { layoutAnnotations } from '@soleboard/core/scaffold/views/annotations';
import { expandBox, hasOverlap, mergeBoxes } from '@soleboard/core/scaffold/views/boxes';
import { getLabelBox } from '@soleboard/core/scaffold/views/labels';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTENT_BOX, sheetFontSizes } from './sheetGeometry';
import { layoutSheets } from './sheetLayout';

const createRange = (min, max) => fc.integer({ min, max });

const elevationArbitrary = fc.record({
  name: fc.string({ maxLength: 40, size: 'max' }),
  length: fc.oneof(createRange(1500, 12_000), createRange(1500, 12_000), createRange(12_000, 90_000)),
  join: fc.constantFrom('outside', 'outside', 'inside'),
  gableLifts: createRange(0, 1),
  groundFall: createRange(-1500, 1500),
});

const modelArbitrary = fc
  .record({
    type: fc.constantFrom('independent', 'independent', 'birdcage', 'tower', 'liftShaft', 'platformOnPlant'),
    system: fc.constant('tube'),
    params: fc.record({
      elevations: fc.array(elevationArbitrary, { minLength: 1, maxLength: 4 }),
      length: createRange(1200, 9000),
      width: createRange(1200, 9000),
      lifts: createRange(1, 12),
      liftHeight: createRange(1500, 2700),
      bayLength: createRange(1200, 2400),
      groundFall: createRange(-800, 800),
    }),
  })
  .map((drawing) => buildScaffold(drawing).model)
  .filter(Boolean);

const randomSheets = fc.sample(modelArbitrary, { numRuns: 40, seed: 3 }).flatMap((model) => layoutSheets(model));

/** Returns a view's extent and the box of each of its labels, in points on the page. */
function measureOnPage({ view, viewport: { scale, x, y } }) {
  const moveBox = (box) => ({ left: box.left + x, top: box.top + y, right: box.right + x, bottom: box.bottom + y });
  const { extent, labels } = layoutAnnotations(view, scale, sheetFontSizes.label);
  const labelBoxes = labels.map((label) => moveBox(getLabelBox(label, sheetFontSizes.label)));
  return { extent: moveBox(extent), labelBoxes };
}

function listOverlaps(boxes) {
  return boxes.filter((box, index) => boxes.slice(0, index).some((other) => hasOverlap(box, other)));
}

function layoutDrawing(type, params) {
  return layoutSheets(buildScaffold({ type, system: 'tube', params }).model);
}

test('no label overlaps another on the sheets of random scaffolds', () => {
  for (const sheet of randomSheets) {
    expect(listOverlaps(sheet.flatMap((view) => [view.captionBox, ...measureOnPage(view).labelBoxes]))).toEqual([]);
  }
});

test('no view overlaps another on the sheets of random scaffolds', () => {
  for (const sheet of randomSheets) expect(listOverlaps(sheet.map((view) => measureOnPage(view).extent))).toEqual([]);
});

test('no view or label leaves the drawing area on the sheets of random scaffolds', () => {
  const area = expandBox(CONTENT_BOX, 0.01);
  for (const view of randomSheets.flat()) {
    const { extent, labelBoxes } = measureOnPage(view);
    expect(mergeBoxes([area, extent, view.captionBox, ...labelBoxes])).toEqual(area);
  }
});

test.each([
  ['tower', 50],
  ['frontAndGable', 100],
  ['semi', 125],
])('fits %s on one sheet at 1:%i', (startingPointId, expectedDenominator) => {
  const { type, params } = STARTING_POINTS.find(({ id }) => id === startingPointId);
  expect(layoutDrawing(type, params).map(([firstView]) => firstView.denominator)).toEqual([expectedDenominator]);
});

test('splits a 100 m elevation at a grid line to keep it at 1:200', () => {
  const views = layoutDrawing('independent', { elevations: [{ name: 'Front', length: 100_000 }] }).flat();
  expect(views.slice(0, 2).map(({ view, denominator }) => [view.title, denominator])).toEqual([
    ['Front elevation, grid 1 to 26', 200],
    ['Front elevation, grid 26 to 51', 200],
  ]);
});

test('draws a section of each elevation that differs', () => {
  const views = layoutDrawing('independent', { elevations: [{}, { lifts: 2 }, {}] }).flat();
  const titles = views.map(({ view }) => view.title);
  expect(titles.filter((title) => title.startsWith('Section'))).toEqual(['Section A–A', 'Section B–B']);
});
