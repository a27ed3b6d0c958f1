import { proposeShorterBays } from '../checks/remedies';
import { compareToMax, findEnteredLimit, findParts, getOutcome, type Finding, type Remedy } from '../checks/result';
import { formatMetres } from '../format';
import { getMin, getSum } from '../sequences';
import { BOARD_WIDTH } from '../tube/dimensions';
import { measureBracketWidths } from './brackets';
import { DECK_COUNTS } from './decks';
import { getTransomClass, LAYHER_SOURCES } from './limits';
import { BAY_LENGTHS, DECK_WIDTH, FRAME_WIDTHS } from './sizes';
import type { LayherScaffold, LoadRating } from './structure';

/** The longest bay for which an access deck is made in every duty class. */
const MAX_PROPOSED_BAY_LENGTH = 2570;

/** Proposes the longest bays whose transoms carry the duty class. A grid's transoms are as long as its bays. */
function proposeRatedBays(scaffold: LayherScaffold): Remedy | false {
  const { type, params } = scaffold;
  const bayLength = BAY_LENGTHS.filter((length) => {
    const transomLength = type === 'independent' ? params.frameWidth : length;
    return length <= MAX_PROPOSED_BAY_LENGTH && getTransomClass(transomLength, length) >= params.dutyClass;
  }).pop();
  return bayLength !== undefined && proposeShorterBays(scaffold, bayLength);
}

/** A class means nothing without its span, so a sheet or design replaces the tables only if it states both. */
function checkRatings(
  scaffold: LayherScaffold,
  ratings: readonly LoadRating[],
  rule: string,
  title: string,
): Finding[] {
  if (ratings.length === 0) return [];
  const { params } = scaffold;
  const ratedClass = getMin(ratings.map((rating) => rating.dutyClass));
  const isRated = params.dutyClass <= ratedClass;
  const isSourced = ratings.every((rating) => rating.isSourced);
  const finding: Finding = {
    rule,
    title,
    outcome: isRated && !isSourced ? 'confirm' : getOutcome(isRated),
    drawn: `Class ${params.dutyClass}`,
    limit: `Class ${ratedClass} at these spans`,
    passMessage: `Class ${params.dutyClass} · rated to class ${ratedClass} at these spans`,
    source: isSourced ? LAYHER_SOURCES.spans : 'The class commonly quoted; not confirmed against Layher’s catalogue',
    problem: isRated
      ? `They are usually rated class ${ratedClass}. Confirm from their labels that yours take class ${params.dutyClass}.`
      : `At these spans the ${title.toLowerCase()} take class ${ratedClass} at most. The drawing is class ${params.dutyClass}.`,
    needsCompliance: true,
    getFault: () => ({
      partIndexes: ratings.filter((rating) => rating.dutyClass < params.dutyClass).map((rating) => rating.partIndex),
      remedies: [proposeRatedBays(scaffold), { label: `Use class ${ratedClass}`, changes: { dutyClass: ratedClass } }],
    }),
  };
  const classLimit = findEnteredLimit(params, 'maxDutyClass');
  const bayLimit = findEnteredLimit(params, 'maxBayLength');
  if (finding.outcome === 'pass' || !classLimit || !bayLimit) return [finding];
  const limit = `Class ${classLimit.value} on ${formatMetres(bayLimit.value)} bays`;
  return [{ ...finding, outcome: 'asEntered', limit, source: classLimit.source }];
}

export function checkDeckClasses(scaffold: LayherScaffold): Finding[] {
  const { decksAndTransoms, accessDecks, narrowDecks } = scaffold.assembly.ratings;
  return [
    ...checkRatings(scaffold, decksAndTransoms, 'deckClass', 'Decks and transoms'),
    ...checkRatings(scaffold, accessDecks, 'accessDeckClass', 'Access decks'),
    ...checkRatings(scaffold, narrowDecks, 'narrowDeckClass', 'Narrow decks'),
  ];
}

export function checkLiftOffPreventers({ assembly: { deckBearers } }: LayherScaffold): Finding {
  const unlockedIndexes = [...deckBearers].filter(([, isLocked]) => !isLocked).map(([partIndex]) => partIndex);
  return {
    rule: 'liftOffPreventers',
    title: 'Lift-off preventers',
    outcome: getOutcome(unlockedIndexes.length === 0),
    drawn: `${deckBearers.size - unlockedIndexes.length} of ${deckBearers.size}`,
    limit: 'Every transom and bracket under a deck',
    source: LAYHER_SOURCES.manual,
    passMessage: `On all ${deckBearers.size} transoms and brackets under decks`,
    problem: 'Wind can lift a loose deck. Every transom and bracket that carries decks needs a lift-off preventer.',
    getFault: () => ({
      partIndexes: unlockedIndexes,
      remedies: [{ label: 'Add lift-off preventers', changes: { liftOffPreventers: true } }],
    }),
  };
}

/** A sheet states widths in 225 mm boards, so an independent's decks are compared by width. */
export function checkEnteredWidths(scaffold: LayherScaffold): Finding[] {
  const { params, assembly } = scaffold;
  const bracketWidths = measureBracketWidths(assembly);
  const subjects = [
    {
      rule: 'platformWidth',
      title: 'Platform width',
      boardLimit: findEnteredLimit(params, 'maxMainBoards'),
      bearerLengths: [params.frameWidth, bracketWidths.outside],
      remedy: { label: 'Use the narrowest width', changes: { frameWidth: FRAME_WIDTHS[0], outsideBrackets: 'none' } },
    },
    {
      rule: 'insideBoards',
      title: 'Inside decks',
      boardLimit: findEnteredLimit(params, 'maxInsideBoards'),
      bearerLengths: [bracketWidths.inside],
      remedy: { label: 'Remove the inside brackets', changes: { insideBrackets: 'none' } },
    },
  ] as const;
  return subjects.flatMap(({ rule, title, boardLimit, bearerLengths, remedy }): Finding[] => {
    if (!boardLimit) return [];
    const width = DECK_WIDTH * getSum(bearerLengths.map((length) => DECK_COUNTS[length]?.wide ?? 0));
    const comparison = compareToMax(width, { ...boardLimit, value: boardLimit.value * BOARD_WIDTH }, formatMetres);
    return [
      {
        rule,
        title,
        ...comparison,
        problem: `The decks are ${comparison.drawn} wide. The boards entered come to ${comparison.limit}.`,
        needsCompliance: true,
        getFault: () => ({ partIndexes: findParts(scaffold, (part) => part.role === 'board'), remedies: [remedy] }),
      },
    ];
  });
}
