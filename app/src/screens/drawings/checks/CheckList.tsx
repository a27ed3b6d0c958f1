import { AppText, Button, Fill, Icon, Inline, ListRow } from '@/components/common';
import { getDevice } from '@/device/current';
import { fetchMediaUrl } from '@/services/mediaService';
import { colors, sizes, space, tones } from '@/theme';
import { joinParts } from '@soleboard/core/rules/text';
import type { CheckResult, ScaffoldModel } from '@soleboard/core/scaffold/model';
import { OPTION_LABELS } from '@soleboard/core/scaffold/options';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from './CheckRow';
import { formatConfirmCount, getSummaryStatus } from './checkStatuses';
import type { CheckActions } from './FixButtons';

export interface CheckListProps {
  model: ScaffoldModel;
  actions?: CheckActions;
}

function ComplianceRow({ model, actions }: CheckListProps): ReactElement | null {
  const { compliance } = model.params;
  if (!compliance) {
    const isOfferedByFailure = model.checks.some((check) => !check.pass && check.needsCompliance);
    return actions && !isOfferedByFailure ? (
      <View style={[styles.divided, styles.padded]}>
        <Button label="Add compliance sheet" icon="paperclip" variant="secondary" onPress={actions.editCompliance} />
      </View>
    ) : null;
  }
  const { fileKey } = compliance;
  const openFile = fileKey
    ? async (): Promise<void> => getDevice().share.openUrl(await fetchMediaUrl(fileKey))
    : undefined;
  return (
    <View style={styles.divided}>
      <ListRow
        icon="paperclip"
        tone="info"
        title={compliance.reference}
        subtitle={OPTION_LABELS.complianceKind[compliance.kind]}
        onPress={actions?.editCompliance ?? openFile}
      />
    </View>
  );
}

/** The summary, then the results that need attention, the sheet or design, and the passes. */
export function CheckList({ model, actions }: CheckListProps): ReactElement {
  const { summary } = model;
  const { label, tone, icon } = getSummaryStatus(summary);
  const [passes, others] = partition(model.checks, ({ outcome }) => outcome === 'pass');
  const renderRow = (check: CheckResult): ReactElement => (
    <CheckRow key={`${check.rule}/${check.outcome}`} model={model} check={check} actions={actions} />
  );
  return (
    <View>
      <View aria-live="polite" style={[styles.padded, { backgroundColor: tones[tone].tint }]}>
        <Inline>
          <Icon name={icon} size={sizes.iconLarge} color={tones[tone].color} />
          <Fill>
            <AppText variant="heading" tone={tone}>
              {label}
            </AppText>
          </Fill>
        </Inline>
        <AppText variant="small" color={colors.ink}>
          {joinParts([summary.name, formatConfirmCount(summary)])}
        </AppText>
      </View>
      {others.map(renderRow)}
      <ComplianceRow model={model} actions={actions} />
      {passes.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md },
  divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
});
