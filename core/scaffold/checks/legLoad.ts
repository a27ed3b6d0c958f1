import { formatForce } from '../format';
import type { LatticeLeg } from '../layout/lattice';
import { getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { estimateLegLoads } from './legLoadEstimate';
import { BOARD_TOP_LIFT_ONLY } from './remedies';
import { findEnteredLimit, findMembers, type Fault, type Finding, type Limit } from './result';

const DEFAULT_ADVICE = 'Confirm the full figure from your compliance sheet or design.';

export interface LegLoads {
  byLeg: Map<LatticeLeg, number>;
  /** In kN, rounded up to one decimal place. */
  max: number;
}

export function measureLegLoads(scaffold: BuiltScaffold): LegLoads {
  const byLeg = estimateLegLoads(scaffold);
  return { byLeg, max: Math.ceil(getMax([...byLeg.values()]) * 10) / 10 };
}

export function getOverloadFault(scaffold: BuiltScaffold, { byLeg }: LegLoads, maxLoad: number): Fault {
  const { params, assembly } = scaffold;
  const overloadedLegs = [...byLeg].filter(([, load]) => load > maxLoad - 0.1).map(([leg]) => leg);
  return {
    partIndexes: findMembers(scaffold, overloadedLegs),
    remedies: [
      assembly.ties.length > 0 &&
        params.tieEveryLifts > 1 && { label: 'Tie every lift', changes: { tieEveryLifts: 1 } },
      params.loadedLifts > 1 && { label: 'Load 1 lift at a time', changes: { loadedLifts: 1 } },
      params.boardedLifts !== 'top' && BOARD_TOP_LIFT_ONLY,
    ],
  };
}

/** The estimate is a lower bound, so it can fail but never pass. `advice` follows it in the message to confirm. */
export function checkLegLoad(scaffold: BuiltScaffold, builtInLimit: Limit, advice: string = DEFAULT_ADVICE): Finding {
  const entered = findEnteredLimit(scaffold.params, 'legLoad');
  const limit = entered ?? builtInLimit;
  const loads = measureLegLoads(scaffold);
  const isOverloaded = loads.max > limit.value;
  const drawn = `At least ${formatForce(loads.max)}`;
  return {
    rule: 'legLoad',
    title: 'Leg load',
    outcome: isOverloaded ? 'fail' : entered ? 'asEntered' : 'confirm',
    drawn,
    limit: formatForce(limit.value),
    source: limit.source,
    problem: isOverloaded
      ? `${drawn} on a standard is over the ${formatForce(limit.value)} ${entered ? 'entered' : 'limit'}.`
      : `${drawn} from weight alone. ${advice}`,
    needsCompliance: true,
    getFault: () => getOverloadFault(scaffold, loads, limit.value),
  };
}
