/** Shares weights between the legs of a block: each leg takes what lies nearer to it in plan than to any other. */
import type { Block, LatticeLeg } from '../layout/lattice';
import type { Point2 } from '../model';
import { getLast, sortUnique } from '../sequences';

/** One axis, divided midway between the legs. */
interface Bands {
  /** Where each band ends. The last never does. */
  limits: number[];
  /** Returns the index of the band that holds a coordinate. */
  findBand: (coordinate: number) => number;
}

export interface Tributaries {
  addPointWeight: (position: Point2, weightKg: number) => void;
  /** Spreads `weightKg` evenly over the rectangle with opposite corners `first` and `second`. */
  addSpreadWeight: (first: Point2, second: Point2, weightKg: number) => void;
  getWeightKg: (leg: LatticeLeg) => number;
}

/** Every part is looked up, so the band of each millimetre between the outer legs is tabulated. */
function createBands(legCoordinates: readonly number[]): Bands {
  const coordinates = sortUnique(legCoordinates);
  const limits = coordinates.map((value, index) => (value + (coordinates[index + 1] ?? Infinity)) / 2);
  const start = coordinates[0];
  const end = getLast(coordinates);
  const lastBand = limits.length - 1;
  const table = new Uint16Array(end - start);
  for (let band = 1; band <= lastBand; band += 1) {
    table.fill(band, Math.ceil(limits[band - 1]) - start, Math.ceil(limits[band]) - start);
  }
  return {
    limits,
    findBand: (coordinate) => (coordinate < start ? 0 : coordinate < end ? table[(coordinate - start) | 0] : lastBand),
  };
}

export function createTributaries(block: Block): Tributaries {
  const sideLegs = block.legs[0].concat(block.legs.map((line) => line[0]));
  const { limits: xLimits, findBand: findXBand } = createBands(sideLegs.map((leg) => leg.x));
  const { limits: yLimits, findBand: findYBand } = createBands(sideLegs.map((leg) => leg.y));
  /** Indexed by x band, then y band. */
  const weightsKg = xLimits.map(() => yLimits.map(() => 0));

  return {
    addPointWeight: ({ x, y }, weightKg) => {
      weightsKg[findXBand(x)][findYBand(y)] += weightKg;
    },
    addSpreadWeight: ({ x: x1, y: y1 }, { x: x2, y: y2 }, weightKg) => {
      const maxX = x1 < x2 ? x2 : x1;
      const minY = y1 < y2 ? y1 : y2;
      const maxY = y1 < y2 ? y2 : y1;
      const firstYBand = findYBand(minY);
      let x = x1 < x2 ? x1 : x2;
      let remainingKg = weightKg;
      for (let xBand = findXBand(x); x <= maxX; xBand += 1) {
        const column = weightsKg[xBand];
        const xLimit = xLimits[xBand];
        let columnKg = xLimit < maxX ? (remainingKg * (xLimit - x)) / (maxX - x) : remainingKg;
        remainingKg -= columnKg;
        x = xLimit;

        let yBand = firstYBand;
        for (let y = minY, yLimit = yLimits[yBand]; yLimit < maxY; y = yLimit, yLimit = yLimits[yBand]) {
          const shareKg = (columnKg * (yLimit - y)) / (maxY - y);
          column[yBand] += shareKg;
          columnKg -= shareKg;
          yBand += 1;
        }
        column[yBand] += columnKg;
      }
    },
    getWeightKg: ({ x, y }) => weightsKg[findXBand(x)][findYBand(y)],
  };
}
