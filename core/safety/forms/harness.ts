import { formatDate } from '../../rules/calendar';
import { getAnswer, type Answers } from '../answers';
import { formatEquipmentName } from '../equipmentTypes';
import type { QuestionOf, SafetyForm } from '../questions';
import { listFailedChecks } from '../validation';
import { dateQuestion, formatCheckLabels, photosQuestion } from './common';
import { checkTimeQuestion, createTypeCondition, getLatestDueDate } from './equipmentChecks';

const checksQuestion: QuestionOf<'checklist'> = {
  key: 'checks',
  type: 'checklist',
  label: 'Condition',
  verdicts: ['Pass', 'Fail'],
  notePrompt: 'What did you find?',
  items: [
    { key: 'label', label: 'Label and age', hint: 'Number readable, within the maker’s life' },
    { key: 'webbing', label: 'Webbing, rope or cable', hint: 'No cuts of 1 mm or more, no fraying' },
    { key: 'contamination', label: 'Heat and chemicals', hint: 'No burns, paint, fading or hard spots' },
    { key: 'stitching', label: 'Stitching', hint: 'None cut, pulled or worn' },
    {
      key: 'buckles',
      label: 'Buckles and adjusters',
      hint: 'Close fully and hold',
      isAsked: createTypeCondition('harness'),
    },
    {
      key: 'rings',
      label: 'Attachment rings',
      hint: 'No cracks, rust or distortion',
      isAsked: createTypeCondition('harness'),
    },
    {
      key: 'connectors',
      label: 'Hooks and karabiners',
      hint: 'Gates close and lock',
      isAsked: createTypeCondition('lanyard', 'inertiaReel', 'rescueKit'),
    },
    {
      key: 'absorber',
      label: 'Energy absorber',
      hint: 'Cover whole, not pulled out',
      isAsked: createTypeCondition('lanyard', 'inertiaReel'),
    },
    {
      key: 'brake',
      label: 'Brake and return',
      hint: 'Locks on a sharp pull, winds back',
      isAsked: createTypeCondition('inertiaReel'),
    },
    {
      key: 'contents',
      label: 'Contents',
      hint: 'Complete, dry and packed for use',
      isAsked: createTypeCondition('rescueKit'),
    },
  ],
};

export function hasArrestedFall(answers: Answers): boolean {
  return answers.arrestedFall === 'Yes';
}

export const harnessForm: SafetyForm = {
  name: 'Harness check',
  title: 'Harness inspection record',
  referencePrefix: 'HC',
  jobRule: 'none',
  declaration: 'I inspected this equipment by sight and touch along its whole length, and found it as recorded.',
  capacities: ['Inspected by', 'Seen by'],
  steps: [
    {
      name: 'Inspection',
      heading: 'Detailed inspection',
      hint: 'Run every strap through your hands in good light.',
      questions: [
        { key: 'item', type: 'equipment', register: 'harness', label: 'Item', requiredMessage: 'Choose the item.' },
        dateQuestion,
        checkTimeQuestion,
        {
          key: 'arrestedFall',
          type: 'choice',
          label: 'Has it stopped a fall?',
          options: ['No', 'Yes'],
          requiredMessage: 'Say whether it has stopped a fall.',
        },
        checksQuestion,
        photosQuestion,
      ],
    },
  ],
  getSummary: (answers) => formatEquipmentName(getAnswer(answers, 'item', 'equipment')),
  getOutcome(answers) {
    if (hasArrestedFall(answers)) {
      return {
        tone: 'danger',
        label: 'Failed',
        title: 'Failed: destroy it',
        detail: 'Equipment that has stopped a fall must not be used again.',
      };
    }
    const failures = listFailedChecks(checksQuestion, answers);
    if (failures.length > 0) {
      return {
        tone: 'danger',
        label: 'Failed',
        title: 'Failed: quarantine it',
        detail: `Do not use. Failed on: ${formatCheckLabels(failures)}.`,
      };
    }
    const dueDate = getLatestDueDate(answers);
    return dueDate
      ? {
          tone: 'good',
          label: 'Passed',
          title: 'Passed: fit for use',
          detail: `Next check due by ${formatDate(dueDate)}.`,
        }
      : null;
  },
};
