import type { ScaffoldParams } from '../params';
import type { Edge } from './lattice';

/** `full` is two rails and a toe board; `rail` is the single rail of an unboarded lift. */
export type Protection = 'none' | 'rail' | 'full';

/** Inside boards or brackets hold the standards back from the wall, so it guards only the lifts that have them. */
function isGuardedByWall({ wall, cells }: Edge, lift: number, params: ScaffoldParams): boolean {
  if (!wall || lift > wall.lastLift || params.insideGuardrails) return false;
  return (params.insideBoards === 0 && params.insideBrackets === 'none') || cells[0].deckedLifts.has(lift);
}

/** Returns what `edge` needs at `lift`. A deck against a wall is protected only if `insideGuardrails` is set. */
export function getProtection(edge: Edge, lift: number, params: ScaffoldParams): Protection {
  if (isGuardedByWall(edge, lift, params)) return 'none';
  let cellCount = 0;
  let deckCount = 0;
  for (let index = 0; index < edge.cells.length; index += 1) {
    const cell = edge.cells[index];
    if (lift >= cell.firstLift && lift <= cell.lastLift) cellCount += 1;
    if (cell.deckedLifts.has(lift)) deckCount += 1;
  }
  if (deckCount === 1) return 'full';
  return cellCount === 1 ? 'rail' : 'none';
}
