/** Measures the ties of an independent or tied tower against Layher's patterns. */
import { formatCount } from '../../rules/text';
import { getEvenBayChanges, proposeNoGableStep, TIE_TOP_LIFT } from '../checks/remedies';
import {
  compareToMax,
  findEnteredLimit,
  findMembers,
  getOutcome,
  type Finding,
  type Limit,
  type Remedy,
} from '../checks/result';
import { surveyTies } from '../checks/tieSurvey';
import { formatMetres } from '../format';
import type { Block } from '../layout/lattice';
import { OPTION_LABELS } from '../options';
import { getLast, getMax, getMaxInterval, listIntegers, sortUnique } from '../sequences';
import { getCollarZ } from './dimensions';
import { LAYHER_SOURCES } from './limits';
import type { LayherScaffold } from './structure';
import { getLineTopLift, getRequiredPattern, TIE_PATTERNS } from './tiePattern';

const TIE_EVERY_LINE: Remedy = {
  label: 'Tie to Layher’s pattern',
  changes: { tieType: 'anchor', tiePattern: 'auto', tieTopLift: true },
};
const CLOSER_PATTERNS: Remedy[] = [
  { label: 'Tie every 4 m', changes: { tiePattern: 'every4m' } },
  { label: 'Tie every 2 m', changes: { tiePattern: 'every2m' } },
];

interface Line {
  block: Block;
  index: number;
  collarZ: number;
  topLift: number;
  tieLevels: number[];
}

function listLines({ lattice, assembly }: LayherScaffold): Line[] {
  return lattice.blocks.flatMap((block) => {
    const lines = listIntegers(0, block.bayCount).map((index): Line => ({
      block,
      index,
      collarZ: getCollarZ(getLast(block.legs[index]).baseZ),
      topLift: getLineTopLift(block, index),
      tieLevels: [],
    }));
    for (const tie of assembly.ties) if (tie.block === block) lines[tie.line].tieLevels.push(tie.z);
    return lines;
  });
}

/** Returns the longest rise from the collar to a tie, or between ties. Infinity if there is no tie. */
function measureSpacing(collarZ: number, tieLevels: readonly number[]): number {
  const levels = sortUnique([collarZ].concat(tieLevels.filter((z) => z > collarZ)));
  return levels.length === 1 ? Infinity : getMaxInterval(levels);
}

function findLineParts(scaffold: LayherScaffold, lines: readonly Line[]): number[] {
  return lines.flatMap(({ block, index }) => findMembers(scaffold, block.legs[index]));
}

function proposeRefit(scaffold: LayherScaffold): Remedy | false {
  const hasEnteredBays = scaffold.params.elevations.some(({ bayLengths }) => bayLengths.length > 0);
  return hasEnteredBays && { label: 'Fit the bays to the wall', changes: getEvenBayChanges(scaffold) };
}

function checkTiesPresent(scaffold: LayherScaffold, untiedLines: readonly Line[]): Finding {
  const hasTies = scaffold.params.tieType !== 'none';
  return {
    rule: 'ties',
    title: 'Ties',
    outcome: 'fail',
    drawn: hasTies ? `${formatCount(untiedLines.length, 'line')} untied` : 'None',
    limit: 'Every line of standards',
    source: LAYHER_SOURCES.manual,
    problem: `Every line of standards must be tied${hasTies ? ', so each needs a wall within reach' : ''}.`,
    getFault: () => ({
      partIndexes: findLineParts(scaffold, untiedLines),
      remedies: [TIE_EVERY_LINE, proposeRefit(scaffold)],
    }),
  };
}

function checkPattern(scaffold: LayherScaffold, lines: readonly Line[]): Finding {
  const { params, assembly } = scaffold;
  const { pattern, reason } = getRequiredPattern(params, assembly);
  const { rowSpacing, innerSpacing } = TIE_PATTERNS[pattern];
  const faultyLines = lines.filter(({ block, index, collarZ, tieLevels }, position) => {
    if (index === 0 || index === block.bayCount) return measureSpacing(collarZ, tieLevels) > rowSpacing;
    const next = lines[position + 1];
    const pairSpacing = measureSpacing(Math.max(collarZ, next.collarZ), tieLevels.concat(next.tieLevels));
    return measureSpacing(collarZ, tieLevels) > innerSpacing || pairSpacing > rowSpacing;
  });
  const spacing = formatMetres(getMax(lines.map((line) => measureSpacing(line.collarZ, line.tieLevels))));
  const limit = `${OPTION_LABELS.tiePattern[pattern]} ${reason}`;
  return {
    rule: 'ties',
    title: 'Tie pattern',
    outcome: getOutcome(faultyLines.length === 0),
    drawn: `${formatCount(assembly.ties.length, 'tie')}, up to ${spacing} apart`,
    limit,
    source: `The example patterns in ${LAYHER_SOURCES.manual}`,
    problem: `Standards rise ${spacing} without a tie. Layher’s pattern is ${limit.toLowerCase()}.`,
    passMessage: `${formatCount(assembly.ties.length, 'tie')} · needs ${limit.toLowerCase()}`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findLineParts(scaffold, faultyLines),
      remedies: [{ label: 'Use Layher’s pattern', changes: { tiePattern: 'auto' } }],
    }),
  };
}

