import { createPoint, getDirection, reverseDirection } from '../geometry';
import { toWorld, toWorldBox, type Placement } from '../layout/lattice';
import type { Point2 } from '../model';
import { accumulateOffsets, divideEvenly, getLast } from '../sequences';
import { layBoards } from './boardLengths';
import { ITEMS } from './catalogue';
import {
  BOARD_THICKNESS,
  BOARD_WIDTH,
  DECK_SURFACE,
  MIN_TUBE_OVERHANG,
  TOP_RAIL_HEIGHT,
  TUBE_RADIUS,
} from './dimensions';
import { findPartIndex, type Member, type Overhang, type TubeAssembler } from './TubeAssembler';

const MAX_TOE_BOARD_PROJECTION = 600;
const BRICK_GUARD = { width: 1000, thickness: 6 };

export interface Post extends Point2 {
  member: Member;
}

/** A straight length of edge protection. */
export interface Barrier {
  faceIndex: number;
  lift: number;
  posts: Post[];
  startOverhang: Required<Overhang>;
  endOverhang: Required<Overhang>;
}

/** Returns local coordinates with u along the posts and v towards the deck, and the u coordinate of each post. */
function locatePosts({ posts }: Barrier, deckSide: Point2): { placement: Placement; offsets: number[] } {
  const origin = createPoint(posts[0], 0);
  const direction = getDirection(origin, createPoint(getLast(posts), 0));
  const offsets = posts.map(({ x, y }) => (x - origin.x) * direction.x + (y - origin.y) * direction.y);
  return { placement: { origin, direction, inward: deckSide }, offsets };
}

/** Stands boards on edge against the posts. Each is clipped to every post that it passes, and to the next board. */
export function addToeBoards(assembler: TubeAssembler, barrier: Barrier, deckSide: Point2): void {
  const { faceIndex, lift, posts, startOverhang, endOverhang } = barrier;
  const { placement, offsets } = locatePosts(barrier, deckSide);
  const z = assembler.lattice.levels[lift] + DECK_SURFACE;
  const forward = createPoint(placement.direction, 0);
  const getReach = ({ min }: Required<Overhang>): number => (min > MIN_TUBE_OVERHANG ? min : 0);
  const getSlack = (post: Post, overhang: Required<Overhang>): number => {
    const direction = post === posts[0] ? reverseDirection(forward) : forward;
    const clearance = assembler.getClearance(
      createPoint(post, z),
      direction,
      Math.min(overhang.max, MAX_TOE_BOARD_PROJECTION),
    );
    return Math.max(0, clearance - getReach(overhang));
  };
  const boards = layBoards(
    -getReach(startOverhang),
    getLast(offsets) + getReach(endOverhang),
    getSlack(posts[0], startOverhang),
    getSlack(getLast(posts), endOverhang),
  );

  const topZ = z + BOARD_WIDTH;
  let previousIndex: number | null = null;
  for (const { code, start, end, isCut } of boards) {
    const shape = toWorldBox(placement, start, TUBE_RADIUS, z, end, TUBE_RADIUS + BOARD_THICKNESS, topZ);
    const partIndex = assembler.addPart({ code, role: 'toeBoard', shape, faceIndex, lift, isCut });
    offsets.forEach((offset, index) => {
      if (offset < start || offset > end) return;
      const position = toWorld(placement, offset, TUBE_RADIUS, topZ);
      assembler.addFitting(ITEMS.toeBoardClip.code, position, [
        partIndex,
        findPartIndex(posts[index].member, position),
      ]);
    });
    if (previousIndex !== null) {
      const position = toWorld(placement, start, TUBE_RADIUS + BOARD_THICKNESS, topZ);
      assembler.addFitting(ITEMS.toeBoardClip.code, position, [partIndex, previousIndex]);
    }
    previousIndex = partIndex;
  }
}

/** Hangs panels from the top rail, inside the toe board. Real panels lap; each is drawn at its exposed width. */
export function addBrickGuards(assembler: TubeAssembler, barrier: Barrier, deckSide: Point2): void {
  const { faceIndex, lift } = barrier;
  const { placement, offsets } = locatePosts(barrier, deckSide);
  const z = assembler.lattice.levels[lift];
  const topZ = z + TOP_RAIL_HEIGHT;
  const v = TUBE_RADIUS + BOARD_THICKNESS;
  const panelEdges = accumulateOffsets(divideEvenly(getLast(offsets), BRICK_GUARD.width));
  panelEdges.slice(1).forEach((end, index) => {
    const shape = toWorldBox(placement, panelEdges[index], v, z + DECK_SURFACE, end, v + BRICK_GUARD.thickness, topZ);
    assembler.addPart({ code: ITEMS.brickGuard.code, role: 'brickGuard', shape, faceIndex, lift });
  });
}
