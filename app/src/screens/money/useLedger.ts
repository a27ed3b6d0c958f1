import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { buildLedger, type LedgerEntry } from '@soleboard/core/money/ledger';
import { memoizeLast } from '@soleboard/core/rules/memoize';

const getLedger = memoizeLast(buildLedger);

/** Returns every invoice with its balance, newest first. */
export function useLedger(): readonly LedgerEntry[] {
  return getLedger(useRecords('invoices'), useRecords('payments'), useToday());
}
