import { AppText, Card, FactRow, Fill, IconTile, Inline, StatusTag } from '@/components/common';
import type { Action } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate, formatInstant, type CalendarDate } from '@soleboard/core/rules/calendar';
import { hasSigningTime } from '@soleboard/core/signing/evidenceFacts';
import type { ReactElement } from 'react';
import { getTermsStatus, methodLabels } from './termsText';

function listFacts(terms: RecordOf<'hireTerms'>, today: CalendarDate): [label: string, value: string | null][] {
  const { evidence, cancelUntil, cancelledOn, sentAt } = terms;
  if (!evidence) {
    return [
      ['To be signed', methodLabels[terms.method]],
      ['Link sent', sentAt && formatInstant(sentAt)],
    ];
  }
  return [
    ['Signed by', evidence.signerName],
    ['Signed on', formatInstant(evidence.signedAt, hasSigningTime(evidence) ? 'D MMM YYYY, HH:mm' : 'D MMM YYYY')],
    ['How', evidence.method === 'office' ? 'Recorded by the office' : methodLabels[terms.method]],
    [
      cancelUntil && cancelUntil < today ? 'Could cancel until' : 'Can cancel until',
      cancelUntil && formatDate(cancelUntil),
    ],
    ['Early start', cancelUntil && (evidence.earlyStart ? 'Asked for' : 'Not asked for')],
    ['Cancelled on', cancelledOn && formatDate(cancelledOn)],
  ];
}

export function TermsSummaryCard({ terms, onPress }: { terms: RecordOf<'hireTerms'>; onPress?: Action }): ReactElement {
  const status = getTermsStatus(terms);
  return (
    <Card onPress={onPress}>
      <Inline gap="md">
        <IconTile name="file-sign" tone={status.tone} />
        <Fill>
          <AppText variant="strong" numberOfLines={3}>
            {terms.templateName || 'Hire terms'}
          </AppText>
        </Fill>
        <StatusTag {...status} />
      </Inline>
      {listFacts(terms, useToday()).map(([label, value]) =>
        value ? <FactRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
