import type { InputOf } from '@soleboard/core/records/registry';
import { scaffoldStatusSchema, type ScaffoldStatus } from '@soleboard/core/records/site/scaffold';
import { findScaffoldDateError } from '@soleboard/core/site/scaffoldDates';
import { createTagCode } from '@soleboard/core/site/tagCode';
import { createTagRequest } from '@soleboard/documents/site/requests';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { parseOrRefuse } from '../../http/errors';
import type { RecordBehaviour, Write } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { assertNoFieldError } from './assertions';
import { updateHireAfterDeletion, updateHirePeriod } from './hirePeriod';
import { alterations } from './tables';
import { capAtNow, findScaffoldAddress, refreshScaffold } from './tags';

type LifecycleTimes = Pick<InputOf<'scaffolds'>, 'handedOverAt' | 'struckAt'>;

const statusBodySchema = z.object({ status: scaffoldStatusSchema.optional() });

/** Returns the `status` in the request, unless it only repeats the stored one. */
function getRequestedStatus({ body, previous }: Write<'scaffolds'>): ScaffoldStatus | undefined {
  const { status } = parseOrRefuse(statusBodySchema, body);
  return status === previous?.status ? undefined : status;
}

function applyStatus(times: LifecycleTimes, status: ScaffoldStatus | undefined, now: string): LifecycleTimes {
  if (status === 'building') return { handedOverAt: null, struckAt: null };
  if (status === 'handedOver') return { handedOverAt: times.handedOverAt ?? now, struckAt: null };
  if (status === 'struck') return { handedOverAt: times.handedOverAt, struckAt: times.struckAt ?? now };
  return times;
}

async function resolveTagCode(transaction: RecordTransaction, write: Write<'scaffolds'>): Promise<string> {
  const tagCode = write.input.tagCode || write.previous?.tagCode || createTagCode(randomUUID());
  const holder = await findScaffoldAddress(transaction.executor, tagCode);
  if (holder && (holder.companyId !== transaction.companyId || holder.id !== write.id)) {
    assertNoFieldError('tagCodeTaken', { field: 'tagCode', message: 'That tag code is on another scaffold.' });
  }
  return tagCode;
}

/** Late signed work can restore a deleted scaffold, whose tag must then reflect its alterations again. */
async function restoreAlterations(transaction: RecordTransaction, scaffoldId: string): Promise<void> {
  const where = eq(alterations.scaffoldId, scaffoldId);
  for (const { id } of await transaction.select('alterations', { where, isDeleted: true })) {
    await transaction.restore('alterations', id, {});
  }
}

export const scaffoldBehaviour: RecordBehaviour<'scaffolds'> = {
  async prepareWrite(transaction, write) {
    const { input, previous } = write;
    if (previous && previous.jobId !== input.jobId) {
      assertNoFieldError('jobFixed', { field: 'jobId', message: 'A scaffold cannot be moved to another job.' });
    }
    const status = getRequestedStatus(write);
    const times = applyStatus(input, status, transaction.now);
    const handedOverAt = times.handedOverAt && capAtNow(transaction, times.handedOverAt);
    assertNoFieldError('dateTooLate', findScaffoldDateError({ ...input, ...times }, previous, transaction.today));
    return {
      tagCode: await resolveTagCode(transaction, write),
      handedOverAt,
      struckAt: times.struckAt && capAtNow(transaction, times.struckAt),
      ...(status === 'unsafe' && { markedUnsafeAt: transaction.now }),
    };
  },

  /** Alterations refuse deletion themselves, so they are removed here before the cascade reaches them. */
  async prepareDelete(transaction, scaffold) {
    for (const { id } of await transaction.list('alterations', { scaffoldId: scaffold.id })) {
      await transaction.markDeleted('alterations', id);
    }
  },

  async buildDocument(records, scaffold) {
    return createTagRequest(scaffold, await records.getParties(scaffold.jobId), records.services.settings.publicUrl);
  },

  async handleChange(transaction, { previous, current }) {
    if (previous && !current) await updateHireAfterDeletion(transaction, previous);
    if (!current) return;
    if (!previous) await restoreAlterations(transaction, current.id);
    if (current.markedUnsafeAt && current.markedUnsafeAt !== previous?.markedUnsafeAt) {
      const { id: scaffoldId, jobId, markedUnsafeAt: date } = current;
      await transaction.insert('alterations', { scaffoldId, jobId, date, kind: 'unsafe' });
    }
    await updateHirePeriod(transaction, previous, current);
    await refreshScaffold(transaction, current.id);
  },
};
