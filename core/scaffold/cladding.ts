import { createBox, createPoint, movePoint } from './geometry';
import { getOutwardNormal, type Edge, type Lattice } from './layout/lattice';
import type { BoxShape, Point2 } from './model';
import type { ScaffoldParams } from './params';
import { getMin } from './sequences';

/** The distance outside the centre line of the standards. */
const CLADDING_OFFSET = 60;
export const CLADDING_THICKNESS = 2;

export interface HeightRange {
  bottomZ: number;
  topZ: number;
}

/** A vertical rectangle of netting or sheeting between two uprights. */
export interface CladdingPanel extends HeightRange {
  start: Point2;
  end: Point2;
  outward: Point2;
}

/** The panel outside one edge of the lattice. */
export interface EdgeCladding extends CladdingPanel {
  edge: Edge;
  faceIndex: number;
  lift: number;
}

function getBottomZ(edge: Edge, { levels }: Lattice, params: ScaffoldParams): number | null {
  const coveredLift = edge.cells.length === 2 ? getMin(edge.cells.map((cell) => cell.lastLift)) : edge.wall?.lastLift;
  if (coveredLift !== undefined) return coveredLift < edge.lastLift ? levels[coveredLift] : null;
  return params.pavementLift || edge.isOverPlant ? levels[edge.firstLift] : Math.max(edge.start.baseZ, edge.end.baseZ);
}

/** Returns a panel outside each exposed edge, up to `railHeight` above its top lift. A pavement lift stays open. */
export function listEdgeCladding(lattice: Lattice, params: ScaffoldParams, railHeight: number): EdgeCladding[] {
  return lattice.frames.flatMap(({ edges, faceIndex }) =>
    edges.flatMap((edge) => {
      const bottomZ = getBottomZ(edge, lattice, params);
      if (bottomZ === null) return [];
      const { start, end, lastLift: lift } = edge;
      const tallerCell = edge.cells.find((cell) => cell.lastLift === lift);
      const outward = getOutwardNormal(edge, tallerCell);
      return [{ edge, start, end, outward, bottomZ, topZ: lattice.levels[lift] + railHeight, faceIndex, lift }];
    }),
  );
}

export function createCladdingShape({ start, end, outward, bottomZ, topZ }: CladdingPanel): BoxShape {
  const direction = createPoint(outward, 0);
  return createBox(
    movePoint(createPoint(start, bottomZ), direction, CLADDING_OFFSET),
    movePoint(createPoint(end, topZ), direction, CLADDING_OFFSET + CLADDING_THICKNESS),
  );
}