/** A line between two ties counts as held only if the sheet also limits their spacing along. */
function checkEnteredSpacingUp(scaffold: LayherScaffold, lines: readonly Line[], limit: Limit): Finding {
  const spans = findEnteredLimit(scaffold.params, 'maxTieSpacingAlong') ? surveyTies(scaffold).spans : [];
  const wideSpans = spans.filter((span) => span.bayCount > 1);
  const spacings = lines.map(({ block, index, collarZ, tieLevels }) => {
    const crossings = wideSpans.filter(
      ({ ties: [left, right] }) => left.block === block && left.line < index && index < right.line,
    );
    return measureSpacing(collarZ, [...tieLevels, ...crossings.map(({ ties }) => ties[0].z)]);
  });
  const comparison = compareToMax(getMax(spacings), limit, formatMetres);
  return {
    rule: 'ties',
    title: 'Tie spacing up',
    ...comparison,
    problem: `Standards rise ${comparison.drawn} without a tie. The limit is ${comparison.limit}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: findLineParts(
        scaffold,
        lines.filter((_, position) => spacings[position] > limit.value),
      ),
      remedies: CLOSER_PATTERNS,
    }),
  };
}

function checkEnteredSpacingAlong(scaffold: LayherScaffold, limit: Limit): Finding {
  const { spans, spacingAlong } = surveyTies(scaffold);
  return {
    rule: 'tieSpacingAlong',
    title: 'Tie spacing along',
    ...compareToMax(spacingAlong, limit, formatMetres),
    problem: `Ties are up to ${formatMetres(spacingAlong)} apart. The limit is ${formatMetres(limit.value)}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: spans.flatMap(({ length, ties }) => (length > limit.value ? ties.map((tie) => tie.partIndex) : [])),
      remedies: [CLOSER_PATTERNS[0]],
    }),
  };
}

/** The end of a gable step has no wall beside it. One bare lift there is to confirm; anything more fails. */
function checkTopTies(scaffold: LayherScaffold, lines: readonly Line[]): Finding {
  const { params, lattice } = scaffold;
  const isTiedAt = (line: Line, lift: number): boolean => line.tieLevels.includes(lattice.levels[lift]);
  const untiedLines = lines.filter((line) => !isTiedAt(line, line.topLift));
  const isGableStepEnd = (line: Line): boolean =>
    line.topLift > (line.block.wall?.liftCount ?? Infinity) && isTiedAt(line, line.topLift - 1);
  const isToConfirm = params.tieTopLift && params.cladding === 'none' && untiedLines.every(isGableStepEnd);
  const untiedOutcome = isToConfirm ? 'confirm' : 'fail';
  return {
    rule: 'topTie',
    title: 'Ties at the top deck',
    outcome: untiedLines.length === 0 ? 'pass' : untiedOutcome,
    drawn: `${lines.length - untiedLines.length} of ${lines.length} lines`,
    limit: 'Every line',
    source: LAYHER_SOURCES.manual,
    passMessage: 'Every line of standards',
    problem: isToConfirm
      ? 'The ends of the gable step rise one lift above their top tie, with no wall to tie to. Have a designer confirm it.'
      : `Every line of standards is tied at its top deck. It is missing from ${untiedLines.length} of ${lines.length}.`,
    getFault: () => ({
      partIndexes: findLineParts(scaffold, untiedLines),
      remedies: [TIE_TOP_LIFT, proposeNoGableStep(scaffold)],
    }),
  };
}

export function checkWallTies(scaffold: LayherScaffold): Finding[] {
  const lines = listLines(scaffold);
  const untiedLines = lines.filter((line) => line.tieLevels.length === 0);
  if (untiedLines.length > 0) return [checkTiesPresent(scaffold, untiedLines)];
  const upLimit = findEnteredLimit(scaffold.params, 'maxTieSpacingUp');
  const alongLimit = findEnteredLimit(scaffold.params, 'maxTieSpacingAlong');
  return [
    upLimit ? checkEnteredSpacingUp(scaffold, lines, upLimit) : checkPattern(scaffold, lines),
    ...(alongLimit ? [checkEnteredSpacingAlong(scaffold, alongLimit)] : []),
    checkTopTies(scaffold, lines),
  ];
}
