import { getAnswer } from '../answers';
import type { SafetyForm } from '../questions';
import { dateQuestion, photosQuestion, timeQuestion } from './common';

export const REGISTERED_CATEGORY = 'Harness or lifting gear';
const DANGEROUS = 'Dangerous';

export const defectForm: SafetyForm = {
  name: 'Defect',
  title: 'Defect report',
  referencePrefix: 'DEF',
  jobRule: 'optional',
  declaration: 'I found this defect as described and took the action recorded here.',
  capacities: ['Reported by', 'Seen by'],
  steps: [
    {
      name: 'Fault',
      heading: 'The fault',
      questions: [
        {
          key: 'category',
          type: 'choice',
          label: 'What is defective',
          options: [
            'A standing scaffold',
            'Tube, boards or fittings',
            'Ladder',
            REGISTERED_CATEGORY,
            'Tool',
            'Vehicle',
            'Something else',
          ],
          requiredMessage: 'Choose what is defective.',
        },
        {
          key: 'location',
          type: 'text',
          label: 'Which one, and where',
          placeholder: '4 m ladder, rear elevation',
          requiredMessage: 'Say which one it is and where.',
        },
        dateQuestion,
        timeQuestion,
        {
          key: 'description',
          type: 'text',
          label: 'What is wrong',
          lineCount: 3,
          requiredMessage: 'Describe the fault.',
        },
        {
          key: 'item',
          type: 'equipment',
          label: 'Item on the register',
          hint: 'It stays in quarantine until this defect is closed out.',
          isAsked: (answers) => answers.category === REGISTERED_CATEGORY,
        },
        photosQuestion,
      ],
    },
    {
      name: 'Action',
      heading: 'Making it safe',
      hint: 'A defect report does not change a scaffold’s tag. If a scaffold is unsafe, close it and have it inspected.',
      questions: [
        {
          key: 'severity',
          type: 'choice',
          label: 'How serious',
          options: ['Minor', 'Needs repair soon', DANGEROUS],
          requiredMessage: 'Choose how serious it is.',
        },
        { key: 'repair', type: 'text', label: 'Repair needed', lineCount: 2 },
        {
          key: 'immediateActions',
          type: 'ticks',
          label: 'Done straight away',
          options: [
            'Taken out of use',
            'Tagged and quarantined',
            'Area closed off',
            'Site manager told',
            'Office told',
          ],
          findError: (answers) =>
            answers.severity === DANGEROUS && getAnswer(answers, 'immediateActions', 'ticks').length === 0
              ? 'A dangerous defect needs action now. Tick what you have done.'
              : null,
        },
      ],
    },
  ],
  followUp: {
    heading: 'Close-out',
    actionLabel: 'Close out',
    doneLabel: 'Closed out',
    questions: [
      {
        key: 'resolution',
        type: 'choice',
        label: 'How it was dealt with',
        options: ['Repaired', 'Replaced', 'Scrapped', 'No fault found'],
        requiredMessage: 'Choose how it was dealt with.',
      },
      { ...dateQuestion, label: 'Date done' },
      { key: 'note', type: 'text', label: 'What was done', lineCount: 2, requiredMessage: 'Say what was done.' },
      photosQuestion,
    ],
  },
  getSummary: (answers) => getAnswer(answers, 'description', 'text'),
  getOutcome: (answers) =>
    answers.severity === DANGEROUS
      ? {
          tone: 'danger',
          label: 'Open',
          title: 'Dangerous defect: do not use',
          detail: 'Keep it out of use until this report is closed out.',
        }
      : { tone: 'warning', label: 'Open', title: 'Open until it is closed out' },
};

/** True if a defect's close-out `resolution` means that the defective item is never used again. */
export function isDisposal(resolution: unknown): boolean {
  return resolution === 'Replaced' || resolution === 'Scrapped';
}
