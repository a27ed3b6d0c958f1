import { getShapeBounds } from './geometry';
import type { Cell, Edge } from './layout/lattice';
import type { Measures, Part, PartRole } from './model';
import type { PartGroup } from './partGroups';
import { getMin, getSum } from './sequences';
import type { BuiltScaffold } from './system';

/** Returns the length in metres of a thin vertical panel. */
function getPanelLength({ shape }: Part): number {
  const { min, max } = getShapeBounds(shape);
  return Math.max(max.x - min.x, max.y - min.y) / 1000;
}

/** Returns the area in m² of a thin panel, vertical or horizontal. */
export function getPanelArea({ shape }: Part): number {
  const { min, max } = getShapeBounds(shape);
  const [x, y, z] = [max.x - min.x, max.y - min.y, max.z - min.z];
  return Math.max(x * z, y * z, x * y) / 1e6;
}

/** Returns the area in m² between the centres of the cell's standards. */
export function getCellArea(cell: Cell): number {
  return (cell.front.length * cell.left.length) / 1e6;
}

/** Rounds to one decimal place. Rounding to millionths first stops floating-point error from deciding an exact half. */
function sumRounded<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  const millionths = Math.round(getSum(items.map(getValue)) * 1e6);
  return Math.round(millionths / 1e5) / 10;
}

export function calculateMeasures({ type, params, lattice, layout, assembly, partGroups }: BuiltScaffold): Measures {
  const { cells, edges, levels } = lattice;
  const outerEdges = edges.filter(
    (edge) => edge.cells.length === 1 && (type !== 'independent' || (edge.kind === 'ledger' && edge.wall === null)),
  );
  const getHeight = (lastLift: number, legs: readonly { baseZ: number }[]): number =>
    (levels[lastLift] - getSum(legs.map((leg) => leg.baseZ)) / legs.length) / 1000;
  const sumAlongFace = (getFactor: (edge: Edge) => number): number =>
    sumRounded(outerEdges, (edge) => (edge.length / 1000) * getFactor(edge));
  // Panels and stairs have stock codes of their own, so the first part of a group stands for all of it.
  const listGroups = (role: PartRole): PartGroup[] => partGroups.filter(({ parts }) => parts[0].role === role);
  const listPanels = (role: PartRole): Part[] =>
    listGroups(role).flatMap(({ parts, details }) => parts.concat(details));

  const runLength = sumAlongFace(() => 1);
  return {
    faceArea: sumAlongFace((edge) => getHeight(edge.lastLift, [edge.start, edge.end])),
    planArea: sumRounded(cells, getCellArea),
    volume: sumRounded(cells, (cell) => getCellArea(cell) * getHeight(cell.lastLift, cell.legs)),
    height: Math.round(layout.height / 100) / 10,
    runLength,
    liftLength: sumAlongFace((edge) => edge.lastLift - edge.firstLift + 1),
    boardedLiftLength: sumAlongFace((edge) => edge.cells[0].boardedLifts.size),
    deckArea: sumRounded(cells, (cell) => getCellArea(cell) * cell.boardedLifts.size),
    nettingArea: sumRounded(listPanels('netting'), getPanelArea),
    sheetingArea: sumRounded(listPanels('sheeting'), getPanelArea),
    brickGuardLength: sumRounded(listPanels('brickGuard'), getPanelLength),
    pavementLiftLength: params.pavementLift ? runLength : 0,
    liftCount: levels.length - getMin(edges.map((edge) => edge.firstLift)),
    tieCount: assembly.ties.length,
    ladderCount: assembly.ladders.length,
    stairCount: getSum(listGroups('stair').map(({ parts }) => parts.length)),
    bracketLength: sumRounded(assembly.bracketDecks, ({ edge }) => edge.length / 1000),
    roofCatchLength: sumRounded(listPanels('catchNet'), getPanelLength),
  };
}
