import { AppText, RowCard, StatusTag, Table, type TableColumn } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { sizes } from '@/theme';
import { joinParts } from '@soleboard/core/rules/text';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { BookingRow, BookingWarning } from './BookingRow';
import { bookingTypes, formatDay, formatGang, getBookingStatus } from './bookingText';

/** One day's or one job's bookings: rows on a phone and a table when wide. */
export function BookingList({
  bookings,
  listedBy,
}: {
  bookings: readonly Booking[];
  listedBy: 'day' | 'job';
}): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const today = useToday();
  const jobs = useRecordMap('jobs');
  const clients = useRecordMap('clients');
  const users = useRecordMap('users');
  if (!isWide) {
    return (
      <RowCard>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} listedBy={listedBy} />
        ))}
      </RowCard>
    );
  }

  const renderSubject = (booking: Booking): ReactElement => {
    const job = jobs.get(booking.jobId);
    const details = joinParts([
      booking.status !== 'planned' && bookingTypes[booking.type].label,
      listedBy === 'day' && job && joinParts([job.postcode, clients.get(job.clientId)?.name]),
    ]);
    return (
      <>
        <AppText variant="strong" numberOfLines={2}>
          {listedBy === 'day' ? job?.siteAddress : formatDay(booking.date, today)}
        </AppText>
        {details !== '' && (
          <AppText variant="small" numberOfLines={1}>
            {details}
          </AppText>
        )}
        <BookingWarning booking={booking} />
      </>
    );
  };
  const timeColumn: TableColumn<Booking> = {
    title: 'Arrive',
    width: sizes.thumbnail,
    render: (booking) => booking.arrivalTime,
  };
  const subjectColumn = { title: listedBy === 'day' ? 'Site' : 'Day', flex: 1.2, render: renderSubject };
  return (
    <Table<Booking>
      items={bookings}
      getKey={(booking) => booking.id}
      onPress={(booking) => navigation.navigate('Booking', { bookingId: booking.id })}
      columns={[
        ...(listedBy === 'day' ? [timeColumn, subjectColumn] : [subjectColumn, timeColumn]),
        { title: 'Gang', render: (booking) => formatGang(booking.gangUserIds, users) },
        ...(isDesk ? [{ title: 'Note', flex: 1.2, render: (booking: Booking) => booking.note }] : []),
        { title: 'Work', width: sizes.fieldColumn, render: (booking) => <StatusTag {...getBookingStatus(booking)} /> },
      ]}
    />
  );
}
