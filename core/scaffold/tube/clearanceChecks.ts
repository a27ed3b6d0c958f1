import { createClearanceFailure, getPlanBounds } from '../checks/clearance';
import { findParts, type Finding } from '../checks/result';
import { getShapeBounds, overlapsInPlan } from '../geometry';
import type { BuiltScaffold } from '../system';

/** Applies only if an outside ladder or a raker overlaps another elevation in plan. */
export function checkProjectionClearance(scaffold: BuiltScaffold): Finding[] {
  const { params, lattice } = scaffold;
  const hasOutsideLadders = params.access === 'outsideLadder';
  const hasRakers = params.tieType === 'raker';
  if (!hasOutsideLadders && !hasRakers) return [];
  const straightCells = lattice.cells.filter((cell) => !cell.isCorner);
  const partIndexes = findParts(scaffold, ({ role, shape, faceIndex }) => {
    if (role !== 'ladder' && role !== 'raker') return false;
    const bounds = getShapeBounds(shape);
    return straightCells.some(
      (cell) => cell.block.faceIndex !== faceIndex && overlapsInPlan(getPlanBounds(cell), bounds),
    );
  });
  if (partIndexes.length === 0) return [];
  const finding = createClearanceFailure(
    'An outside ladder or a raker runs into the scaffold of another wall.',
    () => ({
      partIndexes,
      remedies: [
        hasOutsideLadders && { label: 'Use inside ladders', changes: { access: 'insideLadder' } },
        hasRakers && { label: 'Tie with anchors', changes: { tieType: 'anchor' } },
      ],
    }),
  );
  return [finding];
}
