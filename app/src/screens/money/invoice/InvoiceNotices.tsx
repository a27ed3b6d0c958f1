import { Button, Notice } from '@/components/common';
import { useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { queueAction } from '@/services/recordService';
import { canWrite } from '@soleboard/core/records/registry';
import { describeTaxChange, listBankDetails, listMissingParticulars } from '@soleboard/core/money/particulars';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import type { InvoiceView } from './useInvoiceView';

function MissingDetailsNotice({ view }: { view: InvoiceView }): ReactElement | null {
  const navigation = useAppNavigation();
  const canEditCompany = canWrite('companies', useUser().role);
  const { client, current, entry } = view;
  const missing = listMissingParticulars(current.parties);
  const lacksBankDetails =
    entry.status !== 'paid' && listBankDetails(current.payee, current.parties, null).length === 0;
  if (missing.length === 0 && !lacksBankDetails) return null;
  const needsCompanyEdit = lacksBankDetails || missing.some(({ source }) => source === 'company');
  const message = joinParts(
    [
      missing.length > 0 && `By law it must show ${missing.map(({ label }) => label).join(' and ')}.`,
      lacksBankDetails && 'Add your bank details so the client knows where to pay.',
      needsCompanyEdit && !canEditCompany && 'The owner can change company details in Settings.',
    ],
    ' ',
  );
  return (
    <Notice
      tone={missing.length > 0 ? 'warning' : 'info'}
      title={missing.length > 0 ? 'Not a valid VAT invoice yet' : undefined}
      message={message}
    >
      {needsCompanyEdit && canEditCompany && (
        <Button variant="secondary" label="Company details" onPress={() => navigation.navigate('CompanySettings')} />
      )}
      {client && missing.some(({ source }) => source === 'client') && (
        <Button
          variant="secondary"
          label="Edit client"
          onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
        />
      )}
    </Notice>
  );
}

function ChangedDetailsNotice({ view }: { view: InvoiceView }): ReactElement | null {
  const { entry, parties, payee, current } = view;
  const isFinal = entry.status === 'paid' && listMissingParticulars(parties).length === 0;
  if (isFinal || isEqual({ parties, payee }, current)) return null;
  const taxChange = describeTaxChange(entry.invoice, current.parties);
  const refreshDetails = (): Promise<unknown> =>
    queueAction('invoices', entry.invoice.id, {
      action: 'refresh-details',
      label: 'Invoice details updated',
      preview: current,
    });
  return (
    <Notice
      tone="warning"
      title="This invoice shows older details"
      message={joinParts(
        [
          'Your company’s, the client’s or the site’s details have changed since it was raised.',
          taxChange && `The new ones change its tax, and so the amount to pay, ${taxChange}.`,
        ],
        ' ',
      )}
    >
      <Button variant="secondary" label="Use the new details" onPress={refreshDetails} />
    </Notice>
  );
}

/** Conversion keeps the accepted total, so it adds no VAT to a quote that was made before registering. */
function MissingVatNotice({ view }: { view: InvoiceView }): ReactElement | null {
  const { invoice } = view.entry;
  const quote = useRecord('quotes', invoice.quoteId);
  const hasRegisteredSince = view.parties.company.vatRegistered && quote?.parties?.company.vatRegistered === false;
  if (!hasRegisteredSince || calculateTotals(invoice).vatBands.some((band) => band.rate > 0)) return null;
  return (
    <Notice
      tone="warning"
      title="This invoice charges no VAT"
      message="Its quote was made before you registered. If VAT is due on the work, edit the invoice before you send it."
    />
  );
}

function ChangedTaxNotice({ view: { entry, parties } }: { view: InvoiceView }): ReactElement | null {
  const quote = useRecord('quotes', entry.invoice.quoteId);
  const taxChange = quote && describeTaxChange(quote, parties);
  if (!taxChange || entry.invoice.sentAt) return null;
  return (
    <Notice
      tone="warning"
      title="Its tax differs from the quote"
      message={`Your VAT registration or the kind of client has changed, which takes the quoted amount ${taxChange}.`}
    />
  );
}

export function InvoiceNotices({ view }: { view: InvoiceView }): ReactElement {
  return (
    <>
      {view.entry.invoice.number === null && (
        <Notice
          tone="info"
          icon="cloud-clock-outline"
          title="Waiting for its number"
          message="It is saved on this device. It gets its number and its PDF as soon as you have signal."
        />
      )}
      <MissingVatNotice view={view} />
      <ChangedTaxNotice view={view} />
      <MissingDetailsNotice view={view} />
      <ChangedDetailsNotice view={view} />
    </>
  );
}
