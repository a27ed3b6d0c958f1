/** Positions the trapdoor of each inside ladder, and lays the boards around it. */
import { clamp } from 'lodash-es';
import type { Cell, Flight, Lattice } from '../layout/lattice';
import { getLast, getMin, listIntegers } from '../sequences';
import { BOARD_MODULE, layBoardsBeside, type BoardSpan } from './boardLengths';
import type { DeckArea } from './deckPlan';
import type { Strip } from './deckStrips';
import { BOARD_OVERHANG, BOARD_WIDTH, DECK_SURFACE, MIN_BOARD_LENGTH } from './dimensions';

/** Four up to one out. */
export const LADDER_SLOPE = 4;
const OPENING_LENGTH = 600;
const OPENING_STRIP_COUNT = 2;
/** From the ladder to the end of its opening and to the rails ahead, and from its foot to an edge. */
const LADDER_INSETS = { opening: 50, rails: 300, foot: 100 };
/** Costs in millimetres of distance from the preferred end of the bay. */
const COSTS = {
  cutBoard: 1000,
  ladderInRails: 5000,
  steepLadder: 10_000,
  obstructedOpening: 50_000,
  oversizedTrapdoor: 100_000,
};

export interface Opening {
  flight: Flight;
  start: number;
  end: number;
  strips: Strip[];
  /** The u coordinates of the ladder where it passes the deck, and of its foot. */
  head: number;
  foot: number;
}

export function getFootZ({ levels }: Lattice, { cell, fromLift }: Flight): number {
  return fromLift === 0 ? getMin(cell.legs.map((leg) => leg.baseZ)) : levels[fromLift] + DECK_SURFACE;
}

/** Lays `boards` again around `openings`, which are in ascending order. A piece too short to support is left out. */
function layAroundOpenings(boards: BoardSpan[], openings: readonly { start: number; end: number }[]): BoardSpan[] {
  const starts = [boards[0].start, ...openings.map((opening) => opening.end)];
  return starts.flatMap((start, index) => {
    const end = openings[index]?.start ?? getLast(boards).end;
    return end - start < MIN_BOARD_LENGTH ? [] : layBoardsBeside(boards, start, end);
  });
}

type OpeningPosition = Omit<Opening, 'strips'>;

function getBayExtent({ cell: { block, bay } }: Flight): { bayStart: number; bayEnd: number } {
  return { bayStart: block.lineOffsets[bay], bayEnd: block.lineOffsets[bay + 1] };
}

/** `run` is the horizontal distance from the ladder's foot to its head at the recommended slope. */
function createCandidate(flight: Flight, boards: BoardSpan[], nominalStart: number, run: number): OpeningPosition {
  const { bayStart, bayEnd } = getBayExtent(flight);
  const nominalEnd = nominalStart + OPENING_LENGTH;
  // The trapdoor replaces a piece of deck that would be too short to support.
  const start = nominalStart - boards[0].start < MIN_BOARD_LENGTH ? bayStart : nominalStart;
  const end = getLast(boards).end - nominalEnd < MIN_BOARD_LENGTH ? bayEnd : nominalEnd;

  // Where the other boards end at the far edge, their transom crosses the opening and the ladder rests on it.
  const climbsRight = flight.stackIndex % 2 === 0;
  const hasTransom = boards.some(
    (board) => Math.abs(climbsRight ? board.end - end : board.start - start) < BOARD_OVERHANG.usual,
  );
  const inset = LADDER_INSETS.opening + (hasTransom ? BOARD_OVERHANG.usual : 0);
  const head = climbsRight ? end - inset : start + inset;
  const foot = clamp(climbsRight ? head - run : head + run, bayStart + LADDER_INSETS.foot, bayEnd - LADDER_INSETS.foot);
  return { flight, start, end, head, foot };
}

/** Excludes the cost of cut boards, which is slow to find. */
function getPositionCost(candidate: OpeningPosition, boards: BoardSpan[], run: number): number {
  const { flight, start, end, head, foot } = candidate;
  const { bayStart, bayEnd } = getBayExtent(flight);
  const headClearance = head > foot ? bayEnd - head : head - bayStart;
  return (
    headClearance +
    (headClearance < LADDER_INSETS.rails ? COSTS.ladderInRails : 0) +
    (Math.abs(head - foot) < run ? COSTS.steepLadder : 0) +
    (boards.some((board) => board.end > start && board.end < end) ? COSTS.obstructedOpening : 0) +
    (end - start > OPENING_LENGTH ? COSTS.oversizedTrapdoor : 0)
  );
}

