import { joinParts } from '../../rules/text';
import { getAnswer, type Answers } from '../answers';
import type { FollowUp, Question, SafetyForm } from '../questions';
import {
  absences,
  DANGEROUS_OCCURRENCES,
  getRiddorOutcome,
  personStatuses,
  SPECIFIED_INJURIES,
  treatments,
} from '../riddor';
import { dateQuestion, photosQuestion, timeQuestion } from './common';

const NOT_REPORTABLE = 'Not reportable under RIDDOR';
const DECLARATION = 'This is a true account of what happened, to the best of my knowledge.';

const eventQuestions: Question[] = [
  dateQuestion,
  timeQuestion,
  {
    key: 'location',
    type: 'text',
    label: 'Exactly where',
    placeholder: 'Rear elevation, second lift',
    requiredMessage: 'Say where it happened.',
  },
  {
    key: 'description',
    type: 'text',
    label: 'What happened',
    lineCount: 4,
    placeholder: 'What was being done, and what went wrong',
    requiredMessage: 'Describe what happened.',
  },
  { key: 'witnesses', type: 'text', label: 'Witnesses', lineCount: 1, placeholder: 'Names and phone numbers' },
];

const occurrencesQuestion: Question = {
  key: 'dangerousOccurrences',
  type: 'ticks',
  label: 'Dangerous occurrences',
  hint: 'Tick any that happened. They are reportable even if nobody was hurt.',
  options: DANGEROUS_OCCURRENCES,
};

const preventionQuestions: Question[] = [
  {
    key: 'cause',
    type: 'text',
    label: 'Why it happened',
    lineCount: 2,
    placeholder: 'The cause, as far as you know it',
  },
  {
    key: 'actions',
    type: 'text',
    label: 'Action to stop it happening again',
    lineCount: 3,
    requiredMessage: 'Say what has been or will be done.',
  },
];

const closeOut: FollowUp = {
  heading: 'Close-out and RIDDOR decision',
  actionLabel: 'Close out',
  doneLabel: 'Closed out',
  questions: [
    {
      key: 'resolution',
      type: 'choice',
      label: 'RIDDOR decision',
      options: ['Reported to HSE online', 'Reported to HSE by phone', 'Reported by another firm', NOT_REPORTABLE],
      requiredMessage: 'Choose whether it was reported.',
    },
    { ...dateQuestion, label: 'Date reported or decided' },
    {
      key: 'reference',
      type: 'text',
      label: 'HSE reference',
      isAsked: (answers) => Boolean(answers.resolution) && answers.resolution !== NOT_REPORTABLE,
    },
    { key: 'note', type: 'text', label: 'Findings and time lost', lineCount: 3 },
  ],
};

function isSurvivingWorker(answers: Answers): boolean {
  return answers.personStatus !== personStatuses.public && answers.treatment !== treatments.fatal;
}

export const accidentForm: SafetyForm = {
  name: 'Accident report',
  title: 'Accident report',
  referencePrefix: 'ACC',
  jobRule: 'optional',
  declaration: DECLARATION,
  capacities: ['Reported by', 'Confirmed by'],
  steps: [
    {
      name: 'Event',
      heading: 'The accident',
      hint: 'Look after the casualty first. Only you and the office can read this report.',
      questions: [...eventQuestions, photosQuestion],
    },
    {
      name: 'Person',
      heading: 'The injured person',
      questions: [
        {
          key: 'personName',
          type: 'text',
          label: 'Full name',
          isName: true,
          requiredMessage: 'Enter the injured person’s name.',
        },
        {
          key: 'personStatus',
          type: 'choice',
          label: 'Who they are',
          options: Object.values(personStatuses),
          requiredMessage: 'Choose who they are.',
        },
        {
          key: 'occupation',
          type: 'text',
          label: 'Occupation',
          placeholder: 'Scaffolder, labourer, roofer',
          requiredMessage: 'Enter their occupation.',
          isAsked: (answers) => answers.personStatus !== personStatuses.public,
        },
        { key: 'personContact', type: 'text', label: 'Home address and phone', lineCount: 2 },
      ],
    },
    {
      name: 'Injury',
      heading: 'Injury and treatment',
      questions: [
        {
          key: 'injury',
          type: 'text',
          label: 'Injury and part of the body',
          lineCount: 2,
          placeholder: 'Cut to the left forearm',
          requiredMessage: 'Describe the injury.',
        },
        {
          key: 'treatment',
          type: 'choice',
          label: 'Treatment or outcome',
          options: Object.values(treatments),
          requiredMessage: 'Choose the treatment or outcome.',
        },
        {
          key: 'firstAid',
          type: 'text',
          label: 'First aid given, and by whom',
          isAsked: (answers) => answers.treatment !== treatments.none,
        },
        {
          key: 'absence',
          type: 'choice',
          label: 'Time off normal work',
          hint: 'Count weekends and light duties, but not the day of the accident.',
          options: Object.values(absences),
          requiredMessage: 'Choose the time off, or “Not known yet”.',
          isAsked: isSurvivingWorker,
        },
        {
          key: 'specifiedInjuries',
          type: 'ticks',
          label: 'Specified injuries',
          hint: 'Tick any that apply.',
          options: SPECIFIED_INJURIES,
          isAsked: isSurvivingWorker,
        },
      ],
    },
    { name: 'Cause', heading: 'Cause and action', questions: [...preventionQuestions, occurrencesQuestion] },
  ],
  followUp: closeOut,
  getSummary: (answers) =>
    joinParts([getAnswer(answers, 'personName', 'text'), getAnswer(answers, 'injury', 'text')], ': '),
  getOutcome: getRiddorOutcome,
};

export const nearMissForm: SafetyForm = {
  name: 'Near miss',
  title: 'Near-miss report',
  referencePrefix: 'NM',
  jobRule: 'optional',
  declaration: DECLARATION,
  capacities: ['Reported by', 'Confirmed by'],
  steps: [
    {
      name: 'Event',
      heading: 'The near miss',
      hint: 'This is about learning, not blame. If anyone was hurt, use an accident report.',
      questions: [...eventQuestions, photosQuestion],
    },
    {
      name: 'Lessons',
      heading: 'What we can learn',
      questions: [
        {
          key: 'potentialSeverity',
          type: 'choice',
          label: 'The worst that could have happened',
          options: ['Damage only', 'Minor injury', 'Serious injury', 'A death'],
          requiredMessage: 'Choose the worst that could have happened.',
        },
        ...preventionQuestions,
        occurrencesQuestion,
      ],
    },
  ],
  followUp: closeOut,
  getSummary: (answers) => getAnswer(answers, 'description', 'text'),
  getOutcome: getRiddorOutcome,
};
