import { FigureTile } from '@/components/common';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { calculateDebt, calculateOverdueDebt } from '@soleboard/core/money/ledger';
import { formatPenceCompact } from '@soleboard/core/rules/money';
import { formatCount } from '@soleboard/core/rules/text';
import { sumBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { useHireDue } from '../hire/useHireDue';
import type { MoneyListName } from '../items/moneyLists';
import { useMoneyLists } from '../items/useMoneyLists';
import { useLedger } from '../useLedger';

function useOpenList(view: MoneyListName): () => void {
  const navigation = useAppNavigation();
  return () => openSection(navigation, 'Money', { view });
}

export function UnpaidTile(): ReactElement {
  const ledger = useLedger();
  const overdue = calculateOverdueDebt(ledger);
  return (
    <FigureTile
      figure={formatPenceCompact(calculateDebt(ledger).balancePence)}
      label="Unpaid invoices"
      detail={overdue.invoiceCount > 0 ? `${formatPenceCompact(overdue.balancePence)} overdue` : 'Nothing overdue'}
      icon="receipt-text-outline"
      tone="warning"
      onPress={useOpenList('unpaid')}
    />
  );
}

export function OverdueTile(): ReactElement {
  const { invoiceCount, balancePence } = calculateOverdueDebt(useLedger());
  return (
    <FigureTile
      figure={formatPenceCompact(balancePence)}
      label="Overdue"
      detail={invoiceCount > 0 ? `${formatCount(invoiceCount, 'invoice')} to chase` : 'Nothing to chase'}
      icon="clock-alert-outline"
      tone="danger"
      onPress={useOpenList('overdue')}
    />
  );
}

export function AcceptedQuotesTile(): ReactElement {
  const { quotes } = useMoneyLists();
  return (
    <FigureTile
      figure={formatPenceCompact(sumBy(quotes, 'amountPence'))}
      label="Quotes to invoice"
      detail={quotes.length > 0 ? `${quotes.length} accepted` : 'None waiting'}
      icon="file-sign"
      tone="good"
      onPress={useOpenList('quotes')}
    />
  );
}

export function HireWeeksTile(): ReactElement {
  const hires = useHireDue();
  const summary = `${formatPenceCompact(sumBy(hires, 'netPence'))} on ${formatCount(hires.length, 'job')}`;
  return (
    <FigureTile
      figure={String(sumBy(hires, 'weekCount'))}
      label="Hire weeks to bill"
      detail={hires.length > 0 ? summary : 'None due'}
      icon="calendar-clock"
      tone="hire"
      onPress={useOpenList('hire')}
    />
  );
}
