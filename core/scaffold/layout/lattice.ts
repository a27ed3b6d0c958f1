/** The system-neutral structure that a builder fills with parts: legs, the edges between them, and cells. */
import type { Axis } from '../geometry';
import type { Bounds, BoxShape, Point2, Point3, Solid } from '../model';
import type { ScaffoldParams } from '../params';
import { getLast, sortUnique } from '../sequences';

export interface LatticeLeg extends Point2 {
  index: number;
  label: string;
  faceIndex: number;
  baseZ: number;
  /** 0 if plant displaces the leg. */
  lastLift: number;
  edges: Edge[];
}

/** The side of a cell. It has a horizontal member at each lift from `firstLift` to `lastLift`, and at `footLevels`. */
export interface Edge {
  index: number;
  /** All four sides of a corner cell are ledgers, because the ledgers of both elevations run through it. */
  kind: 'ledger' | 'transom';
  axis: Axis;
  /** The leg with the lower coordinate on `axis`. */
  start: LatticeLeg;
  end: LatticeLeg;
  length: number;
  cells: Cell[];
  firstLift: number;
  lastLift: number;
  /** Ascending levels of the foot lifts below `firstLift`. */
  footLevels: number[];
  /** The two levels of each ground step under the edge, the one towards `start` first. */
  stepPoints: Point3[];
  /** The wall that the edge faces up to `lastLift`, and the gap between it and the deck. */
  wall: { gap: number; lastLift: number } | null;
  /** True if plant fills the panel below `firstLift`. */
  isOverPlant: boolean;
}

/** One bay by one row in plan. Sides are named as seen from outside the block's face. */
export interface Cell {
  block: Block;
  bay: number;
  row: number;
  isCorner: boolean;
  legs: LatticeLeg[];
  front: Edge;
  back: Edge;
  left: Edge;
  right: Edge;
  firstLift: number;
  /** 0 if plant displaces the cell. */
  lastLift: number;
  /** The working platforms. */
  boardedLifts: Set<number>;
  /** The working platforms and ladder landings. */
  deckedLifts: Set<number>;
}

export type Corner = 'outside' | 'inside';

/** Local coordinates: u runs along `direction`, and v along `inward` from the outer row of standards. */
export interface Placement {
  origin: Point2;
  direction: Point2;
  inward: Point2;
}

/** A wall from u = 0 to `length` at v = `offset`, with a triangular gable of `gableRise` above lift `liftCount`. */
export interface Wall {
  length: number;
  offset: number;
  liftCount: number;
  gableRise: number;
}

/** A rectangular grid: one elevation with the corner bay at its right-hand end, or the whole of another type. */
export interface Block extends Placement {
  faceIndex: number;
  lineOffsets: number[];
  rowOffsets: number[];
  /** Excludes the corner bay. */
  bayCount: number;
  /** Indexed by line, then row. */
  legs: LatticeLeg[][];
  /** Indexed by bay, then row. */
  cells: Cell[][];
  wall: Wall | null;
  startCorner: Corner | null;
  endCorner: Corner | null;
}

/** A vertical plane of the scaffold: a maximal chain of collinear edges in ascending order. */
export interface Frame {
  faceIndex: number;
  edges: Edge[];
}

/** A climb within or outside `cell`. `fromLift` is 0 at the ground. */
export interface Flight {
  cell: Cell;
  fromLift: number;
  toLift: number;
  /** The number of lower flights in the same cell. Its parity alternates the openings. */
  stackIndex: number;
  isOutside: boolean;
}

export interface Lattice {
  blocks: Block[];
  legs: LatticeLeg[];
  edges: Edge[];
  cells: Cell[];
  frames: Frame[];
  flights: Flight[];
  /** The ledger level of each lift, indexed by lift. `levels[0]` is `SystemDimensions.baseLevel`. */
  levels: number[];
  solids: Solid[];
  plant: Bounds | null;
}

/** How far the sum of a span's bays may differ from its length. */
export interface SpanFit {
  under: number;
  over: number;
  /** The tolerance that gives way if no bays fit within both. */
  fallback: 'under' | 'over';
  /** The least length of the first and last bay where they meet an outside corner, otherwise 0. */
  minCornerBays?: number[];
}

/** The sizes that a system imposes on the layout. */
export interface SystemDimensions {
  /** True if bays come in fixed lengths. A wall then keeps its length when its bays are entered one by one. */
  isModular?: boolean;
  /** Between the centres of an independent's inner and outer standards. */
  frameWidth: number;
  /** How far the deck reaches past the centre of the standards towards a wall. Negative if it stops short. */
  deckReach: number;
  /** The level that the first lift is measured from, above the highest ground. */
  baseLevel: number;
  /** A longer bay is no better for access. */
  sufficientAccessBayLength: number;
  divideSpan: (length: number, maxBayLength: number, fit: SpanFit) => number[];
  /** Returns `Edge.footLevels`. */
  calculateFootLevels: (
    edge: Edge,
    levels: readonly number[],
    params: ScaffoldParams,
    isFootLiftRequired: boolean,
  ) => number[];
}

