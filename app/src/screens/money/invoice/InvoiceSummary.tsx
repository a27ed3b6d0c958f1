import { AppText, Inline, ListRow, RowCard, Stack, StatusTag } from '@/components/common';
import { useAppNavigation } from '@/navigation/hooks';
import { space } from '@/theme';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import type { LedgerEntry } from '@soleboard/core/money/ledger';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOverdueStatus, paymentStatuses } from '../items/moneyItems';
import { ProportionBar } from '../ProportionBar';
import type { InvoiceView } from './useInvoiceView';

function describeAmount({ invoice, status, cisDuePence, overdueDayCount }: LedgerEntry): string {
  if (status === 'paid') return 'Paid in full';
  const dueText = `${overdueDayCount > 0 ? 'Was due on' : 'To pay by'} ${formatDate(invoice.dueDate)}`;
  return joinParts([dueText, cisDuePence > 0 && `after ${formatPence(cisDuePence)} CIS`], ', ');
}

function describeSending({ sentAt, earlierVersions }: LedgerEntry['invoice']): string {
  if (sentAt) return `Sent ${formatInstant(sentAt, 'D MMM, HH:mm')}`;
  return earlierVersions.length > 0 ? 'This version has not been sent' : 'Not sent from here yet';
}

export function InvoiceSummary({ view: { entry, parties } }: { view: InvoiceView }): ReactElement {
  const navigation = useAppNavigation();
  const { invoice, status, overdueDayCount, paidPence, totalPence, cashDuePence } = entry;
  return (
    <RowCard>
      <Stack style={styles.amount}>
        <Inline wraps>
          <StatusTag {...paymentStatuses[status]} />
          {overdueDayCount > 0 && <StatusTag {...getOverdueStatus(overdueDayCount)} />}
        </Inline>
        <View>
          <AppText variant="hero" isNumeric>
            {formatPence(status === 'paid' ? totalPence : cashDuePence)}
          </AppText>
          <AppText tone="neutral">{describeAmount(entry)}</AppText>
        </View>
        {status === 'part' && (
          <Stack gap="xs">
            <ProportionBar value={paidPence} total={totalPence} tone="good" />
            <AppText variant="small">{`${formatPence(paidPence)} of ${formatPence(totalPence)} settled`}</AppText>
          </Stack>
        )}
      </Stack>
      <ListRow
        title={parties.job?.siteAddress ?? 'Job'}
        subtitle={parties.client?.name}
        icon="briefcase-outline"
        tone="info"
        onPress={() => navigation.navigate('Job', { jobId: invoice.jobId, tab: 'invoices' }, { pop: true })}
      />
      {invoice.number !== null && (
        <ListRow
          title={`Invoice-${invoice.number}.pdf`}
          subtitle={describeSending(invoice)}
          icon="file-document-outline"
          tone="brand"
          onPress={() => navigation.navigate('Document', { collection: 'invoices', id: invoice.id })}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  amount: { padding: space.lg },
});
