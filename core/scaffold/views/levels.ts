import type { Layout, Leg, Solid } from '../model';

const PLINTH_HALF_WIDTH = 220;

/** Returns `+2.000` for a `z` of 2000. */
export function formatLevel(z: number): string {
  return `${z < 0 ? '−' : '+'}${(Math.abs(z) / 1000).toFixed(3)}`;
}

/** The datum is the highest ground, so only a leg that stands on plant is above it. */
export function listRaisedLegs({ legs }: Layout): Leg[] {
  return legs.filter((leg) => leg.baseZ > 0);
}

/** Returns the layout's solids, and a plinth from the floor to each raised leg. */
export function listDrawnSolids(layout: Layout): Solid[] {
  const plinths = listRaisedLegs(layout).map(({ x, y, baseZ }): Solid => ({
    kind: 'plant',
    min: { x: x - PLINTH_HALF_WIDTH, y: y - PLINTH_HALF_WIDTH, z: 0 },
    max: { x: x + PLINTH_HALF_WIDTH, y: y + PLINTH_HALF_WIDTH, z: baseZ },
  }));
  return [...layout.solids, ...plinths];
}
