import fc from 'fast-check';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { BAY_LENGTHS, FRAME_WIDTHS } from '@soleboard/core/scaffold/layher/sizes';
import { listAccessTypes, listTieTypes, OPTION_LABELS } from '@soleboard/core/scaffold/options';

export function buildModel(type, params = {}, system = 'tube') {
  const result = buildScaffold({ type, system, params });
  if (!result.ok) throw new Error(`buildScaffold refused the drawing: ${JSON.stringify(result.fields)}`);
  return result.model;
}

export function getCheck(model, rule) {
  const check = model.checks.find((candidate) => candidate.rule === rule);
  if (!check) throw new Error(`The model has no result for rule "${rule}".`);
  return check;
}

export function listFailedRules(model) {
  return model.checks.filter((check) => !check.pass).map((check) => check.rule);
}

export function listParts(model, ...roles) {
  return model.parts.filter((part) => roles.includes(part.role));
}

export function sumQuantities(entries) {
  const totals = {};
  for (const [code, quantity] of entries) totals[code] = (totals[code] ?? 0) + quantity;
  return totals;
}

export function getQuantities(model) {
  return sumQuantities(model.loadList.lines.map((line) => [line.code, line.qty]));
}

const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const createChoice = (name) => fc.constantFrom(...Object.keys(OPTION_LABELS[name]));
/** Half of the lengths are round numbers, which land on stock lengths and limits. */
const createLength = (min, max) =>
  fc.oneof(
    createInteger(min, max),
    createInteger(Math.ceil(min / 100), Math.floor(max / 100)).map((value) => value * 100),
  );
/** Omits each optional key half of the time, so that it takes its default. */
const createRecord = (required, optional) =>
  fc.record({
    ...required,
    ...Object.fromEntries(
      Object.entries(optional).map(([key, value]) => [key, fc.oneof(fc.constant(undefined), value)]),
    ),
  });

const bayLengths = fc.array(createLength(600, 2700), { maxLength: 4 });
const ground = {
  groundFall: createLength(-2500, 2500),
  groundSteps: fc.array(fc.record({ distance: createLength(0, 1500), drop: createLength(-1200, 1200) }), {
    maxLength: 2,
  }),
};
const elevation = createRecord(
  { length: createLength(2000, 11_000), join: fc.constantFrom('outside', 'outside', 'inside', 'opposite') },
  {
    ...ground,
    bayLengths,
    lifts: createInteger(1, 4),
    gableLifts: createInteger(0, 2),
    ladderBay: createInteger(1, 5),
  },
);
const loopElevations = fc
  .array(elevation, { minLength: 4, maxLength: 4 })
  .map((sides) =>
    sides.map((side, index) => ({ ...side, join: 'outside', ...(index === 3 && { groundFall: 0, groundSteps: [] }) })),
  );

const SHAPES = {
  independent: fc.oneof(
    { weight: 4, arbitrary: fc.record({ elevations: fc.array(elevation, { minLength: 1, maxLength: 3 }) }) },
    { weight: 1, arbitrary: fc.record({ elevations: loopElevations, allRound: fc.constant(true) }) },
  ),
  birdcage: createRecord(
    { length: createLength(1500, 12_000), width: createLength(1500, 8000) },
    { ...ground, bayLengths, groundFallAcross: createLength(-1000, 1000) },
  ),
  tower: createRecord({ length: createLength(900, 4000), width: createLength(900, 3000) }, ground),
  liftShaft: fc.record({ shaftLength: createLength(1500, 5000), shaftWidth: createLength(1500, 4000) }),
  platformOnPlant: createRecord(
    { length: createLength(3000, 9000), width: createLength(2500, 6000), plantHeight: createLength(500, 7000) },
    {
      plantLength: createLength(500, 4000),
      plantWidth: createLength(500, 3000),
      plantOffsetX: createLength(-1500, 1500),
      legLevels: fc.array(
        fc.record({ leg: fc.constantFrom('A1', 'A2', 'B1', 'B2'), level: createLength(-1500, 1800) }),
        { maxLength: 2 },
      ),
    },
  ),
};

const bracketLifts = fc.oneof(createChoice('bracketLifts'), fc.array(createInteger(1, 6), { maxLength: 3 }));
const layherOptions = createRecord(
  {},
  {
    liftHeight: fc.constantFrom(1500, 2000),
    liftHeights: fc.array(fc.constantFrom(1000, 1500, 2000, 2500), { maxLength: 3 }),
    bayLength: fc.constantFrom(1570, 2070, 2570, 3070),
    frameWidth: fc.constantFrom(...FRAME_WIDTHS),
    insideBrackets: createChoice('brackets'),
    insideBracketLifts: bracketLifts,
    outsideBrackets: createChoice('brackets'),
    outsideBracketLifts: bracketLifts,
    tiePattern: createChoice('tiePattern'),
    liftOffPreventers: fc.boolean(),
    longJacks: fc.boolean(),
    roofCatch: fc.boolean(),
  },
);

/** Rounds the bays of `params` up to catalogue lengths, and moves `roofCatch` to each elevation. */
function adaptToLayher({ roofCatch, ...params }) {
  const roundBays = (lengths) => lengths?.map((length) => BAY_LENGTHS.find((bayLength) => bayLength >= length));
  // Random bays would rarely span from one corner to the next, so only an open-ended first wall keeps them.
  const elevations = params.elevations?.map((side, index) => ({
    ...side,
    roofCatch,
    bayLengths: index === 0 && !params.allRound ? roundBays(side.bayLengths) : [],
  }));
  return { ...params, elevations, bayLengths: roundBays(params.bayLengths) };
}

/** Returns an arbitrary of valid parameters for `type`, both inside and outside the limits of the checks. */
export function createParamsArbitrary(type, system = 'tube') {
  const options = createRecord(
    { lifts: createInteger(1, 6) },
    {
      liftHeight: createLength(1400, 2600),
      liftHeights: fc.array(createLength(1300, 3000), { maxLength: 2 }),
      pavementLift: fc.boolean(),
      bayLength: createLength(1200, 2700),
      dutyClass: createInteger(1, 4),
      loadedLifts: createInteger(1, 3),
      boardedLifts: fc.oneof(createChoice('boardedLifts'), fc.array(createInteger(1, 6), { maxLength: 3 })),
      mainBoards: createInteger(2, 7),
      insideBoards: createInteger(0, 4),
      wallGap: createInteger(50, 450),
      boardSupportSpacing: createLength(900, 1500),
      insideGuardrails: fc.boolean(),
      brickGuards: fc.boolean(),
      cladding: createChoice('cladding'),
      tieType: fc.constantFrom(...listTieTypes(type, system)),
      tieEveryLifts: createInteger(1, 3),
      tieEveryBays: createInteger(1, 3),
      tieTopLift: fc.boolean(),
      frameBracing: createChoice('frameBracing'),
      facadeBraceEveryBays: createInteger(0, 8),
      planBracing: fc.boolean(),
      checkCouplers: fc.boolean(),
      access: fc.constantFrom(...listAccessTypes(type, system)),
      landingEveryLifts: createInteger(1, 4),
      location: createChoice('location'),
      groundType: createChoice('groundType'),
      soleBoards: fc.boolean(),
    },
  );
  const isLayher = system === 'layher';
  return fc
    .tuple(SHAPES[type], options, ...(isLayher ? [layherOptions] : []))
    .map((groups) => Object.assign({}, ...groups))
    .map((params) => JSON.parse(JSON.stringify(isLayher ? adaptToLayher(params) : params)));
}
