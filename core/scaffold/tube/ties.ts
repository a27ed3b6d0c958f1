/** Ties to a wall, for independents and tied towers. */
import { clamp } from 'lodash-es';
import { getWallExtent } from '../layout/independent';
import { mergeFootLevels, toWorld, type Block, type Cell, type Wall } from '../layout/lattice';
import { TUBE_DIAMETER, type Point3 } from '../model';
import { getLast, getMax, getMin, listIntegers, selectEveryNth, sortUnique } from '../sequences';
import type { BuiltScaffold, BuiltTie } from '../system';
import { ITEMS, TUBES } from './catalogue';
import { MIN_TUBE_OVERHANG } from './dimensions';
import { LIMITS } from './limits';
import { findPartIndex, type Member, type TubeAssembler } from './TubeAssembler';

/** From a tie to its standard, and the least distance from a tie to the end of its wall. */
export const TIE_OFFSET = 150;
/** From the wall to the end of a tie tube; the tie fitting bridges it. */
export const TIE_FITTING_LENGTH = 50;
/** How much farther from the wall an anchor's fitting can grip the tube. */
const ANCHOR_ADJUSTMENT = 75;
/** The depths behind the wall's face of the tubes that cross a tie tube. */
const CROSS_TUBE_DEPTHS = { anchorTie: [], throughTie: [-30, 330], revealTie: [60] };

/** A tie's position: across the ledgers of `cell`, beside the standards of `line`. */
interface TiePosition {
  cell: Cell;
  line: number;
  lift: number;
  u: number;
  z: number;
}

export function addTiePoint(
  assembler: TubeAssembler,
  code: string,
  position: Point3,
  tube: Member,
  { block, line, lift, z }: Omit<BuiltTie, 'partIndex' | 'isReveal'>,
): void {
  const partIndex = assembler.addPart({
    code,
    role: 'tie',
    shape: { kind: 'point', position },
    faceIndex: block.faceIndex,
    lift,
    joins: [findPartIndex(tube, position)],
  });
  assembler.assembly.ties.push({ block, line, lift, z, isReveal: code === ITEMS.revealTie.code, partIndex });
}

/** `index` counts the ties of one elevation. */
function getTieKind({ params }: TubeAssembler, index: number): keyof typeof CROSS_TUBE_DEPTHS {
  if (params.tieType === 'through') return 'throughTie';
  const isReveal = params.tieType === 'reveal' || (params.tieType === 'halfReveal' && index % 2 === 1);
  return isReveal ? 'revealTie' : 'anchorTie';
}

function addWallTie(
  assembler: TubeAssembler,
  wall: Wall,
  { cell, line, lift, u, z }: TiePosition,
  index: number,
): void {
  const { block } = cell;
  const { faceIndex } = block;
  const kind = getTieKind(assembler, index);
  const tubeZ = z - TUBE_DIAMETER;
  const rowOffsets = block.rowOffsets.slice(-2);
  const depth = kind === 'anchorTie' ? -TIE_FITTING_LENGTH : getMax(CROSS_TUBE_DEPTHS[kind]) + TIE_FITTING_LENGTH;
  const reach = wall.offset + depth - rowOffsets[1];
  const minReach = kind === 'anchorTie' ? Math.max(reach - ANCHOR_ADJUSTMENT, MIN_TUBE_OVERHANG) : reach;
  const nodes = rowOffsets.map((v) => toWorld(block, u, v, tubeZ));
  const tube = assembler.addCoupledMember(
    { role: 'tieTube', faceIndex, lift, nodes, endOverhang: { min: minReach, max: reach } },
    'double',
    [assembler.getHorizontal(cell.front, z), assembler.getHorizontal(cell.back, z)],
  );
  addTiePoint(assembler, ITEMS[kind].code, toWorld(block, u, wall.offset, tubeZ), tube, { block, line, lift, z });

  // Cross tubes stand in an opening of the wall, so they bypass the clearance test of `addMember`.
  const { code, length } = TUBES[0];
  for (const crossDepth of CROSS_TUBE_DEPTHS[kind]) {
    const centre = toWorld(block, u + TUBE_DIAMETER, wall.offset + crossDepth, tubeZ);
    const start = { ...centre, z: tubeZ - length / 2 };
    const end = { ...centre, z: tubeZ + length / 2 };
    const partIndex = assembler.addPart({
      code,
      role: 'tieTube',
      shape: { kind: 'tube', start, end },
      faceIndex,
      lift,
    });
    assembler.addFitting(ITEMS.double.code, centre, [partIndex, findPartIndex(tube, centre)]);
    // A check coupler stops the cross tube sliding through its only connection.
    assembler.addFitting(ITEMS.double.code, { ...centre, z: tubeZ + 2 * TUBE_DIAMETER }, [partIndex]);
  }
}

