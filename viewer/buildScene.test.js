import { STARTING_POINTS } from '@soleboard/core/scaffold/startingPoints';
import { chunk, sumBy } from 'lodash-es';
import { Box3, PerspectiveCamera, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { buildModel } from '../test/support/scaffold';
import { buildScene } from './buildScene';
import { calculateFitDistance, FIELD_OF_VIEW_DEGREES, getPresetDirection, UP } from './page/framing';
import { CAMERA_PRESETS } from './protocol';
import { BOX_STRIDE, CYLINDER_STRIDE } from './scene';

function findLayer(scene, material) {
  return scene.layers.find((layer) => layer.material === material);
}

test.each(STARTING_POINTS)('the $id scene has one instance for each tube, box and fitting', ({ type, params }) => {
  const model = buildModel(type, params);
  const layers = buildScene(model).layers.filter(({ material }) => material !== 'ladder' && material !== 'plant');
  const instanceCount = sumBy(
    layers,
    (layer) => layer.cylinders.length / CYLINDER_STRIDE + layer.boxes.length / BOX_STRIDE,
  );
  expect(instanceCount).toBe(model.parts.filter(({ shape }) => shape.kind !== 'ladder').length);
});

test.each(STARTING_POINTS)('the $id scene holds only whole millimetres', ({ type, params }) => {
  const { layers } = buildScene(buildModel(type, params));
  const values = layers.flatMap(({ cylinders, boxes, triangles }) => [...cylinders, ...boxes, ...triangles]);
  expect(values.filter((value) => !Number.isInteger(value))).toEqual([]);
});

test('parts are drawn at fault only for the checks that are passed in', () => {
  const model = buildModel('tower', { lifts: 6 });
  const failures = model.checks.filter((check) => !check.pass);
  expect(findLayer(buildScene(model, failures), 'fault').cylinders).not.toEqual([]);
  expect(findLayer(buildScene(model), 'fault')).toBeUndefined();
});

test('sloping ground lies just under the base of every leg', () => {
  const model = buildModel('independent', {
    elevations: [{ groundFall: 700, groundSteps: [{ distance: 3000, drop: 500 }] }],
  });
  const vertices = chunk(findLayer(buildScene(model), 'ground').triangles, 3);
  for (const leg of model.layout.legs) {
    const [, , groundZ] = vertices.find(([x, y]) => x === leg.x && y === leg.y);
    expect(leg.baseZ - groundZ).toBeGreaterThanOrEqual(0);
    expect(leg.baseZ - groundZ).toBeLessThan(60);
  }
});

test.each(CAMERA_PRESETS)('the %s preset fills an upright screen without cropping', (preset) => {
  const aspect = 0.5;
  const bounds = new Box3(new Vector3(-50, -4, -10), new Vector3(50, 4, 10));
  const direction = getPresetDirection(preset);
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, aspect);
  camera.up.copy(UP);
  camera.position.copy(direction).multiplyScalar(calculateFitDistance(bounds, direction, { width: aspect, height: 1 }));
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  const corners = [-50, 50].flatMap((x) =>
    [-4, 4].flatMap((y) => [-10, 10].map((z) => new Vector3(x, y, z).project(camera))),
  );
  expect(Math.max(...corners.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]))).toBeCloseTo(1);
});
