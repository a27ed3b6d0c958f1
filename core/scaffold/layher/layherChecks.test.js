import { describe, expect, it } from 'vitest';
import { buildModel, getCheck, listFailedRules, listParts } from '../../../test/support/scaffold.js';
import { findFixes } from '../fixes';

const createFacade = (params = {}, elevation = {}) => [
  'independent',
  { elevations: [{ length: 10_280, ...elevation }], ...params },
];
const createTower = (params = {}) => ['tower', params];
const createIndoorTower = (params) => createTower({ location: 'indoors', ...params });
const createRoofCatch = (params) => createFacade(params, { roofCatch: true });
const createSheet = (limits) => ({ compliance: { reference: 'TG30-1', ...limits } });
const createDesign = (limits) => createSheet({ kind: 'design', ...limits });
const createPlatform = (params) => ['platformOnPlant', { ...createDesign({ legLoad: 12 }), ...params }];
const createStep = (drop) => ({ groundSteps: [{ distance: 9000, drop }] });
const createStairOverStep = (drop) =>
  createFacade({ access: 'stair' }, { ladderBay: 2, groundSteps: [{ distance: 3500, drop }] });
const createRecess = (params, length = 3580) => [
  'independent',
  { elevations: [{ length: 8000 }, { join: 'inside', length }, { join: 'inside', length: 8000 }], ...params },
];
/** The corner bay is as tall as the second wall, so its top brackets are a lift above the first wall's net. */
const createSteppedCorner = (outsideBracketLifts) => [
  'independent',
  { frameWidth: 730, outsideBrackets: 'narrow', outsideBracketLifts, elevations: [{ roofCatch: true, lifts: 2 }, {}] },
];

const LONG_BAYS = { length: 6140, bayLengths: [3070, 3070] };
/** The inside of the net is this far from the wall at the default width and gap. */
const NET_DISTANCE = 1221;

