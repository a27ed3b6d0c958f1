import { AppText, Fill, Icon, Inline, RowCard, Section, Touchable, type Status } from '@/components/common';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { colors, radii, sizes, space, tones } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { workTypes } from '@soleboard/core/safety/forms/common';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { findCurrentDoc } from '@soleboard/core/safety/history';
import { getSafetyStatus } from '@soleboard/core/safety/safetyDoc';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStatus } from '../kindStyles';

const MORNING_KINDS: readonly SafetyKind[] = ['rams', 'safeStart', 'powra'];
const notStartedStatus: Status = { label: 'Start', tone: 'brand', icon: 'plus' };

function MorningFormButton({
  kind,
  booking: { jobId, date },
  siteAddress,
}: {
  kind: SafetyKind;
  booking: RecordOf<'bookings'>;
  siteAddress: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const safetyDoc = findCurrentDoc(useRecordsWhere('safetyDocs', 'jobId', jobId), kind, date);
  const { label, tone, icon } = safetyDoc ? createStatus(getSafetyStatus(safetyDoc)) : notStartedStatus;
  const openForm = (): void =>
    safetyDoc
      ? navigation.navigate('SafetyDoc', { safetyDocId: safetyDoc.id })
      : navigation.navigate('NewSafetyDoc', { kind, jobId });
  return (
    <Touchable
      aria-label={`${safetyForms[kind].name} for ${siteAddress}: ${label}`}
      onPress={openForm}
      style={[styles.button, safetyDoc && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint }]}
    >
      <AppText variant="strong">{safetyForms[kind].name}</AppText>
      <Inline gap="xs">
        <Icon name={icon} size={sizes.iconSmall} color={tones[tone].color} />
        <Fill>
          <AppText variant="caption" tone={tone}>
            {label}
          </AppText>
        </Fill>
      </Inline>
    </Touchable>
  );
}

function BookingForms({ booking }: { booking: RecordOf<'bookings'> }): ReactElement {
  const siteAddress = useRecord('jobs', booking.jobId)?.siteAddress ?? '';
  return (
    <View style={styles.booking}>
      <Inline>
        <Fill>
          <AppText variant="strong" numberOfLines={2}>
            {siteAddress}
          </AppText>
        </Fill>
        <AppText variant="small">{`${workTypes[booking.type]}, ${booking.arrivalTime}`}</AppText>
      </Inline>
      <View style={styles.buttons}>
        {MORNING_KINDS.map((kind) => (
          <MorningFormButton key={kind} kind={kind} booking={booking} siteAddress={siteAddress} />
        ))}
      </View>
    </View>
  );
}

/** The morning's forms for each job booked today. */
export function TodayPanel({ bookings }: { bookings: readonly RecordOf<'bookings'>[] }): ReactElement {
  return (
    <Section title="Today on site">
      <RowCard>
        {bookings.map((booking) => (
          <BookingForms key={booking.id} booking={booking} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  booking: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: {
    flex: 1,
    minHeight: sizes.touch,
    padding: space.sm,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
});
