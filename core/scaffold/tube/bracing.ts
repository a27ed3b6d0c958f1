import { createPoint, getDistance } from '../geometry';
import { hasLift, listPairs, listSides, listStraightCells, type Edge, type LatticeLeg } from '../layout/lattice';
import { crossesPlant } from '../layout/platform';
import type { Option } from '../options';
import { findRuns, getLast, getMax, listIntegers, selectEveryNth } from '../sequences';
import { TUBE_RADIUS } from './dimensions';
import { LIMITS } from './limits';
import type { TubeAssembler } from './TubeAssembler';

/** From a node to the swivel of a brace. */
const NODE_OFFSET = 150;
/** A lower panel under a foot lift needs no brace. */
const MIN_FOOT_PANEL_HEIGHT = 700;
const PLAN_BRACE_DROP = 110;

interface Panel {
  edge: Edge;
  lift: number;
  role: 'ledgerBrace' | 'facadeBrace';
  faceIndex: number;
}

function addDiagonal(
  assembler: TubeAssembler,
  panel: Panel,
  lowerLeg: LatticeLeg,
  bottomZ: number,
  topZ: number,
): void {
  const { edge, role, faceIndex, lift } = panel;
  const upperLeg = lowerLeg === edge.start ? edge.end : edge.start;
  const bottom = createPoint(lowerLeg, bottomZ + NODE_OFFSET);
  const top = createPoint(upperLeg, Math.max(topZ - NODE_OFFSET, upperLeg.baseZ + NODE_OFFSET / 2, bottom.z + 1));
  const lengthToGround = ((bottom.z - lowerLeg.baseZ - TUBE_RADIUS) * getDistance(bottom, top)) / (top.z - bottom.z);
  assembler.addCoupledMember(
    { role, faceIndex, lift, nodes: [bottom, top], startOverhang: { max: lengthToGround } },
    'swivel',
    [assembler.standards[lowerLeg.index], assembler.standards[upperLeg.index]],
  );
}

/** Braces one lift of an edge. Bracing its first lift also braces the foot lifts beneath, down to the ground. */
function bracePanel(assembler: TubeAssembler, panel: Panel, risesFromStart: boolean): void {
  const { edge, lift } = panel;
  const { levels } = assembler.lattice;
  const { bracedLifts } = assembler.assembly;
  bracedLifts.set(edge, (bracedLifts.get(edge) ?? new Set<number>()).add(lift));

  const lowerLevels = lift > edge.firstLift ? [levels[lift - 1]] : edge.footLevels;
  let topZ = levels[lift];
  for (let depth = 0; depth < lowerLevels.length; depth += 1) {
    const bottomZ = lowerLevels[lowerLevels.length - 1 - depth];
    addDiagonal(assembler, panel, risesFromStart === (depth % 2 === 0) ? edge.start : edge.end, bottomZ, topZ);
    topZ = bottomZ;
  }
  if (lift > edge.firstLift) return;

  const isLevel = edge.start.baseZ === edge.end.baseZ;
  const lowerLeg = (isLevel ? risesFromStart : edge.start.baseZ < edge.end.baseZ) ? edge.start : edge.end;
  if (lowerLevels.length === 0 || topZ - lowerLeg.baseZ >= MIN_FOOT_PANEL_HEIGHT) {
    addDiagonal(assembler, panel, lowerLeg, lowerLeg.baseZ, topZ);
  }
}

