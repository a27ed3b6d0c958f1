import { AppText, Card, Icon, Notice, Section, Stack, Touchable } from '@/components/common';
import { FieldFrame, PhotoStrip, SelectField, TextField } from '@/components/fields';
import { colors, radii, sizes, space, tones } from '@/theme';
import { siteSizes } from '@/theme/site';
import { INSPECTION_REASONS } from '@soleboard/core/records/site/inspection';
import { inspectionResults } from '@soleboard/core/site/reportFacts';
import { inspectionTitles, isOpenDefect, needsSafeExplanation } from '@soleboard/core/site/reports';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countFreePhotoSlots, type InspectionForm } from './inspectionForm';

const reasonOptions = INSPECTION_REASONS.map((value) => ({ value, label: inspectionTitles[value] }));

function ResultButton({ form, result }: { form: InspectionForm; result: 'safe' | 'unsafe' }): ReactElement {
  const { value, onChange } = form.bindField('result');
  const { label, tone } = inspectionResults[result];
  const { color } = tones[tone];
  const isSelected = value === result;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onChange(result)}
      style={[styles.result, isSelected && { backgroundColor: color, borderColor: color }]}
    >
      <Icon
        name={result === 'safe' ? 'check-circle-outline' : 'cancel'}
        size={sizes.iconLarge}
        color={isSelected ? colors.card : color}
      />
      <AppText variant="strong" align="center" color={isSelected ? colors.card : colors.ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function InspectionResultFields({ form }: { form: InspectionForm }): ReactElement {
  const { values, bindField } = form;
  const openDefects = values.items.filter(isOpenDefect);
  return (
    <Stack gap="lg">
      <Section title="Result">
        {openDefects.length > 0 && (
          <Notice
            tone="warning"
            title={formatCount(openDefects.length, 'open defect')}
            message={openDefects.map(({ label, note }) => joinParts([label, note], ': ')).join('\n')}
          />
        )}
        <FieldFrame label="Result" hidesLabel error={bindField('result').error}>
          <View role="radiogroup" aria-label="Result" style={styles.results}>
            <ResultButton form={form} result="safe" />
            <ResultButton form={form} result="unsafe" />
          </View>
        </FieldFrame>
      </Section>
      <Card>
        {needsSafeExplanation(values) && (
          <TextField label="Why is it safe with a defect open?" lineCount={2} {...bindField('safeExplanation')} />
        )}
        <TextField label="Action taken" placeholder="None" lineCount={1} {...bindField('actionTaken')} />
        <TextField label="Further action needed" placeholder="None" lineCount={1} {...bindField('actionNeeded')} />
        <PhotoStrip
          label="Photos"
          maxCount={values.photoKeys.length + countFreePhotoSlots(values)}
          {...bindField('photoKeys')}
        />
      </Card>
      <Card>
        <SelectField label="Reason" options={reasonOptions} {...bindField('reason')} />
        <TextField label="Your position" kind="name" {...bindField('inspectorPosition')} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: 'row', gap: space.sm },
  result: {
    flex: 1,
    minHeight: siteSizes.resultButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
