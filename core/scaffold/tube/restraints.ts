/** Chooses how a scaffold is restrained, and builds the restraints other than wall ties. */
import { createPoint, getDirection, movePoint, reverseDirection } from '../geometry';
import { hasLift, listLegs, toWorld, type Block, type Wall } from '../layout/lattice';
import { MAX_PLANT_TIE_REACH } from '../layout/platform';
import { TUBE_DIAMETER, type Bounds, type Point3 } from '../model';
import { countAtMost, getLast, getMin, listIntegers, selectEveryNth } from '../sequences';
import { ITEMS } from './catalogue';
import { MIN_TUBE_OVERHANG, TUBE_RADIUS } from './dimensions';
import { addBase } from './standards';
import { addTiePoint, addWallTies, listTiedLifts, TIE_FITTING_LENGTH, TIE_OFFSET } from './ties';
import type { TubeAssembler } from './TubeAssembler';

const RAKER = { lift: 2, lineInterval: 2, slope: 2, headDrop: 250, footTieHeight: 400 };
const BUTT_END_TRAVEL = 150;
/** Shaft ties pass under the lift, one direction below the other. */
const SHAFT_TIE_DROPS = { x: 230, y: 230 + TUBE_DIAMETER };

function addRakers(assembler: TubeAssembler, block: Block, wall: Wall): void {
  const { faceIndex } = block;
  const lift = Math.min(RAKER.lift, wall.liftCount);
  const headZ = assembler.lattice.levels[lift] - RAKER.headDrop;
  for (const line of selectEveryNth(listIntegers(0, block.bayCount), RAKER.lineInterval)) {
    const [leg] = block.legs[line];
    const standard = assembler.standards[leg.index];
    const u = block.lineOffsets[line] + (line === 0 ? TUBE_DIAMETER : -TUBE_DIAMETER);
    const getRakerPoint = (z: number): Point3 => toWorld(block, u, Math.round((z - headZ) / RAKER.slope), z);
    const foot = getRakerPoint(leg.baseZ);
    const head = getRakerPoint(headZ);
    const raker = assembler.addMember({
      role: 'raker',
      faceIndex,
      lift,
      nodes: [foot, head],
      startOverhang: { min: 0, max: 0 },
    });
    assembler.addCoupler('swivel', head, raker, standard);
    addBase(assembler, foot, faceIndex);

    const tieZ = leg.baseZ + RAKER.footTieHeight;
    const nodes = [getRakerPoint(tieZ), toWorld(block, u, 0, tieZ)];
    const footTie = assembler.addCoupledMember({ role: 'raker', faceIndex, lift: 0, nodes }, 'swivel', [raker]);
    assembler.addCoupler('double', nodes[1], footTie, standard);
  }
}

/** Runs a tube from wall to wall along each of the four faces at every tied lift. */
function addShaftTies(assembler: TubeAssembler, block: Block): void {
  const { lattice, params } = assembler;
  const isButted = params.tieType === 'butt';
  const { code } = isButted ? ITEMS.buttTie : ITEMS.anchorTie;
  const faces = lattice.frames.filter((frame) => frame.edges[0].wall !== null);
  for (const lift of listTiedLifts(assembler, params.lifts, getMin(lattice.legs.map((leg) => leg.baseZ)))) {
    const z = lattice.levels[lift];
    for (const { edges } of faces) {
      const legs = listLegs(edges);
      const nodes = legs.map((leg) => createPoint(leg, z - SHAFT_TIE_DROPS[edges[0].axis]));
      const forward = getDirection(nodes[0], nodes[1]);
      const ends = [
        { node: nodes[0], direction: reverseDirection(forward) },
        { node: getLast(nodes), direction: forward },
      ].map(({ node, direction }) => {
        const distance = assembler.getClearance(node, direction) + TUBE_RADIUS;
        const min = Math.max(MIN_TUBE_OVERHANG, distance - (isButted ? BUTT_END_TRAVEL : TIE_FITTING_LENGTH));
        return { overhang: { min }, position: movePoint(node, direction, distance) };
      });
      const tube = assembler.addCoupledMember(
        { role: 'tieTube', faceIndex: 0, lift, nodes, startOverhang: ends[0].overhang, endOverhang: ends[1].overhang },
        'double',
        legs.map((leg) => assembler.standards[leg.index]),
      );
      for (const { position } of ends) addTiePoint(assembler, code, position, tube, { block, line: 0, lift, z });
    }
  }
}

/** Clamps the bays in front of and behind the plant to both of its ends, at the tied lifts that it reaches. */
function addPlantTies(assembler: TubeAssembler, block: Block, plant: Bounds): void {
  const { levels, legs } = assembler.lattice;
  const lastLift = countAtMost(levels, plant.max.z) - 1;
  if (lastLift === 0) return;
  const sides = [
    { row: countAtMost(block.rowOffsets, plant.min.y) - 2, v: plant.min.y, isInFront: true },
    { row: countAtMost(block.rowOffsets, plant.max.y), v: plant.max.y, isInFront: false },
  ];
  for (const lift of listTiedLifts(assembler, lastLift, getMin(legs.map((leg) => leg.baseZ)))) {
    const z = levels[lift];
    for (const u of new Set([plant.min.x + TIE_OFFSET, plant.max.x - TIE_OFFSET])) {
      const line = countAtMost(block.lineOffsets, u) - 1;
      for (const { row, v, isInFront } of sides) {
        const cell = block.cells[line]?.[row];
        if (!cell || !hasLift(cell, lift)) continue;
        const edges = isInFront ? [cell.front, cell.back] : [cell.back, cell.front];
        const reach = Math.abs(v - edges[1].start.y) - TUBE_RADIUS;
        if (reach > MAX_PLANT_TIE_REACH) continue;
        const nodes = edges.map((edge) => toWorld(block, u, edge.start.y, z - TUBE_DIAMETER));
        const ledgers = edges.map((edge) => assembler.getHorizontal(edge, z));
        const tube = assembler.addCoupledMember(
          { role: 'tieTube', faceIndex: 0, lift, nodes, endOverhang: { min: reach } },
          'double',
          ledgers,
        );
        addTiePoint(assembler, ITEMS.clampTie.code, toWorld(block, u, v, z - TUBE_DIAMETER), tube, {
          block,
          line,
          lift,
          z,
        });
      }
    }
  }
}

export function addRestraints(assembler: TubeAssembler): void {
  const { type, params, lattice } = assembler;
  if (params.tieType === 'none') return;
  for (const block of lattice.blocks) {
    if (type === 'liftShaft') addShaftTies(assembler, block);
    else if (lattice.plant) addPlantTies(assembler, block, lattice.plant);
    else if (block.wall && params.tieType === 'raker') addRakers(assembler, block, block.wall);
    else if (block.wall) addWallTies(assembler, block, block.wall);
  }
}
