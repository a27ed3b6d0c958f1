import { AppText, Card, Fill, Inline } from '@/components/common';
import { moneySizes } from '@/theme/money';
import { calculateDebt, listAgeBands } from '@soleboard/core/money/ledger';
import { formatPence } from '@soleboard/core/rules/money';
import { formatCount } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProportionBar } from '../ProportionBar';
import { useLedger } from '../useLedger';

export function DebtAgeCard(): ReactElement {
  const ledger = useLedger();
  const debt = calculateDebt(ledger);
  return (
    <Card style={styles.card}>
      <Inline isSpread>
        <AppText variant="heading" role="heading" aria-level={2}>
          Debt by age
        </AppText>
        <AppText variant="small">{formatCount(debt.invoiceCount, 'invoice')}</AppText>
      </Inline>
      {listAgeBands(ledger).map(({ label, balancePence, isOverdue }) => (
        <Inline key={label}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <Fill>
            <ProportionBar value={balancePence} total={debt.balancePence} tone={isOverdue ? 'danger' : 'neutral'} />
          </Fill>
          <AppText
            variant={balancePence > 0 ? 'strong' : 'body'}
            tone={balancePence > 0 ? undefined : 'neutral'}
            align="right"
            isNumeric
            style={styles.amount}
          >
            {formatPence(balancePence)}
          </AppText>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  label: { width: moneySizes.ageLabel },
  amount: { minWidth: moneySizes.ageAmount },
});
