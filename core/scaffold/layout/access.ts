/** Plans the flights that reach every separate working platform, and marks their landings as decked. */
import type { ScaffoldParams } from '../params';
import { getMax, getMin, listIntegers } from '../sequences';
import {
  getLastLift,
  isAtReentrantCorner,
  listNeighbours,
  type Block,
  type Cell,
  type Flight,
  type SystemDimensions,
} from './lattice';

/** Returns the connected groups of cells that are boarded at `lift`. */
function findPlatforms(cells: readonly Cell[], lift: number): Cell[][] {
  const unvisited = new Set(cells.filter((cell) => cell.boardedLifts.has(lift)));
  const platforms: Cell[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const platform = [seed];
    for (let index = 0; index < platform.length; index += 1) {
      platform.push(...listNeighbours(platform[index]).filter((neighbour) => unvisited.delete(neighbour)));
    }
    platforms.push(platform);
  }
  return platforms;
}

/** A trapdoor in an end bay usually leaves a piece of deck shorter than any stock board. */
function isEndBay({ bay, block }: Cell): boolean {
  return bay === 0 || bay === block.bayCount - 1;
}

/** Returns the ground level to the nearest `resolution`. Higher ground shortens the first climb. */
function getGroundRank({ legs }: Cell, resolution: number): number {
  return Math.round(getMin(legs.map((leg) => leg.baseZ)) / resolution);
}

/** Orders cells by preference for a ladder. The last term keeps it away from the first facade brace. */
function compareLadderCells(first: Cell, second: Cell, dimensions: SystemDimensions): number {
  const sufficientLength = dimensions.sufficientAccessBayLength;
  // A modular climb starts from the base frame, so any fall in the ground becomes a step up to it.
  const resolution = dimensions.isModular ? 100 : 1000;
  return (
    Number(first.isCorner) - Number(second.isCorner) ||
    first.row - second.row ||
    first.firstLift - second.firstLift ||
    Math.min(second.front.length, sufficientLength) - Math.min(first.front.length, sufficientLength) ||
    getGroundRank(second, resolution) - getGroundRank(first, resolution) ||
    first.block.faceIndex - second.block.faceIndex ||
    Number(isEndBay(first)) - Number(isEndBay(second)) ||
    second.bay - first.bay
  );
}

function findBestCell(cells: readonly Cell[], dimensions: SystemDimensions): Cell {
  return cells.reduce((best, cell) => (compareLadderCells(cell, best, dimensions) < 0 ? cell : best));
}

function listChosenCells(blocks: readonly Block[], params: ScaffoldParams): Cell[] {
  return blocks.flatMap((block) => {
    const { ladderBay } = params.elevations[block.faceIndex];
    return ladderBay === null ? [] : [block.cells[Math.min(ladderBay, block.bayCount) - 1][0]];
  });
}

export function planFlights(
  blocks: readonly Block[],
  cells: readonly Cell[],
  params: ScaffoldParams,
  dimensions: SystemDimensions,
): Flight[] {
  if (params.access === 'none') return [];
  const hasStairs = params.access === 'stair';
  const flightCounts = new Map(listChosenCells(blocks, params).map((cell) => [cell, 0]));
  const stairCells = new Set(hasStairs ? flightCounts.keys() : []);
  const flights: Flight[] = [];

  // A platform above one that is already reached, such as a gable step, takes a ladder instead of a second stair.
  const chooseCell = (platform: Cell[], lift: number): Cell => {
    const isAboveDeck = (cell: Cell): boolean => [...cell.deckedLifts].some((deckedLift) => deckedLift < lift);
    const bestCell = findBestCell(platform, dimensions);
    if (!hasStairs || isAboveDeck(bestCell)) return bestCell;
    const clearCells = isAtReentrantCorner(bestCell.front)
      ? platform.filter(({ front }) => !isAtReentrantCorner(front))
      : [];
    const cell = clearCells.length > 0 ? findBestCell(clearCells, dimensions) : bestCell;
    stairCells.add(cell);
    return cell;
  };
  const addFlight = (cell: Cell, toLift: number, isOutside: boolean): void => {
    const fromLift = isOutside ? 0 : getMax([...cell.deckedLifts].filter((lift) => lift < toLift));
    const stackIndex = flightCounts.get(cell) ?? 0;
    flights.push({ cell, fromLift, toLift, stackIndex, isOutside });
    flightCounts.set(cell, stackIndex + 1);
    cell.deckedLifts.add(toLift);
  };
  const addClimb = (cell: Cell, toLift: number): void => {
    const startLift = getMax([cell.firstLift - 1, ...cell.deckedLifts].filter((lift) => lift < toLift));
    const isOutside = params.access === 'outsideLadder' || stairCells.has(cell);
    const step = params.landingEveryLifts;
    const landingLifts = isOutside ? [] : listIntegers(startLift + step, toLift - 1, step);
    for (const lift of [...landingLifts, toLift]) addFlight(cell, lift, isOutside);
  };

  for (const lift of listIntegers(1, getLastLift(cells))) {
    for (const platform of findPlatforms(cells, lift)) {
      const ladderCells = platform.filter((cell) => flightCounts.has(cell));
      if (ladderCells.length === 0) ladderCells.push(chooseCell(platform, lift));
      for (const cell of ladderCells) addClimb(cell, lift);
    }
  }
  return flights;
}
