import { createPoint, getDirection, reverseInPlan } from '../geometry';
import { getProtection, type Protection } from '../layout/edgeProtection';
import {
  getLastLift,
  getOutwardNormal,
  toWorld,
  type Edge,
  type Flight,
  type Frame,
  type LatticeLeg,
} from '../layout/lattice';
import type { Point2 } from '../model';
import { findRuns, flatten, getLast, type Run } from '../sequences';
import { getInsideReach, MID_RAIL_HEIGHT, MIN_TUBE_OVERHANG, TOP_RAIL_HEIGHT } from './dimensions';
import { locateGate } from './ladders';
import { LIMITS } from './limits';
import { addBrickGuards, addToeBoards, type Barrier, type Post } from './toeBoards';
import type { Member, Overhang, TubeAssembler } from './TubeAssembler';

/** How far a rail or toe board may project into a walkway or gateway. */
const MAX_WALKWAY_PROJECTION = 150;

/** The part of an edge between two posts. A gate post divides its edge into two spans. */
interface Span {
  edge: Edge;
  start: Post;
  end: Post;
  protection: Protection;
}

function getLegPost(assembler: TubeAssembler, leg: LatticeLeg): Post {
  return { x: leg.x, y: leg.y, member: assembler.standards[leg.index] };
}

/** Adds a short upright, coupled to `support`, that carries rails where there is no standard. */
export function addPost(
  assembler: TubeAssembler,
  position: Point2,
  support: Member,
  faceIndex: number,
  lift: number,
): Member {
  const [z, nextZ = Infinity] = assembler.lattice.levels.slice(lift, lift + 2);
  const nodes = [createPoint(position, z), createPoint(position, z + TOP_RAIL_HEIGHT)];
  const startOverhang = { max: MAX_WALKWAY_PROJECTION };
  const endOverhang = { max: nextZ - nodes[1].z - startOverhang.max };
  return assembler.addCoupledMember(
    { role: 'guardrail', faceIndex, lift, nodes, startOverhang, endOverhang },
    'double',
    [support],
  );
}

export function addRail(assembler: TubeAssembler, barrier: Barrier, height: number, neighbours: Member[]): Member {
  const { posts, faceIndex, lift, startOverhang, endOverhang } = barrier;
  const z = assembler.lattice.levels[lift] + height;
  const nodes = posts.map(({ x, y }) => ({ x, y, z }));
  return assembler.addCoupledMember(
    { role: 'guardrail', faceIndex, lift, nodes, startOverhang, endOverhang, neighbours },
    'double',
    posts.map((post) => post.member),
  );
}

/** Under a short lift, that lift's ledger or transom is at rail height, and replaces the rail of an unboarded lift. */
function getSpanProtection({ params, lattice: { levels } }: TubeAssembler, edge: Edge, lift: number): Protection {
  const protection = getProtection(edge, lift, params);
  const isUnderShortLift = lift < edge.lastLift && levels[lift + 1] - levels[lift] < LIMITS.liftAboveDeck.value;
  return protection === 'rail' && isUnderShortLift ? 'none' : protection;
}

function createSpans(assembler: TubeAssembler, edge: Edge, lift: number, gateFlights: readonly Flight[]): Span[] {
  const start = getLegPost(assembler, edge.start);
  const end = getLegPost(assembler, edge.end);
  const flight = gateFlights.find(({ cell, toLift }) => cell.front === edge && toLift === lift);
  if (!flight) return [{ edge, start, end, protection: getSpanProtection(assembler, edge, lift) }];

  const gate = locateGate(flight);
  if (gate.post === null) return [{ edge, start, end, protection: 'none' }];
  const { block, row } = flight.cell;
  const position = toWorld(block, gate.post, block.rowOffsets[row], 0);
  const ledger = assembler.getHorizontal(edge, assembler.lattice.levels[lift]);
  const post = { x: position.x, y: position.y, member: addPost(assembler, position, ledger, block.faceIndex, lift) };
  const isHingedAtStart = block.legs[gate.line][row] === edge.start;
  return [
    { edge, start, end: post, protection: isHingedAtStart ? 'none' : 'full' },
    { edge, start: post, end, protection: isHingedAtStart ? 'full' : 'none' },
  ];
}

/** Returns the limits on the overhang past `post`, an end of `span`, over `nextSpan` if the frame continues. */
function getOverhang(
  assembler: TubeAssembler,
  lift: number,
  span: Span,
  post: Post,
  nextSpan?: Span,
): Required<Overhang> {
  const { params, lattice } = assembler;
  if (nextSpan) {
    const isWalkway = nextSpan.edge.cells.some((cell) => cell.deckedLifts.has(lift));
    return { min: MIN_TUBE_OVERHANG, max: isWalkway ? MAX_WALKWAY_PROJECTION : nextSpan.edge.length / 2 };
  }
  const reach = getInsideReach(params);
  if (reach === 0 || span.protection !== 'full') return { min: MIN_TUBE_OVERHANG, max: Infinity };

  // A stop end that points at the wall also closes the end of the inside boards.
  const origin = createPoint(post, lattice.levels[lift]);
  const direction = getDirection(createPoint(post === span.start ? span.end : span.start, origin.z), origin);
  const pointsAtWall = assembler.getClearance(origin, direction) <= reach + params.wallGap;
  return { min: pointsAtWall ? reach : MIN_TUBE_OVERHANG, max: Infinity };
}

/** Returns the horizontal unit vector from `edge` towards its deck at `lift`. */
function getDeckSide(edge: Edge, lift: number): Point2 {
  const deckedCell = edge.cells.find((cell) => cell.deckedLifts.has(lift));
  return reverseInPlan(getOutwardNormal(edge, deckedCell));
}

function protectLift(assembler: TubeAssembler, frame: Frame, lift: number, gateFlights: readonly Flight[]): void {
  const spans = flatten(frame.edges.map((edge) => createSpans(assembler, edge, lift, gateFlights)));
  const createBarrier = ({ items, firstIndex, lastIndex }: Run<Span>): Barrier => ({
    faceIndex: frame.faceIndex,
    lift,
    posts: [...items.map((span) => span.start), getLast(items).end],
    startOverhang: getOverhang(assembler, lift, items[0], items[0].start, spans[firstIndex - 1]),
    endOverhang: getOverhang(assembler, lift, getLast(items), getLast(items).end, spans[lastIndex + 1]),
  });

  const topRails = findRuns(spans, (span) => span.protection !== 'none').map((run) =>
    addRail(assembler, createBarrier(run), TOP_RAIL_HEIGHT, []),
  );
  for (const run of findRuns(spans, (span) => span.protection === 'full')) {
    const barrier = createBarrier(run);
    addRail(assembler, barrier, MID_RAIL_HEIGHT, topRails);
    const deckSide = getDeckSide(run.items[0].edge, lift);
    addToeBoards(assembler, barrier, deckSide);
    const isOpenToAir = run.items.some(({ edge }) => lift > (edge.wall?.lastLift ?? 0));
    if (assembler.params.brickGuards && isOpenToAir) addBrickGuards(assembler, barrier, deckSide);
  }
}

export function addEdgeProtection(assembler: TubeAssembler): void {
  const { lattice, params } = assembler;
  const gateFlights = lattice.flights.filter((flight) => flight.isOutside);
  for (const frame of lattice.frames) {
    const lastLift = getLastLift(frame.edges);
    for (let lift = 1; lift <= lastLift; lift += 1) {
      const isOpen = frame.edges.some((edge) => getProtection(edge, lift, params) !== 'none');
      if (isOpen) protectLift(assembler, frame, lift, gateFlights);
    }
  }
}
