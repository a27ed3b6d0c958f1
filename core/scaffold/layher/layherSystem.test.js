import { countBy, groupBy, mapValues, pickBy, range, sortBy, sum, uniq } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import * as invariants from '../../../test/support/layherInvariants.js';
import {
  buildModel,
  getQuantities,
  listFailedRules,
  listParts,
  sumQuantities,
} from '../../../test/support/scaffold.js';
import { defineSharedProperties } from '../../../test/support/scaffoldProperties.js';
import { buildScaffold } from '../build';
import { getShapeBounds } from '../geometry';
import { SCAFFOLD_TYPE_LABELS } from '../options';
import { STARTING_POINTS } from '../startingPoints';
import { switchSystem } from '../switchSystem';
import { LAYHER_CATALOGUE, LAYHER_PARTS } from './catalogue';

const buildFacade = (params, elevation = {}) =>
  buildModel('independent', { elevations: [{ length: 7710, ...elevation }], ...params }, 'layher');
const listCounted = (model, ...roles) => listParts(model, ...roles).filter((part) => !part.isDetail);

describe('the catalogue', () => {
  it('has no repeated number or name', () => {
    const counts = ['code', 'name'].map((key) => uniq(LAYHER_PARTS.map((part) => part[key])).length);
    expect(counts).toEqual([LAYHER_PARTS.length, LAYHER_PARTS.length]);
  });

  it.each([
    ['2635.109', 'Lift-off preventer, 1.09 m'],
    ['2658.257', 'Lift-off preventer, 2.57 m'],
    ['2618.140', 'U-transom LW reinforced, 1.40 m'],
    ['2602.000', 'Base collar'],
    ['2678.259', 'Plan brace LW, 2.57 × 1.09 m'],
  ])('lists %s, which no pattern predicts, as %s', (code, name) => {
    expect(LAYHER_CATALOGUE.get(code).name).toBe(name);
  });
});

describe('the facade of 10 bays and 12 lifts in Layher’s manual', () => {
  const buildExample = (tiePattern) => buildFacade({ lifts: 12, tiePattern }, { length: 25_700, ladderBay: 6 });
  const listTiedLines = (model) =>
    mapValues(
      groupBy(listParts(model, 'tie'), (tie) => tie.lift * 2),
      (ties) => sortBy(ties.map((tie) => Math.round(tie.shape.position.x / 2570))),
    );
  const allLines = range(11);
  const model = buildExample('staggered');

  it('has 43 ties in the 8 m staggered pattern', () => {
    const [even, odd] = [
      [0, 2, 4, 6, 8, 10],
      [0, 1, 3, 5, 7, 9, 10],
    ];
    expect(listTiedLines(model)).toEqual({ 4: even, 8: odd, 12: even, 16: odd, 20: even, 24: allLines });
    expect(model.measures.tieCount).toBe(43);
  });

  it.each([
    [66, 4, 'every4m'],
    [132, 2, 'every2m'],
  ])('has %i ties in the %i m pattern', (tieCount, spacing, pattern) => {
    const tied = buildExample(pattern);
    expect(listTiedLines(tied)).toEqual(
      Object.fromEntries(range(spacing, 25, spacing).map((metres) => [metres, allLines])),
    );
    expect(tied.measures.tieCount).toBe(tieCount);
  });

  it('has a ring screw and a plug for each tie', () => {
    expect(getQuantities(model)).toMatchObject({ 4009.122: 43, 4008.072: 43 });
  });

  it('has 24 facade braces, two in each lift', () => {
    expect(Object.values(countBy(listParts(model, 'facadeBrace'), 'lift'))).toEqual(Array(12).fill(2));
  });

  it('has 12 ladders in bay 6, at alternate ends', () => {
    const headOffsets = listParts(model, 'ladder').map((ladder) => ladder.shape.end.x - 5 * 2570);
    expect(headOffsets).toEqual(range(12).map((index) => (index % 2 === 0 ? 2420 : 150)));
  });

  it('has 240 rails on the outer face', () => {
    expect(listParts(model, 'guardrail').filter(({ shape }) => shape.start.y === 0 && shape.end.y === 0)).toHaveLength(
      240,
    );
  });
});

