import { AppText, Icon, Inline, RowCard, Touchable } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { colors, radii, sizes, space, tones } from '@/theme';
import { safetySizes } from '@/theme/safety';
import { formatDate } from '@soleboard/core/rules/calendar';
import { expiryStates, getExpiryState } from '@soleboard/core/rules/expiry';
import type { TrainingCard, TrainingMatrix } from '@soleboard/core/safety/training';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStatus } from '../kindStyles';
import type { TrainingTarget } from './TrainingSheet';

export interface TrainingViewProps {
  matrix: TrainingMatrix;
  /** Absent for a role that may only read. */
  onSelect?(target: TrainingTarget): void;
}

function GridCell({
  card,
  label,
  onPress,
}: {
  card: TrainingCard | null;
  label: string;
  onPress?(): void;
}): ReactElement {
  const today = useToday();
  const status = card && createStatus(expiryStates[getExpiryState(card.expires, today)]);
  const content =
    card && status ? (
      <View style={[styles.card, { backgroundColor: tones[status.tone].tint }]}>
        <Inline gap="xs">
          <Icon name={status.icon} size={sizes.iconSmall} color={tones[status.tone].color} />
          <AppText variant="caption" tone={status.tone}>
            {status.label}
          </AppText>
        </Inline>
        <AppText variant="caption">{card.expires ? formatDate(card.expires) : 'No expiry'}</AppText>
        {card.cardNumber ? (
          <AppText variant="small" numberOfLines={1}>
            {card.cardNumber}
          </AppText>
        ) : null}
      </View>
    ) : (
      <View style={styles.card}>{onPress && <Icon name="plus" color={colors.fieldBorder} />}</View>
    );
  if (!onPress) return <View style={styles.cell}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${status?.label ?? 'Add'}`} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  );
}

/** People against courses. The names stay in view while the courses scroll sideways. */
export function TrainingGrid({ matrix: { courses, rows }, onSelect }: TrainingViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const headerStyle = [styles.header, { height: sizes.header * fontScale }];
  const rowStyle = [styles.row, { height: safetySizes.matrixRow * fontScale }];
  return (
    <RowCard>
      <View style={styles.grid}>
        <View style={styles.names}>
          <View style={headerStyle}>
            <AppText variant="caption" tone="neutral" style={styles.name}>
              Name
            </AppText>
          </View>
          {rows.map(({ userId, name }) => (
            <View key={userId} style={rowStyle}>
              <AppText variant="strong" numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.courses, { width: courses.length * safetySizes.matrixCell * fontScale }]}
        >
          <View style={headerStyle}>
            {courses.map((course) => (
              <View key={course} style={styles.cell}>
                <AppText variant="caption" tone="neutral" align="center" numberOfLines={3}>
                  {course}
                </AppText>
              </View>
            ))}
          </View>
          {rows.map(({ userId, name, cards }) => (
            <View key={userId} style={rowStyle}>
              {courses.map((course, index) => (
                <GridCell
                  key={course}
                  card={cards[index]}
                  label={`${name}, ${course}`}
                  onPress={onSelect && (() => onSelect({ id: cards[index]?.id, userId, course }))}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  names: { width: safetySizes.matrixName, borderRightWidth: sizes.border, borderColor: colors.border },
  name: { flex: 1, alignSelf: 'center', paddingHorizontal: space.lg },
  courses: { flexGrow: 1, flexDirection: 'column' },
  header: { flexDirection: 'row', backgroundColor: colors.page },
  row: { flexDirection: 'row', borderTopWidth: sizes.border, borderColor: colors.border },
  cell: { flex: 1, padding: space.xs, justifyContent: 'center' },
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
