import { range } from 'lodash-es';
import { expect, it } from 'vitest';
import { buildModel, getCheck, listParts } from '../../../test/support/scaffold.js';

const LIGHT_WELL = [
  { distance: 4100, drop: 3000 },
  { distance: 5900, drop: -3000 },
];

it.each([
  [
    'a tie under a trapdoor',
    /crosses a trapdoor/,
    'independent',
    { insideBoards: 1, elevations: [{ length: 3400 }, {}] },
  ],
  ['a foot over a light well', /ground drops away/, 'independent', { elevations: [{ groundSteps: LIGHT_WELL }] }],
  [
    'an outside ladder through a deck',
    /into the deck above/,
    'independent',
    { liftHeight: 1500, access: 'outsideLadder' },
  ],
  [
    'an inside ladder through a deck',
    /into the deck above/,
    'birdcage',
    { liftHeight: 1400, landingEveryLifts: 1, width: 2800 },
  ],
  ['a foot on the trapdoor below', /one below/, 'liftShaft', { bayLength: 800, shaftLength: 2600 }],
  ['two ladders that cross', /one below/, 'liftShaft', { liftHeight: 1300, shaftLength: 3600 }],
])('access is to confirm with %s', (_description, message, type, params) => {
  expect(getCheck(buildModel(type, params), 'access')).toMatchObject({
    outcome: 'confirm',
    message: expect.stringMatching(message),
  });
});

it('a tower’s plan braces clear its trapdoors at every length', () => {
  const isObstructed = (length) =>
    /trapdoor/.test(getCheck(buildModel('tower', { length, width: 1600, lifts: 3 }), 'access').message);
  expect(range(1200, 3000, 100).filter(isObstructed)).toEqual([]);
});

it('a tower of one bay keeps a plan brace at each braced lift', () => {
  const model = buildModel('tower', { length: 1200, width: 1200, lifts: 3, landingEveryLifts: 1 });
  expect(
    listParts(model, 'planBrace')
      .map((part) => part.lift)
      .sort(),
  ).toEqual([0, 2, 3]);
});
