import { describe, expect, it } from 'vitest';
import { buildModel, listFailedRules, listParts } from '../../test/support/scaffold.js';
import { findDoubledParts, findPartsInWalls, findUnguardedEdges } from '../../test/support/scaffoldInvariants.js';
import { buildScaffold } from './build';
import { createLoadList, extendLoadList } from './loadList';
import { formatLoadListCsv } from './loadListCsv';
import { SCAFFOLD_TYPE_LABELS } from './options';
import { groupParts } from './partGroups';
import { listFaceParts } from './selection';
import { STARTING_POINTS } from './startingPoints';
import { countProofTests } from './titleBlock';
import { TUBE_CATALOGUE } from './tube/catalogue';

const TYPES = Object.keys(SCAFFOLD_TYPE_LABELS);
const listWallLengths = (model) => model.layout.faces.map((face) => face.wall.length);
const listGroundLevels = (face) => face.gridLines.map((line) => line.groundZ);

describe('defaults', () => {
  it.each(STARTING_POINTS)('$name starts without a failure, unless it needs a design', ({ type, params }) => {
    expect(listFailedRules(buildModel(type, params))).toEqual(
      type === 'platformOnPlant' ? ['design', 'plantLoad'] : [],
    );
  });

  it.each(TYPES)('a lift count alone is a whole %s', (type) => {
    expect(buildModel(type, { lifts: 12 }).layout.height).toBe(24_000);
  });

  it('ignores a parameter that belongs to another type', () => {
    expect(buildModel('tower', { pavementLift: true, insideBoards: 3 })).toEqual(buildModel('tower'));
  });
});

describe('refusals', () => {
  const longWall = { length: 200_000 };

  it.each([
    ['a zero length', 'tower', { length: 0 }, 'length', 'Enter a size from 0.6 m to 60.0 m.'],
    ['a negative count', 'tower', { lifts: -1 }, 'lifts', 'Enter a whole number from 1 to 50.'],
    ['a 10 km wall', 'independent', { elevations: [{ length: 10_000_000 }] }, 'elevations.0.length', 'to 200.0 m'],
    ['text for a number', 'birdcage', { width: 'wide' }, 'width', 'Enter a size'],
    ['parameters that are not an object', 'tower', null, '', 'Check the drawing'],
    ['another type’s ties', 'birdcage', { tieType: 'butt' }, 'tieType', 'Choose one'],
    [
      'a sheet without a reference',
      'tower',
      { compliance: { reference: ' ' } },
      'compliance.reference',
      'Enter the reference',
    ],
    ['too many bays', 'birdcage', { length: 60_000, width: 60_000, lifts: 50 }, 'lifts', '100,000 parts'],
    [
      'too many parts',
      'independent',
      { elevations: [longWall], lifts: 50, boardedLifts: 'all' },
      'lifts',
      '100,000 parts',
    ],
    [
      'three sides all round',
      'independent',
      { allRound: true, elevations: [{}, {}, {}] },
      'allRound',
      'do not go all round',
    ],
    [
      'a narrow recess',
      'independent',
      { elevations: [{}, { join: 'inside', length: 3000 }, { join: 'inside' }] },
      'elevations.1.length',
      'too short',
    ],
    [
      'elevations that cross',
      'independent',
      { elevations: [{}, {}, {}, { length: 9000 }] },
      'elevations.3.length',
      'runs into',
    ],
    [
      'unjoined elevations that nearly meet',
      'independent',
      { elevations: [{}, {}, {}, { length: 7500 }] },
      'elevations.3.length',
      'no room for the ends',
    ],
    ['an unknown parameter', 'tower', { height: 12 }, 'height', 'no setting called “height”'],
    [
      'an unknown parameter of a wall',
      'independent',
      { elevations: [{ height: 30_000 }] },
      'elevations.0.height',
      'no setting',
    ],
    [
      'an unknown limit',
      'tower',
      { compliance: { reference: 'CS-1', height: 2000 } },
      'compliance.height',
      'no setting',
    ],
    ['a length in metres', 'tower', { length: 2 }, 'length', 'Enter a size'],
    ['a fall in metres', 'tower', { groundFall: 2 }, 'groundFall', 'at least 20 mm'],
    [
      'a roof catch in tube',
      'independent',
      { elevations: [{ roofCatch: true }] },
      'elevations.0.roofCatch',
      'only in Layher',
    ],
    [
      'ground that rises through a lift',
      'tower',
      {
        groundSteps: [
          { distance: 500, drop: -2000 },
          { distance: 1000, drop: 2000 },
        ],
      },
      'groundSteps.0.drop',
      'rises to the first lift',
    ],
    [
      'a corner bay that misses its wall',
      'independent',
      { insideBoards: 3, elevations: [{}, { bayLengths: [700, 2000] }] },
      'elevations.1.length',
      'beside a corner',
    ],
    [
      'ground that does not close',
      'independent',
      { allRound: true, elevations: Array(4).fill({ groundFall: 100 }) },
      'elevations.3.groundFall',
      'ends 0.4 m',
    ],
    [
      'a step past the end',
      'tower',
      { groundSteps: [{ distance: 1801, drop: 100 }] },
      'groundSteps.0.distance',
      'past the end',
    ],
    ['a shaft with no room', 'liftShaft', { shaftWidth: 1200, wallGap: 500 }, 'shaftWidth', 'at least 1.552 m'],
    ['a ladder outside a shaft', 'liftShaft', { access: 'outsideLadder' }, 'access', 'no room'],
    [
      'a leg above the deck',
      'platformOnPlant',
      { legLevels: [{ leg: 'A1', level: 4000 }] },
      'legLevels.0.level',
      'below the top lift',
    ],
    [
      'plant that fills the platform',
      'platformOnPlant',
      { plantLength: 9000, plantWidth: 9000, plantHeight: 9000 },
      'plantHeight',
      'fills the whole',
    ],
  ])('refuses %s beside its field', (_description, type, params, path, message) => {
    const result = buildScaffold({ type, system: 'tube', params });
    expect(result.fields).toEqual({ [path]: expect.stringContaining(message) });
  });

  it('builds a deck no longer than its trapdoor', () => {
    expect(listParts(buildModel('tower', { length: 600, width: 600 }), 'ladder')).toHaveLength(1);
  });
});

