import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { memoizeLast } from '@soleboard/core/rules/memoize';
import { useHireDue } from '../hire/useHireDue';
import { useLedger } from '../useLedger';
import { buildMoneyLists, type MoneyLists } from './moneyLists';

const getMoneyLists = memoizeLast(buildMoneyLists);

export function useMoneyLists(): MoneyLists {
  return getMoneyLists(
    useLedger(),
    useHireDue(),
    useRecords('quotes'),
    useRecords('cancelledInvoices'),
    useRecordMap('jobs'),
    useRecordMap('clients'),
  );
}
