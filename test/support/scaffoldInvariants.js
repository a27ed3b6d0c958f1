/** System-neutral properties of a built scaffold, measured from its parts' coordinates. Each returns its violations. */
import { getShapeBounds } from '@soleboard/core/scaffold/geometry';
import { getCheck, listParts } from './scaffold.js';

const AXES = ['x', 'y', 'z'];
/** The farthest that a fitting may be from the centre line or surface of a part that it joins. */
const FITTING_REACH = 100;
/** A butt end or a ladder clamp bridges more. */
const LONG_FITTING_REACH = 300;

const subtractPoints = (first, second) => AXES.map((axis) => first[axis] - second[axis]);
const getDotProduct = (first, second) => first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

export function getLength({ start, end }) {
  return Math.hypot(...subtractPoints(end, start));
}

export function getDistanceToShape(point, shape) {
  if (shape.kind === 'box') {
    return Math.hypot(...AXES.map((axis) => Math.max(shape.min[axis] - point[axis], 0, point[axis] - shape.max[axis])));
  }
  const axis = subtractPoints(shape.end, shape.start);
  const offset = subtractPoints(point, shape.start);
  const fraction = Math.max(0, Math.min(1, getDotProduct(offset, axis) / getDotProduct(axis, axis)));
  return Math.hypot(...offset.map((value, index) => value - fraction * axis[index]));
}

function isNearInPlan({ min, max }, { x, y }, margin) {
  return x >= min.x - margin && x <= max.x + margin && y >= min.y - margin && y <= max.y + margin;
}

export function findUnsupportedLegs(model) {
  const standards = listParts(model, 'standard', 'jack', 'collar').map((part) => part.shape);
  const plates = listParts(model, 'basePlate');
  const misplacedStandards = standards.filter(
    ({ start }) => !model.layout.legs.some((leg) => leg.x === start.x && leg.y === start.y),
  );
  const brokenLegs = model.layout.legs.filter((leg) => {
    const tubes = standards.filter(({ start, end }) => [start, end].every(({ x, y }) => x === leg.x && y === leg.y));
    tubes.sort((first, second) => first.start.z - second.start.z);
    const isContinuous = tubes.every((tube, index) => tube.start.z === (tubes[index - 1]?.end.z ?? leg.baseZ));
    const hasPlate = plates.some((plate) => getDistanceToShape({ ...leg, z: leg.baseZ }, plate.shape) === 0);
    return !(isContinuous && hasPlate && tubes.at(-1)?.end.z > leg.topZ);
  });
  return [...misplacedStandards, ...brokenLegs];
}

export function findDetachedFittings({ parts }) {
  return parts.filter(({ joins = [], shape, role }) => {
    const isLong = role === 'tie' || joins.some((index) => parts[index].role === 'ladder');
    const reach = isLong ? LONG_FITTING_REACH : FITTING_REACH;
    return joins.some((index) => getDistanceToShape(shape.position, parts[index].shape) > reach);
  });
}

/** Returns the tubes, toe boards and ladders that are held at fewer than two points. A base plate counts as one. */
export function findLooseParts({ parts }) {
  const positions = parts.map(() => new Set());
  for (const { joins = [], shape } of parts) {
    for (const index of joins) positions[index].add(JSON.stringify(shape.position));
  }
  const plates = parts.filter((part) => part.role === 'basePlate');
  const standsOnPlate = ({ shape }) =>
    shape.kind === 'tube' && plates.some((plate) => getDistanceToShape(shape.start, plate.shape) === 0);
  const isHeld = (part, { size }) => size >= 2 || (size === 1 && standsOnPlate(part));
  const needsFittings = ({ shape, role }) => shape.kind === 'tube' || role === 'ladder' || role === 'toeBoard';
  return parts.filter((part, index) => needsFittings(part) && !isHeld(part, positions[index]));
}

/** Returns identical parts, boards that overlap, and ledgers, standards or rails that run inside one another. */
export function findDoubledParts(model) {
  const keys = new Set();
  const copies = model.parts.filter(
    ({ code, role, shape, joins }) => keys.size === keys.add(JSON.stringify([code, role, shape, joins])).size,
  );
  const getOverlaps = (first, second) =>
    AXES.map((axis) => Math.min(first.max[axis], second.max[axis]) - Math.max(first.min[axis], second.min[axis]));
  const findOverlapping = (role, isDoubled) => {
    const boxes = listParts(model, role).map((part) => getShapeBounds(part.shape));
    return boxes.filter((box, index) =>
      boxes.some(
        (other, otherIndex) =>
          otherIndex < index &&
          other.min.z <= box.max.z &&
          box.min.z <= other.max.z &&
          isDoubled(getOverlaps(box, other)),
      ),
    );
  };
  const sharesLength = (overlaps) => Math.min(...overlaps) >= 0 && Math.max(...overlaps) > FITTING_REACH;
  return [
    ...copies,
    ...findOverlapping('board', (overlaps) => Math.min(...overlaps) > 0),
    ...['standard', 'ledger', 'guardrail'].flatMap((role) => findOverlapping(role, sharesLength)),
  ];
}

