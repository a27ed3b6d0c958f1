import { groupBy, sumBy } from 'lodash-es';
import { formatCount } from '../rules/text';
import { countLoadedLifts, formatDutyClass } from './checks/loading';
import { measureFirstLifts } from './checks/size';
import { formatForce, formatMetres } from './format';
import type { Fact, LoadExclusion, ScaffoldModel } from './model';
import { OPTION_LABELS, SCAFFOLD_TYPE_LABELS, SYSTEM_LABELS, type ScaffoldSystem } from './options';
import type { PartGroup } from './partGroups';
import { findRuns, getLast, getMax, getMaxInterval, getSum, listIntegers } from './sequences';
import type { BuiltScaffold, SystemDefinition } from './system';

const MIN_PROOF_TESTS = 3;
const ANCHORS_PER_PROOF_TEST = 20;
/** More ranges of boarded lifts would not fit their row of the title block. */
const MAX_LIFT_RANGE_COUNT = 5;
const NOT_ENTERED = 'To confirm';

/** Returns how many anchors to proof-test: 5%, rounded up, and at least three. */
export function countProofTests(anchorCount: number): number {
  return Math.min(anchorCount, Math.max(MIN_PROOF_TESTS, Math.ceil(anchorCount / ANCHORS_PER_PROOF_TEST)));
}

function describeTies({ params: { tieType }, assembly: { ties } }: BuiltScaffold): string {
  if (ties.length === 0) return tieType === 'raker' ? 'Rakers' : 'None';
  const revealCount = ties.filter((tie) => tie.isReveal).length;
  const anchorCount = getSum(ties.map((tie) => tie.anchorCount ?? 1)) - revealCount;
  if (tieType === 'butt') return formatCount(ties.length, 'butt');
  if (tieType !== 'anchor' && tieType !== 'halfReveal') {
    return `${ties.length} ${OPTION_LABELS.tieType[tieType].toLowerCase()}`;
  }
  const reveals = revealCount > 0 ? `${formatCount(revealCount, 'reveal')}, ` : '';
  return `${reveals}${formatCount(anchorCount, 'anchor')} · test ${countProofTests(anchorCount)}`;
}

/** Returns lift numbers with runs as ranges, such as `Lifts 1, 3–5`. */
function describeBoardedLifts({ lattice }: BuiltScaffold): string {
  const isBoarded = (lift: number): boolean => lattice.cells.some((cell) => cell.boardedLifts.has(lift));
  const lifts = listIntegers(1, lattice.levels.length - 1);
  const ranges = findRuns(lifts, isBoarded).map(({ items }) =>
    items.length === 1 ? items[0] : `${items[0]}–${getLast(items)}`,
  );
  const boardedCount = lifts.filter(isBoarded).length;
  if (ranges.length > MAX_LIFT_RANGE_COUNT) return `${boardedCount} lifts, as drawn`;
  return `${boardedCount === 1 ? 'Lift' : 'Lifts'} ${ranges.join(', ')}`;
}

function describeLoadedLifts(liftCount: number): string {
  if (liftCount === 1) return 'One';
  return `${liftCount === 2 ? 'One' : liftCount - 1} at 100%, one at 50%`;
}

function listScaffoldFacts(scaffold: BuiltScaffold, system: ScaffoldSystem, width: Fact): Fact[] {
  const { type, params, lattice, layout } = scaffold;
  const bayLengths = layout.faces.flatMap((face) => face.bayLengths);
  const liftHeight = Math.max(getMaxInterval(lattice.levels), getMax(measureFirstLifts(lattice)));
  return [
    { label: 'Type', value: `${SCAFFOLD_TYPE_LABELS[type]} · ${SYSTEM_LABELS[system]}` },
    { label: 'Duty', value: formatDutyClass(params.dutyClass) },
    { label: 'Height to top lift', value: formatMetres(layout.height) },
    { label: 'Boarded', value: describeBoardedLifts(scaffold) },
    { label: 'Lifts in use', value: describeLoadedLifts(countLoadedLifts(scaffold)) },
    type === 'independent' ? width : { label: 'Stands', value: OPTION_LABELS.location[params.location] },
    { label: 'Longest bay / lift', value: `${getMax(bayLengths)} / ${liftHeight}` },
    { label: 'Cladding', value: OPTION_LABELS.cladding[params.cladding] },
    { label: 'Ties', value: describeTies(scaffold) },
  ];
}

/** Tie duty and leg load come only from the entered sheet or design, never from the estimate. */
function listComplianceFacts({ params: { compliance, location }, assembly }: BuiltScaffold): Fact[] {
  const formatEntered = (force?: number | null): string => (force ? `${formatForce(force)}, as entered` : NOT_ENTERED);
  const wind = compliance?.windExposure ? `${compliance.windExposure}, as entered` : NOT_ENTERED;
  return [
    { label: OPTION_LABELS.complianceKind[compliance?.kind ?? 'sheet'], value: compliance?.reference ?? 'Not added' },
    ...(location === 'outdoors' ? [{ label: 'Wind', value: wind }] : []),
    ...(assembly.ties.length > 0 ? [{ label: 'Tie duty', value: formatEntered(compliance?.tieDuty) }] : []),
    { label: 'Leg load', value: formatEntered(compliance?.legLoad) },
  ];
}

/** Returns phrases such as `2 tubes` and `1 board`. */
function listCutParts(groups: readonly PartGroup[]): string[] {
  const cutGroups = groups.filter(({ cutCount }) => cutCount > 0);
  const groupsByNoun = groupBy(cutGroups, ({ parts }) => (parts[0].shape.kind === 'tube' ? 'tube' : 'board'));
  return Object.entries(groupsByNoun).map(([noun, nounGroups]) => formatCount(sumBy(nounGroups, 'cutCount'), noun));
}

function listSharedNotes(
  { params, lattice, assembly, partGroups }: BuiltScaffold,
  exclusions: readonly LoadExclusion[],
): string[] {
  const cutParts = listCutParts(partGroups);
  const isSloping = lattice.plant === null && lattice.legs.some((leg) => leg.baseZ !== 0);
  const notes = [
    'Dimensions in millimetres, to tube centres.',
    `Base plates${params.soleBoards ? ' and sole boards' : ''} under every standard${isSloping ? ', on level steps cut into the slope' : ''}.`,
    assembly.decks.some((deck) => deck.insideBoardCount > 0) && 'Inside boards carry 0.75 kN/m² at most.',
    exclusions.length > 0 && `Not drawn or on the load list: ${exclusions.map(({ name }) => name).join(', ')}.`,
    cutParts.length > 0 && `No stock length fits ${cutParts.join(' and ')}: cut to suit.`,
    `Client to confirm the ${lattice.plant ? 'plant and floor' : 'ground and building'} take the loads.`,
  ];
  return notes.filter((note) => note !== false);
}

export function createTitleBlock(
  scaffold: BuiltScaffold,
  system: ScaffoldSystem,
  definition: SystemDefinition,
  exclusions: readonly LoadExclusion[],
): ScaffoldModel['titleBlock'] {
  return {
    scaffold: listScaffoldFacts(scaffold, system, definition.describeWidth(scaffold)),
    compliance: listComplianceFacts(scaffold),
    notes: [...listSharedNotes(scaffold, exclusions), ...definition.listNotes(scaffold)],
  };
}
