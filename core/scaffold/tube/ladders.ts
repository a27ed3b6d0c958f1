import { getDirection, getDistance, getPlanDistanceToSegment, movePoint } from '../geometry';
import { toWorld, toWorldBox, type Flight } from '../layout/lattice';
import { TUBE_DIAMETER, type Point2, type Point3 } from '../model';
import { getLast } from '../sequences';
import type { Trapdoor } from '../system';
import { findStock, ITEMS, LADDERS } from './catalogue';
import { DECK_SURFACE, DECK_UNDERSIDE, TOP_RAIL_HEIGHT, TUBE_RADIUS } from './dimensions';
import { getFootZ, LADDER_SLOPE, type Opening } from './openings';
import { findPartIndex, type Member, type TubeAssembler } from './TubeAssembler';

const LADDER_WIDTH = 380;
const STILE_OFFSETS = [-LADDER_WIDTH / 2, LADDER_WIDTH / 2];
/** The least height of the stiles above the landing. */
const HANDHOLD_HEIGHT = 1050;
const GATE_WIDTH = 750;
/** A shorter bay is closed by the gate alone. */
const MIN_BAY_WITH_GATE_POST = 1000;
/** A person passes a trapdoor `offset` in front of the ladder, and needs `radius` to the centre of any tube. */
const CLIMBER = { offset: 225, radius: 190 };

/** A transom at the u coordinate `u`. */
export interface Support {
  u: number;
  member: Member;
}

interface LadderPlan {
  flight: Flight;
  foot: Point3;
  /** Where the ladder passes the surface of its landing. */
  head: Point3;
  support: Member;
  clampPositions: Point3[];
  trapdoor?: Trapdoor;
}

/** True if a tube under the deck, from `start` to `end`, is in the way of a person who passes `trapdoor`. */
export function obstructsTrapdoor({ climberPosition }: Trapdoor, start: Point2, end: Point2): boolean {
  return getPlanDistanceToSegment(climberPosition, start, end) < CLIMBER.radius;
}

function addLadder(
  assembler: TubeAssembler,
  { flight, foot, head, support, clampPositions, trapdoor }: LadderPlan,
): void {
  const { levels } = assembler.lattice;
  const direction = getDirection(foot, head);
  const minLength = getDistance(foot, head) + HANDHOLD_HEIGHT / direction.z;
  const { code, length } = findStock(LADDERS, minLength);
  // A flight too tall for any stock ladder fails the access check, and is drawn at full height to show why.
  const end = movePoint(foot, direction, Math.max(length, minLength));
  const partIndex = assembler.addPart({
    code,
    role: 'ladder',
    shape: { kind: 'ladder', start: foot, end, width: LADDER_WIDTH },
    faceIndex: flight.cell.block.faceIndex,
    lift: flight.toLift,
  });
  for (const position of clampPositions) {
    assembler.addFitting(ITEMS.ladderClamp.code, position, [partIndex, findPartIndex(support, position)]);
  }
  const rise = levels[flight.toLift] - (flight.fromLift === 0 ? foot.z : levels[flight.fromLift]);
  const slope = direction.z / Math.hypot(direction.x, direction.y);
  assembler.assembly.ladders.push({ flight, rise, slope, trapdoor, partIndex });
}

/** Returns `boardSupport`, or the member across the end of the bay if that is nearer to the ladder. */
function findNearestSupport(assembler: TubeAssembler, { flight, head, foot }: Opening, boardSupport: Support): Support {
  const { block, bay, left, right } = flight.cell;
  const u = block.lineOffsets[head > foot ? bay + 1 : bay];
  const member = assembler.findHorizontal(head > foot ? right : left, assembler.lattice.levels[flight.toLift]);
  return member && Math.abs(u - head) < Math.abs(boardSupport.u - head) ? { u, member } : boardSupport;
}

export function addInsideLadder(assembler: TubeAssembler, opening: Opening, boardSupport: Support): void {
  const { flight, strips } = opening;
  const { block } = flight.cell;
  const z = assembler.lattice.levels[flight.toLift];
  const { front } = strips[0];
  const { back } = getLast(strips);
  const v = Math.round((front + back) / 2);
  const support = findNearestSupport(assembler, opening, boardSupport);
  const climberPosition = toWorld(block, opening.head + Math.sign(opening.foot - opening.head) * CLIMBER.offset, v, z);
  const bounds = toWorldBox(block, opening.start, front, z + DECK_UNDERSIDE, opening.end, back, z + DECK_SURFACE);
  addLadder(assembler, {
    flight,
    foot: toWorld(block, opening.foot, v, getFootZ(assembler.lattice, flight)),
    head: toWorld(block, opening.head, v, z + DECK_SURFACE),
    support: support.member,
    clampPositions: STILE_OFFSETS.map((offset) => toWorld(block, support.u, v + offset, z)),
    trapdoor: { bounds, climberPosition },
  });
  assembler.addPart({
    code: ITEMS.trapdoor.code,
    role: 'gate',
    shape: bounds,
    faceIndex: block.faceIndex,
    lift: flight.toLift,
  });
}

/** Returns the line that an outside ladder's gate hangs from, and the u coordinate of its post if it needs one. */
export function locateGate({ cell, stackIndex }: Flight): { line: number; hinge: number; post: number | null } {
  const isAtRight = stackIndex % 2 === 0;
  const line = isAtRight ? cell.bay + 1 : cell.bay;
  const hinge = cell.block.lineOffsets[line];
  const post = hinge + (isAtRight ? -GATE_WIDTH : GATE_WIDTH);
  return { line, hinge, post: cell.front.length < MIN_BAY_WITH_GATE_POST ? null : post };
}

export function addOutsideLadder(assembler: TubeAssembler, flight: Flight): void {
  const { block, bay, row, front } = flight.cell;
  const z = assembler.lattice.levels[flight.toLift];
  const v = block.rowOffsets[row];
  const { line, hinge, post } = locateGate(flight);
  const latch = post ?? block.lineOffsets[line === bay ? bay + 1 : bay];
  const u = Math.round((hinge + latch) / 2);
  const footZ = getFootZ(assembler.lattice, flight);
  const run = Math.round((z + DECK_SURFACE - footZ) / LADDER_SLOPE);
  addLadder(assembler, {
    flight,
    foot: toWorld(block, u, v - TUBE_DIAMETER - run, footZ),
    head: toWorld(block, u, v - TUBE_DIAMETER, z + DECK_SURFACE),
    support: assembler.getHorizontal(front, z),
    clampPositions: STILE_OFFSETS.map((offset) => toWorld(block, u + offset, v - TUBE_RADIUS, z)),
  });
  const shape = toWorldBox(
    block,
    hinge,
    v - TUBE_RADIUS,
    z + DECK_SURFACE,
    latch,
    v + TUBE_RADIUS,
    z + TOP_RAIL_HEIGHT,
  );
  assembler.addPart({ code: ITEMS.gate.code, role: 'gate', shape, faceIndex: block.faceIndex, lift: flight.toLift });
}
