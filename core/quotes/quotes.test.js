import { describe, expect, it } from 'vitest';
import { buildScaffold } from '../scaffold/build';
import { offerSchema } from '../records/quotes/quote';
import { calculateWeeklyHireRate, copyOffer, createBlankOffer } from './offer';
import { applyDrawingPrice, hasDrawingChanged, listUnpricedExtras, priceDrawing } from './priceDrawing';
import { priceUses } from './priceUses';

const createUuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const drawing = { id: createUuid(1), name: 'Front and gable', type: 'independent', system: 'tube', params: {} };
const measures = {
  faceArea: 102,
  planArea: 20,
  volume: 120,
  liftLength: 51,
  nettingArea: 0,
  sheetingArea: 0,
  brickGuardLength: 0,
  pavementLiftLength: 0,
  stairCount: 0,
  bracketLength: 0,
  roofCatchLength: 0,
};
const scaffoldRate = {
  name: 'Scaffold',
  unit: 'squareMetre',
  unitPence: 1100,
  layherUnitPence: 1400,
  uses: ['independent', 'birdcage'],
};
const nettingRate = { name: 'Net', unit: 'squareMetre', unitPence: 150, layherUnitPence: null, uses: ['netting'] };
const priceList = { rates: [scaffoldRate, nettingRate], minimumChargePence: 0 };

describe('priceDrawing', () => {
  it.each([
    ['squareMetre', 102],
    ['cubicMetre', 120],
    ['metreLift', 51],
    ['item', 1],
  ])('measures an independent by %s', (unit, qty) => {
    expect(priceDrawing(drawing, measures, { ...priceList, rates: [{ ...scaffoldRate, unit }] })).toMatchObject([
      { desc: 'Front and gable scaffold', qty, unitPence: 1100 },
    ]);
  });

  it('measures a birdcage in m² by its plan', () => {
    expect(priceDrawing({ ...drawing, type: 'birdcage' }, measures, priceList)).toMatchObject([{ qty: 20 }]);
  });

  it('uses a Layher rate where one is set, and the usual rate where not', () => {
    const lines = priceDrawing({ ...drawing, system: 'layher' }, { ...measures, nettingArea: 90 }, priceList);
    expect(lines.map((line) => line.unitPence)).toEqual([1400, 150]);
  });

  it('prices the stairs, brackets and roof catch of a Layher drawing', () => {
    const params = { access: 'stair', insideBrackets: 'narrow', elevations: [{ length: 7710, roofCatch: true }] };
    const { model } = buildScaffold({ type: 'independent', system: 'layher', params });
    const extraRates = Object.entries({ stairs: 'item', brackets: 'metreLift', roofCatch: 'metreLift' }).map(
      ([use, unit]) => ({ ...nettingRate, unit, uses: [use] }),
    );
    const lines = priceDrawing({ ...drawing, system: 'layher' }, model.measures, {
      ...priceList,
      rates: [scaffoldRate, ...extraRates],
    });
    expect(lines.map((line) => line.qty)).toEqual([48.2, 3, 23.1, 10.5]);
  });

  it('adds no line for a fixed-price extra that is not drawn', () => {
    expect(
      priceDrawing(drawing, measures, { ...priceList, rates: [scaffoldRate, { ...nettingRate, unit: 'item' }] }),
    ).toHaveLength(1);
  });

  it.each([
    [112_200, { qty: 102, unitPence: 1100 }],
    [112_201, { qty: 1, unitPence: 112_201 }],
  ])('applies a minimum charge of %i pence only above the measured price', (minimumChargePence, expected) => {
    expect(priceDrawing(drawing, measures, { ...priceList, minimumChargePence })).toMatchObject([expected]);
  });

  it('returns null for a type with no rate', () => {
    expect(priceDrawing({ ...drawing, type: 'tower' }, measures, priceList)).toBeNull();
  });

  it('reports an extra that is drawn but has no rate', () => {
    expect(listUnpricedExtras({ ...measures, nettingArea: 90, brickGuardLength: 17 }, priceList.rates)).toEqual([
      'Brick guards',
    ]);
  });
});