describe('the two-lift stairtower in Layher’s manual', () => {
  const model = buildFacade({ lifts: 2, boardedLifts: 'top', access: 'stair' }, { ladderBay: 2 });
  const isInTower = ({ shape }) => {
    const { min, max } = getShapeBounds(shape);
    return min.x >= 2400 && max.x <= 5310 && max.y <= 100;
  };
  const listTowerParts = (role) => listCounted(model, role).filter(isInTower);
  const quantities = countBy(
    model.parts.filter((part) => !part.isDetail && isInTower(part)),
    'code',
  );

  it('has the parts counted from the figure, and an inner rail for each flight', () => {
    expect(quantities).toMatchObject({
      '3816.150': 2,
      '4001.060': 4,
      '2602.000': 4,
      1753.257: 2,
      2638.257: 2,
      1752.007: 2,
      '2637.000': 2,
      2615.073: 1,
      2683.257: 4,
      '2683.140': 3,
    });
  });

  it('stands on four legs of 5.0 m', () => {
    const legs = groupBy(listTowerParts('standard'), ({ shape }) => [shape.start.x, shape.start.y]);
    const heights = Object.values(legs).map((parts) => sum(parts.map(({ shape }) => shape.end.z - shape.start.z)));
    expect(heights).toEqual([5000, 5000, 5000, 5000]);
  });

  it('guards the stairwell at the middle landing and at the top', () => {
    expect(quantities).toMatchObject({ 1752.004: 1, '2638.400': 1, 2638.401: 2 });
  });

  it('opens onto the decked lift only', () => {
    const sharedRails = listTowerParts('guardrail').filter(({ shape }) => shape.start.y === 0 && shape.end.y === 0);
    expect(sortBy(sharedRails.map((rail) => rail.shape.start.z))).toEqual([2750, 3250]);
  });
});

describe('take-offs', () => {
  it('matches a two-bay, two-lift facade decked at both lifts', () => {
    const takeOff = {
      'three pairs of legs': { '3816.150': 3, '4001.060': 6, '2602.000': 6 },
      'five legs that carry rails, and one that stops at the top deck': { '2617.300': 5, '2617.200': 7 },
      'the base frame, with transoms under the access bay': { 2601.257: 4, 2601.109: 1, 2618.109: 2, 2635.109: 2 },
      'three locked transoms a lift': { 2618.109: 6, 2635.109: 6 },
      'a deck to stand the ladder on': { 3883.257: 3 },
      'four steel decks and an access deck a lift': { 3883.257: 8, 3852.257: 2 },
      'rails and toe boards along the face': { 2601.257: 8, 2640.257: 4 },
      'rails and toe boards at both ends': { 2601.109: 8, 2640.109: 4 },
      'a brace and its ledger in each lift': { 2683.257: 2, 2601.257: 2 },
      'a long tie in the middle and a short one at each end': { 1754.145: 1, 1754.038: 2, 4700.019: 4 },
      'three anchors': { 4009.122: 3, 4008.072: 3 },
    };
    const model = buildFacade({ lifts: 2 }, { length: 5140 });
    expect(getQuantities(model)).toEqual(sumQuantities(Object.values(takeOff).flatMap(Object.entries)));
  });

  it('agrees with another planner’s 1.57 × 1.40 m tower, castors and ladder aside', () => {
    const model = buildModel(
      'tower',
      { length: 1570, width: 1400, lifts: 1, access: 'none', soleBoards: false },
      'layher',
    );
    expect(getQuantities(model)).toEqual({
      '4001.060': 4,
      '2602.000': 4,
      '2617.300': 4,
      2601.157: 8,
      '2601.140': 6,
      '2618.140': 2,
      '2658.140': 2,
      3883.157: 4,
      2640.157: 2,
      '2640.140': 2,
      2683.157: 2,
      '2683.140': 2,
    });
  });
});

describe('fitting bays', () => {
  it('keeps the wall and reports the overrun when a bay is changed', () => {
    const [face] = buildFacade({}, { bayLengths: [2570, 3070, 2570] }).layout.faces;
    expect([face.wall.length, face.overrun]).toEqual([7710, 500]);
  });

  it('ends within 150 mm short or 225 mm over for any wall from 3 to 30 m', () => {
    const overruns = range(3000, 30_000, 370).map(
      (length) => buildFacade({ lifts: 1 }, { length }).layout.faces[0].overrun,
    );
    expect(overruns.filter((overrun) => overrun < -150 || overrun > 225)).toEqual([]);
  });

  it('closes all round a house of any size without opening the gap to a wall', () => {
    const failures = range(5000, 14_000, 430).flatMap((length) => {
      const elevations = [length, 19_000 - length, length, 19_000 - length].map((side) => ({ length: side }));
      return listFailedRules(buildModel('independent', { elevations, allRound: true, lifts: 1 }, 'layher'));
    });
    expect(failures).toEqual([]);
  });

  it('guards the inner side of a bay that runs past the end of the wall', () => {
    const toeBoards = listParts(buildFacade({ lifts: 1 }, { bayLengths: [2570, 3070, 2570] }), 'toeBoard');
    expect(toeBoards.filter(({ shape }) => shape.min.y > 1000).map(({ shape }) => shape.min.x)).toEqual([5640]);
  });

  it.each([
    ['elevations.0.bayLengths.0', { elevations: [{ bayLengths: [2400] }] }],
    ['frameWidth', { frameWidth: 1200 }],
    ['liftHeight', { liftHeight: 1900 }],
    ['liftHeights.1', { liftHeights: [null, 1250] }],
    ['tieType', { tieType: 'raker' }],
    ['access', { access: 'outsideLadder' }],
    ['elevations.1.length', { elevations: [{}, { bayLengths: [2570] }, {}] }],
  ])('refuses what no part can build, beside %s', (path, params) => {
    expect(Object.keys(buildScaffold({ type: 'independent', system: 'layher', params }).fields)).toEqual([path]);
  });
});

