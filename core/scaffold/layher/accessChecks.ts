import { formatCount, joinParts } from '../../rules/text';
import { isBraced } from '../checks/bracing';
import { clearChosenBays, getEvenBayChanges } from '../checks/remedies';
import { applyDesignCover, findMembers, findParts, type Finding, type Remedy } from '../checks/result';
import { formatMetres } from '../format';
import { getMax } from '../sequences';
import { LAYHER_SOURCES } from './limits';
import { FULL_LIFT_HEIGHT, MAX_ENTRY_HEIGHT, MIN_STAIR_BAY_LENGTH } from './sizes';
import type { LayherScaffold } from './structure';

function listRemedies(scaffold: LayherScaffold): (Remedy | false)[] {
  const { access, elevations } = scaffold.params;
  const refit = { ...getEvenBayChanges(scaffold), bayLength: MIN_STAIR_BAY_LENGTH };
  return [
    elevations.some(({ ladderBay }) => ladderBay !== null) && {
      label: 'Move it to a bay that fits',
      changes: { elevations: clearChosenBays(elevations) },
    },
    access !== 'none' && {
      label: `Refit with ${formatMetres(MIN_STAIR_BAY_LENGTH)} bays`,
      changes: { ...refit, elevations: clearChosenBays(refit.elevations ?? elevations) },
    },
    access !== 'insideLadder' && { label: 'Use access decks', changes: { access: 'insideLadder' } },
    { label: 'Use 2.0 m lifts', changes: { liftHeight: FULL_LIFT_HEIGHT, liftHeights: [] } },
  ];
}

function describeFailure({ params, assembly }: LayherScaffold): string | null {
  if (params.access === 'none') return 'There is no way up. Every decked lift needs access.';
  if (assembly.ladders.some(({ rise }) => rise > FULL_LIFT_HEIGHT)) {
    return 'No ladder or stair is made for a lift over 2.0 m.';
  }
  if (assembly.inaccessibleCells.length === 0) return null;
  return params.access === 'stair'
    ? 'A deck has no way up. A stairtower needs a 2.57 or 3.07 m bay with clear ground in front, away from an inside corner.'
    : 'A deck has no way up. Access decks need a bay of at least 1.57 m that is clear down to the ground.';
}

export function checkAccess(scaffold: LayherScaffold): Finding {
  const { ladders, inaccessibleCells, entryHeights, stairtowerCells } = scaffold.assembly;
  const drawn = joinParts(
    [
      stairtowerCells.length > 0 && formatCount(stairtowerCells.length, 'stairtower'),
      ladders.length > 0 && formatCount(ladders.length, 'access deck'),
    ],
    ' and ',
  );
  const shortLadder = ladders.find(({ rise }) => rise < FULL_LIFT_HEIGHT);
  const entryHeight = getMax(entryHeights);
  const entryAdvice = scaffold.lattice.plant
    ? 'Confirm from the design how it is reached.'
    : 'Provide steps, or move it to higher ground.';
  const hasBracedDoorway = stairtowerCells.some(({ front, deckedLifts }) =>
    [...deckedLifts].some((lift) => isBraced(scaffold, front, lift + 1)),
  );
  const warningText = joinParts(
    [
      hasBracedDoorway && 'A brace crosses the way from the stairtower onto a deck. Confirm that people can pass it.',
      entryHeight > MAX_ENTRY_HEIGHT && `The way in is ${formatMetres(entryHeight)} above the ground. ${entryAdvice}`,
      shortLadder &&
        `A ladder made for 2.0 m serves a ${formatMetres(shortLadder.rise)} lift. Confirm that it can be climbed, or use a shorter one.`,
    ],
    ' ',
  );
  const failure = describeFailure(scaffold);
  const openOutcome = warningText ? 'confirm' : 'pass';
  return {
    rule: 'access',
    title: 'Access',
    outcome: failure ? 'fail' : openOutcome,
    drawn: drawn || 'None',
    limit: 'To every decked lift',
    source: LAYHER_SOURCES.manual,
    passMessage: `${drawn} · to every decked lift`,
    problem: failure ?? warningText,
    getFault: () => ({
      partIndexes:
        inaccessibleCells.length > 0
          ? findMembers(
              scaffold,
              inaccessibleCells.flatMap((cell) => cell.legs),
            )
          : findParts(scaffold, ({ role }) => role === (ladders.length > 0 ? 'ladder' : 'board')),
      remedies: listRemedies(scaffold),
    }),
  };
}

export function checkStairtower({ params, assembly }: LayherScaffold): Finding[] {
  if (assembly.stairtowerCells.length === 0) return [];
  const finding = applyDesignCover(params, 'stairtower', {
    rule: 'stairtower',
    title: 'Stairtower design',
    outcome: 'confirm',
    drawn: formatCount(assembly.stairtowerCells.length, 'stairtower'),
    limit: 'Needs a design',
    source: LAYHER_SOURCES.stairtower,
    problem: 'Layher asks for an engineer’s design for each stairtower, with its ties. The stairs take 2.0 kN/m².',
  });
  return [finding];
}
