import type { SystemDimensions } from '../layout/lattice';
import { calculateFootLevels } from '../layout/levels';
import { TUBE_DIAMETER } from '../model';
import type { ScaffoldParams } from '../params';

export const TUBE_RADIUS = TUBE_DIAMETER / 2;
/** From the centre of a coupler to the end of a tube that passes fully through it. */
export const MIN_TUBE_OVERHANG = 40;

export const BOARD_WIDTH = 225;
export const BOARD_THICKNESS = 38;
export const MAX_BOARD_GAP = 25;
export const BOARD_OVERHANG = { min: 50, usual: 100, max: 150 };
/** The shortest board that can rest on two transoms. */
export const MIN_BOARD_LENGTH = 450;
/** A shorter board is clamped down at both ends. */
export const MIN_LOOSE_BOARD_LENGTH = 2130;

/** Heights above the centre of a lift's ledgers. */
export const DECK_UNDERSIDE = TUBE_DIAMETER + TUBE_RADIUS;
export const DECK_SURFACE = DECK_UNDERSIDE + BOARD_THICKNESS;
export const MID_RAIL_HEIGHT = DECK_SURFACE + 500;
export const TOP_RAIL_HEIGHT = DECK_SURFACE + 1000;

const SUFFICIENT_LADDER_BAY_LENGTH = 1600;
/** Five boards give the customary 1.2 m between standards. */
const FRAME_ALLOWANCE = 75;
const SETTING_OUT_STEP = 50;

export function getFrameWidth(boardCount: number): number {
  return boardCount * BOARD_WIDTH + FRAME_ALLOWANCE;
}

/** Returns how far the inside boards reach past the centre of the inner standards, or 0 if there are none. */
export function getInsideReach({ insideBoards }: ScaffoldParams): number {
  return insideBoards === 0 ? 0 : TUBE_RADIUS + insideBoards * BOARD_WIDTH;
}

/** Divides `length` into the fewest, nearly equal bays. Each is a round size but the last, which takes the remainder. */
function divideIntoBays(length: number, maxBayLength: number): number[] {
  const bayLengths: number[] = [];
  let remaining = length;
  for (let bayCount = Math.ceil(length / maxBayLength); bayCount > 1; bayCount -= 1) {
    const bayLength = Math.min(Math.ceil(remaining / bayCount / SETTING_OUT_STEP) * SETTING_OUT_STEP, maxBayLength);
    bayLengths.push(bayLength);
    remaining -= bayLength;
  }
  return [...bayLengths, remaining];
}

export function getTubeDimensions(params: ScaffoldParams): SystemDimensions {
  return {
    frameWidth: getFrameWidth(params.mainBoards),
    deckReach: getInsideReach(params) || -TUBE_RADIUS,
    baseLevel: 0,
    sufficientAccessBayLength: SUFFICIENT_LADDER_BAY_LENGTH,
    divideSpan: divideIntoBays,
    calculateFootLevels,
  };
}
