import { expect, test } from 'vitest';
import { createAnnotations, layoutAnnotations } from './annotations';

const FONT_SIZE = 10;

function layoutRow(row, scale) {
  const view = {
    bounds: { left: 0, top: 0, right: 20_000, bottom: 1000 },
    annotations: createAnnotations({ rows: [{ side: 'bottom', ...row }] }),
  };
  return layoutAnnotations(view, scale, FONT_SIZE).labels;
}

const listTexts = (labels) => labels.map((label) => label.text);

test('labels each span that has room for its text', () => {
  const labels = layoutRow({ kind: 'dimensions', positions: [0, 2000, 4000, 5800] }, 0.05);
  expect(listTexts(labels)).toEqual(['2000', '2000', '1800']);
});

test('labels a run of equal spans once when each is too short for its text', () => {
  const labels = layoutRow({ kind: 'dimensions', positions: [0, 2000, 4000, 6000, 8000] }, 0.01);
  expect(listTexts(labels)).toEqual(['4 × 2000']);
});

test('moves the label of a short span to the other side of the dimension line', () => {
  const [longLabel, shortLabel] = layoutRow({ kind: 'dimensions', positions: [0, 2000, 2200] }, 0.05);
  expect(shortLabel.text).toBe('200');
  expect(shortLabel.y - longLabel.y).toBeGreaterThan(FONT_SIZE);
});

test('keeps the first and last grid marks when the marks are crowded', () => {
  const marks = Array.from({ length: 11 }, (_, index) => ({ position: index * 2000, text: String(index + 1) }));
  expect(listTexts(layoutRow({ kind: 'grid', marks }, 0.002))).toEqual(['1', '6', '11']);
});
