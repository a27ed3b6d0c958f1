/** Edge protection, access and ground: the rules that every type and system shares. */
import { formatMetres } from '../format';
import { castRay, getDirection, getDistance } from '../geometry';
import { getProtection } from '../layout/edgeProtection';
import type { Edge } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import type { Part, Solid } from '../model';
import { OPTION_LABELS } from '../options';
import { getMax, getMin } from '../sequences';
import type { BuiltScaffold } from '../system';
import { SHARED_LIMITS, SOURCES } from './limits';
import { compareToMax, findMembers, findParts, getOutcome, type Finding } from './result';

/** Builders protect every edge that does not face a wall, so only the gap to a wall can break this rule. */
export function checkEdgeProtection(scaffold: BuiltScaffold): Finding[] {
  const { params, lattice, assembly } = scaffold;
  const wallEdges = lattice.edges.filter((edge) => edge.wall !== null);
  if (wallEdges.length === 0) return [];

  const { value: maxGap, source } = SHARED_LIMITS.wallGap;
  const getGap = (edge: Edge): number => edge.wall?.gap ?? 0;
  // Rails on the inner standards do not protect inside boards, which lie beyond them.
  const hasInsideBoards = assembly.decks.some((deck) => deck.insideBoardCount > 0);
  const isUnprotected = (edge: Edge): boolean =>
    hasInsideBoards || [...edge.cells[0].deckedLifts].some((lift) => getProtection(edge, lift, params) !== 'full');
  const openEdges = wallEdges.filter((edge) => getGap(edge) > maxGap && isUnprotected(edge));
  const gap = getMax(wallEdges.map(getGap));
  const finding: Finding = {
    rule: 'edgeProtection',
    title: 'Edge protection',
    outcome: getOutcome(openEdges.length === 0),
    drawn: `${gap} mm to the wall${params.insideGuardrails ? ', inside rails' : ''}`,
    limit: `${maxGap} mm, or inside rails`,
    source,
    passMessage: `Double rails and toe boards · ${gap > maxGap ? 'inside too' : `${gap} mm to the wall, limit ${maxGap} mm`}`,
    problem: hasInsideBoards
      ? `The inside boards stop ${gap} mm from the wall. The limit is ${maxGap} mm.`
      : `The deck is ${gap} mm from the wall. Over ${maxGap} mm it needs guardrails and a toe board on that side.`,
    getFault: () => ({
      partIndexes: findMembers(scaffold, openEdges),
      remedies: [
        {
          label: hasInsideBoards ? 'Swap inside boards for rails' : 'Add inside guardrails',
          changes: { insideGuardrails: true, insideBoards: 0 },
        },
        { label: `Close the gap to ${maxGap} mm`, changes: { wallGap: maxGap } },
      ],
    }),
  };
  return [finding];
}

function runsIntoSolid({ shape }: Part, solids: readonly Solid[]): boolean {
  if (shape.kind !== 'ladder') return false;
  const obstacles = solids.filter((solid) => solid.kind !== 'roof');
  return castRay(shape.start, getDirection(shape.start, shape.end), obstacles) < getDistance(shape.start, shape.end);
}

/** Returns what is to confirm about ladders that are within their height limit, if anything. */
function describeLadderProblem({
  lattice: { plant, solids },
  assembly: { ladders, parts },
}: BuiltScaffold): string | null {
  const footCells = ladders.filter(({ flight }) => flight.fromLift === 0).map(({ flight }) => flight.cell);
  if (plant && footCells.some(({ legs }) => crossesPlant(plant, legs[0], legs[2]))) {
    return 'The plant is in the way of the lowest ladder. Confirm from the design how the platform is reached.';
  }
  if (ladders.some((ladder) => ladder.slope > SHARED_LIMITS.ladderSlope.value)) {
    return 'The ladder bay is too short for a slope of 4 up to 1 out. Add landings, or use a longer bay.';
  }
  if (ladders.some((ladder) => runsIntoSolid(parts[ladder.partIndex], solids))) {
    return `A ladder runs into the ${plant ? 'plant' : 'wall'}. Confirm that one fits, with its handhold above the landing.`;
  }
  return null;
}

