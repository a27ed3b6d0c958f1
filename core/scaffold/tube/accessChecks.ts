import { SHARED_LIMITS, SOURCES } from '../checks/limits';
import { compareToMax, findParts, type Finding } from '../checks/result';
import { formatMetres } from '../format';
import { getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { describeLadderProblem } from './ladderProblems';

export function checkAccess(scaffold: BuiltScaffold): Finding {
  const { ladders } = scaffold.assembly;
  const isOutside = ladders.some((ladder) => ladder.flight.isOutside);
  const limit = isOutside ? SHARED_LIMITS.outsideLadderHeight : SHARED_LIMITS.landingSpacing;
  const rise = getMax(ladders.map((ladder) => ladder.rise));
  const landingEveryLifts = Math.min(scaffold.params.landingEveryLifts, 2);
  const insideLadders = { access: 'insideLadder', landingEveryLifts } as const;
  const finding: Finding = {
    rule: 'access',
    title: 'Access',
    ...compareToMax(rise, limit, formatMetres),
    passMessage: `Longest climb ${formatMetres(rise)} · limit ${formatMetres(limit.value)}`,
    problem: `${isOutside ? 'The outside ladder' : 'A ladder'} climbs ${formatMetres(rise)} without a landing. The limit is ${formatMetres(limit.value)}.`,
    getFault: () => ({
      partIndexes: ladders.filter((ladder) => ladder.rise > limit.value).map((ladder) => ladder.partIndex),
      remedies: [
        { label: isOutside ? 'Use inside ladders' : 'Land every 2 lifts', changes: insideLadders },
        !isOutside && { label: 'Land at every lift', changes: { landingEveryLifts: 1 } },
      ],
    }),
  };
  if (ladders.length === 0) {
    return {
      ...finding,
      outcome: 'fail',
      drawn: 'None',
      limit: 'To every boarded lift',
      source: SOURCES.regulations,
      problem: 'There is no way up. Every boarded lift needs access.',
      getFault: () => ({
        partIndexes: findParts(scaffold, (part) => part.role === 'board'),
        remedies: [{ label: 'Add inside ladders', changes: insideLadders }],
      }),
    };
  }
  const problem = finding.outcome === 'fail' ? null : describeLadderProblem(scaffold);
  return problem === null ? finding : { ...finding, outcome: 'confirm', problem };
}
