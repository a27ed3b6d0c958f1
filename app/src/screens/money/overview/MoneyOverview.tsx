import { Columns, Inline } from '@/components/common';
import { ScrollBody } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { sizes } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLedger } from '../useLedger';
import { DebtAgeCard } from './DebtAgeCard';
import { AcceptedQuotesTile, HireWeeksTile, OverdueTile, UnpaidTile } from './MoneyTiles';
import { MonthChartCard } from './MonthChartCard';
import { ReceivablesPanel } from './ReceivablesPanel';

export function MoneyOverview(): ReactElement {
  const { isWide } = useLayout();
  const charts = useLedger().length > 0 && (
    <Columns minWidth={sizes.panelColumn}>
      <DebtAgeCard />
      <MonthChartCard />
    </Columns>
  );
  return (
    <ScrollBody>
      <Inline wraps gap="md" style={styles.tiles}>
        <UnpaidTile />
        <OverdueTile />
        <AcceptedQuotesTile />
        <HireWeeksTile />
      </Inline>
      {isWide && charts}
      <ReceivablesPanel />
      {!isWide && charts}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
