/** Limits that every system shares. Lengths are millimetres. `docs/drawing-checks.md` describes the sources. */
import type { Limit } from './result';

export const SOURCES = {
  tg20: 'Published summaries of TG20:21',
  tg20Earlier: 'Published summaries of TG20 and its earlier editions',
  practice: 'Trade guidance, not confirmed against TG20:21',
  regulations: 'Work at Height Regulations 2005 and trade guidance',
  needsDesign: 'HSE guidance on scaffolds that need a design',
  own: 'A cautious threshold of this check, not a published limit',
  notHeld: 'Read from a compliance sheet or design; this check does not hold the tables',
};

export const SHARED_LIMITS = {
  wallGap: { value: 225, source: SOURCES.regulations },
  /** Horizontal distance per unit of fall. */
  groundSlope: { value: 10, source: SOURCES.practice },
  landingSpacing: { value: 6000, source: 'The NASC’s list of changes in TG20:21' },
  outsideLadderHeight: { value: 4700, source: SOURCES.practice },
  /** Vertical distance per unit of horizontal distance. The recommended slope is 4. */
  ladderSlope: { value: 4.5, source: SOURCES.own },
  sheetHeight: { value: 50_000, source: `${SOURCES.tg20}: above 50 m always needs a design` },
  sheetLiftHeight: { value: 3000, source: `${SOURCES.tg20}: a lift over 3 m always needs a design` },
  sheetLoadedLifts: { value: 2, source: `${SOURCES.needsDesign}: more than two working lifts` },
} satisfies Record<string, Limit>;
