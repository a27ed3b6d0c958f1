import { Card, EmptyState, Section } from '@/components/common';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { canConvertQuote } from '@soleboard/core/quotes/quoteState';
import { calculateDebt } from '@soleboard/core/money/ledger';
import { findHireDue } from '@soleboard/core/money/newInvoice';
import { formatPence } from '@soleboard/core/rules/money';
import { sumBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { HireSection } from './hire/HireSection';
import { MoneyItemTable } from './items/MoneyItemList';
import { buildHireItem, buildInvoiceItem, buildQuoteItem } from './items/moneyItems';
import { moneyViews } from './moneyViews';
import { useInvoiceContexts } from './useInvoiceContexts';
import { useLedger } from './useLedger';

export function InvoicesTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const getContext = useInvoiceContexts();
  const ledger = useLedger().filter((entry) => entry.invoice.jobId === job.id);
  const context = getContext(job);
  const hire = findHireDue(context);
  const names = { siteAddress: job.siteAddress, clientName: context.client?.name ?? '' };
  const items = [
    ...context.quotes.filter(canConvertQuote).map((quote) => buildQuoteItem(quote, names)),
    ...(hire ? [buildHireItem(hire, names)] : []),
    ...ledger.map((entry) => buildInvoiceItem(entry, names)),
  ];
  const addAction = { label: 'New invoice', onPress: () => navigation.navigate('InvoiceForm', { jobId: job.id }) };
  const summary = `${formatPence(sumBy(ledger, 'totalPence'))} invoiced · ${formatPence(calculateDebt(ledger).balancePence)} unpaid`;

  return (
    <>
      <Section title="Invoices" hint={ledger.length > 0 ? summary : undefined} link={items.length > 0 && addAction}>
        <MoneyItemTable
          items={items}
          isOnJob
          empty={
            <Card>
              <EmptyState {...moneyViews.all.empty} action={addAction} />
            </Card>
          }
        />
      </Section>
      <HireSection job={job} />
    </>
  );
}
