import { range } from 'lodash-es';
import { expect, test } from 'vitest';
import { addDays } from '../rules/calendar';
import { isSummaryReminder, planReminders } from './reminders';

function buildRow(dueDate, id = 'scaffold') {
  return { scaffold: { id, description: 'Rear elevation' }, job: { siteAddress: 'Mill Lane' }, tag: { dueDate } };
}

function getTimes(rows, now) {
  return planReminders(rows, new Date(now)).map(({ when }) => when.toISOString());
}

test('a reminder names its scaffold and is set for 08:00 on the due day', () => {
  expect(planReminders([buildRow('2027-03-08')], new Date('2027-03-01T10:00Z'))).toEqual([
    {
      id: 'scaffold',
      when: new Date('2027-03-08T08:00Z'),
      title: 'Inspection due today',
      body: 'Mill Lane · Rear elevation',
    },
  ]);
});

test('08:00 seven days after 22 March 2027 is 07:00 UTC', () => {
  expect(getTimes([buildRow(addDays('2027-03-22', 7))], '2027-03-22T10:00Z')).toEqual(['2027-03-29T07:00:00.000Z']);
});

test.each([
  ['2027-03-08T07:59Z', '2027-03-08T08:00:00.000Z'],
  ['2027-03-08T08:00Z', '2027-03-09T08:00:00.000Z'],
])('at %s, a scaffold that is already due is reminded at the next 08:00', (now, expected) => {
  expect(getTimes([buildRow('2027-03-06')], now)).toEqual([expected]);
});

test('a scaffold without a due date has no reminder', () => {
  expect(getTimes([buildRow(null)], '2027-03-08T07:00Z')).toEqual([]);
});

test('a round of 25 scaffolds gives one summary', () => {
  const reminders = planReminders(
    range(25).map((index) => buildRow('2027-03-08', `scaffold-${index}`)),
    new Date('2027-03-01T10:00Z'),
  );
  expect(reminders).toMatchObject([{ title: '25 inspections due', body: 'Mill Lane' }]);
  expect(isSummaryReminder(reminders[0].id)).toBe(true);
});

test('no number of scaffolds exceeds the 64 notifications that iOS keeps', () => {
  const counts = range(1, 200).map((scaffoldCount) => {
    const rows = range(scaffoldCount).map((index) => buildRow(addDays('2027-03-01', index % 8), `scaffold-${index}`));
    return getTimes(rows, '2027-03-01T06:00Z').length;
  });
  expect(Math.max(...counts)).toBeLessThanOrEqual(64);
});