/** Each case is `[outcome, description, [type, params]]`. */
const CASES = {
  liftHeight: [
    ['pass', '2.0 m', createFacade()],
    ['fail', '2.5 m', createFacade({ liftHeights: [null, 2500] })],
    ['fail', '2.5 m, even to a design', createFacade({ liftHeight: 2500, ...createDesign({ maxLiftHeight: 3000 }) })],
    ['fail', '2.0 m on a sheet for 1.5 m', createFacade(createSheet({ maxLiftHeight: 1500 }))],
    ['pass', 'a stairtower’s leg that is free for 2.0 m below a step', createStairOverStep(1750)],
    ['fail', 'a stairtower’s leg that is free for 2.01 m below a step', createStairOverStep(1760)],
  ],
  height: [
    ['confirm', '24 m plus the jacks', createFacade({ lifts: 12 })],
    ['fail', '20 mm more', createFacade({ lifts: 12 }, { groundFall: 20 })],
    ['pass', 'a sheet’s limit', createFacade({ lifts: 13, ...createSheet({ maxHeight: 26_250 }) })],
    ['fail', 'over a sheet’s limit', createFacade({ lifts: 13, ...createSheet({ maxHeight: 26_249 }) })],
  ],
  deckClass: [
    ['pass', 'class 4 on 3.07 × 1.09 m', createFacade({ dutyClass: 4 }, LONG_BAYS)],
    ['pass', 'class 3 on 2.57 × 1.40 m', createFacade({ frameWidth: 1400 })],
    ['fail', 'class 4 on 2.57 × 1.40 m', createFacade({ frameWidth: 1400, dutyClass: 4 })],
    ['pass', 'class 2 on 2.57 m square', createTower({ dutyClass: 2 })],
    ['fail', 'class 3 on 2.57 m square', createTower({ dutyClass: 3 })],
    ['fail', 'a sheet that states no span', createTower({ dutyClass: 3, ...createSheet({ maxDutyClass: 3 }) })],
    [
      'asEntered',
      'a sheet’s class and span',
      createTower({ dutyClass: 3, ...createSheet({ maxDutyClass: 3, maxBayLength: 2570 }) }),
    ],
  ],
  accessDeckClass: [
    ['confirm', 'the unconfirmed class 3', createFacade()],
    ['pass', 'class 4 on 2.57 m', createFacade({ dutyClass: 4 })],
    ['fail', 'class 4 on 3.07 m', createFacade({ dutyClass: 4 }, LONG_BAYS)],
  ],
  narrowDeckClass: [['confirm', 'the unconfirmed 0.19 m deck', createTower()]],
  bayLength: [
    ['pass', 'a sheet’s limit', createFacade(createSheet({ maxBayLength: 2570 }))],
    ['fail', 'over a sheet’s limit', createFacade(createSheet({ maxBayLength: 2569 }))],
  ],
  platformWidth: [
    ['pass', 'a 1.40 m tower on a six-board sheet', createTower({ width: 1400, ...createSheet({ maxMainBoards: 6 }) })],
    [
      'fail',
      'a 1.40 m tower on a five-board sheet',
      createTower({ width: 1400, ...createSheet({ maxMainBoards: 5 }) }),
    ],
    ['pass', 'three decks on a five-board sheet', createFacade(createSheet({ maxMainBoards: 5 }))],
    ['fail', 'three decks on a four-board sheet', createFacade(createSheet({ maxMainBoards: 4 }))],
  ],
  insideBoards: [
    [
      'pass',
      'one deck on a two-board sheet',
      createFacade({ insideBrackets: 'narrow', ...createSheet({ maxInsideBoards: 2 }) }),
    ],
    [
      'fail',
      'two decks on a two-board sheet',
      createFacade({ insideBrackets: 'wide', ...createSheet({ maxInsideBoards: 2 }) }),
    ],
  ],
  cladding: [
    ['pass', 'none', createFacade()],
    ['fail', 'netting', createFacade({ cladding: 'netting' })],
    [
      'pass',
      'netting on a netted sheet',
      createFacade({ cladding: 'netting', ...createSheet({ cladding: 'netting' }) }),
    ],
    [
      'fail',
      'sheeting on a netted sheet',
      createFacade({ cladding: 'sheeting', ...createSheet({ cladding: 'netting' }) }),
    ],
  ],
  loadedLifts: [
    ['pass', 'one', createFacade()],
    ['fail', 'two', createFacade({ loadedLifts: 2 })],
    ['pass', 'two on a sheet for two', createFacade({ loadedLifts: 2, ...createSheet({ maxLoadedLifts: 2 }) })],
  ],
  wind: [['confirm', 'outdoors', createFacade()]],
  tieDuty: [['confirm', 'any ties', createFacade()]],
  legLoad: [
    ['confirm', 'just under 45 kN', ['birdcage', { lifts: 7, boardedLifts: 'all', dutyClass: 4, loadedLifts: 3 }]],
    ['fail', 'one more loaded lift', ['birdcage', { lifts: 7, boardedLifts: 'all', dutyClass: 4, loadedLifts: 4 }]],
  ],
  ties: [
    ['fail', 'none', createFacade({ tieType: 'none' })],
    ['fail', 'a line out of reach of the wall', createFacade({}, { length: 5000, bayLengths: [2570, 3070] })],
    ['fail', 'inner lines that the pattern never reaches', createFacade({ tieTopLift: false })],
    ['pass', 'staggered and unclad', createFacade({ lifts: 6, tiePattern: 'staggered' })],
    ['fail', 'staggered and netted', createFacade({ lifts: 6, tiePattern: 'staggered', cladding: 'netting' })],
    ['fail', 'staggered with brackets', createFacade({ lifts: 6, tiePattern: 'staggered', insideBrackets: 'narrow' })],
    ['pass', '4 m with brackets', createFacade({ lifts: 6, tiePattern: 'every4m', insideBrackets: 'narrow' })],
    ['pass', '4 m and netted', createFacade({ tiePattern: 'every4m', cladding: 'netting' })],
    ['fail', '4 m and sheeted', createFacade({ tiePattern: 'every4m', cladding: 'sheeting' })],
    ['pass', 'automatic and sheeted', createFacade({ cladding: 'sheeting' })],
    ['pass', 'automatic down a 5 m slope', createFacade({ lifts: 6 }, { groundFall: 5000 })],
    ['pass', 'a sheet’s spacing', createFacade({ tiePattern: 'every4m', ...createSheet({ maxTieSpacingUp: 4000 }) })],
    [
      'fail',
      'over a sheet’s spacing',
      createFacade({ tiePattern: 'every4m', ...createSheet({ maxTieSpacingUp: 3999 }) }),
    ],
    ['fail', 'staggered on a 4 m sheet', createFacade({ lifts: 6, ...createSheet({ maxTieSpacingUp: 4000 }) })],
    [
      'pass',
      'staggered on a 4 m by two bays sheet',
      createFacade({ lifts: 6, ...createSheet({ maxTieSpacingUp: 4000, maxTieSpacingAlong: 5140 }) }),
    ],
    ['fail', 'an untied shaft', ['liftShaft', { tieType: 'none' }]],
  ],
  tieSpacingAlong: [
    ['fail', 'a shaft wider than a sheet’s limit', ['liftShaft', createSheet({ maxTieSpacingAlong: 1000 })]],
    ['pass', 'a sheet’s limit', createFacade(createSheet({ maxTieSpacingAlong: 5140 }))],
    ['fail', 'over a sheet’s limit', createFacade(createSheet({ maxTieSpacingAlong: 5139 }))],
  ],
  tieSpacingUp: [
    ['pass', 'a shaft tied every 4 m', ['liftShaft', {}]],
    ['fail', 'a shaft tied every 4.5 m', ['liftShaft', { liftHeight: 1500, tieEveryLifts: 3 }]],
  ],
  topTie: [
    ['pass', 'every line', createFacade()],
    ['fail', 'an untied top deck', createFacade({ tieTopLift: false, tiePattern: 'every4m' })],
    ['fail', 'alternate lines', createFacade({ lifts: 6, tieTopLift: false })],
    ['confirm', 'the bare ends of a gable step', createFacade({}, { gableLifts: 1 })],
    ['fail', 'the netted ends of a gable step', createFacade({ cladding: 'netting' }, { gableLifts: 1 })],
  ],
  facadeBracing: [
    [
      'fail',
      'one brace in the middle of seven bays',
      createFacade(
        { facadeBraceEveryBays: 7 },
        { length: 15_000, bayLengths: [2070, 2070, 2070, 2570, 2070, 2070, 2070] },
      ),
    ],
    ['pass', 'one bay in five', createFacade({ facadeBraceEveryBays: 5 }, { length: 25_700 })],
    ['fail', 'one bay in six', createFacade({ facadeBraceEveryBays: 6 }, { length: 25_700 })],
    ['pass', 'a stairtower at a braced bay', createFacade({ access: 'stair' }, { length: 25_700, ladderBay: 6 })],
  ],
  frameBracing: [
    [
      'pass',
      'six bays, some filled by plant',
      createPlatform({ bayLength: 1400, width: 6000, plantHeight: 1600, plantWidth: 3400, plantOffsetY: -1800 }),
    ],
    ['pass', 'every line of a birdcage', ['birdcage', {}]],
    ['fail', 'alternate lines', ['birdcage', { frameBracing: 'alternate' }]],
    ['fail', 'an unbraced tower', createTower({ frameBracing: 'none' })],
  ],
  planBracing: [
    [
      'fail',
      'none, where tall plant displaces bays',
      createPlatform({ length: 7000, width: 3089, plantHeight: 4222, lifts: 2, planBracing: false }),
    ],
    ['pass', 'plan braces at undecked lifts', createFacade({ boardedLifts: 'top', access: 'stair' })],
    ['fail', 'none', createFacade({ boardedLifts: 'top', access: 'stair', planBracing: false })],
    ['fail', 'a width that none fits', createFacade({ boardedLifts: 'top', access: 'stair', frameWidth: 1400 })],
  ],
  liftOffPreventers: [
    ['pass', 'all fitted', createFacade({ insideBrackets: 'narrow' })],
    ['fail', 'none', createFacade({ liftOffPreventers: false })],
  ],
  access: [
    ['fail', 'none', createFacade({ access: 'none' })],
    ['pass', 'access decks in 1.57 m', createFacade({}, { bayLengths: [1570, 2570], ladderBay: 1 })],
    ['fail', 'access decks in 1.40 m', createFacade({}, { bayLengths: [1400, 2570], ladderBay: 1 })],
    ['pass', 'a stairtower at 2.57 m', createFacade({ access: 'stair' }, { bayLengths: [2070, 2570], ladderBay: 2 })],
    ['fail', 'a stairtower at 2.07 m', createFacade({ access: 'stair' }, { bayLengths: [2070, 2570], ladderBay: 1 })],
    ['confirm', 'a stairtower at the only bay to brace', createFacade({ access: 'stair' }, { length: 2570 })],
    ['confirm', 'a ladder in a short lift', createFacade({ liftHeights: [1500] })],
    ['confirm', 'an entrance high above the ground', createFacade({}, { groundFall: 400, ladderBay: 4 })],
  ],
  stairtower: [
    ['confirm', 'no design', createFacade({ access: 'stair' })],
    [
      'toDesign',
      'a design that covers it',
      createFacade({ access: 'stair', ...createDesign({ designCovers: ['stairtower'] }) }),
    ],
  ],
  brackets: [
    ['pass', 'a 2.0 m lift', createFacade({ outsideBrackets: 'wide' })],
    ['pass', 'a corner', ['independent', { elevations: [{}, {}], outsideBrackets: 'wide' }]],
    ['fail', 'a 1.5 m lift', createFacade({ outsideBrackets: 'wide', liftHeight: 1500 })],
    ['fail', 'no ties', createFacade({ outsideBrackets: 'wide', tieType: 'none' })],
  ],
  bracketsDrawn: [
    [
      'confirm',
      'no bay clear of the stairtower',
      createFacade({ access: 'stair', outsideBrackets: 'narrow' }, { length: 5140 }),
    ],
    [
      'confirm',
      'only an undecked lift chosen',
      createFacade({ boardedLifts: 'top', insideBrackets: 'narrow', insideBracketLifts: [1] }),
    ],
  ],
  jackTravel: [
    ['pass', '410 mm on a short jack', createFacade({ longJacks: false }, createStep(260))],
    ['fail', '411 mm on a short jack', createFacade({ longJacks: false }, createStep(261))],
    ['pass', '549 mm on a long jack', createFacade({}, createStep(399))],
  ],
  roofPitch: [
    ['confirm', 'a flat roof', createRoofCatch({ roof: 'flat' })],
    ['confirm', '22.5°', createRoofCatch({ roofPitch: 22.5 })],
    ['pass', '23°', createRoofCatch({ roofPitch: 23 })],
    ['pass', '60°', createRoofCatch({ roofPitch: 60 })],
    ['fail', '60.5°', createRoofCatch({ roofPitch: 60.5 })],
  ],
  roofCatchDistance: [
    ['pass', '0.70 m', createRoofCatch({ eavesOverhang: NET_DISTANCE - 700 })],
    ['fail', '0.699 m', createRoofCatch({ eavesOverhang: NET_DISTANCE - 699 })],
    ['pass', 'a corner bay with brackets', createSteppedCorner('all')],
    ['fail', 'a corner bay without brackets', createSteppedCorner('top')],
  ],
  roofCatchCoverage: [
    ['confirm', 'a deck 226 mm outside the eaves', createRoofCatch({ wallGap: 526, insideGuardrails: true })],
    [
      'confirm',
      'a top lift without its inside brackets',
      createRoofCatch({ insideBrackets: 'wide', insideBracketLifts: [2] }),
    ],
    ['confirm', 'a gable', createFacade({}, { roofCatch: true, gableLifts: 1 })],
  ],
  projectionClearance: [
    ['fail', 'a stairtower in a recess', createRecess({ access: 'stair' })],
    ['fail', 'facing brackets', createRecess({ outsideBrackets: 'wide' })],
  ],
  freeCorner: [['confirm', 'two lifts above its return', ['independent', { elevations: [{}, { lifts: 1 }] }]]],
  tiedDepth: [['confirm', 'a tied tower two bays deep', createTower({ tieType: 'anchor', width: 5140 })]],
  roofCatchDepth: [
    [
      'confirm',
      'a deck a lift below the next wall’s',
      ['independent', { elevations: [{ roofCatch: true, lifts: 2 }, {}] }],
    ],
    [
      'pass',
      '1.20 m with the net 0.70 m out',
      createRoofCatch({ eavesOverhang: NET_DISTANCE - 700, eavesHeight: 1200 }),
    ],
    [
      'fail',
      '1.201 m with the net 0.70 m out',
      createRoofCatch({ eavesOverhang: NET_DISTANCE - 700, eavesHeight: 1201 }),
    ],
    ['pass', '1.50 m with the net far out', createRoofCatch({ eavesOverhang: 0, eavesHeight: 1500 })],
    ['fail', '1.501 m with the net far out', createRoofCatch({ eavesOverhang: 0, eavesHeight: 1501 })],
  ],
  roofCatchClass: [['confirm', 'any roof catch', createRoofCatch()]],
  baseRatio: [
    [
      'fail',
      'a tied tower over a sheet’s ratio',
      createTower({ tieType: 'anchor', ...createSheet({ maxBaseRatio: 1.5 }) }),
    ],
    ['pass', '3 × the shorter side', createIndoorTower({ width: 1570, groundFall: 460 })],
    ['fail', 'a millimetre more', createIndoorTower({ width: 1570, groundFall: 461 })],
    [
      'fail',
      'over 3 × on an outdoor design with no ratio',
      createTower({ lifts: 4, ...createDesign({ location: 'outdoors', maxHeight: 9000 }) }),
    ],
  ],
  outdoorStability: [
    ['pass', '2.57 m square at 2.25 m, which needs no ballast', createTower({ lifts: 1 })],
    ['fail', '20 mm higher', createTower({ lifts: 1, groundFall: 20 })],
    ['fail', '4.25 m, which needs 275 kg', createTower({ lifts: 2 })],
    ['fail', '6.25 m, which needs 1,150 kg', createTower({ lifts: 3 })],
    ['fail', '2.07 m wide', createTower({ lifts: 1, width: 2070 })],
    ['fail', 'a stairtower on its side', createTower({ lifts: 1, access: 'stair' })],
    ['fail', 'a birdcage', ['birdcage', { location: 'outdoors' }]],
    ['fail', 'a design that does not say outdoors', createTower(createDesign({ maxHeight: 5000 }))],
    [
      'fail',
      'a sheeted tower',
      createTower({ lifts: 1, cladding: 'sheeting', ...createSheet({ cladding: 'sheeting' }) }),
    ],
    ['fail', 'an outdoor sheet', createTower(createSheet({ location: 'outdoors', maxHeight: 5000 }))],
    ['asEntered', 'an outdoor design', createTower(createDesign({ location: 'outdoors', maxHeight: 5000 }))],
  ],
  enteredTies: [['fail', 'an untied tower on a tied scaffold’s sheet', createIndoorTower(createSheet({ tieDuty: 3 }))]],
  groundSteps: [
    [
      'confirm',
      'a step under the only bay',
      createFacade({}, { length: 2570, groundSteps: [{ distance: 2000, drop: 1000 }] }),
    ],
  ],
  edgeProtection: [
    ['pass', '225 mm', createFacade({ wallGap: 225 })],
    ['fail', '226 mm', createFacade({ wallGap: 226 })],
    ['fail', '226 mm beyond inside brackets', createFacade({ wallGap: 226, insideBrackets: 'narrow' })],
    [
      'pass',
      'a shaft that the bays nearly fill',
      ['liftShaft', { shaftLength: 1930, shaftWidth: 1930, insideGuardrails: false }],
    ],
    ['fail', 'a shaft 2 mm wider', ['liftShaft', { shaftLength: 1932, shaftWidth: 1930, insideGuardrails: false }]],
    [
      'fail',
      'a wall that long bays push the scaffold off',
      ['independent', { elevations: [{}, { length: 7300, bayLengths: [2570, 2570, 2570] }, {}] }],
    ],
  ],
  soleBoards: [['fail', 'none on soil', createFacade({ soleBoards: false })]],
  shaftBase: [['fail', 'beams', ['liftShaft', { shaftBase: 'beams' }]]],
  plantLoad: [
    ['asEntered', 'under the plant’s capacity', createPlatform({ plantLegCapacity: 12.1 })],
    ['fail', 'at the plant’s capacity', createPlatform({ plantLegCapacity: 12 })],
  ],
};

