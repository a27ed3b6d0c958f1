import { createPoint } from '../geometry';
import { hasLift, listSides, type Cell, type LatticeLeg } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import { getLast, getMax, listIntegers } from '../sequences';
import type { Trapdoor } from '../system';
import { TUBE_RADIUS } from './dimensions';
import { obstructsTrapdoor } from './ladders';
import type { TubeAssembler } from './TubeAssembler';

const PLAN_BRACE_DROP = 110;

/**
 * Returns the legs of a diagonal of `cell` that clears its trapdoor at `lift`. If neither does, the cell is left to the
 * braces of its neighbours, provided that they hold it in both directions.
 */
function choosePlanDiagonal({ assembly }: TubeAssembler, cell: Cell, lift: number): LatticeLeg[] | null {
  const [frontLeft, frontRight, backRight, backLeft] = cell.legs;
  const diagonals = [
    [frontLeft, backRight],
    [frontRight, backLeft],
  ];
  const findTrapdoor = (candidate: Cell): Trapdoor | undefined =>
    assembly.ladders.find(({ flight }) => flight.cell === candidate && flight.toLift === lift)?.trapdoor;
  const trapdoor = findTrapdoor(cell);
  const clearDiagonal = diagonals.find(([start, end]) => !trapdoor || !obstructsTrapdoor(trapdoor, start, end));
  if (clearDiagonal) return clearDiagonal;

  // Three braced cells of a square of four make the fourth rigid.
  const { block, bay, row } = cell;
  const isBracedCell = (other?: Cell): boolean => other !== undefined && hasLift(other, lift) && !findTrapdoor(other);
  const isHeld = [block.cells[bay - 1], block.cells[bay + 1]].some((nextBay) =>
    [block.cells[bay][row + 1], nextBay?.[row], nextBay?.[row + 1]].every(isBracedCell),
  );
  return isHeld ? null : diagonals[0];
}

/** Braces each cell in plan at its foot lift, at alternate lifts and at the top. */
export function addPlanBraces(assembler: TubeAssembler): void {
  const { cells, levels, plant } = assembler.lattice;
  for (const cell of cells) {
    const braceLevels = listIntegers(cell.firstLift, cell.lastLift)
      .filter((lift) => lift % 2 === 0 || lift === cell.lastLift)
      .map((lift) => ({ lift, z: levels[lift] - PLAN_BRACE_DROP }));
    const sides = listSides(cell);
    const enclosesPlant =
      plant !== null &&
      crossesPlant(plant, cell.legs[0], cell.legs[2]) &&
      cell.legs.some((leg) => leg.baseZ < plant.max.z);
    if (!enclosesPlant && sides.every((edge) => edge.footLevels.length > 0)) {
      braceLevels.push({ lift: 0, z: getMax(sides.map((edge) => getLast(edge.footLevels))) + 2 * TUBE_RADIUS });
    }
    for (const { lift, z } of braceLevels) {
      const legs = choosePlanDiagonal(assembler, cell, lift);
      if (!legs) continue;
      const standards = legs.map((leg) => assembler.standards[leg.index]);
      const nodes = legs.map((leg) => createPoint(leg, z));
      assembler.addCoupledMember({ role: 'planBrace', faceIndex: 0, lift, nodes, endLegs: legs }, 'swivel', standards);
      assembler.assembly.planBracedLifts.add(lift);
    }
  }
}
