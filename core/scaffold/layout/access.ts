/** Plans the flights that reach every separate working platform, and marks their landings as decked. */
import type { ScaffoldParams } from '../params';
import { getMax, getMin, listIntegers } from '../sequences';
import { listNeighbours, type Block, type Cell, type Flight } from './lattice';

/** A longer bay is no better for a ladder. */
const AMPLE_BAY_LENGTH = 1600;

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

/** Returns the ground level to the nearest metre. Higher ground shortens the first climb. */
function getGroundRank({ legs }: Cell): number {
  return Math.round(getMin(legs.map((leg) => leg.baseZ)) / 1000);
}

/** Orders cells by preference for a ladder. The last term keeps it away from the first facade brace. */
function compareLadderCells(first: Cell, second: Cell): number {
  return (
    Number(first.isCorner) - Number(second.isCorner) ||
    first.row - second.row ||
    first.firstLift - second.firstLift ||
    Math.min(second.front.length, AMPLE_BAY_LENGTH) - Math.min(first.front.length, AMPLE_BAY_LENGTH) ||
    getGroundRank(second) - getGroundRank(first) ||
    first.block.faceIndex - second.block.faceIndex ||
    Number(isEndBay(first)) - Number(isEndBay(second)) ||
    second.bay - first.bay
  );
}

function listChosenCells(blocks: readonly Block[], params: ScaffoldParams): Cell[] {
  return blocks.flatMap((block) => {
    const { ladderBay } = params.elevations[block.faceIndex];
    return ladderBay === null ? [] : [block.cells[Math.min(ladderBay, block.bayCount) - 1][0]];
  });
}

export function planFlights(blocks: readonly Block[], cells: readonly Cell[], params: ScaffoldParams): Flight[] {
  if (params.access === 'none') return [];
  const isOutside = params.access === 'outsideLadder';
  const flightCounts = new Map(listChosenCells(blocks, params).map((cell) => [cell, 0]));
  const flights: Flight[] = [];

  const addFlight = (cell: Cell, toLift: number): void => {
    const fromLift = isOutside ? 0 : getMax([...cell.deckedLifts].filter((lift) => lift < toLift));
    const stackIndex = flightCounts.get(cell) ?? 0;
    flights.push({ cell, fromLift, toLift, stackIndex, isOutside });
    flightCounts.set(cell, stackIndex + 1);
    cell.deckedLifts.add(toLift);
  };
  const addClimb = (cell: Cell, toLift: number): void => {
    const startLift = getMax([cell.firstLift - 1, ...cell.deckedLifts].filter((lift) => lift < toLift));
    const step = params.landingEveryLifts;
    const landingLifts = isOutside ? [] : listIntegers(startLift + step, toLift - 1, step);
    for (const lift of [...landingLifts, toLift]) addFlight(cell, lift);
  };

  for (const lift of listIntegers(1, getMax(cells.map((cell) => cell.lastLift)))) {
    for (const platform of findPlatforms(cells, lift)) {
      const ladderCells = platform.filter((cell) => flightCounts.has(cell));
      if (ladderCells.length === 0) ladderCells.push(platform.sort(compareLadderCells)[0]);
      for (const cell of ladderCells) addClimb(cell, lift);
    }
  }
  return flights;
}