const buildCase = ([type, params]) => buildModel(type, params, 'layher');

describe.each(Object.entries(CASES))('%s', (rule, cases) => {
  it.each(cases)('is %s for %s', (outcome, _description, drawing) => {
    expect(getCheck(buildCase(drawing), rule).outcome).toBe(outcome);
  });
});

it.each([
  ['pass', 250],
  ['fail', 251],
])('indoors and free-standing, 12 m is the last height to pass: %s with a %i mm fall', (outcome, groundFall) => {
  const birdcage = ['birdcage', { lifts: 6, liftHeights: [1500], groundFall }];
  expect(getCheck(buildCase(birdcage), 'height').outcome).toBe(outcome);
});

it.each([
  [5, 1],
  [6, 2],
  [9, 2],
  [10, 2],
  [11, 3],
])('braces each lift of %i bays in %i of them', (bayCount, expectedCount) => {
  const model = buildCase(createFacade({ lifts: 1 }, { length: bayCount * 2570 }));
  expect(listParts(model, 'facadeBrace')).toHaveLength(expectedCount);
});

it('braces a bay that has no ground step, if there is one', () => {
  const { checks } = buildCase(createFacade({}, { groundSteps: [{ distance: 2000, drop: 1000 }] }));
  expect(checks.map((check) => check.rule)).not.toContain('groundSteps');
});