describe('brackets', () => {
  it('go on the chosen lifts of the chosen side', () => {
    const model = buildFacade({ insideBrackets: 'narrow', insideBracketLifts: [1, 3], outsideBrackets: 'wide' });
    const describeBracket = ({ code, lift, shape }) => `${code} at lift ${lift} to ${shape.end.y}`;
    expect(countBy(listCounted(model, 'bracket'), describeBracket)).toEqual({
      '2632.039 at lift 1 to 1480': 4,
      '2632.039 at lift 3 to 1480': 4,
      '2632.073 at lift 3 to -730': 4,
    });
  });

  it('leave inside rails on a lift that has none', () => {
    const toeBoards = listParts(buildFacade({ insideBrackets: 'narrow', insideBracketLifts: [1, 3] }), 'toeBoard');
    const innerToeBoards = toeBoards.filter(({ code, shape }) => code === '2640.257' && shape.min.y > 1000);
    expect(innerToeBoards.map((part) => part.lift)).toEqual([2, 2, 2]);
  });

  it('are left out 1.0 m below other brackets', () => {
    const model = buildFacade({ lifts: 2, liftHeights: [2000, 1000], insideBrackets: 'narrow' });
    expect(uniq(listCounted(model, 'bracket').map((part) => part.lift))).toEqual([2]);
  });

  it('are not in the title block if none fits', () => {
    const { titleBlock } = buildFacade({ access: 'stair', outsideBrackets: 'wide' });
    expect(titleBlock.scaffold).toContainEqual({ label: 'Width', value: '1.09 m' });
  });

  it('have one brace each at 0.73 m', () => {
    expect(getQuantities(buildFacade({ outsideBrackets: 'wide' }))).toMatchObject({ 2632.073: 4, 2631.205: 4 });
  });
});

it('plan braces leave no five undecked bays in a row without one', () => {
  const model = buildFacade({ boardedLifts: 'top' }, { length: 25_700, ladderBay: 10 });
  const braces = listParts(model, 'planBrace').filter((part) => part.lift === 1);
  expect(braces.map(({ shape }) => 1 + shape.start.x / 2570)).toEqual([1, 6]);
});

it('a ladder above a stair stands on the walkway, not over the well', () => {
  expect(invariants.findUnreachedDecks(buildFacade({ access: 'stair', lifts: 2, liftHeights: [2000, 1000] }))).toEqual(
    [],
  );
});

describe('a tie', () => {
  const countTieParts = (model) =>
    pickBy(getQuantities(model), (_, code) => LAYHER_CATALOGUE.get(code).group === 'ties');

  it('grips the transom where no long tube reaches both standards', () => {
    expect(countTieParts(buildFacade({ lifts: 1, frameWidth: 1400 }))).toMatchObject({ '2639.080': 2, 4700.019: 4 });
  });

  it('is a V with two anchors behind inside brackets, and both count towards the proof tests', () => {
    const model = buildFacade({ lifts: 1, insideBrackets: 'narrow' });
    expect([model.measures.tieCount, countTieParts(model)['4009.122']]).toEqual([4, 6]);
    expect(model.titleBlock.scaffold).toContainEqual({ label: 'Ties', value: '6 anchors · test 3' });
  });
});

describe('a roof catch', () => {
  const model = buildFacade({}, { length: 12_850, roofCatch: true });

  it('has a net for every 10 m, strapped top and bottom every 0.75 m', () => {
    expect(getQuantities(model)).toMatchObject({ 6232.002: 2, 6235.002: 2 * (18 + 1) });
  });

  it('runs unbroken round a stairtower that continues above it', () => {
    const stepped = buildFacade({ access: 'stair' }, { roofCatch: true, gableLifts: 1, ladderBay: 2 });
    expect(stepped.measures.roofCatchLength).toBeCloseTo(7.7 + 2 * 1.4);
  });

  it('stands on 4.0 m standards that pass through the top deck unjointed', () => {
    const standards = model.parts.filter((part) => part.code === '2617.400');
    expect(standards.map(({ shape }) => [shape.start.y, shape.start.z])).toEqual(Array(6).fill([0, 4350]));
  });
});

