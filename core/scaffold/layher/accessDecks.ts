import { clamp } from 'lodash-es';
import { createBox } from '../geometry';
import { toWorld } from '../layout/lattice';
import type { BoxShape, LadderShape, Point3 } from '../model';
import {
  getFamilyItem,
  HEAVY_LADDER_ACCESS_DECKS,
  HEAVY_PLAIN_ACCESS_DECKS,
  ITEMS,
  LADDER_ACCESS_DECKS,
  PLAIN_ACCESS_DECKS,
} from './catalogue';
import type { LayherAssembler } from './LayherAssembler';
import { ACCESS_DECK_RATINGS } from './limits';
import type { Hatch, Panel } from './structure';

/** `start` and `end` are measured from the nearer transom. */
const HATCH = { start: 100, end: 750, halfWidth: 270, thickness: 12 };
const LADDER = { length: 2150, width: 350, headOffset: 150, minRun: 500 };

/** In order of preference. */
const ACCESS_DECK_TYPES = [
  { family: LADDER_ACCESS_DECKS, hasLadder: true, rating: ACCESS_DECK_RATINGS.ordinary },
  { family: PLAIN_ACCESS_DECKS, hasLadder: false, rating: ACCESS_DECK_RATINGS.ordinary },
  { family: HEAVY_LADDER_ACCESS_DECKS, hasLadder: true, rating: ACCESS_DECK_RATINGS.heavy },
  { family: HEAVY_PLAIN_ACCESS_DECKS, hasLadder: false, rating: ACCESS_DECK_RATINGS.heavy },
];

/** Adds an access deck of `shape`, centred on `v`, with its hatch and the ladder under it. */
export function addAccessDeck(
  assembler: LayherAssembler,
  panel: Panel,
  hatch: Hatch,
  shape: BoxShape,
  v: number,
): void {
  const { assembly, params } = assembler;
  const { bay, cell, z, lift } = panel;
  const { length } = bay.front;
  const types = ACCESS_DECK_TYPES.filter((type) => type.family.has(length));
  const { family, hasLadder, rating } = types.find((type) => type.rating.dutyClass >= params.dutyClass) ?? types[0];
  const deckIndex = assembler.addPart(getFamilyItem(family, length), 'board', shape, panel);
  assembly.ratings.accessDecks.push({ partIndex: deckIndex, ...rating });

  const locate = (distance: number, across: number, level: number): Point3 =>
    toWorld(bay, hatch.isAtRight ? length - distance : distance, v + across, level);
  const lid = createBox(
    locate(HATCH.start, -HATCH.halfWidth, z),
    locate(HATCH.end, HATCH.halfWidth, z + HATCH.thickness),
  );
  assembler.addDetail(deckIndex, 'gate', lid);

  const rise = z - hatch.footZ;
  // The foot stays clear of the hatch at the other end of the deck below.
  const maxRun = length - HATCH.end - HATCH.start - LADDER.headOffset;
  const run = clamp(Math.round(Math.sqrt(Math.max(0, LADDER.length ** 2 - rise ** 2))), LADDER.minRun, maxRun);
  const ladder: LadderShape = {
    kind: 'ladder',
    start: locate(LADDER.headOffset + run, 0, hatch.footZ),
    end: locate(LADDER.headOffset, 0, z),
    width: LADDER.width,
  };
  const partIndex = hasLadder
    ? assembler.addDetail(deckIndex, 'ladder', ladder)
    : assembler.addPart(ITEMS.ladder, 'ladder', ladder, panel);
  const flight = { cell, fromLift: Math.max(lift - 1, 0), toLift: lift, stackIndex: lift, isOutside: false };
  assembly.ladders.push({ flight, rise, slope: rise / run, partIndex });
}
