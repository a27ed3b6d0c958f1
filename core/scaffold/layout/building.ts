/** Infers a building from the walls that are scaffolded: one box behind each wall, merged where they nest. */
import { clamp } from 'lodash-es';
import { createBox, overlapsInPlan, type Axis } from '../geometry';
import type { Bounds, Solid } from '../model';
import type { ScaffoldParams } from '../params';
import { getMin } from '../sequences';
import { toWorld, toWorldBox, type Wall } from './lattice';
import { getScaffoldZone, type WallPlan } from './walls';

/** How far an inferred wall keeps from the scaffold of another elevation. */
const SCAFFOLD_CLEARANCE = 1000;
const MIN_WALL_THICKNESS = 100;
const ROOF_RISE = { perSpan: 0.33, min: 600, max: 3500 };

interface Wing extends Bounds {
  ridgeAxis: Axis;
  gableRise: number;
}

interface BuildingInput {
  params: ScaffoldParams;
  walls: readonly (WallPlan & Wall)[];
  levels: readonly number[];
  lowestZ: number;
  frameWidth: number;
}

function getWingDepth({ params, walls, frameWidth }: BuildingInput, index: number): number {
  const wall = walls[index];
  const returnLengths = [
    ...(wall.startCorner === 'outside' ? [walls[(index + walls.length - 1) % walls.length].length] : []),
    ...(wall.endCorner === 'outside' ? [walls[(index + 1) % walls.length].length] : []),
  ];
  const depth = getMin(returnLengths) || params.buildingDepth;
  const face = toWorld(wall, 0, wall.offset, 0);
  const footprint = createBox(face, toWorld(wall, wall.length, wall.offset + depth, 0));
  const obstructionDepths = walls
    .map((other) => getScaffoldZone(other, frameWidth))
    .filter((zone) => overlapsInPlan(zone, footprint))
    .flatMap((zone) => [zone.min, zone.max])
    .map((corner) => (corner.x - face.x) * wall.inward.x + (corner.y - face.y) * wall.inward.y - SCAFFOLD_CLEARANCE);
  return Math.max(getMin([depth, ...obstructionDepths]), MIN_WALL_THICKNESS);
}

function createWing(input: BuildingInput, index: number): Wing {
  const wall = input.walls[index];
  const backOffset = wall.offset + getWingDepth(input, index);
  const eavesZ = input.levels[wall.liftCount] + input.params.eavesHeight;
  const { min, max } = toWorldBox(wall, 0, wall.offset, input.lowestZ, wall.length, backOffset, eavesZ);
  const ridgeDirection = wall.gableRise > 0 ? wall.inward : wall.direction;
  return { min, max, ridgeAxis: ridgeDirection.x === 0 ? 'y' : 'x', gableRise: wall.gableRise };
}

function getPlanArea({ min, max }: Bounds): number {
  return (max.x - min.x) * (max.y - min.y);
}

function enclosesInPlan(outer: Bounds, { min, max }: Bounds): boolean {
  return outer.min.x <= min.x && outer.min.y <= min.y && outer.max.x >= max.x && outer.max.y >= max.y;
}

function createRoof({ min, max, ridgeAxis, gableRise }: Wing): Solid {
  const span = ridgeAxis === 'x' ? max.y - min.y : max.x - min.x;
  const rise = gableRise || clamp(Math.round(span * ROOF_RISE.perSpan), ROOF_RISE.min, ROOF_RISE.max);
  return { kind: 'roof', ridgeAxis, min: { ...min, z: max.z }, max: { ...max, z: max.z + rise } };
}

export function createBuilding(input: BuildingInput): Solid[] {
  const candidates = input.walls.map((_, index) => createWing(input, index));
  const wings: Wing[] = [];
  for (const wing of candidates.sort((first, second) => getPlanArea(second) - getPlanArea(first))) {
    const outer = wings.find((other) => enclosesInPlan(other, wing));
    if (!outer) {
      wings.push(wing);
      continue;
    }
    outer.max.z = Math.max(outer.max.z, wing.max.z);
    if (wing.gableRise > outer.gableRise) {
      outer.gableRise = wing.gableRise;
      outer.ridgeAxis = wing.ridgeAxis;
    }
  }
  return wings.flatMap((wing): Solid[] => {
    const body: Solid = { kind: 'building', min: wing.min, max: wing.max };
    return input.params.roof === 'pitched' || wing.gableRise > 0 ? [body, createRoof(wing)] : [body];
  });
}
