import type { SystemDimensions } from '../layout/lattice';
import { BASE_CLEARANCE } from '../layout/levels';
import type { ScaffoldParams } from '../params';
import { getMax } from '../sequences';
import { fitBays, fitBaysWithShortCorners } from './bayFitting';
import { BASE_LEVEL, BRACKET_WIDTHS, FULL_LIFT_HEIGHT, MIN_STAIR_BAY_LENGTH, ROSETTE_SPACING } from './sizes';

/** The wedge head of a transom or bracket keeps the nearest deck this far from the centre of its standard. */
const WEDGE_HEAD_LENGTH = 45;

/** Returns the lowest rosette level that a jack on ground at `baseZ` can reach. */
export function getCollarZ(baseZ: number): number {
  return BASE_LEVEL + Math.ceil((baseZ + BASE_CLEARANCE - BASE_LEVEL) / ROSETTE_SPACING) * ROSETTE_SPACING;
}

/** Returns the ascending levels below `upperZ` that join `legs`: their highest collar, and full lifts down a slope. */
export function listFootLevels(legs: readonly { baseZ: number }[], upperZ: number): number[] {
  const collarZ = getCollarZ(getMax(legs.map((leg) => leg.baseZ)));
  const levels: number[] = [];
  for (let z = BASE_LEVEL; z > collarZ; z -= FULL_LIFT_HEIGHT) levels.unshift(z);
  return [collarZ, ...levels].filter((z) => z < upperZ);
}

export function getLayherDimensions(params: ScaffoldParams): SystemDimensions {
  return {
    isModular: true,
    frameWidth: params.frameWidth,
    deckReach: BRACKET_WIDTHS[params.insideBrackets] - WEDGE_HEAD_LENGTH,
    baseLevel: BASE_LEVEL,
    sufficientAccessBayLength: MIN_STAIR_BAY_LENGTH,
    divideSpan: params.insideBrackets === 'none' ? fitBays : fitBaysWithShortCorners,
    calculateFootLevels: (edge, levels) =>
      edge.isOverPlant ? [] : listFootLevels([edge.start, edge.end], levels[edge.firstLift]),
  };
}
