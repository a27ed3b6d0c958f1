import { createPoint, getDistance } from '../geometry';
import { getLastLift, hasLift, isPanelClear, listStraightCells, mergeFootLevels, type Edge } from '../layout/lattice';
import { findRuns, listIntegers } from '../sequences';
import { recordLift } from '../system';
import { selectBracedGridFrames } from '../tube/bracing';
import { findStock, TUBES } from '../tube/catalogue';
import { MIN_TUBE_OVERHANG } from '../tube/dimensions';
import { BRACES, ITEMS } from './catalogue';
import { getCollarZ, listFootLevels } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { LIMITS } from './limits';
import { BASE_LEVEL, ROSETTE_MARGIN } from './sizes';
import type { Level, Span, Upright } from './structure';

/** In a braced bay, a jack that is extended farther than this is stiffened with a tube. */
const MAX_UNSTIFFENED_EXTENSION = 300;
/** The heights of a stiffener's couplers above the jack's plate and above the opposite collar. */
const STIFFENER_HEIGHTS = { foot: 100, head: 200 };

/** Adds a diagonal from `lowerZ` up to `level`, if one is made for that height. Stacked braces alternate. */
export function addBrace(
  assembler: LayherAssembler,
  span: Span,
  lowerZ: number,
  level: Level,
  lowerEnd: Upright = level.lift % 2 === 1 ? span.start : span.end,
): void {
  const { bracedLifts } = assembler.assembly;
  const { edge } = span;
  const item = BRACES[level.z - lowerZ]?.get(span.length);
  if (!item || (edge && level.lift > 0 && bracedLifts.get(edge)?.has(level.lift))) return;
  const upperEnd = lowerEnd === span.start ? span.end : span.start;
  assembler.addTube(item, 'facadeBrace', createPoint(lowerEnd, lowerZ), createPoint(upperEnd, level.z), level);
  assembler.addLedger(span, level);
  if (edge) recordLift(bracedLifts, edge, level.lift);
}

function stiffenJack(assembler: LayherAssembler, jack: Upright, neighbour: Upright, faceIndex: number): void {
  if (getCollarZ(jack.baseZ) - ROSETTE_MARGIN - jack.baseZ <= MAX_UNSTIFFENED_EXTENSION) return;
  const foot = createPoint(jack, jack.baseZ + STIFFENER_HEIGHTS.foot);
  const head = createPoint(neighbour, getCollarZ(Math.max(jack.baseZ, neighbour.baseZ)) + STIFFENER_HEIGHTS.head);
  const tube = findStock(TUBES, getDistance(foot, head) + 2 * MIN_TUBE_OVERHANG);
  const partIndex = assembler.addTube(tube, 'splice', foot, head, { faceIndex, lift: 0 });
  assembler.addFitting(ITEMS.jackCoupler, foot, partIndex);
  assembler.addFitting(ITEMS.swivel, head, partIndex);
}

/** Carries the bracing of `span` from `upperZ` down to the collar of its lower leg, and stiffens extended jacks. */
export function braceToFoot(assembler: LayherAssembler, span: Span, upperZ: number, faceIndex: number): void {
  const { start, end } = span;
  const lowerEnd = start.baseZ <= end.baseZ ? start : end;
  const levels = [getCollarZ(lowerEnd.baseZ), ...listFootLevels([start, end], upperZ), upperZ];
  levels.slice(1).forEach((z, index) => addBrace(assembler, span, levels[index], { z, lift: 0, faceIndex }, lowerEnd));
  stiffenJack(assembler, start, end, faceIndex);
  stiffenJack(assembler, end, start, faceIndex);
}

/**
 * Selects one edge for every `bayInterval` bays or part of that, and leaves no `bayInterval` in a row unbraced.
 * It prefers long bays without a doorway or ground step.
 */
