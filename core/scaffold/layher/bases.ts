import { castRay, createBasePlateShape, createPoint, getDirection, movePoint, reverseDirection } from '../geometry';
import { toWorldBox } from '../layout/lattice';
import { BASE_PLATE, type Point3 } from '../model';
import { getFamilyItem, ITEMS, SOLE_BOARDS } from './catalogue';
import { getCollarZ } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { LIMITS } from './limits';
import { ROSETTE_MARGIN, ROSETTE_SPACING } from './sizes';
import type { Bay, Span, Upright } from './structure';

const SOLE_BOARD = { halfWidth: 120, thickness: 45, minProjection: 50 };
const SOLE_BOARD_LENGTHS = [...SOLE_BOARDS.keys()];
const COLLAR_ROSETTE = { offset: ROSETTE_MARGIN, spacing: ROSETTE_SPACING };

/** The extension is taken from the ground to the underside of the collar, which slightly overstates it. */
function addJackAndCollar(assembler: LayherAssembler, upright: Upright): void {
  const { baseZ, faceIndex } = upright;
  const base = createPoint(upright, baseZ);
  const owner = { faceIndex, lift: 0 };
  const nut = createPoint(upright, getCollarZ(baseZ) - ROSETTE_MARGIN);
  const extension = nut.z - baseZ;
  const isLong = assembler.params.longJacks && extension > LIMITS.jackTravel.value;
  const partIndex = assembler.addTube(isLong ? ITEMS.longJack : ITEMS.jack, 'jack', base, nut, owner);
  assembler.addDetail(partIndex, 'basePlate', createBasePlateShape(base));
  const end = createPoint(upright, nut.z + 2 * ROSETTE_MARGIN);
  assembler.addPart(ITEMS.collar, 'collar', { kind: 'tube', start: nut, end, nodes: COLLAR_ROSETTE }, owner);
  assembler.assembly.jacks.push({
    extension,
    travel: (isLong ? LIMITS.longJackTravel : LIMITS.jackTravel).value,
    partIndex,
  });
}

/** Beds a board into the ground along `direction`, centred on `centre`. It is cut where it would meet a wall. */
function addSoleBoard(
  assembler: LayherAssembler,
  centre: Point3,
  direction: Point3,
  length: number,
  faceIndex: number,
): void {
  const obstacles = assembler.lattice.solids.filter((solid) => solid.max.z > centre.z);
  const getReach = (ray: Point3): number =>
    Math.min(length / 2, Math.max(BASE_PLATE.halfWidth, castRay(centre, ray, obstacles)));
  const start = -getReach(reverseDirection(direction));
  const end = getReach(direction);
  const { halfWidth, thickness } = SOLE_BOARD;
  const placement = { origin: centre, direction, inward: { x: direction.y, y: direction.x } };
  const shape = toWorldBox(placement, start, -halfWidth, centre.z - thickness, end, halfWidth, centre.z);
  const partIndex = assembler.addPart(getFamilyItem(SOLE_BOARDS, length), 'soleBoard', shape, { faceIndex, lift: 0 });
  if (end - start < length) assembler.assembly.parts[partIndex].isCut = true;
}

/** One board runs under both legs of each of `pairs` that it can reach on level ground. Other legs have their own. */
function addSoleBoards(assembler: LayherAssembler, legs: readonly Upright[], pairs: readonly Span[]): void {
  const remainingLegs = new Set(legs);
  for (const { start, end, length } of pairs) {
    const boardLength = SOLE_BOARD_LENGTHS.find((candidate) => candidate >= length + 2 * SOLE_BOARD.minProjection);
    if (!boardLength || start.baseZ !== end.baseZ || !remainingLegs.has(start) || !remainingLegs.has(end)) continue;
    remainingLegs.delete(start);
    remainingLegs.delete(end);
    const origin = createPoint(start, start.baseZ);
    const direction = getDirection(origin, createPoint(end, end.baseZ));
    addSoleBoard(assembler, movePoint(origin, direction, length / 2), direction, boardLength, start.faceIndex);
  }
  for (const leg of remainingLegs) {
    const direction = createPoint(assembler.lattice.blocks[leg.faceIndex].direction, 0);
    addSoleBoard(assembler, createPoint(leg, leg.baseZ), direction, SOLE_BOARD_LENGTHS[0], leg.faceIndex);
  }
}

export function addBases(assembler: LayherAssembler, stairtowerBays: readonly Bay[]): void {
  const legs = assembler.uprights.filter((upright) => upright.bracketLift === null);
  for (const leg of legs) addJackAndCollar(assembler, leg);
  if (!assembler.params.soleBoards) return;
  const bays = [...stairtowerBays, ...assembler.lattice.cells.map((cell) => assembler.getCellBay(cell))];
  addSoleBoards(
    assembler,
    legs,
    bays.flatMap((bay) => [bay.left, bay.right]),
  );
}
