import { describe, expect, it } from 'vitest';
import { buildModel, getCheck, listFailedRules, listParts } from '../../../test/support/scaffold.js';
import { findFixes } from '../fixes';

const withSheet = (limits) => ({ compliance: { kind: 'sheet', reference: 'CS-1', ...limits } });
const withDesign = (limits) => ({ compliance: { kind: 'design', reference: 'D-1', ...limits } });
const withWall = (elevation) => ({ elevations: [elevation] });
const withBays = (...bayLengths) => withWall({ bayLengths });
const withWell = (depth) =>
  withWall({
    groundSteps: [
      { distance: 4500, drop: depth },
      { distance: 5500, drop: -depth },
    ],
  });
/** Lifts of 2 m, with the remainder of `height` in the first two. */
function withHeight(height) {
  const lifts = Math.ceil(height / 2000);
  const remainder = height - (lifts - 2) * 2000;
  return { lifts, liftHeights: [Math.floor(remainder / 2), Math.ceil(remainder / 2)] };
}

const INDOORS = { location: 'indoors' };
const TIED_TOWER = { tieType: 'anchor', width: 1200 };
const WIDE_TIES = { maxTieSpacingUp: 12_000, maxTieSpacingAlong: 12_000 };
const OUTDOOR_SHEET = { location: 'outdoors', ...withSheet({ location: 'outdoors' }) };
const CLASS_B = { checkCouplers: false, couplerClass: 'B' };
const RECESS = { lifts: 2, elevations: [{}, { join: 'inside', length: 3400 }, { join: 'inside' }] };
const OFFSET_PLANT = { length: 9000, width: 7000, plantLength: 4000, plantHeight: 6000, plantOffsetY: -1500 };
const TALL_PLANT = { plantLength: 1200, plantHeight: 6000 };
const LONG_CLAMPED_PLANT = { length: 9000, plantLength: 6000, tieType: 'clamp' };
const TALL = { boardedLifts: 'all', ...withBays(2000, 2000), ...withSheet({ maxHeight: 50_000 }) };

