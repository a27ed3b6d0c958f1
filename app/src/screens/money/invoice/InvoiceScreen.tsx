import { Section, SummaryColumns } from '@/components/common';
import { Screen, type MenuItem, type MenuItems } from '@/components/frame';
import { PricedLinesCard } from '@/components/pricing/PricedLinesCard';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useLayout } from '@/hooks/useLayout';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/overlayStore';
import type { LedgerEntry } from '@soleboard/core/money/ledger';
import { formatInvoiceReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { CancelledInvoiceScreen } from './CancelledInvoiceScreen';
import { EarlierVersions } from './EarlierVersions';
import { canRemind, getNextInvoiceAction, invoiceActions, type InvoiceActionName } from './invoiceActions';
import { InvoiceActionSheet } from './InvoiceActionSheet';
import { InvoiceDetails } from './InvoiceDetails';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoiceNotices } from './InvoiceNotices';
import { InvoicePayments } from './InvoicePayments';
import { InvoiceSummary } from './InvoiceSummary';
import { useInvoiceView } from './useInvoiceView';

/** The last is the main action. */
function listButtonActions(entry: LedgerEntry): InvoiceActionName[] {
  const nextAction = getNextInvoiceAction(entry);
  if (!nextAction) return ['send'];
  if (nextAction !== 'pay') return ['pay', nextAction];
  return [canRemind(entry) ? 'remind' : 'send', 'pay'];
}

function buildInvoiceDeleteItem({ invoice, payments }: LedgerEntry, onDeleted: () => void): MenuItem {
  const message = joinParts(
    [
      'Its number stays listed as cancelled.',
      invoice.quoteId && 'Its quote can be invoiced again.',
      invoice.hireWeeksFrom && 'Its hire weeks can be invoiced again.',
    ],
    ' ',
  );
  const item = buildDeleteItem('invoices', invoice.id, onDeleted, message);
  const refuseDelete = (): void => showToast('This invoice has payments. Delete them first.', true);
  return payments.length > 0 ? { ...item, onPress: refuseDelete } : item;
}

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>): ReactElement {
  const { invoiceId } = route.params;
  const view = useInvoiceView(invoiceId);
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const [openAction, setOpenAction] = useState<InvoiceActionName | null>(null);
  if (!view) return <CancelledInvoiceScreen invoiceId={invoiceId} />;

  const { entry, parties } = view;
  const { invoice } = entry;
  const buttonActions = listButtonActions(entry);
  const buildAction = (name: InvoiceActionName): MenuItem => ({
    ...invoiceActions[name],
    onPress: () => setOpenAction(name),
  });
  const editInvoice = (): void => navigation.navigate('InvoiceForm', { jobId: invoice.jobId, invoiceId });
  const menu: MenuItems = [
    buildAction('send'),
    canRemind(entry) && buildAction('remind'),
    { label: 'Edit invoice', icon: 'pencil-outline', onPress: editInvoice },
    buildInvoiceDeleteItem(entry, goBack),
  ];
  const hasReminderLink = canRemind(entry) && !buttonActions.includes('remind');

  return (
    <Screen
      title={joinParts([invoice.number !== null && 'Invoice', formatInvoiceReference(invoice.number)], ' ')}
      subtitle={parties.client?.name}
      // Two labels with icons do not fit side by side on a phone.
      actions={buttonActions.map(buildAction).map((action) => ({ ...action, icon: isWide ? action.icon : undefined }))}
      menu={menu}
    >
      <InvoiceNotices view={view} />
      <SummaryColumns
        summary={
          <>
            <InvoiceSummary view={view} />
            {isWide && <InvoiceDetails view={view} />}
          </>
        }
      >
        <Section title="Charges" link={{ label: 'Edit', accessibilityLabel: 'Edit charges', onPress: editInvoice }}>
          <PricedLinesCard document={invoice} showsVat={parties.company.vatRegistered} />
        </Section>
        <InvoicePayments view={view} />
        {!isWide && <InvoiceDetails view={view} />}
        <InvoiceHistory invoice={invoice} onRemind={hasReminderLink ? () => setOpenAction('remind') : undefined} />
        <EarlierVersions collection="invoices" invoice={invoice} />
      </SummaryColumns>
      {openAction && (
        <InvoiceActionSheet action={openAction} invoiceId={invoiceId} onClose={() => setOpenAction(null)} />
      )}
    </Screen>
  );
}
