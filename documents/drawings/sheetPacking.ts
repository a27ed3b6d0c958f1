import { createBox, getHeight, getWidth } from '@soleboard/core/scaffold/views/boxes';
import type { Box } from '@soleboard/core/scaffold/views/view';
import { sum } from 'lodash-es';

export interface PackingItem {
  width: number;
  height: number;
  /** A flexible item grows into the space that the others leave. */
  isFlexible: boolean;
}

const MIN_GAP = 14;
/** The share of the free space that a flexible item takes. The rest widens the gaps. */
const FLEXIBLE_SHARE = 0.8;

function getRowHeight(row: readonly PackingItem[]): number {
  return Math.max(...row.map((item) => item.height));
}

function getTotalLength(lengths: readonly number[]): number {
  return sum(lengths) + MIN_GAP * (lengths.length - 1);
}

function canFitRows(rows: readonly PackingItem[][], area: Box): boolean {
  return (
    getTotalLength(rows.map(getRowHeight)) <= getHeight(area) &&
    rows.every((row) => getTotalLength(row.map((item) => item.width)) <= getWidth(area))
  );
}

/** Fills rows in reading order, and returns the rows of each page. */
export function packItems<Item extends PackingItem>(items: readonly Item[], area: Box): Item[][][] {
  const pages: Item[][][] = [[[items[0]]]];
  for (const item of items.slice(1)) {
    const rows = pages[pages.length - 1];
    const candidates = [
      [...rows.slice(0, -1), [...rows[rows.length - 1], item]],
      [...rows, [item]],
    ];
    const fittingRows = candidates.find((candidate) => canFitRows(candidate, area));
    if (fittingRows) pages[pages.length - 1] = fittingRows;
    else pages.push([[item]]);
  }
  return pages;
}

/** Spreads `lengths` evenly from `start` to `end`. `flexibleIndex` is -1 if none may grow. */
function distributeLengths(
  lengths: readonly number[],
  flexibleIndex: number,
  start: number,
  end: number,
): { start: number; length: number }[] {
  const freeLength = end - start - getTotalLength(lengths);
  const growth = flexibleIndex === -1 ? 0 : freeLength * FLEXIBLE_SHARE;
  const margin = (freeLength - growth) / (lengths.length + 1);
  const grownLengths = lengths.map((length, index) => length + (index === flexibleIndex ? growth : 0));
  return grownLengths.map((length, index) => ({
    start: start + margin + sum(grownLengths.slice(0, index)) + index * (margin + MIN_GAP),
    length,
  }));
}

/** Returns a cell for each item of one page. A cell is as tall as its row. */
export function arrangeRows<Item extends PackingItem>(rows: readonly Item[][], area: Box): { item: Item; cell: Box }[] {
  const flexibleRowIndex = rows.findIndex((row) => row.some((item) => item.isFlexible));
  const rowSpans = distributeLengths(rows.map(getRowHeight), flexibleRowIndex, area.top, area.bottom);
  return rows.flatMap((row, rowIndex) => {
    const widths = row.map((item) => item.width);
    const flexibleIndex = row.findIndex((item) => item.isFlexible);
    return distributeLengths(widths, flexibleIndex, area.left, area.right).map(({ start, length }, index) => ({
      item: row[index],
      cell: createBox(start, rowSpans[rowIndex].start, length, rowSpans[rowIndex].length),
    }));
  });
}
