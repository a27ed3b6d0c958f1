/** Properties of a built Layher scaffold, measured from its parts' coordinates. Each returns its violations. */
import { getShapeBounds } from '@soleboard/core/scaffold/geometry';
import { LAYHER_CATALOGUE } from '@soleboard/core/scaffold/layher/catalogue';
import { BASE_LEVEL, BAY_LENGTHS } from '@soleboard/core/scaffold/layher/sizes';
import { range } from 'lodash-es';
import { getCheck, listFailedRules, listParts } from './scaffold.js';
import { findLooseParts, findUnguardedEdges, getDistanceToShape, getLength } from './scaffoldInvariants.js';

const HORIZONTAL_ROLES = ['ledger', 'transom', 'guardrail', 'bracket'];
const WEDGED_ROLES = [...HORIZONTAL_ROLES, 'facadeBrace', 'planBrace', 'ledgerBrace'];

const formatPoint = ({ x, y, z }) => `${x},${y},${z}`;
const listCountedParts = (model, ...roles) => listParts(model, ...roles).filter((part) => !part.isDetail);

/** A bracket's tip has a rosette of its own. */
export function findEndsOffRosettes(model) {
  const rosettes = listCountedParts(model, 'standard', 'collar', 'post').flatMap(({ shape: { start, end, nodes } }) =>
    range(start.z + nodes.offset, end.z, nodes.spacing).map((z) => ({ ...start, z })),
  );
  const bracketTips = listCountedParts(model, 'bracket').map((part) => part.shape.end);
  const positions = new Set([...rosettes, ...bracketTips].map(formatPoint));
  return listCountedParts(model, ...WEDGED_ROLES).filter(({ shape }) =>
    [shape.start, shape.end].some((point) => !positions.has(formatPoint(point))),
  );
}

export function findSharedRosetteHoles(model) {
  const holes = new Set();
  const isTaken = (point, farEnd) =>
    holes.size ===
    holes.add([formatPoint(point), Math.sign(farEnd.x - point.x), Math.sign(farEnd.y - point.y)].join()).size;
  return listCountedParts(model, ...HORIZONTAL_ROLES).filter(
    ({ shape: { start, end } }) => isTaken(start, end) || isTaken(end, start),
  );
}

export function findLooseCoupledTubes(model) {
  return findLooseParts(model).filter(({ role }) => role === 'tieTube' || role === 'splice');
}

/** Compares each part's drawn size with the first size in its catalogue name. */
export function findMisnumberedParts(model) {
  const roles = [
    ...HORIZONTAL_ROLES,
    'standard',
    'post',
    'tieTube',
    'facadeBrace',
    'planBrace',
    'board',
    'toeBoard',
    'deckLock',
  ];
  const unlisted = model.parts.filter((part) => !LAYHER_CATALOGUE.has(part.code));
  const missized = listCountedParts(model, ...roles).filter(({ code, role, shape, isCut }) => {
    if (LAYHER_CATALOGUE.get(code).group === 'tube') return false;
    const [nominal, second] = LAYHER_CATALOGUE.get(code)
      .name.match(/\d\.\d\d/g)
      .map((metres) => Math.round(metres * 1000));
    const { min, max } = getShapeBounds(shape);
    const planSizes = [max.x - min.x, max.y - min.y];
    if (role === 'facadeBrace') return Math.max(...planSizes) !== nominal || max.z - min.z !== second;
    if (role === 'planBrace') return Math.max(...planSizes) !== nominal || Math.min(...planSizes) !== second;
    if (shape.kind === 'tube') return Math.abs(getLength(shape) - nominal) > 1;
    return !isCut && Math.abs(Math.max(...planSizes) - nominal) > 48;
  });
  return [...unlisted, ...missized];
}

