import { sortBy, sortedUniqBy } from 'lodash-es';
import { getShapeBounds } from '../geometry';
import type { Bounds, Face, GridLine, Part, PartRole, ScaffoldModel } from '../model';
import { listCallouts } from './callouts';
import { listDrawnSolids } from './levels';
import { collectFaults, listFaceParts, type ViewOptions } from './partStyles';
import { createUprightProjection, projectBounds } from './projection';
import { createDimensionRows, drawUprightView, listLiftLevels } from './uprightView';
import type { AnnotationRow, View } from './view';

export const SECTION_LETTER = 'A';

/** A part this close to a grid line belongs to the frame on that line. */
const FRAME_TOLERANCE = 300;

/** The section cuts the face at `offset` and looks along it to `frame`. */
export interface SectionCut {
  offset: number;
  frame: GridLine;
}

/** Chooses the most informative frame: the tallest, then tied, then braced, then not an end, then nearest the middle. */
export function chooseSectionCut(face: Face, faceParts: readonly Part[]): SectionCut {
  const { getX } = createUprightProjection(face.origin, face.direction);
  const createRoleRank = (role: PartRole): ((line: GridLine) => number) => {
    const parts = faceParts.filter((part) => part.role === role);
    const offsets = [...new Set(parts.map((part) => getX(getShapeBounds(part.shape).min)))];
    return (line) => (offsets.some((offset) => Math.abs(offset - line.offset) <= FRAME_TOLERANCE) ? 0 : 1);
  };
  const [frame] = sortBy(face.gridLines.slice(1), [
    (line) => -line.topZ,
    createRoleRank('tie'),
    createRoleRank('raker'),
    createRoleRank('ledgerBrace'),
    (line) => line.offset === face.length,
    (line) => Math.abs(line.offset - face.length / 2),
  ]);
  const previousLine = face.gridLines[face.gridLines.indexOf(frame) - 1];
  return { offset: (previousLine.offset + frame.offset) / 2, frame };
}

/** Draws a cut across one face, with the wall on the left and x measured from the outer standards. */
export function drawSection(model: ScaffoldModel, faceIndex: number, options: ViewOptions = {}): View {
  const { legs, faces } = model.layout;
  const face = faces[faceIndex];
  const faceParts = listFaceParts(model, faceIndex);
  const { offset, frame } = chooseSectionCut(face, faceParts);
  const along = createUprightProjection(face.origin, face.direction);
  const projection = createUprightProjection(face.origin, face.normal);
  const isInSlice = (bounds: Bounds): boolean => {
    const { left, right } = projectBounds(along, bounds);
    return right >= offset && left <= frame.offset + FRAME_TOLERANCE;
  };

  const frameBases = legs
    .filter((leg) => along.getX(leg) === frame.offset)
    .map((leg) => ({ x: projection.getX(leg), y: -Math.min(leg.baseZ, 0) }))
    .filter(({ x }) => x >= -face.depth && x <= 0);
  const bases = sortedUniqBy(sortBy(frameBases, 'x'), 'x');
  const ground = face.wall ? [{ x: -face.wall.distance, y: bases[0].y }, ...bases] : bases;
  const positions = ground.map((point) => point.x);
  const widthRows: AnnotationRow[] = face.wall
    ? [{ kind: 'dimensions', side: 'bottom', positions }]
    : createDimensionRows('bottom', positions);
  const parts = faceParts.filter((part) => isInSlice(getShapeBounds(part.shape)));

  const view = drawUprightView({
    title: `Section ${SECTION_LETTER}–${SECTION_LETTER}`,
    projection,
    parts,
    solids: listDrawnSolids(model.layout).filter(isInSlice),
    faults: collectFaults(model, options),
    ground,
    liftLevels: listLiftLevels(face, parts).filter((z) => z <= frame.topZ),
    rows: [...widthRows, { kind: 'callouts', side: 'right', callouts: listCallouts(parts, projection) }],
    isForSheet: options.isForSheet,
  });
  return { ...view, hitAreas: [{ faceIndex, box: view.bounds }] };
}
