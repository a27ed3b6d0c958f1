/** Parameter changes that several rules offer. `findFixes` verifies each before it is shown. */
import { formatCount } from '../../rules/text';
import { formatMetres } from '../format';
import type { ElevationParams, ScaffoldParams } from '../params';
import { countAtMost } from '../sequences';
import type { BuiltScaffold } from '../system';
import type { Remedy } from './result';

export const REMOVE_CLADDING: Remedy = { label: 'Remove the cladding', changes: { cladding: 'none' } };

export const BOARD_TOP_LIFT_ONLY: Remedy = { label: 'Board the top lift only', changes: { boardedLifts: 'top' } };

export const TIE_TOP_LIFT: Remedy = { label: 'Tie the top lift', changes: { tieTopLift: true } };

export function proposeNoGableStep({ params: { elevations } }: BuiltScaffold): Remedy | false {
  if (elevations.every(({ gableLifts }) => gableLifts === 0)) return false;
  return {
    label: 'Remove the gable step',
    changes: { tieTopLift: true, elevations: elevations.map((elevation) => ({ ...elevation, gableLifts: 0 })) },
  };
}

/** Returns the changes that replace bays entered one by one with even bays over the same size. */
export function getEvenBayChanges({ type, params, layout }: BuiltScaffold): Partial<ScaffoldParams> {
  const { faces } = layout;
  if (type !== 'independent') return { length: faces[0].length, width: faces[0].depth, bayLengths: [], bayWidths: [] };
  return {
    elevations: params.elevations.map((elevation, index) => ({
      ...elevation,
      length: faces[index].wall?.length ?? elevation.length,
      bayLengths: [],
    })),
  };
}

export function proposeShorterBays(scaffold: BuiltScaffold, bayLength: number): Remedy {
  return {
    label: `Shorten bays to ${formatMetres(bayLength)}`,
    changes: { ...getEvenBayChanges(scaffold), bayLength },
  };
}

/** Removes the lifts that are more than `maxHeight` above the lowest base. */
export function proposeFewerLifts({ params, lattice, layout }: BuiltScaffold, maxHeight: number): Remedy | false {
  const liftCount = countAtMost(lattice.levels, layout.lowestZ + maxHeight) - 1;
  if (liftCount < 1) return false;
  const removedCount = lattice.levels.length - 1 - liftCount;
  const lifts = Math.min(params.lifts, liftCount);
  const elevations = params.elevations.map((elevation) => {
    const ownLifts = elevation.lifts === null ? null : Math.min(elevation.lifts, liftCount);
    return {
      ...elevation,
      lifts: ownLifts,
      gableLifts: Math.min(elevation.gableLifts, liftCount - (ownLifts ?? lifts)),
    };
  });
  return {
    label: removedCount === 1 ? 'Remove a lift' : `Remove ${formatCount(removedCount, 'lift')}`,
    changes: { lifts, elevations },
  };
}

/** Leaves the layout to choose where the access goes. */
export function clearChosenBays(elevations: readonly ElevationParams[]): ElevationParams[] {
  return elevations.map((elevation) => ({ ...elevation, ladderBay: null }));
}
