import { reverseInPlan } from '../geometry';
import { toWorld, toWorldBox, type Placement } from '../layout/lattice';
import type { BoxShape } from '../model';
import { accumulateOffsets, divideEvenly } from '../sequences';
import { ITEMS as TUBE_ITEMS } from '../tube/catalogue';
import { TUBE_RADIUS } from '../tube/dimensions';
import { getFamilyItem, TOE_BOARDS } from './catalogue';
import type { LayherAssembler } from './LayherAssembler';
import { BAY_LENGTHS, RAIL_HEIGHTS, TOP_RAIL_HEIGHT } from './sizes';
import { listBaySides, type Bay, type Panel, type Span } from './structure';

const TOE_BOARD = { height: 150, thickness: 30 };
const BRICK_GUARD = { width: 1000, height: TOP_RAIL_HEIGHT, thickness: 6 };

/** A side of a panel with a drop beyond it. */
export interface ExposedSide {
  panel: Panel;
  span: Span;
}

/** Returns local coordinates with u along `span` and v into `bay`. */
export function getSidePlacement(bay: Bay, span: Span): Placement {
  if (span === bay.front) return bay;
  const { origin, direction, inward } = bay;
  if (span === bay.left) return { origin, direction: inward, inward: direction };
  if (span === bay.back) {
    return { origin: toWorld(bay, 0, bay.left.length, 0), direction, inward: reverseInPlan(inward) };
  }
  return { origin: toWorld(bay, bay.front.length, 0, 0), direction: inward, inward: reverseInPlan(direction) };
}

/** Returns a vertical sheet that stands on the deck against the inside of the standards, from `start` to `end`. */
export function createSideShape(
  { panel, span }: ExposedSide,
  { height, thickness }: { height: number; thickness: number },
  start: number = 0,
  end: number = span.length,
): BoxShape {
  const { bay, z } = panel;
  return toWorldBox(getSidePlacement(bay, span), start, TUBE_RADIUS, z, end, TUBE_RADIUS + thickness, z + height);
}

/** Records the panels beside each span, and returns the sides that need edge protection. */
export function findExposedSides(panels: readonly Panel[]): ExposedSide[] {
  const sides: ExposedSide[] = [];
  for (const panel of panels) {
    listBaySides(panel.bay).forEach((span) => {
      span.panelCounts.set(panel.z, (span.panelCounts.get(panel.z) ?? 0) + 1);
      if (!panel.openSides.includes(span)) sides.push({ panel, span });
    });
  }
  return sides.filter(({ panel, span }) => span.panelCounts.get(panel.z) === 1);
}

export function addEdgeProtection(assembler: LayherAssembler, side: ExposedSide): void {
  const { panel, span } = side;
  RAIL_HEIGHTS.forEach((height) => assembler.addRail(span, panel, height));
  // No toe board is made as short as the narrow bracket.
  const toeBoardLength = Math.max(span.length, BAY_LENGTHS[0]);
  const toeBoard = getFamilyItem(TOE_BOARDS, toeBoardLength);
  const partIndex = assembler.addPart(toeBoard, 'toeBoard', createSideShape(side, TOE_BOARD), panel);
  if (toeBoardLength > span.length) assembler.assembly.parts[partIndex].isCut = true;

  if (!assembler.params.brickGuards || panel.kind === 'stairtower' || !panel.cell.boardedLifts.has(panel.lift)) return;
  const offsets = accumulateOffsets(divideEvenly(span.length, BRICK_GUARD.width));
  offsets.slice(1).forEach((end, index) => {
    assembler.addPart(
      TUBE_ITEMS.brickGuard,
      'brickGuard',
      createSideShape(side, BRICK_GUARD, offsets[index], end),
      panel,
    );
  });
}
