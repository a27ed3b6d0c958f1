/** Every Layher limit with its source. Lengths are millimetres, forces kN and angles degrees. */
import type { Limit } from '../checks/result';

export const LAYHER_SOURCES = {
  manual: 'Layher’s Allround assembly manual, 2010 edition',
  catalogue: 'A published summary of Layher’s catalogue',
  spans:
    'Deck classes from a summary of Layher’s catalogue; transom classes worked out from an older Layher load sheet',
  unconfirmed: 'The standard Allround facade as commonly quoted; not confirmed against Layher’s approval',
  ballast: 'A transcription of the ballast tables in Layher’s technical brochure',
  propping: 'Layher’s propping brochure: the most that a standard takes with 2.0 m lifts',
  roofCatch: 'German guidance on roof catch scaffolds (DIN 4420-1); not a UK rule',
  trade: 'UK guidance for tube and fitting, applied to Allround',
  stairtower: 'Layher’s UK site stair guide',
};

export const LIMITS = {
  liftHeight: { value: 2000, source: LAYHER_SOURCES.manual },
  facadeHeight: { value: 24_250, source: `24 m plus the jacks. ${LAYHER_SOURCES.unconfirmed}` },
  loadedLifts: { value: 1, source: LAYHER_SOURCES.unconfirmed },
  legLoad: { value: 45, source: LAYHER_SOURCES.propping },
  baysPerBrace: { value: 5, source: LAYHER_SOURCES.manual },
  jackTravel: { value: 410, source: LAYHER_SOURCES.catalogue },
  longJackTravel: { value: 550, source: LAYHER_SOURCES.catalogue },

  indoorRatio: { value: 3, source: LAYHER_SOURCES.manual },
  indoorHeight: { value: 12_000, source: LAYHER_SOURCES.manual },
  outdoorHeight: { value: 2250, source: LAYHER_SOURCES.ballast },
  outdoorMinSide: { value: 2570, source: LAYHER_SOURCES.ballast },

  minRoofPitch: { value: 22.5, source: LAYHER_SOURCES.roofCatch },
  maxRoofPitch: { value: 60, source: LAYHER_SOURCES.roofCatch },
  deckBelowEaves: { value: 1500, source: LAYHER_SOURCES.roofCatch },
  minEavesToNet: { value: 700, source: LAYHER_SOURCES.roofCatch },
  /** The least sum of the net's distance from the eaves and its height above them. */
  minCatchReach: { value: 1500, source: LAYHER_SOURCES.roofCatch },
} satisfies Record<string, Limit>;

export const ACCESS_DECK_RATINGS = {
  ordinary: { dutyClass: 3, isSourced: false },
  heavy: { dutyClass: 4, isSourced: true },
};

/** The columns of the class tables. A shorter deck takes the first. */
const DECK_SPANS = [1570, 2070, 2570, 3070];
const STEEL_DECK_CLASSES = [6, 6, 5, 4];
/** Keyed by transom length. Each class assumes an equal bay on both sides. */
const TRANSOM_CLASSES: Record<number, number[]> = {
  730: [6, 6, 5, 4],
  1090: [6, 6, 5, 4],
  1400: [5, 4, 3, 3],
  1570: [6, 5, 4, 4],
  2070: [5, 4, 3, 3],
  2570: [3, 3, 2, 1],
  3070: [2, 1, 1, 1],
};

function getSpanColumn(deckLength: number): number {
  return Math.max(0, DECK_SPANS.indexOf(deckLength));
}

export function getSteelDeckClass(deckLength: number): number {
  return STEEL_DECK_CLASSES[getSpanColumn(deckLength)];
}

export function getTransomClass(transomLength: number, deckLength: number): number {
  return TRANSOM_CLASSES[transomLength][getSpanColumn(deckLength)];
}