it('every failure above lights up the parts at fault', () => {
  const unlit = Object.entries(CASES).flatMap(([rule, cases]) =>
    cases.filter(
      ([outcome, , drawing]) => outcome === 'fail' && getCheck(buildCase(drawing), rule).partIndexes.length === 0,
    ),
  );
  expect(unlit).toEqual([]);
});

it.each([
  ['Tie it to a wall', 'outdoorStability', createTower()],
  ['Shorten bays to 2.07 m', 'deckClass', createFacade({ frameWidth: 1400, dutyClass: 4 })],
  ['Use Layher’s pattern', 'ties', createFacade({ tiePattern: 'staggered', insideBrackets: 'narrow' })],
  ['Add outside brackets at the top', 'roofCatchDistance', createRoofCatch({ frameWidth: 730 })],
  ['Put outside brackets on every lift', 'roofCatchDistance', createSteppedCorner('top')],
  ['Use access decks', 'projectionClearance', createRecess({ access: 'stair' })],
  ['Use 0.39 m brackets', 'projectionClearance', createRecess({ outsideBrackets: 'wide' })],
  ['Move it to a bay that fits', 'access', createFacade({}, { bayLengths: [1400, 2570], ladderBay: 1 })],
  ['Refit with 2.57 m bays', 'access', createFacade({ access: 'stair', bayLength: 2070 })],
  ['Lower to 1.5 m', 'liftHeight', createFacade(createSheet({ maxLiftHeight: 1800 }))],
  ['Remove 2 lifts', 'topTie', createPlatform({ tieType: 'clamp', lifts: 4, plantLegCapacity: 20 })],
  ['Lower to 2.0 m', 'liftHeight', createFacade({ liftHeight: 2500 })],
])('“%s” is the first fix for %s, and leaves no failure', (label, rule, drawing) => {
  const model = buildCase(drawing);
  const [fix] = findFixes(model, getCheck(model, rule));
  expect([fix.label, listFailedRules(buildCase([model.type, fix.params]))]).toEqual([label, []]);
});

