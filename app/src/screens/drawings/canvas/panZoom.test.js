import { expect, test } from 'vitest';
import { FITTED, followTouches, zoomAtPoint } from './panZoom';

function projectPoint({ zoom, x, y }, point) {
  return { x: point.x * zoom + x, y: point.y * zoom + y };
}

test('a pinch keeps the drawing under both fingers', () => {
  const previous = [
    { x: 100, y: 100 },
    { x: 200, y: 100 },
  ];
  const current = [
    { x: 80, y: 140 },
    { x: 280, y: 140 },
  ];
  const panZoom = followTouches(FITTED, previous, current);
  expect(previous.map((point) => projectPoint(panZoom, point))).toEqual(current);
});

test('lifting one of two fingers does not move the drawing', () => {
  const touches = [
    { x: 100, y: 100 },
    { x: 200, y: 100 },
  ];
  expect(followTouches(FITTED, touches, touches.slice(1))).toBe(FITTED);
});

test('zooming past the limit still keeps the point under the pointer', () => {
  const point = { x: 120, y: 80 };
  const panZoom = zoomAtPoint(FITTED, 1e9, point);
  expect({ zoom: panZoom.zoom, ...projectPoint(panZoom, point) }).toEqual({ zoom: 60, ...point });
});
