import { AppText, Inline, StatusTag, Touchable } from '@/components/common';
import { JobPicture } from '@/components/jobs/JobPicture';
import { getTagStatus } from '@/components/site/tagStatus';
import { useCompany, useUser } from '@/hooks/useAccount';
import type { Action } from '@/hooks/useAction';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useStandingScaffolds } from '@/hooks/useScaffoldRows';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { colors, sizes, space } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bookingTypes, formatShortDay } from '../schedule/bookingText';
import { useNextBooking } from '../schedule/useBookings';
import { useLoadWeight } from '../schedule/useLoadWeight';
import { useStandingText } from './useStandingText';

interface SceneProps {
  caption: string;
  title: string;
  jobId?: string;
  drawingId?: string | null;
  onPress?: Action;
  /** Shown under the title. */
  children: ReactNode;
}

function Scene({ caption, title, jobId, drawingId, onPress, children }: SceneProps): ReactElement {
  const content = (
    <>
      <View style={styles.text}>
        <AppText variant="small">{caption}</AppText>
        <AppText variant="title" numberOfLines={4}>
          {title}
        </AppText>
        {children}
      </View>
      <View style={styles.picture} aria-hidden>
        <JobPicture jobId={jobId} drawingId={drawingId} />
      </View>
    </>
  );
  return onPress ? (
    <Touchable style={styles.scene} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.scene}>{content}</View>
  );
}

function BookingScene({ booking }: { booking: Booking }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const job = useRecord('jobs', booking.jobId);
  const weight = useLoadWeight(useRecordsWhere('drawings', 'jobId', booking.jobId));
  const loadTexts = { erect: `${weight} to load`, alter: job?.postcode, dismantle: `${weight} to collect` };
  return (
    <Scene
      caption={joinParts([booking.date === today ? 'Next' : formatShortDay(booking.date, today), booking.arrivalTime])}
      title={job?.siteAddress ?? ''}
      jobId={booking.jobId}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    >
      <AppText variant="small">
        {joinParts([bookingTypes[booking.type].label, weight ? loadTexts[booking.type] : job?.postcode])}
      </AppText>
    </Scene>
  );
}

function CompanyScene(): ReactElement {
  return (
    <Scene caption={formatDate(useToday(), 'ddd D MMMM')} title={useCompany().name}>
      <AppText variant="small">{useStandingText()}</AppText>
    </Scene>
  );
}

function InspectionScene(): ReactElement {
  const navigation = useAppNavigation();
  const mostUrgent = useStandingScaffolds().find(({ tag }) => tag.isDue);
  if (!mostUrgent) return <CompanyScene />;
  const { scaffold, job, tag } = mostUrgent;
  return (
    <Scene
      caption="Inspect next"
      title={job.siteAddress}
      jobId={job.id}
      drawingId={scaffold.drawingId}
      onPress={() => navigation.navigate('Scaffold', { scaffoldId: scaffold.id })}
    >
      <Inline>
        <StatusTag {...getTagStatus(tag)} />
      </Inline>
    </Scene>
  );
}

/** The top of the phone's Home: where this person goes next, with its scaffold pictured. */
export function HomeScene(): ReactElement {
  const { role } = useUser();
  const booking = useNextBooking();
  if (booking) return <BookingScene booking={booking} />;
  return role === 'inspector' ? <InspectionScene /> : <CompanyScene />;
}

const styles = StyleSheet.create({
  scene: {
    minHeight: scheduleSizes.scene,
    flexDirection: 'row',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.scene,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.brand,
  },
  text: { flex: 2, justifyContent: 'center', gap: space.xs, paddingBottom: space.lg },
  picture: { flex: 3 },
});
