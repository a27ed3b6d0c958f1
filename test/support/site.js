import { addDays, getLondonDate, getLondonInstant } from '@soleboard/core/rules/calendar';
import { randomUUID } from 'node:crypto';
import { drawSignature } from '../../dev/sample/pictures';

/** Returns noon in London, `dayCount` days before today. */
export function getPastInstant(dayCount) {
  return getLondonInstant(addDays(getLondonDate(new Date()), -dayCount), '12:00').toISOString();
}

export function createScaffold(member, job, values = {}) {
  return member.createRecord('scaffolds', { jobId: job.id, description: 'Rear elevation', ...values });
}

export async function signInspection(member, scaffold, values = {}) {
  return member.createRecord('inspections', {
    scaffoldId: scaffold.id,
    date: new Date().toISOString(),
    items: [{ label: 'Ties', ok: true, note: '' }],
    photoKeys: [],
    result: 'safe',
    signature: await member.uploadMedia(await drawSignature()),
    ...values,
  });
}

export function signUnsafeInspection(member, scaffold, values = {}) {
  const items = [{ label: 'Ties', ok: false, note: 'Tie removed at the second lift' }];
  return signInspection(member, scaffold, { result: 'unsafe', items, ...values });
}

export async function signHandover(member, scaffold, values = {}) {
  const signature = await member.uploadMedia(await drawSignature());
  return member.runAction('handovers', randomUUID(), 'sign', {
    scaffoldId: scaffold.id,
    loadClass: 3,
    signature,
    clientName: 'Grace Okafor',
    clientSignature: signature,
    tagFitted: true,
    ...values,
  });
}

/** For each tag state: the title that it shows, and a function that creates a scaffold in that state. */
export const tagStateCases = [
  {
    title: 'STRUCK',
    createInState: (owner, job) => createScaffold(owner, job, { handedOverAt: getPastInstant(3), status: 'struck' }),
  },
  {
    title: 'DO NOT USE',
    async createInState(owner, job) {
      const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(3) });
      await signUnsafeInspection(owner, scaffold, { date: getPastInstant(1) });
      // Carried out earlier, but synced later.
      await signInspection(owner, scaffold, { date: getPastInstant(2) });
      return scaffold;
    },
  },
  { title: 'NOT HANDED OVER', createInState: (owner, job) => createScaffold(owner, job) },
  {
    title: 'INSPECTION NEEDED',
    async createInState(owner, job) {
      const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(3) });
      await owner.createRecord('alterations', { scaffoldId: scaffold.id, date: getPastInstant(1) });
      return scaffold;
    },
  },
  {
    title: 'INSPECTION OVERDUE',
    createInState: (owner, job) => createScaffold(owner, job, { handedOverAt: getPastInstant(8) }),
  },
  {
    title: 'HANDED OVER',
    isGreen: true,
    createInState: (owner, job) => createScaffold(owner, job, { handedOverAt: getPastInstant(2) }),
  },
  {
    title: 'SAFE TO USE',
    isGreen: true,
    async createInState(owner, job) {
      const scaffold = await createScaffold(owner, job, { handedOverAt: getPastInstant(9) });
      await signInspection(owner, scaffold, { date: getPastInstant(1) });
      // Carried out earlier, but synced later.
      await signUnsafeInspection(owner, scaffold, { date: getPastInstant(2) });
      return scaffold;
    },
  },
];
