/** What a scaffold system supplies. The layout before it and everything after the parts are shared. */
import type { Finding } from './checks/result';
import type { Block, Edge, Flight, Lattice, LatticeLeg, SystemDimensions } from './layout/lattice';
import type { Bounds, Fact, Layout, Leg, LoadExclusion, LoadGroup, Part, Point2, TubeShape } from './model';
import type { ScaffoldType } from './options';
import type { ScaffoldParams, ScaffoldParamsInput } from './params';
import type { PartGroup } from './partGroups';

export interface CatalogueItem {
  code: string;
  name: string;
  group: LoadGroup;
  weightKg: number;
  /** For material on a roll, the area in m² that one roll covers. Its parts are panels, counted by area. */
  coverage?: number;
}

/** Keyed by code, in the order of the load list. */
export type Catalogue = ReadonlyMap<string, CatalogueItem>;

export interface BuiltDeck {
  lift: number;
  /** Fractional if the deck includes a narrow strip. */
  mainBoardCount: number;
  insideBoardCount: number;
  /** The longest distance between neighbouring supports. */
  supportSpan: number;
  partIndexes: number[];
}

export interface BuiltTie {
  block: Block;
  line: number;
  /** 0 at a foot lift. */
  lift: number;
  z: number;
  isReveal: boolean;
  /** Defaults to 1. A V-tie has 2. */
  anchorCount?: number;
  partIndex: number;
}

export interface Trapdoor {
  bounds: Bounds;
  /** Where a person on the ladder passes the deck. */
  climberPosition: Point2;
}

export interface BuiltLadder {
  flight: Flight;
  /** Between the levels of the two lifts, or from the ground. */
  rise: number;
  /** Vertical distance per unit of horizontal distance. */
  slope: number;
  /** Set for a tube scaffold's inside ladder. */
  trapdoor?: Trapdoor;
  partIndex: number;
}

/** The parts, and what the builder recorded as it placed them. Checks measure this, not the parameters. */
export interface Assembly {
  parts: Part[];
  decks: BuiltDeck[];
  ties: BuiltTie[];
  ladders: BuiltLadder[];
  /** A tube scaffold's transoms, tie tubes and plan braces, indexed by lift. */
  underDeckTubes: (TubeShape[] | undefined)[];
  /** The lifts in which each edge has a diagonal brace. */
  bracedLifts: Map<Edge, Set<number>>;
  /** Includes 0 for the foot lift. */
  planBracedLifts: Set<number>;
  legsWithCheckCouplers: Set<LatticeLeg>;
  /** The part indexes of the standards of each leg, indexed by `LatticeLeg.index`. */
  standardIndexes: number[][];
  /** Returns the indexes of the parts that show a fault of `edge`, such as its ledgers or transoms. */
  findEdgeParts: (edge: Edge) => number[];
  /** Legs that stand outside the lattice, such as a stairtower's. */
  addedLegs: Leg[];
  /** For each added leg, its standards and the height from its base to where it is first held in both directions. */
  addedLegFeet: { height: number; partIndexes: number[] }[];
  /** One entry for each bay and lift that is decked on brackets. */
  bracketDecks: { edge: Edge; lift: number; width: number }[];
}

export function createAssembly(findEdgeParts: Assembly['findEdgeParts']): Assembly {
  return {
    parts: [],
    decks: [],
    ties: [],
    ladders: [],
    underDeckTubes: [],
    bracedLifts: new Map(),
    planBracedLifts: new Set(),
    legsWithCheckCouplers: new Set(),
    standardIndexes: [],
    findEdgeParts,
    addedLegs: [],
    addedLegFeet: [],
    bracketDecks: [],
  };
}

export function recordLift<Key>(liftsByKey: Map<Key, Set<number>>, key: Key, lift: number): void {
  liftsByKey.set(key, (liftsByKey.get(key) ?? new Set<number>()).add(lift));
}

export interface BuiltScaffold<SystemAssembly extends Assembly = Assembly> {
  type: ScaffoldType;
  params: ScaffoldParams;
  lattice: Lattice;
  layout: Layout;
  assembly: SystemAssembly;
  partGroups: PartGroup[];
}

export interface SystemDefinition<SystemAssembly extends Assembly = Assembly> {
  /** The name of the rule set, shown with its results. */
  checkName: string;
  catalogue: Catalogue;
  /** Replaces the schema's defaults. */
  defaults?: Record<ScaffoldType, ScaffoldParamsInput>;
  /** Throws `ScaffoldError` for parameters that are in range but that the system has no parts for. */
  assertBuildable?(params: ScaffoldParams): void;
  getDimensions(params: ScaffoldParams): SystemDimensions;
  assembleParts(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice): SystemAssembly;
  runChecks(scaffold: BuiltScaffold<SystemAssembly>): Finding[];
  /** Returns the title block's row for the width of an independent. */
  describeWidth(scaffold: BuiltScaffold<SystemAssembly>): Fact;
  /** Returns the system's own notes for the sheet. */
  listNotes(scaffold: BuiltScaffold<SystemAssembly>): string[];
  /** Returns what only this system leaves off the load list. */
  listExclusions?(scaffold: BuiltScaffold<SystemAssembly>): LoadExclusion[];
}
