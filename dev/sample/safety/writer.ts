import type { RecordOf } from '@soleboard/core/records/registry';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { addDays, getLondonInstant } from '@soleboard/core/rules/calendar';
import type { Answers } from '@soleboard/core/safety/answers';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { prefillAnswers } from '@soleboard/core/safety/prefill';
import { listQuestions } from '@soleboard/core/safety/questions';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { randomUUID } from 'node:crypto';
import type { SampleContext } from '../context';
import { drawSignature } from '../pictures';

interface SampleDoc {
  kind: SafetyKind;
  job?: RecordOf<'jobs'>;
  equipmentItem?: RecordOf<'equipmentItems'>;
  /** Days from today. */
  dayOffset: number;
  time: string;
  /** The first is the author. */
  signerNames: string[];
  /** Merged over the prefilled form. Every check passes unless `failedChecks` has a note for it. */
  answers?: Answers;
  failedChecks?: Record<string, string>;
}

/** Returns the answer to a kind's checklist. `failureNotes` maps the key of each failed check to its note. */
export function buildChecks(kind: SafetyKind, failureNotes: Record<string, string> = {}): Answers {
  const items = listQuestions(safetyForms[kind]).flatMap((question) =>
    question.type === 'checklist' ? question.items : [],
  );
  return Object.fromEntries(items.map(({ key }) => [key, { ok: !failureNotes[key], note: failureNotes[key] ?? '' }]));
}

/** Returns a function that fills in and signs a document as the app would. */
export async function createDocWriter({
  owner,
  companyId,
  today,
}: SampleContext): Promise<(sampleDoc: SampleDoc) => Promise<SafetyDoc>> {
  const company = await owner.getRecord('companies', companyId);
  const users = await owner.listRecords('users');
  const clients = await owner.listRecords('clients');
  const bookings = await owner.listRecords('bookings');
  const drawings = await owner.listRecords('drawings');
  const trainingCards = await owner.listRecords('trainingRecords');
  const imageKey = await owner.uploadMedia(await drawSignature());

  const getUser = (name: string): RecordOf<'users'> => {
    const user = users.find((candidate) => candidate.name === name);
    if (!user) throw new Error(`The sample company has no user named "${name}"`);
    return user;
  };

  return ({ kind, job, equipmentItem, dayOffset, time, signerNames, answers, failedChecks }) => {
    const now = getLondonInstant(addDays(today, dayOffset), time);
    const prefilled = prefillAnswers(kind, {
      now,
      company,
      job,
      equipmentItem,
      trainingCards,
      user: getUser(signerNames[0]),
      users: new Map(users.map((user) => [user.id, user])),
      clientName: clients.find((client) => client.id === job?.clientId)?.name,
      bookings: bookings.filter((booking) => booking.jobId === job?.id),
      drawings: drawings.filter((drawing) => drawing.jobId === job?.id),
      safetyDocs: [],
    });
    const edited = {
      ...prefilled,
      ...('checks' in prefilled && { checks: buildChecks(kind, failedChecks) }),
      ...answers,
    };
    return owner.runAction('safetyDocs', randomUUID(), 'sign', {
      kind,
      jobId: job?.id,
      equipmentItemId: equipmentItem?.id,
      data: { ...edited, ...safetyForms[kind].deriveAnswers?.(prefilled, edited) },
      signatures: signerNames.map((name) => ({ userId: getUser(name).id, name, imageKey })),
      signedAt: now,
    });
  };
}
