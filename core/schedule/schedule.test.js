import { describe, expect, it } from 'vitest';
import { findClashes, listRecentGangs } from './bookings';
import { findCancellationPeriod } from './cancellationPeriod';

describe('findCancellationPeriod', () => {
  const terms = { cancelUntil: '2027-03-15', voidedAt: null, evidence: { earlyStart: false } };
  const quote = { cancelUntil: '2027-03-10', voidedAt: null, acceptance: { earlyStart: false } };

  it.each([
    ['an accepted quote without terms', [], [quote], { cancelUntil: '2027-03-10', needsConsent: true }],
    ['terms signed after the quote', [terms], [quote], { cancelUntil: '2027-03-15', needsConsent: true }],
    [
      'an early start ticked on the quote',
      [terms],
      [{ ...quote, acceptance: { earlyStart: true } }],
      { needsConsent: false },
    ],
    [
      'an early start ticked on a quote whose period has ended',
      [terms],
      [{ ...quote, cancelUntil: '2027-01-10', acceptance: { earlyStart: true } }],
      { needsConsent: true },
    ],
  ])('handles %s', (_name, hireTerms, quotes, expected) => {
    expect(findCancellationPeriod({ hireTerms, quotes }, '2027-03-05')).toMatchObject(expected);
  });

  it('ignores void terms', () => {
    const hireTerms = [{ ...terms, voidedAt: '2027-03-02T09:00:00.000Z' }];
    expect(findCancellationPeriod({ hireTerms, quotes: [] }, '2027-03-05')).toBeNull();
  });

  it('ends after the last day', () => {
    expect(findCancellationPeriod({ hireTerms: [terms], quotes: [] }, '2027-03-16')).toBeNull();
  });
});

describe('findClashes', () => {
  const booking = {
    id: 'a',
    jobId: 'mill',
    date: '2027-03-08',
    arrivalTime: '07:30',
    gangUserIds: ['danny', 'kyle'],
    status: 'planned',
  };

  it.each([
    ['the same time', {}, 1],
    ['119 minutes later', { arrivalTime: '09:29' }, 1],
    ['120 minutes later', { arrivalTime: '09:30' }, 0],
    ['another day', { date: '2027-03-09' }, 0],
    ['another gang', { gangUserIds: ['tomasz'] }, 0],
    ['the same job', { jobId: 'mill' }, 0],
    ['a cancelled status', { status: 'cancelled' }, 0],
  ])('compares with a booking that has %s', (_name, change, expectedCount) => {
    expect(findClashes(booking, [{ ...booking, id: 'b', jobId: 'chapel', ...change }])).toHaveLength(expectedCount);
  });
});

describe('listRecentGangs', () => {
  it('lists each gang once, newest first, without people who have left', () => {
    const bookings = [
      { createdAt: '2027-03-01', gangUserIds: ['danny', 'kyle'] },
      { createdAt: '2027-03-02', gangUserIds: ['tomasz', 'owen'] },
      { createdAt: '2027-03-03', gangUserIds: ['kyle', 'danny', 'former'] },
    ];
    expect(listRecentGangs(bookings, ['danny', 'kyle', 'tomasz', 'owen'], 4)).toEqual([
      ['kyle', 'danny'],
      ['tomasz', 'owen'],
    ]);
  });
});
