import { createPoint, getDistance } from '../geometry';
import { listFreeCorners } from '../layout/corners';
import {
  getLastLift,
  getHighestGroundZ,
  isPanelClear,
  listPairs,
  listStraightCells,
  mergeFootLevels,
  type Block,
  type Edge,
  type Frame,
  type LatticeLeg,
} from '../layout/lattice';
import type { Option } from '../options';
import { findRuns, getLast, listIntegers, selectEveryNth } from '../sequences';
import { recordLift } from '../system';
import { findStock, TUBES } from './catalogue';
import { MIN_TUBE_OVERHANG, TUBE_RADIUS } from './dimensions';
import { LIMITS } from './limits';
import { addPlanBraces } from './planBracing';
import type { TubeAssembler } from './TubeAssembler';

/** From a node to the swivel of a brace. The larger is used where it saves a stock length. */
const NODE_OFFSETS = { usual: 150, max: 275 };
/** A lower panel under a foot lift needs no brace. */
const MIN_FOOT_PANEL_HEIGHT = 700;
/** The tangent of 35°. */
const MIN_BRACE_SLOPE = 0.7;
/** From the ground to the centre of a brace. */
const GROUND_CLEARANCE = 75;

/** The rectangle under the horizontal member of `edge` at level `z`. `lift` is 0 for a foot lift. */
interface Panel {
  edge: Edge;
  lift: number;
  z: number;
  role: 'ledgerBrace' | 'facadeBrace';
  faceIndex: number;
}

function chooseNodeOffset(width: number, height: number): number {
  const { usual, max } = NODE_OFFSETS;
  const getStockLength = (offset: number): number =>
    findStock(TUBES, Math.hypot(width, height - 2 * offset) + 2 * MIN_TUBE_OVERHANG).length;
  const isSteepEnough = height - 2 * max >= width * MIN_BRACE_SLOPE;
  return isSteepEnough && getStockLength(max) < getStockLength(usual) ? max : usual;
}

/** Returns the level of the next horizontal member of `edge` below `z`, or undefined at the ground. */
function findLevelBelow(levels: readonly number[], edge: Edge, lift: number, z: number): number | undefined {
  return lift > edge.firstLift ? levels[lift - 1] : getLast(edge.footLevels.filter((footZ) => footZ < z));
}

/** Returns the lowest level on `lowerLeg` from which a brace to `topZ` clears the ground steps under `edge`. */
function getStepClearanceZ(edge: Edge, lowerLeg: LatticeLeg, topZ: number): number {
  if (edge.stepPoints.length === 0) return -Infinity;
  const levels = edge.stepPoints.map((point) => {
    const fraction = Math.abs(point[edge.axis] - lowerLeg[edge.axis]) / edge.length;
    return fraction === 1 ? -Infinity : Math.ceil((point.z + GROUND_CLEARANCE - topZ * fraction) / (1 - fraction));
  });
  return Math.max(...levels);
}

/** False if a ground step leaves too little of the panel to brace. The set then starts in the next bay. */
function needsFootBrace(edge: Edge, z: number): boolean {
  if (!edge.footLevels.includes(z)) return false;
  const lowerLeg = edge.start.baseZ < edge.end.baseZ ? edge.start : edge.end;
  const clearZ = getStepClearanceZ(edge, lowerLeg, z - NODE_OFFSETS.usual) - NODE_OFFSETS.usual;
  return z - Math.max(lowerLeg.baseZ, clearZ) >= MIN_FOOT_PANEL_HEIGHT;
}

/** On sloping ground the lowest brace rises from the lower leg, whatever `risesFromStart` is. */
function bracePanel(
  assembler: TubeAssembler,
  { edge, lift, z, role, faceIndex }: Panel,
  risesFromStart: boolean,
): void {
  const { lattice, assembly, standards } = assembler;
  const levelBelow = findLevelBelow(lattice.levels, edge, lift, z);
  const isOnSlope = levelBelow === undefined && edge.start.baseZ !== edge.end.baseZ;
  const lowerLeg = (isOnSlope ? edge.start.baseZ < edge.end.baseZ : risesFromStart) ? edge.start : edge.end;
  const upperLeg = lowerLeg === edge.start ? edge.end : edge.start;

  const bottomZ = levelBelow ?? lowerLeg.baseZ;
  const offset = chooseNodeOffset(edge.length, z - bottomZ);
  const topZ = Math.max(z - offset, getHighestGroundZ(edge) + GROUND_CLEARANCE);
  const bottom = createPoint(lowerLeg, Math.max(bottomZ + offset, getStepClearanceZ(edge, lowerLeg, topZ)));
  const top = createPoint(upperLeg, Math.max(topZ, bottom.z + 1));
  const lengthToGround = ((bottom.z - lowerLeg.baseZ - TUBE_RADIUS) * getDistance(bottom, top)) / (top.z - bottom.z);
  assembler.addCoupledMember(
    {
      role,
      faceIndex,
      lift,
      nodes: [bottom, top],
      endLegs: [lowerLeg, upperLeg],
      startOverhang: { max: lengthToGround },
    },
    'swivel',
    [standards[lowerLeg.index], standards[upperLeg.index]],
  );
  recordLift(assembly.bracedLifts, edge, lift);
}

