import { groupBy } from 'lodash-es';
import { formatCount } from '../../rules/text';
import { SOURCES } from '../checks/limits';
import {
  proposeFewerLifts,
  proposeNoGableStep,
  proposeShorterBays,
  REMOVE_CLADDING,
  TIE_TOP_LIFT,
} from '../checks/remedies';
import {
  applyDesignCover,
  capSheetLimit,
  compareToMax,
  findEnteredLimit,
  findMembers,
  findParts,
  getOutcome,
  type Finding,
  type Limit,
  type Remedy,
} from '../checks/result';
import type { TiedLine, TieSurvey } from '../checks/tieSurvey';
import { formatMetres } from '../format';
import { getShapeBounds } from '../geometry';
import type { Block } from '../layout/lattice';
import { getMax, getMaxInterval, getMin, sortUnique } from '../sequences';
import type { BuiltScaffold } from '../system';
import { LIMITS } from './limits';

const USE_ANCHORS: Remedy = { label: 'Tie with anchors', changes: { tieType: 'anchor' } };
const TIE_EVERY_LIFT: Remedy = { label: 'Tie every lift', changes: { tieEveryLifts: 1 } };
const TIE_EVERY_STANDARD: Remedy = { label: 'Tie every standard', changes: { tieEveryBays: 1 } };

function findLineParts(scaffold: BuiltScaffold, lines: readonly TiedLine[]): number[] {
  return lines.flatMap((line) => findMembers(scaffold, line.legs));
}

function checkTiesPresent(scaffold: BuiltScaffold, { lines }: TieSurvey): Finding {
  const { type, assembly } = scaffold;
  const untiedLines = lines.filter((line) => line.tiedLifts.length === 0);
  const requirement = type === 'liftShaft' ? 'both ways' : type === 'platformOnPlant' ? 'to the plant' : 'at both ends';
  const drawn = assembly.ties.length === 0 ? 'None' : formatCount(assembly.ties.length, 'tie');
  const finding: Finding = {
    rule: 'ties',
    title: 'Ties',
    outcome: getOutcome(untiedLines.length === 0),
    drawn,
    limit: `Tied ${requirement}`,
    source: SOURCES.practice,
    passMessage: `${drawn} · tied ${requirement}`,
    problem: `It must be tied ${requirement}${scaffold.params.tieType === 'none' ? '' : ', and a tie has nothing within reach to fix to'}.`,
    getFault: () => ({
      partIndexes: findLineParts(scaffold, untiedLines),
      remedies: [
        type === 'platformOnPlant' ? { label: 'Make it free-standing', changes: { tieType: 'none' } } : USE_ANCHORS,
      ],
    }),
  };
  if (type !== 'platformOnPlant' || finding.outcome === 'fail') return finding;
  // No rule gives the number or plan position of ties to plant, so their presence cannot pass.
  const problem = `Clamped to the plant by ${drawn}. Confirm their number and positions from the design.`;
  return { ...finding, outcome: 'confirm', problem };
}

function checkSpacingUp(scaffold: BuiltScaffold, { lines, spacingUp }: TieSurvey): Finding {
  const { params } = scaffold;
  const limit = findEnteredLimit(params, 'maxTieSpacingUp') ?? LIMITS.tieSpacingUp;
  return {
    rule: 'tieSpacingUp',
    title: 'Tie spacing up',
    ...compareToMax(spacingUp, limit, formatMetres),
    problem: `Standards rise ${formatMetres(spacingUp)} without a tie. The limit is ${formatMetres(limit.value)}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findLineParts(
        scaffold,
        lines.filter((line) => line.spacingUp > limit.value),
      ),
      remedies: [
        params.tieEveryLifts > 2 && { label: 'Tie alternate lifts', changes: { tieEveryLifts: 2 } },
        TIE_EVERY_LIFT,
      ],
    }),
  };
}

function checkSpacingAlong(scaffold: BuiltScaffold, { spans, spacingAlong }: TieSurvey): Finding {
  const { params } = scaffold;
  const limit = findEnteredLimit(params, 'maxTieSpacingAlong') ?? LIMITS.tieSpacingAlong;
  const maxBayCount = limit.value > LIMITS.tieSpacingAlong.value ? Infinity : LIMITS.baysBetweenTies.value;
  const wideSpans = spans.filter((span) => span.length > limit.value || span.bayCount > maxBayCount);
  const drawn = `${formatMetres(spacingAlong)} and ${formatCount(getMax(spans.map((span) => span.bayCount)), 'bay')}`;
  const limitText = `${formatMetres(limit.value)}${maxBayCount === Infinity ? '' : ` and ${maxBayCount} bays`}`;
  return {
    rule: 'tieSpacingAlong',
    title: 'Tie spacing along',
    outcome: getOutcome(wideSpans.length === 0),
    drawn,
    limit: limitText,
    source: limit.source,
    problem: `Ties are up to ${drawn} apart. The limit is ${limitText}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: wideSpans.flatMap((span) => span.ties.map((tie) => tie.partIndex)),
      remedies: [
        params.tieEveryBays > 2
          ? { label: 'Tie alternate standards', changes: { tieEveryBays: 2 } }
          : proposeShorterBays(scaffold, Math.floor(limit.value / params.tieEveryBays)),
        TIE_EVERY_STANDARD,
      ],
    }),
  };
}