/** Returns each board's longest span between the transoms under it, and its overhang at each end. */
export function measureBoards(model) {
  const transoms = listParts(model, 'transom', 'boardTransom').map((part) => getShapeBounds(part.shape));
  return listParts(model, 'board').map(({ shape: { min, max }, faceIndex }) => {
    const [along, across] = model.layout.faces[faceIndex].direction.x === 0 ? ['y', 'x'] : ['x', 'y'];
    const beneath = transoms.filter(
      (tube) => Math.abs(min.z - tube.min.z) <= 25 && tube.min[along] === tube.max[along],
    );
    const isCarriedAt = (offset, side) =>
      beneath.some((tube) => tube.min[along] === offset && tube.min[across] <= side && tube.max[across] >= side);
    const supports = [...new Set(beneath.map((tube) => tube.min[along]))]
      .filter((offset) => offset >= min[along] + 50 && offset <= max[along] - 50)
      .filter((offset) => isCarriedAt(offset, min[across]) && isCarriedAt(offset, max[across]))
      .sort((first, second) => first - second);
    const spans = supports.slice(1).map((offset, index) => offset - supports[index]);
    const overhang = Math.max(supports[0] - min[along], max[along] - supports.at(-1));
    return { min, max, span: spans.length === 0 ? Infinity : Math.max(...spans), overhang };
  });
}

function isAhead({ min, max }, axis, sign, point) {
  return sign > 0 ? max[axis] > point[axis] : min[axis] < point[axis];
}

function listBoardEdgeProbes({ min, max }, distance) {
  const listOffsets = (axis) =>
    max[axis] - min[axis] < 700
      ? [(min[axis] + max[axis]) / 2]
      : [min[axis] + 200, (min[axis] + max[axis]) / 2, max[axis] - 200];
  return [
    ...listOffsets('y').flatMap((y) => [
      { axis: 'x', sign: -1, x: min.x - distance, y },
      { axis: 'x', sign: 1, x: max.x + distance, y },
    ]),
    ...listOffsets('x').flatMap((x) => [
      { axis: 'y', sign: -1, x, y: min.y - distance },
      { axis: 'y', sign: 1, x, y: max.y + distance },
    ]),
  ];
}

