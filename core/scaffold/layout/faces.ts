import { reverseInPlan } from '../geometry';
import type { Face, Solid } from '../model';
import { getLast, listIntegers } from '../sequences';
import { getGroundZ, traceGround, type GroundProfile } from './ground';
import { getLastLift, toWorld, type Cell, type LatticeLeg, type Placement } from './lattice';

export interface FacePlan extends Placement {
  name: string;
  depth: number;
  wall: Face['wall'];
  bayLengths: number[];
  overrun: number;
  /** The legs of each line are ordered from the viewer inwards. */
  lines: { label: string; offset: number; legs: LatticeLeg[] }[];
  cells: Cell[];
  ground: GroundProfile;
}

/** What a type's layout yields besides the blocks that it adds to the lattice. */
export interface Site {
  faces: FacePlan[];
  levels: number[];
  solids: Solid[];
}

export function createFace(plan: FacePlan, levels: readonly number[]): Face {
  const first = plan.lines[0].offset;
  const last = getLast(plan.lines).offset;
  const { x, y } = toWorld(plan, first, 0, 0);
  return {
    name: plan.name,
    origin: { x, y },
    direction: plan.direction,
    normal: reverseInPlan(plan.inward),
    length: last - first,
    depth: plan.depth,
    wall: plan.wall,
    bayLengths: plan.bayLengths,
    overrun: plan.overrun,
    gridLines: plan.lines.map(({ label, offset, legs }) => ({
      label,
      offset: offset - first,
      groundZ: legs.find((leg) => leg.lastLift > 0)?.baseZ ?? getGroundZ(plan.ground, offset),
      topZ: levels[getLastLift(legs)],
    })),
    levels: listIntegers(1, getLastLift(plan.cells)).map((lift) => ({
      lift,
      z: levels[lift],
      isBoarded: plan.cells.some((cell) => cell.boardedLifts.has(lift)),
    })),
    ground: traceGround(plan.ground, first, last),
  };
}
