import { AppText, Card, Inline, Touchable } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { colors, radii, sizes, space, tones } from '@/theme';
import { moneySizes } from '@/theme/money';
import { formatDate } from '@soleboard/core/rules/calendar';
import { listMonthTotals, type MonthTotal } from '@soleboard/core/money/ledger';
import { formatPence } from '@soleboard/core/rules/money';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '../useLedger';

const MONTH_COUNT = 6;
const SERIES = [
  { label: 'Invoiced', field: 'invoicedPence', color: colors.ink },
  { label: 'Received', field: 'receivedPence', color: tones.good.color },
] as const;

function describeMonth(total: MonthTotal): string {
  const amounts = SERIES.map(({ label, field }) => `${label} ${formatPence(total[field])}`);
  return [formatDate(total.month, 'MMMM YYYY'), ...amounts].join('. ');
}

/** Paired bars by month. Pressing a month shows its figures in the legend. */
export function MonthChartCard(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const totals = useMemo(() => listMonthTotals(ledger, today, MONTH_COUNT), [ledger, today]);
  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1);
  const selected = totals[selectedIndex];
  const maxPence = Math.max(1, ...totals.flatMap((total) => [total.invoicedPence, total.receivedPence]));

  return (
    <Card style={styles.card}>
      <Inline isSpread>
        <AppText variant="heading" role="heading" aria-level={2}>
          Invoiced and received
        </AppText>
        <AppText variant="small">{formatDate(selected.month, 'MMM YYYY')}</AppText>
      </Inline>
      <Inline wraps gap="md">
        {SERIES.map(({ label, field, color }) => (
          <Inline key={field} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="small">{label}</AppText>
            <AppText variant="caption" isNumeric>
              {formatPence(selected[field])}
            </AppText>
          </Inline>
        ))}
      </Inline>
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {totals.map((total, index) => (
          <Touchable
            key={total.month}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={describeMonth(total)}
            onPress={() => setSelectedIndex(index)}
            style={[styles.month, index === selectedIndex && styles.selectedMonth]}
          >
            <View style={styles.bars}>
              {SERIES.map(({ field, color }) => (
                <View
                  key={field}
                  style={[
                    styles.bar,
                    { height: `${Math.ceil((100 * total[field]) / maxPence)}%`, backgroundColor: color },
                  ]}
                />
              ))}
            </View>
            <AppText variant="label" align="center" color={index === selectedIndex ? colors.ink : undefined}>
              {formatDate(total.month, 'MMM')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm },
  swatch: { width: space.sm, height: space.sm, borderRadius: radii.capsule },
  months: { flexDirection: 'row' },
  month: { flex: 1, gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs, borderRadius: radii.field },
  selectedMonth: { backgroundColor: tones.neutral.tint },
  bars: {
    height: moneySizes.chartHeight,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: sizes.rule,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.fieldBorder,
  },
  bar: { width: moneySizes.chartBar, borderTopLeftRadius: radii.tag, borderTopRightRadius: radii.tag },
});
