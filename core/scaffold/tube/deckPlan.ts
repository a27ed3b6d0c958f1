/** Plans each deck's boards, ladder openings and supports in its block's local coordinates. */
import { createPoint, reverseDirection } from '../geometry';
import { listNeighbours, toWorld, type Block, type Cell } from '../layout/lattice';
import { accumulateOffsets, countAtMost, divideEvenly, findRuns, flatten, getLast, listIntegers } from '../sequences';
import { layBoards, layBoardsBeside, type BoardSpan } from './boardLengths';
import { planStrips, type Strip } from './deckStrips';
import { BOARD_OVERHANG, BOARD_WIDTH, getInsideReach, MIN_BOARD_LENGTH, TUBE_RADIUS } from './dimensions';
import { cutOpenings, type Opening } from './openings';
import type { TubeAssembler } from './TubeAssembler';

/** How far boards may run past the guardrail at a free end, to avoid a cut. */
const MAX_BOARD_PROJECTION = 600;

/** A rectangle of decked cells. */
export interface DeckArea {
  block: Block;
  lift: number;
  /** Indexed by row, then bay. */
  rows: Cell[][];
}

export interface DeckPlan extends DeckArea {
  mainStrips: Strip[];
  insideStrips: Strip[];
  /** The lines at which the inside boards end at an outside corner without continuing around it. */
  openInsideLines: number[];
  openings: Opening[];
  /** The u coordinates of the transoms under the boards, ascending. */
  supports: number[];
}

function findDeckAreas(block: Block, lift: number): DeckArea[] {
  const areas: DeckArea[] = [];
  for (let row = 0; row < block.rowOffsets.length - 1; row += 1) {
    const rowCells = block.cells.map((cells) => cells[row]);
    for (const { items } of findRuns(rowCells, (cell) => cell.deckedLifts.has(lift))) {
      const areaInFront = areas.find(({ rows }) => {
        const cells = getLast(rows);
        return cells[0].row === row - 1 && cells[0].bay === items[0].bay && cells.length === items.length;
      });
      if (areaInFront) areaInFront.rows.push(items);
      else areas.push({ block, lift, rows: [items] });
    }
  }
  return areas;
}

function hasWallBehind(cell: Cell, lift: number): boolean {
  return cell.deckedLifts.has(lift) && lift <= (cell.back.wall?.lastLift ?? 0);
}

function layMainBoards(assembler: TubeAssembler, { block, lift, rows }: DeckArea): BoardSpan[] {
  const { params, lattice, type } = assembler;
  const first = rows[0][0];
  const last = getLast(rows[0]);
  const start = block.lineOffsets[first.bay];
  const end = block.lineOffsets[last.bay + 1];
  // An independent's end transom is at the standards and also carries the boards.
  const overhang = type === 'independent' ? BOARD_OVERHANG.min : 0;

  const getSlack = (u: number, nextLine: number | undefined, isStart: boolean): number => {
    const direction = createPoint(block.direction, 0);
    const limit = Math.min(MAX_BOARD_PROJECTION, nextLine === undefined ? Infinity : Math.abs(nextLine - u) / 2);
    const clearances = rows.map(([{ row }]) => {
      const origin = toWorld(block, u, (block.rowOffsets[row] + block.rowOffsets[row + 1]) / 2, lattice.levels[lift]);
      return assembler.getClearance(origin, isStart ? reverseDirection(direction) : direction, limit);
    });
    return Math.max(0, Math.min(...clearances) - overhang);
  };

  const buttsCorner = first.bay === 0 && block.startCorner !== null;
  const reachesWall = last.isCorner && params.insideBoards > 0 && lift <= (last.right.wall?.lastLift ?? 0);
  return layBoards(
    start - (buttsCorner ? TUBE_RADIUS : overhang),
    end + (reachesWall ? getInsideReach(params) : overhang),
    buttsCorner ? 0 : getSlack(start, block.lineOffsets[first.bay - 1], true),
    reachesWall ? 0 : getSlack(end, block.lineOffsets[last.bay + 2], false),
  );
}

