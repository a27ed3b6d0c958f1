import { AppText, Columns } from '@/components/common';
import { ChoiceField, DateField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import * as fields from '@soleboard/core/records/fields';
import { addDays, addMonths, type CalendarDate } from '@soleboard/core/rules/calendar';
import { createCsvFile } from '@soleboard/core/rules/csv';
import { buildInvoicesCsv, buildPaymentsCsv, isInRange, type DateRange } from '@soleboard/core/money/bookkeeping';
import { formatDateRange } from '@soleboard/core/money/hireWeeks';
import { getMonthStart } from '@soleboard/core/money/ledger';
import { getIssueDate } from '@soleboard/core/money/particulars';
import { formatCount } from '@soleboard/core/rules/text';
import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { useLedger } from './useLedger';

const rangeSchema = z
  .object({ from: fields.date, to: fields.date })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Choose a date on or after the first.' });

/** Keyed by label. */
function buildPresetRanges(today: CalendarDate): Record<string, DateRange> {
  const monthStart = getMonthStart(today);
  const lastMonthEnd = addDays(monthStart, -1);
  return {
    'This month': { from: monthStart, to: today },
    'Last month': { from: addMonths(monthStart, -1), to: lastMonthEnd },
    'Previous 3 months': { from: addMonths(monthStart, -3), to: lastMonthEnd },
  };
}

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const today = useToday();
  const ledger = useLedger();
  const cancelledInvoices = useRecords('cancelledInvoices');
  const presets = buildPresetRanges(today);
  const form = useDraftForm({ schema: rangeSchema, initialValues: presets['This month'] });
  const invoiceCount = ledger.filter(({ invoice }) => isInRange(getIssueDate(invoice), form.values)).length;
  const paymentCount = ledger
    .flatMap((entry) => entry.payments)
    .filter(({ date }) => isInRange(date, form.values)).length;

  const createExport = (name: string, buildText: (range: DateRange) => string): (() => Promise<void>) =>
    form.createSubmit((range) => {
      if (ledger.some(({ invoice }) => invoice.number === null)) {
        throw new UserError('An invoice is still waiting for its number. Export once you have signal.');
      }
      const filename = `${name} ${formatDateRange(range.from, range.to)}.csv`.replace(/ /g, '-');
      return getDevice().share.saveFile(createCsvFile(filename, buildText(range)));
    });

  return (
    <Sheet
      title="Export for the bookkeeper"
      onClose={onClose}
      actions={[
        { label: 'Payments CSV', onPress: createExport('Payments', (range) => buildPaymentsCsv(ledger, range)) },
        {
          label: 'Invoices CSV',
          onPress: createExport('Invoices', (range) => buildInvoicesCsv(ledger, cancelledInvoices, range)),
        },
      ]}
    >
      <ChoiceField
        label="Period"
        options={Object.keys(presets).map((label) => ({ value: label, label }))}
        value={Object.keys(presets).find((label) => isEqual(presets[label], form.values))}
        onChange={(label) => form.methods.reset(presets[label])}
      />
      <Columns>
        <DateField label="From" {...form.bindField('from')} />
        <DateField label="To" {...form.bindField('to')} />
      </Columns>
      <AppText variant="small">{`${formatCount(invoiceCount, 'invoice')} and ${formatCount(paymentCount, 'payment')} in these dates.`}</AppText>
    </Sheet>
  );
}