describe('corners', () => {
  const lShape = [12_000, 5000, 5000, 4000, 1000, 1000].map((length, index) => ({
    length,
    join: index === 3 ? 'inside' : 'outside',
  }));

  it.each(['outside', 'inside'])('shares the four standards of an %s corner', (join) => {
    const model = buildModel('independent', {
      elevations: [{ bayLengths: [2000, 2000] }, { join, bayLengths: [2000] }],
    });
    expect(model.layout.legs).toHaveLength(4 + 4 + 2);
  });

  it('derives the last two walls of a loop', () => {
    const model = buildModel('independent', { allRound: true, elevations: lShape });
    expect(listWallLengths(model)).toEqual([12_000, 5000, 5000, 4000, 7000, 9000]);
  });

  it.each([0, 2])('decks an L-shaped house all round with %i inside boards and no gap or overlap', (insideBoards) => {
    const model = buildModel('independent', { allRound: true, elevations: lShape, insideBoards });
    expect(
      [findUnguardedEdges, findDoubledParts, findPartsInWalls, listFailedRules].flatMap((find) => find(model)),
    ).toEqual([]);
  });

  it('shows the corner standards in both elevations', () => {
    const model = buildModel('independent', { elevations: [{}, {}] });
    const [front, side] = [0, 1].map((faceIndex) => listFaceParts(model, faceIndex));
    expect(front.filter((part) => side.includes(part) && part.role === 'basePlate')).toHaveLength(4);
  });

  it('steps a gable up towards its middle', () => {
    const [face] = buildModel('independent', { elevations: [{ length: 12_000, gableLifts: 2 }] }).layout.faces;
    expect(face.gridLines.map((line) => line.topZ)).toEqual([6000, 8000, 10_000, 10_000, 10_000, 8000, 6000]);
  });
});

