import { formatCount } from '../../rules/text';
import { listFreeCorners } from '../layout/corners';
import { getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { SOURCES } from './limits';
import type { Finding } from './result';

/** A corner bay has no ties of its own. Applies only if one rises too far past the elevation on one side of it. */
export function checkFreeCorners({ params, lattice }: BuiltScaffold): Finding[] {
  const liftCount = getMax(listFreeCorners(lattice).map((corner) => corner.lifts.length));
  const maxLiftCount = params.cladding === 'none' ? 1 : 0;
  if (liftCount <= maxLiftCount) return [];
  const drawn = formatCount(liftCount, 'lift');
  const finding: Finding = {
    rule: 'freeCorner',
    title: 'Untied corner bay',
    outcome: 'confirm',
    drawn,
    limit: formatCount(maxLiftCount, 'lift'),
    source: SOURCES.own,
    problem: `A corner bay rises ${drawn} above the scaffold around the corner, a bay beyond the last ties. Confirm how it is held.`,
  };
  return [finding];
}
