import { canvasColors, colors, tones } from '../../brand/tokens';
import { TUBE_DIAMETER } from '../model';
import type { LabelStyle, ShapeStyle } from './view';

export interface Paint {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  /** Nominal line width in output units (pixels or points). */
  width?: number;
  /** True thickness in millimetres, which sets the line width once the scale is large enough. */
  thickness?: number;
  /** Dash and gap lengths in output units. */
  dash?: readonly [number, number];
}

export interface Palette {
  shapes: Record<ShapeStyle, Paint>;
  labels: Record<LabelStyle, string>;
}

/** At small scales a line is at most this many times its true thickness, so that dense scaffolds do not fill in. */
const MAX_EXAGGERATION = 3.5;

function createTubePaint(stroke: string, width: number, thickness: number = TUBE_DIAMETER): Paint {
  return { stroke, width, thickness };
}

/** `scale` is output units for each millimetre. */
export function getLineWidth({ width = 0, thickness }: Paint, scale: number): number {
  if (thickness === undefined) return width;
  const trueWidth = thickness * scale;
  return Math.max(trueWidth, Math.min(width, trueWidth * MAX_EXAGGERATION));
}

/** Dimensioned views on white, in points. */
export const paperPalette: Palette = {
  shapes: {
    terrain: { fill: '#E1E7EF' },
    building: { fill: '#F1F3F7', stroke: '#A9B2C1', width: 0.4 },
    wall: { fill: colors.card, stroke: '#C3CBD8', width: 0.5 },
    shadedWall: { fill: '#E3E8F0', stroke: '#C3CBD8', width: 0.5 },
    roof: { fill: '#AEB7C6' },
    shadedRoof: { fill: '#98A3B5' },
    window: { fill: '#CFDCEE' },
    mask: { fill: colors.card, stroke: colors.card, width: 0.7 },
    selection: { fill: colors.brandTint },
    ground: { stroke: colors.secondary, width: 0.8 },
    deck: { fill: '#F8E7C6', stroke: '#D9B277', width: 0.3 },
    metalDeck: { fill: '#D9DFE8', stroke: '#8D98AB', width: 0.3 },
    hatch: { fill: tones.hire.tint, stroke: tones.hire.color, width: 0.3 },
    board: { fill: canvasColors.board, stroke: '#C4934A', width: 0.25 },
    shadedBoard: { fill: '#B98638' },
    mesh: { fill: '#98A3B5', fillOpacity: 0.16, stroke: '#98A3B5', width: 0.25 },
    cladding: { fill: '#2FA37C', fillOpacity: 0.13, stroke: '#6CC0A3', width: 0.3 },
    ladder: createTubePaint(tones.hire.color, 0.4, 16),
    transom: createTubePaint('#3F465A', 0.5, 36),
    rail: createTubePaint('#5B6472', 0.5, 26),
    ledger: createTubePaint(colors.ink, 0.75, 38),
    standard: createTubePaint(colors.ink, 0.95),
    brace: createTubePaint('#2563D6', 0.65, 34),
    boardEnd: { fill: canvasColors.board, stroke: '#D09A47', width: 0.9 },
    tubeEnd: createTubePaint(colors.ink, 2.8, 60),
    faultyLadder: createTubePaint(tones.danger.color, 0.4, 20),
    hiddenOutline: { stroke: colors.secondary, width: 0.6, dash: [2.5, 2] },
    tie: { stroke: colors.brand, width: 1 },
    faultArea: { fill: tones.danger.color, fillOpacity: 0.35 },
    fault: createTubePaint(tones.danger.color, 0.8, 40),
    dimension: { stroke: '#7C8594', width: 0.35 },
    marker: { fill: colors.ink },
    sectionLine: { stroke: colors.ink, width: 0.6, dash: [5, 2] },
    limit: { stroke: tones.danger.color, width: 0.7, dash: [4, 3] },
  },
  labels: { dimension: '#3F465A', marker: colors.ink, limit: tones.danger.color },
};