function compareSpacingAlong(scaffold: BuiltScaffold, spacing: number, limit: Limit): Finding {
  const comparison = compareToMax(spacing, limit, formatMetres);
  return {
    rule: 'tieSpacingAlong',
    title: 'Tie spacing along',
    ...comparison,
    problem: `The scaffold runs ${comparison.drawn} without a tie. The limit is ${comparison.limit}.`,
    needsCompliance: true,
    getFault: () => ({ partIndexes: scaffold.assembly.ties.map((tie) => tie.partIndex) }),
  };
}

/** A shaft is tied at its corners. No published limit gives their spacing, so only an entered one can fail. */
function checkShaftSpacingAlong(scaffold: BuiltScaffold): Finding[] {
  const entered = findEnteredLimit(scaffold.params, 'maxTieSpacingAlong');
  const spacing = getMax(scaffold.layout.faces.map((face) => face.length));
  const finding = compareSpacingAlong(scaffold, spacing, entered ?? LIMITS.tieSpacingAlong);
  if (entered) return [finding];
  if (finding.outcome === 'pass') return [];
  const problem = `Ties are at the corners, ${finding.drawn} apart. Confirm whether it needs more between them.`;
  return [{ ...finding, outcome: 'confirm', problem }];
}

/** Applies only if the design gives a spacing. It is measured along both axes, out to the ends of the platform. */
function checkPlantSpacingAlong(scaffold: BuiltScaffold): Finding[] {
  const entered = findEnteredLimit(scaffold.params, 'maxTieSpacingAlong');
  if (!entered) return [];
  const { ties, parts } = scaffold.assembly;
  const positions = ties.map((tie) => getShapeBounds(parts[tie.partIndex].shape).min);
  const { legs } = scaffold.lattice;
  const spacings = (['x', 'y'] as const).flatMap((axis) => {
    const legOffsets = legs.map((leg) => leg[axis]);
    const ends = [getMin(legOffsets), getMax(legOffsets)];
    return Object.values(groupBy(positions, 'z')).map((level) =>
      getMaxInterval(sortUnique([...ends, ...level.map((position) => position[axis])])),
    );
  });
  return [compareSpacingAlong(scaffold, getMax(spacings), entered)];
}

/** The built-in area stands unless both spacings are entered. */
function getAreaLimit({ params }: BuiltScaffold): Limit {
  const up = findEnteredLimit(params, 'maxTieSpacingUp');
  const along = findEnteredLimit(params, 'maxTieSpacingAlong');
  if (!up || !along) return LIMITS.areaPerTie;
  return capSheetLimit(params, { value: (up.value * along.value) / 1e6, source: up.source }, LIMITS.sheetAreaPerTie);
}

