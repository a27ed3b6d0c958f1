import { formatCount } from '@soleboard/core/rules/text';
import { DECK_COUNTS } from '@soleboard/core/scaffold/layher/decks';
import {
  BASE_LEVEL,
  BAY_LENGTHS,
  FRAME_WIDTHS,
  FULL_LIFT_HEIGHT,
  ROSETTE_SPACING,
} from '@soleboard/core/scaffold/layher/sizes';
import { RANGES, type Range } from '@soleboard/core/scaffold/options';
import { range } from 'lodash-es';

/** The trade writes Layher's sizes to two decimals, as in 1.40 m. */
const formatSize = (millimetres: number): string => `${(millimetres / 1000).toFixed(2)} m`;

export const LAYHER_LIFT_RANGE: Range = { ...RANGES.liftHeight, max: FULL_LIFT_HEIGHT, step: ROSETTE_SPACING };

export const layherBayOptions = BAY_LENGTHS.map((length) => ({ value: length, label: formatSize(length) }));

export const layherWidthOptions = FRAME_WIDTHS.map((width) => ({
  value: width,
  label: `${formatSize(width)} · ${formatCount(DECK_COUNTS[width].wide, 'deck')}`,
}));

/** Each value is the sum of the lifts. Its label is the deck's height above the ground, which includes the jacks. */
export const layherTopDeckOptions = range(
  RANGES.liftHeight.min,
  RANGES.lifts.max * FULL_LIFT_HEIGHT + 1,
  ROSETTE_SPACING,
).map((height) => ({ value: height, label: formatSize(BASE_LEVEL + height) }));
