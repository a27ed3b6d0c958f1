/** The isometric picture's camera, building and ground. Doors and windows are illustrative. */
import { minBy, range } from 'lodash-es';
import type { Bounds, Leg, Point2, Point3, Solid } from '../model';
import { interpolatePoint, projectPoints, type Projection } from './projection';
import { getSignedArea, ShapeBatch } from './shapes';
import type { Shape, ShapeStyle } from './view';

const AZIMUTH = (35 * Math.PI) / 180;
const TILT = (24 * Math.PI) / 180;
const [SIN_AZIMUTH, COS_AZIMUTH] = [Math.sin(AZIMUTH), Math.cos(AZIMUTH)];
const [SIN_TILT, COS_TILT] = [Math.sin(TILT), Math.cos(TILT)];

const STOREY_HEIGHT = 2700;
const WINDOW = { pitch: 3000, width: 1300, sill: 900, head: 2150 };
const DOOR_WIDTH = 950;
const TERRAIN_VERTEX_COUNT = 60;
/** A circle through a square's corners has a radius of 0.71 sides; this leaves a margin. */
const TERRAIN_RADIUS_RATIO = 0.73;

/** Looks down on the front and the right-hand side. */
export const isometricProjection: Projection = {
  getX: (point) => point.x * COS_AZIMUTH + point.y * SIN_AZIMUTH,
  getY: (point) => (point.x * SIN_AZIMUTH - point.y * COS_AZIMUTH) * SIN_TILT - point.z * COS_TILT,
};

/** Returns the corners at level `z`: front left, front right, back right, back left. */
export function listCorners({ min, max }: Bounds, z: number): Point3[] {
  return [
    { x: min.x, y: min.y, z },
    { x: max.x, y: min.y, z },
    { x: max.x, y: max.y, z },
    { x: min.x, y: max.y, z },
  ];
}

function getGroundLevel(legs: readonly Leg[], { x, y }: Point2): number {
  return minBy(legs, (leg) => Math.hypot(leg.x - x, leg.y - y))?.baseZ ?? 0;
}

/** Adds a facet whose `points` run anticlockwise seen from outside, unless it faces away from the camera. */
function addFacet(batch: ShapeBatch, style: ShapeStyle, points: readonly Point3[]): void {
  const vertices = projectPoints(isometricProjection, points);
  if (getSignedArea(vertices) < 0) batch.addPolygon(style, vertices);
}

function createUprightQuad(start: Point3, end: Point3, top: number): Point3[] {
  return [start, end, { ...end, z: top }, { ...start, z: top }];
}

/** Returns a quad for each door and window of the wall that runs from `start` to `end` and rises to level `top`. */
export function listOpenings(start: Point3, end: Point3, top: number, hasDoor: boolean): Point3[][] {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const columnCount = length < WINDOW.width * 1.5 ? 0 : Math.round(length / WINDOW.pitch);
  const groundFloor = Math.max(start.z, end.z);
  const openings: Point3[][] = [];
  for (let floor = groundFloor; floor + WINDOW.head < top; floor += STOREY_HEIGHT) {
    for (let column = 0; column < columnCount; column += 1) {
      const isDoor = hasDoor && floor === groundFloor && column === Math.floor(columnCount / 2);
      const halfWidth = (isDoor ? DOOR_WIDTH : WINDOW.width) / 2 / length;
      const [left, right] = [-halfWidth, halfWidth].map((offset) => ({
        ...interpolatePoint(start, end, (column + 0.5) / columnCount + offset),
        z: floor + (isDoor ? 0 : WINDOW.sill),
      }));
      openings.push(createUprightQuad(left, right, floor + WINDOW.head));
    }
  }
  return openings;
}

function addRoof(batch: ShapeBatch, roof: Solid & { kind: 'roof' }): void {
  const corners = listCorners(roof, roof.min.z);
  const isRidgeAlongFront = roof.ridgeAxis === 'x';
  // Ordered so that the eaves run from `first` to `second`, and from `third` to `fourth`.
  const [first, second, third, fourth] = isRidgeAlongFront ? corners : [...corners.slice(1), corners[0]];
  const ridgeStart = { ...interpolatePoint(fourth, first, 0.5), z: roof.max.z };
  const ridgeEnd = { ...interpolatePoint(second, third, 0.5), z: roof.max.z };
  addFacet(batch, 'roof', [first, second, ridgeEnd, ridgeStart]);
  addFacet(batch, 'shadedRoof', [third, fourth, ridgeStart, ridgeEnd]);
  addFacet(batch, 'shadedWall', [second, third, ridgeEnd]);
  addFacet(batch, 'wall', [fourth, first, ridgeStart]);
}

export function drawSolid(solid: Solid, legs: readonly Leg[]): Shape[] {
  const batch = new ShapeBatch();
  if (solid.kind === 'roof') {
    addRoof(batch, solid);
    return batch.listShapes();
  }
  const top = solid.max.z;
  const isBuilding = solid.kind === 'building';
  const [frontLeft, frontRight, backRight] = listCorners(solid, solid.min.z).map((corner) =>
    isBuilding ? { ...corner, z: Math.max(corner.z, getGroundLevel(legs, corner)) } : corner,
  );
  addFacet(batch, 'wall', createUprightQuad(frontLeft, frontRight, top));
  addFacet(batch, 'shadedWall', createUprightQuad(frontRight, backRight, top));
  addFacet(batch, 'roof', listCorners(solid, top));
  if (isBuilding) {
    const openings = [
      ...listOpenings(frontLeft, frontRight, top, true),
      ...listOpenings(frontRight, backRight, top, false),
    ];
    for (const opening of openings) addFacet(batch, 'window', opening);
  }
  return batch.listShapes();
}

/** Draws a disc of ground, stretched to cover `footprint` and tilted to the levels of `legs` at its corners. */
export function drawTerrain(footprint: Bounds, legs: readonly Leg[]): Shape[] {
  const [frontLeft, frontRight, backRight, backLeft] = listCorners(footprint, 0).map((corner) => ({
    ...corner,
    z: Math.min(0, getGroundLevel(legs, corner)),
  }));
  const [length, depth] = [footprint.max.x - footprint.min.x, footprint.max.y - footprint.min.y];
  const shorterSide = Math.min(length, depth);
  const getFraction = (ratio: number, side: number): number =>
    0.5 + (ratio * shorterSide * TERRAIN_RADIUS_RATIO + (Math.sign(ratio) * (side - shorterSide)) / 2) / side;
  const points = range(TERRAIN_VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / TERRAIN_VERTEX_COUNT;
    const [across, back] = [getFraction(Math.cos(angle), length), getFraction(Math.sin(angle), depth)];
    const frontPoint = interpolatePoint(frontLeft, frontRight, across);
    return interpolatePoint(frontPoint, interpolatePoint(backLeft, backRight, across), back);
  });
  return [{ style: 'terrain', segments: [], polygons: [projectPoints(isometricProjection, points)], circles: [] }];
}
