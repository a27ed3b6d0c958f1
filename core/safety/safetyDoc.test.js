import { describe, expect, test } from 'vitest';
import { createAnswers } from '../../test/support/safety';
import { SAFETY_KINDS } from '../records/safety/safetyDoc';
import { getSafetyStatus, listOutcomes } from './safetyDoc';

function buildPaperRecord(kind, data, values) {
  const signatures = [{ userId: null, name: 'Kyle Brennan', imageKey: null }];
  return { kind, data, jobId: 'job', signatures, signedAt: '2025-03-03T09:00:00.000Z', ...values };
}

const listLabels = (safetyDoc) => listOutcomes(safetyDoc).map(({ label }) => label);

describe('a document recorded as signed on paper', () => {
  test.each(SAFETY_KINDS)('is incomplete if it is a %s with no answers', (kind) => {
    expect(listLabels(buildPaperRecord(kind, {}))).toContain('Incomplete');
  });

  test.each([
    ['every answer', {}, {}, 'Safe to start'],
    ['a missing answer', { task: '' }, {}, 'Incomplete'],
    ['no job', {}, { jobId: null }, 'Incomplete'],
    ['a date after its signing', { date: '2025-03-04' }, {}, 'Incomplete'],
  ])('has the matching status for a POWRA with %s', (_description, answers, values, expected) => {
    expect(getSafetyStatus(buildPaperRecord('powra', createAnswers('powra', answers), values)).label).toBe(expected);
  });

  test('shows a warning ahead of being incomplete', () => {
    expect(listLabels(buildPaperRecord('powra', { remainingRisk: 'High' }))).toEqual(['Work stopped', 'Incomplete']);
  });
});