describe('repricing', () => {
  it('replaces the drawing’s lines in place and keeps typed ones', () => {
    const offer = {
      lines: [{ desc: 'Before' }, { desc: 'Old', drawingId: drawing.id }, { desc: 'After' }],
      drawings: [drawing],
    };
    const changed = { ...drawing, params: { lifts: 4 } };
    expect(applyDrawingPrice(offer, changed, [{ desc: 'New' }])).toEqual({
      lines: [{ desc: 'Before' }, { desc: 'New' }, { desc: 'After' }],
      drawings: [changed],
    });
  });

  const scaffoldLine = { desc: 'Front scaffold', qty: 100, unitPence: 1100, drawingId: drawing.id };
  const nettingLine = { desc: priceUses.netting.label, qty: 100, unitPence: 150, drawingId: drawing.id };
  const repriceLines = (lines, newLines) => applyDrawingPrice({ lines, drawings: [drawing] }, drawing, newLines).lines;

  it('keeps each replaced line’s vatRate and isMaterials', () => {
    const lines = [
      { ...scaffoldLine, vatRate: 0 },
      { ...nettingLine, isMaterials: true },
    ];
    expect(repriceLines(lines, [scaffoldLine, nettingLine])).toEqual(lines);
  });

  it('keeps the scaffold’s vatRate when it leaves the minimum charge', () => {
    const minimumLine = { ...scaffoldLine, desc: 'Front scaffold (minimum charge)', unitPence: 45_000, vatRate: 0 };
    expect(repriceLines([nettingLine, minimumLine], [scaffoldLine])).toEqual([{ ...scaffoldLine, vatRate: 0 }]);
  });

  it('keeps isMaterials on an extra whose description was edited', () => {
    const lines = [scaffoldLine, { ...nettingLine, desc: 'Green net', isMaterials: true }];
    expect(repriceLines(lines, [scaffoldLine, nettingLine])).toEqual([
      scaffoldLine,
      { ...nettingLine, isMaterials: true },
    ]);
  });

  it('splits a discount between the new prices', () => {
    const lines = [
      { ...scaffoldLine, vatRate: 0 },
      { desc: 'Discount', qty: 1, unitPence: -12_500, vatRate: 0 },
    ];
    expect(repriceLines(lines, [scaffoldLine, nettingLine]).slice(2)).toEqual([
      { desc: 'Discount', qty: 1, unitPence: -11_000, vatRate: 0 },
      { desc: 'Discount', qty: 1, unitPence: -1500 },
    ]);
  });

  it.each([
    [{ params: { lifts: 4 } }, true],
    [{ system: 'layher' }, true],
    [{ name: 'Renamed' }, false],
  ])('treats %j as a change: %s', (change, expected) => {
    expect(hasDrawingChanged(drawing, { ...drawing, ...change })).toBe(expected);
  });
});

describe('offers', () => {
  const context = {
    company: {
      vatRegistered: true,
      defaultVatRate: 20,
      quoteValidityDays: 30,
      defaultIncludedWeeks: 6,
      extraHireBasis: 'percent',
      extraHirePercent: 5,
    },
    client: { isPrivate: true },
    job: { id: createUuid(2), includedWeeks: 0, weeklyHireRate: 0 },
    today: '2027-03-01',
  };

  it('keeps the hire terms of a job that already has a rate', () => {
    const job = { ...context.job, includedWeeks: 8, weeklyHireRate: 6000 };
    expect(createBlankOffer({ ...context, job })).toMatchObject({
      includedWeeks: 8,
      weeklyHireRate: 6000,
      extraHirePercent: null,
    });
  });

  it('takes a percentage weekly rate from the subtotal after discounts', () => {
    const lines = [
      { qty: 1, unitPence: 125_000 },
      { qty: 1, unitPence: -5000 },
    ];
    expect(calculateWeeklyHireRate({ lines, extraHirePercent: 5 })).toBe(6000);
  });

  it.each([
    [false, 20],
    [true, 0],
  ])('copies a 0%% quote that was sent with vatRegistered %s at %i%%', (vatRegistered, expectedRate) => {
    const offer = offerSchema.parse({ jobId: context.job.id, vatRate: 0 });
    expect(copyOffer({ ...offer, parties: { company: { vatRegistered } } }, context).vatRate).toBe(expectedRate);
  });

  it('leaves a builder’s tax and drawings out of a copy for a private client’s job', () => {
    const lines = [{ desc: 'Erect', qty: 1, unitPence: 100, vatRate: 0, drawingId: drawing.id }];
    const original = offerSchema.parse({
      jobId: createUuid(3),
      lines,
      reverseCharge: true,
      cisRate: 20,
      drawings: [drawing],
    });
    const copy = copyOffer(original, context);
    expect(copy).toMatchObject({ jobId: context.job.id, reverseCharge: false, cisRate: null, drawings: [] });
    expect(copy.lines).toEqual([{ desc: 'Erect', qty: 1, unitPence: 100 }]);
  });
});
