import { createBasePlateShape, createPad, createPoint } from '../geometry';
import { isInternalLeg, mergeFootLevels, type LatticeLeg } from '../layout/lattice';
import { TUBE_DIAMETER, type Point3 } from '../model';
import { countAtMost, getMin, sortUnique } from '../sequences';
import { ITEMS } from './catalogue';
import { BOARD_THICKNESS, TOP_RAIL_HEIGHT } from './dimensions';
import type { Member, TubeAssembler } from './TubeAssembler';

const SOLE_BOARD = { halfLength: 225, halfWidth: 112 };
/** The least height of a standard above its top lift. */
const TOP_HEIGHTS = { internal: 200, perimeter: TOP_RAIL_HEIGHT + 60 };
/** From a sleeve to each swivel of its splice. */
const SPLICE_REACH = 450;

/** Adds a base plate at `base`. The sole board is bedded into the ground beneath it. */
export function addBase(assembler: TubeAssembler, base: Point3, faceIndex: number): void {
  const plate = createBasePlateShape(base);
  assembler.addPart({ code: ITEMS.basePlate.code, role: 'basePlate', shape: plate, faceIndex, lift: 0 });
  if (!assembler.params.soleBoards) return;

  const { halfLength, halfWidth } = SOLE_BOARD;
  const isAlongX = assembler.lattice.blocks[faceIndex].direction.x !== 0;
  const shape = createPad(base, isAlongX ? halfLength : halfWidth, isAlongX ? halfWidth : halfLength, -BOARD_THICKNESS);
  assembler.addPart({ code: ITEMS.soleBoard.code, role: 'soleBoard', shape, faceIndex, lift: 0 });
}

function addSplice(assembler: TubeAssembler, leg: LatticeLeg, standard: Member, joint: Point3, lift: number): void {
  const nodes = [-SPLICE_REACH, SPLICE_REACH].map((reach) => ({
    x: leg.x + TUBE_DIAMETER,
    y: leg.y,
    z: joint.z + reach,
  }));
  assembler.addCoupledMember({ role: 'splice', faceIndex: leg.faceIndex, lift, nodes }, 'swivel', [standard, standard]);
}

function addStandard(assembler: TubeAssembler, leg: LatticeLeg): void {
  const { lattice, params, assembly, standards } = assembler;
  const { levels } = lattice;
  const nodeLevels = sortUnique(
    [leg.baseZ].concat(
      mergeFootLevels(leg.edges),
      levels.slice(getMin(leg.edges.map((edge) => edge.firstLift)), leg.lastLift + 1),
      levels[leg.lastLift] + TOP_HEIGHTS[isInternalLeg(leg) ? 'internal' : 'perimeter'],
    ),
  );
  const neighbours = leg.edges
    .map((edge) => standards[(edge.start === leg ? edge.end : edge.start).index])
    .filter(Boolean);
  const standard = assembler.addMember({
    role: 'standard',
    faceIndex: leg.faceIndex,
    lift: 0,
    nodes: nodeLevels.map((z) => createPoint(leg, z)),
    startOverhang: { min: 0, max: 0 },
    endOverhang: { min: 0 },
    neighbours,
  });
  standards[leg.index] = standard;
  assembly.standardIndexes[leg.index] = standard.partIndexes;

  // A sleeve takes little tension, so joints are spliced if the scaffold is untied or they could not be staggered.
  const getLift = (joint: Point3): number => countAtMost(levels, joint.z);
  const isUntied = params.tieType === 'none' || params.tieType === 'raker';
  standard.joints.forEach((joint, index) => {
    const lift = getLift(joint);
    assembly.parts[standard.partIndexes[index + 1]].lift = lift;
    const isBesideJoint = neighbours.some((neighbour) => neighbour.joints.some((other) => getLift(other) === lift));
    if (isUntied || isBesideJoint) addSplice(assembler, leg, standard, joint, lift);
  });
}

export function addStandards(assembler: TubeAssembler): void {
  for (const leg of assembler.lattice.legs) {
    addBase(assembler, createPoint(leg, leg.baseZ), leg.faceIndex);
    addStandard(assembler, leg);
  }
}