/** Each row is a rule, a description, and the parameters that give each outcome. */
const CASES = {
  independent: [
    ['projectionClearance', 'an outside ladder in a recess', { fail: { ...RECESS, access: 'outsideLadder' } }],
    ['projectionClearance', 'rakers in a recess', { fail: { ...RECESS, tieType: 'raker' } }],
    ['freeCorner', 'two lifts above its return', { confirm: { elevations: [{}, { lifts: 1 }] } }],
    ['groundSlope', 'a well between two standards', { pass: withWell(200), confirm: withWell(201) }],
    ...[2400, 2400, 2000, 1800].map((limit, index) => [
      'bayLength',
      `class ${index + 1}`,
      {
        pass: { dutyClass: index + 1, ...withBays(1500, limit) },
        fail: { dutyClass: index + 1, ...withBays(1500, limit + 1) },
      },
    ]),
    [
      'bayLength',
      'raised by a sheet',
      {
        pass: { ...withBays(2100), ...withSheet({ maxBayLength: 2100 }) },
        fail: { ...withBays(2101), ...withSheet({ maxBayLength: 2100 }) },
      },
    ],
    [
      'bayLength',
      'lowered by a sheet',
      { pass: withSheet({ maxBayLength: 2000 }), fail: withSheet({ maxBayLength: 1999 }) },
    ],
    ['bayLength', 'left blank on a design', { pass: withDesign({}), fail: { ...withBays(2001), ...withDesign({}) } }],
    ...[1200, 1200, 1200, 900].map((limit, index) => {
      const params = { dutyClass: index + 1, boardSupportSpacing: 1500, access: 'none' };
      // The end bays make the deck one 10 ft board long, so only the transoms at the standards divide it.
      const endBay = limit === 900 ? 900 : 800;
      const withMiddleBay = (length) => ({ ...params, ...withBays(endBay, length, endBay) });
      return ['boardSupports', `class ${index + 1}`, { pass: withMiddleBay(limit), fail: withMiddleBay(limit + 1) }];
    }),
    [
      'platformWidth',
      'narrowest in class 1',
      { pass: { dutyClass: 1, mainBoards: 3 }, fail: { dutyClass: 1, mainBoards: 2 } },
    ],
    [
      'platformWidth',
      'narrowest in class 2',
      { pass: { dutyClass: 2, mainBoards: 4 }, fail: { dutyClass: 2, mainBoards: 3 } },
    ],
    [
      'platformWidth',
      'widest',
      { pass: { mainBoards: 5 }, fail: { mainBoards: 6, ...withDesign({ maxMainBoards: 6 }) } },
    ],
    ['platformWidth', 'on a sheet', { pass: withSheet({ maxMainBoards: 5 }), fail: withSheet({ maxMainBoards: 4 }) }],
    [
      'insideBoards',
      'built in',
      {
        pass: { insideBoards: 2 },
        confirm: { insideBoards: 3 },
        fail: { insideBoards: 4, ...withDesign({ maxInsideBoards: 4 }) },
      },
    ],
    [
      'insideBoards',
      'on a sheet',
      {
        pass: { insideBoards: 3, ...withSheet({ maxInsideBoards: 3 }) },
        fail: { insideBoards: 1, ...withSheet({ maxInsideBoards: 0 }) },
      },
    ],
    ['height', 'without a sheet', { pass: withHeight(16_000), fail: withHeight(16_001) }],
    [
      'height',
      'from the lowest ground',
      { pass: { lifts: 7, ...withWall({ groundFall: 2000 }) }, fail: { lifts: 7, ...withWall({ groundFall: -2001 }) } },
    ],
    [
      'height',
      'on a sheet',
      {
        pass: { ...withHeight(50_000), ...withSheet({ maxHeight: 60_000 }) },
        fail: { ...withHeight(50_001), ...withSheet({ maxHeight: 60_000 }) },
      },
    ],
    [
      'height',
      'on a design',
      {
        pass: { ...withHeight(60_000), ...withDesign({ maxHeight: 60_000 }) },
        fail: { ...withHeight(60_001), ...withDesign({ maxHeight: 60_000 }) },
      },
    ],
    ['liftHeight', 'first lift', { pass: { liftHeights: [2000] }, fail: { liftHeights: [2001] } }],
    ['liftHeight', 'upper lift', { pass: { liftHeights: [null, 2000] }, fail: { liftHeights: [null, 2001] } }],
    [
      'liftHeight',
      'pavement lift',
      { pass: { pavementLift: true }, fail: { pavementLift: true, liftHeights: [2701] } },
    ],
    [
      'liftHeight',
      'pavement lift on a slope',
      {
        pass: { pavementLift: true, ...withWall({ groundFall: 700 }) },
        fail: { pavementLift: true, ...withWall({ groundFall: 701 }) },
      },
    ],
    [
      'liftHeight',
      'a step in the last bay',
      {
        pass: withWall({ groundSteps: [{ distance: 7000, drop: 1850 }] }),
        fail: withWall({ groundSteps: [{ distance: 7000, drop: 1851 }] }),
      },
    ],
    [
      'liftHeight',
      'on a sheet',
      {
        pass: { liftHeight: 3000, ...withSheet({ maxLiftHeight: 3500 }) },
        fail: { liftHeight: 3001, ...withSheet({ maxLiftHeight: 3500 }) },
      },
    ],
    [
      'pavementLift',
      'ties',
      { pass: { pavementLift: true }, fail: { pavementLift: true, lifts: 2, tieType: 'raker' } },
    ],
    [
      'loadedLifts',
      'built in',
      { pass: { boardedLifts: 'all', loadedLifts: 2 }, fail: { boardedLifts: 'all', loadedLifts: 3 } },
    ],
    ['loadedLifts', 'on a sheet', { pass: withSheet({ maxLoadedLifts: 2 }), fail: withSheet({ maxLoadedLifts: 1 }) }],
    [
      'boardedLifts',
      'on a sheet',
      { pass: withSheet({ maxBoardedLifts: 2 }), fail: withSheet({ maxBoardedLifts: 1 }) },
    ],
    ['dutyClass', 'on a sheet', { pass: withSheet({ maxDutyClass: 3 }), fail: withSheet({ maxDutyClass: 2 }) }],
    ['location', 'on a sheet', { pass: withSheet({ location: 'outdoors' }), fail: withSheet({ location: 'indoors' }) }],
    ['ties', 'one lift', { pass: { lifts: 1, tieTopLift: false }, fail: { lifts: 1, tieType: 'none' } }],
    ['tieSpacingUp', 'from the ground', { pass: { liftHeights: [2000] }, fail: { liftHeights: [2001] } }],
    ['tieSpacingUp', 'between ties', { pass: { lifts: 4 }, fail: { lifts: 4, liftHeights: [null, null, 2001] } }],
    [
      'tieSpacingUp',
      'on a sheet',
      {
        pass: { tieEveryLifts: 3, ...withSheet({ maxTieSpacingUp: 6000 }) },
        fail: withSheet({ maxTieSpacingUp: 3999 }),
      },
    ],
    ['tieSpacingAlong', 'length', { pass: withBays(2000, 2000), fail: withBays(2000, 2001) }],
    [
      'tieSpacingAlong',
      'bays',
      { pass: withBays(1300, 1300, 1300), fail: { tieEveryBays: 3, ...withBays(1300, 1300, 1300) } },
    ],
    [
      'tieSpacingAlong',
      'on a sheet',
      {
        pass: { ...withBays(2400, 2400), ...withSheet({ maxTieSpacingAlong: 4800 }) },
        fail: withSheet({ maxTieSpacingAlong: 3999 }),
      },
    ],
    [
      'areaPerTie',
      'one spacing entered',
      { pass: withBays(2000, 2000), fail: { ...withBays(2000, 2001), ...withSheet({ maxTieSpacingAlong: 4800 }) } },
    ],
    [
      'topTie',
      'unclad',
      { pass: { lifts: 3, tieTopLift: false }, fail: { lifts: 5, tieEveryLifts: 3, tieTopLift: false } },
    ],
    ['topTie', 'clad', { pass: { cladding: 'netting' }, fail: { cladding: 'netting', tieTopLift: false } }],
    [
      'topTie',
      'the ends of a gable step',
      { pass: withWall({ gableLifts: 1 }), fail: { cladding: 'netting', ...withWall({ gableLifts: 1 }) } },
    ],
    ['revealTies', 'share', { pass: { tieType: 'halfReveal' }, fail: { tieType: 'reveal' } }],
    [
      'revealTies',
      'clad',
      { pass: { tieType: 'halfReveal', cladding: 'netting' }, fail: { tieType: 'halfReveal', cladding: 'sheeting' } },
    ],
    [
      'rakers',
      'height',
      { confirm: { tieType: 'raker', ...withHeight(6000) }, fail: { tieType: 'raker', ...withHeight(6001) } },
    ],
    [
      'rakers',
      'clad',
      {
        fail: { tieType: 'raker', cladding: 'netting' },
        toDesign: { tieType: 'raker', cladding: 'netting', ...withDesign({ designCovers: ['rakers'] }) },
      },
    ],
    [
      'ledgerBracing',
      'spacing',
      {
        pass: { frameBracing: 'ends', ...withBays(2000, 2000) },
        fail: { frameBracing: 'ends', ...withBays(2000, 2000, 2000) },
      },
    ],
    [
      'ledgerBracing',
      'waived only by a design',
      {
        fail: { frameBracing: 'none', ...withSheet({ designCovers: ['bracing'] }) },
        toDesign: { frameBracing: 'none', ...withDesign({ designCovers: ['bracing'] }) },
      },
    ],
    [
      'facadeBracing',
      'spacing',
      {
        pass: { facadeBraceEveryBays: 7, ...withWall({ length: 12_000 }) },
        fail: { facadeBraceEveryBays: 7, ...withWall({ length: 12_001 }) },
      },
    ],
    [
      'facadeBracing',
      'omitted',
      {
        pass: withBays(2000),
        fail: { facadeBraceEveryBays: 0, ...withBays(2000), ...withDesign({ designCovers: ['rakers'] }) },
      },
    ],
    ['edgeProtection', 'wall gap', { pass: { wallGap: 225 }, fail: { wallGap: 226 } }],
    [
      'edgeProtection',
      'inside rails',
      {
        pass: { wallGap: 226, insideGuardrails: true },
        fail: { wallGap: 226, insideGuardrails: true, insideBoards: 1 },
      },
    ],
    [
      'access',
      'landings',
      {
        pass: { boardedLifts: 'top', landingEveryLifts: 4, ...withHeight(6000) },
        fail: { boardedLifts: 'top', landingEveryLifts: 4, ...withHeight(6001) },
      },
    ],
    [
      'access',
      'outside ladder',
      {
        pass: { access: 'outsideLadder', ...withHeight(4700) },
        fail: { access: 'outsideLadder', ...withHeight(4701) },
      },
    ],
    ['access', 'steep or missing', { confirm: withBays(900), fail: { access: 'none' } }],
    [
      'soleBoards',
      'omitted',
      { pass: { soleBoards: false, groundType: 'concrete' }, fail: { soleBoards: false, groundType: 'tarmac' } },
    ],
    [
      'groundSlope',
      'along',
      {
        pass: withWall({ bayLengths: [2000], groundFall: 200 }),
        confirm: withWall({ bayLengths: [2000], groundFall: 201 }),
      },
    ],
    [
      'cladding',
      'built in',
      {
        pass: { brickGuards: true },
        confirm: { cladding: 'netting' },
        fail: { cladding: 'sheeting', ...withDesign({}) },
      },
    ],
    [
      'cladding',
      'on a sheet',
      {
        pass: { cladding: 'netting', ...withSheet({ cladding: 'netting' }) },
        fail: { cladding: 'sheeting', ...withSheet({ cladding: 'netting' }) },
      },
    ],
    [
      'bayLength',
      'over 2.4 m only on a design',
      {
        pass: { ...withBays(2401), ...withDesign({ maxBayLength: 3500 }) },
        fail: { ...withBays(2401), ...withSheet({ maxBayLength: 3500 }) },
      },
    ],
    [
      'loadedLifts',
      'a third only on a design',
      {
        pass: { boardedLifts: 'all', loadedLifts: 3, ...withDesign({ maxLoadedLifts: 10 }) },
        fail: { boardedLifts: 'all', loadedLifts: 3, ...withSheet({ maxLoadedLifts: 10 }) },
      },
    ],
    [
      'areaPerTie',
      '32 m² at most on a sheet',
      {
        pass: { lifts: 2, tieEveryBays: 4, ...withSheet(WIDE_TIES) },
        fail: { lifts: 2, tieEveryBays: 4, ...withBays(2000, 2000, 2000, 2001), ...withSheet(WIDE_TIES) },
      },
    ],
    ['enteredTies', 'rakers on a sheet for ties', { fail: { tieType: 'raker', ...withSheet({ tieDuty: 2.7 }) } }],
    ['baseRatio', 'on a sheet', { pass: withSheet({ maxBaseRatio: 5 }), fail: withSheet({ maxBaseRatio: 4.9 }) }],
    ['groundSteps', 'under a base plate', { confirm: withWall({ groundSteps: [{ distance: 4074, drop: 150 }] }) }],
    ['railClearance', 'a short lift over a deck', { fail: { liftHeights: [null, null, 1299] } }],
    ['wind', 'entered', { confirm: withSheet({}), asEntered: withSheet({ windExposure: 'Moderate' }) }],
    ['safeHeight', 'left blank', { confirm: withSheet({ windExposure: 'Moderate' }) }],
    ['tieDuty', 'entered', { confirm: withSheet({}), asEntered: withSheet({ tieDuty: 2.7 }) }],
    [
      'legLoad',
      'entered',
      { confirm: withSheet({}), asEntered: withSheet({ legLoad: 9.8 }), fail: withSheet({ legLoad: 3 }) },
    ],
  ],
  tower: [
    [
      'baseRatio',
      'indoors at 3',
      { pass: { ...INDOORS, ...withHeight(5400) }, confirm: { ...INDOORS, ...withHeight(5401) } },
    ],
    [
      'baseRatio',
      'indoors at 4',
      { confirm: { ...INDOORS, ...withHeight(7200) }, fail: { ...INDOORS, ...withHeight(7201) } },
    ],
    ['baseRatio', 'outdoors at 2.5', { pass: withHeight(4500), confirm: withHeight(4501) }],
    ['baseRatio', 'outdoors at 3.5', { confirm: withHeight(6300), fail: withHeight(6301) }],
    [
      'baseRatio',
      'on a sheet',
      {
        pass: { ...withHeight(9000), ...withSheet({ maxBaseRatio: 5 }) },
        fail: { ...withHeight(9001), ...withSheet({ maxBaseRatio: 5 }) },
      },
    ],
    ['height', 'outdoors', { pass: withHeight(8000), fail: withHeight(8001) }],
    ['wind', 'outdoors', { confirm: { lifts: 1 } }],
    ['baseSize', 'shorter side', { pass: { width: 1200 }, fail: { width: 1199 } }],
    ['liftHeight', 'above a foot lift', { pass: { liftHeights: [2000] }, fail: { liftHeights: [2001] } }],
    ['bayLength', 'across', { pass: { bayWidths: [2400] }, fail: { bayWidths: [2401] } }],
    [
      'bayLength',
      'around an internal leg',
      { pass: { length: 3400, width: 3400 }, fail: { length: 3400, width: 3401 } },
    ],
    ['frameBracing', 'faces', { pass: { frameBracing: 'ends' }, fail: { frameBracing: 'none' } }],
    ['planBracing', 'omitted', { pass: { lifts: 3 }, fail: { planBracing: false } }],
    ['loadedLifts', 'free-standing', { pass: { boardedLifts: 'all' }, fail: { boardedLifts: 'all', loadedLifts: 2 } }],
    ['cladding', 'netting', { confirm: { ...TIED_TOWER, cladding: 'netting' }, fail: { cladding: 'netting' } }],
    ['towerBays', 'tied', { pass: { ...TIED_TOWER, length: 4800 }, fail: { ...TIED_TOWER, length: 4801 } }],
    [
      'height',
      'tied',
      { pass: { ...TIED_TOWER, ...withHeight(16_000) }, fail: { ...TIED_TOWER, ...withHeight(16_001) } },
    ],
    ['enteredTies', 'free-standing on a tied sheet', { fail: withSheet({ maxHeight: 30_000, maxTieSpacingUp: 4000 }) }],
    [
      'platformWidth',
      'free-standing on a sheet',
      { pass: withSheet({ maxMainBoards: 7 }), fail: withSheet({ maxMainBoards: 6 }) },
    ],
    ['platformWidth', 'tied and narrow', { pass: { ...TIED_TOWER, width: 948 }, fail: { ...TIED_TOWER, width: 947 } }],
    ['baseRatio', 'tied, on a sheet', { fail: { ...TIED_TOWER, ...withSheet({ maxBaseRatio: 3 }) } }],
    ['platformWidth', 'tied', { pass: TIED_TOWER, fail: { ...TIED_TOWER, width: 1300 } }],
  ],
  birdcage: [
    ['bayLength', 'grid', { pass: { bayWidths: [1700, 1700] }, fail: { bayWidths: [1700, 1701] } }],
    ['height', 'built in', { pass: withHeight(10_500), fail: withHeight(10_501) }],
    [
      'baseRatio',
      'built in',
      { pass: { width: 2500, ...withHeight(10_000) }, fail: { width: 2500, ...withHeight(10_001) } },
    ],
    [
      'baseRatio',
      'one bay wide',
      { pass: { width: 1700, ...withHeight(5100) }, confirm: { width: 1700, ...withHeight(5101) } },
    ],
    ['liftHeight', 'first lift', { pass: { liftHeights: [2500] }, fail: { liftHeights: [2501] } }],
    ['liftHeight', 'first lift outdoors', { pass: OUTDOOR_SHEET, fail: { ...OUTDOOR_SHEET, liftHeights: [2001] } }],
    [
      'platformWidth',
      'a bay on a sheet',
      { pass: withSheet({ maxMainBoards: 7 }), fail: withSheet({ maxMainBoards: 6 }) },
    ],
    ['boardedLifts', 'built in', { pass: {}, fail: { boardedLifts: 'topTwo' } }],
    ['checkCouplers', 'omitted', { pass: CLASS_B, fail: { checkCouplers: false } }],
    ['checkCouplers', 'class B under class 4', { fail: { ...CLASS_B, dutyClass: 4 } }],
    ['checkCouplers', 'class B on a wider grid', { fail: { ...CLASS_B, bayWidths: [1700, 1701] } }],
    [
      'height',
      'outdoors on a sheet that gives none',
      { pass: { ...OUTDOOR_SHEET, ...withHeight(8000) }, fail: { ...OUTDOOR_SHEET, ...withHeight(8001) } },
    ],
    [
      'baseRatio',
      'outdoors on a sheet that gives none',
      {
        confirm: { ...OUTDOOR_SHEET, width: 2000, ...withHeight(7000) },
        fail: { ...OUTDOOR_SHEET, width: 2000, ...withHeight(7001) },
      },
    ],
    [
      'location',
      'outdoors',
      {
        pass: { location: 'outdoors', ...withSheet({ location: 'outdoors' }) },
        fail: { location: 'outdoors', ...withSheet({}) },
      },
    ],
    [
      'groundSlope',
      'two falls combined',
      { pass: { groundFall: 450 }, confirm: { groundFall: 450, groundFallAcross: 450 } },
    ],
  ],
  liftShaft: [
    ['edgeProtection', 'wall gap', { pass: { wallGap: 225 }, fail: { wallGap: 226 } }],
    ['platformWidth', 'class 3', { pass: { shaftWidth: 1300 }, fail: { shaftWidth: 1299 } }],
    ['tieSpacingAlong', 'built in', { confirm: { shaftLength: 4353 } }],
    [
      'tieSpacingAlong',
      'on a sheet',
      { pass: withSheet({ maxTieSpacingAlong: 1748 }), fail: withSheet({ maxTieSpacingAlong: 1747 }) },
    ],
    ['access', 'a handhold that meets the wall', { pass: {}, confirm: { shaftLength: 1400 } }],
    ['ties', 'omitted', { pass: { tieType: 'anchor' }, fail: { tieType: 'none' } }],
    ['tieSpacingUp', 'built in', { pass: {}, fail: { liftHeights: [null, 2001] } }],
    ['topTie', 'built in', { pass: { lifts: 4, tieTopLift: false }, fail: { lifts: 5, tieTopLift: false } }],
    ['height', 'built in', { pass: withHeight(16_000), fail: withHeight(16_001) }],
    [
      'shaftBase',
      'on beams',
      {
        pass: {},
        fail: { shaftBase: 'beams', ...withDesign({}) },
        toDesign: { shaftBase: 'beams', ...withDesign({ designCovers: ['shaftBase'] }) },
      },
    ],
  ],
  platformOnPlant: [
    [
      'platformWidth',
      'the widest deck beside plant',
      {
        fail: { ...OFFSET_PLANT, ...withDesign({ maxMainBoards: 6 }) },
      },
    ],
    [
      'tieSpacingAlong',
      'ends far from a clamp',
      { fail: { ...LONG_CLAMPED_PLANT, plantLength: 1000, ...withDesign({ maxTieSpacingAlong: 2000 }) } },
    ],
    [
      'platformWidth',
      'a walkway around tall plant',
      { pass: { ...TALL_PLANT, length: 3600, width: 3600 }, fail: { ...TALL_PLANT, length: 2800, width: 2800 } },
    ],
    ['platformWidth', 'a deck beside the plant', { pass: { width: 2800 }, fail: { width: 2800, boardedLifts: 'all' } }],
    [
      'tieSpacingAlong',
      'clamps 5.7 m apart',
      {
        pass: { ...LONG_CLAMPED_PLANT, ...withDesign({ maxTieSpacingAlong: 5700 }) },
        fail: { ...LONG_CLAMPED_PLANT, ...withDesign({ maxTieSpacingAlong: 5699 }) },
      },
    ],
    ['design', 'kind', { asEntered: withDesign({}), fail: withSheet({}) }],
    [
      'plantLoad',
      'the design’s load',
      {
        asEntered: { plantLegCapacity: 12.1, ...withDesign({ legLoad: 12 }) },
        fail: { plantLegCapacity: 12, ...withDesign({ legLoad: 12 }) },
      },
    ],
    ['access', 'plant under the ladder', { pass: {}, confirm: { plantLength: 9000, plantWidth: 9000 } }],
    ['plantLoad', 'the estimate', { fail: { plantLegCapacity: 3, ...withDesign({ legLoad: 2 }) } }],
    ['plantLoad', 'no capacity', { fail: withDesign({ legLoad: 12 }) }],
    ['plantLoad', 'no design load', { fail: { plantLegCapacity: 50, ...withDesign({}) } }],
    ['plantClearance', 'beside the plant', { pass: { width: 1350 }, fail: { width: 1349 } }],
    [
      'plantClearance',
      'on the plant',
      {
        pass: { plantWidth: 2000, legLevels: [{ leg: 'c3', level: 2500 }] },
        fail: { plantWidth: 2000, legLevels: [{ leg: 'c3', level: 2499 }] },
      },
    ],
    ['baseRatio', 'untied', { confirm: withHeight(12_600), fail: withHeight(12_601) }],
    [
      'ties',
      'plant below the first lift',
      { confirm: { tieType: 'clamp', plantHeight: 2000 }, fail: { tieType: 'clamp', plantHeight: 1999 } },
    ],
  ],
};

