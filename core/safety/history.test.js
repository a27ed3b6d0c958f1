import { expect, test } from 'vitest';
import { createAnswers } from '../../test/support/safety';
import { findCurrentDoc } from './history';

const TODAY = '2025-03-03';
const createInstant = (time) => `${TODAY}T${time}:00.000Z`;

function createDoc(kind, signedTime, answers) {
  return { kind, data: createAnswers(kind, answers), signedAt: createInstant(signedTime), voidedAt: null };
}

const pass = createDoc('powra', '07:35', { time: '07:30' });
const stop = createDoc('powra', '10:05', { time: '10:00', remainingRisk: 'High' });
const laterPass = createDoc('powra', '11:05', { time: '11:00' });
const lateStop = { ...stop, signedAt: createInstant('11:30') };
const draft = { ...laterPass, signedAt: null };
const voidedAt = createInstant('12:00');

test.each([
  ['a stop, then a pass', [laterPass, stop], laterPass],
  ['a stop, then an older pass signed late', [stop, { ...pass, signedAt: createInstant('10:30') }], stop],
  ['a pass, then an older stop signed late', [laterPass, lateStop], lateStop],
  ['a stop, then a draft', [draft, stop], stop],
  ['a stop, then a voided pass', [{ ...laterPass, voidedAt }, stop], stop],
  ['a pass, then a voided stop', [{ ...stop, voidedAt }, pass], undefined],
  ['a pass, a voided stop, then a draft', [draft, { ...stop, voidedAt }, pass], draft],
])('the current POWRA after %s', (_description, safetyDocs, expected) => {
  expect(findCurrentDoc(safetyDocs, 'powra', TODAY)).toBe(expected);
});

test('the current RAMS is the last signed, whatever its start date', () => {
  const revision = createDoc('rams', '09:00', { date: '2025-03-01' });
  expect(findCurrentDoc([createDoc('rams', '08:00'), revision], 'rams', TODAY)).toBe(revision);
});
