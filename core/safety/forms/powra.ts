import { difference } from 'lodash-es';
import { joinParts } from '../../rules/text';
import { getAnswer } from '../answers';
import type { QuestionOf, SafetyForm } from '../questions';
import { listFailedChecks } from '../validation';
import {
  CONSTANT_HAZARDS,
  dateQuestion,
  formatNoAnswers,
  gangQuestion,
  hazardsQuestionBase,
  photosQuestion,
  taskQuestionBase,
  timeQuestion,
  yesNoChecklistBase,
} from './common';

const HIGH_RISK = 'High';

const stopQuestion: QuestionOf<'checklist'> = {
  ...yesNoChecklistBase,
  notePrompt: 'What is wrong?',
  items: [
    { key: 'place', label: 'We are at the right place', hint: 'Right address, right elevation' },
    { key: 'paperwork', label: 'We have the paperwork', hint: 'RAMS, drawing and any permit' },
    { key: 'competence', label: 'We are trained for this job', hint: 'Trainees are supervised' },
    { key: 'protection', label: 'We have our protective kit', hint: 'Harnesses and lanyards included' },
    { key: 'equipment', label: 'Our equipment is inspected', hint: 'In date and undamaged' },
    { key: 'access', label: 'The way in and out is safe', hint: 'For us and for the materials' },
  ],
};

export const powraForm: SafetyForm = {
  name: 'POWRA',
  title: 'Point of work risk assessment',
  referencePrefix: 'POWRA',
  jobRule: 'required',
  declaration: 'I have looked at the work area, I agree with this assessment and I will follow its controls.',
  capacities: ['Assessed by', 'Gang member'],
  steps: [
    {
      name: 'Stop',
      heading: 'Stop: before you start',
      hint: 'Any “no” halts the work until it is put right.',
      questions: [
        dateQuestion,
        timeQuestion,
        { ...taskQuestionBase, label: 'The task', requiredMessage: 'Say what the task is.' },
        stopQuestion,
      ],
    },
    {
      name: 'Think',
      heading: 'Think: what could hurt someone?',
      hint: 'Walk the job. Look up, down and behind you.',
      questions: [
        { ...hazardsQuestionBase, label: 'Hazards present', requiredMessage: 'Tick the hazards that are present.' },
        {
          key: 'otherHazards',
          type: 'text',
          label: 'Other hazards',
          lineCount: 2,
          placeholder: 'Dogs, wasps, cellar covers, boiler flues',
        },
        photosQuestion,
      ],
    },
    {
      name: 'Act',
      heading: 'Act: make it safe',
      hint: 'The review is added after the job.',
      questions: [
        {
          key: 'extraControls',
          type: 'text',
          label: 'Extra controls',
          lineCount: 3,
          placeholder: 'What you are doing here on top of the RAMS',
          findError(answers) {
            const hazards = [
              ...difference(getAnswer(answers, 'siteHazards', 'ticks'), CONSTANT_HAZARDS),
              getAnswer(answers, 'otherHazards', 'text'),
            ];
            const hazardList = joinParts(hazards, ', ').toLowerCase();
            return hazardList && !answers.extraControls ? `Say how you will control: ${hazardList}.` : null;
          },
        },
        {
          key: 'remainingRisk',
          type: 'choice',
          label: 'Remaining risk',
          options: ['Low', 'Medium', HIGH_RISK],
          requiredMessage: 'Choose the risk that remains.',
        },
        gangQuestion,
      ],
    },
  ],
  followUp: {
    heading: 'Review: after the job',
    actionLabel: 'Add review',
    questions: [
      {
        key: 'hadNewHazards',
        type: 'choice',
        label: 'Did the work create new hazards?',
        options: ['No', 'Yes'],
        requiredMessage: 'Choose yes or no.',
      },
      {
        key: 'newHazards',
        type: 'text',
        label: 'The new hazards, and who was told',
        lineCount: 2,
        requiredMessage: 'Describe the new hazards.',
        isAsked: (answers) => answers.hadNewHazards === 'Yes',
      },
      { key: 'lessons', type: 'text', label: 'Lessons for next time', lineCount: 3 },
    ],
  },
  getSummary: (answers) => getAnswer(answers, 'task', 'text'),
  getOutcome(answers) {
    const failures = listFailedChecks(stopQuestion, answers);
    const reasons = joinParts(
      [
        failures.length > 0 && formatNoAnswers(failures),
        answers.remainingRisk === HIGH_RISK && 'The remaining risk is high.',
      ],
      ' ',
    );
    if (!reasons) return { tone: 'good', label: 'Safe to start', title: 'Safe to start with these controls' };
    return {
      tone: 'danger',
      label: 'Work stopped',
      title: 'Do not start work',
      detail: `${reasons} Tell your supervisor, put it right, then do a new POWRA.`,
    };
  },
};
