import { AppText } from '@/components/common';
import { DraftNotice, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useDraftForm } from '@/hooks/useDraftForm';
import { UserError } from '@/services/errors';
import { queueAction, waitForDelivery } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import type { QueueItem } from '@/stores/queueStore';
import * as fields from '@soleboard/core/records/fields';
import { reminderTextSchema, type ReminderRequest } from '@soleboard/core/records/money/invoice';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { buildReminderMessage } from '@soleboard/core/money/messages';
import { buildWhatsAppUrl } from '@soleboard/core/rules/links';
import { formatCount, formatInvoiceReference } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import type { InvoiceView } from './useInvoiceView';

const MESSAGE_LINE_COUNT = 16;
/** `to` is validated only when the reminder goes by e-mail. */
const formSchema = z.object({ to: z.string(), message: reminderTextSchema });

function queueReminder(invoice: RecordOf<'invoices'>, request: ReminderRequest): Promise<QueueItem> {
  const reminder = {
    channel: request.channel,
    message: request.message,
    sentAt: new Date().toISOString(),
    messageId: null,
  };
  return queueAction('invoices', invoice.id, {
    action: 'remind',
    label: `Reminder for ${formatInvoiceReference(invoice.number)}`,
    body: request,
    preview: { reminders: [...invoice.reminders, reminder] },
  });
}

export function ReminderSheet({ view, onClose }: { view: InvoiceView; onClose(): void }): ReactElement {
  const { entry, client, current } = view;
  const { invoice } = entry;
  const lastReminder = invoice.reminders.at(-1);
  // The text keeps the amount from when the sheet opened, even if a payment syncs while it is open.
  const [cashDuePence] = useState(entry.cashDuePence);
  const form = useDraftForm({
    schema: formSchema,
    // The key includes the amount, so a draft that names an outdated balance is not restored.
    draftKey: `reminder/${invoice.id}/${cashDuePence}`,
    initialValues: { to: client?.email ?? '', message: buildReminderMessage(entry, current.parties, current.payee) },
  });

  const sendByWhatsApp = form.createSubmit(async ({ message }) => {
    await getDevice().share.openUrl(buildWhatsAppUrl(client?.phone ?? null, message));
    await queueReminder(invoice, { channel: 'whatsApp', message });
    onClose();
  });

  const sendByEmail = form.createSubmit(async ({ to, message }) => {
    const address = fields.email.safeParse(to);
    if (!address.success) throw new UserError(address.error.issues[0].message, { to: address.error.issues[0].message });
    const isDelivered = await waitForDelivery(
      await queueReminder(invoice, { channel: 'email', to: address.data, message, cashDuePence }),
    );
    onClose();
    showToast(isDelivered ? `Sending to ${address.data}` : 'It will be e-mailed when you have signal');
  });

  return (
    <Sheet
      title="Send reminder"
      onClose={onClose}
      actions={[
        { label: 'WhatsApp', icon: 'whatsapp', onPress: sendByWhatsApp },
        { label: 'Send e-mail', icon: 'email-outline', onPress: sendByEmail },
      ]}
    >
      {lastReminder && (
        <AppText tone="neutral">{`${formatCount(invoice.reminders.length, 'reminder')} so far, the last on ${formatInstant(lastReminder.sentAt, 'D MMM')}.`}</AppText>
      )}
      <DraftNotice form={form} />
      <TextField label="E-mail to" kind="email" hint="The e-mail has the invoice attached." {...form.bindField('to')} />
      <TextField label="Message" lineCount={MESSAGE_LINE_COUNT} {...form.bindField('message')} />
    </Sheet>
  );
}
