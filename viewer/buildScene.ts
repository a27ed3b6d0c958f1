import { TUBE_DIAMETER, type Bounds, type CheckResult, type ScaffoldModel } from '@soleboard/core/scaffold/model';
import { getPartBounds } from '@soleboard/core/scaffold/partBounds';
import type { Scene } from './scene';
import { SceneBuilder } from './SceneBuilder';
import { addGround } from './sceneGround';
import { addPart } from './sceneParts';
import { addSolid } from './sceneSolids';

/** Tubes are thickened to this fraction of the scene's longest side, so that they stay visible on a phone. */
const MIN_TUBE_FRACTION = 1 / 700;

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    min: {
      x: Math.min(first.min.x, second.min.x),
      y: Math.min(first.min.y, second.min.y),
      z: Math.min(first.min.z, second.min.z),
    },
    max: {
      x: Math.max(first.max.x, second.max.x),
      y: Math.max(first.max.y, second.max.y),
      z: Math.max(first.max.z, second.max.z),
    },
  };
}

/** Returns geometry only: no names, checks or prices. The parts named by `highlightedChecks` are drawn as at fault. */
export function buildScene(model: ScaffoldModel, highlightedChecks: readonly CheckResult[] = []): Scene {
  const builder = new SceneBuilder();
  const site = model.layout.solids.reduce<Bounds>(mergeBounds, getPartBounds(model));
  const { min, max } = site;
  const longestSide = Math.max(max.x - min.x, max.y - min.y, max.z - min.z);
  const tubeDiameter = Math.max(TUBE_DIAMETER, longestSide * MIN_TUBE_FRACTION);
  const faultIndexes = new Set(highlightedChecks.flatMap((check) => check.partIndexes));

  addGround(builder, model, site);
  for (const solid of model.layout.solids) addSolid(builder, solid, min.z);
  model.parts.forEach((part, index) => addPart(builder, part, { tubeDiameter, isAtFault: faultIndexes.has(index) }));
  return { layers: builder.layers, bounds: { min: [min.x, min.y, min.z], max: [max.x, max.y, max.z] } };
}
