import { uniqBy } from 'lodash-es';
import { listNodeLevels } from '../geometry';
import type { LadderShape, Part, Solid, TubeShape } from '../model';
import { createBox, expandBox, getHeight, getWidth } from './boxes';
import { getPartStyle } from './partStyles';
import { projectBounds, RUNG_SPACING, type Projection } from './projection';
import { ShapeBatch } from './shapes';
import type { Point, Shape, ShapeStyle } from './view';

export interface ProjectedParts {
  shapes: Shape[];
  ties: Point[];
}

const FAULT_MARK_RADIUS = 100;
const NODE_RADIUS = 62;
/** A board whose projected width and height add up to less than this is seen end-on. */
const MAX_BOARD_END_SIZE = 300;
/** A ladder seen from the side is drawn this wide, so that it does not read as a brace. */
const LADDER_SIDE_WIDTH = 150;

function addTube(batch: ShapeBatch, style: ShapeStyle, tube: TubeShape, { getX, getY }: Projection): void {
  const { start, end } = tube;
  const x1 = getX(start);
  const y1 = getY(start);
  const x2 = getX(end);
  const y2 = getY(end);
  // A brace seen edge-on would only tint the standard or ledger beside it.
  if (style === 'brace' && (x1 === x2 || y1 === y2)) return;
  const isEndOn = x1 === x2 && y1 === y2;
  batch.addSegment(isEndOn && (style === 'rail' || style === 'ledger') ? 'tubeEnd' : style, x1, y1, x2, y2);
  if (!tube.nodes || isEndOn) return;
  // A tube with nodes is vertical, so this projection is upright.
  listNodeLevels(tube).forEach((z) => batch.addSegment('rail', x1 - NODE_RADIUS, -z, x1 + NODE_RADIUS, -z));
}

function addLadder(batch: ShapeBatch, style: ShapeStyle, ladder: LadderShape, { getX, getY }: Projection): void {
  const [x1, y1, x2, y2] = [getX(ladder.start), getY(ladder.start), getX(ladder.end), getY(ladder.end)];
  const length = Math.hypot(x2 - x1, y2 - y1);
  if (length === 0) return;
  const axis = { x: (x2 - x1) / length, y: (y2 - y1) / length };
  const halfWidth = (x1 === x2 || y1 === y2 ? ladder.width : LADDER_SIDE_WIDTH) / 2;
  const across = { x: -axis.y * halfWidth, y: axis.x * halfWidth };
  batch.addSegment(style, x1 - across.x, y1 - across.y, x2 - across.x, y2 - across.y);
  batch.addSegment(style, x1 + across.x, y1 + across.y, x2 + across.x, y2 + across.y);

  // Rungs are spaced from the view's origin, so that those of ladders behind one another coincide.
  const footDistance = x1 * axis.x + y1 * axis.y;
  const firstRung = (Math.floor(footDistance / RUNG_SPACING) + 1) * RUNG_SPACING - footDistance;
  for (let distance = firstRung; distance < length; distance += RUNG_SPACING) {
    const x = x1 + axis.x * distance;
    const y = y1 + axis.y * distance;
    batch.addSegment(style, x - across.x, y - across.y, x + across.x, y + across.y);
  }
}

/** Projects `parts` for a plan, elevation or section. */
export function projectParts(
  parts: readonly Part[],
  projection: Projection,
  faultyParts: ReadonlySet<Part>,
): ProjectedParts {
  const batch = new ShapeBatch();
  const ties: Point[] = [];
  parts.forEach((part) => {
    const isFaulty = faultyParts.has(part);
    const style = isFaulty ? 'fault' : getPartStyle(part);
    if (style === null) return;
    const { role, shape } = part;
    if (shape.kind === 'tube') addTube(batch, style, shape, projection);
    else if (shape.kind === 'ladder') addLadder(batch, isFaulty ? 'faultyLadder' : style, shape, projection);
    else if (shape.kind === 'box') {
      const box = projectBounds(projection, shape);
      const boxStyle = role === 'toeBoard' && getWidth(box) + getHeight(box) < MAX_BOARD_END_SIZE ? 'boardEnd' : style;
      batch.addBox(isFaulty ? 'faultArea' : boxStyle, box);
    } else {
      const point = { x: projection.getX(shape.position), y: projection.getY(shape.position) };
      if (role === 'tie') ties.push(point);
      if (isFaulty) batch.addBox('faultArea', expandBox(createBox(point.x, point.y, 0, 0), FAULT_MARK_RADIUS));
    }
  });
  return { shapes: batch.listShapes(), ties: uniqBy(ties, ({ x, y }) => `${x} ${y}`) };
}

/** Projects the outlines of `solids` for an elevation or section, down to `groundY` at most. */
export function projectSolids(solids: readonly Solid[], projection: Projection, groundY: number): Shape[] {
  const batch = new ShapeBatch();
  const viewingAxis = projection.getX({ x: 1, y: 0 }) === projection.getX({ x: 0, y: 0 }) ? 'x' : 'y';
  for (const solid of solids) {
    const { left, top, right, bottom } = projectBounds(projection, solid);
    if (solid.kind === 'roof' && solid.ridgeAxis === viewingAxis) {
      batch.addPolygon('building', [left, bottom, (left + right) / 2, top, right, bottom]);
    } else batch.addBox('building', { left, top, right, bottom: Math.min(bottom, groundY) });
  }
  return batch.listShapes();
}
