import { expect, test } from 'vitest';
import { IsometricScene } from './IsometricScene';

const block = {
  bounds: { min: { x: 0, y: 0, z: 0 }, max: { x: 8000, y: 6000, z: 6000 } },
  shapes: [{ style: 'wall' }],
};

function listPaintOrder(start, end) {
  const scene = new IsometricScene([block], []);
  scene.addSegment('standard', start, end);
  return scene.listShapes().map((shape) => shape.style);
}

test('paints a tube in front of the building after the building', () => {
  expect(listPaintOrder({ x: 4000, y: -500, z: 0 }, { x: 4000, y: -500, z: 5000 })).toEqual(['wall', 'standard']);
});

test('paints a tube that rises from behind the building before the building', () => {
  expect(listPaintOrder({ x: 2000, y: 6500, z: 0 }, { x: 2000, y: 6500, z: 8000 })).toEqual(['standard', 'wall']);
});

test('omits a tube that the building hides completely', () => {
  expect(listPaintOrder({ x: 2000, y: 6500, z: 0 }, { x: 2000, y: 6500, z: 4000 })).toEqual(['wall']);
});

test('paints a standard before the deck below deck level, and after it above', () => {
  const scene = new IsometricScene([], [2000]);
  const deck = [
    { x: 0, y: 0, z: 2038 },
    { x: 2000, y: 0, z: 2038 },
    { x: 2000, y: 1000, z: 2038 },
  ];
  scene.addSegment('standard', { x: 0, y: 1000, z: 0 }, { x: 0, y: 1000, z: 3000 });
  scene.addPolygon('deck', deck, 2038);
  expect(scene.listShapes().map((shape) => shape.style)).toEqual(['standard', 'deck', 'standard']);
});