describe('sloping ground', () => {
  const model = buildFacade({}, { groundFall: 1050 });
  const listOuterParts = (role) => listParts(model, role).filter(({ shape }) => shape.start.y === 0);

  it('is taken up in 0.5 m steps of the collars', () => {
    expect(listOuterParts('collar').map(({ shape }) => shape.start.z + shape.nodes.offset)).toEqual([
      250, 250, -250, -750,
    ]);
  });

  it('takes a long jack only where the short one runs out', () => {
    const jacks = listOuterParts('jack').map(({ code, shape }) => [code, shape.end.z - shape.start.z]);
    expect(jacks).toEqual([
      ['4001.060', 150],
      ['4002.080', 500],
      ['4001.060', 350],
      ['4001.060', 200],
    ]);
  });

  it.each([-3000, 3000])('has the bracing carried down to the lowest collar on a fall of %i mm', (groundFall) => {
    const braces = listParts(buildFacade({}, { groundFall }), 'facadeBrace');
    expect(Math.min(...braces.map(({ shape }) => shape.start.z))).toBe(-2750);
  });

  it('has one braced bay in five, rounded up, below the base frame', () => {
    const stepped = buildFacade({}, { length: 20_560, groundSteps: [{ distance: 4000, drop: 2000 }] });
    expect(listParts(stepped, 'facadeBrace').filter(({ shape }) => shape.start.z === -1750)).toHaveLength(2);
  });

  it('has an extended jack stiffened in a braced bay', () => {
    expect(model.parts.filter((part) => part.code === '4735.000').map(({ shape }) => shape.position.x)).toEqual([
      2570, 5140,
    ]);
  });
});

describe.each(STARTING_POINTS)('the starting point $id', ({ type, params, systemParams }) => {
  const listWallLengths = (model) => model.layout.faces.map((face) => face.wall?.length);

  it('fails nothing in Layher but what needs a design', () => {
    const model = buildModel(type, { ...params, ...systemParams?.layher }, 'layher');
    expect(listFailedRules(model)).toEqual(
      type === 'platformOnPlant' ? ['outdoorStability', 'design', 'plantLoad'] : [],
    );
  });

  it('keeps its walls when switched to Layher', () => {
    const tube = buildModel(type, params);
    expect(listWallLengths(buildModel(type, switchSystem(tube, 'layher'), 'layher'))).toEqual(listWallLengths(tube));
  });

  it('is unchanged by a switch to Layher and back', () => {
    const tube = buildModel(type, params);
    const layher = buildModel(type, switchSystem(tube, 'layher'), 'layher');
    expect(buildModel(type, switchSystem(layher, 'tube')).params).toEqual(tube.params);
  });
});

it('a switch of system drops the compliance sheet', () => {
  const tube = buildModel('independent', { compliance: { reference: 'TG20-1', maxHeight: 40_000 } });
  expect(switchSystem(tube, 'layher').compliance).toBeNull();
});

describe.each(Object.keys(SCAFFOLD_TYPE_LABELS))('random Layher drawings of type %s', (type) => {
  const models = defineSharedProperties({
    type,
    system: 'layher',
    curableRules: [
      'cladding',
      'edgeProtection',
      'jackTravel',
      'liftOffPreventers',
      'loadedLifts',
      'planBracing',
      'soleBoards',
      'brackets',
      'deckClass',
    ],
    systemInvariants: [
      ['every connection lands on a rosette', invariants.findEndsOffRosettes],
      ['no two members share a hole of a rosette', invariants.findSharedRosetteHoles],
      ['every coupled tube is held by at least two fittings', invariants.findLooseCoupledTubes],
      ['every code is in the catalogue, and drawn at its size', invariants.findMisnumberedParts],
      ['every deck is borne and locked at both ends', invariants.findLooseDecks],
      ['every open edge is guarded', invariants.findUnguardedDecks],
      ['every lift below the base frame is braced', invariants.findUnbracedFootLedgers],
      ['every deck is reached', invariants.findUnreachedDecks],
    ],
  });

  it('nothing is labelled TG20', () => {
    for (const { checks, summary, titleBlock } of models) {
      expect(JSON.stringify([checks, summary, titleBlock])).not.toMatch(/TG20/);
    }
  });
});
