import { canvasColors, colors, tones } from '@soleboard/core/brand/tokens';
import type { Material } from '../scene';

export interface Finish {
  color: string;
  opacity?: number;
  /** Outlines the edges of the material's triangle surfaces. */
  edgeColor?: string;
  /** Added to the lit colour, so that shaded sides stay light. */
  emissiveColor?: string;
  /** Drawn in exactly `color`, whatever the lighting. */
  isUnlit?: boolean;
  /** Shades each instance slightly differently, so that boards lying side by side can be told apart. */
  hasGrain?: boolean;
}

export type Palette = Record<Material, Finish>;

/** Red is kept for parts at fault, so guard rails are not red here. */
export const darkPalette: Palette = {
  tube: { color: canvasColors.tube },
  brace: { color: canvasColors.brace },
  rail: { color: '#F3F5F9' },
  board: { color: canvasColors.board, hasGrain: true },
  metalDeck: { color: '#9AA6BC', hasGrain: true },
  toeBoard: { color: '#CF9A4C', hasGrain: true },
  fitting: { color: '#8D98B0' },
  ladder: { color: '#C9B1FF' },
  gate: { color: '#C9B1FF', opacity: 0.55 },
  tie: { color: canvasColors.tie },
  guard: { color: '#8FA3C8', opacity: 0.18 },
  netting: { color: '#2FA57B', opacity: 0.2 },
  sheeting: { color: '#E8EEF7', opacity: 0.3 },
  fault: { color: canvasColors.fault, isUnlit: true },
  faultCladding: { color: canvasColors.fault, opacity: 0.35, isUnlit: true },
  ground: { color: '#1D2340' },
  wall: { color: '#3A4364', edgeColor: '#566086' },
  shaftWall: { color: '#566086', opacity: 0.16, edgeColor: '#566086' },
  roof: { color: '#4C5679', edgeColor: '#67729B' },
  window: { color: '#1B2038', isUnlit: true, edgeColor: '#566086' },
  plant: { color: '#47607A', edgeColor: '#6C88A6' },
};

export const lightPalette: Palette = {
  tube: { color: '#6B778C' },
  brace: { color: '#3B78E0' },
  rail: { color: '#C62828' },
  board: { color: '#EDC283', hasGrain: true },
  metalDeck: { color: '#B9C2D0', hasGrain: true },
  toeBoard: { color: '#D9A353', hasGrain: true },
  fitting: { color: '#465064' },
  ladder: { color: '#E58A1F' },
  gate: { color: '#E58A1F', opacity: 0.55 },
  tie: { color: tones.good.color },
  guard: { color: '#6B778C', opacity: 0.14 },
  netting: { color: '#1E8E65', opacity: 0.2 },
  sheeting: { color: colors.card, opacity: 0.45 },
  fault: { color: tones.danger.color, isUnlit: true },
  faultCladding: { color: tones.danger.color, opacity: 0.35, isUnlit: true },
  ground: { color: '#DFE6EF' },
  wall: { color: '#C8C8C8', emissiveColor: '#C2C4C8', edgeColor: '#C3CCDA' },
  shaftWall: { color: '#AEB8C8', opacity: 0.16, edgeColor: '#AEB8C8' },
  roof: { color: '#AEB8C8', edgeColor: '#98A3B6' },
  window: { color: '#CFDDF0', isUnlit: true, edgeColor: '#B4C2D8' },
  plant: { color: '#BCCBDC', edgeColor: '#93A6BD' },
};
