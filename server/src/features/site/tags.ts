import type { RecordOf } from '@soleboard/core/records/registry';
import { normalizeTagCode } from '@soleboard/core/site/tagCode';
import { deriveTag, getScaffoldStatus, type ScaffoldHistory } from '@soleboard/core/site/tagState';
import { eq, sql } from 'drizzle-orm';
import { isEqual, pick } from 'lodash-es';
import type { Executor } from '../../database/connection';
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
    bookings: await records.list('bookings', { jobId: scaffold.jobId, type: 'alter' }),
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
    plannedAlterations: history.bookings
      .filter((booking) => booking.status === 'planned')
      .map(({ id, date }) => ({ id, date })),
  };
  if (!isEqual(derived, pick(scaffold, Object.keys(derived)))) {
    await transaction.update('scaffolds', scaffoldId, derived);
  }
}

/** Returns `instant`, or the server's time if `instant` is later. */
export function capAtNow(records: CompanyRecords, instant: string): string {
  return instant < records.now ? instant : records.now;
}
