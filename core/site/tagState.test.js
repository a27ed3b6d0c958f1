import { describe, expect, test } from 'vitest';
import { deriveTag, sortByUrgency } from './tagState';

const HANDED_OVER_AT = '2027-03-01T10:00:00.000Z';
const getInstant = (day, time = '09:00') => `2027-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;
const buildInspection = (day, result, values) => ({ date: getInstant(day), result, ...values });
const buildAlterBooking = (values) => ({
  id: 'booking',
  type: 'alter',
  status: 'planned',
  date: '2027-03-03',
  ...values,
});

/** Derives the tag on `day` of March 2027, for a scaffold handed over on the 1st. */
function deriveOnDay(day, { scaffold, ...history } = {}) {
  return deriveTag(
    {
      scaffold: { handedOverAt: HANDED_OVER_AT, plannedAlterations: [], ...scaffold },
      handovers: [],
      inspections: [],
      alterations: [],
      bookings: [],
      ...history,
    },
    getInstant(day).slice(0, 10),
  );
}

describe('the seven-day clock', () => {
  test.each([
    [7, { state: 'handedOver', isDue: false, overdueDayCount: 0 }],
    [8, { state: 'handedOver', isDue: true, overdueDayCount: 0 }],
    [9, { state: 'overdue', isDue: true, overdueDayCount: 1 }],
  ])('after a handover on 1 March, on %i March', (day, expected) => {
    expect(deriveOnDay(day)).toMatchObject({ ...expected, dueDate: '2027-03-08' });
  });

  test('a safe inspection restarts it', () => {
    const tag = deriveOnDay(10, { inspections: [buildInspection(8, 'safe')] });
    expect(tag).toMatchObject({ state: 'safe', dueDate: '2027-03-15' });
  });

  test('it counts London dates in summer time', () => {
    const tag = deriveOnDay(31, { inspections: [{ date: getInstant(29, '23:30'), result: 'safe' }] });
    expect(tag.dueDate).toBe('2027-04-06');
  });

  test('it runs from the prior inspection of a scaffold that was already standing', () => {
    const tag = deriveOnDay(20, { scaffold: { priorInspectionDate: '2027-03-18' } });
    expect(tag).toMatchObject({ state: 'safe', dueDate: '2027-03-25' });
  });

  test('a second handover certificate does not restart it', () => {
    const handovers = [{ signedAt: HANDED_OVER_AT }, { signedAt: getInstant(10) }];
    expect(deriveOnDay(10, { handovers }).state).toBe('overdue');
  });

  test('a safe inspection does not make an unfinished scaffold usable', () => {
    const tag = deriveOnDay(2, { scaffold: { handedOverAt: null }, inspections: [buildInspection(2, 'safe')] });
    expect(tag).toMatchObject({ state: 'building', isDue: false });
  });

  test('voiding the only certificate withdraws the handover', () => {
    const handovers = [{ signedAt: HANDED_OVER_AT, voidedAt: getInstant(2) }];
    expect(deriveOnDay(2, { handovers }).state).toBe('building');
  });
});

describe('an unsafe scaffold', () => {
  const unsafe = buildInspection(4, 'unsafe');
  const voidedAt = getInstant(6);

  test.each([
    ['an earlier safe report that syncs later', [unsafe, buildInspection(3, 'safe')]],
    ['a safe report at the same instant', [unsafe, buildInspection(4, 'safe')]],
    ['voiding the report', [buildInspection(3, 'safe'), { ...unsafe, voidedAt }]],
    ['a later safe report that is void', [unsafe, buildInspection(5, 'safe', { voidedAt })]],
  ])('is not cleared by %s', (_name, inspections) => {
    expect(deriveOnDay(6, { inspections }).state).toBe('unsafe');
    expect(deriveOnDay(6, { inspections: [...inspections].reverse() }).state).toBe('unsafe');
  });

  test('is not cleared by a later handover or prior inspection date', () => {
    const scaffold = { handedOverAt: getInstant(5), priorInspectionDate: '2027-03-06' };
    expect(deriveOnDay(6, { scaffold, inspections: [unsafe] }).state).toBe('unsafe');
  });

  test('is cleared by a later safe inspection', () => {
    expect(deriveOnDay(6, { inspections: [buildInspection(5, 'safe'), unsafe] }).state).toBe('safe');
  });

  test('can be one that was taken out of use without a report', () => {
    const alterations = [{ kind: 'unsafe', date: getInstant(4) }];
    expect(deriveOnDay(4, { alterations, inspections: [buildInspection(3, 'safe')] }).state).toBe('unsafe');
  });

  test('is no longer due once struck', () => {
    const tag = deriveOnDay(20, { scaffold: { struckAt: getInstant(5) }, inspections: [unsafe] });
    expect(tag).toMatchObject({ state: 'struck', isDue: false });
  });

  test('is listed before one that is long overdue', () => {
    const tags = [
      deriveOnDay(20, { scaffold: { handedOverAt: null } }),
      deriveOnDay(20),
      deriveOnDay(20, { inspections: [buildInspection(20, 'unsafe')] }),
    ];
    const sorted = sortByUrgency(tags.map((tag) => ({ tag })));
    expect(sorted.map(({ tag }) => tag.state)).toEqual(['unsafe', 'overdue', 'building']);
  });
});

describe('an alteration', () => {
  const alterations = [{ kind: 'alteration', date: getInstant(3, '12:00') }];

  test('makes an inspection due at once', () => {
    expect(deriveOnDay(3, { alterations })).toMatchObject({ state: 'altered', dueDate: '2027-03-03', isDue: true });
  });

  test('is not cleared by an inspection earlier that day', () => {
    expect(deriveOnDay(3, { alterations, inspections: [buildInspection(3, 'safe')] }).state).toBe('altered');
  });

  test('is cleared by a later inspection', () => {
    expect(deriveOnDay(4, { alterations, inspections: [buildInspection(4, 'safe')] }).state).toBe('safe');
  });

  test('counts on a device whose date is behind', () => {
    expect(deriveOnDay(2, { alterations })).toMatchObject({ state: 'altered', isDue: true });
  });

  test.each([
    ['planned for today', 3, {}, 'handedOver'],
    ['marked done', 3, { status: 'done', doneAt: getInstant(3, '13:00') }, 'altered'],
    ['whose day has passed', 4, {}, 'altered'],
    ['that was cancelled', 4, { status: 'cancelled' }, 'handedOver'],
    ['of another type', 4, { type: 'erect' }, 'handedOver'],
    ['from before the handover', 4, { date: '2027-02-26' }, 'handedOver'],
  ])('a booking %s', (_name, day, values, expectedState) => {
    expect(deriveOnDay(day, { bookings: [buildAlterBooking(values)] }).state).toBe(expectedState);
  });

  test('a planned booking brings the due date forward to the next day', () => {
    expect(deriveOnDay(2, { bookings: [buildAlterBooking()] })).toMatchObject({ dueDate: '2027-03-04', isDue: false });
  });

  test('a booking that the reader cannot see counts through the copy on the scaffold', () => {
    const plannedAlterations = [{ id: 'booking', date: '2027-03-03' }];
    expect(deriveOnDay(4, { scaffold: { plannedAlterations } }).state).toBe('altered');
  });

  test('a booking that was never marked done is not cleared by an inspection on its day', () => {
    const inspections = [{ date: getInstant(3, '15:00'), result: 'safe' }];
    expect(deriveOnDay(4, { bookings: [buildAlterBooking()], inspections }).state).toBe('altered');
  });

  test('is not cleared by entering a later handover or inspection date', () => {
    const scaffold = { handedOverAt: getInstant(4), priorInspectionDate: '2027-03-04' };
    expect(deriveOnDay(4, { scaffold, alterations }).state).toBe('altered');
  });

  test('made during the build is covered by the first certificate', () => {
    const history = { scaffold: { handedOverAt: null }, handovers: [{ signedAt: getInstant(4) }], alterations };
    expect(deriveOnDay(4, history).state).toBe('handedOver');
  });

  test('made after the handover is not cleared by another certificate', () => {
    expect(deriveOnDay(4, { handovers: [{ signedAt: getInstant(4) }], alterations }).state).toBe('altered');
  });
});

describe('a void alteration', () => {
  const buildVoidAlteration = (kind) => ({ kind, date: getInstant(4), voidedAt: getInstant(5) });

  test.each([
    ['alteration', 'altered'],
    ['weather', 'altered'],
    ['incident', 'altered'],
    ['unsafe', 'unsafe'],
  ])('of kind %s leaves the tag %s', (kind, expected) => {
    expect(deriveOnDay(5, { alterations: [buildVoidAlteration(kind)] })).toMatchObject({
      state: expected,
      isDue: true,
    });
  });

  test('is cleared by a later inspection', () => {
    const history = { alterations: [buildVoidAlteration('unsafe')], inspections: [buildInspection(6, 'safe')] };
    expect(deriveOnDay(6, history).state).toBe('safe');
  });

  test('does not hide an earlier alteration that stands', () => {
    const alterations = [{ kind: 'incident', date: getInstant(3) }, buildVoidAlteration('weather')];
    expect(deriveOnDay(5, { alterations }).trigger.kind).toBe('incident');
  });
});

describe('a certificate that replaces a void one', () => {
  const history = {
    scaffold: { handedOverAt: getInstant(20) },
    handovers: [{ signedAt: HANDED_OVER_AT, voidedAt: getInstant(20) }, { signedAt: getInstant(20) }],
  };

  test('does not restart the clock', () => {
    expect(deriveOnDay(20, history)).toMatchObject({ state: 'overdue', dueDate: '2027-03-08' });
  });

  test('does not clear damage', () => {
    const inspections = [buildInspection(18, 'safe')];
    const alterations = [{ kind: 'incident', date: getInstant(19) }];
    expect(deriveOnDay(20, { ...history, inspections, alterations }).state).toBe('altered');
  });
});

test('a scaffold entered as standing is not handed over once its only certificate is void', () => {
  expect(deriveOnDay(3, { handovers: [{ signedAt: getInstant(2), voidedAt: getInstant(3) }] }).state).toBe('building');
});

test.each([
  ['dismantle', 'altered'],
  ['erect', 'handedOver'],
])('after a booking to %s, what still stands is %s', (type, state) => {
  expect(deriveOnDay(4, { bookings: [buildAlterBooking({ type })] }).state).toBe(state);
});

test('a scaffold entered as standing still becomes overdue while its only certificate is void', () => {
  expect(deriveOnDay(9, { handovers: [{ signedAt: getInstant(2), voidedAt: getInstant(3) }] }).state).toBe('overdue');
});
