import { useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { findHireDue, type HireDue } from '@soleboard/core/money/newInvoice';
import { memoizeLast } from '@soleboard/core/rules/memoize';
import { orderBy } from 'lodash-es';
import { useInvoiceContexts, type InvoiceContextLookup } from '../useInvoiceContexts';

const listHireDue = memoizeLast((jobs: readonly RecordOf<'jobs'>[], getContext: InvoiceContextLookup): HireDue[] =>
  orderBy(
    jobs.flatMap((job) => findHireDue(getContext(job)) ?? []),
    'netPence',
    'desc',
  ),
);

/** Returns the jobs with hire weeks to invoice, largest amount first. */
export function useHireDue(): readonly HireDue[] {
  return listHireDue(useRecords('jobs'), useInvoiceContexts());
}