function checkAreaPerTie(scaffold: BuiltScaffold, { spacingUp, spacingAlong }: TieSurvey): Finding {
  const limit = getAreaLimit(scaffold);
  const formatArea = (area: number): string => `${Math.ceil(Math.round(area * 1e6) / 1e5) / 10} m²`;
  const comparison = compareToMax((spacingUp * spacingAlong) / 1e6, limit, formatArea);
  return {
    rule: 'areaPerTie',
    title: 'Area for each tie',
    ...comparison,
    problem: `A tie holds up to ${comparison.drawn} of scaffold. The limit is ${comparison.limit}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: scaffold.assembly.ties.map((tie) => tie.partIndex),
      remedies: [TIE_EVERY_STANDARD, TIE_EVERY_LIFT],
    }),
  };
}

function proposeLowerTop(scaffold: BuiltScaffold, removedLiftCount: number): Remedy | false {
  const { levels } = scaffold.lattice;
  return proposeFewerLifts(scaffold, levels[levels.length - 1 - removedLiftCount] - scaffold.layout.lowestZ);
}

function checkTopTie(scaffold: BuiltScaffold, { lines }: TieSurvey): Finding {
  const isClad = scaffold.params.cladding !== 'none';
  const limit =
    isClad || scaffold.type === 'liftShaft' ? { ...LIMITS.liftsAboveTopTie, value: 0 } : LIMITS.liftsAboveTopTie;
  const formatLifts = (liftCount: number): string => formatCount(liftCount, 'lift');
  const liftCount = getMax(lines.map((line) => line.liftsAboveTopTie));
  const requirement =
    limit.value > 0 ? `The limit is ${limit.value}` : `${isClad ? 'When clad it' : 'It'} must be tied at the top`;
  return {
    rule: 'topTie',
    title: 'Above the top tie',
    ...compareToMax(liftCount, limit, formatLifts),
    problem: `The scaffold rises ${formatLifts(liftCount)} above its top tie. ${requirement}.`,
    getFault: () => ({
      partIndexes: findLineParts(
        scaffold,
        lines.filter((line) => line.liftsAboveTopTie > limit.value),
      ),
      remedies: [
        TIE_TOP_LIFT,
        isClad && REMOVE_CLADDING,
        proposeNoGableStep(scaffold),
        scaffold.lattice.plant !== null && proposeLowerTop(scaffold, liftCount - limit.value),
      ],
    }),
  };
}

/** Anchors in one wall do not hold the scaffold against another, so the share applies to each elevation. */
function checkRevealTies({ params, lattice, assembly: { ties } }: BuiltScaffold): Finding {
  const revealTies = ties.filter((tie) => tie.isReveal);
  const isSheeted = params.cladding === 'sheeting';
  const { value: share, source } = LIMITS.revealTieShare;
  const isWithinShare = (block: Block): boolean => {
    const [revealCount, tieCount] = [revealTies, ties].map((list) => list.filter((tie) => tie.block === block).length);
    return revealCount <= (isSheeted ? 0 : tieCount * share);
  };
  return {
    rule: 'revealTies',
    title: 'Reveal ties',
    outcome: getOutcome(lattice.blocks.every(isWithinShare)),
    drawn: `${revealTies.length} of ${ties.length}`,
    limit: isSheeted ? '0 when sheeted' : `${share * 100}%`,
    source,
    problem: `Reveal ties hold by friction, so ${isSheeted ? 'a sheeted scaffold may have none' : 'at most half the ties may be reveals'}.`,
    getFault: () => ({
      partIndexes: revealTies.map((tie) => tie.partIndex),
      remedies: [!isSheeted && { label: 'Anchor half of them', changes: { tieType: 'halfReveal' } }, USE_ANCHORS],
    }),
  };
}

function checkRakers(scaffold: BuiltScaffold): Finding {
  const { params, layout } = scaffold;
  const { value: maxHeight, source } = LIMITS.rakedHeight;
  const isAllowed = params.cladding === 'none' && layout.height <= maxHeight;
  return applyDesignCover(params, 'rakers', {
    rule: 'rakers',
    title: 'Rakers',
    outcome: isAllowed ? 'confirm' : 'fail',
    drawn: `${formatMetres(layout.height)}, ${params.cladding === 'none' ? 'unclad' : 'clad'}`,
    limit: `${formatMetres(maxHeight)}, unclad`,
    source,
    problem: isAllowed
      ? 'Rakers take the place of ties. Confirm that they suit this scaffold and site.'
      : `Rakers can replace ties only on an unclad scaffold up to ${formatMetres(maxHeight)} high.`,
    getFault: () => ({ partIndexes: findParts(scaffold, (part) => part.role === 'raker'), remedies: [USE_ANCHORS] }),
  });
}

function checkPavementTies(scaffold: BuiltScaffold, { lines }: TieSurvey): Finding {
  const untiedLines = lines.filter((line) => !line.tiedLifts.includes(1));
  const limit = 'Tied at the first lift';
  return {
    rule: 'pavementLift',
    title: 'Pavement lift',
    outcome: getOutcome(untiedLines.length === 0),
    drawn: untiedLines.length === 0 ? 'Tied' : 'Not tied',
    limit,
    source: SOURCES.practice,
    passMessage: limit,
    problem: 'A pavement lift has no ledger braces, so it must be tied at that lift.',
    getFault: () => ({ partIndexes: findLineParts(scaffold, untiedLines), remedies: [USE_ANCHORS] }),
  };
}

/** Checks a scaffold that depends on ties or rakers. Spacing is reported only if there are ties to measure. */
export function checkRestraint(scaffold: BuiltScaffold, survey: TieSurvey): Finding[] {
  const { params, lattice, assembly } = scaffold;
  const findings = [params.tieType === 'raker' ? checkRakers(scaffold) : checkTiesPresent(scaffold, survey)];
  if (params.pavementLift) findings.push(checkPavementTies(scaffold, survey));
  if (assembly.ties.length === 0) return findings;
  findings.push(checkSpacingUp(scaffold, survey), checkTopTie(scaffold, survey));
  if (scaffold.type === 'liftShaft') findings.push(...checkShaftSpacingAlong(scaffold));
  if (lattice.plant) findings.push(...checkPlantSpacingAlong(scaffold));
  if (lattice.blocks[0].wall === null) return findings;
  return [
    ...findings,
    checkSpacingAlong(scaffold, survey),
    checkAreaPerTie(scaffold, survey),
    checkRevealTies(scaffold),
  ];
}
