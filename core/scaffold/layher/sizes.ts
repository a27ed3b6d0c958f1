/** Allround's modular sizes in millimetres. Bay lengths are nominal; the true lengths differ by 2 mm at most. */
import type { Option } from '../options';

export const BAY_LENGTHS = [730, 1090, 1400, 1570, 2070, 2570, 3070];
export const FRAME_WIDTHS = [730, 1090, 1400];
export const BRACKET_WIDTHS: Record<Option<'brackets'>, number> = { none: 0, narrow: 390, wide: 730 };

/** How far below its rosette a bracket's strut bears on the standard. */
export const BRACKET_STRUT_DROP = 300;
export const ROSETTE_SPACING = 500;
export const FULL_LIFT_HEIGHT = 2000;
/** The level of the base collar's rosette on the highest ground. */
export const BASE_LEVEL = 250;
/** How far a collar reaches below its rosette, and a collar or standard above its top rosette. */
export const ROSETTE_MARGIN = 100;

export const RAIL_HEIGHTS = [500, 1000];
export const TOP_RAIL_HEIGHT = 1000;
export const CATCH_WALL_HEIGHT = 2000;

export const DECK_WIDTH = 320;
export const MIN_ACCESS_BAY_LENGTH = 1570;
export const MIN_STAIR_BAY_LENGTH = 2570;
export const STAIRTOWER_WIDTH = 1400;
/** A higher entrance needs steps, which are not drawn. */
export const MAX_ENTRY_HEIGHT = 400;
