import type { ScaffoldParams } from '../params';
import { accumulateOffsets, listIntegers } from '../sequences';
import { getHighestGroundZ, type Edge } from './lattice';

const PAVEMENT_LIFT_HEIGHT = 2700;
const NORMAL_LIFT_HEIGHT = 2000;
/** The least height of a ledger above the base of its standard. */
export const BASE_CLEARANCE = 150;
/** Foot lifts step down a slope in multiples of this, so neighbouring bays share a ledger. */
const FOOT_LIFT_STEP = 500;
const MIN_FOOT_LIFT_HEIGHT = 400;

/** Returns the level of each lift, indexed by lift. A pavement lift is measured from the lowest ground, `lowestZ`. */
export function calculateLevels(
  params: ScaffoldParams,
  liftCount: number,
  lowestZ: number,
  baseLevel: number = 0,
): number[] {
  const pavementHeight = Math.max(PAVEMENT_LIFT_HEIGHT + lowestZ, NORMAL_LIFT_HEIGHT);
  const getHeight = (index: number): number =>
    params.liftHeights[index] ?? (index === 0 && params.pavementLift ? pavementHeight : params.liftHeight);
  return accumulateOffsets(listIntegers(0, liftCount - 1).map(getHeight), baseLevel);
}

export function listBoardedLifts({ boardedLifts }: ScaffoldParams, liftCount: number): number[] {
  return listIntegers(1, liftCount).filter((lift) => {
    if (lift === liftCount || boardedLifts === 'all') return true;
    if (boardedLifts === 'topTwo') return lift === liftCount - 1;
    return boardedLifts !== 'top' && boardedLifts.includes(lift);
  });
}

/** Returns the lowest lift at or above `z`, or `levels.length` if there is none. */
export function findLiftAbove(levels: readonly number[], z: number): number {
  const lift = levels.findIndex((level, index) => index > 0 && level >= z);
  return lift === -1 ? levels.length : lift;
}

/** Returns the foot lifts that keep the first lift of `edge` from stretching where the ground falls away. */
export function calculateFootLevels(
  edge: Edge,
  levels: readonly number[],
  params: ScaffoldParams,
  isFootLiftRequired: boolean,
): number[] {
  if (params.pavementLift || edge.isOverPlant) return [];
  const lowerBaseZ = Math.min(edge.start.baseZ, edge.end.baseZ);
  const upperBaseZ = getHighestGroundZ(edge);
  const minZ = BASE_CLEARANCE + Math.ceil(upperBaseZ / FOOT_LIFT_STEP) * FOOT_LIFT_STEP;
  const liftHeight = Math.min(params.liftHeight, NORMAL_LIFT_HEIGHT);

  const footLevels: number[] = [];
  let upperZ = levels[edge.firstLift];
  let z = Math.max(levels[edge.firstLift - 1] + BASE_CLEARANCE, minZ);
  let isNeeded = isFootLiftRequired || upperZ - lowerBaseZ > Math.max(levels[1], liftHeight);
  while (isNeeded && upperZ - z >= MIN_FOOT_LIFT_HEIGHT) {
    footLevels.unshift(z);
    isNeeded = z - lowerBaseZ > liftHeight;
    upperZ = z;
    z = Math.max(z - liftHeight, minZ);
  }
  return footLevels;
}
