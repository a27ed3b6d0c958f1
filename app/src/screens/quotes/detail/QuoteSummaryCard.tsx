import { AppText, Card, Fill, Inline, Stack, StatusTag } from '@/components/common';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import { useLayout } from '@/hooks/useLayout';
import { quoteSizes } from '@/theme/quotes';
import { getQuoteState } from '@soleboard/core/quotes/quoteState';
import { describeHire } from '@soleboard/core/quotes/wording';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QuoteProps } from '../quoteProps';
import { quoteStatuses } from '../quoteStatuses';

function describeConditions(quote: QuoteProps['quote'], today: CalendarDate): string {
  const { signedAt, validUntil, orderNumber, cancelUntil, acceptance } = quote;
  return joinParts(
    [
      describeHire(quote),
      !signedAt && validUntil && `Valid until ${formatDate(validUntil)}`,
      orderNumber && `Order number ${orderNumber}`,
      cancelUntil &&
        cancelUntil >= today &&
        joinParts([
          `Can cancel until ${formatDate(cancelUntil, 'D MMM')}`,
          acceptance?.earlyStart && 'Asked to start early',
        ]),
    ],
    '\n',
  );
}

export function QuoteSummaryCard({ quote, context: { job, client, today } }: QuoteProps): ReactElement {
  const { isDesk } = useLayout();
  const [drawing] = quote.drawings;
  const conditions = <AppText variant="small">{describeConditions(quote, today)}</AppText>;
  return (
    <Card>
      <Stack gap="xs">
        <Inline>
          <Fill>
            <Stack gap="xs">
              <StatusTag {...quoteStatuses[getQuoteState(quote, today)]} />
              <AppText variant="title">{job.siteAddress}</AppText>
              <AppText>{client.name}</AppText>
              {isDesk && conditions}
            </Stack>
          </Fill>
          {drawing && <ScaffoldPicture drawing={drawing} style={isDesk ? styles.deskPicture : styles.thumbnail} />}
        </Inline>
        {!isDesk && conditions}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: quoteSizes.thumbnailWidth, height: quoteSizes.thumbnailHeight },
  deskPicture: { width: 2 * quoteSizes.thumbnailWidth, height: 2 * quoteSizes.thumbnailHeight },
});