describe.each(Object.entries(CASES))('%s', (type, cases) => {
  it.each(cases)('%s: %s', (rule, _description, paramsByOutcome) => {
    const outcomes = Object.values(paramsByOutcome).map((params) => getCheck(buildModel(type, params), rule).outcome);
    expect(outcomes).toEqual(Object.keys(paramsByOutcome));
  });
});

it('accepts a 1.3 m lift over a deck', () => {
  expect(listFailedRules(buildModel('independent', { liftHeights: [null, null, 1300] }))).toEqual([]);
});

it('accepts a design that states ties and also covers rakers', () => {
  const params = { tieType: 'raker', ...withDesign({ tieDuty: 2.7, designCovers: ['rakers'] }) };
  expect(listFailedRules(buildModel('independent', params))).toEqual([]);
});

describe('a pavement lift on a slope', () => {
  const model = buildModel('independent', { pavementLift: true, ...withWall({ groundFall: 700 }) });

  it('is the lift that the check shows', () => {
    expect(getCheck(model, 'liftHeight').message).toBe('2.7 m · limit 2.7 m');
  });

  it('is the longest lift in the title block', () => {
    expect(model.titleBlock.scaffold).toContainEqual({ label: 'Longest bay / lift', value: '2000 / 2700' });
  });
});

