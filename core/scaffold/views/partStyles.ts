import type { CheckResult, Part, PartRole, ScaffoldModel } from '../model';
import { flatten } from '../sequences';
import type { ShapeStyle } from './view';

/** Null omits the part unless it is at fault. */
const ROLE_STYLES: Record<PartRole, ShapeStyle | null> = {
  standard: 'standard',
  jack: 'transom',
  collar: 'standard',
  post: 'standard',
  bracket: 'ledger',
  ledger: 'ledger',
  transom: 'ledger',
  boardTransom: 'transom',
  guardrail: 'rail',
  ledgerBrace: 'brace',
  facadeBrace: 'brace',
  planBrace: 'brace',
  raker: 'brace',
  tieTube: 'transom',
  tie: 'tie',
  splice: 'transom',
  board: 'deck',
  deckLock: 'transom',
  toeBoard: 'board',
  soleBoard: 'board',
  basePlate: 'transom',
  fitting: null,
  ladder: 'ladder',
  stair: 'ladder',
  stairRail: 'rail',
  gate: 'hatch',
  brickGuard: 'mesh',
  catchNet: 'cladding',
  netting: 'cladding',
  sheeting: 'cladding',
};

export function getPartStyle({ role, isMetal }: Part): ShapeStyle | null {
  return isMetal ? 'metalDeck' : ROLE_STYLES[role];
}

export interface ViewOptions {
  /** The results whose parts and limit line are lit. Defaults to every failure. */
  checks?: readonly CheckResult[];
  /** Keeps the grid marks and levels that a screen shows only when the view is large. */
  isForSheet?: boolean;
}

export interface Faults {
  parts: ReadonlySet<Part>;
  includesFittings: boolean;
  limitLine: CheckResult['limitLine'];
}

/** Fittings are marked only when nothing larger is at fault, because they would clutter the lit tubes. */
function listFaultyParts(model: ScaffoldModel, check: CheckResult): Part[] {
  const parts = check.partIndexes.map((index) => model.parts[index]);
  const largerParts = parts.filter((part) => part.role !== 'fitting');
  return largerParts.length > 0 ? largerParts : parts;
}

export function collectFaults(model: ScaffoldModel, options: ViewOptions): Faults {
  const checks = options.checks ?? model.checks.filter((check) => !check.pass);
  const partsByCheck = checks.map((check) => listFaultyParts(model, check));
  return {
    parts: new Set(flatten(partsByCheck)),
    includesFittings: partsByCheck.some((parts) => parts[0]?.role === 'fitting'),
    limitLine: checks.find((check) => check.limitLine)?.limitLine,
  };
}
