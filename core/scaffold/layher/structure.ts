/** What the Layher builder works with, and what it records for the checks. */
import type { Cell, Edge, LatticeLeg, Placement } from '../layout/lattice';
import type { Point2 } from '../model';
import type { Assembly, BuiltScaffold } from '../system';

/** A vertical line of rosettes: a leg, or a post on the tip of a bracket. */
export interface Upright extends Point2 {
  faceIndex: number;
  /** Null for a stairtower's outer leg and for a post. */
  leg: LatticeLeg | null;
  /** The lift of the bracket that carries a post. Null for a leg. */
  bracketLift: number | null;
  /** The level of the ground under a leg, or of the bracket under a post. */
  baseZ: number;
  /** The highest rosette in use. */
  topZ: number;
  carriesCatchWall: boolean;
  spans: Span[];
}

/** The gap between two neighbouring uprights. It takes one horizontal member at each level. */
export interface Span {
  start: Upright;
  end: Upright;
  length: number;
  edge: Edge | null;
  /** The part index of the member at each level. */
  members: Map<number, number>;
  /** The number of panels beside the span at each level. */
  panelCounts: Map<number, number>;
}

export interface Level {
  z: number;
  /** 0 at and below the base frame. */
  lift: number;
  faceIndex: number;
}

/** A rectangle between four uprights. u runs from `left` to `right`, and v from `front` to `back`. */
export interface Bay extends Placement {
  front: Span;
  back: Span;
  left: Span;
  right: Span;
}

/** A ladder that arrives through a hatch. */
export interface Hatch {
  footZ: number;
  isAtRight: boolean;
}

/** A decked bay. Its decks span from `bay.left` to `bay.right`. */
export interface Panel extends Level {
  kind: 'main' | 'bracket' | 'stairtower';
  bay: Bay;
  /** The lattice cell that the panel fills or is attached to. */
  cell: Cell;
  /** Sides that need no edge protection even without a panel beyond them. */
  openSides: Span[];
  hatch?: Hatch;
  /** True if a stair takes the place of the two front decks. */
  hasStairwell?: boolean;
}

export interface LoadRating {
  dutyClass: number;
  /** False if the class was not seen in any published source. */
  isSourced: boolean;
  partIndex: number;
}

export interface BuiltBracket {
  leg: LatticeLeg;
  lift: number;
  width: number;
  isBraced: boolean;
  partIndex: number;
}

export interface BuiltCatchNet {
  /** From the face of the wall to the inside of the standards that carry the net. */
  wallDistance: number;
  partIndex: number;
}

export interface LayherAssembly extends Assembly {
  ratings: Record<'decksAndTransoms' | 'accessDecks' | 'narrowDecks', LoadRating[]>;
  /** The part indexes of the transoms and brackets that carry decks, and whether each has a lift-off preventer. */
  deckBearers: Map<number, boolean>;
  brackets: BuiltBracket[];
  jacks: { extension: number; travel: number; partIndex: number }[];
  catchNets: BuiltCatchNet[];
  /** The lifts at which each cell has a plan brace. */
  planBracedCells: Map<Cell, Set<number>>;
  stairtowerCells: Cell[];
  /** Cells in which the planned access could not be built. */
  inaccessibleCells: Cell[];
  /** The height above the ground of the foot of each lowest ladder or stair. */
  entryHeights: number[];
}

export type LayherScaffold = BuiltScaffold<LayherAssembly>;

export function listBaySides({ front, back, left, right }: Bay): Span[] {
  return [front, back, left, right];
}
