import { listIntegers } from '../sequences';
import type { BoardSpan } from './boardLengths';
import type { DeckArea } from './deckPlan';
import { BOARD_WIDTH, MAX_BOARD_GAP, TUBE_RADIUS } from './dimensions';

/** A line of boards laid end to end, between v = `front` and v = `back`. */
export interface Strip {
  row: number;
  front: number;
  back: number;
  boards: BoardSpan[];
}

/** Fills the width between each two rows of standards. A remainder too wide to share as gaps gets a narrow strip. */
export function planStrips({ block, rows }: DeckArea, boards: BoardSpan[]): Strip[] {
  return rows.flatMap(([{ row }]) => {
    const start = block.rowOffsets[row] + TUBE_RADIUS;
    const end = block.rowOffsets[row + 1] - TUBE_RADIUS;
    const boardCount = Math.floor((end - start) / BOARD_WIDTH);
    const gap = (end - start - boardCount * BOARD_WIDTH) / (boardCount - 1);
    const needsInfill = gap > MAX_BOARD_GAP;
    return listIntegers(0, needsInfill ? boardCount : boardCount - 1).map((index) => {
      const front = start + Math.round(index * (BOARD_WIDTH + (needsInfill ? 0 : gap)));
      return { row, front, back: Math.min(front + BOARD_WIDTH, end), boards };
    });
  });
}
