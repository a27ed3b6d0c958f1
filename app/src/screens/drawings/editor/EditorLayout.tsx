import { useLayout } from '@/hooks/useLayout';
import { colors, sizes } from '@/theme';
import { drawingSizes, THREE_COLUMN_BREAKPOINT } from '@/theme/drawings';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

/** `landscape` is a phone on its side or a small laptop window. */
export type EditorArrangement = 'phone' | 'landscape' | 'tablet' | 'desk';

export function useEditorArrangement(): EditorArrangement {
  const { width, height } = useWindowDimensions();
  const { isWide } = useLayout();
  if (width >= THREE_COLUMN_BREAKPOINT) return 'desk';
  // A browser's on-screen keyboard can make an upright phone's window wider than it is tall.
  if (width > height && width >= 2 * drawingSizes.paramsPanel) return 'landscape';
  return isWide ? 'tablet' : 'phone';
}

interface EditorLayoutProps {
  arrangement: EditorArrangement;
  canvas: ReactNode;
  fields: ReactNode;
  /** Shown where there is room for a column of checks; `checkBanner` is shown elsewhere. */
  checkList: ReactNode;
  checkBanner: ReactNode;
}

/** The canvas keeps its position in the tree in every arrangement, so rotating the device keeps the view and camera. */
export function EditorLayout({ arrangement, canvas, fields, checkList, checkBanner }: EditorLayoutProps): ReactElement {
  const isRow = arrangement === 'desk' || arrangement === 'landscape';
  const hasCheckColumn = arrangement === 'desk' || arrangement === 'tablet';
  return (
    <View style={[styles.layout, isRow && styles.row]}>
      {arrangement === 'desk' && <View style={styles.fieldColumn}>{fields}</View>}
      <View style={styles.canvas}>{canvas}</View>
      <View style={styles[arrangement]}>
        {!hasCheckColumn && checkBanner}
        {arrangement !== 'desk' && fields}
        {hasCheckColumn && <ScrollView style={styles.checkColumn}>{checkList}</ScrollView>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  canvas: { flex: 1, overflow: 'hidden' },
  fieldColumn: { width: drawingSizes.paramsPanel, backgroundColor: colors.card },
  checkColumn: {
    flexGrow: 0,
    width: drawingSizes.checksPanel,
    backgroundColor: colors.card,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.border,
  },
  // A fixed height, so that the keyboard takes its room from the canvas and not from the fields.
  phone: { height: drawingSizes.phonePanel, flexShrink: 1 },
  landscape: { width: sizes.panelColumn },
  tablet: { height: drawingSizes.tabletPanel, flexShrink: 1, flexDirection: 'row' },
  desk: { flexDirection: 'row' },
});
