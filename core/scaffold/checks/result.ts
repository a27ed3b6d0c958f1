/** Builds check results. All text here and in the rules is shown to users. */
import type { Edge, LatticeLeg } from '../layout/lattice';
import type { CheckOutcome, CheckResult, Part } from '../model';
import { OPTION_LABELS, type Option } from '../options';
import type { Compliance, ScaffoldParams } from '../params';
import type { BuiltScaffold } from '../system';

export interface Limit {
  value: number;
  /** Where the value comes from, in plain words. */
  source: string;
}

export interface Remedy {
  label: string;
  changes: Partial<ScaffoldParams>;
}

export interface Fault {
  partIndexes?: number[];
  /** A `false` entry is a remedy that does not apply. */
  remedies?: (Remedy | false)[];
  limitLine?: CheckResult['limitLine'];
}

export interface Finding extends Pick<CheckResult, 'rule' | 'title' | 'outcome' | 'drawn' | 'limit' | 'source'> {
  /** The message for a failure or a result to confirm. */
  problem: string;
  /** Replaces the usual message for a pass, which states `drawn` and `limit`. */
  passMessage?: string;
  needsCompliance?: boolean;
  /** Called only for a failure. */
  getFault?: () => Fault;
}

function getMessage({ outcome, drawn, limit, problem, passMessage }: Finding): string {
  if (outcome === 'pass') return passMessage ?? `${drawn} · limit ${limit}`;
  if (outcome === 'asEntered') return `${limit} · as entered`;
  return outcome === 'toDesign' ? `${drawn} · to design` : problem;
}

export function createResult(params: ScaffoldParams, finding: Finding): CheckResult {
  const { rule, title, outcome, drawn, limit, source } = finding;
  const fault = outcome === 'fail' ? finding.getFault?.() : undefined;
  return {
    rule,
    title,
    outcome,
    pass: outcome !== 'fail',
    message: getMessage(finding),
    drawn,
    limit,
    source,
    partIndexes: fault?.partIndexes ?? [],
    limitLine: fault?.limitLine,
    needsCompliance: (outcome === 'fail' || outcome === 'confirm') && (finding.needsCompliance ?? false),
    candidateFixes: (fault?.remedies ?? [])
      .filter((remedy) => remedy !== false)
      .map(({ label, changes }) => ({ label, params: { ...params, ...changes } })),
  };
}

export function getOutcome(isWithinLimit: boolean): CheckOutcome {
  return isWithinLimit ? 'pass' : 'fail';
}

/** Returns the fields of a finding that passes if `value` is at most `limit`. */
export function compareToMax(
  value: number,
  limit: Limit,
  format: (value: number) => string,
): Pick<Finding, 'outcome' | 'drawn' | 'limit' | 'source'> {
  return {
    outcome: getOutcome(value <= limit.value),
    drawn: format(value),
    limit: format(limit.value),
    source: limit.source,
  };
}

export function describeCompliance({ kind, reference }: Compliance): string {
  return `${OPTION_LABELS.complianceKind[kind]} ${reference}, as entered`;
}

type EnteredLimitName = {
  [Name in keyof Compliance]: Compliance[Name] extends number | null ? Name : never;
}[keyof Compliance];

export function findEnteredLimit({ compliance }: ScaffoldParams, name: EnteredLimitName): Limit | null {
  const value = compliance?.[name] ?? null;
  return compliance && value !== null ? { value, source: describeCompliance(compliance) } : null;
}

export function getLowerLimit(limit: Limit, other: Limit | null): Limit {
  return other && other.value < limit.value ? other : limit;
}

/** Only a design can exceed `sheetLimit`. */
export function capSheetLimit({ compliance }: ScaffoldParams, entered: Limit, sheetLimit: Limit): Limit {
  return compliance?.kind === 'design' ? entered : getLowerLimit(entered, sheetLimit);
}

export function findCappedLimit(params: ScaffoldParams, name: EnteredLimitName, sheetLimit: Limit): Limit | null {
  const entered = findEnteredLimit(params, name);
  return entered && capSheetLimit(params, entered, sheetLimit);
}

/** Reports a finding that does not pass as `toDesign` if the drawing's design is ticked as covering `subject`. */
export function applyDesignCover(
  { compliance }: ScaffoldParams,
  subject: Option<'designCovers'>,
  finding: Finding,
): Finding {
  if (finding.outcome === 'pass') return finding;
  if (compliance?.kind !== 'design' || !compliance.designCovers.includes(subject)) {
    return { ...finding, needsCompliance: true };
  }
  return { ...finding, outcome: 'toDesign', limit: 'To design', source: describeCompliance(compliance) };
}

export function findParts({ assembly }: BuiltScaffold, isAtFault: (part: Part) => boolean): number[] {
  const indexes: number[] = [];
  assembly.parts.forEach((part, index) => {
    if (isAtFault(part)) indexes.push(index);
  });
  return indexes;
}

/** Returns the standards of each leg and the ledgers or transoms of each edge. */
export function findMembers({ assembly }: BuiltScaffold, items: readonly (LatticeLeg | Edge)[]): number[] {
  const { findEdgeParts, standardIndexes } = assembly;
  // A leg or edge that plant displaces has no parts.
  const builtItems = items.filter((item) => item.lastLift > 0);
  const indexes = builtItems.flatMap((item) => ('axis' in item ? findEdgeParts(item) : standardIndexes[item.index]));
  return [...new Set(indexes)];
}