/** Each end of each deck rests on a transom or bracket, under a lift-off preventer unless that check fails. */
export function findLooseDecks(model) {
  const layers = [listCountedParts(model, 'transom', 'bracket')];
  if (getCheck(model, 'liftOffPreventers').pass) layers.push(listParts(model, 'deckLock'));
  return listParts(model, 'board').filter(({ code, shape: { min, max } }) => {
    const length = Math.round(LAYHER_CATALOGUE.get(code).name.match(/\d\.\d\d/)[0] * 1000) - 48;
    const axis = max.x - min.x === length ? 'x' : 'y';
    const centre = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2, z: max.z };
    const ends = [min[axis] - 24, max[axis] + 24].map((offset) => ({ ...centre, [axis]: offset }));
    return ends.some((end) => layers.some((parts) => !parts.some((part) => getDistanceToShape(end, part.shape) < 1)));
  });
}

/** Leaves out the deck that the lowest ladder stands on, and treats each stairwell as floor, since it has its own rails. */
export function findUnguardedDecks(model) {
  if (listFailedRules(model).includes('edgeProtection')) return [];
  const heads = listCountedParts(model, 'stair')
    .concat(listParts(model, 'ladder'))
    .map((part) => part.shape.end);
  const isFooting = ({ role, lift, shape }) =>
    role === 'board' &&
    lift === 0 &&
    !heads.some((head) => head.z === shape.max.z && getDistanceToShape(head, shape) < 3000);
  const wells = listCountedParts(model, 'stair').flatMap(({ shape }) => {
    const { min, max } = getShapeBounds(shape);
    const [marginX, marginY] = min.x === max.x ? [330, 450] : [450, 330];
    return [min.z, max.z].map((z) => ({
      role: 'gate',
      shape: {
        min: { x: min.x - marginX, y: min.y - marginY, z: z - 1 },
        max: { x: max.x + marginX, y: max.y + marginY, z },
      },
    }));
  });
  const parts = model.parts.map((part) => (isFooting(part) ? { ...part, role: 'gate' } : part));
  // Under a 1.0 m lift, its ledgers and transoms are the top rails.
  const rails = listParts(model, 'ledger', 'transom').map((part) => ({ ...part, role: 'guardrail' }));
  return findUnguardedEdges({ ...model, parts: [...parts, ...wells, ...rails] });
}

/** Unless the access check fails, a ladder or stair arrives at the level of every deck, and each ladder stands on a deck. */
export function findUnreachedDecks(model) {
  if (!getCheck(model, 'access').pass) return [];
  const decks = listParts(model, 'board');
  const ladders = listParts(model, 'ladder');
  const reachedLevels = new Set([...ladders, ...listCountedParts(model, 'stair')].map((part) => part.shape.end.z));
  return [
    ...decks.filter(({ lift, shape }) => lift > 0 && !reachedLevels.has(shape.max.z)),
    ...ladders.filter(({ shape }) => !decks.some((deck) => getDistanceToShape(shape.start, deck.shape) === 0)),
  ];
}

/** In a braced face, each ledger below the base frame is within five bays of a diagonal that reaches down to its level. */
export function findUnbracedFootLedgers(model) {
  if (listFailedRules(model).some((rule) => rule.endsWith('Bracing'))) return [];
  const braces = listParts(model, 'facadeBrace').map((part) => getShapeBounds(part.shape));
  const footLedgers = listParts(model, 'ledger').filter(({ shape }) => shape.start.z < BASE_LEVEL);
  return footLedgers.filter(({ shape }) => {
    const { min, max } = getShapeBounds(shape);
    const [axis, crossAxis] = min.y === max.y ? ['x', 'y'] : ['y', 'x'];
    const isOnOuterFace = model.layout.faces.some(
      ({ origin, direction }) => direction[axis] !== 0 && origin[crossAxis] === min[crossAxis],
    );
    const isCornerBay = getLength(shape) === model.params.frameWidth;
    if (model.type === 'independent' && (!isOnOuterFace || isCornerBay)) return false;
    return !braces.some(
      (brace) =>
        brace.min[crossAxis] === min[crossAxis] &&
        brace.max[crossAxis] === min[crossAxis] &&
        brace.min.z <= min.z &&
        Math.abs(brace.min[axis] - min[axis]) <= 5 * Math.max(...BAY_LENGTHS),
    );
  });
}