describe('a platform that stands wholly on plant', () => {
  const params = { length: 2000, width: 2000, plantLength: 3000, plantWidth: 3000 };

  it('has a plan brace at its base', () => {
    expect(listParts(buildModel('platformOnPlant', params), 'planBrace').map((part) => part.lift)).toContain(0);
  });

  it('counts only the lifts above the plant', () => {
    expect(buildModel('platformOnPlant', { ...params, plantHeight: 6000, lifts: 4 }).measures.liftCount).toBe(1);
  });
});

it('ledger-braces the end of a corner bay that rises past its return', () => {
  const model = buildModel('independent', { elevations: [{}, { lifts: 1 }] });
  const endX = Math.max(...model.layout.legs.map((leg) => leg.x));
  const braces = listParts(model, 'ledgerBrace').filter(({ shape }) => shape.start.x === endX && shape.end.x === endX);
  expect(braces.map((part) => part.lift)).toEqual([2, 3]);
});

it.each([1600, -1600])('braces the deepest bay of a foot lift on a fall of %i mm', (groundFall) => {
  const braces = listParts(buildModel('independent', withWall({ length: 16_000, groundFall })), 'facadeBrace');
  expect(Math.min(...braces.map(({ shape }) => shape.start.z))).toBeLessThan(-1300);
});

