/** The flights of a stairtower and the rails around their well. Every flight rises away from the entrance. */
import { createBox, createPoint } from '../geometry';
import { toWorld } from '../layout/lattice';
import type { Point3 } from '../model';
import type { CatalogueItem } from '../system';
import { getFamilyItem, ITEMS, STAIRWELL_LEDGERS, type StairKit } from './catalogue';
import { addBearer } from './decks';
import type { LayherAssembler } from './LayherAssembler';
import { getEntrance } from './panels';
import { RAIL_HEIGHTS, TOP_RAIL_HEIGHT } from './sizes';
import type { StairLevel, Stairtower } from './stairtower';
import type { Bay, Level } from './structure';

/** `front` and `back` are v coordinates. A platform stair includes a landing at each end. */
const STAIR = { front: 50, back: 690, landingLength: 450, landingThickness: 60 };
const WELL_RAIL_OFFSET = 730;
const WELL_LEDGER_LENGTHS: Record<number, number> = { 2570: 1900, 3070: 2150 };
/** How far the well's post reaches below and above the deck. */
const WELL_POST = { below: 250, above: 1050 };

/** `distance` is measured from the entrance end of `bay`. */
function locate(bay: Bay, distance: number, v: number, z: number): Point3 {
  return toWorld(bay, getEntrance(bay) === bay.left ? distance : bay.front.length - distance, v, z);
}

/** Adds one part that has a mid rail and a top rail above each segment of `path`. */
function addRailFrame(assembler: LayherAssembler, item: CatalogueItem, path: readonly Point3[], level: Level): number {
  const [first, ...others] = RAIL_HEIGHTS.flatMap((height) => {
    const points = path.map((point) => createPoint(point, point.z + height));
    return points.slice(1).map((end, index) => ({ kind: 'tube' as const, start: points[index], end }));
  });
  const partIndex = assembler.addPart(item, 'stairRail', first, level);
  for (const shape of others) assembler.addDetail(partIndex, 'stairRail', shape);
  return partIndex;
}

function addFlight(assembler: LayherAssembler, bay: Bay, kit: StairKit, level: Level): void {
  const { front, back, landingLength, landingThickness } = STAIR;
  const { length } = bay.front;
  const footZ = level.z - kit.rise;
  const listPathPoints = (v: number): Point3[] => [
    locate(bay, 0, v, footZ),
    locate(bay, landingLength, v, footZ),
    locate(bay, length - landingLength, v, level.z),
    locate(bay, length, v, level.z),
  ];
  const [, start, end] = listPathPoints((front + back) / 2);
  const partIndex = assembler.addPart(kit.stair, 'stair', { kind: 'ladder', start, end, width: back - front }, level);
  const [frontPoints, backPoints] = [front, back].map(listPathPoints);
  for (const index of [0, 2]) {
    const corner = frontPoints[index];
    assembler.addDetail(
      partIndex,
      'stair',
      createBox(createPoint(corner, corner.z - landingThickness), backPoints[index + 1]),
    );
  }
  addRailFrame(assembler, kit.outerRail, listPathPoints(0), level);
  addRailFrame(assembler, kit.innerRail, backPoints.slice(1, 3), level);
}

/** Guards the well beside a walkway that one flight serves, leaving that flight's landing open. */
function closeStairwell(assembler: LayherAssembler, bay: Bay, level: StairLevel): void {
  const { length } = bay.front;
  const railLength = WELL_LEDGER_LENGTHS[length];
  const locateOnRail = (distance: number, height: number, v: number = WELL_RAIL_OFFSET): Point3 =>
    locate(bay, level.arrivingStair ? distance : length - distance, v, level.z + height);
  const addRail = (item: CatalogueItem, start: Point3, end: Point3): number =>
    assembler.addTube(item, 'stairRail', start, end, level);

  addRail(ITEMS.stairPost, locateOnRail(railLength, -WELL_POST.below), locateOnRail(railLength, WELL_POST.above));
  for (const height of RAIL_HEIGHTS) {
    addRail(getFamilyItem(STAIRWELL_LEDGERS, railLength), locateOnRail(0, height), locateOnRail(railLength, height));
  }
  if (!level.arrivingStair) return;
  addRail(ITEMS.supportLedger, locateOnRail(length / 2, TOP_RAIL_HEIGHT, 0), locateOnRail(length / 2, TOP_RAIL_HEIGHT));
}

/** The entrance has no end rails for the outer stair rail to hook over, so adaptors hold it. */
function addEntrance(assembler: LayherAssembler, { cell, bay, levels: [level] }: Stairtower): void {
  addBearer(assembler, { kind: 'stairtower', bay, cell, ...level }, getEntrance(bay));
  for (const height of RAIL_HEIGHTS) {
    const position = locate(bay, 0, 0, level.z + height);
    assembler.addPart(ITEMS.stairRailAdaptor, 'fitting', { kind: 'point', position }, level);
  }
}

export function addStairs(assembler: LayherAssembler, tower: Stairtower): void {
  const { bay, levels } = tower;
  if (levels[0].leavingStair) addEntrance(assembler, tower);
  for (const level of levels.slice(1)) {
    const { arrivingStair, leavingStair, z } = level;
    if (arrivingStair) addFlight(assembler, bay, arrivingStair, level);
    if (arrivingStair && leavingStair) {
      const distances = [STAIR.landingLength, bay.front.length - STAIR.landingLength];
      const path = distances.map((distance) => locate(bay, distance, WELL_RAIL_OFFSET, z));
      addRailFrame(assembler, ITEMS.stairwellRail, path, level);
    } else if (arrivingStair || leavingStair) {
      closeStairwell(assembler, bay, level);
    }
  }
}
