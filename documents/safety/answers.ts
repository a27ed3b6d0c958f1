import { colors, tones } from '@soleboard/core/brand/tokens';
import { getAnswer, type Answers } from '@soleboard/core/safety/answers';
import { listEquipmentFacts } from '@soleboard/core/safety/equipmentTypes';
import {
  groupAdjacent,
  hasLongOptions,
  listAsked,
  type Question,
  type QuestionOf,
} from '@soleboard/core/safety/questions';
import { formatAnswer, isShortAnswer } from '@soleboard/core/safety/safetyDoc';
import { isBlankAnswer } from '@soleboard/core/safety/validation';
import type { Content } from 'pdfmake/interfaces';
import { buildPhotoGrid, buildTypedText } from '../parts/blocks';
import { buildTable } from '../parts/tables';
import { buildColumns, buildFactGrid, buildSubheading, buildTickBox } from './blocks';
import { buildMethod, buildRiskAssessment, buildScaffolds } from './rams';

function buildChecklist(question: QuestionOf<'checklist'>, answers: Answers): Content {
  const checks = getAnswer(answers, question.key, 'checklist');
  const rows = listAsked(question.items, answers).map(({ key, label, hint }): Content[] => {
    const check = checks[key];
    return [
      { text: label, bold: true },
      check?.ok === false ? { text: check.note, color: tones.danger.color } : { text: hint, color: colors.secondary },
      check
        ? { text: question.verdicts[check.ok ? 0 : 1], bold: true, color: tones[check.ok ? 'good' : 'danger'].color }
        : 'Blank',
    ];
  });
  return buildTable(
    [
      { title: question.label, width: 190 },
      { title: 'Notes', width: '*' },
      { title: 'Result', width: 40, alignment: 'right' },
    ],
    rows,
  );
}

function buildTicks(question: QuestionOf<'ticks'>, answers: Answers): Content {
  const { key, label, options } = question;
  const ticked = getAnswer(answers, key, 'ticks');
  const boxes = [...new Set([...options, ...ticked])].map((option) => buildTickBox(option, ticked.includes(option)));
  const columnCount = hasLongOptions(question) ? 1 : 3;
  return [buildSubheading(ticked.length > 0 ? label : `${label}: none ticked`), ...buildColumns(boxes, columnCount, 2)];
}

function buildPeople({ key, label, showsCards }: QuestionOf<'people'>, answers: Answers): Content {
  const people = getAnswer(answers, key, 'people');
  if (!showsCards) return [buildSubheading(label), people.map((person) => person.name).join(', ')];
  return buildTable(
    [
      { title: `Gang of ${people.length}`, width: 150 },
      { title: 'Competence', width: '*' },
    ],
    people.map(({ name, cards }) => [{ text: name, bold: true }, cards.join('\n') || 'No cards recorded']),
  );
}

function buildAnswer(question: Question, answers: Answers): Content {
  const { key, label } = question;
  switch (question.type) {
    case 'checklist':
      return buildChecklist(question, answers);
    case 'ticks':
      return buildTicks(question, answers);
    case 'people':
      return buildPeople(question, answers);
    case 'equipment': {
      const item = getAnswer(answers, key, 'equipment');
      return buildFactGrid(item ? listEquipmentFacts(item) : []);
    }
    case 'photos':
      return buildPhotoGrid(
        getAnswer(answers, key, 'photos').map((photoKey, index) => ({ key: photoKey, caption: `Photo ${index + 1}` })),
      );
    case 'scaffolds':
      return buildScaffolds(getAnswer(answers, key, 'scaffolds'));
    case 'hazards':
      return buildRiskAssessment(getAnswer(answers, key, 'hazards'));
    case 'method':
      return buildMethod(getAnswer(answers, key, 'method'));
    case 'rescuePlan':
      return { text: 'In an emergency ring 999. The rescue plan is in the appendix.', bold: true };
    default:
      return [buildSubheading(label), buildTypedText(formatAnswer(question, answers))];
  }
}

/** Prints the answered `questions`. Tick lists print even when blank, because “none” is an answer. */
export function buildAnswers(questions: readonly Question[], answers: Answers): Content[] {
  const isShort = (question: Question): boolean => isShortAnswer(question, answers);
  const printed = listAsked(questions, answers).filter(
    ({ key, type }) => type === 'ticks' || !isBlankAnswer(answers[key]),
  );
  return groupAdjacent(printed, isShort).map((group) =>
    isShort(group[0])
      ? buildFactGrid(group.map((question) => [question.label, formatAnswer(question, answers)]))
      : { stack: [buildAnswer(group[0], answers)], margin: [0, 0, 0, 8] },
  );
}
