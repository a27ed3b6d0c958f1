import { describe, expect, test } from 'vitest';
import { buildModel } from '../../../test/support/scaffold';
import { STARTING_POINTS } from '../startingPoints';
import { layoutAnnotations } from './annotations';
import { createBox, getCentre } from './boxes';
import { drawElevation } from './elevation';
import { renderPictureSvg } from './picture';
import { drawPlan } from './plan';
import { drawSection, listSections } from './section';
import { findTappedFace, fitView, SCREEN_FONT_SIZE } from './viewport';

const PHONE_FRAME = createBox(8, 56, 374, 260);

function listDimensions(view) {
  const texts = layoutAnnotations(view, 0.05, 10).labels.map((label) => label.text);
  return texts
    .filter((text) => /^\d{4}$/.test(text))
    .sort()
    .map(Number);
}

const listStyles = (view) => view.shapes.map((shape) => shape.style);
const semi = buildModel('independent', STARTING_POINTS.find(({ id }) => id === 'semi').params);
const tallTower = buildModel('tower', { lifts: 4, location: 'indoors' });

describe('elevation', () => {
  test('dimensions each bay and lift, and the overall length and height', () => {
    const model = buildModel('independent', {
      lifts: 2,
      liftHeights: [1900, 1700],
      elevations: [{ bayLengths: [1500, 1800] }],
    });
    expect(listDimensions(drawElevation(model, 0, { isForSheet: true }))).toEqual([1500, 1700, 1800, 1900, 3300, 3600]);
  });

  test('marks every tie', () => {
    const model = buildModel('independent', {});
    expect(drawElevation(model, 0).annotations.ties).toHaveLength(model.measures.tieCount);
  });

  test('draws the ground line with the entered fall', () => {
    const model = buildModel('independent', { elevations: [{ length: 8000, groundFall: 600 }] });
    const { ground } = drawElevation(model, 0).annotations;
    expect(ground.at(-1).y - ground[0].y).toBe(600);
  });

  test('dimensions the foot lift at the low end of a slope', () => {
    const model = buildModel('independent', { lifts: 1, elevations: [{ bayLengths: [2000], groundFall: -1000 }] });
    expect(listDimensions(drawElevation(model, 0))).toEqual([1150, 1850, 2000, 3000]);
  });

  test('lights the parts at fault', () => {
    expect(listStyles(drawElevation(tallTower, 0))).toContain('fault');
  });

  test('lights nothing when `checks` is empty', () => {
    expect(listStyles(drawElevation(tallTower, 0, { checks: [] }))).not.toContain('fault');
  });

  test('draws the height limit of a tower that exceeds it', () => {
    expect(drawElevation(tallTower, 0).annotations.limit).toEqual({ y: -7200, text: 'Limit 7.2 m' });
  });
});

test('the section passes through a tied frame', () => {
  expect(drawSection(semi, 0).annotations.ties).not.toHaveLength(0);
});

describe('sections', () => {
  const listCutFaces = (model) => listSections(model).map(({ faceIndex }) => faceIndex);

  test.each([
    ['equal elevations', [0], 'tube', [{}, {}]],
    ['a lower elevation', [0, 2], 'tube', [{}, {}, { lifts: 2 }]],
    ['a gable step', [1], 'tube', [{}, { gableLifts: 1 }, {}]],
    ['a roof catch on one wall', [0, 1], 'layher', [{}, { roofCatch: true }]],
  ])('%s: cuts faces %j', (_description, expectedIndexes, system, elevations) => {
    expect(listCutFaces(buildModel('independent', { elevations }, system))).toEqual(expectedIndexes);
  });

  test('a tied tower has one', () => {
    expect(listCutFaces(buildModel('tower', { tieType: 'anchor' }))).toEqual([0]);
  });

  test('the plan marks each', () => {
    const model = buildModel('independent', { elevations: [{}, { lifts: 2 }] });
    expect(drawPlan(model).annotations.sectionLines.map((line) => line.text)).toEqual(['A', 'B']);
  });

  test('a lower elevation is not cut at the corner of a taller one', () => {
    const model = buildModel('independent', { elevations: [{ lifts: 5 }, { lifts: 1 }] });
    expect(drawSection(model, 1).bounds.top).toBeGreaterThan(-4500);
  });
});

test('the plan states the level of a leg that stands on plant', () => {
  const model = buildModel('platformOnPlant', { legLevels: [{ leg: 'A1', level: 900 }] });
  expect(drawPlan(model).annotations.captions.map((caption) => caption.text)).toEqual(['+0.900']);
});

describe('tapping the plan', () => {
  const view = drawPlan(semi);
  const viewport = fitView(view, PHONE_FRAME);
  const tapPoint = ({ x, y }) =>
    findTappedFace(view, viewport, { x: x * viewport.scale + viewport.x, y: y * viewport.scale + viewport.y });

  test('finds the face under the tap', () => {
    const middles = semi.layout.faces.map(({ origin, direction, length }) => ({
      x: origin.x + (direction.x * length) / 2,
      y: -origin.y - (direction.y * length) / 2,
    }));
    expect(middles.map(tapPoint)).toEqual([0, 1, 2]);
  });

  test('finds no face in the middle of the building', () => {
    expect(tapPoint(getCentre(view.annotations.captions[0].box))).toBeNull();
  });
});

test.each(STARTING_POINTS)('every view of $name fits a phone with its annotations', ({ type, params }) => {
  const model = buildModel(type, params);
  const views = model.layout.faces.flatMap((_, index) => [drawElevation(model, index), drawSection(model, index)]);
  for (const view of [drawPlan(model), ...views]) {
    const { scale, x, y } = fitView(view, PHONE_FRAME);
    const { extent } = layoutAnnotations(view, scale, SCREEN_FONT_SIZE);
    expect(extent.left + x).toBeGreaterThan(PHONE_FRAME.left - 1);
    expect(extent.right + x).toBeLessThan(PHONE_FRAME.right + 1);
    expect(extent.top + y).toBeGreaterThan(PHONE_FRAME.top - 1);
    expect(extent.bottom + y).toBeLessThan(PHONE_FRAME.bottom + 1);
  }
});

describe('renderPictureSvg', () => {
  test('draws a semi in under 40 kB', () => {
    const svg = renderPictureSvg(semi);
    expect(svg).toMatch(/^<svg [^>]+>(<path [^>]+\/>)+<\/svg>$/);
    expect(svg.length).toBeLessThan(40_000);
  });

  test('returns null for invalid params', () => {
    expect(renderPictureSvg({ type: 'tower', system: 'tube', params: { lifts: 0 } })).toBeNull();
  });
});
