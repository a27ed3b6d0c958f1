import { formatMetres } from '../format';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams, ScaffoldParamsInput } from '../params';
import { ScaffoldError } from '../ScaffoldError';
import { getLast } from '../sequences';
import { BAY_LENGTHS, FRAME_WIDTHS, ROSETTE_SPACING } from './sizes';

/** An access deck's ladder climbs one lift, so every lift of its bay is a landing. */
const COMMON_DEFAULTS = { bayLength: 2570, loadedLifts: 1, landingEveryLifts: 1 } satisfies ScaffoldParamsInput;

export const LAYHER_DEFAULTS: Record<ScaffoldType, ScaffoldParamsInput> = {
  independent: { ...COMMON_DEFAULTS, boardedLifts: 'all', facadeBraceEveryBays: 5 },
  birdcage: { ...COMMON_DEFAULTS, bayLength: 2070, length: 6210, width: 4140 },
  tower: { ...COMMON_DEFAULTS, length: 2570, width: 2570 },
  liftShaft: { ...COMMON_DEFAULTS, bayLength: 2070, tieType: 'anchor', insideGuardrails: true, soleBoards: false },
  platformOnPlant: { ...COMMON_DEFAULTS, bayLength: 2070, length: 5940, width: 3780 },
};

function assertListed(length: number, lengths: readonly number[], noun: string, path: string): void {
  if (lengths.includes(length)) return;
  const choices = lengths.slice(0, -1).map((choice) => (choice / 1000).toFixed(2));
  throw new ScaffoldError(path, `A Layher ${noun} is ${choices.join(', ')} or ${formatMetres(getLast(lengths))}.`);
}

function assertBays(lengths: readonly number[], path: string): void {
  lengths.forEach((length, index) => assertListed(length, BAY_LENGTHS, 'bay', `${path}.${index}`));
}

function assertOnRosette(height: number | null, path: string): void {
  if (height === null || height % ROSETTE_SPACING === 0) return;
  throw new ScaffoldError(path, 'Rosettes are 0.5 m apart, so a Layher lift is 1.0, 1.5 or 2.0 m.');
}

/** Throws `ScaffoldError` for a size that no catalogue part can build. */
export function assertOnGrid(params: ScaffoldParams): void {
  assertListed(params.frameWidth, FRAME_WIDTHS, 'width', 'frameWidth');
  assertBays(params.bayLengths, 'bayLengths');
  assertBays(params.bayWidths, 'bayWidths');
  params.elevations.forEach(({ bayLengths }, index) => assertBays(bayLengths, `elevations.${index}.bayLengths`));
  assertOnRosette(params.liftHeight, 'liftHeight');
  params.liftHeights.forEach((height, index) => assertOnRosette(height, `liftHeights.${index}`));
}
