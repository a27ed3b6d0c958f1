import type { Point2 } from '../model';
import { getLast, listIntegers } from '../sequences';
import { listSides, toWorld, type Block, type Cell, type Edge, type Frame, type LatticeLeg } from './lattice';

export interface BlockPlan extends Omit<Block, 'legs' | 'cells' | 'faceIndex'> {
  firstLineNumber: number;
  getBaseZ: (u: number, v: number, label: string) => number;
}

/** Returns A to Z, then AA, AB and so on. */
export function formatRowLabel(row: number): string {
  const letter = String.fromCharCode(65 + (row % 26));
  return row < 26 ? letter : formatRowLabel(Math.floor(row / 26) - 1) + letter;
}

/** Creates blocks whose coincident legs and edges are shared, so a corner has no doubled standard. */
export class LatticeBuilder {
  readonly blocks: Block[] = [];
  readonly cells: Cell[] = [];
  readonly legs = new Map<string, LatticeLeg>();
  readonly edges: Edge[] = [];

  addBlock(plan: BlockPlan): Block {
    const { firstLineNumber, getBaseZ } = plan;
    const block: Block = { faceIndex: this.blocks.length, legs: [], cells: [], ...plan };
    block.legs = plan.lineOffsets.map((u, line) =>
      plan.rowOffsets.map((v, row) => {
        const label = `${formatRowLabel(row)}${firstLineNumber + line}`;
        return this.addLeg(toWorld(block, u, v, 0), label, getBaseZ(u, v, label));
      }),
    );
    const rows = listIntegers(0, plan.rowOffsets.length - 2);
    block.cells = listIntegers(0, plan.lineOffsets.length - 2).map((bay) =>
      rows.map((row) => this.addCell(block, bay, row)),
    );
    this.blocks.push(block);
    return block;
  }

  private addLeg({ x, y }: Point2, label: string, baseZ: number): LatticeLeg {
    const key = `${x},${y}`;
    const index = this.legs.size;
    const faceIndex = this.blocks.length;
    const leg = this.legs.get(key) ?? { index, label, faceIndex, x, y, baseZ, lastLift: 0, edges: [] };
    this.legs.set(key, leg);
    return leg;
  }

  private addEdge(first: LatticeLeg, second: LatticeLeg): Edge {
    const axis = first.y === second.y ? 'x' : 'y';
    const start = first[axis] < second[axis] ? first : second;
    const end = start === first ? second : first;
    const existing = start.edges.find((edge) => edge.end === end);
    if (existing) return existing;
    const edge: Edge = {
      index: this.edges.length,
      kind: 'transom',
      axis,
      start,
      end,
      length: end[axis] - start[axis],
      cells: [],
      firstLift: 1,
      lastLift: 0,
      footLevels: [],
      stepPoints: [],
      wall: null,
      isOverPlant: false,
    };
    this.edges.push(edge);
    start.edges.push(edge);
    end.edges.push(edge);
    return edge;
  }

  private addCell(block: Block, bay: number, row: number): Cell {
    const frontLeft = block.legs[bay][row];
    const backLeft = block.legs[bay][row + 1];
    const frontRight = block.legs[bay + 1][row];
    const backRight = block.legs[bay + 1][row + 1];
    const cell: Cell = {
      block,
      bay,
      row,
      isCorner: bay === block.bayCount,
      legs: [frontLeft, frontRight, backRight, backLeft],
      front: this.addEdge(frontLeft, frontRight),
      back: this.addEdge(backLeft, backRight),
      left: this.addEdge(frontLeft, backLeft),
      right: this.addEdge(frontRight, backRight),
      firstLift: 1,
      lastLift: 0,
      boardedLifts: new Set(),
      deckedLifts: new Set(),
    };
    for (const edge of listSides(cell)) {
      edge.cells.push(cell);
      if (cell.isCorner || edge === cell.front || edge === cell.back) edge.kind = 'ledger';
    }
    this.cells.push(cell);
    return cell;
  }
}

export function findFrames(edges: readonly Edge[]): Frame[] {
  const findNext = ({ end, axis }: Edge): Edge | undefined =>
    end.edges.find((other) => other.axis === axis && other.start === end);
  const isFirst = ({ start, axis }: Edge): boolean =>
    !start.edges.some((other) => other.axis === axis && other.end === start);

  return edges.filter(isFirst).map((first) => {
    const chain = [first];
    for (let next = findNext(first); next; next = findNext(getLast(chain))) chain.push(next);
    const straightEdge = chain.find((edge) => !edge.cells.some((cell) => cell.isCorner)) ?? first;
    return { faceIndex: straightEdge.cells[0].block.faceIndex, edges: chain };
  });
}
