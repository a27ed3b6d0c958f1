import { Card, Columns, Notice, PanelColumns, Section, Stack } from '@/components/common';
import { ChoiceField, DateField, DraftNotice, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { BuilderTaxFields } from '@/components/pricing/BuilderTaxFields';
import { LinesEditor } from '@/components/pricing/LinesEditor';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLayout } from '@/hooks/useLayout';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { saveRecord, waitForDelivery } from '@/services/recordService';
import { addDays, countDaysBetween, type CalendarDate } from '@soleboard/core/rules/calendar';
import { formatDateRange } from '@soleboard/core/money/hireWeeks';
import { buildBlankInvoice, type InvoiceContext } from '@soleboard/core/money/newInvoice';
import { getIssueDate } from '@soleboard/core/money/particulars';
import { formatInvoiceReference, joinParts } from '@soleboard/core/rules/text';
import { UK_VAT_RATES } from '@soleboard/core/rules/totals';
import { uniq } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { useInvoiceContexts } from '../useInvoiceContexts';
import { createInvoiceFormSchema } from './invoiceFormSchema';
import { useInvoiceView, type InvoiceView } from './useInvoiceView';

/** Without `view`, the form raises a new invoice. */
function InvoiceForm({ context, view }: { context: InvoiceContext; view: InvoiceView | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const goBack = useGoBack();
  const invoice = view?.entry.invoice;
  const [invoiceId] = useState(() => invoice?.id ?? createId());
  const { company, client } = view?.parties ?? context;
  const isBusinessClient = client?.isPrivate === false;
  const form = useDraftForm({
    schema: createInvoiceFormSchema(view?.entry.payments ?? []),
    draftKey: `invoice/${invoice?.id ?? context.job.id}`,
    initialValues: invoice ? { ...invoice, issueDate: getIssueDate(invoice) } : buildBlankInvoice(context),
  });
  const { values, bindField } = form;
  const lines = bindField('lines');
  const supplyDate = bindField('supplyDate');

  /** Moves the due date too, which keeps the payment terms. */
  const changeIssueDate = (issueDate: CalendarDate): void => {
    const paymentDayCount = countDaysBetween(values.issueDate ?? context.today, values.dueDate);
    bindField('issueDate').onChange(issueDate);
    bindField('dueDate').onChange(addDays(issueDate, Math.max(0, paymentDayCount)));
  };

  const saveInvoice = form.createSubmit(async (input) => {
    await waitForDelivery(await saveRecord('invoices', invoiceId, input));
    if (invoice) goBack();
    else navigation.replace('Invoice', { invoiceId });
  });

  const subtitle = joinParts([context.job.siteAddress, client?.name]);
  return (
    <Screen
      title={invoice?.number ? `Edit ${formatInvoiceReference(invoice.number)}` : 'New invoice'}
      subtitle={subtitle}
      onSubmit={saveInvoice}
      actions={[{ label: invoice ? 'Save invoice' : 'Raise invoice', onPress: saveInvoice }]}
    >
      <DraftNotice form={form} />
      {invoice?.sentAt ? (
        <Notice
          tone="info"
          message="The version that you sent is kept. Send the invoice again once you have changed it."
        />
      ) : null}
      {values.hireWeeksFrom && values.hireWeeksTo ? (
        <Notice
          tone="hire"
          icon="calendar-clock"
          message={`Hire from ${formatDateRange(values.hireWeeksFrom, values.hireWeeksTo)} counts as invoiced, whatever you charge for it.`}
        />
      ) : null}
      <PanelColumns>
        <Section title="Charges" hint={isWide ? undefined : subtitle}>
          <LinesEditor
            document={values}
            showsVat={company.vatRegistered}
            isBusinessClient={isBusinessClient}
            onChange={lines.onChange}
            error={lines.error}
          />
        </Section>
        <Stack gap="lg">
          <Section title="Details">
            <Card>
              <Columns>
                <DateField label="Invoice date" {...bindField('issueDate')} onChange={changeIssueDate} />
                <DateField label="Due date" {...bindField('dueDate')} />
              </Columns>
              <TextField label="Client’s order number" placeholder="Optional" {...bindField('orderNumber')} />
              <TextField
                label="Notes"
                placeholder="Optional. Printed on the invoice."
                lineCount={2}
                {...bindField('notes')}
              />
            </Card>
          </Section>
          {(company.vatRegistered || isBusinessClient) && (
            <Section title="Tax">
              <Card>
                {company.vatRegistered && (
                  <>
                    <ChoiceField
                      label="VAT rate"
                      options={uniq([...UK_VAT_RATES, values.vatRate]).map((value) => ({ value, label: `${value}%` }))}
                      {...bindField('vatRate')}
                    />
                    <DateField
                      label="Tax point"
                      placeholder="Same as the invoice date"
                      hint="Set it if the work finished more than 14 days before the invoice."
                      {...supplyDate}
                      onClear={() => supplyDate.onChange(null)}
                    />
                  </>
                )}
                {isBusinessClient && (
                  <BuilderTaxFields reverseCharge={bindField('reverseCharge')} cisRate={bindField('cisRate')} />
                )}
              </Card>
            </Section>
          )}
        </Stack>
      </PanelColumns>
    </Screen>
  );
}

export function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>): ReactElement {
  const { jobId, invoiceId } = route.params;
  const job = useRecord('jobs', jobId);
  const view = useInvoiceView(invoiceId);
  const getContext = useInvoiceContexts();
  if (!job) return <MissingRecordScreen label="job" />;
  if (invoiceId && !view) return <MissingRecordScreen label="invoice" />;
  return <InvoiceForm context={getContext(job)} view={view} />;
}
