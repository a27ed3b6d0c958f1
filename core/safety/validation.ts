import { isEmpty } from 'lodash-es';
import type { CalendarDate } from '../rules/calendar';
import { answerSchemas, createBlankAnswer, getAnswer, type Answers } from './answers';
import { listAsked, type CheckItem, type Question, type QuestionOf } from './questions';
import { findHazardError, findScaffoldError } from './rams/validation';

/** Returns a well-typed answer to every question. A missing, malformed or unasked one is blank. */
export function readAnswers(questions: readonly Question[], data: Answers): Answers {
  const answers: Answers = {};
  for (const { key, type, isAsked } of questions) {
    const result = answerSchemas[type].safeParse(data[key]);
    answers[key] = result.success && (isAsked?.(answers) ?? true) ? result.data : createBlankAnswer(type);
  }
  return answers;
}

export function isBlankAnswer(answer: unknown): boolean {
  return isEmpty(typeof answer === 'string' ? answer.trim() : answer);
}

export function listFailedChecks(question: QuestionOf<'checklist'>, answers: Answers): CheckItem[] {
  const checks = getAnswer(answers, question.key, 'checklist');
  return listAsked(question.items, answers).filter((item) => checks[item.key]?.ok === false);
}

function findChecklistError(question: QuestionOf<'checklist'>, answers: Answers): string | null {
  const checks = getAnswer(answers, question.key, 'checklist');
  for (const item of listAsked(question.items, answers)) {
    const check = checks[item.key];
    if (!check) return `Answer “${item.label}”.`;
    if (!check.ok && !check.note) return `Add a note to “${item.label}”.`;
  }
  return null;
}

function findContentError(question: Question, answers: Answers, today: CalendarDate | null): string | null {
  const { key } = question;
  if (question.type === 'checklist') return findChecklistError(question, answers);
  if (isBlankAnswer(answers[key])) return question.requiredMessage ?? null;
  switch (question.type) {
    case 'date':
      return today && !question.allowsFuture && String(answers[key]) > today
        ? 'This date cannot be in the future.'
        : null;
    case 'choice':
    case 'ticks':
      return [answers[key]].flat().every((option) => question.options.includes(String(option)))
        ? null
        : 'Choose from the list.';
    case 'scaffolds':
      return getAnswer(answers, key, 'scaffolds').map(findScaffoldError).find(Boolean) ?? null;
    case 'hazards':
      return getAnswer(answers, key, 'hazards').map(findHazardError).find(Boolean) ?? null;
    default:
      return null;
  }
}

/** Returns a message, by question key, for each answer in `data` that `readAnswers` could not read. */
export function findFormatErrors(questions: readonly Question[], data: Answers): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { key, type } of questions) {
    const { error } = answerSchemas[type].safeParse(data[key]);
    if (error) errors[key] = error.issues[0].message;
  }
  return errors;
}

/** Returns a message, by question key, for each answer that prevents signing. A null `today` skips the future-date rule. */
export function findSigningErrors(
  questions: readonly Question[],
  data: Answers,
  today: CalendarDate | null,
): Record<string, string> {
  const answers = readAnswers(questions, data);
  const askedQuestions = listAsked(questions, answers);
  const formatErrors = findFormatErrors(askedQuestions, data);
  const errors: Record<string, string> = {};
  for (const question of askedQuestions) {
    const message =
      formatErrors[question.key] ?? findContentError(question, answers, today) ?? question.findError?.(answers);
    if (message) errors[question.key] = message;
  }
  return errors;
}