/** Returns a position beside `line` that has both ledgers and wall at level `z`, if there is one. */
function findTiePosition(
  assembler: TubeAssembler,
  block: Block,
  wall: Wall,
  line: number,
  lift: number,
  z: number,
): TiePosition[] {
  const extent = getWallExtent(wall, assembler.lattice.levels, lift);
  const lineOffset = block.lineOffsets[line];
  if (lift > wall.liftCount && (lineOffset < extent.start || lineOffset > extent.end)) return [];
  return [line, line - 1]
    .filter((bay) => bay >= 0 && bay < block.bayCount)
    .map((bay) => {
      const target = lineOffset + (bay === line ? TIE_OFFSET : -TIE_OFFSET);
      const u = clamp(target, extent.start + TIE_OFFSET, extent.end - TIE_OFFSET);
      return { cell: getLast(block.cells[bay]), line, lift, u, z };
    })
    .filter(({ cell, u }) => Math.abs(u - lineOffset) < cell.front.length - TIE_OFFSET)
    .filter(({ cell, u }) => u > block.lineOffsets[cell.bay] && u < block.lineOffsets[cell.bay + 1])
    .filter(({ cell }) => assembler.findHorizontal(cell.front, z) && assembler.findHorizontal(cell.back, z))
    .slice(0, 1);
}

/** Returns the lifts to tie, up to `lastLift`. The pattern starts lower where the ground falls to `baseZ`. */
export function listTiedLifts(
  { params, lattice }: Pick<BuiltScaffold, 'params' | 'lattice'>,
  lastLift: number,
  baseZ: number,
): number[] {
  const { levels } = lattice;
  const usualLift = Math.min(params.tieEveryLifts, lastLift);
  const maxHeight = Math.max(levels[usualLift] - levels[0], LIMITS.tieSpacingUp.value);
  const reachableLift = getMax(listIntegers(1, usualLift).filter((lift) => levels[lift] - baseZ <= maxHeight));
  const lifts = listIntegers(params.pavementLift ? 1 : Math.max(1, reachableLift), lastLift, params.tieEveryLifts);
  return params.tieTopLift ? sortUnique([...lifts, lastLift]) : lifts;
}

/** Returns ties at the foot lifts of `line` if its lowest tie, at `lowestTieZ`, is too far above the ground. */
function listFootTies(
  assembler: TubeAssembler,
  block: Block,
  wall: Wall,
  line: number,
  lowestTieZ: number,
): TiePosition[] {
  const leg = getLast(block.legs[line]);
  const footLevels = mergeFootLevels(leg.edges).reverse();
  const positions: TiePosition[] = [];
  for (const z of footLevels) {
    if ((getLast(positions)?.z ?? lowestTieZ) - leg.baseZ <= LIMITS.tieSpacingUp.value) break;
    positions.push(...findTiePosition(assembler, block, wall, line, 0, z));
  }
  return positions;
}

export function addWallTies(assembler: TubeAssembler, block: Block, wall: Wall): void {
  const { params, lattice, type } = assembler;
  const lines = listIntegers(0, block.bayCount);
  const baseZ = getMin(block.legs.flat().map((leg) => leg.baseZ));
  const topLift = getMax(block.cells.slice(0, block.bayCount).map(([cell]) => cell.lastLift));
  const lifts = [...listTiedLifts(assembler, wall.liftCount, baseZ), ...listIntegers(wall.liftCount + 1, topLift)];
  const positions = [
    ...lifts.flatMap((lift) => {
      const candidates = lines.flatMap((line) =>
        findTiePosition(assembler, block, wall, line, lift, lattice.levels[lift]),
      );
      return selectEveryNth(candidates, type === 'tower' ? 1 : params.tieEveryBays);
    }),
    ...lines.flatMap((line) => listFootTies(assembler, block, wall, line, lattice.levels[lifts[0]])),
  ];
  positions.forEach((position, index) => addWallTie(assembler, wall, position, index));
}
