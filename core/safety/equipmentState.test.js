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
  ['a pass after a failure', [laterPass, failure], 'inDate'],
  [
    'a pass after an arrested fall',
    [createDoc('harness', '2025-03-05', { arrestedFall: 'Yes' }), laterPass],
    'quarantined',
  ],
  ['a pass while a defect is open', [createDoc('defect', '2025-03-05'), laterPass], 'quarantined'],
  ['a closed defect', [pass, createDoc('defect', '2025-03-05', {}, { followUp: {} })], 'inDate'],
])('status with %s', (_description, safetyDocs, expected) => {
  expect(getEquipmentState(harness, safetyDocs, '2025-03-10').status).toBe(expected);
});

test('a repair deadline brings the next examination forward', () => {
  const answers = {
    checks: buildChecks('loler', { wear: 'Fraying' }),
    danger: 'Not yet, if repaired in time',
    repairByDate: '2025-04-01',
    remedy: 'Cut back',
  };
  const state = getEquipmentState(
    { type: 'rope', retiredOn: null },
    [createDoc('loler', '2025-03-03', answers)],
    '2025-04-02',
  );
  expect(state).toMatchObject({ status: 'overdue', nextDueDate: '2025-04-01' });
});
