import { priceDrawing } from '@soleboard/core/quotes/priceDrawing';
import type { Line } from '@soleboard/core/records/lines';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays, getLondonInstant } from '@soleboard/core/rules/calendar';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { starterTerms } from '@soleboard/core/signing/starterTerms';
import { ApiClient } from '../ApiClient';
import type { SampleContext, SampleStep } from './context';
import { drawSignature, drawSitePhoto } from './pictures';

const MINIMUM_CHARGE_PENCE = 35_000;
const SIGNATURE_STROKES =
  '40,140 60,70 84,40 92,66 70,130 62,160 90,112 120,92 126,124 156,94 172,122 204,90 222,118 270,100 330,110 420,84';

const rates = [
  { name: 'Independent scaffold', unit: 'squareMetre', unitPence: 1100, layherUnitPence: 1350, uses: ['independent'] },
  { name: 'Birdcage scaffold', unit: 'cubicMetre', unitPence: 850, uses: ['birdcage'] },
  { name: 'Scaffold tower', unit: 'item', unitPence: 48_000, uses: ['tower'] },
  { name: 'Debris netting', unit: 'squareMetre', unitPence: 180, uses: ['netting'] },
  { name: 'Brick guards', unit: 'metreLift', unitPence: 250, uses: ['brickGuards'] },
  { name: 'Stairtower flights', unit: 'item', unitPence: 16_500, uses: ['stairs'] },
  { name: 'Brackets', unit: 'metreLift', unitPence: 600, uses: ['brackets'] },
  { name: 'Roof catch', unit: 'metreLift', unitPence: 1400, uses: ['roofCatch'] },
  { name: 'Pavement licence', unit: 'item', unitPence: 12_800 },
  { name: 'Weekly inspection', unit: 'week', unitPence: 4500 },
  { name: 'Alterations, two scaffolders', unit: 'hour', unitPence: 7000 },
];

const addPrices: SampleStep = async ({ owner, companyId }) => {
  await owner.updateRecord('companies', companyId, {
    termsText: starterTerms.private,
    businessTermsText: starterTerms.business,
    minimumChargePence: MINIMUM_CHARGE_PENCE,
  });
  for (const rate of rates) await owner.createRecord('prices', rate);
};

/** Prices the job's first drawing, or types one line if it has none, and appends `offer.lines`. */
async function addQuote(
  { owner }: SampleContext,
  job: RecordOf<'jobs'>,
  offer: Partial<Offer>,
): Promise<RecordOf<'quotes'>> {
  const priceList = { rates: await owner.listRecords('prices'), minimumChargePence: MINIMUM_CHARGE_PENCE };
  const drawings = (await owner.listRecords('drawings')).filter((drawing) => drawing.jobId === job.id).slice(-1);
  const drawnLines = drawings.flatMap((drawing) => {
    const result = buildScaffold(drawing);
    return (result.ok && priceDrawing(drawing, result.model.measures, priceList)) || [];
  });
  const scaffoldLines: Line[] =
    drawnLines.length > 0 ? drawnLines : [{ desc: job.description, qty: 1, unitPence: 145_000 }];
  return owner.createRecord('quotes', {
    ...offer,
    jobId: job.id,
    drawings,
    lines: [...scaffoldLines, ...(offer.lines ?? [])],
  });
}

const addEarlierQuotes: SampleStep = async (context) => {
  const { owner, jobs, today } = context;
  const signatureKey = await owner.uploadMedia(await drawSignature());
  const buildDeviceSigning = (dayOffset: number): object => ({
    method: 'device',
    signatureKey,
    signedAt: getLondonInstant(addDays(today, dayOffset), '16:40'),
  });
  const buildOfficeRecord = (dayOffset: number, signerName: string, orderNumber: string): object => ({
    method: 'office',
    agreedOn: addDays(today, dayOffset),
    note: 'By purchase order',
    signerName,
    orderNumber,
  });

  const acceptedQuotes: [RecordOf<'jobs'>, Partial<Offer>, object][] = [
    [jobs.chapelRow, { includedWeeks: 8, weeklyHireRate: 5000 }, buildDeviceSigning(-90)],
    [jobs.cornExchange, { weeklyHireRate: 9000 }, buildOfficeRecord(-84, 'Helen Marsh', 'KHT-0218')],
    [jobs.millLane, { includedWeeks: 10, weeklyHireRate: 12_000 }, buildOfficeRecord(-35, 'Dean Foster', 'CH-44710')],
    [jobs.parkView, { weeklyHireRate: 5500 }, buildDeviceSigning(-32)],
  ];
  for (const [job, offer, acceptance] of acceptedQuotes) {
    await owner.runAction('quotes', (await addQuote(context, job, offer)).id, 'sign', acceptance);
  }
};

const addCurrentQuotes: SampleStep = async (context) => {
  const { owner, jobs, server } = context;
  const visitor = new ApiClient(server.url);
  const sendAndOpen = async ({ id }: RecordOf<'quotes'>): Promise<string> => {
    const { url } = await owner.runAction<{ url: string }>('quotes', id, 'send', { channel: 'whatsApp' });
    const { pathname } = new URL(url);
    await visitor.send('GET', pathname);
    return pathname;
  };

  const photoKeys = [await owner.uploadMedia(await drawSitePhoto(0)), await owner.uploadMedia(await drawSitePhoto(1))];
  const albionTerrace = await addQuote(context, jobs.albionTerrace, {
    lines: [{ desc: 'Pavement licence', qty: 1, unitPence: 12_800 }],
    weeklyHireRate: 6000,
    photoKeys,
    photoCaptions: { [photoKeys[0]]: 'The front, from the pavement', [photoKeys[1]]: 'Next door’s path stays clear' },
  });
  await visitor.send('POST', `${await sendAndOpen(albionTerrace)}/accept`, {
    earlyStart: true,
    strokes: SIGNATURE_STROKES,
  });

  await sendAndOpen(
    await addQuote(context, jobs.oldBakery, {
      summary: 'Layher scaffold to the eaves for the re-roof. We can start within a week of your order.',
      lines: [{ desc: 'Weekly inspection', qty: 6, unit: 'wk', unitPence: 4500 }],
    }),
  );
};

export const quotesSteps: SampleStep[] = [addPrices, addEarlierQuotes, addCurrentQuotes];
