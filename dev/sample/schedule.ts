import type { BookingType } from '@soleboard/core/records/schedule/booking';
import { addDays, getLondonInstant, HOUR_MS } from '@soleboard/core/rules/calendar';
import { findCancellationPeriod } from '@soleboard/core/schedule/cancellationPeriod';
import { filter } from 'lodash-es';
import type { SampleStep } from './context';
import type { SampleJobs } from './jobs';
import { leadLogin, secondLeadLogin } from './logins';
import { labourerNames } from './staff';

const WORK_DURATION_MS = 2 * HOUR_MS;

const gangs = {
  danny: [leadLogin.name, ...labourerNames.slice(0, 2)],
  tomasz: [secondLeadLogin.name, ...labourerNames.slice(2)],
};

interface SampleBooking {
  job: keyof SampleJobs;
  /** Days from today. A booking in the past is marked done. */
  dayOffset: number;
  arrivalTime: string;
  type: BookingType;
  gang: keyof typeof gangs;
  note?: string;
}

const bookings: SampleBooking[] = [
  { job: 'chapelRow', dayOffset: -70, arrivalTime: '07:30', type: 'erect', gang: 'danny' },
  { job: 'cornExchange', dayOffset: -70, arrivalTime: '07:00', type: 'erect', gang: 'tomasz' },
  { job: 'millLane', dayOffset: -21, arrivalTime: '07:30', type: 'erect', gang: 'tomasz' },
  { job: 'parkView', dayOffset: -14, arrivalTime: '08:00', type: 'erect', gang: 'danny' },
  { job: 'parkView', dayOffset: -1, arrivalTime: '13:00', type: 'alter', gang: 'danny', note: 'Drop the hop-ups.' },
  {
    job: 'albionTerrace',
    dayOffset: 0,
    arrivalTime: '07:30',
    type: 'erect',
    gang: 'danny',
    note: 'Park the wagon on Back Albion Terrace. Mind the bay window.',
  },
  { job: 'millLane', dayOffset: 0, arrivalTime: '11:00', type: 'alter', gang: 'tomasz', note: 'Raise to third lift.' },
  { job: 'chapelRow', dayOffset: 0, arrivalTime: '14:00', type: 'dismantle', gang: 'danny' },
  { job: 'cornExchange', dayOffset: 3, arrivalTime: '07:00', type: 'alter', gang: 'tomasz', note: 'Out by 10:00.' },
  { job: 'parkView', dayOffset: 5, arrivalTime: '08:00', type: 'dismantle', gang: 'danny' },
  { job: 'millLane', dayOffset: 7, arrivalTime: '07:30', type: 'alter', gang: 'tomasz', note: 'Gable lifts.' },
  { job: 'albionTerrace', dayOffset: 42, arrivalTime: '08:00', type: 'dismantle', gang: 'danny' },
];

const addBookings: SampleStep = async ({ owner, jobs, today }) => {
  const userIds = new Map((await owner.listRecords('users')).map((user) => [user.name, user.id]));
  const hireTerms = await owner.listRecords('hireTerms');
  const quotes = await owner.listRecords('quotes');
  for (const { job, dayOffset, gang, ...values } of bookings) {
    const date = addDays(today, dayOffset);
    const jobId = jobs[job].id;
    const period = findCancellationPeriod(
      { hireTerms: filter(hireTerms, { jobId }), quotes: filter(quotes, { jobId }) },
      date,
    );
    const booking = await owner.createRecord('bookings', {
      ...values,
      date,
      jobId,
      gangUserIds: gangs[gang].map((name) => userIds.get(name)),
      ...(period?.needsConsent && { earlyStartConsent: true, earlyStartMethod: 'message' }),
    });
    if (dayOffset >= 0) continue;
    const doneAt = new Date(getLondonInstant(date, values.arrivalTime).getTime() + WORK_DURATION_MS);
    await owner.runAction('bookings', booking.id, 'done', { doneAt });
  }
};

export const scheduleSteps: SampleStep[] = [addBookings];
