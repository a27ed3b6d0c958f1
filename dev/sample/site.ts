import type { RecordOf } from '@soleboard/core/records/registry';
import { addDays, getLondonInstant } from '@soleboard/core/rules/calendar';
import { handoverChecklist, inspectionChecklist } from '@soleboard/core/site/checklists';
import { range } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { signIn, type ApiClient } from '../ApiClient';
import type { SampleContext, SampleStep } from './context';
import type { SampleJobs } from './jobs';
import { inspectorLogin, leadLogin, secondLeadLogin } from './logins';
import { drawSignature, drawSitePhoto } from './pictures';

interface SampleScaffold {
  job: keyof SampleJobs;
  description: string;
  leadEmail: string;
  /** Null if nobody was there to sign. */
  clientName: string | null;
  ties?: string;
  restrictions?: string;
  /** Days before today. */
  handoverAge: number;
  inspectionAges: number[];
  /** Found by the last inspection, which fails unless it was fixed. */
  defect?: { label: string; note: string; isFixed: boolean };
}

const standingScaffolds: SampleScaffold[] = [
  {
    job: 'chapelRow',
    description: 'Front and rear',
    leadEmail: leadLogin.email,
    clientName: 'Peter Whitlow',
    handoverAge: 70,
    inspectionAges: range(66, 0, -7),
  },
  {
    job: 'cornExchange',
    description: 'Birdcage, main hall',
    leadEmail: secondLeadLogin.email,
    clientName: 'Helen Driver',
    ties: 'None: free-standing',
    restrictions: 'Hand tools and paint only. No stored materials.',
    handoverAge: 70,
    inspectionAges: range(63, 0, -7),
    defect: { label: 'Toe boards', note: 'Clip loose beside the ladder', isFixed: true },
  },
  {
    job: 'millLane',
    description: 'House, all round',
    leadEmail: secondLeadLogin.email,
    clientName: 'Dean Foster',
    handoverAge: 21,
    inspectionAges: [16, 9],
  },
  {
    job: 'millLane',
    description: 'Garage',
    leadEmail: secondLeadLogin.email,
    clientName: 'Dean Foster',
    handoverAge: 8,
    inspectionAges: [1],
    defect: { label: 'Ties', note: 'Tie removed at the second lift', isFixed: false },
  },
  {
    job: 'parkView',
    description: 'Front and gable',
    leadEmail: leadLogin.email,
    clientName: null,
    handoverAge: 14,
    inspectionAges: [11, 4],
  },
];

function getPastTime({ today }: SampleContext, age: number, time: string): string {
  return getLondonInstant(addDays(today, -age), time).toISOString();
}

async function addScaffold(
  { owner, jobs }: SampleContext,
  job: keyof SampleJobs,
  description: string,
): Promise<RecordOf<'scaffolds'>> {
  const jobId = jobs[job].id;
  const drawing = (await owner.listRecords('drawings')).find((candidate) => candidate.jobId === jobId);
  const isFirst = (await owner.listRecords('scaffolds')).every((scaffold) => scaffold.jobId !== jobId);
  return owner.createRecord('scaffolds', { jobId, description, drawingId: isFirst ? drawing?.id : null });
}

async function addHandover(
  context: SampleContext,
  lead: ApiClient,
  sample: SampleScaffold,
  ids: { scaffoldId: string; inspectorId?: string },
): Promise<void> {
  const signature = await lead.uploadMedia(await drawSignature());
  await lead.runAction('handovers', randomUUID(), 'sign', {
    ...ids,
    items: handoverChecklist.map(({ label }) => ({ label, ok: true })),
    loadClass: 3,
    designBasis: 'Our drawing, revision A',
    ties: sample.ties ?? 'Anchors, tested',
    restrictions: sample.restrictions,
    photoKeys: [await lead.uploadMedia(await drawSitePhoto(sample.handoverAge % 3))],
    signature,
    clientName: sample.clientName ?? '',
    clientSignature: sample.clientName && signature,
    tagFitted: true,
    signedAt: getPastTime(context, sample.handoverAge, '11:30'),
  });
}

async function addInspections(
  context: SampleContext,
  inspector: ApiClient,
  sample: SampleScaffold,
  scaffoldId: string,
): Promise<void> {
  const signature = await inspector.uploadMedia(await drawSignature());
  for (const age of sample.inspectionAges) {
    const defect = age === sample.inspectionAges.at(-1) ? sample.defect : undefined;
    const photoKeys = defect ? [await inspector.uploadMedia(await drawSitePhoto(1))] : [];
    const outcome =
      defect && !defect.isFixed
        ? {
            result: 'unsafe',
            actionTaken: 'Ladder taken away and the site manager told.',
            actionNeeded: 'Refit the tie before use.',
          }
        : { result: 'safe' };
    await inspector.runAction('inspections', randomUUID(), 'sign', {
      ...outcome,
      scaffoldId,
      date: getPastTime(context, age, '08:14'),
      signedAt: getPastTime(context, age, '08:14'),
      items: inspectionChecklist.map(({ label }) =>
        label === defect?.label ? { ...defect, ok: false, photoKeys } : { label, ok: true },
      ),
      photoKeys,
      signature,
    });
  }
}

const addStandingScaffolds: SampleStep = async (context) => {
  const inspector = await signIn(context.server, inspectorLogin.email);
  for (const { email } of [leadLogin, secondLeadLogin]) {
    const lead = await signIn(context.server, email);
    for (const sample of standingScaffolds.filter(({ leadEmail }) => leadEmail === email)) {
      const { id: scaffoldId } = await addScaffold(context, sample.job, sample.description);
      await addHandover(context, lead, sample, { scaffoldId, inspectorId: inspector.user?.id });
      await addInspections(context, inspector, sample, scaffoldId);
    }
  }
};

const addScaffoldBeingBuilt: SampleStep = async (context) => {
  const { jobId } = await addScaffold(context, 'albionTerrace', 'Front and gable');
  const fileKey = await context.owner.uploadMedia(await drawSitePhoto());
  await context.owner.createRecord('photos', { jobId, fileKey, caption: 'Front before we started' });
};

export const siteSteps: SampleStep[] = [addStandingScaffolds, addScaffoldBeingBuilt];
