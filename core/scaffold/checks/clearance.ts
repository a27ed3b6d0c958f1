import { createBox, createPoint } from '../geometry';
import type { Cell } from '../layout/lattice';
import type { Bounds } from '../model';
import { SOURCES } from './limits';
import type { Fault, Finding } from './result';

export function getPlanBounds({ legs }: Cell): Bounds {
  return createBox(createPoint(legs[0], 0), createPoint(legs[2], 0));
}

/** Returns the failure for something that stands out from one elevation into another. */
export function createClearanceFailure(problem: string, getFault: () => Fault): Finding {
  return {
    rule: 'projectionClearance',
    title: 'Room in the recess',
    outcome: 'fail',
    drawn: 'Overlapping',
    limit: 'Clear of other elevations',
    source: SOURCES.own,
    problem,
    getFault,
  };
}
