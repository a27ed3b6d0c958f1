import { colors, tones } from '@soleboard/core/brand/tokens';
import { getAnswer, type Answers, type Person } from '@soleboard/core/safety/answers';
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
import { union } from 'lodash-es';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import { buildGrid, buildPhotoGrid, buildTypedText } from '../parts/blocks';
import { pointSizes } from '../parts/page';
import { buildTable, ruledLayout } from '../parts/tables';
import { buildFactGrid, buildSubheading, buildTickBox, buildToneCell, getRemainingWidth } from './blocks';
import { buildMethod, buildRiskAssessment, buildScaffolds } from './rams';

const checklistLayout: CustomTableLayout = { ...ruledLayout, paddingTop: () => 2, paddingBottom: () => 1 };

function buildChecklist(question: QuestionOf<'checklist'>, answers: Answers): Content {
  const checks = getAnswer(answers, question.key, 'checklist');
  const [passLabel, failLabel] = question.verdicts;
  const body = listAsked(question.items, answers).map(({ key, label, hint }): TableCell[] => {
    const check = checks[key];
    if (!check) return [label, '', buildToneCell('neutral', 'Blank')];
    if (check.ok) return [label, { text: hint, color: colors.secondary }, buildToneCell('good', passLabel)];
    return [
      { text: label, bold: true },
      { text: check.note, color: tones.danger.color },
      buildToneCell('danger', failLabel),
    ];
  });
  return {
    table: { widths: [190, getRemainingWidth(190, 40), 40], body },
    layout: checklistLayout,
    fontSize: pointSizes.small,
  };
}

/** Short options are all printed, ticked or not. Of sentence-long ones, only the ticked are. */
function buildTicks(question: QuestionOf<'ticks'>, answers: Answers): Content {
  const { key, label, options } = question;
  const ticked = getAnswer(answers, key, 'ticks');
  const isLong = hasLongOptions(question);
  const boxes = union(isLong ? [] : options, ticked).map((option) => buildTickBox(option, ticked.includes(option)));
  return [buildSubheading(label), boxes.length > 0 ? buildGrid(boxes, isLong ? 1 : 4, 2) : 'None'];
}

function buildCompetenceTable(people: readonly Person[]): Content {
  return buildTable(
    [
      { title: `Gang of ${people.length}`, width: 150 },
      { title: 'Competence', width: getRemainingWidth(150) },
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
      return buildCompetenceTable(getAnswer(answers, key, 'people'));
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

/** A blank tick list prints, because “none” is an answer. A plain list of people does not: the signature block names them. */
function isPrinted(question: Question, answers: Answers): boolean {
  if (question.type === 'people' && !question.showsCards) return false;
  return question.type === 'ticks' || !isBlankAnswer(answers[question.key]);
}

export function buildAnswers(questions: readonly Question[], answers: Answers): Content[] {
  const isShort = (question: Question): boolean => isShortAnswer(question, answers);
  const printed = listAsked(questions, answers).filter((question) => isPrinted(question, answers));
  return groupAdjacent(printed, isShort).map((group) =>
    isShort(group[0])
      ? buildFactGrid(group.map((question) => [question.label, formatAnswer(question, answers)]))
      : { stack: [buildAnswer(group[0], answers)], margin: [0, 0, 0, 5] },
  );
}
