import { expect, test } from 'vitest';
import { buildChecks, createAnswers } from '../../test/support/safety';
import { getEquipmentState } from './equipmentState';

const harness = { type: 'harness', retiredOn: null };
const cutWebbing = { checks: buildChecks('harness', { webbing: 'Cut' }) };
const VOIDED_AT = '2025-03-09T09:00:00.000Z';

function createDoc(kind, date, answers, fields) {
  return {
    kind,
    data: createAnswers(kind, { date, ...answers }),
    signedAt: `${date}T12:00:00.000Z`,
    signatures: [{ name: 'Jo Reid', imageKey: 'signature' }],
    voidedAt: null,
    followUp: null,
    ...fields,
  };
}

const pass = createDoc('harness', '2025-03-03');
const failure = createDoc('harness', '2025-03-05', cutWebbing);
const laterPass = createDoc('harness', '2025-03-07');
const voidedDefect = createDoc('defect', '2025-03-05', {}, { voidedAt: VOIDED_AT });

test.each([
  ['2025-05-19', 'inDate'],
  ['2025-05-20', 'dueSoon'],
  ['2025-06-03', 'dueSoon'],
  ['2025-06-04', 'overdue'],
])('on %s a harness passed on 3 March is %s', (today, expected) => {
  expect(getEquipmentState(harness, [pass], today)).toEqual({
    status: expected,
    lastCheckDate: '2025-03-03',
    nextDueDate: '2025-06-03',
  });
});

test.each([
  ['no checks', [], 'unchecked'],
  ['an unsigned pass', [{ ...pass, signedAt: null }], 'unchecked'],
  ['a voided pass', [{ ...pass, voidedAt: VOIDED_AT }], 'unchecked'],
  ['a paper check with no answers', [{ ...pass, data: {} }], 'unchecked'],
  [
    'a paper pass dated after its signing',
    [{ ...pass, signatures: [{ name: 'Jo Reid', imageKey: null }], signedAt: '2025-03-02T12:00:00.000Z' }],
    'unchecked',
  ],
  ['a failure after a pass', [failure, pass], 'quarantined'],
  ['a voided failure', [pass, { ...failure, voidedAt: VOIDED_AT }], 'quarantined'],
  [
    'a failure, then an older pass signed late',
    [failure, { ...pass, signedAt: '2025-03-08T09:00:00.000Z' }],
    'quarantined',
  ],
  [
    'a failure, then a pass from earlier that day signed late',
    [failure, createDoc('harness', '2025-03-05', { time: '07:30' }, { signedAt: '2025-03-05T16:00:00.000Z' })],
    'quarantined',
  ],
  [
    'a failure, then a pass begun in the same minute',
    [failure, createDoc('harness', '2025-03-05', { time: '12:00' }, { signedAt: '2025-03-05T12:04:00.000Z' })],
    'inDate',
  ],
  [
    'a failure, then a pass with no time signed later that day',
    [failure, createDoc('harness', '2025-03-05', { time: undefined }, { signedAt: '2025-03-05T16:00:00.000Z' })],
    'inDate',
  ],
  ['a pass after a failure', [laterPass, failure], 'inDate'],
  [
    'a pass after an arrested fall',
    [createDoc('harness', '2025-03-05', { arrestedFall: 'Yes' }), laterPass],
    'quarantined',
  ],
  ['a pass while a defect is open', [createDoc('defect', '2025-03-05'), laterPass], 'quarantined'],
  ['a closed defect', [pass, createDoc('defect', '2025-03-05', {}, { followUp: {} })], 'inDate'],
  ['a defect voided while open', [pass, voidedDefect], 'quarantined'],
  ['a defect voided after its close-out', [pass, { ...voidedDefect, followUp: {} }], 'inDate'],
  ['a pass after a voided defect', [voidedDefect, laterPass], 'inDate'],
])('status with %s', (_description, safetyDocs, expected) => {
  expect(getEquipmentState(harness, safetyDocs, '2025-03-10').status).toBe(expected);
});

const rope = { type: 'rope', retiredOn: null };
const repairNeeded = {
  checks: buildChecks('loler', { wear: 'Fraying' }),
  danger: 'Not yet, if repaired in time',
  repairByDate: '2025-04-01',
  remedy: 'Cut back',
};

test('a repair deadline brings the next examination forward', () => {
  const state = getEquipmentState(rope, [createDoc('loler', '2025-03-03', repairNeeded)], '2025-04-02');
  expect(state).toMatchObject({ status: 'overdue', nextDueDate: '2025-04-01' });
});

test('a repair deadline still applies after its examination is voided', () => {
  const examinations = [
    createDoc('loler', '2025-03-03'),
    createDoc('loler', '2025-03-05', repairNeeded, { voidedAt: VOIDED_AT }),
  ];
  expect(getEquipmentState(rope, examinations, '2025-04-02').status).toBe('overdue');
});
