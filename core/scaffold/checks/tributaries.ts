/** Shares weights between the legs of a block: each leg takes what lies nearer to it in plan than to any other. */
import type { Block, LatticeLeg } from '../layout/lattice';
import type { Point2 } from '../model';
import { getLast, sortUnique } from '../sequences';

/** One axis, divided midway between the legs. */
interface Bands {
  /** Where each band ends. The last never does. */
  limits: number[];
  /** Returns the index of the band that holds an integer coordinate. */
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
    findBand: (coordinate) => (coordinate < start ? 0 : coordinate < end ? table[coordinate - start] : lastBand),
  };
}

export function createTributaries(block: Block): Tributaries {
  const edgeLegs = block.legs[0].concat(block.legs.map((line) => line[0]));
  const { limits: xLimits, findBand: findXBand } = createBands(edgeLegs.map((leg) => leg.x));
  const { limits: yLimits, findBand: findYBand } = createBands(edgeLegs.map((leg) => leg.y));
  /** Indexed by x band, then y band. */
  const weightsKg = xLimits.map(() => new Float64Array(yLimits.length));

  const spreadAlongY = (column: Float64Array, minY: number, maxY: number, weightKg: number): void => {
    let remainingKg = weightKg;
    let band = findYBand(minY);
    for (let y = minY; yLimits[band] < maxY; band += 1) {
      const shareKg = (remainingKg * (yLimits[band] - y)) / (maxY - y);
      column[band] += shareKg;
      remainingKg -= shareKg;
      y = yLimits[band];
    }
    column[band] += remainingKg;
  };

  return {
    addPointWeight: ({ x, y }, weightKg) => {
      weightsKg[findXBand(x)][findYBand(y)] += weightKg;
    },
    addSpreadWeight: ({ x: x1, y: y1 }, { x: x2, y: y2 }, weightKg) => {
      const minX = x1 < x2 ? x1 : x2;
      const maxX = x1 < x2 ? x2 : x1;
      const minY = y1 < y2 ? y1 : y2;
      const maxY = y1 < y2 ? y2 : y1;
      let remainingKg = weightKg;
      let band = findXBand(minX);
      for (let x = minX; xLimits[band] < maxX; band += 1) {
        const shareKg = (remainingKg * (xLimits[band] - x)) / (maxX - x);
        spreadAlongY(weightsKg[band], minY, maxY, shareKg);
        remainingKg -= shareKg;
        x = xLimits[band];
      }
      spreadAlongY(weightsKg[band], minY, maxY, remainingKg);
    },
    getWeightKg: ({ x, y }) => weightsKg[findXBand(x)][findYBand(y)],
  };
}
