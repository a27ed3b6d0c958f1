/** A stair bay on the outside of the scaffold: two legs of its own, parallel flights, and a return walkway. */
import { createPoint } from '../geometry';
import { isAtReentrantCorner, toWorld, type Cell } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import { getLast, listIntegers } from '../sequences';
import { addBrace, braceToFoot, isFootBraced } from './bracing';
import { STAIR_KITS, type StairKit } from './catalogue';
import { listFootLevels } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { getEntrance, getSpanGroundZ, listClimbLevels, listFootingOpenings } from './panels';
import { hasCatchWall } from './roofCatch';
import { MIN_STAIR_BAY_LENGTH, STAIRTOWER_WIDTH } from './sizes';
import { listBaySides, type Bay, type Level, type Panel, type Span } from './structure';

/** A lift for which no stair is made is climbed by the ladder of an access deck. */
export interface StairLevel extends Level {
  arrivingStair: StairKit | undefined;
  leavingStair: StairKit | undefined;
}

export interface Stairtower {
  cell: Cell;
  /** Its `back` is the front of `cell`. */
  bay: Bay;
  /** In ascending order, from the entrance. */
  levels: StairLevel[];
}

function canCarryStairtower({ front, row }: Cell): boolean {
  return row === 0 && front.length >= MIN_STAIR_BAY_LENGTH && !isAtReentrantCorner(front);
}

function hasRoomForStairtower({ lattice: { plant }, assembly }: LayherAssembler, cell: Cell): boolean {
  const { block, bay, legs } = cell;
  const frontLegs = legs.slice(0, 2);
  const outerCorner = toWorld(block, block.lineOffsets[bay + 1], -STAIRTOWER_WIDTH, 0);
  const isObstructed =
    plant !== null && (crossesPlant(plant, legs[0], outerCorner) || frontLegs.some((leg) => leg.baseZ !== 0));
  const sharesLeg = assembly.stairtowerCells.some((other) => other.legs.some((leg) => frontLegs.includes(leg)));
  return canCarryStairtower(cell) && !isObstructed && !sharesLeg;
}

function createBay(assembler: LayherAssembler, { block, bay, legs, front }: Cell): Bay {
  const [left, right] = [0, 1].map((index) => {
    const position = toWorld(block, block.lineOffsets[bay + index], -STAIRTOWER_WIDTH, 0);
    const outerLeg = assembler.addUpright(position, block.faceIndex, legs[index].baseZ, null);
    return assembler.getSpan(outerLeg, assembler.getUpright(legs[index]));
  });
  return {
    origin: createPoint(left.start, 0),
    direction: block.direction,
    inward: block.inward,
    front: assembler.getSpan(left.start, right.start),
    back: assembler.getEdgeSpan(front),
    left,
    right,
  };
}

function planStairtower(assembler: LayherAssembler, cell: Cell, topLift: number): Stairtower {
  const { lattice, assembly } = assembler;
  const { faceIndex } = cell.block;
  const bay = createBay(assembler, cell);
  const levels = [
    ...listClimbLevels(cell.legs.slice(0, 2), lattice.levels[1]).map((z) => ({ z, lift: 0, faceIndex })),
    ...listIntegers(1, topLift).map((lift) => ({ z: lattice.levels[lift], lift, faceIndex })),
  ];
  const kits = levels.map(({ z }, index) =>
    STAIR_KITS.find((kit) => index > 0 && kit.bayLength === bay.front.length && kit.rise === z - levels[index - 1].z),
  );
  assembly.stairtowerCells.push(cell);
  assembly.entryHeights.push(levels[0].z - getSpanGroundZ(getEntrance(bay)));
  [bay.left.start, bay.right.start].forEach(({ x, y, baseZ }, index) => {
    assembly.addedLegs.push({ label: `${cell.legs[index].label} stair`, x, y, baseZ, topZ: getLast(levels).z });
  });
  return {
    cell,
    bay,
    levels: levels.map((level, index) => ({ arrivingStair: kits[index], leavingStair: kits[index + 1], ...level })),
  };
}

export function planStairtowers(assembler: LayherAssembler): Stairtower[] {
  // Flights are in ascending order, so each cell keeps its highest.
  const flights = assembler.lattice.flights.filter((flight) => flight.isOutside);
  const topLifts = new Map(flights.map(({ cell, toLift }) => [cell, toLift]));
  const towers: Stairtower[] = [];
  for (const [cell, topLift] of topLifts) {
    if (hasRoomForStairtower(assembler, cell)) towers.push(planStairtower(assembler, cell, topLift));
    else assembler.assembly.inaccessibleCells.push(cell);
  }
  return towers;
}

/** A stair that starts at the entrance needs no deck there. Between two flights, their own rails guard the front. */
export function listStairtowerPanels(assembler: LayherAssembler, { cell, bay, levels }: Stairtower): Panel[] {
  return levels.flatMap(({ z, lift, faceIndex, arrivingStair, leavingStair }, index): Panel[] => {
    const panel = { kind: 'stairtower', bay, cell, z, lift, faceIndex } as const;
    if (index === 0) return leavingStair ? [] : [{ openSides: listFootingOpenings(bay, z), ...panel }];
    return [
      {
        openSides: arrivingStair && leavingStair && !hasCatchWall(assembler, panel) ? [bay.front] : [],
        hasStairwell: (arrivingStair ?? leavingStair) !== undefined,
        hatch: arrivingStair ? undefined : { footZ: levels[index - 1].z, isAtRight: index % 2 === 1 },
        ...panel,
      },
    ];
  });
}

/** Adds ledgers all round, and a brace in every face except where people enter or leave. */
export function addStairtowerFrame(assembler: LayherAssembler, { cell, bay, levels }: Stairtower): void {
  const { faceIndex } = cell.block;
  const isDoorway = (span: Span, floor: Level): boolean =>
    span === bay.back ? cell.deckedLifts.has(floor.lift) : floor === levels[0] && span === getEntrance(bay);
  for (const span of listBaySides(bay)) {
    const footLevels = listFootLevels([span.start, span.end], levels[0].z);
    for (const z of footLevels) assembler.addLedger(span, { z, lift: 0, faceIndex });
    for (const level of levels) assembler.addLedger(span, level);
    // A bay that the scaffold's own bracing already uses is braced down to its foot.
    if (span.edge && assembler.assembly.bracedLifts.get(span.edge)?.has(1)) continue;
    const hasFootBraces = isFootBraced(assembler, span.edge);
    if (!hasFootBraces) braceToFoot(assembler, span, levels[0].z, faceIndex);
    levels.slice(1).forEach((level, index) => {
      if (hasFootBraces && level.lift === 0) return;
      if (!isDoorway(span, levels[index])) addBrace(assembler, span, levels[index].z, level);
    });
  }
}
