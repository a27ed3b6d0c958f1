import { formatCount, joinParts } from '../../rules/text';
import { getAnswer } from '../answers';
import type { QuestionOf, SafetyForm } from '../questions';
import { listFailedChecks } from '../validation';
import {
  dateQuestion,
  formatNoAnswers,
  gangQuestion,
  hazardsQuestionBase,
  photosQuestion,
  taskQuestionBase,
  timeQuestion,
  workTypeQuestion,
  yesNoChecklistBase,
} from './common';

const checksQuestion: QuestionOf<'checklist'> = {
  ...yesNoChecklistBase,
  notePrompt: 'What will be done about it?',
  items: [
    { key: 'fitness', label: 'Everyone is fit for work', hint: 'Rested, sober, no injuries' },
    { key: 'briefing', label: 'RAMS and drawing briefed', hint: 'Everyone knows today’s sequence' },
    { key: 'permits', label: 'Permits are in place', hint: 'Induction and licence, where needed' },
    { key: 'harnesses', label: 'Harnesses checked', hint: 'Webbing, stitching, hooks, absorber' },
    { key: 'protection', label: 'Protective kit is worn', hint: 'Helmet, boots, gloves, hi-vis' },
    { key: 'tools', label: 'Tools and lifting gear are sound', hint: 'Spanners, ladders, gin wheel, rope' },
    { key: 'exclusion', label: 'Work area is closed off', hint: 'Barriers and signs, lorry included' },
    { key: 'weather', label: 'Weather is safe to work in', hint: 'Now and in the forecast' },
    { key: 'rescue', label: 'Rescue plan is understood', hint: 'Kit on site, first aider known' },
  ],
};

export const safeStartForm: SafetyForm = {
  name: 'Safe Start',
  title: 'Safe Start briefing',
  referencePrefix: 'SS',
  jobRule: 'required',
  declaration: 'I took part in this briefing, I am fit for work, and I will stop and ask if anything changes.',
  capacities: ['Gave the briefing', 'Briefed'],
  steps: [
    {
      name: 'Today',
      heading: 'Today’s work',
      hint: 'Go through it with the gang before anyone unloads.',
      questions: [
        dateQuestion,
        timeQuestion,
        workTypeQuestion,
        {
          key: 'weather',
          type: 'choice',
          label: 'Weather',
          options: ['Dry', 'Wet', 'Windy', 'Icy', 'Hot'],
          requiredMessage: 'Choose the weather.',
        },
        { ...taskQuestionBase, label: 'Today’s tasks', requiredMessage: 'Say what the gang is doing today.' },
        gangQuestion,
      ],
    },
    {
      name: 'Risks',
      heading: 'Risks and controls',
      questions: [
        { ...hazardsQuestionBase, label: 'Today’s main risks', requiredMessage: 'Tick today’s main risks.' },
        {
          key: 'controls',
          type: 'text',
          label: 'Controls agreed',
          lineCount: 3,
          requiredMessage: 'Say how the risks will be controlled.',
        },
        {
          key: 'changes',
          type: 'text',
          label: 'Changes since the last shift',
          lineCount: 2,
          placeholder: 'New starters, other trades, deliveries, ground',
        },
      ],
    },
    { name: 'Checks', heading: 'Before we start', questions: [checksQuestion, photosQuestion] },
  ],
  getSummary: (answers) =>
    joinParts([getAnswer(answers, 'workType', 'choice'), getAnswer(answers, 'task', 'text')], ': '),
  getOutcome(answers) {
    const failures = listFailedChecks(checksQuestion, answers);
    if (failures.length === 0) return { tone: 'good', label: 'Ready', title: 'Ready to start' };
    return {
      tone: 'warning',
      label: 'Action needed',
      title: `${formatCount(failures.length, 'thing')} to put right before starting`,
      detail: formatNoAnswers(failures),
    };
  },
};
