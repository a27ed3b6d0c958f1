/** The parts of one tie to a wall. */
import { clamp } from 'lodash-es';
import { createPoint, getDirection, getDistance, movePoint } from '../geometry';
import { getWallExtent } from '../layout/independent';
import { toWorld, type Wall } from '../layout/lattice';
import { TUBE_DIAMETER, type Point3 } from '../model';
import { getLast } from '../sequences';
import type { BuiltTie, CatalogueItem } from '../system';
import { MIN_TUBE_OVERHANG } from '../tube/dimensions';
import { getFamilyItem, ITEMS, TIE_TUBES } from './catalogue';
import type { LayherAssembler } from './LayherAssembler';

export type TiePosition = Omit<BuiltTie, 'partIndex' | 'isReveal'>;

/** From the rosette down to the tie's coupler. */
export const TIE_DROP = 150;
/** The least distance from an anchor to the end of its wall. */
const ANCHOR_EDGE_DISTANCE = 150;
/** How far a standard may stand past the open end of a wall and still be tied back to it. */
const MAX_OVERRUN = 500;
const MAX_LONG_TIE_LENGTH = 1450;
const TIE_TUBE_LENGTHS = [...TIE_TUBES.keys()];
const ALLROUND_TIE = { length: 800, maxWallDistance: 500 };

/** A hooked tube from `anchor`, coupled to a standard at each of `couplers`. */
interface Hook {
  item: CatalogueItem;
  length: number;
  anchor: Point3;
  couplers: Point3[];
}

/** Returns the shortest tie tube that reaches the last of `couplers`, or no hook if none does. */
export function planHook(anchor: Point3, couplers: Point3[], maxLength: number = Infinity): Hook[] {
  const minLength = getDistance(anchor, getLast(couplers)) + MIN_TUBE_OVERHANG;
  const length = TIE_TUBE_LENGTHS.find((candidate) => candidate >= minLength && candidate <= maxLength);
  return length ? [{ length, item: getFamilyItem(TIE_TUBES, length), anchor, couplers }] : [];
}

/** Returns the part index of the hook's ring screw. */
function addHook(assembler: LayherAssembler, { item, length, anchor, couplers }: Hook, position: TiePosition): number {
  const tail = movePoint(anchor, getDirection(anchor, couplers[0]), length);
  const tubeIndex = assembler.addTube(item, 'tieTube', anchor, tail, {
    faceIndex: position.block.faceIndex,
    lift: position.lift,
  });
  for (const coupler of couplers) assembler.addFitting(ITEMS.tieCoupler, coupler, tubeIndex);
  assembler.addFitting(ITEMS.wallPlug, anchor, tubeIndex);
  return assembler.addFitting(ITEMS.ringScrew, anchor, tubeIndex);
}

/** Adds one tie made of `hooks`, with its symbol midway between their anchors. Adds nothing if there are none. */
export function addTie(assembler: LayherAssembler, hooks: readonly Hook[], position: TiePosition): void {
  if (hooks.length === 0) return;
  const screwIndexes = hooks.map((hook) => addHook(assembler, hook, position));
  const first = hooks[0].anchor;
  const last = getLast(hooks).anchor;
  const centre = { x: Math.round((first.x + last.x) / 2), y: Math.round((first.y + last.y) / 2), z: first.z };
  const partIndex = assembler.addDetail(screwIndexes[0], 'tie', { kind: 'point', position: centre });
  const { block, line, lift, z } = position;
  assembler.assembly.ties.push({ block, line, lift, z, isReveal: false, anchorCount: hooks.length, partIndex });
}

function hasTransom(assembler: LayherAssembler, { block, line, z }: TiePosition): boolean {
  const [outer, inner] = block.legs[line].slice(-2).map((leg) => assembler.getUpright(leg));
  const partIndex = assembler.getSpan(outer, inner).members.get(z);
  return partIndex !== undefined && assembler.assembly.parts[partIndex].role === 'transom';
}

/**
 * Chooses the first kit that fits: a long tube across both standards, an Allround tie that grips the transom, a V-tie,
 * or a short tube. The last takes no force along the wall, and is the only one that reaches back from past its end.
 */
function planWallTie(assembler: LayherAssembler, wall: Wall, position: TiePosition): Hook[] {
  const { block, line, lift } = position;
  const z = position.z - TIE_DROP;
  const extent = getWallExtent(wall, assembler.lattice.levels, lift);
  const lineOffset = block.lineOffsets[line];
  const isAtCorner = (line === 0 && block.startCorner) || (line === block.bayCount && block.endCorner);
  const overrun = Math.max(extent.start - lineOffset, lineOffset - extent.end);
  if (overrun > MAX_OVERRUN && !(isAtCorner && lift <= wall.liftCount)) return [];

  const u = lineOffset + (line === block.bayCount ? -TUBE_DIAMETER : TUBE_DIAMETER);
  const clampToWall = (offset: number): number =>
    clamp(offset, extent.start + ANCHOR_EDGE_DISTANCE, extent.end - ANCHOR_EDGE_DISTANCE);
  const locateAnchor = (offset: number): Point3 => toWorld(block, clampToWall(offset), wall.offset, z);
  const { rowOffsets } = block;
  const inner = toWorld(block, u, getLast(rowOffsets), z);
  const anchor = locateAnchor(u);
  if (clampToWall(u) !== u) return planHook(anchor, [inner]);

  const outer = toWorld(block, u, rowOffsets[rowOffsets.length - 2], z);
  const longTie = planHook(anchor, [inner, outer], MAX_LONG_TIE_LENGTH);
  if (longTie.length > 0) return longTie;
  const wallDistance = wall.offset - getLast(rowOffsets);
  if (wallDistance <= ALLROUND_TIE.maxWallDistance && hasTransom(assembler, position)) {
    return [{ item: ITEMS.allroundTie, length: ALLROUND_TIE.length, anchor, couplers: [inner] }];
  }
  const lowerCoupler = createPoint(inner, z - 2 * TUBE_DIAMETER);
  const vTie = [
    ...planHook(locateAnchor(u - wallDistance), [inner]),
    ...planHook(createPoint(locateAnchor(u + wallDistance), lowerCoupler.z), [lowerCoupler]),
  ];
  return vTie.length === 2 ? vTie : planHook(anchor, [inner]);
}

export function addWallTie(assembler: LayherAssembler, wall: Wall, position: TiePosition): void {
  addTie(assembler, planWallTie(assembler, wall, position), position);
}
