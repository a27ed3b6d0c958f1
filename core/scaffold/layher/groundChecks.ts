import { formatCount } from '../../rules/text';
import { SOURCES } from '../checks/limits';
import { findParts, type Finding } from '../checks/result';
import type { Edge } from '../layout/lattice';
import type { TubeShape } from '../model';
import type { LayherScaffold } from './structure';

/** True if `tube` lies in the vertical plane of `edge` and passes below one of its ground steps. */
function entersStep({ start, end }: TubeShape, { axis, stepPoints }: Edge): boolean {
  const crossAxis = axis === 'x' ? 'y' : 'x';
  return stepPoints.some((point) => {
    if (start[crossAxis] !== point[crossAxis] || end[crossAxis] !== point[crossAxis]) return false;
    const fraction = (point[axis] - start[axis]) / (end[axis] - start[axis]);
    return fraction >= 0 && fraction <= 1 && start.z + fraction * (end.z - start.z) < point.z;
  });
}

/** Ledgers and braces are fixed to rosettes, so the builder cannot raise one over a step. Applies only if one meets it. */
export function checkGroundSteps(scaffold: LayherScaffold): Finding[] {
  const edges = scaffold.lattice.edges.filter((edge) => edge.stepPoints.length > 0);
  const partCount = findParts(
    scaffold,
    ({ shape, lift }) => lift <= 1 && shape.kind === 'tube' && edges.some((edge) => entersStep(shape, edge)),
  ).length;
  if (partCount === 0) return [];
  const finding: Finding = {
    rule: 'groundSteps',
    title: 'Ground steps',
    outcome: 'confirm',
    drawn: `In the way of ${formatCount(partCount, 'part')}`,
    limit: 'Clear of every part',
    source: SOURCES.own,
    problem: 'A step in the ground is in the way of a base ledger or brace. Cut the step back, or change the bays.',
  };
  return [finding];
}
