/** Covers the particulars in Schedule 1 of the Lifting Operations and Lifting Equipment Regulations 1998. */
import { formatDate } from '../../rules/calendar';
import { getAnswer, type Answers } from '../answers';
import { formatEquipmentName } from '../equipmentTypes';
import type { QuestionOf, SafetyForm } from '../questions';
import { listFailedChecks } from '../validation';
import { dateQuestion, photosQuestion } from './common';
import { checkTimeQuestion, createTypeCondition, getLatestDueDate } from './equipmentChecks';

export const examinationBases = {
  periodic: 'Periodic',
  firstUse: 'Before first use',
  installation: 'After installation',
  exceptional: 'After damage or overload',
} as const;

const DEFERRED_DANGER = 'Not yet, if repaired in time';

const checksQuestion: QuestionOf<'checklist'> = {
  key: 'checks',
  type: 'checklist',
  label: 'Condition',
  verdicts: ['Pass', 'Fail'],
  notePrompt: 'Describe the defect',
  items: [
    { key: 'markings', label: 'Markings', hint: 'Number and safe working load readable' },
    { key: 'wear', label: 'Load-bearing parts', hint: 'No cracks, cuts, wear or distortion' },
    { key: 'decay', label: 'Corrosion and decay', hint: 'No rust, rot, heat or chemical damage' },
    { key: 'attachments', label: 'Eyes, hooks and splices', hint: 'Secure, with pins and catches working' },
    {
      key: 'wheel',
      label: 'Wheel and bearing',
      hint: 'Runs true; any brake holds',
      isAsked: createTypeCondition('ginWheel'),
    },
    {
      key: 'controls',
      label: 'Brakes, limits and gates',
      hint: 'Each one works when tried',
      isAsked: createTypeCondition('goodsHoist', 'passengerHoist'),
    },
    {
      key: 'installation',
      label: 'Installation',
      hint: 'Installed correctly on a sound support',
      isAsked: (answers) => answers.basis === examinationBases.installation,
    },
  ],
};

function hasDefect(answers: Answers): boolean {
  return listFailedChecks(checksQuestion, answers).length > 0;
}

function isUnsafe(answers: Answers): boolean {
  return hasDefect(answers) && answers.danger !== DEFERRED_DANGER;
}

function findDueDateError(answers: Answers, key: string): string | null {
  const latestDate = getLatestDueDate(answers);
  const dueDate = String(answers[key]);
  if (!latestDate) return null;
  if (dueDate <= String(answers.date)) return 'Choose a date after this examination.';
  return dueDate > latestDate ? `The latest date allowed for this item is ${formatDate(latestDate)}.` : null;
}

export const lolerForm: SafetyForm = {
  name: 'LOLER examination',
  title: 'Report of thorough examination',
  referencePrefix: 'LOLER',
  jobRule: 'none',
  declaration:
    'I confirm this report of thorough examination under LOLER 1998, as the examiner or on the examiner’s behalf.',
  capacities: ['Authenticated by', 'Seen by'],
  steps: [
    {
      name: 'Item',
      heading: 'The equipment',
      questions: [
        {
          key: 'item',
          type: 'equipment',
          register: 'loler',
          label: 'Item',
          requiredMessage: 'Choose the item.',
          findError: (answers) =>
            getAnswer(answers, 'item', 'equipment')?.safeWorkingLoadKg
              ? null
              : 'Add this item’s safe working load in the register first.',
        },
        { ...dateQuestion, label: 'Examined on' },
        checkTimeQuestion,
        { key: 'previousDate', type: 'date', label: 'Last examined' },
        {
          key: 'basis',
          type: 'choice',
          label: 'Reason for examination',
          options: Object.values(examinationBases),
          requiredMessage: 'Choose the reason for the examination.',
        },
        {
          key: 'premises',
          type: 'text',
          label: 'Address where examined',
          requiredMessage: 'Enter the address where it was examined.',
        },
      ],
    },
    {
      name: 'Findings',
      heading: 'Findings',
      questions: [
        checksQuestion,
        {
          key: 'danger',
          type: 'choice',
          label: 'Is the defect a danger to people?',
          options: ['Yes, now', DEFERRED_DANGER],
          requiredMessage: 'Say whether the defect is a danger.',
          isAsked: hasDefect,
        },
        {
          key: 'repairByDate',
          type: 'date',
          label: 'Repair by',
          allowsFuture: true,
          requiredMessage: 'Choose the repair deadline.',
          isAsked: (answers) => answers.danger === DEFERRED_DANGER,
          findError: (answers) => findDueDateError(answers, 'repairByDate'),
        },
        {
          key: 'remedy',
          type: 'text',
          label: 'Repair or replacement needed',
          lineCount: 2,
          requiredMessage: 'Say what must be done.',
          isAsked: hasDefect,
        },
        { key: 'tests', type: 'text', label: 'Tests carried out', placeholder: 'Leave blank if by eye and hand only' },
        {
          key: 'nextDueDate',
          type: 'date',
          label: 'Next examination due by',
          allowsFuture: true,
          requiredMessage: 'Choose when the next examination is due.',
          isAsked: (answers) => !isUnsafe(answers),
          findError: (answers) => findDueDateError(answers, 'nextDueDate'),
        },
        photosQuestion,
      ],
    },
    {
      name: 'Examiner',
      heading: 'The competent person',
      questions: [
        {
          key: 'examiner',
          type: 'text',
          label: 'Examiner’s name',
          isName: true,
          requiredMessage: 'Enter the examiner’s name.',
        },
        {
          key: 'qualifications',
          type: 'text',
          label: 'Qualifications',
          requiredMessage: 'Enter the examiner’s qualifications.',
        },
        {
          key: 'examinerEmployer',
          type: 'text',
          label: 'Examiner’s employer and address',
          lineCount: 2,
          requiredMessage: 'Enter the examiner’s employer and address.',
        },
      ],
    },
  ],
  getSummary: (answers) => formatEquipmentName(getAnswer(answers, 'item', 'equipment')),
  getOutcome(answers) {
    if (isUnsafe(answers)) {
      return {
        tone: 'danger',
        label: 'Failed',
        title: 'Not safe to use: quarantine it',
        detail:
          'Tell the employer now. If there is an existing or imminent risk of serious injury, the examiner must also send this report to HSE.',
      };
    }
    const repairByDate = getAnswer(answers, 'repairByDate', 'date');
    return repairByDate
      ? {
          tone: 'info',
          label: 'Repair needed',
          title: `Safe to use until ${formatDate(repairByDate)}`,
          detail: 'Repair it and examine it again by then.',
        }
      : { tone: 'good', label: 'Passed', title: 'Safe to use: no defects found' };
  },
  deriveAnswers(previous, current) {
    const nextDueDate = getLatestDueDate(current);
    return nextDueDate === getLatestDueDate(previous) ? {} : { nextDueDate };
  },
};
