import { sortBy, sumBy } from 'lodash-es';
import { estimateTextWidth, type LabelSet } from './labels';
import type { ShapeBatch } from './shapes';
import type { AnnotationRow, Box, Callout, Label, Mark, Point, Side } from './view';

/** `bounds`, `fontSize` and everything added to `batch` and `labelSet` are in output units. */
export interface LayoutContext {
  bounds: Box;
  scale: number;
  fontSize: number;
  batch: ShapeBatch;
  labelSet: LabelSet;
}

/** In millimetres. */
interface Span {
  start: number;
  length: number;
}

/** Even bays differ by this many millimetres once their positions are rounded. */
const EQUAL_SPAN_TOLERANCE = 1;

function isVerticalSide(side: Side): boolean {
  return side === 'left' || side === 'right';
}

/** Returns the point at `position` along `side` and `offset` outwards from it. */
function getRowPoint(bounds: Box, side: Side, position: number, offset: number): Point {
  const across = side === 'left' || side === 'top' ? bounds[side] - offset : bounds[side] + offset;
  return isVerticalSide(side) ? { x: across, y: position } : { x: position, y: across };
}

function addLine(batch: ShapeBatch, start: Point, end: Point): void {
  batch.addSegment('dimension', start.x, start.y, end.x, end.y);
}

function groupEqualSpans(positions: readonly number[]): Span[][] {
  const runs: Span[][] = [];
  for (let index = 1; index < positions.length; index += 1) {
    const span = { start: positions[index - 1], length: Math.round(positions[index] - positions[index - 1]) };
    const lastRun = runs[runs.length - 1];
    if (lastRun && Math.abs(lastRun[0].length - span.length) <= EQUAL_SPAN_TOLERANCE) lastRun.push(span);
    else runs.push([span]);
  }
  return runs;
}

/** Labels each span; or a run of equal spans once, as `10 × 2000`; or a short span on the other side of the line. */
function layoutDimensions(context: LayoutContext, side: Side, positions: readonly number[], offset: number): number {
  const { bounds, scale, fontSize, batch, labelSet } = context;
  const canFit = (text: string, length: number): boolean =>
    estimateTextWidth(text, fontSize) + fontSize * 0.4 <= length * scale;
  const spans = groupEqualSpans(positions).flatMap((run) => {
    if (run.length === 1 || canFit(String(run[0].length), run[0].length)) {
      return run.map(({ start, length }) => ({ start, length, text: String(length) }));
    }
    const length = sumBy(run, 'length');
    return { start: run[0].start, length, text: `${run.length} × ${Math.round(length / run.length)}` };
  });
  // Text sits above a horizontal line and to the left of a vertical one, which is outwards on two of the sides.
  const textDirection = side === 'left' || side === 'top' ? 1 : -1;
  const overflowDepth = spans.every(({ text, length }) => canFit(text, length)) ? 0.5 : 1.6;
  const lineOffset = offset + fontSize * (textDirection === 1 ? overflowDepth : 1.4);
  const getPoint = (position: number, ems: number): Point =>
    getRowPoint(bounds, side, position * scale, lineOffset + ems * fontSize);

  const end = positions[positions.length - 1];
  addLine(batch, getPoint(positions[0], 0), getPoint(end, 0));
  for (const position of [...spans.map((span) => span.start), end]) {
    const { x, y } = getPoint(position, 0);
    const tick = fontSize * 0.22;
    addLine(batch, getPoint(position, -0.5), getPoint(position, 0.4));
    batch.addSegment('dimension', x - tick, y + tick, x + tick, y - tick);
  }
  for (const { start, length, text } of spans) {
    const { x, y } = getPoint(start + length / 2, textDirection * (canFit(text, length) ? 0.8 : -1));
    labelSet.addLabel({ x, y, text, style: 'dimension', isVertical: isVerticalSide(side) });
  }
  return fontSize * (1.4 + overflowDepth);
}

