import { clamp } from 'lodash-es';
import { layoutRow, type LayoutContext } from './annotationRows';
import { expandBox, getCentre, getHeight, getWidth, mergeBoxes, scaleBox } from './boxes';
import { estimateTextWidth, getLabelBox, LabelSet } from './labels';
import { encloseShapes, ShapeBatch } from './shapes';
import type { Annotations, Box, Label, Point, SectionLine, Shape, Side, View } from './view';

/** Coordinates are output units: a view's millimetres multiplied by the scale. */
export interface AnnotationLayout {
  shapes: Shape[];
  labels: Label[];
  /** Encloses the view's own shapes as well as its annotations. */
  extent: Box;
}

const TIE_RADIUS_MM = 160;
const STANDARD_RADIUS_MM = 70;
const MIN_DETAIL_SIZE_EMS = 27;
const MAX_HATCH_COUNT = 400;

export function createAnnotations(annotations: Partial<Annotations> = {}): Annotations {
  return { rows: [], ties: [], standards: [], ground: [], captions: [], sectionLines: [], ...annotations };
}

function layoutGround({ scale, fontSize, batch }: LayoutContext, ground: readonly Point[]): void {
  const points = ground.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  if (points.length < 2) return;
  const size = fontSize * 0.5;
  const spacing = Math.max(fontSize * 0.8, (points[points.length - 1].x - points[0].x) / MAX_HATCH_COUNT);
  let x = points[0].x + size;
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    batch.addSegment('ground', start.x, start.y, end.x, end.y);
    for (; x < end.x; x += spacing) {
      const y = start.y + ((x - start.x) / (end.x - start.x)) * (end.y - start.y);
      batch.addSegment('dimension', x, y, x - size, y + size);
    }
  }
}

function layoutSymbols({ scale, fontSize, batch }: LayoutContext, { ties, standards }: Annotations): void {
  const tieRadius = clamp(TIE_RADIUS_MM * scale, fontSize * 0.12, fontSize * 0.62);
  for (const { x, y } of ties) batch.addCircle('tie', x * scale, y * scale, tieRadius);
  const standardRadius = clamp(STANDARD_RADIUS_MM * scale, fontSize * 0.08, fontSize * 0.42);
  for (const { x, y } of standards) batch.addCircle('marker', x * scale, y * scale, standardRadius);
}

function layoutSectionLine(context: LayoutContext, line: SectionLine): void {
  const { scale, fontSize, batch, labelSet } = context;
  const { start, end, direction, text } = line;
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const axis = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const getPoint = (origin: Point, emsAlong: number, emsAhead: number): [number, number] => [
    origin.x * scale + (axis.x * emsAlong + direction.x * emsAhead) * fontSize,
    origin.y * scale + (axis.y * emsAlong + direction.y * emsAhead) * fontSize,
  ];
  const addArrow = (origin: Point, sign: number): void => {
    const base = [...getPoint(origin, sign * 0.4, 0), ...getPoint(origin, sign * 1.3, 0)];
    batch.addPolygon('marker', [...base, ...getPoint(origin, sign * 0.85, 0.75)]);
    const [x, y] = getPoint(origin, sign * 0.85, -0.75);
    labelSet.addLabel({ x, y, text, style: 'marker', isVertical: false });
  };
  batch.addSegment('sectionLine', ...getPoint(start, -1.3, 0), ...getPoint(end, 1.3, 0));
  addArrow(start, -1);
  addArrow(end, 1);
}

/** The line runs across the view and out past the rows on its right, where the text sits on it. */
function layoutLimit(context: LayoutContext, limit: NonNullable<Annotations['limit']>, rowDepth: number): void {
  const { bounds, scale, fontSize, batch, labelSet } = context;
  const y = limit.y * scale;
  const textLeft = bounds.right + rowDepth + fontSize * 0.3;
  const textWidth = estimateTextWidth(limit.text, fontSize);
  const x = textLeft + textWidth / 2;
  batch.addSegment('limit', bounds.left, y, bounds.right, y);
  batch.addSegment('limit', textLeft, y, textLeft + textWidth, y);
  labelSet.addLabel({ x, y: y - fontSize * 0.8, text: limit.text, style: 'limit', isVertical: false });
}

function layoutCaptions({ scale, fontSize, batch, labelSet }: LayoutContext, captions: Annotations['captions']): void {
  for (const { text, box, hasMask } of captions) {
    const area = scaleBox(box, scale);
    const label: Label = { ...getCentre(area), text, style: 'dimension', isVertical: false };
    const labelBox = expandBox(getLabelBox(label, fontSize), fontSize * 0.15);
    if (getWidth(labelBox) > getWidth(area) || getHeight(labelBox) > getHeight(area)) continue;
    if (labelSet.addLabel(label) && hasMask) batch.addBox('mask', labelBox);
  }
}

/** Positions a view's text and symbols at `scale` output units for each millimetre. No two labels overlap. */
export function layoutAnnotations(view: View, scale: number, fontSize: number): AnnotationLayout {
  const { annotations } = view;
  const bounds = scaleBox(view.bounds, scale);
  const batch = new ShapeBatch();
  const labelSet = new LabelSet(fontSize);
  const context: LayoutContext = { bounds, scale, fontSize, batch, labelSet };

  layoutGround(context, annotations.ground);
  layoutSymbols(context, annotations);
  for (const line of annotations.sectionLines) layoutSectionLine(context, line);

  // Rows start outside the section's arrows, which may project from the view's bounds.
  const rowContext = { ...context, bounds: mergeBoxes([bounds, ...labelSet.boxes]) };
  const gap = fontSize * 0.6;
  const depths: Record<Side, number> = { left: gap, top: gap, right: gap, bottom: gap };
  const hasRoomForDetail = Math.max(getWidth(bounds), getHeight(bounds)) >= MIN_DETAIL_SIZE_EMS * fontSize;
  const rows = annotations.rows.filter((row) => hasRoomForDetail || !row.isDetail);
  for (const row of rows) depths[row.side] += layoutRow(rowContext, row, depths[row.side]);
  if (annotations.limit) layoutLimit(rowContext, annotations.limit, depths.right);
  layoutCaptions(context, annotations.captions);

  const shapes = batch.listShapes();
  return { shapes, labels: labelSet.labels, extent: mergeBoxes([bounds, encloseShapes(shapes), ...labelSet.boxes]) };
}
