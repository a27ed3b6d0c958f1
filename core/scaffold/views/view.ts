/** A flat view of a scaffold. Coordinates are millimetres, with x to the right and y downwards. */
export interface View {
  title: string;
  /** Encloses the scaffold. Dimensions and grid marks are laid out around it. */
  bounds: Box;
  /** In painting order. */
  shapes: Shape[];
  annotations: Annotations;
  hitAreas: HitArea[];
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

/** In painting order. */
export const SHAPE_STYLES = [
  'terrain',
  'building',
  'wall',
  'shadedWall',
  'window',
  'shadedRoof',
  'roof',
  'mask',
  'selection',
  'ground',
  'deck',
  'metalDeck',
  'hatch',
  'shadedBoard',
  'board',
  'mesh',
  'cladding',
  'faultArea',
  'ladder',
  'transom',
  'rail',
  'ledger',
  'brace',
  'standard',
  'boardEnd',
  'tubeEnd',
  'hiddenOutline',
  'faultyLadder',
  'fault',
  'dimension',
  'sectionLine',
  'marker',
  'tie',
  'limit',
] as const;

export type ShapeStyle = (typeof SHAPE_STYLES)[number];

/** Everything that is painted in one style as one path. */
export interface Shape {
  style: ShapeStyle;
  /** `x1, y1, x2, y2` for each segment. */
  segments: number[];
  /** `x, y` for each vertex of each polygon. */
  polygons: number[][];
  /** `x, y, radius` for each circle. */
  circles: number[];
}

export interface HitArea {
  faceIndex: number;
  box: Box;
}

export type Side = 'left' | 'top' | 'right' | 'bottom';

/** `position` is an x on the top and bottom sides, and a y on the left and right. */
export interface Mark {
  position: number;
  text: string;
}

/** Text with a leader to `x, y`. */
export interface Callout extends Point {
  text: string;
}

/** A detail row is omitted until the view is drawn large enough to spare the room. */
export type AnnotationRow = { isDetail?: boolean } & (
  | { kind: 'dimensions'; side: Side; positions: number[] }
  | { kind: 'grid'; side: Side; marks: Mark[] }
  | { kind: 'levels'; side: 'right'; marks: Mark[] }
  | { kind: 'callouts'; side: 'right'; callouts: Callout[] }
);

export interface SectionLine {
  start: Point;
  end: Point;
  /** The unit vector in which the section looks. */
  direction: Point;
  text: string;
}

/** Text and symbols, which keep their size at any scale. `layoutAnnotations` positions them. */
export interface Annotations {
  /** The rows of one side stack outwards in this order. */
  rows: AnnotationRow[];
  ties: Point[];
  /** Standards seen end-on. */
  standards: Point[];
  /** Vertices of the ground line from left to right. It is hatched underneath. */
  ground: Point[];
  /** Each is centred in its box, and omitted when it does not fit. `hasMask` blanks the lines behind the text. */
  captions: { text: string; box: Box; hasMask?: boolean }[];
  limit?: { y: number; text: string };
  sectionLines: SectionLine[];
}

export type LabelStyle = 'dimension' | 'marker' | 'limit';

/** One line of text centred on `x, y`. Vertical text reads upwards. */
export interface Label extends Point {
  text: string;
  style: LabelStyle;
  isVertical: boolean;
  /** Starts the text at the left of its estimated box, so that a column of labels lines up. */
  isLeftAligned?: boolean;
}
