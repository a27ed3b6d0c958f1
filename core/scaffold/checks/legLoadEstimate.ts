/** Estimates vertical leg loads by tributary area. Wind, continuity and brace forces all add to the result. */
import { getShapeBounds } from '../geometry';
import type { Block, LatticeLeg } from '../layout/lattice';
import { getCellArea, getPanelArea } from '../measures';
import { DUTY_CLASSES } from '../options';
import { countAtMost, getMax, sortUnique } from '../sequences';
import { getCatalogueItem, type BuiltScaffold } from '../system';

const KILONEWTONS_PER_KILOGRAM = 0.00980665;
/** 0.75 kN/m² on a 225 mm board, in kN per millimetre of length. */
const INSIDE_BOARD_LOAD = (0.75 * 0.225) / 1000;

/** The plan of a block, divided midway between its legs. */
interface Tributaries {
  xBoundaries: number[];
  yBoundaries: number[];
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
  const listMidpoints = (values: number[]): number[] =>
    values.slice(1).map((value, index) => (value + values[index]) / 2);
  return {
    xBoundaries: listMidpoints(xs),
    yBoundaries: listMidpoints(ys),
    legs,
    weightsKg: xs.map(() => ys.map(() => 0)),
  };
}

/** Returns the fraction of the interval from `min` to `max` that lies in `band`. */
function getShare(boundaries: readonly number[], band: number, min: number, max: number): number {
  if (min === max) return 1;
  const start = band === 0 ? min : Math.max(min, boundaries[band - 1]);
  const end = band === boundaries.length ? max : Math.min(max, boundaries[band]);
  return (end - start) / (max - min);
}

function addSelfWeight(
  { lattice, assembly, catalogue }: BuiltScaffold,
  addLoad: (leg: LatticeLeg, load: number) => void,
): void {
  const tributaries = lattice.blocks.map(createTributaries);
  assembly.parts.forEach((part) => {
    if (part.isDetail) return;
    const { xBoundaries, yBoundaries, weightsKg } = tributaries[part.faceIndex];
    const { weightKg, coverage } = getCatalogueItem(catalogue, part.code);
    if (part.shape.kind === 'point') {
      const { x, y } = part.shape.position;
      weightsKg[countAtMost(xBoundaries, x)][countAtMost(yBoundaries, y)] += weightKg;
      return;
    }
    const partWeightKg = coverage === undefined ? weightKg : (weightKg * getPanelArea(part)) / coverage;
    const { min, max } = getShapeBounds(part.shape);
    const lastXBand = countAtMost(xBoundaries, max.x);
    const firstYBand = countAtMost(yBoundaries, min.y);
    const lastYBand = countAtMost(yBoundaries, max.y);
    for (let xBand = countAtMost(xBoundaries, min.x); xBand <= lastXBand; xBand += 1) {
      const bandWeightKg = partWeightKg * getShare(xBoundaries, xBand, min.x, max.x);
      for (let yBand = firstYBand; yBand <= lastYBand; yBand += 1) {
        weightsKg[xBand][yBand] += bandWeightKg * getShare(yBoundaries, yBand, min.y, max.y);
      }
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
