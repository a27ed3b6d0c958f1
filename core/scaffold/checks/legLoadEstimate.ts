/** Estimates vertical leg loads by tributary area. Wind, continuity and brace forces all add to the result. */
import type { Block, LatticeLeg } from '../layout/lattice';
import { getCellArea, getPanelArea } from '../measures';
import type { Point2 } from '../model';
import { DUTY_CLASSES } from '../options';
import { countAtMost, getMax, sortUnique } from '../sequences';
import { getCatalogueItem, type BuiltScaffold } from '../system';

const KILONEWTONS_PER_KILOGRAM = 0.00980665;
/** 0.75 kN/m² on a 225 mm board, in kN per millimetre of length. */
const INSIDE_BOARD_LOAD = (0.75 * 0.225) / 1000;

/** The plan of a block, divided into bands midway between its legs. */
interface Tributaries {
  /** Where each band ends. The last never does. */
  xLimits: number[];
  yLimits: number[];
  /** Indexed by x band, then y band. */
  legs: LatticeLeg[][];
  weightsKg: number[][];
}

function createTributaries(block: Block): Tributaries {
  const blockLegs = block.legs.flat();
  const xs = sortUnique(blockLegs.map((leg) => leg.x));
  const ys = sortUnique(blockLegs.map((leg) => leg.y));
  const legs = xs.map((): LatticeLeg[] => []);
  for (const leg of blockLegs) legs[countAtMost(xs, leg.x) - 1][countAtMost(ys, leg.y) - 1] = leg;
  const listLimits = (values: number[]): number[] =>
    values.map((value, index) => (value + (values[index + 1] ?? Infinity)) / 2);
  return { xLimits: listLimits(xs), yLimits: listLimits(ys), legs, weightsKg: xs.map(() => ys.map(() => 0)) };
}

/** Spreads `weightKg` evenly over the rectangle with opposite corners `first` and `second`. */
function spreadWeight(tributaries: Tributaries, first: Point2, second: Point2, weightKg: number): void {
  const { xLimits, yLimits, weightsKg } = tributaries;
  const minX = Math.min(first.x, second.x);
  const maxX = Math.max(first.x, second.x);
  const minY = Math.min(first.y, second.y);
  const maxY = Math.max(first.y, second.y);
  const firstYBand = countAtMost(yLimits, minY);
  for (let xBand = countAtMost(xLimits, minX), x = minX; x <= maxX; xBand += 1) {
    const xShare = minX === maxX ? 1 : (Math.min(maxX, xLimits[xBand]) - x) / (maxX - minX);
    for (let yBand = firstYBand, y = minY; y <= maxY; yBand += 1) {
      const yShare = minY === maxY ? 1 : (Math.min(maxY, yLimits[yBand]) - y) / (maxY - minY);
      weightsKg[xBand][yBand] += weightKg * xShare * yShare;
      y = yLimits[yBand];
    }
    x = xLimits[xBand];
  }
}

function addSelfWeight(
  { lattice, assembly, catalogue }: BuiltScaffold,
  addLoad: (leg: LatticeLeg, load: number) => void,
): void {
  const tributaries = lattice.blocks.map(createTributaries);
  assembly.parts.forEach((part) => {
    const { code, shape, faceIndex, isDetail } = part;
    if (isDetail) return;
    const { weightKg, coverage } = getCatalogueItem(catalogue, code);
    if (shape.kind === 'point') {
      const { xLimits, yLimits, weightsKg } = tributaries[faceIndex];
      weightsKg[countAtMost(xLimits, shape.position.x)][countAtMost(yLimits, shape.position.y)] += weightKg;
    } else if (shape.kind === 'box') {
      const partWeightKg = coverage === undefined ? weightKg : (weightKg * getPanelArea(part)) / coverage;
      spreadWeight(tributaries[faceIndex], shape.min, shape.max, partWeightKg);
    } else {
      spreadWeight(tributaries[faceIndex], shape.start, shape.end, weightKg);
    }
  });
  for (const { legs, weightsKg } of tributaries) {
    legs.forEach((band, xBand) =>
      band.forEach((leg, yBand) => addLoad(leg, weightsKg[xBand][yBand] * KILONEWTONS_PER_KILOGRAM)),
    );
  }
}

/** Returns the imposed load in full lifts. Where several lifts are loaded, the last carries half. */
function countFullLoads(loadedLiftCount: number): number {
  return loadedLiftCount > 1 ? loadedLiftCount - 0.5 : loadedLiftCount;
}

/** Returns the self-weight plus imposed load of each leg in kN. */
export function estimateLegLoads(scaffold: BuiltScaffold): Map<LatticeLeg, number> {
  const { params, lattice, assembly } = scaffold;
  const loads = new Map<LatticeLeg, number>();
  const addLoad = (leg: LatticeLeg, load: number): void => void loads.set(leg, (loads.get(leg) ?? 0) + load);
  addSelfWeight(scaffold, addLoad);

  const insideBoardCount = getMax(assembly.decks.map((deck) => deck.insideBoardCount));
  for (const cell of lattice.cells) {
    const factor = countFullLoads(Math.min(params.loadedLifts, cell.boardedLifts.size));
    for (const leg of cell.legs) addLoad(leg, (factor * DUTY_CLASSES[params.dutyClass].load * getCellArea(cell)) / 4);
    if (!cell.back.wall) continue;
    const { start, end, length } = cell.back;
    for (const leg of [start, end]) addLoad(leg, (factor * insideBoardCount * INSIDE_BOARD_LOAD * length) / 2);
  }
  // One lift of bracket decks is taken as loaded.
  for (const [{ start, end, length }, width] of new Map(assembly.bracketDecks.map((deck) => [deck.edge, deck.width]))) {
    for (const leg of [start, end]) addLoad(leg, (DUTY_CLASSES[params.dutyClass].load * length * width) / 2e6);
  }
  return loads;
}
