import { describe, expect, it } from 'vitest';
import { listHireWarnings } from './hireWarnings';

const job = { status: 'live', hireStart: '2027-03-01', offHireDate: null, includedWeeks: 4, weeklyHireRate: 6000 };
const front = { id: 'front', handedOverAt: '2027-03-01T12:00:00Z', struckAt: '2027-03-29T12:00:00Z' };
const rear = { id: 'rear', handedOverAt: '2027-04-19T12:00:00Z', struckAt: null };

function listWarnings(jobValues, history) {
  return listHireWarnings(
    { ...job, ...jobValues },
    { handovers: [], inspections: [], invoices: [], ...history },
    '2027-06-07',
  );
}

describe('a gap between two phases', () => {
  const scaffolds = [front, rear];

  it('reports a second phase that starts after offHireDate', () => {
    expect(listWarnings({ offHireDate: '2027-03-29' }, { scaffolds })).toEqual([
      expect.stringContaining('handed over on 19 Apr 2027 is not being charged'),
    ]);
  });

  it('does not report the second phase of a closed job', () => {
    expect(listWarnings({ offHireDate: '2027-03-29', status: 'closed' }, { scaffolds })).toEqual([]);
  });

  it('reports uninvoiced weeks that overlap the gap', () => {
    expect(listWarnings({}, { scaffolds })).toEqual([
      expect.stringContaining('No scaffold was on hire from 30 Mar to 18 Apr 2027'),
    ]);
  });

  it('does not report a gap that an invoice covers', () => {
    const invoices = [{ hireWeeksFrom: '2027-03-29', hireWeeksTo: '2027-04-18' }];
    expect(listWarnings({}, { scaffolds, invoices })).toEqual([]);
  });

  it('finds no gap while a third scaffold stands', () => {
    expect(listWarnings({}, { scaffolds: [...scaffolds, { ...front, id: 'gable', struckAt: null }] })).toEqual([]);
  });
});

describe('a void handover before hireStart', () => {
  const handover = { scaffoldId: 'rear', signedAt: '2027-03-01T12:00:00Z', voidedAt: '2027-04-19T11:00:00Z' };
  const history = { scaffolds: [rear], handovers: [handover] };

  it('asks whether the scaffold was in use', () => {
    expect(listWarnings({ hireStart: '2027-04-19' }, history)).toEqual([
      expect.stringContaining('The handover of 1 Mar 2027 was voided'),
    ]);
  });

  it('is not reported once hireStart is typed', () => {
    expect(listWarnings({ hireStart: '2027-03-08' }, history)).toEqual([]);
  });

  it('is not reported if it was voided on the day of signing', () => {
    const handovers = [{ ...handover, voidedAt: '2027-03-01T13:00:00Z' }];
    expect(listWarnings({ hireStart: '2027-04-19' }, { ...history, handovers })).toEqual([]);
  });
});

it('reports a scaffold with no handover once the last strike has ended the hire', () => {
  const scaffolds = [front, { ...rear, description: 'Rear', handedOverAt: null }];
  expect(listWarnings({ offHireDate: '2027-03-29' }, { scaffolds })).toEqual([
    expect.stringContaining('“Rear” has no handover'),
  ]);
});