it('offers to widen a narrow walkway around plant', () => {
  const model = buildModel('platformOnPlant', { ...TALL_PLANT, length: 2800, width: 2800 });
  expect(findFixes(model, getCheck(model, 'platformWidth')).map((fix) => fix.label)).toEqual([
    'Widen it by 0.375 m all round',
  ]);
});

function getLegLoad(model) {
  return Number(getCheck(model, 'legLoad').drawn.match(/[\d.]+/)[0]);
}

describe('leg load', () => {
  it.each([
    [2, 13.6],
    [1, 18.2],
  ])('with ties every %i lifts, fails exactly when the estimate is over %f kN', (tieEveryLifts, limit) => {
    const models = Array.from({ length: 20 }, (_, index) =>
      buildModel('independent', { ...TALL, tieEveryLifts, lifts: index + 6 }),
    );
    const outcomes = models.map((model) => getCheck(model, 'legLoad').outcome);
    expect(outcomes).toEqual(models.map((model) => (getLegLoad(model) > limit ? 'fail' : 'confirm')));
    expect(new Set(outcomes).size).toBe(2);
  });

  it('gives each leg of a symmetrical tower a quarter of its weight and imposed load', () => {
    const model = buildModel('tower', { access: 'none' });
    const expected = (model.loadList.totalWeightKg * 0.00981 + 1.8 * 1.8 * 1.5) / 4;
    expect(getLegLoad(model)).toBeGreaterThanOrEqual(expected);
    expect(getLegLoad(model)).toBeLessThan(expected + 0.25);
  });
});

