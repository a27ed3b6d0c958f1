import { AppText, Fill, Icon, TabStrip, Touchable } from '@/components/common';
import { ScrollBody } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, sizes, space, tones } from '@/theme';
import { safetySizes } from '@/theme/safety';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface StepLayoutProps {
  names: readonly string[];
  completion: readonly boolean[];
  index: number;
  onChange(index: number): void;
  children: ReactNode;
}

function StepList({
  names,
  completion,
  index: currentIndex,
  onChange,
}: Omit<StepLayoutProps, 'children'>): ReactElement {
  return (
    <View role="tablist" aria-label="Steps" style={styles.list}>
      {names.map((name, index) => {
        const isSelected = index === currentIndex;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onChange(index)}
            style={[styles.step, isSelected && styles.selectedStep]}
          >
            <View style={[styles.badge, completion[index] && styles.completeBadge]}>
              {completion[index] ? (
                <Icon name="check" size={sizes.iconSmall} color={tones.good.color} />
              ) : (
                <AppText variant="caption">{index + 1}</AppText>
              )}
            </View>
            <Fill>
              <AppText variant="strong" tone={isSelected ? 'brand' : undefined}>
                {name}
              </AppText>
            </Fill>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Shows one step of a form, with the others as tabs on a phone and as a list beside it when wide. */
export function StepLayout({ children, ...stepProps }: StepLayoutProps): ReactElement {
  const { names, index, onChange } = stepProps;
  const { isWide } = useLayout();
  const tabs = names.map((label, tabIndex) => ({ value: String(tabIndex), label }));
  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      {names.length > 1 &&
        (isWide ? (
          <StepList {...stepProps} />
        ) : (
          <TabStrip tabs={tabs} value={String(index)} onChange={(value) => onChange(Number(value))} />
        ))}
      <Fill>
        {/* The key starts each step at the top. */}
        <ScrollBody key={index} isNarrow>
          {children}
        </ScrollBody>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  wideContainer: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.form + safetySizes.stepList,
  },
  list: { width: safetySizes.stepList, paddingTop: space.lg, paddingLeft: space.lg, gap: space.xs },
  step: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selectedStep: { backgroundColor: colors.card, borderColor: colors.border },
  badge: {
    minWidth: safetySizes.stepBadge,
    minHeight: safetySizes.stepBadge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  completeBadge: { backgroundColor: tones.good.tint },
});