describe('access', () => {
  const listLadderFaces = (model, lift) =>
    listParts(model, 'ladder')
      .filter((part) => part.lift === lift)
      .map((part) => part.faceIndex);

  it('gives joined elevations one ladder a lift', () => {
    expect(listLadderFaces(buildModel('independent', { elevations: [{}, {}, {}] }), 3)).toEqual([0]);
  });

  it('gives a ladder to each platform that a lower elevation separates', () => {
    expect(listLadderFaces(buildModel('independent', { elevations: [{}, { lifts: 2 }, {}] }), 3)).toEqual([0, 2]);
  });

  it('gives a ladder to each side of a terrace', () => {
    expect(listLadderFaces(buildModel('independent', { elevations: [{}, { join: 'opposite' }] }), 3)).toEqual([0, 1]);
  });

  it('puts the ladder in the chosen bay', () => {
    const [{ shape }] = listParts(buildModel('independent', { elevations: [{ ladderBay: 2 }] }), 'ladder');
    expect(Math.ceil(shape.start.x / 2000)).toBe(2);
  });

  it('moves a ladder aside where it would pass over the trapdoor below', () => {
    const model = buildModel('independent', {
      lifts: 2,
      elevations: [{ bayLengths: [1675, 1675], groundFall: 900, ladderBay: 2 }],
    });
    const [lower, upper] = listParts(model, 'ladder').map((part) => part.shape);
    expect(upper.start.y - lower.start.y).toBeGreaterThan(lower.width);
  });

  it('keeps the ladders of a lift shaft inside it', () => {
    const model = buildModel('liftShaft');
    const [, rightWall, , leftWall] = model.layout.solids;
    const isInWall = ({ shape }) => shape.end.x < leftWall.max.x || shape.end.x > rightWall.min.x;
    expect(listParts(model, 'ladder').filter(isInWall)).toEqual([]);
  });
});

describe('ground', () => {
  function findPartsUnderStep(model, distance) {
    const stepTop = model.layout.faces[0].ground.find((point) => point.offset === distance);
    return listParts(model, 'ledger', 'facadeBrace').filter(({ shape: { start, end } }) => {
      const fraction = (distance - start.x) / (end.x - start.x);
      return fraction > 0 && fraction < 1 && start.z + fraction * (end.z - start.z) < stepTop.z;
    });
  }

  it('measures falls and steps from the highest ground', () => {
    const elevations = [{ groundFall: -400, groundSteps: [{ distance: 5000, drop: 1000 }] }];
    expect(listGroundLevels(buildModel('independent', { elevations }).layout.faces[0])).toEqual([
      -200, -100, 0, -900, -800,
    ]);
  });

  it('returns to its starting level around a loop', () => {
    const { faces } = buildModel('independent', {
      allRound: true,
      elevations: [{ groundFall: 600 }, {}, {}, {}],
    }).layout;
    expect(faces.map((face) => listGroundLevels(face).at(-1))).toEqual([-600, -400, -200, 0]);
  });

  it('adds braced and tied foot lifts down a long slope, so that nothing fails', () => {
    const model = buildModel('independent', { elevations: [{ length: 50_000, groundFall: 4800 }] });
    const footRoles = model.parts.filter((part) => part.lift === 0).map((part) => part.role);
    expect(footRoles).toEqual(expect.arrayContaining(['ledger', 'transom', 'ledgerBrace', 'facadeBrace', 'tie']));
    expect(listFailedRules(model)).toEqual([]);
  });

  it.each([6100, 7000, 7900, 8000])('keeps ledgers and braces above a step %i mm along a slope', (distance) => {
    const model = buildModel('independent', {
      elevations: [{ length: 12_000, groundFall: 1100, groundSteps: [{ distance, drop: 500 }] }],
    });
    expect(findPartsUnderStep(model, distance)).toEqual([]);
  });

  it('stops a foot ledger short of a step beyond its last standard', () => {
    const elevations = [{ length: 8000, groundSteps: [{ distance: 3900, drop: 1000 }] }];
    const model = buildModel('independent', { elevations, liftHeight: 1100, boardedLifts: 'top' });
    const lowLedgers = listParts(model, 'ledger').filter(({ shape }) => shape.start.z < 0);
    expect(lowLedgers.map(({ shape }) => shape.start.x)).toEqual([3924, 3924]);
  });

  it('keeps a foot lift above a bank between two standards', () => {
    const groundSteps = [
      { distance: 500, drop: -400 },
      { distance: 1000, drop: 400 },
    ];
    expect(findPartsUnderStep(buildModel('tower', { groundSteps }), 1000)).toEqual([]);
  });

  it('stands a leg inside the plant’s outline on the plant', () => {
    const { legs } = buildModel('platformOnPlant', { plantWidth: 2000 }).layout;
    expect(legs.filter((leg) => leg.baseZ > 0)).toMatchObject([{ label: 'C3', baseZ: 2500 }]);
  });
});

