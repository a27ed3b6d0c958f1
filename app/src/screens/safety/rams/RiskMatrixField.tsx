import { AppText, Fill, Inline, Stack, Touchable } from '@/components/common';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { colors, radii, sizes, tones } from '@/theme';
import { safetySizes } from '@/theme/safety';
import { getRiskBand, getRiskScore, LIKELIHOOD_LABELS, SEVERITY_LABELS } from '@soleboard/core/safety/rams/risk';
import type { Rating } from '@soleboard/core/safety/rams/schemas';
import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RiskTag } from './RamsCards';

function describeRating({ likelihood, severity }: Rating): string {
  return `${LIKELIHOOD_LABELS[likelihood - 1]}, ${SEVERITY_LABELS[severity - 1].toLowerCase()}`;
}

/** One press on the 5×5 grid sets both likelihood and severity. */
export function RiskMatrixField({ label, value, onChange }: FieldBinding<Rating> & { label: string }): ReactElement {
  const renderCell = (rating: Rating): ReactElement => {
    const isSelected = isEqual(rating, value);
    const { color, tint } = tones[getRiskBand(rating).tone];
    return (
      <Touchable
        key={rating.severity}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${label}: ${describeRating(rating)}`}
        onPress={() => onChange(rating)}
        style={[styles.cell, { backgroundColor: isSelected ? colors.ink : tint }]}
      >
        <AppText variant="strong" color={isSelected ? colors.card : color}>
          {getRiskScore(rating)}
        </AppText>
      </Touchable>
    );
  };
  return (
    <Stack gap="sm">
      <Inline>
        <Fill>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="small">{describeRating(value)}</AppText>
        </Fill>
        <RiskTag prefix="Risk" rating={value} />
      </Inline>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {LIKELIHOOD_LABELS.map((likelihoodLabel, rowIndex) => (
          <View key={likelihoodLabel} style={styles.row}>
            <AppText variant="small" style={styles.rowLabel}>
              {likelihoodLabel}
            </AppText>
            {SEVERITY_LABELS.map((_label, columnIndex) =>
              renderCell({ likelihood: rowIndex + 1, severity: columnIndex + 1 }),
            )}
          </View>
        ))}
      </View>
      <Inline isSpread style={styles.axis}>
        <AppText variant="small">{SEVERITY_LABELS[0]}</AppText>
        <AppText variant="caption">Severity</AppText>
        <AppText variant="small">{SEVERITY_LABELS[SEVERITY_LABELS.length - 1]}</AppText>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { gap: sizes.rule },
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.rule },
  rowLabel: { width: safetySizes.riskLabel },
  axis: { marginLeft: safetySizes.riskLabel + sizes.rule },
  cell: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tag },
});