/** True if `point` is between the standards at `z` or over the inside boards, rather than on projecting board ends. */
function isOnPlatform({ layout, type }, { faceIndex }, point, deckBoards) {
  const { origin, direction, gridLines } = layout.faces[type === 'independent' ? faceIndex : 0];
  const offset = (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
  const bayEnd = gridLines.findIndex((line) => line.offset > offset);
  if (bayEnd < 1) return false;
  return [0.05, 0.3, 0.5, 0.7, 0.95].every((fraction) => {
    const target = gridLines[bayEnd - 1].offset * (1 - fraction) + gridLines[bayEnd].offset * fraction;
    const probe = { x: point.x + (target - offset) * direction.x, y: point.y + (target - offset) * direction.y };
    return deckBoards.some((box) => isNearInPlan(box, probe, 0));
  });
}

/**
 * Steps off each side of each board. Where that reaches neither more deck nor a wall within 225 mm,
 * the step must have crossed a toe board, a rail at least 950 mm high, and a rail between with no gap over 470 mm.
 */
export function findUnguardedEdges(model) {
  const stepDistance = 110;
  const walls = model.layout.solids.filter((solid) => solid.kind === 'building' || solid.kind === 'shaftWall');
  const isGapReported = walls.length > 0 && !getCheck(model, 'edgeProtection').pass;
  const wallReach = isGapReported ? 500 : 225;
  const boards = listParts(model, 'board');
  const rails = listParts(model, 'guardrail').map((part) => getShapeBounds(part.shape));

  return [...new Set(boards.map((board) => board.shape.max.z))].flatMap((z) => {
    const gates = listParts(model, 'gate').map((part) => part.shape);
    const deck = [...boards.map((part) => part.shape), ...gates].filter((box) => box.max.z === z);
    const listRails = (low, high) => rails.filter(({ min, max }) => min.z >= z + low && max.z <= z + high);
    const layers = [
      listParts(model, 'toeBoard')
        .map((part) => part.shape)
        .filter(({ min, max }) => min.z === z && max.z >= z + 150),
      listRails(482, 644),
      listRails(950, 1000),
    ].map((layer) => [...layer, ...gates.filter((gate) => gate.min.z === z)]);

    const isGuarded = (board, { axis, sign, ...point }) => {
      const getPointBeyondEdge = (distance) => ({ ...point, [axis]: point[axis] + sign * (distance - stepDistance) });
      if (deck.some((box) => isNearInPlan(box, getPointBeyondEdge(25.5), 25))) return true;
      if (
        walls.some(
          (wall) =>
            wall.max.z > z && isNearInPlan(wall, getPointBeyondEdge(0), wallReach) && isAhead(wall, axis, sign, point),
        )
      ) {
        return true;
      }
      const isBoardEnd = model.layout.faces[board.faceIndex].direction[axis] !== 0;
      const foothold = getPointBeyondEdge(-5);
      if (!isBoardEnd && !isOnPlatform(model, board, foothold, deck)) return true;
      const across = axis === 'x' ? 'y' : 'x';
      const isCrossed = ({ min, max }) => {
        const setback = sign * (point[axis] - min[axis]);
        return (
          setback >= 0 &&
          setback <= (isBoardEnd ? 1100 : 220) &&
          min[across] <= point[across] &&
          max[across] >= point[across]
        );
      };
      return layers.every((layer) => layer.some(isCrossed));
    };
    return boards
      .filter((board) => board.shape.max.z === z)
      .flatMap((board) => listBoardEdgeProbes(board.shape, stepDistance).filter((probe) => !isGuarded(board, probe)))
      .map((probe) => ({ ...probe, z }));
  });
}

/** Returns the tubes and boards that enter a wall, other than tie tubes. */
export function findPartsInWalls(model) {
  const walls = model.layout.solids.filter((solid) => solid.kind === 'building' || solid.kind === 'shaftWall');
  const isInside = (box) =>
    walls.some((wall) => AXES.every((axis) => box.min[axis] < wall.max[axis] && box.max[axis] > wall.min[axis]));
  return model.parts.filter(({ role, shape }) => {
    if (shape.kind === 'tube') {
      return role !== 'tieTube' && [shape.start, shape.end].some((point) => isInside({ min: point, max: point }));
    }
    return (role === 'board' || role === 'toeBoard') && isInside(shape);
  });
}

/** Returns the ties that are not on the surface of a wall, gable or plant. */
export function findFloatingTies(model) {
  return listParts(model, 'tie').filter(({ shape }) =>
    model.layout.solids.every((solid) => getDistanceToShape(shape.position, { ...solid, kind: 'box' }) > 1),
  );
}

export function findNonIntegerParts({ parts }) {
  return parts.filter(({ shape }) => {
    const { min, max } = getShapeBounds(shape);
    return !AXES.every((axis) => Number.isInteger(min[axis]) && Number.isInteger(max[axis]));
  });
}

/** Returns the level of the ground line of `face` under `point`. It is level beyond the ends, and lower at a step. */
function getGroundZ({ origin, direction, ground }, point) {
  const offset = (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
  const levelsAtOffset = ground.filter((vertex) => vertex.offset === offset).map((vertex) => vertex.z);
  if (levelsAtOffset.length > 0) return Math.min(...levelsAtOffset);
  const before = ground.findLast((vertex) => vertex.offset < offset);
  const after = ground.find((vertex) => vertex.offset > offset);
  if (!before || !after) return (before ?? after).z;
  return before.z + ((after.z - before.z) * (offset - before.offset)) / (after.offset - before.offset);
}

/** Returns the ledgers, transoms and braces that end below ground, unless a check reports a step in the way. */
export function findBuriedTubeEnds(model) {
  if (model.type === 'platformOnPlant' || model.checks.some((check) => check.rule === 'groundSteps')) return [];
  const { faces } = model.layout;
  const getCrossFall = (point) =>
    model.type === 'independent' ? 0 : getGroundZ(faces[1], point) - faces[1].ground[0].z;
  return listParts(model, 'ledger', 'transom', 'ledgerBrace', 'facadeBrace', 'planBrace').filter(
    ({ shape, faceIndex }) =>
      [shape.start, shape.end].some((point) => point.z < getGroundZ(faces[faceIndex], point) + getCrossFall(point)),
  );
}
