/** Ledgers and main transoms. */
import { createPoint } from '../geometry';
import {
  hasLift,
  isInternalLeg,
  listLegs,
  listSides,
  mergeFootLevels,
  type Edge,
  type Frame,
  type LatticeLeg,
} from '../layout/lattice';
import { TUBE_DIAMETER } from '../model';
import { findRuns, getLast, getMax, type Run } from '../sequences';
import { ITEMS } from './catalogue';
import type { DeckPlan } from './deckPlan';
import { MIN_TUBE_OVERHANG } from './dimensions';
import { findPartIndex, type Member, type TubeAssembler } from './TubeAssembler';

const CHECK_COUPLER_DROP = 110;

/** How far board transoms lie beyond a leg, keyed by `getReachKey`. The ledger must extend to carry them. */
type LedgerReaches = Map<string, number>;

function getReachKey(edge: Edge, leg: LatticeLeg, lift: number): string {
  return `${edge.index},${leg.index},${lift}`;
}

function measureLedgerReaches(decks: readonly DeckPlan[]): LedgerReaches {
  const reaches: LedgerReaches = new Map();
  for (const { block, lift, rows, supports } of decks) {
    for (const cells of rows) {
      const first = cells[0];
      const last = getLast(cells);
      const ends = [
        { cell: first, line: first.bay, reach: block.lineOffsets[first.bay] - supports[0] },
        { cell: last, line: last.bay + 1, reach: getLast(supports) - block.lineOffsets[last.bay + 1] },
      ];
      for (const { cell, line, reach } of ends.filter((end) => end.reach > 0)) {
        const [frontLeg, backLeg] = block.legs[line].slice(cell.row, cell.row + 2);
        for (const key of [getReachKey(cell.front, frontLeg, lift), getReachKey(cell.back, backLeg, lift)]) {
          reaches.set(key, Math.max(reach, reaches.get(key) ?? 0));
        }
      }
    }
  }
  return reaches;
}

/** Returns the members already added below `edge` and across its cells. */
function listNeighbourMembers(assembler: TubeAssembler, edge: Edge, lift: number, z: number): Member[] {
  const parallelEdges = edge.cells.flatMap(listSides).filter((side) => side.axis === edge.axis);
  return [
    ...parallelEdges.map((side) => assembler.findHorizontal(side, z)),
    assembler.findHorizontal(edge, assembler.lattice.levels[lift - 1]),
  ].filter((member) => member !== undefined);
}

function recordMember(assembler: TubeAssembler, edge: Edge, z: number, member: Member): void {
  const { memberIndexes } = assembler.assembly;
  const indexes = memberIndexes.get(edge) ?? [];
  indexes.push(findPartIndex(member, createPoint(edge.start, z)), findPartIndex(member, createPoint(edge.end, z)));
  memberIndexes.set(edge, indexes);
  assembler.setHorizontal(edge, z, member);
}

/** Adds one member for each of `runs`, on doubles to the standards. A transom passes under the ledgers. */
function addLevel(
  assembler: TubeAssembler,
  { faceIndex }: Frame,
  runs: readonly Run<Edge>[],
  { lift, z }: { lift: number; z: number },
  reaches: LedgerReaches,
): void {
  const getHalfGap = (before?: Run<Edge>, after?: Run<Edge>): number => {
    if (!before || !after) return Infinity;
    const { axis, start } = after.items[0];
    return (start[axis] - getLast(before.items).end[axis]) / 2;
  };
  const getMinOverhang = (edge: Edge, leg: LatticeLeg): number =>
    MIN_TUBE_OVERHANG + (reaches.get(getReachKey(edge, leg, lift)) ?? 0);

  runs.forEach((run, index) => {
    const edges = run.items;
    const { kind } = edges[0];
    const legs = listLegs(edges);
    const member = assembler.addCoupledMember(
      {
        role: kind,
        faceIndex,
        lift,
        nodes: legs.map((leg) => createPoint(leg, kind === 'ledger' ? z : z - TUBE_DIAMETER)),
        startOverhang: { min: getMinOverhang(edges[0], legs[0]), max: getHalfGap(runs[index - 1], run) },
        endOverhang: { min: getMinOverhang(getLast(edges), getLast(legs)), max: getHalfGap(run, runs[index + 1]) },
        endLegs: [legs[0], getLast(legs)],
        neighbours: listNeighbourMembers(assembler, edges[edges.length >> 1], lift, z),
      },
      'double',
      legs.map((leg) => assembler.standards[leg.index]),
    );
    for (const edge of edges) recordMember(assembler, edge, z, member);
  });
}

/** An independent's transoms lie on the ledgers, on singles. Those under a deck are added with the deck. */
function addUnboardedTransoms(assembler: TubeAssembler, { faceIndex, edges: [edge] }: Frame): void {
  for (let lift = edge.firstLift; lift <= edge.lastLift; lift += 1) {
    if (edge.cells.some((cell) => cell.deckedLifts.has(lift))) continue;
    const z = assembler.lattice.levels[lift];
    const [cell] = edge.cells.filter((candidate) => hasLift(candidate, lift));
    const legs = cell.block.legs[edge === cell.left ? cell.bay : cell.bay + 1];
    const nodes = legs.map((leg) => createPoint(leg, z + TUBE_DIAMETER));
    const ledgers = [assembler.getHorizontal(cell.front, z), assembler.getHorizontal(cell.back, z)];
    assembler.addCoupledMember({ role: 'transom', faceIndex, lift, nodes }, 'single', ledgers);
  }
}

/** An internal leg carries a whole bay of deck, which can slip one class A coupler. */
function addCheckCouplers(assembler: TubeAssembler): void {
  const { lattice, assembly, standards } = assembler;
  for (const leg of lattice.legs.filter(isInternalLeg)) {
    const cells = leg.edges.flatMap((edge) => edge.cells);
    for (const lift of cells[0].boardedLifts) {
      if (!cells.every((cell) => cell.boardedLifts.has(lift))) continue;
      const position = createPoint(leg, lattice.levels[lift] - CHECK_COUPLER_DROP);
      assembler.addFitting(ITEMS.double.code, position, [findPartIndex(standards[leg.index], position)]);
      assembly.legsWithCheckCouplers.add(leg);
    }
  }
}

export function addHorizontals(assembler: TubeAssembler, decks: readonly DeckPlan[]): void {
  const { lattice, params, type } = assembler;
  const reaches = measureLedgerReaches(decks);
  const liesOnLedgers = (frame: Frame): boolean => type === 'independent' && frame.edges[0].kind === 'transom';

  for (const frame of lattice.frames) {
    for (const z of mergeFootLevels(frame.edges)) {
      const runs = findRuns(frame.edges, (edge) => edge.footLevels.includes(z));
      addLevel(assembler, frame, runs, { lift: 0, z }, reaches);
    }
    if (liesOnLedgers(frame)) continue;
    const lastLift = getMax(frame.edges.map((edge) => edge.lastLift));
    for (let lift = 1; lift <= lastLift; lift += 1) {
      const runs = findRuns(frame.edges, (edge) => hasLift(edge, lift));
      addLevel(assembler, frame, runs, { lift, z: lattice.levels[lift] }, reaches);
    }
  }
  for (const frame of lattice.frames.filter(liesOnLedgers)) addUnboardedTransoms(assembler, frame);
  if (params.checkCouplers) addCheckCouplers(assembler);
}
