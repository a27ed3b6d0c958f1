/** Layher's net wall: 2.0 m of side protection net on ledgers, along the outside of the top deck. */
import { toWorld, type Block } from '../layout/lattice';
import { accumulateOffsets, countAtMost, getLast, listIntegers } from '../sequences';
import { TUBE_RADIUS } from '../tube/dimensions';
import { ITEMS } from './catalogue';
import { createSideShape, getSidePlacement, type ExposedSide } from './guardrails';
import type { LayherAssembler } from './LayherAssembler';
import { CATCH_WALL_HEIGHT } from './sizes';
import type { Level, Panel, Span } from './structure';

const NET = { length: 10_000, height: CATCH_WALL_HEIGHT, thickness: 4 };
const MAX_STRAP_SPACING = 750;

export function hasCatchWall({ params, lattice }: LayherAssembler, { faceIndex, lift }: Level): boolean {
  return params.elevations[faceIndex].roofCatch && lift === lattice.blocks[faceIndex].wall?.liftCount;
}

/** Returns the v coordinate of the middle of `span` in `block`: 0 on the outer standards, and negative outside them. */
function getSetback({ origin, inward }: Block, { start, end }: Span): number {
  return ((start.x + end.x) / 2 - origin.x) * inward.x + ((start.y + end.y) / 2 - origin.y) * inward.y;
}

/** Selects the sides on or beyond the outer standards at the eaves lift, including those of both corner bays. */
function selectCatchSides(block: Block, sides: readonly ExposedSide[]): ExposedSide[] {
  const startCorner = block.cells[0][0].left.cells.find((cell) => cell.isCorner);
  const isOnElevation = ({ kind, cell, faceIndex }: Panel): boolean =>
    kind === 'bracket' ? faceIndex === block.faceIndex : cell.block === block || cell === startCorner;
  return sides.filter(
    ({ panel, span }) => panel.lift === block.wall?.liftCount && isOnElevation(panel) && getSetback(block, span) <= 0,
  );
}

function addTopLedger(assembler: LayherAssembler, span: Span, panel: Panel): void {
  assembler.addRail(span, panel, CATCH_WALL_HEIGHT);
  span.start.carriesCatchWall = true;
  span.end.carriesCatchWall = true;
}

function addFrame(assembler: LayherAssembler, { panel, span }: ExposedSide): void {
  assembler.addLedger(span, panel);
  addTopLedger(assembler, span, panel);
  if (panel.kind !== 'bracket') return;
  // A post is jointed at its bracket, so its head is stayed back to the unjointed standard.
  addTopLedger(assembler, panel.bay.left, panel);
  addTopLedger(assembler, panel.bay.right, panel);
}

/** Each side draws its share of the net. A net is counted in the side where it starts. */
function addNets(assembler: LayherAssembler, sides: readonly ExposedSide[], offsets: readonly number[]): number[] {
  const partIndexes: number[] = [];
  sides.forEach((side, index) => {
    const shape = createSideShape(side, NET);
    const startsNet = Math.ceil(offsets[index + 1] / NET.length) > Math.ceil(offsets[index] / NET.length);
    partIndexes.push(
      startsNet
        ? assembler.addPart(ITEMS.catchNet, 'catchNet', shape, side.panel)
        : assembler.addDetail(getLast(partIndexes), 'catchNet', shape),
    );
    assembler.assembly.parts[getLast(partIndexes)].faceIndex = side.panel.faceIndex;
  });
  return partIndexes;
}

function addCatchWall(assembler: LayherAssembler, block: Block, sides: readonly ExposedSide[]): void {
  for (const side of sides) addFrame(assembler, side);
  const offsets = accumulateOffsets(sides.map(({ span }) => span.length));
  const netIndexes = addNets(assembler, sides, offsets);

  const gapCount = Math.ceil(getLast(offsets) / MAX_STRAP_SPACING);
  for (const strapIndex of listIntegers(0, gapCount)) {
    const offset = Math.round((strapIndex * getLast(offsets)) / gapCount);
    const index = Math.min(countAtMost(offsets, offset), sides.length) - 1;
    const { panel, span } = sides[index];
    const placement = getSidePlacement(panel.bay, span);
    for (const z of [panel.z, panel.z + CATCH_WALL_HEIGHT]) {
      assembler.addFitting(ITEMS.netStrap, toWorld(placement, offset - offsets[index], 0, z), netIndexes[index]);
    }
  }
  sides.forEach(({ span }, index) => {
    const wallDistance = (block.wall?.offset ?? 0) - getSetback(block, span) - TUBE_RADIUS;
    const isAlongWall = (span.start.x === span.end.x) === (block.direction.x === 0);
    if (isAlongWall) {
      assembler.assembly.catchNets.push({ wallDistance, partIndex: netIndexes[index] });
    }
  });
}

export function addRoofCatch(assembler: LayherAssembler, exposedSides: readonly ExposedSide[]): void {
  for (const block of assembler.lattice.blocks) {
    if (assembler.params.elevations[block.faceIndex].roofCatch) {
      addCatchWall(assembler, block, selectCatchSides(block, exposedSides));
    }
  }
}
