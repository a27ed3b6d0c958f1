import { toWorld, toWorldBox } from '../layout/lattice';
import { TUBE_DIAMETER } from '../model';
import { countAtMost, flatten, getLast, getMaxInterval, getMin, getSum } from '../sequences';
import { ITEMS } from './catalogue';
import { listMainTransoms, type DeckPlan } from './deckPlan';
import type { Strip } from './deckStrips';
import {
  BOARD_OVERHANG,
  BOARD_WIDTH,
  DECK_SURFACE,
  DECK_UNDERSIDE,
  getInsideReach,
  MIN_LOOSE_BOARD_LENGTH,
} from './dimensions';
import { addInsideStopEnds } from './insideStopEnd';
import { addInsideLadder } from './ladders';
import { findPartIndex, type Member, type TubeAssembler } from './TubeAssembler';

/** Returns the indexes in `supports` of the transoms under the two ends of the span from `start` to `end`. */
function findEndSupports(supports: readonly number[], start: number, end: number): [number, number] {
  return [countAtMost(supports, start + BOARD_OVERHANG.min - 1), countAtMost(supports, end - BOARD_OVERHANG.min) - 1];
}

function addTransoms(assembler: TubeAssembler, deck: DeckPlan): Member[] {
  const { block, lift, rows } = deck;
  const z = assembler.lattice.levels[lift];
  const firstCells = rows.map(([cell]) => cell);
  const rowOffsets = block.rowOffsets.slice(firstCells[0].row, getLast(firstCells).row + 2);
  const ledgers = [firstCells[0].front, ...firstCells.map((cell) => cell.back)].map((edge) =>
    assembler.getHorizontal(edge, z),
  );
  const mainTransoms = new Set(listMainTransoms(assembler, deck));
  const insideBoards = deck.insideStrips[0]?.boards;
  const insideStart = insideBoards ? insideBoards[0].start : Infinity;
  const insideEnd = insideBoards ? getLast(insideBoards).end : Infinity;
  const insideOverhang = { min: getInsideReach(assembler.params) };
  const { faceIndex } = block;

  let neighbours: Member[] = [];
  return deck.supports.map((u) => {
    const role = mainTransoms.has(u) ? 'transom' : 'boardTransom';
    const nodes = rowOffsets.map((v) => toWorld(block, u, v, z + TUBE_DIAMETER));
    const endOverhang = u >= insideStart && u <= insideEnd ? insideOverhang : undefined;
    const transom = assembler.addCoupledMember(
      { role, faceIndex, lift, nodes, endOverhang, neighbours },
      'single',
      ledgers,
    );
    neighbours = [transom];
    return transom;
  });
}

function addStrip(assembler: TubeAssembler, deck: DeckPlan, strip: Strip, transoms: readonly Member[]): number[] {
  const { block, lift, supports } = deck;
  const z = assembler.lattice.levels[lift];
  const { front, back } = strip;
  return strip.boards.map(({ code, start, end, isCut }) => {
    const partIndex = assembler.addPart({
      code,
      role: 'board',
      shape: toWorldBox(block, start, front, z + DECK_UNDERSIDE, end, back, z + DECK_SURFACE),
      faceIndex: block.faceIndex,
      lift,
      isCut: isCut || back - front < BOARD_WIDTH,
    });
    if (end - start < MIN_LOOSE_BOARD_LENGTH) {
      for (const index of findEndSupports(supports, start, end)) {
        const position = toWorld(block, supports[index], front, z + DECK_UNDERSIDE);
        assembler.addFitting(ITEMS.boardClamp.code, position, [partIndex, findPartIndex(transoms[index], position)]);
      }
    }
    return partIndex;
  });
}

export function addDeck(assembler: TubeAssembler, deck: DeckPlan): void {
  const { mainStrips, insideStrips, supports } = deck;
  const transoms = addTransoms(assembler, deck);
  const boardedWidth = getSum(mainStrips.map((strip) => strip.back - strip.front));
  assembler.assembly.decks.push({
    lift: deck.lift,
    mainBoardCount: Math.floor((10 * boardedWidth) / BOARD_WIDTH) / 10,
    insideBoardCount: insideStrips.length,
    supportSpan: getMaxInterval(supports),
    partIndexes: flatten(mainStrips.concat(insideStrips).map((strip) => addStrip(assembler, deck, strip, transoms))),
  });

  const supportMembers = supports.map((u, index) => ({ u, member: transoms[index] }));
  for (const opening of deck.openings) {
    const distances = supports.map((support) => Math.abs(support - opening.head));
    addInsideLadder(assembler, opening, supportMembers[distances.indexOf(getMin(distances))]);
  }
  if (deck.openInsideLines.length > 0) {
    const { boards } = insideStrips[0];
    const [firstIndex, lastIndex] = findEndSupports(supports, boards[0].start, getLast(boards).end);
    addInsideStopEnds(assembler, deck, supportMembers.slice(firstIndex, lastIndex + 1));
  }
}