/** At an outside corner the inside boards of the first elevation fill the square, and those of the second butt them. */
function planInsideBoards(
  { params }: TubeAssembler,
  { block, lift, rows: [cells] }: DeckArea,
  mainBoards: BoardSpan[],
): Pick<DeckPlan, 'insideStrips' | 'openInsideLines'> {
  const openInsideLines: number[] = [];
  if (params.insideBoards === 0 || !hasWallBehind(cells[0], lift)) return { insideStrips: [], openInsideLines };
  const continuesAround = (corner: Cell): boolean => listNeighbours(corner).every((cell) => hasWallBehind(cell, lift));

  let start = mainBoards[0].start;
  let end = getLast(mainBoards).end;
  if (cells[0].bay === 0 && block.startCorner === 'outside') {
    const isContinuous = cells[0].left.cells.some((cell) => cell.isCorner && continuesAround(cell));
    start = block.lineOffsets[0] + (isContinuous ? getInsideReach(params) : 0);
    if (!isContinuous) openInsideLines.push(0);
  }
  if (getLast(cells).isCorner && block.endCorner === 'outside') {
    end = block.lineOffsets[block.bayCount];
    if (!continuesAround(getLast(cells))) openInsideLines.push(block.bayCount);
  }

  const boards = layBoardsBeside(mainBoards, start, Math.max(end, start + MIN_BOARD_LENGTH));
  const insideStrips = listIntegers(0, params.insideBoards - 1).map((index) => {
    const front = getLast(block.rowOffsets) + TUBE_RADIUS + index * BOARD_WIDTH;
    return { row: 0, front, back: front + BOARD_WIDTH, boards };
  });
  return { insideStrips, openInsideLines };
}

/** Returns the u coordinates at which an independent's main transoms lie on the ledgers under `area`. */
export function listMainTransoms({ type }: TubeAssembler, { block, rows: [cells] }: DeckArea): number[] {
  if (type !== 'independent') return [];
  return [cells[0].left, ...cells.map((cell) => cell.right)].flatMap((edge, index) =>
    edge.kind === 'transom' ? [block.lineOffsets[cells[0].bay + index]] : [],
  );
}

/** Adds a support near each board end that lacks one, then divides the gaps that are longer than `maxSpacing`. */
function planSupports(
  mainTransoms: readonly number[],
  boardLines: readonly BoardSpan[][],
  maxSpacing: number,
): number[] {
  const supports = [...mainTransoms];
  const tolerance = BOARD_OVERHANG.max - BOARD_OVERHANG.usual;
  const addSupportNear = (target: number): void => {
    const index = countAtMost(supports, target + tolerance);
    if (index === 0 || supports[index - 1] < target - tolerance) supports.splice(index, 0, target);
  };
  for (const { start, end } of flatten([...new Set(boardLines)])) {
    addSupportNear(start + BOARD_OVERHANG.usual);
    addSupportNear(end - BOARD_OVERHANG.usual);
  }
  return supports.flatMap((support, index) => {
    const span = (supports[index + 1] ?? support) - support;
    return span > maxSpacing ? accumulateOffsets(divideEvenly(span, maxSpacing), support).slice(0, -1) : support;
  });
}

export function planDecks(assembler: TubeAssembler): DeckPlan[] {
  const { lattice, params } = assembler;
  const lifts = listIntegers(1, lattice.levels.length - 1);
  const areas = lattice.blocks.flatMap((block) => lifts.flatMap((lift) => findDeckAreas(block, lift)));
  const latestOpenings = new Map<Cell, Opening>();
  return areas.map((area) => {
    const mainBoards = layMainBoards(assembler, area);
    const { insideStrips, openInsideLines } = planInsideBoards(assembler, area, mainBoards);
    const mainStrips = planStrips(area, mainBoards);
    const openings = cutOpenings(lattice, area, mainStrips, latestOpenings);
    const boardLines = [mainBoards].concat(mainStrips.concat(insideStrips).map((strip) => strip.boards));
    const supports = planSupports(listMainTransoms(assembler, area), boardLines, params.boardSupportSpacing);
    return { mainStrips, insideStrips, openInsideLines, openings, supports, ...area };
  });
}
