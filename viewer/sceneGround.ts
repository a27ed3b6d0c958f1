import type { Bounds, Leg, Point2, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { getPartBounds } from '@soleboard/core/scaffold/partBounds';
import { range, sortBy, sumBy, uniq } from 'lodash-es';
import type { SceneBuilder } from './SceneBuilder';

const MARGIN = 500;
const ELLIPSE_SEGMENT_COUNT = 72;
const PLINTH_RADIUS = 220;
/** Bounds the cost of interpolation on a very large scaffold. */
const MAX_SAMPLE_COUNT = 64;

function addLevelGround(builder: SceneBuilder, { min, max }: Bounds, z: number): void {
  const outline = range(ELLIPSE_SEGMENT_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: (min.x + max.x) / 2 + (max.x - min.x + MARGIN) * Math.SQRT1_2 * Math.cos(angle),
      y: (min.y + max.y) / 2 + (max.y - min.y + MARGIN) * Math.SQRT1_2 * Math.sin(angle),
      z,
    };
  });
  builder.addPolygon('ground', outline);
}

/** Inverse-distance weighting. `point` must not coincide with a sample. */
function interpolateLevel(samples: readonly Leg[], point: Point2): number {
  const getWeight = (leg: Leg): number => ((leg.x - point.x) ** 2 + (leg.y - point.y) ** 2) ** -2;
  return sumBy(samples, (leg) => getWeight(leg) * leg.baseZ) / sumBy(samples, getWeight);
}

/** Adds a surface with a vertex `depth` below the base of every leg, so that no leg floats or is buried. */
function addSlopingGround(builder: SceneBuilder, site: Bounds, legs: readonly Leg[], depth: number): void {
  const [xValues, yValues] = (['x', 'y'] as const).map((axis) =>
    sortBy(uniq([site.min[axis] - MARGIN, ...legs.map((leg) => leg[axis]), site.max[axis] + MARGIN])),
  );
  const legLevels = new Map(legs.map((leg) => [`${leg.x},${leg.y}`, leg.baseZ]));
  const samples = legs.filter((_leg, index) => index % Math.ceil(legs.length / MAX_SAMPLE_COUNT) === 0);
  const vertices = xValues.map((x) =>
    yValues.map((y) => ({ x, y, z: (legLevels.get(`${x},${y}`) ?? interpolateLevel(samples, { x, y })) - depth })),
  );
  for (let column = 1; column < xValues.length; column += 1) {
    const [left, right] = [vertices[column - 1], vertices[column]];
    for (let row = 1; row < yValues.length; row += 1) {
      builder.addPolygon('ground', [left[row - 1], right[row - 1], right[row], left[row]]);
    }
  }
}

/** On plant, each raised leg stands on a plinth over a level floor. Elsewhere the ground follows the legs. */
export function addGround(builder: SceneBuilder, model: ScaffoldModel, site: Bounds): void {
  const { type, layout } = model;
  const floorZ = Math.min(0, layout.lowestZ);
  // Sole boards may lie below the legs' base level.
  const depth = Math.max(0, layout.lowestZ - getPartBounds(model).min.z);
  const raisedLegs = layout.legs.filter((leg) => leg.baseZ > floorZ);
  if (raisedLegs.length > 0 && type !== 'platformOnPlant') return addSlopingGround(builder, site, layout.legs, depth);
  addLevelGround(builder, site, floorZ - depth);
  for (const { x, y, baseZ } of raisedLegs) {
    builder.addBox('plant', {
      min: { x: x - PLINTH_RADIUS, y: y - PLINTH_RADIUS, z: floorZ - depth },
      max: { x: x + PLINTH_RADIUS, y: y + PLINTH_RADIUS, z: baseZ - depth },
    });
  }
}
