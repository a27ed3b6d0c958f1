import { clamp } from 'lodash-es';
import { formatCount } from '../../rules/text';
import { measureDeckWidths } from '../checks/deckWidths';
import { BOARD_TOP_LIFT_ONLY } from '../checks/remedies';
import { compareToMax, findEnteredLimit, getLowerLimit, getOutcome, type Finding, type Remedy } from '../checks/result';
import { countBoardsAcross, proposeWiderBase } from '../checks/size';
import { formatMetres } from '../format';
import { getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { getFrameWidth } from './dimensions';
import { CLASS_LIMITS, CLASS_SOURCE, LIMITS } from './limits';

export function checkBoardSupports({ type, params, assembly: { decks } }: BuiltScaffold): Finding {
  const classLimit = { value: CLASS_LIMITS[params.dutyClass].boardSupportSpan, source: CLASS_SOURCE };
  const limit = type === 'birdcage' ? LIMITS.birdcageBoardSupportSpan : classLimit;
  const comparison = compareToMax(getMax(decks.map((deck) => deck.supportSpan)), limit, formatMetres);
  return {
    rule: 'boardSupports',
    title: 'Board supports',
    ...comparison,
    drawn: `${comparison.drawn} apart`,
    problem: `Boards span ${comparison.drawn} between transoms. The limit is ${comparison.limit}.`,
    getFault: () => ({
      partIndexes: decks.filter((deck) => deck.supportSpan > limit.value).flatMap((deck) => deck.partIndexes),
      remedies: [{ label: `Put transoms every ${comparison.limit}`, changes: { boardSupportSpacing: limit.value } }],
    }),
  };
}

function describeWidthProblem(boardCount: number, dutyClass: number, maxCount: number): string {
  const minCount = CLASS_LIMITS[dutyClass].minMainBoards;
  const requirement =
    boardCount < minCount ? `Class ${dutyClass} needs at least ${minCount}` : `The limit is ${maxCount}`;
  return `The platform is ${formatCount(boardCount, 'board')} wide. ${requirement}.`;
}

/** A sheet or design can lower the limit but not raise it. */
export function checkPlatformWidth({ type, params, assembly: { decks } }: BuiltScaffold): Finding {
  const minCount = CLASS_LIMITS[params.dutyClass].minMainBoards;
  const { value: maxCount, source } = getLowerLimit(LIMITS.mainBoards, findEnteredLimit(params, 'maxMainBoards'));
  const boardCount = getMax(decks.map((deck) => deck.mainBoardCount));
  const drawn = formatCount(boardCount, 'board');
  const limit =
    maxCount > minCount ? `${minCount} ${maxCount === minCount + 1 ? 'or' : 'to'} ${maxCount}` : String(maxCount);
  const mainBoards = clamp(Math.round(boardCount), minCount, maxCount);
  const changes = type === 'tower' ? { width: getFrameWidth(mainBoards), bayWidths: [] } : { mainBoards };
  return {
    rule: 'platformWidth',
    title: 'Platform width',
    outcome: getOutcome(boardCount >= minCount && boardCount <= maxCount),
    drawn,
    limit: `${limit} boards`,
    source,
    passMessage: `${drawn} · ${limit} allowed`,
    problem: describeWidthProblem(boardCount, params.dutyClass, maxCount),
    getFault: () => ({
      partIndexes: decks.flatMap((deck) => deck.partIndexes),
      remedies: [{ label: `Make it ${mainBoards} boards wide`, changes }],
    }),
  };
}

/** Plant stands in the middle, so the platform grows by `shortfall` on both sides of it. */
function proposeWiderDeck(scaffold: BuiltScaffold, minWidth: number, shortfall: number): Remedy {
  if (!scaffold.lattice.plant) return proposeWiderBase(scaffold, minWidth);
  const { length, width } = scaffold.params;
  return {
    label: `Widen it by ${formatMetres(shortfall)} all round`,
    changes: { length: length + 2 * shortfall, width: width + 2 * shortfall },
  };
}

/** Counts the whole boards across the decks of a grid. Only a sheet or design sets a maximum. */
export function checkDeckWidth(scaffold: BuiltScaffold): Finding {
  const { params, assembly } = scaffold;
  const minCount = CLASS_LIMITS[params.dutyClass].minMainBoards;
  const entered = findEnteredLimit(params, 'maxMainBoards');
  const maxCount = entered?.value ?? Infinity;
  const minWidth = getFrameWidth(minCount);
  const { narrowest, widest } = measureDeckWidths(scaffold.lattice);
  const isNarrow = countBoardsAcross(narrowest) < minCount;
  const isWide = countBoardsAcross(widest) > maxCount;
  const boardCount = countBoardsAcross(isWide && !isNarrow ? widest : narrowest);
  const drawn = formatCount(boardCount, 'board');
  const limit = `At least ${minCount}${entered ? ` and at most ${maxCount}` : ''}`;
  return {
    rule: 'platformWidth',
    title: 'Platform width',
    outcome: getOutcome(!isNarrow && !isWide),
    drawn,
    limit,
    source: entered && !isNarrow ? entered.source : CLASS_SOURCE,
    passMessage: `${drawn} · ${limit.toLowerCase()}`,
    problem: describeWidthProblem(boardCount, params.dutyClass, maxCount),
    getFault: () => ({
      partIndexes: assembly.decks.flatMap((deck) => deck.partIndexes),
      remedies: isNarrow
        ? [
            proposeWiderDeck(scaffold, minWidth, minWidth - narrowest),
            params.boardedLifts !== 'top' && BOARD_TOP_LIFT_ONLY,
            { label: 'Use class 1', changes: { dutyClass: 1 } },
          ]
        : [],
    }),
  };
}

/** The third inside board is to confirm unless a sheet or design allows it. Nothing allows a fourth. */
export function checkInsideBoards({ params, assembly: { decks } }: BuiltScaffold): Finding {
  const entered = findEnteredLimit(params, 'maxInsideBoards');
  const failLimit = getLowerLimit(LIMITS.insideBoards, entered);
  const passLimit = entered ? getLowerLimit(entered, failLimit) : LIMITS.usualInsideBoards;
  const boardCount = getMax(decks.map((deck) => deck.insideBoardCount));
  const finding: Finding = {
    rule: 'insideBoards',
    title: 'Inside boards',
    ...compareToMax(boardCount, passLimit, String),
    problem: `It has ${formatCount(boardCount, 'inside board')}. The limit is ${passLimit.value}.`,
    getFault: () => ({
      partIndexes: decks.filter((deck) => deck.insideBoardCount > 0).flatMap((deck) => deck.partIndexes),
      remedies: [
        {
          label:
            passLimit.value === 0 ? 'Remove the inside boards' : `Use ${formatCount(passLimit.value, 'inside board')}`,
          changes: { insideBoards: passLimit.value },
        },
      ],
    }),
  };
  if (finding.outcome === 'pass' || boardCount > failLimit.value) return finding;
  return {
    ...finding,
    outcome: 'confirm',
    problem: 'Three inside boards are allowed only under conditions. Confirm from your compliance sheet.',
    needsCompliance: true,
  };
}
