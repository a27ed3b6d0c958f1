import { memoizePerRecord } from '@soleboard/core/rules/memoize';
import type { Face, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { layoutAnnotations } from '@soleboard/core/scaffold/views/annotations';
import { getHeight, getWidth, scaleBox } from '@soleboard/core/scaffold/views/boxes';
import { cropElevation } from '@soleboard/core/scaffold/views/crop';
import { drawElevation } from '@soleboard/core/scaffold/views/elevation';
import { drawIsometric } from '@soleboard/core/scaffold/views/isometric';
import { estimateTextWidth } from '@soleboard/core/scaffold/views/labels';
import { drawPlan } from '@soleboard/core/scaffold/views/plan';
import { drawSection, listSections } from '@soleboard/core/scaffold/views/section';
import type { Box, View } from '@soleboard/core/scaffold/views/view';
import { fitView, type Viewport } from '@soleboard/core/scaffold/views/viewport';
import { memoize, minBy, range } from 'lodash-es';
import { CONTENT_BOX, getPaperScale, POINTS_PER_MM, sheetFontSizes } from './sheetGeometry';
import { arrangeRows, packItems, type PackingItem } from './sheetPacking';

export interface SheetView {
  view: View;
  /** The n of a scale of 1:n, or null for the isometric picture. */
  denominator: number | null;
  /** Maps the view's millimetres to points on the page. */
  viewport: Viewport;
  captionBox: Box;
}

interface MeasuredView extends PackingItem, Pick<SheetView, 'view' | 'denominator'> {}

/** The scales on a builder's scale rule, largest first. */
const DENOMINATORS = [20, 25, 50, 75, 100, 125, 150, 200, 250, 400, 500, 750, 1000, 1250, 2500, 5000, 10_000];
/** Past this, the views take more sheets instead of a smaller scale. */
const MAX_SHARED_SHEET_DENOMINATOR = 125;
/** Past this, a long elevation is drawn in parts instead of at a smaller scale. */
const MAX_WHOLE_ELEVATION_DENOMINATOR = 200;

const CAPTION_HEIGHT = 22;
/** Every view reserves room for two dimension rows and a grid row under it, so that ground lines align. */
const MIN_BOTTOM_DEPTH = 7.4 * sheetFontSizes.label;
/** The longer side of the isometric picture, which grows into the room that the views leave. */
const MIN_PICTURE_SIZE = 68 * POINTS_PER_MM;
const PICTURE_SIZES = range(240 * POINTS_PER_MM, MIN_PICTURE_SIZE, -5 * POINTS_PER_MM);
const PICTURE_PADDING = 12;
/** Millimetres drawn past the grid line at which an elevation is split. */
const SPLIT_OVERLAP = 350;

export function formatScale(denominator: number | null): string {
  return denominator === null ? 'not to scale' : `1:${denominator}`;
}

function calculateExtent(view: View, denominator: number): Box {
  const scale = getPaperScale(denominator);
  const { extent } = layoutAnnotations(view, scale, sheetFontSizes.label);
  return { ...extent, bottom: Math.max(extent.bottom, view.bounds.bottom * scale + MIN_BOTTOM_DEPTH) };
}

const getExtentLookup = memoizePerRecord((view: View) =>
  memoize((denominator: number) => calculateExtent(view, denominator)),
);

/** Memoised, because choosing a scale measures each view at the same few scales many times. */
function getExtent(view: View, denominator: number): Box {
  return getExtentLookup(view)(denominator);
}

function estimateCaptionWidth(view: View, denominator: number | null): number {
  return estimateTextWidth(`${view.title.toUpperCase()}  ${formatScale(denominator)}`, sheetFontSizes.caption);
}

function measureView(view: View, denominator: number): MeasuredView {
  const extent = getExtent(view, denominator);
  const width = Math.max(getWidth(extent), estimateCaptionWidth(view, denominator));
  return { view, denominator, width, height: getHeight(extent) + CAPTION_HEIGHT };
}

function measurePicture(view: View, size: number): MeasuredView {
  const box = scaleBox(view.bounds, size / Math.max(getWidth(view.bounds), getHeight(view.bounds)));
  const width = Math.max(getWidth(box) + 2 * PICTURE_PADDING, estimateCaptionWidth(view, null));
  return { view, denominator: null, width, height: getHeight(box) + CAPTION_HEIGHT };
}

function findDenominator(isAcceptable: (denominator: number) => boolean): number {
  return DENOMINATORS.find(isAcceptable) ?? DENOMINATORS[DENOMINATORS.length - 1];
}

/** Returns the largest scale at which each of `views` fits a sheet in one `dimension`. */
function findFittingDenominator(views: readonly View[], dimension: 'width' | 'height'): number {
  const getSize = dimension === 'width' ? getWidth : getHeight;
  const limit = getSize(CONTENT_BOX);
  // The bounds rule out most scales without the cost of laying out annotations.
  const isWithinLimit = (view: View, denominator: number): boolean =>
    getSize(view.bounds) * getPaperScale(denominator) <= limit && measureView(view, denominator)[dimension] <= limit;
  return findDenominator((denominator) => views.every((view) => isWithinLimit(view, denominator)));
}

/** Splits at grid lines, which then appear in both neighbouring parts. */
function splitElevation(view: View, face: Face, partCount: number): View[] {
  const lines = range(partCount + 1).flatMap(
    (index) => minBy(face.gridLines, (line) => Math.abs(line.offset - (face.length * index) / partCount)) ?? [],
  );
  return range(partCount).map((index) => {
    const left = index === 0 ? view.bounds.left : lines[index].offset - SPLIT_OVERLAP;
    const right = index === partCount - 1 ? view.bounds.right : lines[index + 1].offset + SPLIT_OVERLAP;
    const title = `${view.title}, grid ${lines[index].label} to ${lines[index + 1].label}`;
    return { ...cropElevation(view, left, right), title };
  });
}

function splitElevationToFit(view: View, face: Face, denominator: number): View[] {
  let parts = [view];
  while (parts.some((part) => measureView(part, denominator).width > getWidth(CONTENT_BOX))) {
    parts = splitElevation(view, face, parts.length + 1);
  }
  return parts;
}

function positionView({ view, denominator }: MeasuredView, cell: Box): SheetView {
  const frame = { ...cell, bottom: cell.bottom - CAPTION_HEIGHT };
  const captionBox = { ...cell, top: cell.bottom - sheetFontSizes.caption * 1.4 };
  if (denominator === null) return { view, denominator, captionBox, viewport: fitView(view, frame) };
  const extent = getExtent(view, denominator);
  const x = frame.left + (getWidth(frame) - getWidth(extent)) / 2 - extent.left;
  const viewport = { scale: getPaperScale(denominator), x, y: frame.bottom - extent.bottom };
  return { view, denominator, captionBox, viewport };
}

/**
 * Returns the views on each sheet: the fewest sheets at a legible scale, then the largest scale that needs no more.
 * Every view shares that scale, except a plan that is too large for a sheet.
 */
export function layoutSheets(model: ScaffoldModel): SheetView[][] {
  const { faces } = model.layout;
  const options = { isForSheet: true };
  const elevations = faces.map((_face, faceIndex) => drawElevation(model, faceIndex, options));
  const sections = listSections(model).map(({ letter, faceIndex }) =>
    drawSection(model, faceIndex, { ...options, letter }),
  );
  const plan = drawPlan(model, options);
  const picture = drawIsometric(model);

  const heightLimit = findFittingDenominator([...elevations, ...sections], 'height');
  const widthLimit = Math.min(findFittingDenominator(elevations, 'width'), MAX_WHOLE_ELEVATION_DENOMINATOR);
  const sectionLimit = findFittingDenominator(sections, 'width');
  const planLimit = Math.max(findFittingDenominator([plan], 'width'), findFittingDenominator([plan], 'height'));
  const maxDenominator = Math.max(MAX_SHARED_SHEET_DENOMINATOR, heightLimit, widthLimit, sectionLimit);
  const uprightViews = [
    ...elevations.flatMap((view, faceIndex) => splitElevationToFit(view, faces[faceIndex], maxDenominator)),
    ...sections,
  ];
  const minDenominator = Math.max(
    heightLimit,
    findFittingDenominator(uprightViews, 'width'),
    planLimit <= maxDenominator ? planLimit : 0,
  );

  const measureViews = (denominator: number): MeasuredView[] => [
    ...uprightViews.map((view) => measureView(view, denominator)),
    measureView(plan, Math.max(denominator, planLimit)),
  ];
  const packSheets = (views: readonly MeasuredView[], pictureSize: number = MIN_PICTURE_SIZE): MeasuredView[][][] =>
    packItems([...views, measurePicture(picture, pictureSize)], CONTENT_BOX);
  const sheetCount = packSheets(measureViews(maxDenominator)).length;
  const views = measureViews(
    findDenominator(
      (candidate) => candidate >= minDenominator && packSheets(measureViews(candidate)).length <= sheetCount,
    ),
  );
  const pictureSize = PICTURE_SIZES.find((size) => packSheets(views, size).length <= sheetCount);
  return packSheets(views, pictureSize).map((rows) =>
    arrangeRows(rows, CONTENT_BOX).map(({ item, cell }) => positionView(item, cell)),
  );
}
