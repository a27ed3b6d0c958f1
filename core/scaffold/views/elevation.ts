import type { ScaffoldModel } from '../model';
import { collectFaults, listFaceParts, type ViewOptions } from './partStyles';
import { createUprightProjection } from './projection';
import { createDimensionRows, drawUprightView } from './uprightView';
import type { View } from './view';

/** Draws one face as seen from outside, with x measured from its first grid line. */
export function drawElevation(model: ScaffoldModel, faceIndex: number, options: ViewOptions = {}): View {
  const { isForSheet = false } = options;
  const face = model.layout.faces[faceIndex];
  const marks = face.gridLines.map(({ offset, label }) => ({ position: offset, text: label }));
  const bottomRows = createDimensionRows(
    'bottom',
    marks.map((mark) => mark.position),
  );
  bottomRows.push({ kind: 'grid', side: 'bottom', marks, isDetail: !isForSheet });

  const view = drawUprightView({
    title: /elevation/i.test(face.name) ? face.name : `${face.name} elevation`,
    projection: createUprightProjection(face.origin, face.direction),
    parts: listFaceParts(model, faceIndex),
    solids: model.layout.solids,
    faults: collectFaults(model, options),
    ground: face.ground.map(({ offset, z }) => ({ x: offset, y: -z })),
    liftLevels: face.levels.map((level) => level.z),
    bottomRows,
    isForSheet,
  });
  return { ...view, hitAreas: [{ faceIndex, box: view.bounds }] };
}
