/** Locked decks stiffen a lift in plan. Where there are none, plan braces do. */
import { createPoint } from '../geometry';
import { getLastLift, hasLift, type Block, type Cell } from '../layout/lattice';
import { accumulateOffsets, divideEvenly, listIntegers } from '../sequences';
import { recordLift, type CatalogueItem } from '../system';
import { PLAN_BRACES } from './catalogue';
import type { LayherAssembler } from './LayherAssembler';
import { LIMITS } from './limits';
import type { LayherAssembly } from './structure';

function divideIntoGroups<Item>(items: readonly Item[], maxSize: number): Item[][] {
  const boundaries = accumulateOffsets(divideEvenly(items.length, maxSize));
  return boundaries.slice(1).map((end, index) => items.slice(boundaries[index], end));
}

/**
 * Returns the groups of at most five straight bays by `rowCount` rows that each need a deck or plan brace: first an even
 * division of `block`, then every five bays in a row. Cells are in order of preference for the brace.
 */
export function listCellGroups(block: Block, rowCount: number): Cell[][] {
  const maxBayCount = LIMITS.baysPerBrace.value;
  const straightBays = block.cells.slice(0, block.bayCount);
  const windows = listIntegers(0, block.bayCount - maxBayCount).map((start) =>
    straightBays.slice(start, start + maxBayCount).reverse(),
  );
  const rowGroups = divideIntoGroups(listIntegers(0, block.rowOffsets.length - 2), rowCount);
  return [...divideIntoGroups(straightBays, maxBayCount), ...windows].flatMap((bays) =>
    rowGroups.map((rows) => bays.flatMap((cells) => rows.map((row) => cells[row]))),
  );
}

export function hasPlanBrace({ planBracedCells }: LayherAssembly, cells: readonly Cell[], lift: number): boolean {
  return cells.some((cell) => planBracedCells.get(cell)?.has(lift));
}

/** Returns the lifts at which `cells` exist but none is decked. */
export function listUndeckedLifts(cells: readonly Cell[]): number[] {
  return listIntegers(1, getLastLift(cells)).filter(
    (lift) => cells.some((cell) => hasLift(cell, lift)) && !cells.some((cell) => cell.deckedLifts.has(lift)),
  );
}

function findPlanBrace({ front, left }: Cell): CatalogueItem | undefined {
  return PLAN_BRACES[Math.min(front.length, left.length)]?.get(Math.max(front.length, left.length));
}

export function addPlanBraces(assembler: LayherAssembler): void {
  const { lattice, assembly } = assembler;
  for (const cells of lattice.blocks.flatMap((block) => listCellGroups(block, 1))) {
    for (const lift of listUndeckedLifts(cells)) {
      if (hasPlanBrace(assembly, cells, lift)) continue;
      const cell = cells.find((candidate) => hasLift(candidate, lift) && findPlanBrace(candidate));
      const item = cell && findPlanBrace(cell);
      if (!cell || !item) continue;
      const [start, end] = [cell.legs[0], cell.legs[2]].map((leg) => createPoint(leg, lattice.levels[lift]));
      assembler.addTube(item, 'planBrace', start, end, { faceIndex: cell.block.faceIndex, lift });
      recordLift(assembly.planBracedCells, cell, lift);
    }
  }
}