describe('the TG20:13 interior birdcage sheet', () => {
  const baseCase = { bayLengths: [1700, 1700, 1700], bayWidths: [1700, 1700, 1700], lifts: 5, liftHeights: [2500] };

  it.each([
    ['the base case', {}, []],
    ['six lifts of 1.8 m', { lifts: 6, liftHeight: 1800, liftHeights: [] }, ['height']],
    ['one bay of 1.8 m', { bayLengths: [1700, 1800, 1700] }, ['bayLength']],
    ['a first lift of 2.6 m', { lifts: 4, liftHeights: [2600] }, ['liftHeight']],
    ['lifts of 2.5, 2.1 and 2.0 m', { lifts: 3, liftHeights: [2500, 2100] }, ['liftHeight']],
    ['a width of 2 × 1.3 m', { bayWidths: [1300, 1300] }, ['baseRatio']],
    ['a width of 2 × 1.35 m', { bayWidths: [1350, 1350] }, []],
    ['3.0 kN/m²', { dutyClass: 4 }, ['dutyClass']],
    ['a second loaded lift', { boardedLifts: 'topTwo', loadedLifts: 2 }, ['loadedLifts', 'boardedLifts']],
    ['board transoms 1.2 m apart', { boardSupportSpacing: 1200 }, ['boardSupports']],
    ['alternate frames braced', { frameBracing: 'alternate' }, ['frameBracing']],
    ['an open-sided building', { location: 'outdoors' }, ['liftHeight', 'height', 'location']],
    ['class A couplers without check couplers', { checkCouplers: false }, ['checkCouplers']],
  ])('%s', (_description, changes, expectedRules) => {
    expect(listFailedRules(buildModel('birdcage', { ...baseCase, ...changes }))).toEqual(expectedRules);
  });
});

