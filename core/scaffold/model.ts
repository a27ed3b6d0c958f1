/**
 * The system-neutral model that views, sheets, the 3D scene and prices read.
 * Coordinates are integer millimetres: x runs left to right along the front, y away from a viewer facing the front,
 * and z up. z = 0 is the datum of the lift levels: the highest ground under a leg, or the floor around plant.
 */
import type { ScaffoldSystem, ScaffoldType } from './options';
import type { ScaffoldParams } from './params';

export interface Point2 {
  x: number;
  y: number;
}

export interface Point3 extends Point2 {
  z: number;
}

export interface Bounds {
  min: Point3;
  max: Point3;
}

export const TUBE_DIAMETER = 48;
export const BASE_PLATE = { halfWidth: 75, thickness: 5 };

/** The centre line of a tube of `TUBE_DIAMETER`. */
export interface TubeShape {
  kind: 'tube';
  start: Point3;
  end: Point3;
  /** The connection points of a vertical system tube: the first `offset` above `start`, then every `spacing`. */
  nodes?: { offset: number; spacing: number };
}

/** An axis-aligned box: a board, plate, gate or thin panel. */
export interface BoxShape extends Bounds {
  kind: 'box';
}

/** A fitting or tie, drawn as a symbol. */
export interface PointShape {
  kind: 'point';
  position: Point3;
}

/** The centre line of a ladder or stair from foot to head. Rungs are horizontal and perpendicular to it. */
export interface LadderShape {
  kind: 'ladder';
  start: Point3;
  end: Point3;
  width: number;
}

export type PartShape = TubeShape | BoxShape | PointShape | LadderShape;

export type PartRole =
  | 'standard'
  | 'jack'
  | 'collar'
  /** A standard on the tip of a bracket. */
  | 'post'
  | 'bracket'
  | 'ledger'
  | 'transom'
  | 'boardTransom'
  | 'guardrail'
  | 'ledgerBrace'
  | 'facadeBrace'
  | 'planBrace'
  | 'raker'
  | 'tieTube'
  /** Exactly one point part for each tie, on the face of the wall. */
  | 'tie'
  | 'splice'
  | 'board'
  /** A lift-off preventer. */
  | 'deckLock'
  | 'toeBoard'
  | 'soleBoard'
  | 'basePlate'
  | 'fitting'
  | 'ladder'
  | 'stair'
  | 'stairRail'
  /** A trapdoor lying on a deck, or a gate in a guardrail. */
  | 'gate'
  | 'brickGuard'
  | 'catchNet'
  | 'netting'
  | 'sheeting';

export interface Part<Shape extends PartShape = PartShape> {
  /** The stock code in the system's catalogue. */
  code: string;
  role: PartRole;
  shape: Shape;
  /** The face that built the part. `listFaceParts` also finds the corner parts that a face shares. */
  faceIndex: number;
  /** The 1-based lift; 0 for bases and foot lifts. A standard has the lift in which it starts. */
  lift: number;
  /** For a fitting, the indexes of the parts that it connects. */
  joins?: readonly number[];
  /** True if no stock length fits, so the part is cut down from `code`. */
  isCut?: boolean;
  /** True for a further shape of a part that is already listed, such as a deck's hatch. It is not counted. */
  isDetail?: boolean;
  /** True for a `board` that is a metal deck. */
  isMetal?: boolean;
}

/** The position of one line of standards. */
export interface Leg extends Point2 {
  /** Its grid reference, such as `B3`. */
  label: string;
  baseZ: number;
  /** The level of the highest lift that it carries. */
  topZ: number;
}

export interface GridLine {
  label: string;
  /** The distance from `Face.origin` along `Face.direction`. */
  offset: number;
  groundZ: number;
  /** The level of the highest lift on this line. */
  topZ: number;
}

export interface LiftLevel {
  lift: number;
  z: number;
  isBoarded: boolean;
}

/** An elevation of an independent (in the order of `params.elevations`), or the front or side of another type. */
export interface Face {
  name: string;
  /** The outer standard at the left end, seen from outside, corner bays included. */
  origin: Point2;
  /** The axis-aligned unit vector from left to right. */
  direction: Point2;
  /** The axis-aligned unit vector towards the viewer. */
  normal: Point2;
  /** From the first grid line to the last. */
  length: number;
  /** From the nearest row of standards to the farthest. */
  depth: number;
  /** The wall's length as built, and its distance behind `origin`. Null if there is no wall. */
  wall: { length: number; distance: number } | null;
  /** Bay lengths without corner bays: the initial value for editing bays one by one. */
  bayLengths: number[];
  /** How much longer the bays are than the wall or size entered. Negative if they fall short. */
  overrun: number;
  gridLines: GridLine[];
  levels: LiftLevel[];
  /** The ground line from left to right. A step is two points with the same offset. */
  ground: { offset: number; z: number }[];
}

