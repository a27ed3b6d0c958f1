import type { RecordOf } from '@soleboard/core/records/registry';
import { scaffoldDefinition } from '@soleboard/core/records/site/scaffold';
import { normalizeTagCode } from '@soleboard/core/site/tagCode';
import { deriveTag, getScaffoldStatus, isTriggerBooking, type ScaffoldHistory } from '@soleboard/core/site/tagState';
import { eq, sql } from 'drizzle-orm';
import { isEqual, pick } from 'lodash-es';
import * as z from 'zod';
import type { Executor } from '../../database/connection';
import { parseOrRefuse } from '../../http/errors';
import type { Body } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildNormalizedTagCode, scaffolds } from './tables';

/** Searches every company, and includes deleted scaffolds, whose codes are never reused. */
export async function findScaffoldAddress(
  executor: Executor,
  tagCode: string,
): Promise<{ companyId: string; id: string } | undefined> {
  const [address] = await executor
    .select({ companyId: sql<string>`${scaffolds.companyId}`, id: sql<string>`${scaffolds.id}` })
    .from(scaffolds)
    .where(eq(buildNormalizedTagCode(scaffolds.tagCode), normalizeTagCode(tagCode)));
  return address;
}

export async function loadHistory(records: CompanyRecords, scaffold: RecordOf<'scaffolds'>): Promise<ScaffoldHistory> {
  const filter = { scaffoldId: scaffold.id };
  return {
    scaffold,
    handovers: await records.list('handovers', filter),
    inspections: await records.list('inspections', filter),
    alterations: await records.list('alterations', filter),
    bookings: await records.list('bookings', { jobId: scaffold.jobId }),
  };
}

/** Recomputes a scaffold's derived fields, and writes them if they changed. */
export async function refreshScaffold(transaction: RecordTransaction, scaffoldId: string): Promise<void> {
  const scaffold = await transaction.get('scaffolds', scaffoldId);
  const history = await loadHistory(transaction, scaffold);
  const tag = deriveTag(history, transaction.today);
  const derived = {
    status: getScaffoldStatus(tag),
    handedOverAt: tag.handedOverAt,
    wasHandedOver: scaffold.wasHandedOver || tag.handedOverAt !== null,
    loadClass: Math.min(scaffold.loadClass, tag.certificate?.loadClass ?? Infinity),
    plannedAlterations: history.bookings
      .filter(isTriggerBooking)
      .map(({ id, date, doneAt }) => ({ id, date, ...(doneAt && { doneAt }) })),
  };
  if (!isEqual(derived, pick(scaffold, Object.keys(derived)))) {
    await transaction.update('scaffolds', scaffoldId, derived);
  }
}

const signedNameSchema = z.object({ scaffoldDescription: scaffoldDefinition.input.shape.description.optional() });

/** Returns the scaffold under the name that the signer saw, if `body` gives one. It may have been renamed since. */
export async function getScaffoldAsSigned(
  records: CompanyRecords,
  scaffoldId: string,
  body: Body,
): Promise<RecordOf<'scaffolds'>> {
  const scaffold = await records.get('scaffolds', scaffoldId);
  return {
    ...scaffold,
    description: parseOrRefuse(signedNameSchema, body).scaffoldDescription ?? scaffold.description,
  };
}

/** Returns `instant`, or the server's time if `instant` is later. */
export function capAtNow(records: CompanyRecords, instant: string): string {
  return instant < records.now ? instant : records.now;
}
