import { getAnswer, type Answers } from '../answers';
import type { SafetyForm } from '../questions';
import { toolboxTalks } from '../toolboxTalks';
import { dateQuestion, gangQuestion, photosQuestion, timeQuestion } from './common';

const OWN_TALK = 'A talk of my own';

function getTalkPoints(answers: Answers): string {
  return toolboxTalks.find((talk) => talk.topic === answers.topic)?.points.join('\n\n') ?? '';
}

export const toolboxForm: SafetyForm = {
  name: 'Toolbox talk',
  title: 'Toolbox talk',
  referencePrefix: 'TBT',
  jobRule: 'optional',
  declaration: 'I was at this talk, I understood it and I had the chance to ask questions.',
  capacities: ['Gave the talk', 'Attended'],
  steps: [
    {
      name: 'Talk',
      heading: 'The talk',
      hint: 'Pick a topic and read it out. Change the words to suit the site.',
      questions: [
        {
          key: 'topic',
          type: 'choice',
          label: 'Topic',
          options: [...toolboxTalks.map((talk) => talk.topic), OWN_TALK],
          requiredMessage: 'Choose a topic.',
        },
        {
          key: 'ownTopic',
          type: 'text',
          label: 'Title',
          requiredMessage: 'Give your talk a title.',
          isAsked: (answers) => answers.topic === OWN_TALK,
        },
        {
          key: 'points',
          type: 'text',
          label: 'Points covered',
          lineCount: 12,
          requiredMessage: 'Write down the points you covered.',
          isAsked: (answers) => Boolean(answers.topic),
        },
      ],
    },
    {
      name: 'Attendance',
      heading: 'Attendance and feedback',
      questions: [
        dateQuestion,
        timeQuestion,
        {
          key: 'place',
          type: 'text',
          label: 'Where it was held',
          placeholder: 'Yard, cabin or site',
          requiredMessage: 'Say where the talk was held.',
        },
        { key: 'feedback', type: 'text', label: 'Questions and concerns raised', lineCount: 2 },
        {
          key: 'actions',
          type: 'text',
          label: 'Follow-up actions',
          lineCount: 2,
          placeholder: 'What, who and by when',
        },
        { ...gangQuestion, label: 'Who attended', requiredMessage: 'Tick who attended.' },
        photosQuestion,
      ],
    },
  ],
  getSummary: (answers) => getAnswer(answers, 'ownTopic', 'text') || getAnswer(answers, 'topic', 'choice'),
  deriveAnswers(previous, current) {
    if (previous.topic === current.topic) return {};
    const typedPoints = getAnswer(current, 'points', 'text').replace(getTalkPoints(previous), '').trim();
    return { points: `${getTalkPoints(current)}\n\n${typedPoints}`.trim() };
  },
};
