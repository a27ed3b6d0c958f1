import { AppText, Fill, Icon, Inline, Stack, Touchable } from '@/components/common';
import { colors, sizes, space, tones } from '@/theme';
import type { CheckResult, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { outcomeStatuses } from './checkStatuses';
import { FixButtons, type CheckActions } from './FixButtons';

function CheckFact({ label, value }: { label: string; value: string }): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <AppText variant="small" style={styles.factLabel}>
        {label}
      </AppText>
      <Fill>
        <AppText variant="label" color={colors.ink}>
          {value}
        </AppText>
      </Fill>
    </View>
  );
}

interface CheckRowProps {
  model: ScaffoldModel;
  check: CheckResult;
  actions?: CheckActions;
}

/** Opens to show the drawn value, limit and source. A failure starts open. */
export function CheckRow({ model, check, actions }: CheckRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(!check.pass);
  const { label, tone, icon } = outcomeStatuses[check.outcome];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${check.title}: ${label}. ${check.message}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.summary}
      >
        <Icon name={icon} color={tones[tone].color} />
        <Fill>
          <Inline>
            <Fill>
              <AppText variant="strong">{check.title}</AppText>
            </Fill>
            {check.outcome !== 'pass' && (
              <AppText variant="caption" tone={tone}>
                {label}
              </AppText>
            )}
          </Inline>
          <AppText variant="small" numberOfLines={isOpen ? undefined : 2}>
            {check.message}
          </AppText>
        </Fill>
      </Touchable>
      {isOpen && (
        <Stack gap="sm" style={styles.details}>
          <Stack gap="xs" style={styles.facts}>
            <CheckFact label="Drawn" value={check.drawn} />
            <CheckFact label="Limit" value={check.limit} />
            <CheckFact label="Source" value={check.source} />
          </Stack>
          {actions && !check.pass && <FixButtons model={model} check={check} actions={actions} />}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  summary: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  details: { paddingHorizontal: space.lg, paddingBottom: space.md },
  facts: { paddingLeft: sizes.icon + space.md },
  fact: { flexDirection: 'row', gap: space.sm },
  factLabel: { minWidth: sizes.touch },
});
