import { ListRow, RowCard, Section, StatusTag, type IconName, type Status } from '@/components/common';
import { messageStatuses } from '@/components/records/MessageLog';
import { useMessages } from '@/hooks/useMessages';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { orderBy } from 'lodash-es';
import type { ReactElement } from 'react';

interface HistoryEvent {
  at: string;
  title: string;
  icon: IconName;
  detail?: string;
  status?: Status;
}

function listEvents(
  { reminders, createdAt }: RecordOf<'invoices'>,
  messages: readonly RecordOf<'messages'>[],
): HistoryEvent[] {
  const mailEvents = messages.map((message): HistoryEvent => ({
    at: message.createdAt,
    title: reminders.some(({ messageId }) => messageId === message.id) ? 'Reminder by e-mail' : 'Invoice by e-mail',
    icon: 'email-outline',
    detail: message.status === 'failed' ? `${message.to}\nCheck the address and send it again.` : message.to,
    status: messageStatuses[message.status],
  }));
  // An e-mail reminder has no `messageId` while it is still queued on this device.
  const deviceEvents = reminders
    .filter(({ messageId }) => !messageId)
    .map(({ channel, sentAt }): HistoryEvent =>
      channel === 'whatsApp'
        ? { at: sentAt, title: 'Reminder by WhatsApp', icon: 'whatsapp' }
        : { at: sentAt, title: 'Reminder by e-mail', icon: 'email-outline', status: messageStatuses.queued },
    );
  return [
    ...orderBy([...mailEvents, ...deviceEvents], 'at', 'desc'),
    { at: createdAt, title: 'Created', icon: 'receipt-text-plus-outline' },
  ];
}

/** Without `onRemind`, the section has no link. */
export function InvoiceHistory({
  invoice,
  onRemind,
}: {
  invoice: RecordOf<'invoices'>;
  onRemind?(): void;
}): ReactElement {
  const { messages, hint } = useMessages(invoice.id, invoice.jobId);
  return (
    <Section title="History" hint={hint} link={onRemind && { label: 'Send reminder', onPress: onRemind }}>
      <RowCard>
        {listEvents(invoice, messages).map(({ at, title, icon, detail, status }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={joinParts([formatInstant(at, 'D MMM, HH:mm'), detail], '\n')}
            icon={icon}
            trailing={status && <StatusTag {...status} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}
