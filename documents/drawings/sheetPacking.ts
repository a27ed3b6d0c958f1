import { createBox, getHeight, getWidth } from '@soleboard/core/scaffold/views/boxes';
import type { Box } from '@soleboard/core/scaffold/views/view';
import { sum } from 'lodash-es';

export interface PackingItem {
  width: number;
  height: number;
}

const MIN_GAP = 14;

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

/** Returns where each of `lengths` starts when they are spread evenly from `start` to `end`. */
function distributeLengths(lengths: readonly number[], start: number, end: number): number[] {
  const margin = (end - start - getTotalLength(lengths)) / (lengths.length + 1);
  return lengths.map((_, index) => start + margin + sum(lengths.slice(0, index)) + index * (margin + MIN_GAP));
}

/** Returns a box for each item of one page. The items of a row share their bottom edge. */
export function arrangeRows<Item extends PackingItem>(rows: readonly Item[][], area: Box): { item: Item; cell: Box }[] {
  const rowHeights = rows.map(getRowHeight);
  const rowTops = distributeLengths(rowHeights, area.top, area.bottom);
  return rows.flatMap((row, rowIndex) => {
    const widths = row.map((item) => item.width);
    const lefts = distributeLengths(widths, area.left, area.right);
    const bottom = rowTops[rowIndex] + rowHeights[rowIndex];
    return row.map((item, index) => ({
      item,
      cell: createBox(lefts[index], bottom - item.height, item.width, item.height),
    }));
  });
}