describe('a published TG20:21 sheet for a 10 m independent', () => {
  const limits = { maxHeight: 10_000, maxBayLength: 2000, maxLiftHeight: 2000, maxMainBoards: 4, maxInsideBoards: 2 };
  const model = buildModel('independent', {
    ...withWall({ length: 20_000 }),
    ...withSheet({ ...limits, maxBoardedLifts: 5, maxDutyClass: 3, tieDuty: 1.7, legLoad: 9.8 }),
    lifts: 5,
    boardedLifts: 'all',
    mainBoards: 4,
    insideBoards: 2,
  });

  it('has no failure', () => {
    expect(listFailedRules(model)).toEqual([]);
  });

  it('estimates a leg load between its boards plus imposed load and the sheet’s 9.8 kN', () => {
    const imposedLoad = 1.5 * 2 * (0.45 * 2 + 0.45 * 0.75);
    const boardLoad = 5 * 4 * 2 * 6 * 0.00981;
    expect(getLegLoad(model)).toBeGreaterThan(imposedLoad + boardLoad);
    expect(getLegLoad(model)).toBeLessThan(9.8);
  });

  it('prints the sheet’s figures as entered, and leaves the wind to confirm', () => {
    expect(model.titleBlock.compliance.map((fact) => fact.value)).toEqual([
      'CS-1',
      'To confirm',
      '1.7 kN, as entered',
      '9.8 kN, as entered',
    ]);
  });
});

describe('an indoor tower that is too tall', () => {
  const model = buildModel('tower', { ...INDOORS, lifts: 4 });
  const [check] = model.checks;

  it('lists the failure first, with its cause', () => {
    expect(check.message).toBe('8.0 m is too tall for a 1.8 m base. Indoors the limit is 4 × the shorter side.');
  });

  it('marks the limit and the lift above it', () => {
    expect(check.limitLine).toEqual({ z: 7200, label: 'Limit 7.2 m' });
    expect(new Set(check.partIndexes.map((index) => model.parts[index].lift))).toEqual(new Set([4]));
  });

  it('offers a wider base or one lift fewer', () => {
    expect(findFixes(model, check).map((fix) => fix.label)).toEqual(['Widen base to 2.0 m', 'Remove a lift']);
  });

  it('withholds the wider base once that would cause another failure', () => {
    const tallModel = buildModel('tower', { ...INDOORS, lifts: 12 });
    expect(findFixes(tallModel, getCheck(tallModel, 'baseRatio')).map((fix) => fix.label)).toEqual(['Remove 9 lifts']);
  });
});