export function toWorld({ origin, direction, inward }: Placement, u: number, v: number, z: number): Point3 {
  return { x: origin.x + direction.x * u + inward.x * v, y: origin.y + direction.y * u + inward.y * v, z };
}

/** Returns the box with the opposite corners (`u1`, `v1`, `bottomZ`) and (`u2`, `v2`, `topZ`). */
export function toWorldBox(
  { origin, direction, inward }: Placement,
  u1: number,
  v1: number,
  bottomZ: number,
  u2: number,
  v2: number,
  topZ: number,
): BoxShape {
  const isAlongX = direction.x !== 0;
  const xSign = isAlongX ? direction.x : inward.x;
  const ySign = isAlongX ? inward.y : direction.y;
  const { x, y } = origin;
  const x1 = x + xSign * (isAlongX ? u1 : v1);
  const x2 = x + xSign * (isAlongX ? u2 : v2);
  const y1 = y + ySign * (isAlongX ? v1 : u1);
  const y2 = y + ySign * (isAlongX ? v2 : u2);
  const min = { x: x1 < x2 ? x1 : x2, y: y1 < y2 ? y1 : y2, z: bottomZ };
  const max = { x: x1 < x2 ? x2 : x1, y: y1 < y2 ? y2 : y1, z: topZ };
  return { kind: 'box', min, max };
}

export function hasLift(item: Edge | Cell, lift: number): boolean {
  return lift >= item.firstLift && lift <= item.lastLift;
}

/** Returns the highest `lastLift` of `items`, or 0 if there are none. */
export function getLastLift(items: readonly { lastLift: number }[]): number {
  return items.reduce((highest, { lastLift }) => (lastLift > highest ? lastLift : highest), 0);
}

/** False for a panel that plant fills. */
export function isPanelClear(edge: Edge, lift: number): boolean {
  return hasLift(edge, lift) && !(edge.isOverPlant && lift === edge.firstLift);
}

/** Returns the level of the highest ground under `edge`, which a step can put between its legs. */
export function getHighestGroundZ({ start, end, stepPoints }: Edge): number {
  return stepPoints.reduce((highestZ, { z }) => Math.max(highestZ, z), Math.max(start.baseZ, end.baseZ));
}

export function getLowestGroundZ({ start, end, stepPoints }: Edge): number {
  return stepPoints.reduce((lowestZ, { z }) => Math.min(lowestZ, z), Math.min(start.baseZ, end.baseZ));
}

export function listSides(cell: Cell): Edge[] {
  return [cell.front, cell.back, cell.left, cell.right];
}

export function getOppositeSide({ front, back, left, right }: Cell, side: Edge): Edge {
  if (side === front) return back;
  if (side === back) return front;
  return side === left ? right : left;
}

export function listNeighbours(cell: Cell): Cell[] {
  const { front, back, left, right } = cell;
  return front.cells.concat(back.cells, left.cells, right.cells).filter((other) => other !== cell);
}

/** Returns the legs along consecutive `edges` of a frame. */
export function listLegs(edges: readonly Edge[]): LatticeLeg[] {
  return [...edges.map((edge) => edge.start), getLast(edges).end];
}

/** True for a leg with a cell on all four sides. */
export function isInternalLeg(leg: LatticeLeg): boolean {
  return leg.edges.length === 4 && leg.edges.every((edge) => edge.cells.length === 2);
}

/** Returns the unit vector across `edge` that points away from `cell`. */
export function getOutwardNormal(edge: Edge, { legs }: Cell = edge.cells[0]): Point2 {
  const { x, y } = edge.start;
  if (edge.axis === 'x') return { x: 0, y: Math.sign(2 * y - legs[0].y - legs[2].y) };
  return { x: Math.sign(2 * x - legs[0].x - legs[2].x), y: 0 };
}

/** Returns the ascending levels at which any of `edges` has a foot lift. */
export function mergeFootLevels(edges: readonly Edge[]): number[] {
  const levels: number[] = [];
  edges.forEach((edge) => levels.push(...edge.footLevels));
  return levels.length < 2 ? levels : sortUnique(levels);
}

/** True if the scaffold turns outwards at either end of the boundary edge `edge`. */
export function isAtReentrantCorner(edge: Edge): boolean {
  const normal = getOutwardNormal(edge);
  const facesPositive = normal.x + normal.y > 0;
  const hasOutwardEdge = (leg: LatticeLeg): boolean =>
    leg.edges.some((other) => other.axis !== edge.axis && (other.start === leg) === facesPositive);
  return hasOutwardEdge(edge.start) || hasOutwardEdge(edge.end);
}

/** Returns the front-row cells of `block` without its corner bay. */
export function listStraightCells(block: Block): Cell[] {
  return block.cells.slice(0, block.bayCount).map((cells) => cells[0]);
}

/** Returns the edge between each pair of standards of an elevation, with the top lift of the bays beside it. */
export function listPairs(block: Block): { edge: Edge; lastLift: number }[] {
  const cells = listStraightCells(block);
  return [
    { edge: cells[0].left, lastLift: cells[0].lastLift },
    ...cells.map((cell, bay) => ({
      edge: cell.right,
      lastLift: Math.max(cell.lastLift, cells[bay + 1]?.lastLift ?? 0),
    })),
  ];
}
