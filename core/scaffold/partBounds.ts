import { memoizePerRecord } from '../rules/memoize';
import type { Bounds, Point3, ScaffoldModel } from './model';

/** Encloses every part, but not the solids. It is computed on first use, because an elevation does not need it. */
export const getPartBounds = memoizePerRecord(({ parts }: ScaffoldModel): Bounds => {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  const includePoint = ({ x, y, z }: Point3): void => {
    if (x < min.x) min.x = x;
    if (y < min.y) min.y = y;
    if (z < min.z) min.z = z;
    if (x > max.x) max.x = x;
    if (y > max.y) max.y = y;
    if (z > max.z) max.z = z;
  };
  parts.forEach(({ shape, role }) => {
    // A fitting lies on the parts that it joins.
    if (role === 'fitting') return;
    if (shape.kind === 'point') return includePoint(shape.position);
    includePoint(shape.kind === 'box' ? shape.min : shape.start);
    includePoint(shape.kind === 'box' ? shape.max : shape.end);
  });
  return { min, max };
});