/** Adds a set of braces to each `bayInterval` of the ascending `edges`. A set zigzags across two bays. */
function braceFrame(assembler: TubeAssembler, edges: readonly Edge[], faceIndex: number, bayInterval: number): void {
  for (const lift of listIntegers(1, getMax(edges.map((edge) => edge.lastLift)))) {
    const canBrace = (edge: Edge): boolean => hasLift(edge, lift) && !(edge.isOverPlant && lift === edge.firstLift);
    const phase = (lift - 1) % 4;
    for (const { items } of findRuns(edges, canBrace)) {
      for (let first = 0; first < items.length; first += bayInterval) {
        const spansTwoBays = bayInterval > 1 && first + 1 < items.length;
        const edge = items[spansTwoBays && (phase === 1 || phase === 2) ? first + 1 : first];
        bracePanel(
          assembler,
          { edge, lift, role: 'facadeBrace', faceIndex },
          spansTwoBays ? phase < 2 : phase % 2 === 0,
        );
      }
    }
  }
}

function selectBracedFrames<Item>(frames: readonly Item[], pattern: Option<'frameBracing'>): Item[] {
  if (pattern === 'none') return [];
  return selectEveryNth(frames, { every: 1, alternate: 2, ends: frames.length }[pattern]);
}

function braceIndependent(assembler: TubeAssembler): void {
  const { frameBracing, facadeBraceEveryBays, pavementLift } = assembler.params;
  for (const block of assembler.lattice.blocks) {
    const { faceIndex } = block;
    for (const { edge, lastLift } of selectBracedFrames(listPairs(block), frameBracing)) {
      for (const lift of listIntegers(pavementLift ? 2 : 1, lastLift)) {
        bracePanel(assembler, { edge, lift, role: 'ledgerBrace', faceIndex }, lift % 2 === 1);
      }
    }
    if (facadeBraceEveryBays === 0) continue;
    const edges = listStraightCells(block).map((cell) => cell.front);
    const isAscending = block.direction.x + block.direction.y > 0;
    braceFrame(assembler, isAscending ? edges : edges.reverse(), faceIndex, facadeBraceEveryBays);
  }
}

/** Braces each cell in plan at its foot lift, at alternate lifts and at the top. */
function addPlanBraces(assembler: TubeAssembler): void {
  const { cells, levels, flights, plant } = assembler.lattice;
  for (const cell of cells) {
    const braceLevels = listIntegers(cell.firstLift, cell.lastLift)
      .filter((lift) => lift % 2 === 0 || lift === cell.lastLift)
      .map((lift) => ({ lift, z: levels[lift] - PLAN_BRACE_DROP }));
    const sides = listSides(cell);
    const isOverPlant = plant !== null && crossesPlant(plant, cell.legs[0], cell.legs[2]);
    if (!isOverPlant && sides.every((edge) => edge.footLevels.length > 0)) {
      braceLevels.push({ lift: 0, z: getMax(sides.map((edge) => getLast(edge.footLevels))) + 2 * TUBE_RADIUS });
    }
    for (const { lift, z } of braceLevels) {
      // The diagonal avoids the front corner at which a ladder arrives.
      const arrivesAtLeft = flights.some(
        (flight) => flight.cell === cell && flight.toLift === lift && flight.stackIndex % 2 === 1,
      );
      const legs = arrivesAtLeft ? [cell.legs[1], cell.legs[3]] : [cell.legs[0], cell.legs[2]];
      const standards = legs.map((leg) => assembler.standards[leg.index]);
      const nodes = legs.map((leg) => createPoint(leg, z));
      assembler.addCoupledMember({ role: 'planBrace', faceIndex: 0, lift, nodes }, 'swivel', standards);
      assembler.assembly.planBracedLifts.add(lift);
    }
  }
}

export function addBracing(assembler: TubeAssembler): void {
  const { type, params, lattice } = assembler;
  if (type === 'independent') return braceIndependent(assembler);
  for (const axis of ['x', 'y']) {
    const frames = lattice.frames.filter((frame) => frame.edges[0].axis === axis);
    for (const frame of selectBracedFrames(frames, params.frameBracing)) {
      braceFrame(assembler, frame.edges, frame.faceIndex, LIMITS.baysPerBrace.value);
    }
  }
  if (params.planBracing && (type === 'tower' || type === 'platformOnPlant')) addPlanBraces(assembler);
}
