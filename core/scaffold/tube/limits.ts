/** Every tube-and-fitting limit with its source. Lengths are millimetres, areas m² and forces kN. */
import { SOURCES } from '../checks/limits';
import type { Limit } from '../checks/result';

export const BIRDCAGE_SOURCE = 'A TG20:13 compliance sheet for an interior birdcage';
const TOWER_SOURCE = 'Older tower guidance; no TG20:21 figure is published';
const LEG_LOAD_SOURCE = 'Safe loads for type 4 tube at TG20:08 effective lengths';

export const CLASS_LIMITS: Record<number, { bayLength: number; boardSupportSpan: number; minMainBoards: number }> = {
  1: { bayLength: 2400, boardSupportSpan: 1200, minMainBoards: 3 },
  2: { bayLength: 2400, boardSupportSpan: 1200, minMainBoards: 4 },
  3: { bayLength: 2000, boardSupportSpan: 1200, minMainBoards: 4 },
  4: { bayLength: 1800, boardSupportSpan: 900, minMainBoards: 4 },
};
export const CLASS_SOURCE = 'TG20 load classes, from published summaries and trade practice';

export const LIMITS = {
  height: { value: 16_000, source: SOURCES.own },
  liftHeight: { value: 2000, source: SOURCES.tg20Earlier },
  pavementLiftHeight: { value: 2700, source: SOURCES.practice },
  mainBoards: { value: 5, source: CLASS_SOURCE },
  usualInsideBoards: { value: 2, source: SOURCES.tg20 },
  insideBoards: { value: 3, source: SOURCES.tg20 },
  loadedLifts: { value: 2, source: SOURCES.tg20Earlier },

  sheetBayLength: { value: 2400, source: `${SOURCES.tg20Earlier}: a bay over 2.4 m needs a design` },
  sheetAreaPerTie: { value: 32, source: `${SOURCES.tg20Earlier}: over 32 m² a tie needs a design` },

  tieSpacingUp: { value: 4000, source: SOURCES.tg20Earlier },
  tieSpacingAlong: { value: 4000, source: SOURCES.practice },
  baysBetweenTies: { value: 2, source: SOURCES.practice },
  areaPerTie: { value: 16, source: SOURCES.tg20Earlier },
  liftsAboveTopTie: { value: 1, source: SOURCES.practice },
  revealTieShare: { value: 0.5, source: SOURCES.practice },
  rakedHeight: { value: 6000, source: SOURCES.practice },
  pairsPerLedgerBrace: { value: 2, source: SOURCES.tg20Earlier },
  baysPerBrace: { value: 6, source: SOURCES.tg20Earlier },

  /** The top rail, its coupler, and the braces and ties that hang under the next ledger. */
  liftAboveDeck: { value: 1300, source: 'The height of the guardrails and their fittings' },

  legLoad: { value: 13.6, source: LEG_LOAD_SOURCE },
  closelyTiedLegLoad: { value: 18.2, source: LEG_LOAD_SOURCE },
  closeTieSpacing: { value: 2000, source: LEG_LOAD_SOURCE },

  birdcageGrid: { value: 1700, source: BIRDCAGE_SOURCE },
  birdcageHeight: { value: 10_500, source: BIRDCAGE_SOURCE },
  birdcageRatio: { value: 4, source: BIRDCAGE_SOURCE },
  birdcageFirstLift: { value: 2500, source: BIRDCAGE_SOURCE },
  birdcageDutyClass: { value: 3, source: BIRDCAGE_SOURCE },
  birdcageWorkingLifts: { value: 1, source: BIRDCAGE_SOURCE },
  birdcageBoardSupportSpan: { value: 900, source: BIRDCAGE_SOURCE },
  birdcageFoundationLoad: { value: 14.3, source: BIRDCAGE_SOURCE },

  indoorTowerPassRatio: { value: 3, source: TOWER_SOURCE },
  indoorTowerRatio: { value: 4, source: TOWER_SOURCE },
  outdoorTowerPassRatio: { value: 2.5, source: TOWER_SOURCE },
  outdoorTowerRatio: { value: 3.5, source: TOWER_SOURCE },
  outdoorTowerHeight: { value: 8000, source: TOWER_SOURCE },
  towerMinSide: { value: 1200, source: TOWER_SOURCE },
  towerLoadedLifts: { value: 1, source: TOWER_SOURCE },
  towerBays: { value: 2, source: `${SOURCES.tg20} for tied towers, applied to every tower` },
} satisfies Record<string, Limit>;
