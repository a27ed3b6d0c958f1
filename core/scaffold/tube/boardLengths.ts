/** Lays stock boards end to end along one axis. */
import { BOARDS, type StockLength } from './catalogue';
import { MIN_LOOSE_BOARD_LENGTH } from './dimensions';
import { shareExcess } from './tubeLengths';

/** Every stock length is a multiple of this. */
export const BOARD_MODULE = 300;
const LONGEST_BOARD = BOARDS[BOARDS.length - 1];
/** Above this length the best combination always includes the longest board. */
const MAX_TABULATED_LENGTH = 4 * LONGEST_BOARD.length;

export interface BoardSpan {
  code: string;
  start: number;
  end: number;
  isCut: boolean;
}

/** Prefers few boards, then boards that need no clamps, then any to the shortest, of which a yard holds few. */
function getCost(boards: readonly StockLength[]): number {
  const shortBoards = boards.filter((board) => board.length < MIN_LOOSE_BOARD_LENGTH);
  return 4 * boards.length + 2 * shortBoards.length + shortBoards.filter((board) => board === BOARDS[0]).length;
}

function tabulateCombinations(): Map<number, StockLength[]> {
  const combinations = new Map<number, StockLength[]>([[0, []]]);
  for (let length = BOARD_MODULE; length <= MAX_TABULATED_LENGTH; length += BOARD_MODULE) {
    for (const board of BOARDS) {
      const rest = combinations.get(length - board.length);
      const best = combinations.get(length);
      if (rest && (!best || getCost([board, ...rest]) <= getCost(best))) combinations.set(length, [board, ...rest]);
    }
  }
  return combinations;
}

const COMBINATIONS = tabulateCombinations();

/** Returns boards that total exactly `length`, longest first, or undefined if there are none. */
function findCombination(length: number): StockLength[] | undefined {
  if (length <= MAX_TABULATED_LENGTH) return COMBINATIONS.get(length);
  const longestCount = Math.ceil((length - MAX_TABULATED_LENGTH) / LONGEST_BOARD.length);
  const rest = COMBINATIONS.get(length - longestCount * LONGEST_BOARD.length);
  return rest && [...new Array<StockLength>(longestCount).fill(LONGEST_BOARD), ...rest];
}

/** Covers `start` to `end`, running past each by at most its slack. If the slack is too small, one board is cut. */
export function layBoards(start: number, end: number, startSlack: number = 0, endSlack: number = 0): BoardSpan[] {
  let length = Math.ceil((end - start) / BOARD_MODULE) * BOARD_MODULE;
  let boards = findCombination(length);
  while (!boards) {
    length += BOARD_MODULE;
    boards = findCombination(length);
  }
  const excess = length - (end - start);
  const needsCut = excess > startSlack + endSlack;
  let offset = needsCut ? start : start - shareExcess(excess, startSlack, endSlack);
  return boards.map((board, index) => {
    const isCut = needsCut && index === 0;
    const span = { code: board.code, start: offset, end: offset + board.length - (isCut ? excess : 0), isCut };
    offset = span.end;
    return span;
  });
}

/** Covers exactly `start` to `end`, butting where `neighbours` do wherever it can, so that they share transoms. */
export function layBoardsBeside(neighbours: readonly BoardSpan[], start: number, end: number): BoardSpan[] {
  const isUsable = (length: number): boolean =>
    length >= BOARDS[0].length && (length % BOARD_MODULE !== 0 || findCombination(length) !== undefined);
  const joints = neighbours.map((span) => span.end).filter((joint) => isUsable(joint - start) && isUsable(end - joint));
  return [start, ...joints].flatMap((offset, index) => layBoards(offset, joints[index] ?? end));
}
