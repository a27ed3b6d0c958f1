/** Edits that change several parameters together. Lengths are millimetres. */
import { calculateLevels } from '@soleboard/core/scaffold/layout/levels';
import { RANGES } from '@soleboard/core/scaffold/options';
import { elevationSchema, type ScaffoldParams } from '@soleboard/core/scaffold/params';
import { LIMITS } from '@soleboard/core/scaffold/tube/limits';
import { range, sum } from 'lodash-es';

const SIDE_NAMES = ['Front', 'Right side', 'Rear', 'Left side'];

/** `lowestZ` is the level of the lowest leg, from which a pavement lift is measured. */
export function listLiftHeights(params: ScaffoldParams, lowestZ: number): number[] {
  const levels = calculateLevels(params, params.lifts, lowestZ);
  return range(params.lifts).map((index) => levels[index + 1] - levels[index]);
}

/** Divides `height` into `liftCount` multiples of `step`. The first takes what the others leave after room for rails. */
function divideIntoLifts(height: number, liftCount: number, step: number): number[] {
  const upperHeight = Math.ceil(Math.max(height / liftCount, LIMITS.liftAboveDeck.value) / step) * step;
  const upperHeights = range(liftCount - 1).map(() => upperHeight);
  return [height - sum(upperHeights), ...upperHeights];
}

/** Returns the fewest bottom lifts that absorb the remainder of `height` after lifts of `liftHeight`. */
function listShortLifts(height: number, liftHeight: number, step: number): number[] {
  const { min } = RANGES.liftHeight;
  const remainder = height % liftHeight;
  if (remainder === 0) return [];
  const candidates = range(Math.ceil(height / liftHeight)).map((borrowedCount) =>
    divideIntoLifts(remainder + borrowedCount * liftHeight, borrowedCount + 1, step),
  );
  const twoLiftHeight = remainder + liftHeight;
  const fallback = twoLiftHeight < 2 * min ? [twoLiftHeight] : [min, twoLiftHeight - min];
  return candidates.find(([firstHeight]) => firstHeight >= min) ?? fallback;
}

/** Puts the top deck at `height`. Short lifts go at the bottom, above any pavement lift, so working lifts keep their headroom. */
export function fitLiftsToHeight(
  params: ScaffoldParams,
  height: number,
  lowestZ: number,
  step: number = 1,
): Pick<ScaffoldParams, 'lifts' | 'liftHeights'> {
  const { liftHeight } = params;
  const keptHeights = params.pavementLift ? listLiftHeights(params, lowestZ).slice(0, 1) : [];
  const remaining = Math.max(height - sum(keptHeights), RANGES.liftHeight.min);
  const shortHeights = listShortLifts(remaining, liftHeight, step);
  const fullLiftCount = (remaining - sum(shortHeights)) / liftHeight;
  const liftHeights = [...keptHeights.map((_height, index) => params.liftHeights[index] ?? null), ...shortHeights];
  return { lifts: liftHeights.length + fullLiftCount, liftHeights };
}

export function getElevationName({ elevations }: ScaffoldParams, index: number): string {
  return elevations[index].name.trim() || `Elevation ${index + 1}`;
}

/** Adds a wall round an outside corner, as long as the wall opposite it if there is one. */
export function addElevation({ elevations, buildingDepth }: ScaffoldParams): Partial<ScaffoldParams> {
  const isRectangle = elevations.slice(1).every(({ join }) => join === 'outside');
  const added = elevationSchema.parse({
    name: isRectangle ? SIDE_NAMES[elevations.length] : undefined,
    length: elevations[elevations.length - 2]?.length ?? buildingDepth,
  });
  return { elevations: [...elevations, added], allRound: isRectangle && elevations.length === SIDE_NAMES.length - 1 };
}

export function removeElevation({ elevations }: ScaffoldParams, removedIndex: number): Partial<ScaffoldParams> {
  return { elevations: elevations.filter((_elevation, index) => index !== removedIndex), allRound: false };
}
