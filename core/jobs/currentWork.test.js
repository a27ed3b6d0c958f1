import { describe, expect, it } from 'vitest';
import { createCurrentWorkFilter } from './currentWork';

const TODAY = '2027-03-10';
/** A job that was on hire for six weeks, four of them included. The other two are invoiced, and all is paid. */
const FINISHED_JOB = {
  jobs: {
    id: 'job',
    status: 'closed',
    hireStart: '2027-01-04',
    offHireDate: '2027-02-15',
    includedWeeks: 4,
    weeklyHireRate: 5000,
  },
  scaffolds: { jobId: 'job', struckAt: '2027-02-16T10:00:00.000Z' },
  bookings: { jobId: 'job', status: 'done', date: '2027-02-16' },
  quotes: { jobId: 'job', status: 'accepted', voidedAt: null, invoiceId: 'invoice' },
  invoices: { id: 'invoice', jobId: 'job', status: 'paid', hireWeeksFrom: '2027-02-01', hireWeeksTo: '2027-02-14' },
  payments: { invoiceId: 'invoice' },
};

/** Returns the collections whose record is current work after `changes` are merged into the finished job. */
function listCurrentCollections(changes) {
  const getRecord = (collection) => ({ ...FINISHED_JOB[collection], ...changes[collection] });
  const isCurrent = createCurrentWorkFilter((collection) => [getRecord(collection)], TODAY);
  return Object.keys(FINISHED_JOB).filter((collection) => isCurrent(collection, getRecord(collection)));
}

it('keeps no record of a finished job', () => {
  expect(listCurrentCollections({})).toEqual([]);
});

describe('keeps every record of a job with', () => {
  it.each([
    ['a status other than closed', { jobs: { status: 'struck' } }],
    ['a standing scaffold', { scaffolds: { struckAt: null } }],
    ['a past booking that is still planned', { bookings: { status: 'planned' } }],
    ['a booking done today', { bookings: { date: TODAY } }],
    ['an accepted quote that is not invoiced', { quotes: { invoiceId: null } }],
    ['a part-paid invoice', { invoices: { status: 'part' } }],
    ['a week of hire that is not invoiced', { invoices: { hireWeeksTo: '2027-02-07' } }],
    ['included weeks that will run out', { jobs: { offHireDate: null, includedWeeks: 20 } }],
    ['a future off-hire date', { jobs: { offHireDate: '2027-09-01', includedWeeks: 20 } }],
  ])('%s', (_name, changes) => {
    expect(listCurrentCollections(changes)).toEqual(Object.keys(FINISHED_JOB));
  });
});

it('keeps a record that belongs to no job', () => {
  const isCurrent = createCurrentWorkFilter(() => [], TODAY);
  expect([isCurrent('clients', { id: 'client' }), isCurrent('safetyDocs', { jobId: null })]).toEqual([true, true]);
});
