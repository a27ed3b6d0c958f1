/** Plans the decked bays of the lattice, and the ladders between them. */
import { listSides, type Cell, type Edge, type Flight } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import type { ScaffoldParams } from '../params';
import { getMin } from '../sequences';
import { listFootLevels } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { MIN_ACCESS_BAY_LENGTH } from './sizes';
import { listBaySides, type Bay, type Panel, type Span } from './structure';

/** A lower climb is left as a step up to the next level. */
const MIN_CLIMB_HEIGHT = 1000;
/** The height of a collar on a fully extended jack. */
const MAX_UNGUARDED_FOOTING_HEIGHT = 650;

/** True if the wall takes the place of edge protection beyond `edge`, or beyond its inside brackets. */
export function reliesOnWall({ wall }: Edge, lift: number, params: ScaffoldParams): boolean {
  return wall !== null && Math.max(lift, 1) <= wall.lastLift && !params.insideGuardrails;
}

function createPanel(assembler: LayherAssembler, cell: Cell, z: number, lift: number): Panel {
  const { params } = assembler;
  // With inside brackets the standards stand back from the wall, so a lift without brackets needs inside rails.
  const wallEdges =
    params.insideBrackets === 'none' ? listSides(cell).filter((edge) => reliesOnWall(edge, lift, params)) : [];
  const openSides = wallEdges.map((edge) => assembler.getEdgeSpan(edge));
  return { kind: 'main', bay: assembler.getCellBay(cell), cell, z, lift, faceIndex: cell.block.faceIndex, openSides };
}

export function getSpanGroundZ({ start, end }: Span): number {
  return Math.min(start.baseZ, end.baseZ);
}

/** Returns the end of `bay` on the higher ground. */
export function getEntrance({ left, right }: Bay): Span {
  return getSpanGroundZ(right) > getSpanGroundZ(left) ? right : left;
}

/** Returns the ascending levels below `upperZ` at which a climb between `legs` starts or lands. */
export function listClimbLevels(legs: readonly { baseZ: number }[], upperZ: number): number[] {
  const levels = listFootLevels(legs, upperZ);
  return levels.filter((z, index) => (levels[index + 1] ?? upperZ) - z >= MIN_CLIMB_HEIGHT);
}

/** Returns the sides of the lowest deck of a climb that stay open: all of them, or only the entrance if it is high. */
export function listFootingOpenings(bay: Bay, z: number): Span[] {
  const height = z - Math.min(getSpanGroundZ(bay.left), getSpanGroundZ(bay.right));
  return height > MAX_UNGUARDED_FOOTING_HEIGHT ? [getEntrance(bay)] : listBaySides(bay);
}

/** Returns the decks under the first lift of an access bay, from the lowest up. Empty if there is no room for one. */
function planFootPanels(assembler: LayherAssembler, { cell, toLift }: Flight): Panel[] {
  const { plant, levels } = assembler.lattice;
  const lowestZ = getMin(cell.legs.map((leg) => leg.baseZ));
  const isOverPlant = plant !== null && crossesPlant(plant, cell.legs[0], cell.legs[2]);
  if (isOverPlant && lowestZ < plant.max.z) return [];
  const panels = listClimbLevels(cell.legs, levels[toLift]).map((z) => createPanel(assembler, cell, z, 0));
  if (panels.length === 0) return [];
  const [{ bay, z, openSides }] = panels;
  const entrance = getEntrance(bay);
  // A bay that stands on plant is reached from the floor, at z = 0.
  openSides.push(...(isOverPlant ? [entrance] : listFootingOpenings(bay, z)));
  assembler.assembly.entryHeights.push(isOverPlant ? z : z - getSpanGroundZ(entrance));
  return panels;
}

export function planMainPanels(assembler: LayherAssembler): Panel[] {
  const { lattice, assembly } = assembler;
  const panelsByCell = new Map(
    lattice.cells.map((cell) => [
      cell,
      new Map([...cell.deckedLifts].map((lift) => [lift, createPanel(assembler, cell, lattice.levels[lift], lift)])),
    ]),
  );
  const panels = [...panelsByCell.values()].flatMap((panelsByLift) => [...panelsByLift.values()]);

  for (const flight of lattice.flights.filter(({ isOutside }) => !isOutside)) {
    const { cell, fromLift, toLift } = flight;
    const takesAccessDeck = cell.front.length >= MIN_ACCESS_BAY_LENGTH;
    const footPanels = takesAccessDeck && fromLift === 0 ? planFootPanels(assembler, flight) : [];
    const stack = [...footPanels, ...[fromLift, toLift].flatMap((lift) => panelsByCell.get(cell)?.get(lift) ?? [])];
    if (!takesAccessDeck || stack.length < 2) {
      assembly.inaccessibleCells.push(cell);
      continue;
    }
    panels.push(...footPanels);
    stack.slice(1).forEach((panel, index) => {
      panel.hatch = { footZ: stack[index].z, isAtRight: !stack[index].hatch?.isAtRight };
    });
  }
  return panels;
}
