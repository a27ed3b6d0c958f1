import { createPoint, reverseInPlan } from '../geometry';
import { getOutwardNormal, isAtReentrantCorner, type Cell, type Edge, type LatticeLeg } from '../layout/lattice';
import type { Point2 } from '../model';
import type { ScaffoldParams } from '../params';
import type { Assembly } from '../system';
import { BRACKETS, ITEMS } from './catalogue';
import type { LayherAssembler } from './LayherAssembler';
import { reliesOnWall } from './panels';
import { hasCatchWall } from './roofCatch';
import { BRACKET_STRUT_DROP, BRACKET_WIDTHS, CATCH_WALL_HEIGHT, FULL_LIFT_HEIGHT, TOP_RAIL_HEIGHT } from './sizes';
import type { Level, Panel, Span } from './structure';

const AXIS_DIRECTIONS = { x: { x: 1, y: 0 }, y: { x: 0, y: 1 } };

interface BracketPlan extends Level {
  edge: Edge;
  outward: Point2;
  width: number;
}

function listBracketLifts(cell: Cell, selection: ScaffoldParams['insideBracketLifts']): number[] {
  if (selection === 'top') return [cell.lastLift];
  return [...cell.boardedLifts].filter((lift) => selection === 'all' || selection.includes(lift));
}

/** The brace of a wide bracket reaches one full lift down, so it fits no other lift height. */
function addBracket(assembler: LayherAssembler, leg: LatticeLeg, plan: BracketPlan): Span {
  const { outward, width, z, lift, faceIndex } = plan;
  const tip = { x: leg.x + outward.x * width, y: leg.y + outward.y * width, z };
  const span = assembler.getSpan(assembler.getUpright(leg), assembler.addUpright(tip, faceIndex, z, lift));
  const partIndex = assembler.addMember(BRACKETS, 'bracket', span, plan);
  assembler.addDetail(partIndex, 'bracket', {
    kind: 'tube',
    start: createPoint(leg, z - BRACKET_STRUT_DROP),
    end: tip,
  });

  const lowerZ = assembler.lattice.levels[lift - 1];
  const isBraced = width === BRACKET_WIDTHS.wide && z - lowerZ === FULL_LIFT_HEIGHT;
  if (isBraced) assembler.addTube(ITEMS.bracketBrace, 'ledgerBrace', createPoint(leg, lowerZ), tip, plan);
  assembler.assembly.brackets.push({ leg, lift, width, isBraced, partIndex });
  return span;
}

/** Bracket decks would run into one another at a re-entrant corner, and into a stairtower on the same legs. */
function hasRoomForBrackets({ assembly }: LayherAssembler, edge: Edge): boolean {
  const isStairtowerLeg = (leg: LatticeLeg): boolean =>
    assembly.stairtowerCells.some(({ front }) => front.start === leg || front.end === leg);
  const isLongSide = edge.cells.length === 1 && edge.kind === 'ledger';
  return isLongSide && !isAtReentrantCorner(edge) && ![edge.start, edge.end].some(isStairtowerLeg);
}

function listBracketPlans(assembler: LayherAssembler): BracketPlan[] {
  const { params, lattice } = assembler;
  return lattice.frames.flatMap(({ edges, faceIndex }) =>
    edges.flatMap((edge) => {
      const width = BRACKET_WIDTHS[edge.wall ? params.insideBrackets : params.outsideBrackets];
      if (width === 0 || !hasRoomForBrackets(assembler, edge)) return [];
      const lifts = listBracketLifts(edge.cells[0], edge.wall ? params.insideBracketLifts : params.outsideBracketLifts);
      const outward = getOutwardNormal(edge);
      return lifts.map((lift) => ({ edge, outward, width, lift, faceIndex, z: lattice.levels[lift] }));
    }),
  );
}

/** True if posts that rise `postHeight` from the brackets of `lower` would pass through a bracket of `upper`. */
function blocksPosts({ edge, z }: BracketPlan, lower: BracketPlan, postHeight: number): boolean {
  return (
    z > lower.z &&
    z <= lower.z + postHeight &&
    edge.axis === lower.edge.axis &&
    [edge.start, edge.end].some((leg) => leg.edges.includes(lower.edge))
  );
}

function omitAboveCatchWalls(assembler: LayherAssembler, plans: BracketPlan[]): BracketPlan[] {
  const catchPlans = plans.filter((plan) => !plan.edge.wall && hasCatchWall(assembler, plan));
  if (catchPlans.length === 0) return plans;
  return plans.filter((plan) => !catchPlans.some((lower) => blocksPosts(plan, lower, CATCH_WALL_HEIGHT)));
}

/** Under a 1.0 m lift, the brackets above leave no room for guardrail posts. */
function omitUnderShortLifts({ lattice: { levels } }: LayherAssembler, plans: BracketPlan[]): BracketPlan[] {
  const isUnderShortLift = ({ lift, z }: BracketPlan): boolean => levels[lift + 1] - z <= TOP_RAIL_HEIGHT;
  return plans.filter(
    (plan) => !isUnderShortLift(plan) || !plans.some((upper) => blocksPosts(upper, plan, TOP_RAIL_HEIGHT)),
  );
}

/** Returns the width of the brackets built on each side, or 0 if it has none. */
export function measureBracketWidths({ bracketDecks }: Assembly): { inside: number; outside: number } {
  const measureSide = (isInside: boolean): number =>
    bracketDecks.find(({ edge }) => (edge.wall !== null) === isInside)?.width ?? 0;
  return { inside: measureSide(true), outside: measureSide(false) };
}

/** Adds the brackets and returns their panels. A panel's `back` is on the standards and its `front` on the tips. */
export function addBrackets(assembler: LayherAssembler): Panel[] {
  const brackets = new Map<string, Span>();
  const getBracket = (leg: LatticeLeg, plan: BracketPlan): Span => {
    const key = `${leg.index},${plan.edge.axis},${plan.lift}`;
    const span = brackets.get(key) ?? addBracket(assembler, leg, plan);
    brackets.set(key, span);
    return span;
  };
  const plans = omitUnderShortLifts(assembler, omitAboveCatchWalls(assembler, listBracketPlans(assembler)));
  return plans.map((plan): Panel => {
    const { edge, outward, width, z, lift, faceIndex } = plan;
    const left = getBracket(edge.start, plan);
    const right = getBracket(edge.end, plan);
    const front = assembler.getSpan(left.end, right.end);
    const back = assembler.getEdgeSpan(edge);
    const origin = createPoint(left.end, 0);
    const bay = {
      origin,
      direction: AXIS_DIRECTIONS[edge.axis],
      inward: reverseInPlan(outward),
      front,
      back,
      left,
      right,
    };
    assembler.assembly.bracketDecks.push({ edge, lift, width });
    const openSides = reliesOnWall(edge, lift, assembler.params) ? [front] : [];
    return { kind: 'bracket', bay, cell: edge.cells[0], z, lift, faceIndex, openSides };
  });
}
