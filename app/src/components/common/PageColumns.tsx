import { useLayout } from '@/hooks/useLayout';
import { sizes } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Columns, Stack } from './Layout';

/** A page's panels in equal columns: one on a phone, two on an upright tablet and up to three at a desk. */
export function PanelColumns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Columns gap="xl" minWidth={sizes.minPanel}>
      {children}
    </Columns>
  );
}

/** `summary` is above the children on a phone, beside them on a tablet, and in a narrower column at a desk. */
export function SummaryColumns({ summary, children }: { summary: ReactNode; children: ReactNode }): ReactElement {
  const { isWide, isDesk } = useLayout();
  return (
    <Stack gap={isWide ? 'xl' : 'lg'} style={isWide && styles.columns}>
      <Stack gap="lg" style={isDesk ? styles.narrowColumn : isWide && styles.column}>
        {summary}
      </Stack>
      <Stack gap="lg" style={isWide && styles.column}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  narrowColumn: { width: '36%', minWidth: sizes.panelColumn },
  column: { flex: 1, minWidth: 0 },
});