/** Lays the boards only around a candidate that is the cheapest so far. A tie goes to the earlier candidate. */
function findCheapestCandidate(candidates: OpeningPosition[], boards: BoardSpan[], run: number): OpeningPosition {
  const costs = candidates.map((candidate) => getPositionCost(candidate, boards, run));
  const laidIndexes = new Set<number>();
  let index = costs.indexOf(getMin(costs));
  while (!laidIndexes.has(index)) {
    laidIndexes.add(index);
    costs[index] +=
      layAroundOpenings(boards, [candidates[index]]).filter((board) => board.isCut).length * COSTS.cutBoard;
    index = costs.indexOf(getMin(costs));
  }
  return candidates[index];
}

function positionOpening(lattice: Lattice, flight: Flight, deckBoards: BoardSpan[]): OpeningPosition {
  const { bayStart, bayEnd } = getBayExtent(flight);
  const run = Math.round((lattice.levels[flight.toLift] + DECK_SURFACE - getFootZ(lattice, flight)) / LADDER_SLOPE);
  const isInBay = (board?: BoardSpan): boolean => board !== undefined && board.end > bayStart && board.start < bayEnd;
  const boards = deckBoards.filter(
    (board, index) => isInBay(deckBoards[index - 1]) || isInBay(board) || isInBay(deckBoards[index + 1]),
  );

  const lastStart = bayEnd - OPENING_LENGTH;
  const insetStarts =
    lastStart - bayStart < MIN_BOARD_LENGTH ? [] : [bayStart + MIN_BOARD_LENGTH, lastStart - MIN_BOARD_LENGTH];
  const firstOnModule = boards[0].start + Math.ceil((bayStart - boards[0].start) / BOARD_MODULE) * BOARD_MODULE;
  const starts = [bayStart, lastStart, ...insetStarts, ...listIntegers(firstOnModule, lastStart, BOARD_MODULE)];
  const candidates = starts.map((start) => createCandidate(flight, boards, start, run));
  return findCheapestCandidate(candidates, boards, run);
}

/** Replaces the boards of `strips` that an opening interrupts. `latestOpenings` holds each cell's opening below. */
export function cutOpenings(
  lattice: Lattice,
  { lift, rows }: DeckArea,
  strips: readonly Strip[],
  latestOpenings: Map<Cell, Opening>,
): Opening[] {
  const { boards } = strips[0];
  const openings = lattice.flights
    .filter(({ cell, toLift, isOutside }) => toLift === lift && !isOutside && rows.some((row) => row.includes(cell)))
    .map((flight) => {
      const position = positionOpening(lattice, flight, boards);
      const fullStrips = strips.filter(
        ({ row, front, back }) => row === flight.cell.row && back - front === BOARD_WIDTH,
      );
      // The ladder moves to the back of the deck if it would stand on or pass over the trapdoor below.
      const below = latestOpenings.get(flight.cell);
      const isFrontBlocked =
        below?.flight.toLift === flight.fromLift &&
        below.strips[0].front === fullStrips[0].front &&
        Math.max(position.foot, position.head) > below.start - LADDER_INSETS.foot &&
        Math.min(position.foot, position.head) < below.end + LADDER_INSETS.foot;
      const openStrips = isFrontBlocked
        ? fullStrips.slice(-OPENING_STRIP_COUNT)
        : fullStrips.slice(0, OPENING_STRIP_COUNT);
      const opening = { strips: openStrips, ...position };
      latestOpenings.set(flight.cell, opening);
      return opening;
    })
    .sort((first, second) => first.start - second.start);

  for (const strip of strips) {
    const stripOpenings = openings.filter((opening) => opening.strips.includes(strip));
    if (stripOpenings.length > 0) strip.boards = layAroundOpenings(boards, stripOpenings);
  }
  return openings;
}
