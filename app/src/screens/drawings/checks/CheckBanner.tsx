import { AppText, Fill, Icon, Touchable } from '@/components/common';
import { Sheet } from '@/components/frame';
import { colors, sizes, space, tones } from '@/theme';
import { joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CheckList, type CheckListProps } from './CheckList';
import { formatConfirmCount, getSummaryStatus } from './checkStatuses';
import { FixButtons } from './FixButtons';

/** The phone's check panel: the totals, and the first failure with its fixes. Pressing it lists every check. */
export function CheckBanner({ model, actions }: CheckListProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const { summary } = model;
  const { label, tone, icon } = getSummaryStatus(summary);
  const failure = model.checks.find((check) => !check.pass);
  const listActions = actions && {
    ...actions,
    editCompliance: () => {
      setIsListOpen(false);
      actions.editCompliance();
    },
  };

  return (
    <View aria-live="polite" style={{ backgroundColor: tones[tone].tint }}>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.summary}>
        <Icon name={icon} color={tones[tone].color} />
        <Fill>
          <AppText variant="strong" tone={tone}>
            {joinParts([label, failure ? `${summary.passCount} pass` : formatConfirmCount(summary)])}
          </AppText>
        </Fill>
        <Icon name="chevron-up" size={sizes.iconLarge} color={tones[tone].color} />
      </Touchable>
      {failure && (
        <AppText variant="small" color={colors.ink} numberOfLines={3} style={styles.message}>
          {failure.message}
        </AppText>
      )}
      {failure && actions && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fixes}
        >
          <FixButtons model={model} check={failure} actions={actions} />
        </ScrollView>
      )}
      {isListOpen && (
        <Sheet title="Checks" layout="list" onClose={() => setIsListOpen(false)}>
          <CheckList model={model} actions={listActions} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  message: { marginTop: -space.sm, marginBottom: space.sm, paddingHorizontal: space.lg, pointerEvents: 'none' },
  fixes: { minHeight: sizes.touch + space.sm, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