/** Adds a set of braces to each `bayInterval` of the ascending `edges`. A set zigzags across two bays. */
function braceFrame(assembler: TubeAssembler, edges: readonly Edge[], faceIndex: number, bayInterval: number): void {
  const braceLevel = (lift: number, z: number, canBrace: (edge: Edge) => boolean): void => {
    const phase = (lift + 3) % 4;
    for (const { items } of findRuns(edges, canBrace)) {
      // A foot lift's braces start from its deeper end.
      if (lift === 0 && getLast(items).end.baseZ < items[0].start.baseZ) items.reverse();
      for (let first = 0; first < items.length; first += bayInterval) {
        const spansTwoBays = bayInterval > 1 && first + 1 < items.length;
        const edge = items[spansTwoBays && (phase === 1 || phase === 2) ? first + 1 : first];
        bracePanel(
          assembler,
          { edge, lift, z, role: 'facadeBrace', faceIndex },
          spansTwoBays ? phase < 2 : phase % 2 === 0,
        );
      }
    }
  };
  for (const z of mergeFootLevels(edges)) {
    braceLevel(0, z, (edge) => needsFootBrace(edge, z));
  }
  for (const lift of listIntegers(1, getLastLift(edges))) {
    const isClear = (edge: Edge): boolean => isPanelClear(edge, lift);
    braceLevel(lift, assembler.lattice.levels[lift], isClear);
  }
}

function selectBracedFrames<Item>(frames: readonly Item[], pattern: Option<'frameBracing'>): Item[] {
  if (pattern === 'none') return [];
  return selectEveryNth(frames, { every: 1, alternate: 2, ends: frames.length }[pattern]);
}

/** Applies `pattern` to the frames of a grid in each direction. */
export function selectBracedGridFrames(frames: readonly Frame[], pattern: Option<'frameBracing'>): Frame[] {
  return ['x', 'y'].flatMap((axis) => {
    const parallelFrames = frames.filter((frame) => frame.edges[0].axis === axis);
    return selectBracedFrames(parallelFrames, pattern);
  });
}

/** Braces the pairs that `frameBracing` selects in every lift, and the pairs at the ends of a gable step in that lift. */
function addLedgerBraces(assembler: TubeAssembler, block: Block): void {
  const { frameBracing, pavementLift } = assembler.params;
  if (frameBracing === 'none') return;
  const { levels } = assembler.lattice;
  const addBrace = (edge: Edge, lift: number, z: number): void =>
    bracePanel(assembler, { edge, lift, z, role: 'ledgerBrace', faceIndex: block.faceIndex }, lift % 2 === 1);
  const pairs = listPairs(block);
  const selectedPairs = new Set(selectBracedFrames(pairs, frameBracing));
  pairs.forEach((pair, index) => {
    const { edge, lastLift } = pair;
    if (!selectedPairs.has(pair)) {
      const sharedLift = Math.min(pairs[index - 1].lastLift, pairs[index + 1].lastLift);
      for (const lift of listIntegers(sharedLift + 1, lastLift)) addBrace(edge, lift, levels[lift]);
      return;
    }
    for (const lift of listIntegers(pavementLift ? 2 : 1, lastLift)) addBrace(edge, lift, levels[lift]);
    for (const z of edge.footLevels.filter((footZ) => needsFootBrace(edge, footZ))) addBrace(edge, 0, z);
  });
}

function braceFreeCorners(assembler: TubeAssembler): void {
  const { lattice, params } = assembler;
  if (params.frameBracing === 'none') return;
  for (const { cell, endEdge: edge, lifts } of listFreeCorners(lattice)) {
    for (const lift of lifts) {
      const panel: Panel = {
        edge,
        lift,
        z: lattice.levels[lift],
        role: 'ledgerBrace',
        faceIndex: cell.block.faceIndex,
      };
      bracePanel(assembler, panel, lift % 2 === 1);
    }
  }
}

function braceIndependent(assembler: TubeAssembler): void {
  braceFreeCorners(assembler);
  const { facadeBraceEveryBays } = assembler.params;
  for (const block of assembler.lattice.blocks) {
    addLedgerBraces(assembler, block);
    if (facadeBraceEveryBays === 0) continue;
    const edges = listStraightCells(block).map((cell) => cell.front);
    const isAscending = block.direction.x + block.direction.y > 0;
    braceFrame(assembler, isAscending ? edges : edges.reverse(), block.faceIndex, facadeBraceEveryBays);
  }
}

export function addBracing(assembler: TubeAssembler): void {
  const { type, params, lattice } = assembler;
  if (type === 'independent') return braceIndependent(assembler);
  for (const { edges, faceIndex } of selectBracedGridFrames(lattice.frames, params.frameBracing)) {
    braceFrame(assembler, edges, faceIndex, LIMITS.baysPerBrace.value);
  }
  if (params.planBracing && (type === 'tower' || type === 'platformOnPlant')) addPlanBraces(assembler);
}