export function checkAccess(scaffold: BuiltScaffold): Finding {
  const { ladders } = scaffold.assembly;
  const isOutside = ladders.some((ladder) => ladder.flight.isOutside);
  const limit = isOutside ? SHARED_LIMITS.outsideLadderHeight : SHARED_LIMITS.landingSpacing;
  const rise = getMax(ladders.map((ladder) => ladder.rise));
  const landingEveryLifts = Math.min(scaffold.params.landingEveryLifts, 2);
  const insideLadders = { access: 'insideLadder', landingEveryLifts } as const;
  const finding: Finding = {
    rule: 'access',
    title: 'Access',
    ...compareToMax(rise, limit, formatMetres),
    passMessage: `Longest climb ${formatMetres(rise)} · limit ${formatMetres(limit.value)}`,
    problem: `${isOutside ? 'The outside ladder' : 'A ladder'} climbs ${formatMetres(rise)} without a landing. The limit is ${formatMetres(limit.value)}.`,
    getFault: () => ({
      partIndexes: ladders.filter((ladder) => ladder.rise > limit.value).map((ladder) => ladder.partIndex),
      remedies: [
        { label: isOutside ? 'Use inside ladders' : 'Land every 2 lifts', changes: insideLadders },
        !isOutside && { label: 'Land at every lift', changes: { landingEveryLifts: 1 } },
      ],
    }),
  };
  if (ladders.length === 0) {
    return {
      ...finding,
      outcome: 'fail',
      drawn: 'None',
      limit: 'To every boarded lift',
      source: SOURCES.regulations,
      problem: 'There is no way up. Every boarded lift needs access.',
      getFault: () => ({
        partIndexes: findParts(scaffold, (part) => part.role === 'board'),
        remedies: [{ label: 'Add inside ladders', changes: insideLadders }],
      }),
    };
  }
  const problem = finding.outcome === 'fail' ? null : describeLadderProblem(scaffold);
  return problem === null ? finding : { ...finding, outcome: 'confirm', problem };
}

export function checkSoleBoards(scaffold: BuiltScaffold): Finding {
  const { groundType } = scaffold.params;
  const hasSoleBoards = scaffold.partGroups.some(({ parts }) => parts[0].role === 'soleBoard');
  const ground = OPTION_LABELS.groundType[groundType].toLowerCase();
  const drawn = `${hasSoleBoards ? 'Sole boards' : 'Base plates alone'} on ${ground}`;
  return {
    rule: 'soleBoards',
    title: 'Foundations',
    outcome: getOutcome(hasSoleBoards || groundType === 'concrete' || groundType === 'steel'),
    drawn,
    limit: 'Sole boards unless on concrete or steel',
    source: SOURCES.tg20Earlier,
    passMessage: drawn,
    problem: `Standards on ${ground} need sole boards.`,
    getFault: () => ({
      partIndexes: findParts(scaffold, (part) => part.role === 'basePlate'),
      remedies: [{ label: 'Add sole boards', changes: { soleBoards: true } }],
    }),
  };
}

/** Measures each cell's steepest gradient, combining its falls along and across. */
export function checkGroundSlope({ lattice }: BuiltScaffold): Finding {
  const getGradient = ({ start, end, length }: Edge): number => Math.abs(start.baseZ - end.baseZ) / length;
  const run = getMin(lattice.cells.map((cell) => 1 / Math.hypot(getGradient(cell.front), getGradient(cell.left))));
  const { value, source } = SHARED_LIMITS.groundSlope;
  const drawn = run === Infinity ? 'Level' : `1 in ${Math.floor(run * 10) / 10}`;
  return {
    rule: 'groundSlope',
    title: 'Ground slope',
    outcome: run >= value ? 'pass' : 'confirm',
    drawn,
    limit: `1 in ${value}`,
    source,
    problem: `The ground falls ${drawn} between standards, steeper than 1 in ${value}. Have an engineer confirm it.`,
  };
}
