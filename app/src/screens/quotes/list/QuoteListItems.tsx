import { AppText, Card, Fill, Inline, StatusTag, TwoLineCell, type TableColumn } from '@/components/common';
import { space } from '@/theme';
import { quoteSizes } from '@/theme/quotes';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { quoteStatuses } from '../quoteStatuses';
import { describeProgress, type QuoteRow } from './quoteRows';

export function listQuoteColumns(heading: string, getTitle: (row: QuoteRow) => string): TableColumn<QuoteRow>[] {
  return [
    {
      title: heading,
      flex: 3,
      render: (row) => (
        <TwoLineCell title={getTitle(row)} detail={joinParts([formatQuoteNumber(row.quote), row.clientName])} />
      ),
    },
    { title: 'Latest', flex: 2, render: ({ quote }) => <AppText variant="small">{describeProgress(quote)}</AppText> },
    { title: 'Status', width: quoteSizes.statusColumn, render: ({ state }) => <StatusTag {...quoteStatuses[state]} /> },
    {
      title: 'Total',
      width: quoteSizes.totalColumn,
      isRightAligned: true,
      render: ({ totalPence }) => formatPence(totalPence),
    },
  ];
}

export function QuoteCard({ row, title, onPress }: { row: QuoteRow; title: string; onPress(): void }): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Inline isSpread>
        <AppText variant="small">{formatQuoteNumber(row.quote)}</AppText>
        <StatusTag {...quoteStatuses[row.state]} />
      </Inline>
      <Inline gap="md">
        <Fill>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
        </Fill>
        <AppText variant="heading" isNumeric>
          {formatPence(row.totalPence)}
        </AppText>
      </Inline>
      <AppText variant="small" numberOfLines={2}>
        {joinParts([row.clientName, describeProgress(row.quote)])}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
