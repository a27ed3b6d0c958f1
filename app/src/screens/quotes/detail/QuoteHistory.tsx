import { AppText, Icon, ListRow, RowCard, Section, type IconName } from '@/components/common';
import { colors } from '@/theme';
import type { QuoteEvent } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { hasSigningTime } from '@soleboard/core/signing/evidenceFacts';
import type { ReactElement } from 'react';

const eventKinds: Record<QuoteEvent['kind'], { title: string; icon: IconName }> = {
  priced: { title: 'Priced from drawing', icon: 'pencil-ruler' },
  emailed: { title: 'Link e-mailed', icon: 'email-outline' },
  whatsApp: { title: 'Link sent by WhatsApp', icon: 'whatsapp' },
  shared: { title: 'Link shared', icon: 'link-variant' },
  opened: { title: 'Opened by the client', icon: 'eye-outline' },
  revised: { title: 'Revised', icon: 'file-replace-outline' },
  restored: { title: 'A later edit gave way to the version accepted', icon: 'file-undo-outline' },
  accepted: { title: 'Accepted by the client', icon: 'check-circle-outline' },
  signedLate: { title: 'Also signed in person', icon: 'draw-pen' },
  declined: { title: 'Declined by the client', icon: 'close-circle-outline' },
  invoiced: { title: 'Converted to an invoice', icon: 'receipt-text-outline' },
  invoiceDeleted: { title: 'Invoice deleted', icon: 'receipt-text-remove-outline' },
};

export function QuoteHistory({ quote }: { quote: RecordOf<'quotes'> }): ReactElement | null {
  if (quote.history.length === 0) return null;
  const formatTime = ({ kind, at }: QuoteEvent): string =>
    formatInstant(
      at,
      kind === 'accepted' && quote.acceptance && !hasSigningTime(quote.acceptance) ? 'D MMM' : 'D MMM, HH:mm',
    );
  const rows = quote.history.map((event, index) => (
    <ListRow
      key={index}
      title={eventKinds[event.kind].title}
      subtitle={event.detail}
      leading={<Icon name={eventKinds[event.kind].icon} color={colors.secondary} />}
      trailing={<AppText variant="small">{formatTime(event)}</AppText>}
    />
  ));
  return (
    <Section title="History">
      <RowCard>{rows.reverse()}</RowCard>
    </Section>
  );
}
