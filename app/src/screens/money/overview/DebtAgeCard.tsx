import { AppText, Card, Inline, Stack } from '@/components/common';
import { space } from '@/theme';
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
        <Stack key={label} gap="xs">
          <Inline isSpread>
            <AppText variant="label">{label}</AppText>
            <AppText
              variant={balancePence > 0 ? 'strong' : 'body'}
              tone={balancePence > 0 ? undefined : 'neutral'}
              isNumeric
            >
              {formatPence(balancePence)}
            </AppText>
          </Inline>
          <ProportionBar value={balancePence} total={debt.balancePence} tone={isOverdue ? 'danger' : 'neutral'} />
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm },
});