it('offers to move a stairtower off a high step', () => {
  const [type, params] = createStairOverStep(3000);
  const model = buildModel(type, params, 'layher');
  expect(findFixes(model, getCheck(model, 'liftHeight')).map((fix) => fix.label)).toEqual(['Move the stairtower']);
});

it('accepts a stairtower in a recess that has room for it', () => {
  expect(listFailedRules(buildCase(createRecess({ access: 'stair' }, 4060)))).toEqual([]);
});

it('asks nothing about a roof catch whose deck is within 225 mm of the eaves', () => {
  const { checks } = buildCase(createRoofCatch({ wallGap: 525, insideGuardrails: true }));
  expect(checks.map((check) => check.rule)).not.toContain('roofCatchCoverage');
});

it('measures the way in from the floor when the ladder bay stands on plant', () => {
  const model = buildCase(createPlatform({ length: 2070, width: 2070, plantWidth: 2400, plantHeight: 4000, lifts: 3 }));
  expect(getCheck(model, 'access')).toMatchObject({
    outcome: 'confirm',
    message: expect.stringContaining('4.25 m above'),
  });
});

it('loads the bracket decks of a second loaded lift', () => {
  const [oneLift, twoLifts] = [1, 2].map((loadedLifts) => {
    const model = buildCase(createFacade({ loadedLifts, frameWidth: 730, insideBrackets: 'wide' }));
    return Number(getCheck(model, 'legLoad').drawn.match(/[\d.]+/)[0]);
  });
  // Half of 2.0 kN/m² on an inner leg's 2.57 m of half the frame and the whole bracket.
  expect(twoLifts - oneLift).toBeCloseTo(1.0 * 2.57 * (0.73 / 2 + 0.73), 1);
});