function selectBracedEdges({ assembly }: LayherAssembler, edges: readonly Edge[], bayInterval: number): Edge[] {
  const isDoorway = (index: number): boolean => assembly.stairtowerCells.some((cell) => cell.front === edges[index]);
  const getGroupIndex = (index: number): number => Math.floor(index / bayInterval);
  const compareIndexes = (first: number, second: number): number =>
    Number(isDoorway(first)) - Number(isDoorway(second)) ||
    getGroupIndex(second) - getGroupIndex(first) ||
    edges[first].stepPoints.length - edges[second].stepPoints.length ||
    edges[second].length - edges[first].length ||
    first - second;
  const selected: Edge[] = [];
  let index = -1;
  do {
    [index] = listIntegers(index + 1, Math.min(index + bayInterval, edges.length - 1)).sort(compareIndexes);
    selected.push(edges[index]);
  } while (selected.length * bayInterval < edges.length || index + bayInterval < edges.length);
  return selected;
}

/** Where plant fills some panels, the others are braced more closely, so that the frame has as many braces. */
function selectClearEdges(
  assembler: LayherAssembler,
  edges: readonly Edge[],
  lift: number,
  bayInterval: number,
): Edge[] {
  const isClear = (edge: Edge): boolean => isPanelClear(edge, lift);
  if (edges.every(isClear)) return selectBracedEdges(assembler, edges, bayInterval);
  const braceCount = Math.ceil(edges.length / bayInterval);
  const clearInterval = Math.max(1, Math.floor(edges.filter(isClear).length / braceCount));
  return findRuns(edges, isClear).flatMap(({ items }) => selectBracedEdges(assembler, items, clearInterval));
}

export function isFootBraced({ assembly }: LayherAssembler, edge: Edge | null): boolean {
  return edge !== null && (assembly.bracedLifts.get(edge)?.has(0) ?? false);
}

/** Braces the lifts below the base frame that no braced bay reaches, from the lowest up. */
function braceFootLifts(
  assembler: LayherAssembler,
  edges: readonly Edge[],
  faceIndex: number,
  bayInterval: number,
): void {
  const isUnbraced = (edge: Edge): boolean => !isFootBraced(assembler, edge);
  const braceSelected = (candidates: readonly Edge[], interval: number): void => {
    for (const edge of selectBracedEdges(assembler, candidates, interval)) {
      braceToFoot(assembler, assembler.getEdgeSpan(edge), BASE_LEVEL, faceIndex);
    }
  };
  for (const z of mergeFootLevels(edges).filter((level) => level < BASE_LEVEL)) {
    for (const { items } of findRuns(edges, (edge) => edge.footLevels[0] <= z)) {
      for (const gap of findRuns(items, isUnbraced)) {
        if (gap.items.length >= bayInterval) braceSelected(gap.items, bayInterval);
      }
      const maxUnbracedCount = items.length - Math.ceil(items.length / bayInterval);
      for (let count = items.filter(isUnbraced).length; count > maxUnbracedCount; count -= 1) {
        braceSelected(items.filter(isUnbraced), items.length);
      }
    }
  }
}

function braceFrame(assembler: LayherAssembler, edges: readonly Edge[], faceIndex: number, bayInterval: number): void {
  const { levels } = assembler.lattice;
  for (const lift of listIntegers(1, getLastLift(edges))) {
    const level = { z: levels[lift], lift, faceIndex };
    const runs = findRuns(edges, (edge) => hasLift(edge, lift));
    for (const edge of runs.flatMap(({ items }) => selectClearEdges(assembler, items, lift, bayInterval))) {
      const span = assembler.getEdgeSpan(edge);
      const lowerZ = Math.max(levels[lift - 1], getCollarZ(Math.max(edge.start.baseZ, edge.end.baseZ)));
      addBrace(assembler, span, lowerZ, level);
      if (lift === edge.firstLift) braceToFoot(assembler, span, lowerZ, faceIndex);
    }
  }
  braceFootLifts(assembler, edges, faceIndex, bayInterval);
}

export function addBracing(assembler: LayherAssembler): void {
  const { type, params, lattice } = assembler;
  if (type === 'independent') {
    for (const block of params.facadeBraceEveryBays > 0 ? lattice.blocks : []) {
      const edges = listStraightCells(block).map((cell) => cell.front);
      braceFrame(assembler, edges, block.faceIndex, params.facadeBraceEveryBays);
    }
    return;
  }
  for (const { edges, faceIndex } of selectBracedGridFrames(lattice.frames, params.frameBracing)) {
    braceFrame(assembler, edges, faceIndex, LIMITS.baysPerBrace.value);
  }
}
