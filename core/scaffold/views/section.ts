import { dropRight, range, sortBy, sortedUniqBy, uniq, uniqBy } from 'lodash-es';
import { getShapeBounds } from '../geometry';
import { formatRowLabel } from '../layout/LatticeBuilder';
import type { Bounds, Face, GridLine, Part, PartRole, ScaffoldModel } from '../model';
import { listFaceParts } from '../selection';
import { getLast } from '../sequences';
import { listCallouts } from './callouts';
import { listDrawnSolids } from './levels';
import { collectFaults, type ViewOptions } from './partStyles';
import { createUprightProjection, projectBounds } from './projection';
import { createDimensionRows, drawUprightView, listLiftLevels } from './uprightView';
import type { AnnotationRow, View } from './view';

/** A part this close to a grid line belongs to the frame on that line. */
const FRAME_TOLERANCE = 300;

/** The section cuts the face at `offset` and looks along it to `frame`. */
export interface SectionCut {
  offset: number;
  frame: GridLine;
}

export interface Section {
  letter: string;
  faceIndex: number;
}

interface SectionOptions extends ViewOptions {
  /** Names the section in its title. */
  letter?: string;
}

/**
 * Cuts one of each group of elevations with the same lifts, decks, wall distance, brackets and roof catch.
 * A gable step only adds lifts above those, so the cut through the tallest of a group shows them all.
 */
export function listSections({ type, params, layout: { faces }, parts }: ScaffoldModel): Section[] {
  const brackets = parts.filter(({ role }) => role === 'bracket');
  const getProfileKey = (faceIndex: number): string => {
    const { levels, wall } = faces[faceIndex];
    const ownBrackets = brackets.filter((part) => part.faceIndex === faceIndex);
    const bracketKeys = uniq(ownBrackets.map(({ code, lift }) => `${code} ${lift}`)).sort();
    const { gableLifts, roofCatch } = params.elevations[faceIndex];
    return JSON.stringify([dropRight(levels, gableLifts), wall?.distance, bracketKeys, roofCatch]);
  };
  const tallestFirst = sortBy(range(faces.length), (faceIndex) => -faces[faceIndex].levels.length);
  const faceIndexes = type === 'independent' ? sortBy(uniqBy(tallestFirst, getProfileKey)) : [0];
  return faceIndexes.map((faceIndex, index) => ({ letter: formatRowLabel(index), faceIndex }));
}

/** Chooses the most informative frame: the tallest, then bracketed, then tied, then braced, then not an end, then nearest the middle. */
export function chooseSectionCut(face: Face, faceParts: readonly Part[]): SectionCut {
  const { getX } = createUprightProjection(face.origin, face.direction);
  const createRoleCounter = (role: PartRole): ((line: GridLine) => number) => {
    const offsets = faceParts.filter((part) => part.role === role).map((part) => getX(getShapeBounds(part.shape).min));
    return (line) => offsets.filter((offset) => Math.abs(offset - line.offset) <= FRAME_TOLERANCE).length;
  };
  const createRoleRank = (role: PartRole): ((line: GridLine) => boolean) => {
    const countParts = createRoleCounter(role);
    return (line) => countParts(line) === 0;
  };
  const countBrackets = createRoleCounter('bracket');
  const getPreviousLine = (line: GridLine): GridLine => face.gridLines[face.gridLines.indexOf(line) - 1];
  // A corner can be taller than the face, but a cut through it would show the neighbouring elevation.
  const ownTopZ = getLast(face.levels).z;
  const [frame] = sortBy(face.gridLines.slice(1), [
    (line) => Math.abs(line.topZ - ownTopZ),
    (line) => -Math.min(countBrackets(line), countBrackets(getPreviousLine(line))),
    createRoleRank('tie'),
    createRoleRank('raker'),
    createRoleRank('ledgerBrace'),
    (line) => line.offset === face.length,
    (line) => Math.abs(line.offset - face.length / 2),
  ]);
  return { offset: (getPreviousLine(frame).offset + frame.offset) / 2, frame };
}

/** Draws a cut across one face, with the wall on the left and x measured from the outer standards. */
export function drawSection(model: ScaffoldModel, faceIndex: number, options: SectionOptions = {}): View {
  const { letter } = options;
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
    title: letter ? `Section ${letter}–${letter}` : 'Section',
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