/** Context that is drawn but not loaded. A roof is a triangular prism filling its bounds, with a central ridge. */
export type Solid =
  (Bounds & { kind: 'building' | 'shaftWall' | 'plant' }) | (Bounds & { kind: 'roof'; ridgeAxis: 'x' | 'y' });

export interface Layout {
  faces: Face[];
  legs: Leg[];
  solids: Solid[];
  /** From the lowest base to the top lift. */
  height: number;
  lowestZ: number;
}

/** `asEntered` and `toDesign` repeat the user's sheet or design, and are never counted as passes. */
export type CheckOutcome = 'pass' | 'fail' | 'confirm' | 'asEntered' | 'toDesign';

export const OUTCOME_LABELS: Record<CheckOutcome, string> = {
  pass: 'Pass',
  fail: 'Fail',
  confirm: 'To confirm',
  asEntered: 'As entered',
  toDesign: 'To design',
};

export interface Fix {
  label: string;
  /** The complete parameters after the fix. */
  params: ScaffoldParams;
}

export interface CheckResult {
  /** A stable identifier, unique in a model and never shown. */
  rule: string;
  /** False only if `outcome` is `fail`. */
  pass: boolean;
  outcome: CheckOutcome;
  title: string;
  /** A short line for a pass; full sentences otherwise. */
  message: string;
  drawn: string;
  limit: string;
  source: string;
  /** Indexes in `ScaffoldModel.parts` of the parts at fault. */
  partIndexes: number[];
  /** A height limit to draw as a line at level `z`. */
  limitLine?: { z: number; label: string };
  /** True if a compliance sheet or design can settle the result. */
  needsCompliance: boolean;
  /** Unverified. Offer only those that `findFixes` returns. */
  candidateFixes: Fix[];
}

export interface CheckSummary {
  /** The name of the rule set, such as `TG20:21 layout rules`. */
  name: string;
  passCount: number;
  failCount: number;
  confirmCount: number;
  /** Results that are `asEntered` or `toDesign`. */
  enteredCount: number;
}

/** In loading order. */
export const LOAD_GROUP_LABELS = {
  standards: 'Standards',
  ledgers: 'Ledgers and transoms',
  braces: 'Braces',
  decks: 'Decks and toe boards',
  brackets: 'Brackets',
  tube: 'Tube',
  boards: 'Boards',
  fittings: 'Fittings',
  bases: 'Bases',
  ties: 'Ties',
  access: 'Access',
  protection: 'Protection',
  extras: 'Added by hand',
} as const;
export type LoadGroup = keyof typeof LOAD_GROUP_LABELS;

export interface LoadLine {
  /** Unique in a list, for ticking off. */
  key: string;
  code: string;
  name: string;
  group: LoadGroup;
  /** The quantity to load, including `spareQty`. */
  qty: number;
  spareQty: number;
  unitWeightKg: number;
  weightKg: number;
}

/** Something that the scaffold needs but the list cannot count. */
export interface LoadExclusion {
  /** In lower case, to be joined into a sentence. */
  name: string;
  advice: string;
}

export interface LoadList {
  /** Sorted by group. */
  lines: LoadLine[];
  totalWeightKg: number;
  exclusions: LoadExclusion[];
}

/** Quantities that prices multiply: metres, m² and m³ to one decimal place, and counts. */
export interface Measures {
  /** Outer face × height to the top lift. For the types other than independent, the whole perimeter. */
  faceArea: number;
  planArea: number;
  volume: number;
  height: number;
  /** The length of the outer face. */
  runLength: number;
  /** The length of the outer face summed over every lift. */
  liftLength: number;
  boardedLiftLength: number;
  deckArea: number;
  nettingArea: number;
  sheetingArea: number;
  brickGuardLength: number;
  pavementLiftLength: number;
  liftCount: number;
  tieCount: number;
  ladderCount: number;
  stairCount: number;
  /** The length of bracket deck summed over every lift. */
  bracketLength: number;
  roofCatchLength: number;
}

export interface ScaffoldModel {
  type: ScaffoldType;
  system: ScaffoldSystem;
  params: ScaffoldParams;
  layout: Layout;
  parts: Part[];
  /** Failures first, then results to confirm, entered results and passes. */
  checks: CheckResult[];
  summary: CheckSummary;
  loadList: LoadList;
  measures: Measures;
  /** Rows and notes of the sheet's title block. */
  titleBlock: { scaffold: Fact[]; compliance: Fact[]; notes: string[] };
}

export interface Fact {
  label: string;
  value: string;
}

export interface DrawingInput {
  type: ScaffoldType;
  system: ScaffoldSystem;
  params: unknown;
}

/** `fields` maps a dotted parameter path, such as `elevations.0.length`, to its message. */
export type BuildResult =
  { ok: true; model: ScaffoldModel } | { ok: false; message: string; fields: Record<string, string> };
