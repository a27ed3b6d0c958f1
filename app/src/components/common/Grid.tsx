import { space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wraps `GridCell`s into rows. Unlike `Columns`, a cell alone in its row keeps its width. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function GridCell({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactElement {
  return <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
