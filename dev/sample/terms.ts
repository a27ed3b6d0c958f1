import { addDays, getLondonInstant } from '@soleboard/core/rules/calendar';
import { starterTerms } from '@soleboard/core/signing/starterTerms';
import { randomUUID } from 'node:crypto';
import type { SampleStep } from './context';
import { drawSignature } from './pictures';

const signings = [
  { job: 'chapelRow', dayOffset: -90, earlyStart: false },
  { job: 'cornExchange', dayOffset: -80, earlyStart: false, signerName: 'Helen Askwith' },
  { job: 'parkView', dayOffset: -32, earlyStart: false },
  { job: 'millLane', dayOffset: -28, earlyStart: false, signerName: 'Dean Foster' },
  { job: 'albionTerrace', dayOffset: -3, earlyStart: true },
] as const;

const addTemplates: SampleStep = async ({ owner }) => {
  await owner.createRecord('termsTemplates', { name: 'Householders', audience: 'private', text: starterTerms.private });
  await owner.createRecord('termsTemplates', { name: 'Trade', audience: 'business', text: starterTerms.business });
};

const addHireTerms: SampleStep = async ({ owner, jobs, today }) => {
  const signatureKey = await owner.uploadMedia(await drawSignature());
  for (const { job, dayOffset, ...signer } of signings) {
    const signedAt = getLondonInstant(addDays(today, dayOffset), '16:20');
    const body = { ...signer, jobId: jobs[job].id, method: 'device', signatureKey, signedAt };
    await owner.runAction('hireTerms', randomUUID(), 'sign', body);
  }
  const unsigned = await owner.createRecord('hireTerms', { jobId: jobs.oldBakery.id, method: 'online' });
  const client = await owner.getRecord('clients', jobs.oldBakery.clientId);
  await owner.runAction('hireTerms', unsigned.id, 'send', { to: client.email });
};

export const termsSteps: SampleStep[] = [addTemplates, addHireTerms];
