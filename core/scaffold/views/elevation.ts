import type { Face, ScaffoldModel } from '../model';
import { createFaceFilter } from '../selection';
import { formatLevel, listDrawnSolids } from './levels';
import { collectFaults, type ViewOptions } from './partStyles';
import { createUprightProjection } from './projection';
import { createDimensionRows, drawUprightView, listLiftLevels } from './uprightView';
import type { AnnotationRow, View } from './view';

function createRows(face: Face, liftLevels: readonly number[], isForSheet: boolean): AnnotationRow[] {
  const offsets = face.gridLines.map((line) => line.offset);
  const gridMarks = face.gridLines.map(({ offset, label }) => ({ position: offset, text: label }));
  const lowestZ = Math.min(...face.ground.map((point) => point.z));
  const levelMarks = [lowestZ, ...liftLevels].map((z) => ({ position: -z, text: formatLevel(z) }));
  return [
    ...createDimensionRows('bottom', offsets, !isForSheet),
    { kind: 'grid', side: 'bottom', marks: gridMarks, isDetail: !isForSheet },
    { kind: 'dimensions', side: 'right', positions: [-lowestZ, -Math.max(...liftLevels)] },
    { kind: 'levels', side: 'right', marks: levelMarks, isDetail: !isForSheet },
  ];
}

/** Draws one face as seen from outside, with x measured from its first grid line. */
export function drawElevation(model: ScaffoldModel, faceIndex: number, options: ViewOptions = {}): View {
  const face = model.layout.faces[faceIndex];
  const faults = collectFaults(model, options);
  const isOnFace = createFaceFilter(model, faceIndex);
  const parts = model.parts.filter((part) => {
    const { role } = part;
    // A fitting is drawn only as a fault.
    if (role === 'fitting' && !faults.includesFittings) return false;
    // A neighbouring wall's ladder may lean into the shared corner, but belongs on that wall's elevation.
    return role === 'ladder' && model.type === 'independent' ? part.faceIndex === faceIndex : isOnFace(part);
  });
  const liftLevels = listLiftLevels(face, parts);
  const view = drawUprightView({
    title: /elevation/i.test(face.name) ? face.name : `${face.name} elevation`,
    projection: createUprightProjection(face.origin, face.direction),
    parts,
    solids: listDrawnSolids(model.layout),
    faults,
    ground: face.ground.map(({ offset, z }) => ({ x: offset, y: -z })),
    liftLevels,
    rows: createRows(face, liftLevels, options.isForSheet ?? false),
    isForSheet: options.isForSheet,
  });
  return { ...view, hitAreas: [{ faceIndex, box: view.bounds }] };
}
