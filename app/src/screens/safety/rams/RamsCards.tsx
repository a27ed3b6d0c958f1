/** The parts of a RAMS as they read. With `onEdit`, each has an edit link. */
import { AppText, Card, Fill, Icon, Inline, LabelledText, LinkButton, Stack, StatusTag } from '@/components/common';
import { colors, sizes } from '@/theme';
import { safetySizes } from '@/theme/safety';
import { getRiskBand, getRiskScore } from '@soleboard/core/safety/rams/risk';
import {
  listScaffoldFacts,
  splitLines,
  type Hazard,
  type MethodSection,
  type RamsScaffold,
  type Rating,
} from '@soleboard/core/safety/rams/schemas';
import { findScaffoldErrors } from '@soleboard/core/safety/rams/validation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface RamsCardProps<Entry> {
  entry: Entry;
  index: number;
  onEdit?(): void;
}

function CardTitle({ title, number, onEdit }: { title: string; number?: number; onEdit?(): void }): ReactElement {
  return (
    <Inline>
      <Fill>
        <AppText variant="heading">{number ? `${number}. ${title}` : title}</AppText>
      </Fill>
      {onEdit && <LinkButton label="Edit" accessibilityLabel={`Edit ${title}`} onPress={onEdit} />}
    </Inline>
  );
}

function BulletList({ text }: { text: string }): ReactElement {
  return (
    <Stack gap="xs">
      {splitLines(text).map((line, index) => (
        <View key={index} style={styles.line}>
          <AppText tone="neutral" style={styles.bullet} aria-hidden>
            •
          </AppText>
          <Fill>
            <AppText>{line}</AppText>
          </Fill>
        </View>
      ))}
    </Stack>
  );
}

export function RiskTag({ prefix, rating }: { prefix: string; rating: Rating }): ReactElement {
  const { label, tone } = getRiskBand(rating);
  return (
    <StatusTag
      tone={tone}
      icon={tone === 'good' ? 'check' : 'alert-outline'}
      label={`${prefix} ${getRiskScore(rating)} (${label.toLowerCase()})`}
    />
  );
}

export function ScaffoldCard({ entry, index, onEdit }: RamsCardProps<RamsScaffold>): ReactElement {
  const gaps = onEdit ? Object.values(findScaffoldErrors(entry)) : [];
  return (
    <Card>
      <CardTitle title={entry.name} number={index + 1} onEdit={onEdit} />
      {listScaffoldFacts(entry).map(([label, value]) => (
        <LabelledText key={label} label={label} text={value} />
      ))}
      {gaps.length > 0 && (
        <AppText variant="label" tone="warning">
          {gaps.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

export function HazardCard({ entry, onEdit }: RamsCardProps<Hazard>): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <CardTitle title={entry.title} onEdit={onEdit} />
        <AppText variant="small">At risk: {entry.peopleAtRisk}</AppText>
      </Stack>
      <Inline gap="xs" wraps>
        <RiskTag prefix="Before:" rating={entry.before} />
        <Icon name="arrow-right" size={sizes.iconSmall} color={colors.secondary} />
        <RiskTag prefix="After:" rating={entry.after} />
      </Inline>
      <BulletList text={entry.controls} />
    </Card>
  );
}

export function MethodCard({ entry, index, onEdit }: RamsCardProps<MethodSection>): ReactElement {
  return (
    <Card>
      <CardTitle title={entry.title} number={index + 1} onEdit={onEdit} />
      <BulletList text={entry.steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  bullet: { width: safetySizes.bullet },
});
