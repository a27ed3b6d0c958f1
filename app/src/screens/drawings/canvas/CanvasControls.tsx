import { AppText, IconButton, Touchable, type IconName } from '@/components/common';
import type { Action } from '@/hooks/useAction';
import { canvasColors, colors, radii, sizes, space } from '@/theme';
import { drawingSizes } from '@/theme/drawings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const VIEW_MODE_LABELS = { elevation: 'Elevation', plan: 'Plan', section: 'Section', '3d': '3D' } as const;
export type ViewMode = keyof typeof VIEW_MODE_LABELS;

/** A row of controls floating over the canvas. Touches between them reach the drawing. */
export function ControlRow({
  edge,
  children,
}: {
  edge: 'top' | 'sides' | 'bottom';
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.row, styles[edge]]}>{children}</View>;
}

export function ViewModeTabs({ value, onChange }: { value: ViewMode; onChange(mode: ViewMode): void }): ReactElement {
  return (
    <View role="tablist" aria-label="Views" style={[styles.capsule, styles.tabs]}>
      {(Object.keys(VIEW_MODE_LABELS) as ViewMode[]).map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === value}
          onPress={() => onChange(mode)}
          style={styles.tab}
        >
          <View style={[styles.tabLabel, mode === value && styles.selectedTabLabel]}>
            <AppText variant="label" color={mode === value ? colors.ink : canvasColors.tube} numberOfLines={1}>
              {VIEW_MODE_LABELS[mode]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function CanvasButton(props: { icon: IconName; label: string; onPress: Action }): ReactElement {
  return (
    <View style={styles.capsule}>
      <IconButton {...props} color={canvasColors.tube} />
    </View>
  );
}

interface CanvasPagerProps {
  noun: string;
  labels: readonly string[];
  index: number;
  onChange(index: number): void;
}

/** Arrows at the sides of the canvas that step through `labels` in a loop. It renders nothing if there is only one. */
export function CanvasPager({ noun, labels, index, onChange }: CanvasPagerProps): ReactElement | null {
  if (labels.length < 2) return null;
  const stepBy = (offset: number): void => onChange((index + offset + labels.length) % labels.length);
  return (
    <>
      <ControlRow edge="sides">
        <IconButton icon="chevron-left" label={`Previous ${noun}`} color={colors.card} onPress={() => stepBy(-1)} />
        <IconButton icon="chevron-right" label={`Next ${noun}`} color={colors.card} onPress={() => stepBy(1)} />
      </ControlRow>
      <View style={styles.pagerLabel}>
        <AppText variant="caption" color={canvasColors.tube} numberOfLines={1}>
          {labels[index]}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: space.sm, justifyContent: 'center', gap: space.xs },
  sides: { top: '50%', justifyContent: 'space-between', marginTop: -space.md },
  bottom: { bottom: space.sm, justifyContent: 'flex-end', gap: space.sm, paddingHorizontal: space.sm },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.capsule,
    backgroundColor: canvasColors.panel,
  },
  tabs: { width: drawingSizes.viewTabs, flexShrink: 1, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch - space.xs, paddingVertical: space.xs },
  tabLabel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.capsule,
  },
  selectedTabLabel: { backgroundColor: colors.card },
  pagerLabel: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '40%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.tag,
    backgroundColor: canvasColors.panel,
    pointerEvents: 'none',
  },
});
