import {
  AppText,
  Button,
  Card,
  Fill,
  IconButton,
  Inline,
  LabelledText,
  ListRow,
  Notice,
  PanelColumns,
  RowCard,
  Section,
  Stack,
  StatusTag,
} from '@/components/common';
import { MissingRecordScreen, Screen, type MenuItems } from '@/components/frame';
import { SiteContactButtons } from '@/components/jobs/SiteContactButtons';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { Avatar } from '@/components/staff/Avatar';
import { getDevice } from '@/device/current';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecord, useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import type { RecordOf } from '@soleboard/core/records/registry';
import { roleLabels } from '@soleboard/core/records/roles';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { buildPhoneUrl } from '@soleboard/core/rules/links';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import type { Booking } from '@soleboard/core/schedule/bookings';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { confirmCancelBooking, markBookingDone, reopenBooking } from './bookingActions';
import { BookingDrawings } from './BookingDrawings';
import { BookingNotices } from './BookingNotices';
import { bookingTypes, formatDay } from './bookingText';
import { ConsentNotice } from './ConsentNotice';

const followUpMessages = {
  erect: 'Nobody may use the scaffold until it is handed over and tagged.',
  alter: 'An altered scaffold has to be inspected before it is used.',
  dismantle: 'Hire and inspections stop once the scaffold is marked struck.',
};

function DoneNotice({ booking, doneAt }: { booking: Booking; doneAt: string }): ReactElement {
  const navigation = useAppNavigation();
  const user = useRecord('users', booking.doneBy);
  return (
    <Notice
      tone="good"
      title={joinParts([`Done ${formatInstant(doneAt, 'D MMM, HH:mm')}`, user?.name])}
      message={followUpMessages[booking.type]}
    >
      <Button
        variant="secondary"
        label="Open scaffolds"
        onPress={() => navigation.navigate('Job', { jobId: booking.jobId, tab: 'scaffolds' }, { pop: true })}
      />
    </Notice>
  );
}

function SiteCard({ booking, job }: { booking: Booking; job: RecordOf<'jobs'> }): ReactElement {
  const client = useRecord('clients', job.clientId);
  const contactText = job.siteContactPhone
    ? joinParts([job.siteContactName, job.siteContactPhone])
    : joinParts([job.siteContactName, joinParts([client?.name, client?.phone])], '\n');
  return (
    <Card>
      <Stack gap="xs">
        <Inline>
          <Fill>
            <AppText variant="title">{job.siteAddress}</AppText>
          </Fill>
          <StatusTag {...bookingTypes[booking.type]} />
        </Inline>
        <AppText tone="neutral">
          {joinParts([joinParts([job.town, job.postcode], ' '), formatJobReference(job.number)])}
        </AppText>
      </Stack>
      <LabelledText label="The job" text={job.description} />
      <LabelledText label="Note for the gang" text={booking.note} />
      <LabelledText label="Contact" text={contactText} />
    </Card>
  );
}

function GangSection({ booking }: { booking: Booking }): ReactElement {
  const users = useRecordMap('users');
  const gang = compact(booking.gangUserIds.map((id) => users.get(id)));
  return (
    <Section title="Gang" hint={gang.length === 0 ? 'No gang yet.' : undefined}>
      {gang.length > 0 && (
        <RowCard>
          {gang.map(({ id, name, email, role, phone }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={joinParts([email && roleLabels[role], phone])}
              leading={<Avatar name={name} />}
              action={
                phone !== null && (
                  <IconButton
                    icon="phone-outline"
                    label={`Call ${name}`}
                    onPress={() => getDevice().share.openUrl(buildPhoneUrl(phone))}
                  />
                )
              }
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>): ReactElement {
  const { bookingId } = route.params;
  const booking = useRecord('bookings', bookingId);
  const job = useRecord('jobs', booking?.jobId);
  const user = useUser();
  const isOffice = useIsOffice();
  const today = useToday();
  const { isWide } = useLayout();
  const goBack = useGoBack();
  if (!booking || !job) return <MissingRecordScreen label="booking" />;

  const { status } = booking;
  const canReport = isOffice || booking.gangUserIds.includes(user.id);
  const editBooking = (): void => navigation.navigate('BookingForm', { bookingId });
  const menu: MenuItems = [
    canReport && status === 'done' && { label: 'Mark not done', icon: 'undo', onPress: () => reopenBooking(booking) },
    isOffice &&
      status === 'planned' && {
        label: 'Cancel booking',
        icon: 'calendar-remove-outline',
        onPress: () => confirmCancelBooking(booking),
      },
    isOffice && buildDeleteItem('bookings', bookingId, goBack),
  ];

  return (
    <Screen
      title="Booking"
      subtitle={job.siteAddress}
      menu={menu}
      actions={[
        {
          label: 'Open job',
          variant: 'secondary',
          onPress: () => navigation.navigate('Job', { jobId: job.id }, { pop: true }),
        },
        canReport &&
          status === 'planned' && {
            label: 'Mark done',
            icon: 'check',
            onPress: () => markBookingDone(booking, user.id),
          },
        isOffice && status === 'cancelled' && { label: 'Book again', icon: 'calendar-outline', onPress: editBooking },
      ]}
    >
      {status === 'cancelled' && <Notice tone="danger" icon="close-circle" title="This booking is cancelled" />}
      {booking.doneAt !== null && <DoneNotice booking={booking} doneAt={booking.doneAt} />}
      <BookingNotices booking={booking} />
      <PanelColumns>
        <Stack gap="lg">
          <Section
            title={joinParts([formatDay(booking.date, today), booking.arrivalTime])}
            link={isOffice && status !== 'cancelled' && { label: 'Edit', onPress: editBooking }}
          >
            <SiteCard booking={booking} job={job} />
            <SiteContactButtons job={job} />
          </Section>
          {isOffice && <ConsentNotice booking={booking} />}
          {isWide && <GangSection booking={booking} />}
        </Stack>
        <BookingDrawings jobId={job.id} />
      </PanelColumns>
      {!isWide && <GangSection booking={booking} />}
    </Screen>
  );
}
