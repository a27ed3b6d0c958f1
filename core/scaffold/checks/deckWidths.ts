import { unzip } from 'lodash-es';
import type { Cell, Lattice } from '../layout/lattice';
import { findRuns, getMax, getMin, getSum, listIntegers } from '../sequences';

/** Maps each cell that is boarded at `lift` to the length of its boarded run, along whichever of `lines` holds it. */
function mapRunLengths(lines: readonly Cell[][], side: 'front' | 'left', lift: number): Map<Cell, number> {
  const lengths = new Map<Cell, number>();
  for (const { items } of lines.flatMap((line) => findRuns(line, (cell) => cell.boardedLifts.has(lift)))) {
    const length = getSum(items.map((cell) => cell[side].length));
    for (const cell of items) lengths.set(cell, length);
  }
  return lengths;
}

/** Measures the decks of a grid across their shorter direction. The two widths differ only where plant interrupts one. */
export function measureDeckWidths({ blocks: [{ cells }], levels }: Lattice): { narrowest: number; widest: number } {
  const rows = unzip(cells);
  const widths = listIntegers(1, levels.length - 1).flatMap((lift) => {
    const depths = mapRunLengths(cells, 'left', lift);
    return [...mapRunLengths(rows, 'front', lift)].map(([cell, length]) =>
      Math.min(length, depths.get(cell) ?? length),
    );
  });
  return { narrowest: getMin(widths), widest: getMax(widths) };
}
