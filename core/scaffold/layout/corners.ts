import { listIntegers } from '../sequences';
import { getOppositeSide, listNeighbours, listSides, type Cell, type Edge, type Lattice } from './lattice';

/** A corner bay that rises past the elevation on one side of it, and so becomes the open end of the other. */
export interface FreeCorner {
  cell: Cell;
  /** The pair of standards farthest from the taller elevation. */
  endEdge: Edge;
  /** The lifts that only the taller elevation reaches. Never empty. */
  lifts: number[];
}

export function listFreeCorners({ cells }: Lattice): FreeCorner[] {
  return cells
    .filter((cell) => cell.isCorner)
    .flatMap((cell) => {
      const [lower, taller] = listNeighbours(cell).sort((first, second) => first.lastLift - second.lastLift);
      const sharedEdge = listSides(cell).find((edge) => edge.cells.includes(taller));
      if (!sharedEdge || lower.lastLift === taller.lastLift) return [];
      return [
        { cell, endEdge: getOppositeSide(cell, sharedEdge), lifts: listIntegers(lower.lastLift + 1, taller.lastLift) },
      ];
    });
}
