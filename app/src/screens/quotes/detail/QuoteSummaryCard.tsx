import { AppText, Card, Fill, Inline, Stack, StatusTag } from '@/components/common';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import { useLayout } from '@/hooks/useLayout';
import { quoteSizes } from '@/theme/quotes';
import { getQuoteState } from '@soleboard/core/quotes/quoteState';
import { describeHire } from '@soleboard/core/quotes/wording';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QuoteProps } from '../quoteProps';
import { quoteStatuses } from '../quoteStatuses';

export function QuoteSummaryCard({ quote, context: { job, today } }: QuoteProps): ReactElement {
  const { isDesk } = useLayout();
  const [drawing] = quote.drawings;
  const details = joinParts(
    [
      describeHire(quote),
      !quote.signedAt && quote.validUntil && `Valid until ${formatDate(quote.validUntil)}`,
      quote.orderNumber && `Order number ${quote.orderNumber}`,
      quote.cancelUntil && quote.cancelUntil >= today && `Can cancel until ${formatDate(quote.cancelUntil)}`,
      quote.acceptance?.earlyStart && 'Asked for an early start',
    ],
    '\n',
  );
  return (
    <Card>
      <Inline>
        <Fill>
          <Stack gap="xs">
            <StatusTag {...quoteStatuses[getQuoteState(quote, today)]} />
            <AppText variant="title">{job.siteAddress}</AppText>
            <AppText variant="small">{details}</AppText>
          </Stack>
        </Fill>
        {drawing && <ScaffoldPicture drawing={drawing} style={isDesk ? styles.deskPicture : styles.thumbnail} />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: quoteSizes.thumbnailWidth, height: quoteSizes.thumbnailHeight },
  deskPicture: { width: 2 * quoteSizes.thumbnailWidth, height: 2 * quoteSizes.thumbnailHeight },
});
