import { mapValues } from 'lodash-es';
import { toWorldBox } from '../layout/lattice';
import type { BoxShape } from '../model';
import { accumulateOffsets, getLast } from '../sequences';
import { TUBE_RADIUS } from '../tube/dimensions';
import { addAccessDeck } from './accessDecks';
import { DECKS, getFamilyItem, LIFT_OFF_PREVENTERS, NARROW_DECKS, TRANSOMS } from './catalogue';
import type { LayherAssembler } from './LayherAssembler';
import { getSteelDeckClass, getTransomClass } from './limits';
import { DECK_WIDTH } from './sizes';
import type { Panel, Span } from './structure';

const NARROW_DECK_WIDTH = 190;
const DECK_THICKNESS = 60;
const PREVENTER = { halfWidth: 35, height: 32 };
/** An access deck or a stair is as wide as this many steel decks. */
const REPLACED_DECK_COUNT = 2;

/** The number of 0.32 m and 0.19 m decks across a transom or bracket of each length. */
export const DECK_COUNTS: Record<number, { wide: number; narrow: number }> = {
  390: { wide: 1, narrow: 0 },
  730: { wide: 2, narrow: 0 },
  1090: { wide: 3, narrow: 0 },
  1400: { wide: 4, narrow: 0 },
  1570: { wide: 4, narrow: 1 },
  2070: { wide: 6, narrow: 0 },
  2570: { wide: 7, narrow: 1 },
  3070: { wide: 9, narrow: 0 },
};

/** The v coordinates of the sides of the decks on each bearer length. The small gaps are drawn as part of the decks. */
const DECK_OFFSETS = mapValues(DECK_COUNTS, ({ wide, narrow }, bayWidth): readonly number[] => {
  const offsets = accumulateOffsets([...Array(wide).fill(DECK_WIDTH), ...Array(narrow).fill(NARROW_DECK_WIDTH)]);
  const scale = (Number(bayWidth) - 2 * TUBE_RADIUS) / getLast(offsets);
  return offsets.map((offset) => TUBE_RADIUS + Math.round(offset * scale));
});

/** A bracket is already in its span, and a bearer shared by two bays takes one lift-off preventer. */
export function addBearer(assembler: LayherAssembler, panel: Omit<Panel, 'openSides'>, span: Span): void {
  const { assembly, params } = assembler;
  const { bay, z } = panel;
  const partIndex = assembler.addMember(TRANSOMS, 'transom', span, panel);
  if (panel.kind === 'main' && panel.cell.boardedLifts.has(panel.lift)) {
    const dutyClass = getTransomClass(span.length, bay.front.length);
    assembly.ratings.decksAndTransoms.push({ dutyClass, isSourced: true, partIndex });
  }
  if (assembly.deckBearers.has(partIndex)) return;
  assembly.deckBearers.set(partIndex, params.liftOffPreventers);
  if (!params.liftOffPreventers) return;
  const u = span === bay.left ? 0 : bay.front.length;
  const { halfWidth, height } = PREVENTER;
  const shape = toWorldBox(bay, u - halfWidth, TUBE_RADIUS, z, u + halfWidth, span.length - TUBE_RADIUS, z + height);
  assembler.addPart(getFamilyItem(LIFT_OFF_PREVENTERS, span.length), 'deckLock', shape, panel);
}

export function addDecks(assembler: LayherAssembler, panel: Panel): void {
  const { bay, z, hatch } = panel;
  const { length } = bay.front;
  addBearer(assembler, panel, bay.left);
  addBearer(assembler, panel, bay.right);

  const offsets = DECK_OFFSETS[bay.left.length];
  const bottomZ = z - DECK_THICKNESS;
  const createDeckShape = (firstIndex: number, deckCount: number): BoxShape =>
    toWorldBox(
      bay,
      TUBE_RADIUS,
      offsets[firstIndex],
      bottomZ,
      length - TUBE_RADIUS,
      offsets[firstIndex + deckCount],
      z,
    );
  // A stairtower's ladder stands at the back, on the walkway, because the level below may have a well at the front.
  const hatchIndex = panel.kind === 'stairtower' ? REPLACED_DECK_COUNT : 0;
  if (hatch) {
    addAccessDeck(assembler, panel, hatch, createDeckShape(hatchIndex, REPLACED_DECK_COUNT), offsets[hatchIndex + 1]);
  }
  const { ratings } = assembler.assembly;
  const dutyClass = getSteelDeckClass(length);
  const wideCount = DECK_COUNTS[bay.left.length].wide;
  for (let index = panel.hasStairwell ? REPLACED_DECK_COUNT : 0; index < offsets.length - 1; index += 1) {
    if (hatch && index >= hatchIndex && index < hatchIndex + REPLACED_DECK_COUNT) continue;
    const isWide = index < wideCount;
    const item = getFamilyItem(isWide ? DECKS : NARROW_DECKS, length);
    const partIndex = assembler.addPart(item, 'board', createDeckShape(index, 1), panel);
    (isWide ? ratings.decksAndTransoms : ratings.narrowDecks).push({ dutyClass, isSourced: isWide, partIndex });
  }
}
