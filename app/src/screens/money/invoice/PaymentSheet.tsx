import { AppText, Columns } from '@/components/common';
import { ChoiceField, DateField, DraftNotice, MoneyField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { createId } from '@/services/ids';
import { saveRecord, waitForDelivery } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import * as fields from '@soleboard/core/records/fields';
import { paymentDefinition } from '@soleboard/core/records/money/payment';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { calculateBalance, calculateProportionalCis, findPaymentError } from '@soleboard/core/money/balance';
import { formatPaymentMethod } from '@soleboard/core/money/particulars';
import { formatPence } from '@soleboard/core/rules/money';
import { formatInvoiceReference, joinParts } from '@soleboard/core/rules/text';
import { compact, uniq } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import type { InvoiceView } from './useInvoiceView';

const METHODS = ['Bank transfer', 'Card', 'Cash', 'Cheque'];

interface PaymentSheetProps {
  view: InvoiceView;
  /** The payment to edit. Without it, the sheet records a new one. */
  payment?: RecordOf<'payments'>;
  onClose(): void;
}

function createPaymentSchema(balancePence: number, today: CalendarDate): z.ZodType<InputOf<'payments'>> {
  const cisPence = fields.pence.nullable().transform((pence) => pence ?? 0);
  return paymentDefinition.input.extend({ cisPence }).superRefine((payment, context) => {
    const message = findPaymentError(payment, balancePence);
    if (message) context.addIssue({ code: 'custom', path: ['amountPence'], message });
    if (payment.date > today) {
      context.addIssue({ code: 'custom', path: ['date'], message: 'Choose today or an earlier date.' });
    }
  });
}

export function PaymentSheet({ view, payment, onClose }: PaymentSheetProps): ReactElement {
  const { invoice, payments } = view.entry;
  const today = useToday();
  const [paymentId] = useState(() => payment?.id ?? createId());
  const [isCisEdited, setIsCisEdited] = useState(payment !== undefined);
  const balance = calculateBalance(
    invoice,
    payments.filter(({ id }) => id !== paymentId),
  );
  const form = useDraftForm({
    schema: createPaymentSchema(balance.balancePence, today),
    draftKey: `payment/${payment?.id ?? invoice.id}`,
    initialValues: payment ?? {
      invoiceId: invoice.id,
      amountPence: balance.cashDuePence,
      cisPence: balance.cisDuePence,
      date: today,
      method: METHODS[0],
      reference: '',
    },
  });
  const amount = form.bindField('amountPence');
  const cis = form.bindField('cisPence');
  const hasCis = invoice.cisRate !== null || Boolean(payment?.cisPence);

  const changeAmount = (amountPence: number | null): void => {
    amount.onChange(amountPence);
    if (!isCisEdited) cis.onChange(calculateProportionalCis(balance, amountPence || 0));
  };
  const changeCis = (cisPence: number | null): void => {
    setIsCisEdited(true);
    cis.onChange(cisPence);
  };
  const savePayment = form.createSubmit(async (values) => {
    const isDelivered = await waitForDelivery(await saveRecord('payments', paymentId, values));
    onClose();
    showToast(isDelivered ? 'Payment saved' : 'Payment saved. It will sync when you have signal.');
  });
  const deleteItem = buildDeleteItem('payments', paymentId, onClose, 'Its amount is owed on the invoice again.');

  return (
    <Sheet
      title={payment ? 'Edit payment' : 'Record payment'}
      onClose={onClose}
      actions={[
        payment && { label: deleteItem.label, onPress: deleteItem.onPress },
        { label: 'Save payment', onPress: savePayment },
      ]}
    >
      <AppText tone="neutral">{joinParts([formatInvoiceReference(invoice.number), view.parties.client?.name])}</AppText>
      <DraftNotice form={form} />
      <Columns>
        <MoneyField
          label="Amount received"
          hint={`Balance ${formatPence(balance.balancePence)}`}
          {...amount}
          onChange={changeAmount}
        />
        {hasCis && <MoneyField label="CIS withheld" hint="As on their statement" {...cis} onChange={changeCis} />}
      </Columns>
      <Columns>
        <DateField label="Date" {...form.bindField('date')} />
        <TextField label="Reference" placeholder="Optional" {...form.bindField('reference')} />
      </Columns>
      <ChoiceField
        label="Method"
        options={uniq(compact([...METHODS, payment?.method])).map((value) => ({
          value,
          label: formatPaymentMethod(value),
        }))}
        {...form.bindField('method')}
      />
    </Sheet>
  );
}
