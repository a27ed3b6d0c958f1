/** Edge protection and ground: the rules that every type and system shares. */
import { getProtection } from '../layout/edgeProtection';
import { getHighestGroundZ, getLowestGroundZ, type Edge } from '../layout/lattice';
import { OPTION_LABELS } from '../options';
import { getMax, getMin } from '../sequences';
import type { BuiltScaffold } from '../system';
import { SHARED_LIMITS, SOURCES } from './limits';
import { findMembers, findParts, getOutcome, type Finding } from './result';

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

/** Measures each cell's steepest gradient, combining its falls along and across. A well between two legs is a fall. */
export function checkGroundSlope({ lattice }: BuiltScaffold): Finding {
  const getGradient = (edge: Edge): number => (getHighestGroundZ(edge) - getLowestGroundZ(edge)) / edge.length;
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
