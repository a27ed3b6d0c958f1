import { formatCount } from '../../rules/text';
import { formatAreaLoad } from '../format';
import { DUTY_CLASSES, OPTION_LABELS } from '../options';
import { getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { SHARED_LIMITS, SOURCES } from './limits';
import { BOARD_TOP_LIFT_ONLY, REMOVE_CLADDING } from './remedies';
import {
  compareToMax,
  describeCompliance,
  findCappedLimit,
  findEnteredLimit,
  findMembers,
  findParts,
  getOutcome,
  type Finding,
  type Limit,
} from './result';

const CLADDING_RANKS = { none: 0, netting: 1, sheeting: 2 };

function findBoards(scaffold: BuiltScaffold): number[] {
  return findParts(scaffold, (part) => part.role === 'board');
}

/** Returns the most working platforms above one another. */
function countBoardedLifts({ lattice }: BuiltScaffold): number {
  return getMax(lattice.cells.map((cell) => cell.boardedLifts.size));
}

export function countLoadedLifts(scaffold: BuiltScaffold): number {
  return Math.min(scaffold.params.loadedLifts, countBoardedLifts(scaffold));
}

export function formatDutyClass(dutyClass: number): string {
  return `Class ${dutyClass} · ${formatAreaLoad(DUTY_CLASSES[dutyClass].load)}`;
}

export function checkLoadedLifts(scaffold: BuiltScaffold, builtInLimit: Limit): Finding {
  const limit = findCappedLimit(scaffold.params, 'maxLoadedLifts', SHARED_LIMITS.sheetLoadedLifts) ?? builtInLimit;
  const liftCount = countLoadedLifts(scaffold);
  return {
    rule: 'loadedLifts',
    title: 'Loaded lifts',
    ...compareToMax(liftCount, limit, String),
    problem: `${liftCount} lifts are loaded at once. The limit is ${limit.value}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findBoards(scaffold),
      remedies: [
        { label: `Load ${formatCount(limit.value, 'lift')} at a time`, changes: { loadedLifts: limit.value } },
      ],
    }),
  };
}

/** Applies only if the type or the entered sheet has a limit. */
export function checkBoardedLifts(scaffold: BuiltScaffold, builtInLimit: Limit | null): Finding[] {
  const limit = findEnteredLimit(scaffold.params, 'maxBoardedLifts') ?? builtInLimit;
  if (!limit) return [];
  const liftCount = countBoardedLifts(scaffold);
  const finding: Finding = {
    rule: 'boardedLifts',
    title: 'Boarded lifts',
    ...compareToMax(liftCount, limit, String),
    problem: `${liftCount} lifts are boarded. The limit is ${limit.value}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findBoards(scaffold),
      remedies: [
        limit.value > 1 && { label: 'Board the top two lifts', changes: { boardedLifts: 'topTwo' } },
        BOARD_TOP_LIFT_ONLY,
      ],
    }),
  };
  return [finding];
}

/** Applies only if the type or the entered sheet has a limit. */
export function checkDutyClass(scaffold: BuiltScaffold, builtInLimit: Limit | null): Finding[] {
  const limit = findEnteredLimit(scaffold.params, 'maxDutyClass') ?? builtInLimit;
  if (!limit) return [];
  const { dutyClass } = scaffold.params;
  const formatLoad = (value: number): string => formatAreaLoad(DUTY_CLASSES[value].load);
  const finding: Finding = {
    rule: 'dutyClass',
    title: 'Platform load',
    ...compareToMax(dutyClass, limit, formatLoad),
    problem: `Class ${dutyClass} is ${formatLoad(dutyClass)}. The limit is ${formatLoad(limit.value)}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findBoards(scaffold),
      remedies: [{ label: `Use class ${limit.value}`, changes: { dutyClass: limit.value } }],
    }),
  };
  return [finding];
}

/** Without a sheet or design that names its cladding, sheeting fails and netting has `nettingOutcome`. */
export function checkCladding(scaffold: BuiltScaffold, nettingOutcome: 'confirm' | 'fail'): Finding {
  const { cladding, compliance } = scaffold.params;
  const drawn = OPTION_LABELS.cladding[cladding];
  const finding: Finding = {
    rule: 'cladding',
    title: 'Cladding',
    outcome: ({ none: 'pass', netting: nettingOutcome, sheeting: 'fail' } as const)[cladding],
    drawn,
    limit: 'None without a sheet or design',
    source: SOURCES.notHeld,
    passMessage: cladding === 'none' ? 'No netting or sheeting' : `${drawn} · covered as entered`,
    problem: `${drawn} catches the wind. It needs a compliance sheet or design that covers it.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findParts(scaffold, (part) => part.role === cladding),
      remedies: [REMOVE_CLADDING],
    }),
  };
  if (!compliance?.cladding) return finding;
  return {
    ...finding,
    outcome: getOutcome(CLADDING_RANKS[cladding] <= CLADDING_RANKS[compliance.cladding]),
    limit: OPTION_LABELS.cladding[compliance.cladding],
    source: describeCompliance(compliance),
  };
}

/** `indoorsOnlySource` is the source that restricts the type to indoors, if one does. */
export function checkLocation(scaffold: BuiltScaffold, indoorsOnlySource: string | null): Finding[] {
  const { location, compliance } = scaffold.params;
  const source = compliance?.location ? describeCompliance(compliance) : indoorsOnlySource;
  if (source === null) return [];
  const coversOutdoors = compliance?.location === 'outdoors';
  const finding: Finding = {
    rule: 'location',
    title: 'Indoors or out',
    outcome: getOutcome(location === 'indoors' || coversOutdoors),
    drawn: OPTION_LABELS.location[location],
    limit: coversOutdoors ? 'Indoors or outdoors' : OPTION_LABELS.location.indoors,
    source,
    passMessage: OPTION_LABELS.location[location],
    problem:
      'These limits hold only inside a fully enclosed building. Outdoors it needs a compliance sheet or design that allows for wind.',
    needsCompliance: true,
    getFault: () => ({ partIndexes: findMembers(scaffold, scaffold.lattice.legs) }),
  };
  return [finding];
}
