import type { AppFeature } from '@/navigation/feature';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { BookingsTile } from './BookingsTile';
import { LaterPanel, TodayPanel } from './TodayPanel';

export const scheduleFeature: AppFeature = {
  parentSection: 'Schedule',
  sections: [
    {
      name: 'Schedule',
      icon: 'calendar-outline',
      isTab: true,
      component: createLazyComponent(() => import('./ScheduleScreen'), 'ScheduleScreen'),
    },
  ],
  screens: {
    Booking: {
      path: 'bookings/:bookingId',
      component: createLazyComponent(() => import('./BookingScreen'), 'BookingScreen'),
    },
    BookingForm: {
      path: 'booking-form/:bookingId?',
      roles: OFFICE_ROLES,
      component: createLazyComponent(() => import('./BookingFormScreen'), 'BookingFormScreen'),
    },
  },
  jobTabs: [
    {
      key: 'bookings',
      label: 'Bookings',
      component: createLazyComponent(() => import('./JobBookingsTab'), 'JobBookingsTab'),
    },
  ],
  homeBlocks: [
    { key: 'bookingsToday', slot: 'tile', component: BookingsTile },
    { key: 'today', slot: 'panel', component: TodayPanel },
    { key: 'laterBookings', slot: 'wide', roles: ['lead'], component: LaterPanel },
  ],
};