describe('measures', () => {
  it('measures an 8 m wall of three lifts', () => {
    expect(buildModel('independent', { cladding: 'netting', brickGuards: true }).measures).toMatchObject({
      faceArea: 8 * 6,
      runLength: 8,
      liftLength: 8 * 3,
      boardedLiftLength: 8 * 2,
      deckArea: 19.2,
      // The face and two 1.2 m ends, to the top rail at 7.11 m.
      nettingArea: 73.9,
      sheetingArea: 0,
      brickGuardLength: 20.8,
      tieCount: 6,
    });
  });

  it.each([
    [8049, 8],
    [8050, 8.1],
    [8150, 8.2],
  ])('rounds a run of %i mm to %f m', (length, expected) => {
    expect(buildModel('independent', { elevations: [{ length }] }).measures.runLength).toBe(expected);
  });

  it('measures a birdcage by volume', () => {
    expect(buildModel('birdcage', { length: 5000, width: 3000 }).measures).toMatchObject({ planArea: 15, volume: 60 });
  });

  it('proof-tests 5% of anchors and at least three', () => {
    expect([2, 20, 60, 61, 100].map(countProofTests)).toEqual([2, 3, 3, 4, 5]);
  });
});

describe('load list', () => {
  const quantities = { BP: 12, SLV: 10, T05: 30, T21: 20, B13: 25, DBL: 100, SGL: 60 };
  const parts = Object.entries(quantities).flatMap(([code, quantity]) => Array(quantity).fill({ code }));
  const loadList = createLoadList(groupParts(parts, TUBE_CATALOGUE), []);
  const ginWheel = { code: '', name: 'Gin wheel', qty: 2, unitWeightKg: 5.5 };

  it('lists in loading order, longest first', () => {
    expect(loadList.lines.map((line) => line.code)).toEqual(['T21', 'T05', 'B13', 'DBL', 'SGL', 'SLV', 'BP']);
  });

  it('says on the sheet that the beams under a shaft scaffold are not listed', () => {
    const { notes } = buildModel('liftShaft', { shaftBase: 'beams' }).titleBlock;
    expect(notes).toContain('Not drawn or on the load list: shaft beams or brackets.');
  });

  it.each([
    [[], 'independent', 'tube', {}],
    [['netting ties'], 'independent', 'tube', { cladding: 'netting' }],
    [['sheeting ties'], 'tower', 'layher', { cladding: 'sheeting' }],
    [['shaft beams or brackets'], 'liftShaft', 'layher', { shaftBase: 'beams' }],
    [['anything else in the design'], 'tower', 'layher', { compliance: { kind: 'design', reference: 'D-1' } }],
    [['entry steps'], 'independent', 'layher', { elevations: [{ length: 10_280, groundFall: 400, ladderBay: 4 }] }],
  ])('names %j as not included for a %s in %s', (expectedNames, type, system, params) => {
    const { exclusions } = buildModel(type, params, system).loadList;
    expect(exclusions.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('exports what is not included as a CSV row without a quantity', () => {
    expect(formatLoadListCsv(buildModel('independent', { cladding: 'netting' }).loadList)).toContain(
      '"Needed, but not included",,"Netting ties. Load enough for 74 m², at the spacing its maker gives.",,,,',
    );
  });

  it('totals the weight', () => {
    expect(loadList.totalWeightKg).toBeCloseTo(571.2 + 204 + 585 + 120 + 36 + 11 + 10.8, 2);
  });

  it('counts netting in whole rolls', () => {
    const model = buildModel('independent', { cladding: 'netting', elevations: [{ length: 30_000 }] });
    expect([model.measures.nettingArea, model.loadList.lines.at(-1).qty]).toEqual([230.4, 3]);
  });

  it('rounds spares up, and adds none to a line added by hand', () => {
    const { lines } = extendLoadList(loadList, { sparesPercent: 7, extraLines: [ginWheel] }, []);
    expect(lines.map((line) => line.qty)).toEqual([22, 33, 27, 107, 65, 11, 13, 2]);
  });

  it('keeps the key of an added line when an earlier one is removed', () => {
    const getLastKey = (extraLines) => extendLoadList(loadList, { sparesPercent: 0, extraLines }, []).lines.at(-1).key;
    expect(getLastKey([{ ...ginWheel, name: 'Rope' }, ginWheel])).toBe(getLastKey([ginWheel]));
  });

  it('exports CSV in which a typed formula stays text', () => {
    const extraLines = [{ ...ginWheel, name: '=SUM(A1)' }];
    const rows = formatLoadListCsv(extendLoadList(loadList, { sparesPercent: 0, extraLines }, []))
      .trim()
      .split('\r\n');
    expect([rows[1], ...rows.slice(-2)]).toEqual([
      'Tube,T21,"Tube, 21 ft",20,0,28.56,571.2',
      "Added by hand,,'=SUM(A1),2,0,5.5,11",
      'Total,,,,,,1549',
    ]);
  });
});
