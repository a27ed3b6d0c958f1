import { AppText, FactRow, Icon, Inline, ListRow, RowCard, Section, Stack } from '@/components/common';
import { colors, space } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { listBalanceRows } from '@soleboard/core/money/balanceRows';
import { formatPaymentMethod } from '@soleboard/core/money/particulars';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PaymentSheet } from './PaymentSheet';
import type { InvoiceView } from './useInvoiceView';

export function InvoicePayments({ view }: { view: InvoiceView }): ReactElement | null {
  const [editedPayment, setEditedPayment] = useState<RecordOf<'payments'> | null>(null);
  if (view.entry.payments.length === 0) return null;
  return (
    <Section title="Payments">
      <RowCard>
        {sortBy(view.entry.payments, 'date', 'createdAt').map((payment) => (
          <ListRow
            key={payment.id}
            title={formatPaymentMethod(payment.method)}
            subtitle={joinParts([
              formatDate(payment.date),
              payment.reference,
              payment.cisPence > 0 && `${formatPence(payment.cisPence)} CIS withheld`,
            ])}
            trailing={
              <Inline>
                <AppText variant="strong" tone="good" isNumeric>
                  {formatPence(payment.amountPence)}
                </AppText>
                <Icon name="chevron-right" color={colors.secondary} />
              </Inline>
            }
            onPress={() => setEditedPayment(payment)}
          />
        ))}
        <Stack gap="xs" style={styles.totals}>
          {listBalanceRows(view.entry).map(({ label, pence, isEmphasised }) => (
            <FactRow key={label} label={label} value={formatPence(pence)} isEmphasised={isEmphasised} />
          ))}
        </Stack>
      </RowCard>
      {editedPayment && <PaymentSheet view={view} payment={editedPayment} onClose={() => setEditedPayment(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
