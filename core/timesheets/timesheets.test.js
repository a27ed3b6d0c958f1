import { describe, expect, it } from 'vitest';
import { timesheetDefinition } from '../records/timesheets/timesheet';
import { countDaysWorked, parseHours, suggestEntries } from './hours';
import { buildJobHoursCsv, buildWeeklyTotalsCsv } from './payroll';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';
const createEntry = (hours, date = MONDAY, jobId = null) => ({ date, hours, jobId });

describe('parseHours', () => {
  it.each([
    ['8', 8],
    [' 7.5 ', 7.5],
    ['7,5', 7.5],
    ['7:30', 7.5],
    ['7h45', 7.75],
    ['7:20', 7.33],
    ['8 hrs', 8],
    ['.5', 0.5],
  ])('reads %j as %d', (text, expected) => expect(parseHours(text)).toBe(expected));

  it.each(['', '-1', '7:75', '7:5', '8-4', '1e1', 'eight'])('rejects %j', (text) =>
    expect(parseHours(text)).toBeNull(),
  );
});

describe('the timesheet schema', () => {
  const findError = (values) =>
    timesheetDefinition.input.safeParse({ userId: crypto.randomUUID(), weekStart: MONDAY, ...values }).error?.issues[0]
      .message;

  it('accepts exactly 24 hours whose floating-point sum is above 24', () => {
    const hours = [0.1, 16.1, 7.8];
    expect(hours[0] + hours[1] + hours[2]).toBeGreaterThan(24);
    expect(findError({ days: hours.map((value) => createEntry(value)) })).toBeUndefined();
  });

  it.each([
    ['a week that starts on a Tuesday', { weekStart: TUESDAY }, /Monday/],
    ['a day in another week', { days: [createEntry(8, '2027-03-08')] }, /this timesheet’s week/],
    ['a malformed week', { weekStart: 'soon' }, /Choose a date/],
    ['a malformed day', { days: [createEntry(8, '2027-13-45')] }, /Choose a date/],
  ])('rejects %s', (_name, values, expected) => expect(findError(values)).toMatch(expected));
});

it('counts a day once across jobs, and not at all for zero hours', () => {
  expect(countDaysWorked([createEntry(4), createEntry(4, MONDAY, 'a'), createEntry(0, TUESDAY)])).toBe(1);
});

describe('suggestEntries', () => {
  it('shares eight hours between the distinct jobs of a day', () => {
    const bookings = ['a', 'b', 'c', 'a'].map((jobId) => ({ date: MONDAY, jobId }));
    expect(suggestEntries(bookings, [], MONDAY).map(({ hours }) => hours)).toEqual([2.75, 2.75, 2.5]);
  });

  it('skips a day that was entered as zero', () => {
    expect(suggestEntries([{ date: MONDAY, jobId: 'a' }], [createEntry(0)], MONDAY)).toEqual([]);
  });

  it('skips a future day', () => {
    expect(suggestEntries([{ date: TUESDAY, jobId: 'a' }], [], MONDAY)).toEqual([]);
  });
});

describe('payroll CSV', () => {
  const timesheet = {
    weekStart: MONDAY,
    workerName: '=Kyle',
    days: [createEntry(7.5, MONDAY, 'a'), createEntry(1, MONDAY), createEntry(8, TUESDAY, 'a')],
    jobNames: { a: 'Mill Lane' },
    status: 'signed',
    signerName: 'Danny',
    note: '',
  };
  const readRows = (csv) => csv.trim().split('\r\n').slice(1);

  it('totals each day and the week, and keeps a name as text', () => {
    expect(readRows(buildWeeklyTotalsCsv([timesheet]))).toEqual([
      "01/03/2027,'=Kyle,8.5,8,0,0,0,0,0,16.5,2,Signed off,Danny,",
    ]);
  });

  it('names the job of each entry', () => {
    expect(readRows(buildJobHoursCsv([timesheet]))[0]).toBe("01/03/2027,'=Kyle,Mill Lane,7.5,Signed off");
  });

  it('omits a voided timesheet', () => {
    expect(readRows(buildWeeklyTotalsCsv([{ ...timesheet, voidedAt: '2027-03-08T09:00:00.000Z' }]))).toEqual([]);
  });
});
