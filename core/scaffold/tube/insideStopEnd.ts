import { getDirection, reverseInPlan } from '../geometry';
import { getProtection } from '../layout/edgeProtection';
import { toWorld } from '../layout/lattice';
import { getLast } from '../sequences';
import type { DeckPlan } from './deckPlan';
import { getInsideReach, MID_RAIL_HEIGHT, MIN_TUBE_OVERHANG, TOP_RAIL_HEIGHT } from './dimensions';
import { addPost, addRail } from './guardrails';
import type { Support } from './ladders';
import { addToeBoards, type Post } from './toeBoards';
import type { Point2 } from '../model';
import type { TubeAssembler } from './TubeAssembler';

/** Returns the post at `u` on the wall end of `transom`, adding it if it is new. */
type PostFactory = (u: number, transom: Support) => Post;

/**
 * Guards inside boards that run past the end of their wall to an outside corner and stop there.
 * Posts on their transoms carry rails across the end and back along the open side to the wall.
 * `transoms` are those under the inside boards, starting from the corner.
 */
function addStopEnd(
  assembler: TubeAssembler,
  { block, lift }: DeckPlan,
  line: number,
  transoms: readonly Support[],
  getPost: PostFactory,
): void {
  const { params, standards } = assembler;
  const { faceIndex, inward } = block;
  const reach = getInsideReach(params);
  const innerRow = getLast(block.rowOffsets);
  const addBarrier = (posts: Post[], deckSide: Point2): void => {
    const overhang = { min: MIN_TUBE_OVERHANG, max: MIN_TUBE_OVERHANG };
    const barrier = { faceIndex, lift, posts, startOverhang: overhang, endOverhang: overhang };
    for (const height of [TOP_RAIL_HEIGHT, MID_RAIL_HEIGHT]) addRail(assembler, barrier, height, []);
    addToeBoards(assembler, barrier, deckSide);
  };

  const [endTransom, ...otherTransoms] = transoms;
  const wallTransom = otherTransoms.find(({ u }) => u >= 0 && u <= (block.wall?.length ?? 0)) ?? getLast(otherTransoms);
  const endOffset = Math.round((block.lineOffsets[line] + endTransom.u) / 2);
  const cornerPost = getPost(endOffset, endTransom);
  addBarrier([cornerPost, getPost(wallTransom.u, wallTransom)], reverseInPlan(inward));

  // The other elevation's inside guardrails already cross the end, if it has them at this lift.
  const leg = getLast(block.legs[line]);
  const isEndGuarded = leg.edges.some(
    (edge) =>
      edge.wall &&
      edge.cells[0].block !== block &&
      edge.length >= reach &&
      getProtection(edge, lift, params) === 'full',
  );
  if (isEndGuarded) return;
  const legSide = toWorld(block, endOffset, innerRow, 0);
  const deckSide = getDirection(legSide, toWorld(block, endTransom.u, innerRow, 0));
  addBarrier([{ ...legSide, member: standards[leg.index] }, cornerPost], deckSide);
}

/** `transoms` are those under the inside boards of `deck`, in ascending order. */
export function addInsideStopEnds(assembler: TubeAssembler, deck: DeckPlan, transoms: readonly Support[]): void {
  const { block, lift } = deck;
  const v = getLast(block.rowOffsets) + getInsideReach(assembler.params) - MIN_TUBE_OVERHANG;
  const posts = new Map<number, Post>();
  const getPost: PostFactory = (u, transom) => {
    const position = toWorld(block, u, v, 0);
    const post = posts.get(u) ?? {
      ...position,
      member: addPost(assembler, position, transom.member, block.faceIndex, lift),
    };
    posts.set(u, post);
    return post;
  };
  for (const line of deck.openInsideLines) {
    addStopEnd(assembler, deck, line, line === 0 ? transoms : [...transoms].reverse(), getPost);
  }
}
