import { useMessages } from '@/hooks/useMessages';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { AppText, ListRow, RowCard, Section, StatusTag, type Status } from '../common';

export const messageStatuses: Record<RecordOf<'messages'>['status'], Status> = {
  queued: { label: 'Sending', tone: 'warning', icon: 'clock-outline' },
  sent: { label: 'Sent', tone: 'good', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert' },
};

/** The e-mails sent about one record, with their delivery status. It renders nothing if there are none. */
export function MessageLog({ recordId, jobId }: { recordId: string; jobId?: string | null }): ReactElement | null {
  const { messages, hint } = useMessages(recordId, jobId);
  if (messages.length === 0) return hint ? <AppText variant="small">{hint}</AppText> : null;
  return (
    <Section title="E-mails" hint={hint}>
      <RowCard>
        {messages.map((message) => (
          <ListRow
            key={message.id}
            title={message.to}
            subtitle={`${formatInstant(message.createdAt, 'D MMM, HH:mm')} · ${message.subject}`}
            isBrief
            trailing={<StatusTag {...messageStatuses[message.status]} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}
