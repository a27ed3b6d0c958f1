import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatInstant,
  getLondonDate,
  getLondonInstant,
  getLondonTime,
  getWeekStart,
} from './calendar';

describe('London calendar', () => {
  it('agrees with the IANA zone for any instant', () => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Europe/London',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = fc.date({ min: new Date('2003-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(instants, (instant) => {
        expect(`${getLondonDate(instant)} ${getLondonTime(instant)}`).toBe(reference.format(instant));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it.each([
    ['2027-03-28T00:59:00Z', '28 Mar 2027, 00:59'],
    ['2027-03-28T01:00:00Z', '28 Mar 2027, 02:00'],
    ['2027-10-31T00:59:00Z', '31 Oct 2027, 01:59'],
    ['2027-10-31T01:00:00Z', '31 Oct 2027, 01:00'],
  ])('formats %s at a clock change as %s', (instant, expected) => {
    expect(formatInstant(instant)).toBe(expected);
  });

  it('puts 08:00 seven days after 22 March at 07:00 UTC', () => {
    expect(getLondonInstant(addDays('2027-03-22', 7), '08:00').toISOString()).toBe('2027-03-29T07:00:00.000Z');
  });

  it('counts whole days across the clock change', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-19')).toBe(49);
  });

  it.each(['2027-03-08', '2027-03-14'])('starts the week of %s on Monday', (date) => {
    expect(getWeekStart(date)).toBe('2027-03-08');
  });

  it('clamps added months to the end of a shorter month', () => {
    expect(addMonths('2026-11-30', 3)).toBe('2027-02-28');
  });
});