/** Keeps the first and last of the sorted `marks`, and those between that are `minGap` millimetres from their neighbours. */
function filterCrowdedMarks(marks: readonly Mark[], minGap: number): Mark[] {
  const lastMark = marks[marks.length - 1];
  const kept: Mark[] = [];
  for (const mark of marks) {
    const isClearOfLast = mark === lastMark || lastMark.position - mark.position >= minGap;
    if (kept.length === 0 || (isClearOfLast && mark.position - kept[kept.length - 1].position >= minGap)) {
      kept.push(mark);
    }
  }
  return kept;
}

function layoutGrid(context: LayoutContext, side: Side, marks: readonly Mark[], offset: number): number {
  const { bounds, scale, fontSize, batch, labelSet } = context;
  const textWidth = Math.max(...marks.map((mark) => estimateTextWidth(mark.text, fontSize)));
  const radius = Math.max(fontSize * 0.9, textWidth / 2 + fontSize * 0.26);
  const stemLength = fontSize * 0.5;
  for (const { position, text } of filterCrowdedMarks(marks, (radius * 2.1) / scale)) {
    const getPoint = (distance: number): Point => getRowPoint(bounds, side, position * scale, offset + distance);
    const { x, y } = getPoint(stemLength + radius);
    if (!labelSet.addLabel({ x, y, text, style: 'dimension', isVertical: false })) continue;
    addLine(batch, getPoint(0), getPoint(stemLength));
    batch.addCircle('dimension', x, y, radius);
  }
  return stemLength + radius * 2 + fontSize * 0.3;
}

function layoutLevels(context: LayoutContext, marks: readonly Mark[], offset: number): number {
  const { bounds, scale, fontSize, batch, labelSet } = context;
  const left = bounds.right + offset;
  const arrowSize = fontSize * 0.6;
  const textLeft = left + arrowSize * 2;
  const right = textLeft + Math.max(...marks.map((mark) => estimateTextWidth(mark.text, fontSize)));
  for (const { position, text } of filterCrowdedMarks(marks, (fontSize * 1.5) / scale)) {
    const y = position * scale;
    const x = textLeft + estimateTextWidth(text, fontSize) / 2;
    if (!labelSet.addLabel({ x, y: y - fontSize * 0.65, text, style: 'dimension', isVertical: false })) continue;
    const tip = left + arrowSize;
    batch.addSegment('dimension', left, y, right, y);
    batch.addPolygon('marker', [tip, y, tip - arrowSize * 0.6, y - arrowSize, tip + arrowSize * 0.6, y - arrowSize]);
  }
  return right - left + fontSize * 0.3;
}

/** Stacks the texts upwards from the lowest, raising each one only as far as it must to clear the one below. */
function layoutCallouts(context: LayoutContext, callouts: readonly Callout[], offset: number): number {
  const { bounds, scale, fontSize, batch, labelSet } = context;
  const left = bounds.right + offset;
  let textY = bounds.bottom + fontSize * 0.6;
  let depth = 0;
  for (const { x, y, text } of sortBy(callouts, (callout) => -callout.y)) {
    const textWidth = estimateTextWidth(text, fontSize);
    textY = Math.min(y * scale, textY - fontSize * 1.4);
    const textX = left + fontSize * 0.6 + textWidth / 2;
    const label: Label = { x: textX, y: textY, text, style: 'dimension', isVertical: false, isLeftAligned: true };
    if (!labelSet.addLabel(label)) continue;
    batch.addSegment('dimension', x * scale, y * scale, left - fontSize * 0.4, textY);
    batch.addSegment('dimension', left - fontSize * 0.4, textY, left + fontSize * 0.3, textY);
    depth = Math.max(depth, textWidth + fontSize);
  }
  return depth;
}

/** Lays out `row` starting `offset` outside the view's bounds, and returns the depth that it takes. */
export function layoutRow(context: LayoutContext, row: AnnotationRow, offset: number): number {
  if (row.kind === 'callouts') return layoutCallouts(context, row.callouts, offset);
  if (row.kind === 'dimensions') {
    const positions = [...new Set(row.positions)].sort((first, second) => first - second);
    return positions.length < 2 ? 0 : layoutDimensions(context, row.side, positions, offset);
  }
  const marks = [...row.marks].sort((first, second) => first.position - second.position);
  if (marks.length === 0) return 0;
  return row.kind === 'grid' ? layoutGrid(context, row.side, marks, offset) : layoutLevels(context, marks, offset);
}
