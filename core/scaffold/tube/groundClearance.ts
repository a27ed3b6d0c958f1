import { sortBy } from 'lodash-es';
import { createPoint } from '../geometry';
import type { Edge, LatticeLeg } from '../layout/lattice';
import type { Point3 } from '../model';
import { TUBE_RADIUS } from './dimensions';

/** Returns the ground line under `edge`, with each point's horizontal distance from `leg`, nearest first. */
function traceGroundFrom(leg: LatticeLeg, { axis, start, end, stepPoints }: Edge): { run: number; z: number }[] {
  const points = [createPoint(start, start.baseZ), ...sortBy(stepPoints, axis), createPoint(end, end.baseZ)];
  if (leg === end) points.reverse();
  return points.map((point) => ({ run: Math.abs(point[axis] - leg[axis]), z: point.z }));
}

function measureOverEdge(leg: LatticeLeg, z: number, direction: Point3, edge: Edge): number {
  const samples = traceGroundFrom(leg, edge).map((ground) => {
    const distance = ground.run / Math.abs(direction[edge.axis]);
    return { distance, height: z + distance * direction.z - TUBE_RADIUS - ground.z };
  });
  const index = samples.findIndex(({ height }) => height < 0);
  if (index === -1) return Infinity;
  if (index === 0) return 0;
  const [above, below] = [samples[index - 1], samples[index]];
  const fraction = above.height / (above.height - below.height);
  return Math.floor(above.distance + fraction * (below.distance - above.distance)) - TUBE_RADIUS;
}

export function isOverUnevenGround({ start, end, stepPoints }: Edge): boolean {
  return stepPoints.length > 0 || start.baseZ !== end.baseZ;
}

/** Returns how far a tube can run from level `z` on `leg`, along the unit vector `direction`, before it meets the ground. */
export function measureGroundClearance(leg: LatticeLeg, z: number, direction: Point3): number {
  const edgesAhead = leg.edges.filter((edge) => direction[edge.axis] * (edge.start === leg ? 1 : -1) > 0);
  return Math.min(...edgesAhead.filter(isOverUnevenGround).map((edge) => measureOverEdge(leg, z, direction, edge)));
}
