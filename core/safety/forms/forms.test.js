import { describe, expect, test } from 'vitest';
import { buildChecks, createAnswers } from '../../../test/support/safety';
import { SAFETY_KINDS } from '../../records/safety/safetyDoc';
import { listQuestions } from '../questions';
import { findSafetyDocErrors, getOutcome } from '../safetyDoc';
import { DANGEROUS_OCCURRENCES } from '../riddor';
import { safetyForms } from './registry';

const findErrors = (kind, overrides) =>
  findSafetyDocErrors(
    { kind, jobId: 'job', data: createAnswers(kind, { rescuePlan: 'Ring 999', ...overrides }) },
    '2025-03-03',
  );
const findOutcome = (kind, overrides) => getOutcome({ kind, data: createAnswers(kind, overrides) });

describe.each(SAFETY_KINDS)('%s', (kind) => {
  test('accepts complete answers', () => {
    expect(findErrors(kind)).toEqual({});
  });

  test('has no outcome while blank, apart from a defect being open', () => {
    expect(getOutcome({ kind, data: {} })?.label).toBe(kind === 'defect' ? 'Open' : undefined);
  });

  test('uses each question key once', () => {
    const keys = listQuestions(safetyForms[kind]).map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test.each([
  ['an unanswered check', 'safeStart', { checks: {} }, 'checks'],
  [
    'a failed check without a note',
    'safeStart',
    { checks: { ...buildChecks('safeStart'), weather: { ok: false, note: ' ' } } },
    'checks',
  ],
  ['a future date', 'accident', { date: '2025-03-04' }, 'date'],
  ['an option that is not offered', 'safeStart', { weather: 'Fog' }, 'weather'],
  ['a malformed answer', 'toolbox', { people: 'everyone' }, 'people'],
  ['a site hazard without extra controls', 'powra', { siteHazards: ['Overhead lines'] }, 'extraControls'],
  ['a dangerous defect with no action taken', 'defect', { severity: 'Dangerous' }, 'immediateActions'],
  ['a rope examination due after six months', 'loler', { nextDueDate: '2025-09-04' }, 'nextDueDate'],
  ['a blank rescue plan', 'rams', { rescuePlan: ' \n' }, 'rescuePlan'],
])('refuses %s', (_description, kind, overrides, expectedKey) => {
  expect(Object.keys(findErrors(kind, overrides))).toEqual([expectedKey]);
});

test.each([
  ['one "no" under Stop', { checks: buildChecks('powra', { paperwork: 'No permit' }) }],
  ['a high remaining risk', { remainingRisk: 'High' }],
])('a POWRA halts work for %s', (_description, overrides) => {
  expect(findOutcome('powra', overrides).title).toBe('Do not start work');
});

test('changing the topic of a talk keeps the text that the presenter added', () => {
  const { deriveAnswers } = safetyForms.toolbox;
  const previous = { topic: 'Falling objects', ...deriveAnswers({}, { topic: 'Falling objects' }) };
  const { points } = deriveAnswers(previous, {
    topic: 'Manual handling',
    points: `${previous.points}\nMind the conservatory`,
  });
  expect(points).toMatch(/^Backs and shoulders[^]*Mind the conservatory$/);
  expect(points).not.toContain('A fitting dropped');
});

describe('RIDDOR for an event on 3 March', () => {
  const immediateTitle = 'RIDDOR may apply: tell HSE now and report by 13 Mar 2025';

  test.each([
    ['a death', 'accident', { treatment: 'The person died' }, immediateTitle],
    ['a specified injury', 'accident', { specifiedInjuries: ['Amputation'] }, immediateTitle],
    [
      'a passer-by taken to hospital',
      'accident',
      { personStatus: 'Public or visitor', treatment: 'Taken straight to hospital' },
      immediateTitle,
    ],
    ['a collapse that hurt nobody', 'nearMiss', { dangerousOccurrences: [DANGEROUS_OCCURRENCES[0]] }, immediateTitle],
    [
      'more than seven days off',
      'accident',
      { absence: 'More than 7 days' },
      'RIDDOR may apply: report by 18 Mar 2025',
    ],
    ['an unknown absence', 'accident', { absence: 'Not known yet' }, 'RIDDOR depends on the time off'],
    ['four to seven days off', 'accident', { absence: '4 to 7 days' }, 'Keep this record for three years'],
    ['a worker taken to hospital with no time off', 'accident', { treatment: 'Taken straight to hospital' }, undefined],
    [
      'time off entered before the person was changed to a visitor',
      'accident',
      { personStatus: 'Public or visitor', absence: 'More than 7 days' },
      undefined,
    ],
  ])('%s', (_description, kind, overrides, expectedTitle) => {
    expect(findOutcome(kind, overrides)?.title).toBe(expectedTitle);
  });
});
