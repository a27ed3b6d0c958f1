/** Questions that several kinds ask. */
import type { RecordOf } from '../../records/registry';
import type { CheckItem, Question, QuestionOf } from '../questions';

export const workTypes: Record<RecordOf<'bookings'>['type'], string> = {
  erect: 'Erect',
  alter: 'Alter',
  dismantle: 'Dismantle',
};

/** Present on every scaffolding job, so they start ticked. */
export const CONSTANT_HAZARDS = ['Falls from height', 'Falling materials', 'Manual handling'];

export const SITE_HAZARDS = [
  ...CONSTANT_HAZARDS,
  'The public',
  'Traffic and plant',
  'Other trades',
  'Overhead lines',
  'Fragile roof',
  'Poor ground',
  'Wind, rain or ice',
  'Slips and trips',
  'Dust and noise',
  'Asbestos',
  'Poor light',
];

export const dateQuestion: QuestionOf<'date'> = {
  key: 'date',
  type: 'date',
  label: 'Date',
  requiredMessage: 'Choose the date.',
};
export const timeQuestion: Question = { key: 'time', type: 'time', label: 'Time', requiredMessage: 'Choose the time.' };
export const photosQuestion: Question = { key: 'photoKeys', type: 'photos', label: 'Photos' };

export const gangQuestion: QuestionOf<'people'> = {
  key: 'people',
  type: 'people',
  label: 'The gang',
  requiredMessage: 'Tick who is in the gang.',
};

export const workTypeQuestion: Question = {
  key: 'workType',
  type: 'choice',
  label: 'Type of work',
  options: [...Object.values(workTypes), 'Inspect'],
  requiredMessage: 'Choose the type of work.',
};

/** The Safe Start and the POWRA each add their own wording to these three. */
export const taskQuestionBase = { key: 'task', type: 'text', lineCount: 2 } as const;
export const hazardsQuestionBase = { key: 'siteHazards', type: 'ticks', options: SITE_HAZARDS } as const;
export const yesNoChecklistBase = {
  key: 'checks',
  type: 'checklist',
  label: 'Checks',
  verdicts: ['Yes', 'No'],
} as const;

export function formatCheckLabels(items: readonly CheckItem[]): string {
  return items.map((item) => item.label).join('; ');
}

export function formatNoAnswers(items: readonly CheckItem[]): string {
  return `Answered no: ${formatCheckLabels(items)}.`;
}
