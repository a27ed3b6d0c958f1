import { formatCount } from '../../rules/text';
import type { BuiltScaffold } from '../system';
import { SOURCES } from './limits';
import { findParts, type Finding } from './result';
import type { Edge, LatticeLeg } from '../layout/lattice';
import { BASE_PLATE, type TubeShape } from '../model';

/** True if `tube` lies in the vertical plane of `edge` and passes below one of its ground steps. */
function entersStep({ start, end }: TubeShape, { axis, stepPoints }: Edge): boolean {
  const crossAxis = axis === 'x' ? 'y' : 'x';
  return stepPoints.some((point) => {
    if (start[crossAxis] !== point[crossAxis] || end[crossAxis] !== point[crossAxis]) return false;
    const fraction = (point[axis] - start[axis]) / (end[axis] - start[axis]);
    return fraction >= 0 && fraction <= 1 && start.z + fraction * (end.z - start.z) < point.z;
  });
}

/** Returns the legs whose base plate would lie across a ground step under one of `edges`. */
function findLegsOnSteps(edges: readonly Edge[]): LatticeLeg[] {
  const legs = edges.flatMap(({ axis, start, end, stepPoints }) =>
    [start, end].filter((leg) => stepPoints.some((point) => Math.abs(point[axis] - leg[axis]) < BASE_PLATE.halfWidth)),
  );
  return [...new Set(legs)];
}

/** Applies only if a step is under a base plate, or meets a part that the builder cannot move, such as one on rosettes. */
export function checkGroundSteps(scaffold: BuiltScaffold): Finding[] {
  const edges = scaffold.lattice.edges.filter((edge) => edge.stepPoints.length > 0);
  if (edges.length === 0) return [];
  const legs = findLegsOnSteps(edges);
  const tubeCount = findParts(
    scaffold,
    ({ shape, lift }) => lift <= 1 && shape.kind === 'tube' && edges.some((edge) => entersStep(shape, edge)),
  ).length;
  if (legs.length === 0 && tubeCount === 0) return [];
  const obstructed = legs.length > 0 ? `the base of standard ${legs[0].label}` : 'a base ledger or brace';
  const finding: Finding = {
    rule: 'groundSteps',
    title: 'Ground steps',
    outcome: 'confirm',
    drawn: `In the way of ${legs.length > 0 ? formatCount(legs.length, 'standard') : formatCount(tubeCount, 'part')}`,
    limit: 'Clear of every part',
    source: SOURCES.own,
    problem: `A step in the ground is in the way of ${obstructed}. Cut the step back, or change the bays.`,
  };
  return [finding];
}
