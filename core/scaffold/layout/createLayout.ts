import type { Bounds, Layout } from '../model';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import { assertPartCount } from '../ScaffoldError';
import { getLast, getMin, getSum } from '../sequences';
import { planFlights } from './access';
import { createFace, type Site } from './faces';
import { layoutBirdcage, layoutLiftShaft, layoutTower } from './grid';
import { layoutIndependent } from './independent';
import { getLastLift, listNeighbours, type Cell, type Edge, type Lattice, type SystemDimensions } from './lattice';
import { findFrames, LatticeBuilder } from './LatticeBuilder';
import { BASE_CLEARANCE, findLiftAbove } from './levels';
import { crossesPlant, layoutPlatform, PLANT_TOP_CLEARANCE } from './platform';

type LayOutSite = (builder: LatticeBuilder, params: ScaffoldParams, dimensions: SystemDimensions) => Site;

const TYPE_LAYOUTS: Record<ScaffoldType, { layoutSite: LayOutSite; hasFootLift: boolean }> = {
  independent: { layoutSite: layoutIndependent, hasFootLift: false },
  birdcage: { layoutSite: layoutBirdcage, hasFootLift: false },
  tower: { layoutSite: layoutTower, hasFootLift: true },
  liftShaft: { layoutSite: layoutLiftShaft, hasFootLift: true },
  platformOnPlant: { layoutSite: layoutPlatform, hasFootLift: true },
};

/** A corner bay is as tall as the taller bay beside it, and is decked wherever either is. */
function matchCornerToNeighbours(corner: Cell): void {
  const neighbours = listNeighbours(corner);
  corner.lastLift = getLastLift(neighbours);
  corner.boardedLifts = new Set(neighbours.flatMap((cell) => [...cell.boardedLifts]));
  corner.deckedLifts = new Set(neighbours.flatMap((cell) => [...cell.deckedLifts]));
}

function assignEdgeLifts(edge: Edge, levels: readonly number[], plant: Bounds | null): void {
  const { start, end } = edge;
  const plantZ = plant && crossesPlant(plant, start, end) ? plant.max.z : -Infinity;
  const minZ = Math.max(start.baseZ + BASE_CLEARANCE, end.baseZ + BASE_CLEARANCE, plantZ + PLANT_TOP_CLEARANCE);
  if (plant) edge.cells = edge.cells.filter(isBuilt);
  edge.firstLift = findLiftAbove(levels, minZ);
  edge.lastLift = getLastLift(edge.cells);
  edge.isOverPlant = Math.min(start.baseZ, end.baseZ) < plantZ;
}

/** False only where plant displaces a cell, edge or leg. */
function isBuilt({ lastLift }: { lastLift: number }): boolean {
  return lastLift > 0;
}

/** Returns the linked `lattice` for builders and checks, and the plain `layout` for views. Throws `ScaffoldError`. */
export function createLayout(
  type: ScaffoldType,
  params: ScaffoldParams,
  dimensions: SystemDimensions,
): { lattice: Lattice; layout: Layout } {
  const { layoutSite, hasFootLift } = TYPE_LAYOUTS[type];
  const builder = new LatticeBuilder();
  const { faces, levels, solids } = layoutSite(builder, params, dimensions);
  const plant = solids.find((solid) => solid.kind === 'plant') ?? null;
  // Each lift of a cell needs at least two parts, so an oversized drawing is refused before any is built.
  assertPartCount(2 * getSum(builder.cells.filter(isBuilt).map((cell) => cell.lastLift - cell.firstLift + 1)));

  const corners = builder.cells.filter((cell) => cell.isCorner);
  for (const cell of builder.cells) cell.deckedLifts = new Set(cell.boardedLifts);
  corners.forEach(matchCornerToNeighbours);
  for (const edge of builder.edges) assignEdgeLifts(edge, levels, plant);
  for (const leg of builder.legs.values()) {
    if (plant) leg.edges = leg.edges.filter(isBuilt);
    leg.lastLift = getLastLift(leg.edges);
  }

  const { blocks } = builder;
  const cells = builder.cells.filter(isBuilt);
  const edges = builder.edges.filter(isBuilt);
  const legs = [...builder.legs.values()].filter(isBuilt);
  for (const edge of edges) {
    // Without a foot lift, the standards of a single lift could pivot about their one ledger.
    edge.footLevels = dimensions.calculateFootLevels(edge, levels, params, hasFootLift || edge.lastLift === 1);
  }
  const flights = planFlights(blocks, cells, params, dimensions);
  // Planning flights adds landings, which also continue around corners.
  corners.forEach(matchCornerToNeighbours);

  const lowestZ = getMin(legs.map((leg) => leg.baseZ));
  return {
    lattice: { blocks, legs, edges, cells, frames: findFrames(edges), flights, levels, solids, plant },
    layout: {
      faces: faces.map((face) => createFace(face, levels)),
      legs: legs.map(({ label, x, y, baseZ, lastLift }) => ({ label, x, y, baseZ, topZ: levels[lastLift] })),
      solids,
      height: getLast(levels) - lowestZ,
      lowestZ,
    },
  };
}
