import { createBox, expandBounds, getShapeBounds, overlapsInPlan } from './geometry';
import type { ScaffoldModel } from './model';

const FACE_MARGIN = 80;

/** Returns the indexes of the parts seen in one face's elevation, including its neighbours' parts in a shared corner. */
export function selectFaceParts(model: Pick<ScaffoldModel, 'type' | 'layout' | 'parts'>, faceIndex: number): number[] {
  const { origin, direction, normal, length, depth } = model.layout.faces[faceIndex];
  const farCorner = {
    x: origin.x + direction.x * length - normal.x * depth,
    y: origin.y + direction.y * length - normal.y * depth,
    z: 0,
  };
  const footprint = expandBounds(createBox({ ...origin, z: 0 }, farCorner), FACE_MARGIN);
  const indexes: number[] = [];
  model.parts.forEach((part, index) => {
    const isOwn = model.type !== 'independent' || part.faceIndex === faceIndex;
    if (isOwn || overlapsInPlan(footprint, getShapeBounds(part.shape))) indexes.push(index);
  });
  return indexes;
}
