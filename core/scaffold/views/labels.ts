import { createBox, hasOverlap } from './boxes';
import type { Box, Label } from './view';

const CAP_HEIGHT_EMS = 0.73;

/** Upper bounds of Inter's advance widths, in ems. */
function getCharacterWidth(character: string): number {
  if (' .,:il'.includes(character)) return 0.3;
  if ('mwMW…'.includes(character)) return 0.98;
  return character >= 'A' && character <= 'Z' ? 0.74 : 0.64;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

/** Shortens `text` with an ellipsis until it fits `maxWidth`. */
export function truncateToWidth(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let kept = '';
  for (const character of text) {
    if (estimateTextWidth(`${kept}${character}…`, fontSize) > maxWidth) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}

export function getLabelBox({ text, x, y, isVertical }: Label, fontSize: number): Box {
  const length = estimateTextWidth(text, fontSize);
  const width = isVertical ? fontSize : length;
  const height = isVertical ? length : fontSize;
  return createBox(x - width / 2, y - height / 2, width, height);
}

export interface LabelAttributes {
  x: number;
  y: number;
  transform?: string;
  textAnchor: 'start' | 'middle';
}

/** Returns the SVG attributes that position the label's text. */
export function getLabelAttributes(label: Label, fontSize: number): LabelAttributes {
  const { y, isVertical, isLeftAligned } = label;
  const x = isLeftAligned ? getLabelBox(label, fontSize).left : label.x;
  const baselineOffset = (fontSize * CAP_HEIGHT_EMS) / 2;
  const textAnchor = isLeftAligned ? 'start' : 'middle';
  // The position of rotated text is measured along the rotated axes.
  if (isVertical) return { x: -y, y: x + baselineOffset, transform: 'rotate(-90)', textAnchor };
  return { x, y: y + baselineOffset, textAnchor };
}

/** A set of labels in which no two overlap. */
export class LabelSet {
  readonly labels: Label[] = [];
  readonly boxes: Box[] = [];
  private readonly fontSize: number;

  constructor(fontSize: number) {
    this.fontSize = fontSize;
  }

  /** Returns false, and adds nothing, if `label` overlaps an earlier one. */
  addLabel(label: Label): boolean {
    const box = getLabelBox(label, this.fontSize);
    if (this.boxes.some((other) => hasOverlap(box, other))) return false;
    this.labels.push(label);
    this.boxes.push(box);
    return true;
  }
}
