import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildModel, getCheck, getQuantities, listParts, sumQuantities } from '../../../test/support/scaffold.js';
import * as invariants from '../../../test/support/scaffoldInvariants.js';
import { defineSharedProperties } from '../../../test/support/scaffoldProperties.js';
import { buildScaffold } from '../build';
import { SCAFFOLD_TYPE_LABELS } from '../options';
import { BOARDS, TUBES } from './catalogue';

describe('take-offs', () => {
  it('matches a 3.8 m independent of two bays and two lifts, boarded at the top', () => {
    const takeOff = {
      'six standards, 4.0 m plus guardrails': { T21: 6, BP: 6, SB: 6 },
      'two ledgers a lift, each on three standards': { T13: 4, DBL: 12 },
      'three transoms at the first lift': { T05: 3, SGL: 6 },
      'under the deck: three at the standards, two at the trapdoor, two at a butt, one between': { T05: 8, SGL: 16 },
      'three whole boards': { B13: 3 },
      'two lines of three short boards around the trapdoor, clamped at each end': { B05: 2, B04: 4, BRC: 12 },
      'three rails along the face': { T13: 3, DBL: 9 },
      'three rails across each end': { T05: 6, DBL: 12 },
      'toe boards along the face and across each end': { B13: 1, B04: 2, TBC: 7 },
      'a ledger brace in each lift at both ends': { T08: 4, SWV: 8 },
      'a facade brace in each lift': { T10: 2, SWV: 4 },
      'a tie across both ledgers at each end of the top lift': { T05: 2, DBL: 4, 'TIE-A': 2 },
      'one ladder': { L55: 1, LC: 2, TRAP: 1 },
    };
    const model = buildModel('independent', { elevations: [{ length: 3800 }], lifts: 2, boardedLifts: 'top' });
    expect(getQuantities(model)).toEqual(sumQuantities(Object.values(takeOff).flatMap(Object.entries)));
  });

  it('matches a 1.8 m square tower of two lifts', () => {
    const takeOff = {
      'four standards': { T21: 4, BP: 4, SB: 4 },
      'four sides at the foot lift and both lifts': { T08: 12, DBL: 24 },
      'one rail on each side at the first lift, and two at the deck': { T08: 12, DBL: 24 },
      'a brace on each face in each lift': { T08: 8, SWV: 16 },
      'plan braces at the base and the top': { T10: 2, SWV: 4 },
      'board transoms at each end and on each side of the trapdoor': { T08: 4, SGL: 8 },
      'five whole boards and a narrow one, clamped at each end': { B06: 6, BRC: 12 },
      'two short boards on each side of the trapdoor': { B04: 4, BRC: 8 },
      'four toe boards': { B06: 4, TBC: 8 },
      'one ladder': { L55: 1, LC: 2, TRAP: 1 },
    };
    expect(getQuantities(buildModel('tower'))).toEqual(sumQuantities(Object.values(takeOff).flatMap(Object.entries)));
  });
});

describe('joints', () => {
  const model = buildModel('independent', { elevations: [{ length: 30_000 }], lifts: 8 });
  const listJoints = (role) =>
    model.parts
      .filter((part) => part.code === 'SLV' && model.parts[part.joins[0]].role === role)
      .map((part) => part.shape.position);
  const findPairs = (joints, isPair) =>
    joints.filter((joint) => joints.some((other) => other !== joint && isPair(joint, other)));
  const getInterval = (offset) => Math.floor(offset / 2000);

  it('never joints neighbouring standards in the same lift', () => {
    const joints = listJoints('standard');
    const isPair = (first, second) =>
      getInterval(first.z) === getInterval(second.z) && Math.hypot(first.x - second.x, first.y - second.y) <= 2000;
    expect(joints.length).toBeGreaterThanOrEqual(64);
    expect(findPairs(joints, isPair)).toEqual([]);
  });

  it('never joints a ledger in the same bay as the one beside it or below it', () => {
    const joints = listJoints('ledger');
    const isPair = (first, second) =>
      getInterval(first.x) === getInterval(second.x) && Math.hypot(first.y - second.y, first.z - second.z) <= 2000;
    expect(joints.length).toBeGreaterThanOrEqual(64);
    expect(findPairs(joints, isPair)).toEqual([]);
  });

  it('splices every joint in the standards of a free-standing tower', () => {
    const tower = buildModel('tower', { lifts: 3 });
    expect([getQuantities(tower).SLV, listParts(tower, 'splice').length]).toEqual([4, 4]);
  });
});

