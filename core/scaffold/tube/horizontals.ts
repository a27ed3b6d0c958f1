/** Ledgers and main transoms. */
import { createPoint } from '../geometry';
import {
  getLastLift,
  getOppositeSide,
  hasLift,
  isInternalLeg,
  listLegs,
  mergeFootLevels,
  type Cell,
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

/** How far board transoms lie beyond `leg` at `lift`. The ledger of `edge` must extend to carry them. */
interface LedgerReach {
  leg: LatticeLeg;
  lift: number;
  reach: number;
}

/** Indexed by `Edge.index`. */
type LedgerReaches = (LedgerReach[] | undefined)[];

function measureLedgerReaches(decks: readonly DeckPlan[]): LedgerReaches {
  const reaches: LedgerReaches = [];
  const addReach = ({ block, row, front, back }: Cell, line: number, lift: number, reach: number): void => {
    if (reach <= 0) return;
    (reaches[front.index] ??= []).push({ leg: block.legs[line][row], lift, reach });
    (reaches[back.index] ??= []).push({ leg: block.legs[line][row + 1], lift, reach });
  };
  for (const { block, lift, rows, supports } of decks) {
    for (const cells of rows) {
      const first = cells[0];
      const last = getLast(cells);
      addReach(first, first.bay, lift, block.lineOffsets[first.bay] - supports[0]);
      addReach(last, last.bay + 1, lift, getLast(supports) - block.lineOffsets[last.bay + 1]);
    }
  }
  return reaches;
}

function getMinOverhang(reaches: LedgerReaches, edge: Edge, leg: LatticeLeg, lift: number): number {
  const matches = reaches[edge.index]?.filter((entry) => entry.leg === leg && entry.lift === lift);
  return MIN_TUBE_OVERHANG + (matches ? getMax(matches.map(({ reach }) => reach)) : 0);
}

/** Returns the members already added below `edge` and across its cells. */
function listNeighbourMembers(assembler: TubeAssembler, edge: Edge, lift: number, z: number): Member[] {
  const members = edge.cells.map((cell) => assembler.findHorizontal(getOppositeSide(cell, edge), z));
  members.push(assembler.findHorizontal(edge, assembler.lattice.levels[lift - 1]));
  return members.filter((member) => member !== undefined);
}

function getHalfGap(before: Run<Edge> | undefined, after: Run<Edge> | undefined): number {
  if (!before || !after) return Infinity;
  const { axis, start } = after.items[0];
  return (start[axis] - getLast(before.items).end[axis]) / 2;
}

/** Adds one member for each of `runs`, on doubles to the standards. A transom passes under the ledgers. */
function addLevel(
  assembler: TubeAssembler,
  { faceIndex }: Frame,
  runs: readonly Run<Edge>[],
  { lift, z }: { lift: number; z: number },
  reaches: LedgerReaches,
): void {
  runs.forEach((run, index) => {
    const edges = run.items;
    const { kind } = edges[0];
    const memberZ = kind === 'ledger' ? z : z - TUBE_DIAMETER;
    const legs = listLegs(edges);
    const firstLeg = legs[0];
    const lastLeg = getLast(legs);
    const previousRun = index > 0 ? runs[index - 1] : undefined;
    const member = assembler.addCoupledMember(
      {
        role: kind,
        faceIndex,
        lift,
        nodes: legs.map(({ x, y }) => ({ x, y, z: memberZ })),
        startOverhang: { min: getMinOverhang(reaches, edges[0], firstLeg, lift), max: getHalfGap(previousRun, run) },
        endOverhang: {
          min: getMinOverhang(reaches, getLast(edges), lastLeg, lift),
          max: getHalfGap(run, runs[index + 1]),
        },
        endLegs: [firstLeg, lastLeg],
        neighbours: listNeighbourMembers(assembler, edges[edges.length >> 1], lift, z),
      },
      'double',
      legs.map((leg) => assembler.standards[leg.index]),
    );
    edges.forEach((edge) => assembler.setHorizontal(edge, z, member));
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
    const lastLift = getLastLift(frame.edges);
    for (let lift = 1; lift <= lastLift; lift += 1) {
      const runs = findRuns(frame.edges, (edge) => hasLift(edge, lift));
      addLevel(assembler, frame, runs, { lift, z: lattice.levels[lift] }, reaches);
    }
  }
  for (const frame of lattice.frames.filter(liesOnLedgers)) addUnboardedTransoms(assembler, frame);
  if (params.checkCouplers) addCheckCouplers(assembler);
}
