import { useLayout } from '@/hooks/useLayout';
import { colors, sizes } from '@/theme';
import { drawingSizes, THREE_COLUMN_BREAKPOINT } from '@/theme/drawings';
import { clamp } from 'lodash-es';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

const PHONE_FIELDS_SHARE = 0.34;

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
  /** Hides the fields on a phone, to give their room to the canvas. */
  isCanvasExpanded: boolean;
  /** Shown where there is room for a column of checks; `checkBanner` is shown elsewhere. */
  checkList: ReactNode;
  checkBanner: ReactNode;
}

/** The canvas and the field panel keep their positions in the tree, so rotating the device keeps their state. */
export function EditorLayout({
  arrangement,
  canvas,
  fields,
  isCanvasExpanded,
  checkList,
  checkBanner,
}: EditorLayoutProps): ReactElement {
  const { height } = useWindowDimensions();
  // Fixed, so that a failure or the keyboard takes its room from the canvas and no field moves under the user's finger.
  const phoneFieldsHeight = clamp(
    height * PHONE_FIELDS_SHARE,
    drawingSizes.minPhoneFields,
    drawingSizes.maxPhoneFields,
  );
  const isPhone = arrangement === 'phone';
  const hasFieldPanel = isPhone ? !isCanvasExpanded : arrangement !== 'desk';
  const isRow = arrangement === 'desk' || arrangement === 'landscape';
  const hasCheckColumn = arrangement === 'desk' || arrangement === 'tablet';
  return (
    <View style={[styles.layout, isRow && styles.row]}>
      {arrangement === 'desk' && <View style={styles.fieldColumn}>{fields}</View>}
      <View style={styles.canvas}>{canvas}</View>
      <View style={styles[arrangement]}>
        {!hasCheckColumn && checkBanner}
        {hasFieldPanel && (
          <View style={isPhone ? [styles.phone, { height: phoneFieldsHeight }] : styles.layout}>{fields}</View>
        )}
        {hasCheckColumn && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.checkColumn}>
            {checkList}
          </ScrollView>
        )}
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
  phone: { flexShrink: 1 },
  landscape: { width: sizes.panelColumn },
  tablet: { height: drawingSizes.tabletPanel, flexShrink: 1, flexDirection: 'row' },
  desk: { flexDirection: 'row' },
});
