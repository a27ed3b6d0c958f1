import { createBox } from './geometry';
import type { Edge, Lattice } from './layout/lattice';
import type { BoxShape } from './model';
import type { ScaffoldParams } from './params';
import { getMin } from './sequences';

/** Distances outside the centre line of the standards. */
const CLADDING_OFFSETS = { inner: 60, outer: 62 };

function getBottomZ(edge: Edge, { levels }: Lattice, params: ScaffoldParams): number | null {
  const coveredLift = edge.cells.length === 2 ? getMin(edge.cells.map((cell) => cell.lastLift)) : edge.wall?.lastLift;
  if (coveredLift !== undefined) return coveredLift < edge.lastLift ? levels[coveredLift] : null;
  return params.pavementLift || edge.isOverPlant ? levels[edge.firstLift] : Math.max(edge.start.baseZ, edge.end.baseZ);
}

/** Returns a panel outside each exposed edge, up to `railHeight` above its top lift. A pavement lift stays open. */
export function listCladdingPanels(
  lattice: Lattice,
  params: ScaffoldParams,
  railHeight: number,
): { shape: BoxShape; faceIndex: number; lift: number }[] {
  return lattice.frames.flatMap(({ edges, faceIndex }) =>
    edges.flatMap((edge) => {
      const bottomZ = getBottomZ(edge, lattice, params);
      if (bottomZ === null) return [];
      const { start, end, lastLift } = edge;
      const [{ legs }] = edge.cells.filter((cell) => cell.lastLift === lastLift);
      const crossAxis = edge.axis === 'x' ? 'y' : 'x';
      const outward = Math.sign(2 * start[crossAxis] - legs[0][crossAxis] - legs[2][crossAxis]);
      const bottom = { x: start.x, y: start.y, z: bottomZ };
      const top = { x: end.x, y: end.y, z: lattice.levels[lastLift] + railHeight };
      bottom[crossAxis] += outward * CLADDING_OFFSETS.inner;
      top[crossAxis] += outward * CLADDING_OFFSETS.outer;
      return [{ shape: createBox(bottom, top), faceIndex, lift: lastLift }];
    }),
  );
}