describe('setting out', () => {
  it('gives round bays and one make-up bay', () => {
    const [face] = buildModel('independent', { elevations: [{ length: 8176 }] }).layout.faces;
    expect(face.bayLengths).toEqual([1650, 1650, 1650, 1650, 1576]);
  });

  it.each([5000, 6500, 8000, 10_000, 11_500, 13_000])(
    'ends ledgers and rails within 0.5 m of a %i mm wall',
    (length) => {
      const tubes = listParts(buildModel('independent', { elevations: [{ length }] }), 'ledger', 'guardrail');
      const ends = tubes.flatMap(({ shape }) => [shape.start.x, shape.end.x]);
      expect(Math.max(...ends.map((x) => Math.max(-x, x - length)))).toBeLessThanOrEqual(500);
    },
  );

  it('omits the single rail where the ledger of a short lift is at its height', () => {
    const rails = listParts(buildModel('tower', { liftHeights: [2000, 1100] }), 'guardrail');
    expect(new Set(rails.map((rail) => rail.lift))).toEqual(new Set([2]));
  });

  it('rails the wall side of an unboarded lift that inside boards hold back from the wall', () => {
    const rails = listParts(buildModel('independent', { insideBoards: 1 }), 'guardrail');
    const innerRails = rails.filter(({ shape }) => shape.start.y === 1200 && shape.end.y === 1200);
    expect(new Set(innerRails.map((rail) => rail.lift))).toEqual(new Set([1]));
  });

  it('ledger-braces both ends of a gable step', () => {
    const braces = listParts(buildModel('independent', { elevations: [{ gableLifts: 1 }] }), 'ledgerBrace');
    expect(braces.filter(({ lift }) => lift === 4).map(({ shape }) => shape.start.x)).toEqual([2000, 4000, 6000]);
  });

  it('ends no tube in random stepped ground', () => {
    const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
    const step = fc.record({ distance: createInteger(100, 6000), drop: createInteger(-2800, 2800) });
    const wall = fc.record({
      length: createInteger(6000, 9000),
      groundFall: createInteger(-3000, 3000),
      groundSteps: fc.tuple(step, step),
    });
    for (const elevations of fc.sample(fc.tuple(wall, wall, wall), { seed: 4, numRuns: 60 })) {
      const { model } = buildScaffold({ type: 'independent', system: 'tube', params: { elevations, lifts: 1 } });
      if (model) expect(invariants.findBuriedTubeEnds(model), JSON.stringify(elevations)).toEqual([]);
    }
  });

  it('anchors at least half the ties of each elevation', () => {
    const model = buildModel('independent', {
      lifts: 2,
      tieType: 'halfReveal',
      elevations: [{}, { join: 'opposite' }],
    });
    const rearTies = listParts(model, 'tie').filter((tie) => tie.faceIndex === 1);
    expect(rearTies.map((tie) => tie.code)).toEqual(['TIE-A', 'TIE-R', 'TIE-A']);
  });
});

function findNonStockParts(model) {
  const stockLengths = new Map([...TUBES, ...BOARDS].map(({ code, length }) => [code, length]));
  return model.parts.filter(({ code, shape, isCut }) => {
    if (!stockLengths.has(code)) return shape.kind === 'tube';
    const length =
      shape.kind === 'tube'
        ? invariants.getLength(shape)
        : Math.max(shape.max.x - shape.min.x, shape.max.y - shape.min.y);
    const excess = length - stockLengths.get(code);
    return (isCut ? excess : Math.abs(excess)) > 2;
  });
}

/** A change of parameters always cures these. */
const CURABLE_RULES = [
  'boardSupports',
  'cladding',
  'edgeProtection',
  'facadeBracing',
  'ledgerBracing',
  'loadedLifts',
  'revealTies',
  'soleBoards',
];

describe.each(Object.keys(SCAFFOLD_TYPE_LABELS))('random drawings of type %s', (type) => {
  const models = defineSharedProperties({
    type,
    system: 'tube',
    curableRules: CURABLE_RULES,
    systemInvariants: [
      ['every tube is held by at least two fittings', invariants.findLooseParts],
      ['no tube ends in the ground', invariants.findBuriedTubeEnds],
      ['every open edge is guarded', invariants.findUnguardedEdges],
      ['every tube and board is drawn at its stock length, or marked as cut', findNonStockParts],
    ],
  });

  it('every board overhangs its end supports by 50 to 150 mm, and overspans only if the check fails', () => {
    for (const model of models) {
      const limit = type === 'birdcage' || model.params.dutyClass === 4 ? 900 : 1200;
      const maxSpan = getCheck(model, 'boardSupports').pass ? limit : model.params.boardSupportSpacing;
      const faultyBoards = invariants
        .measureBoards(model)
        .filter((board) => board.span > maxSpan || board.overhang > 150);
      expect(faultyBoards, JSON.stringify(model.params)).toEqual([]);
    }
  });

  it('a ladder rises 1.0 m past every deck level unless the access check fails', () => {
    for (const model of models.filter((candidate) => getCheck(candidate, 'access').pass)) {
      const ladders = listParts(model, 'ladder');
      const isReached = ({ lift, shape }) =>
        ladders.some((ladder) => ladder.lift === lift && ladder.shape.end.z >= shape.max.z + 1000);
      expect(listParts(model, 'board').filter((board) => !isReached(board))).toEqual([]);
    }
  });
});