/** The isometric picture on a light background, in pixels or points. */
export const picturePalette: Palette = {
  shapes: {
    ...paperPalette.shapes,
    deck: { fill: '#EDC587', stroke: '#D9A95E', width: 0.3, thickness: 8 },
    metalDeck: { fill: '#C3CBD8', stroke: '#98A3B5', width: 0.3, thickness: 8 },
    board: { fill: '#D09A47' },
    ladder: createTubePaint('#6B7488', 0.5, 26),
    transom: createTubePaint('#6B7488', 0.4, 30),
    rail: createTubePaint(colors.brand, 0.75, 38),
    ledger: createTubePaint('#475069', 0.6, 40),
    standard: createTubePaint('#475069', 0.85),
    brace: createTubePaint('#3570DC', 0.6, 38),
    tie: createTubePaint('#475069', 0.5, 36),
  },
  labels: paperPalette.labels,
};

/** The editor's dark canvas, in pixels. */
export const canvasPalette: Palette = {
  shapes: {
    terrain: { fill: '#191D33' },
    building: { fill: canvasColors.panel, fillOpacity: 0.6, stroke: '#454E70', width: 1 },
    wall: { fill: '#333A57', stroke: '#59628A', width: 0.75 },
    shadedWall: { fill: '#272D47', stroke: '#59628A', width: 0.75 },
    roof: { fill: '#495172' },
    shadedRoof: { fill: '#3B4261' },
    window: { fill: '#1B2038' },
    mask: { fill: canvasColors.background, stroke: canvasColors.background, width: 1.5 },
    selection: { fill: canvasColors.brace, fillOpacity: 0.16, stroke: canvasColors.brace, width: 1 },
    ground: { stroke: '#8690AB', width: 1.25 },
    deck: { fill: canvasColors.board, fillOpacity: 0.4, stroke: canvasColors.board, width: 0.5, thickness: 6 },
    metalDeck: { fill: '#A5AEC3', fillOpacity: 0.35, stroke: '#A5AEC3', width: 0.5, thickness: 6 },
    hatch: { fill: '#C4B5FD', fillOpacity: 0.4, stroke: '#C4B5FD', width: 0.5, thickness: 6 },
    board: { fill: canvasColors.board, stroke: '#A9803F', width: 0.4, thickness: 5 },
    shadedBoard: { fill: '#B98638' },
    mesh: { fill: canvasColors.label, fillOpacity: 0.14, stroke: '#6C7694', width: 0.5, thickness: 8 },
    cladding: { fill: canvasColors.tie, fillOpacity: 0.12, stroke: '#24806A', width: 0.6, thickness: 8 },
    ladder: createTubePaint('#A99BE8', 0.7, 18),
    transom: createTubePaint('#A5AEC3', 1, 40),
    rail: createTubePaint('#8E98B2', 1, 34),
    ledger: createTubePaint(canvasColors.tube, 1.3),
    standard: createTubePaint(canvasColors.tube, 1.6),
    brace: createTubePaint(canvasColors.brace, 1.3, 42),
    boardEnd: { fill: canvasColors.board, stroke: canvasColors.board, width: 1.2, thickness: 12 },
    tubeEnd: createTubePaint(canvasColors.tube, 4, 52),
    faultyLadder: createTubePaint(canvasColors.fault, 0.8, 20),
    hiddenOutline: { stroke: canvasColors.tube, width: 1, dash: [4, 4] },
    tie: { stroke: canvasColors.tie, width: 1.6 },
    faultArea: { fill: canvasColors.fault, fillOpacity: 0.6 },
    fault: createTubePaint(canvasColors.fault, 1.7),
    dimension: { stroke: '#69738F', width: 0.75 },
    marker: { fill: canvasColors.tube },
    sectionLine: { stroke: canvasColors.label, width: 1, dash: [7, 4] },
    limit: { stroke: canvasColors.fault, width: 1, dash: [5, 4] },
  },
  labels: { dimension: canvasColors.label, marker: canvasColors.tube, limit: '#FF8D96' },
};
