/** What a stored safety document says: its answers, outcome, status and signers. */
import { compact, isEmpty, isEqual } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { formatDate, getLondonDate, type CalendarDate } from '../rules/calendar';
import { getAnswer, type Answers, type Person } from './answers';
import { safetyForms } from './forms/registry';
import { listQuestions, type Outcome, type Question } from './questions';
import { findSigningErrors, readAnswers } from './validation';

export type SafetyDoc = RecordOf<'safetyDocs'>;
export type SafetyContent = Pick<SafetyDoc, 'kind' | 'data'>;
export type Signer = Pick<Person, 'userId' | 'name'>;

export function readSafetyDoc({ kind, data }: SafetyContent): Answers {
  return readAnswers(listQuestions(safetyForms[kind]), data);
}

export function hasSameAnswers(first: SafetyContent, second: SafetyContent): boolean {
  return isEqual(readSafetyDoc(first), readSafetyDoc(second));
}

/** Returns a message, by question key or `jobId`, for everything that prevents signing on `today`. */
export function findSafetyDocErrors(
  { kind, data, jobId }: SafetyContent & { jobId: string | null },
  today: CalendarDate,
): Record<string, string> {
  const form = safetyForms[kind];
  return {
    ...(form.jobRule === 'required' && !jobId && { jobId: 'Choose the job.' }),
    ...findSigningErrors(listQuestions(form), data, today),
  };
}

export function isComplete({ kind, data }: SafetyContent): boolean {
  return isEmpty(findSigningErrors(listQuestions(safetyForms[kind]), data, null));
}

/** True for a document recorded as signed on paper whose answers would not have allowed a drawn signature. */
export function isIncompletePaperRecord(safetyDoc: SafetyDoc): boolean {
  const { signedAt, signatures } = safetyDoc;
  if (!signedAt || signatures[0]?.imageKey !== null) return false;
  return !isEmpty(findSafetyDocErrors(safetyDoc, getLondonDate(signedAt)));
}

export function isWarning(outcome: Outcome | null): boolean {
  return outcome?.tone === 'danger' || outcome?.tone === 'warning';
}

/** A warning shows as soon as one answer causes it. Any other outcome needs every answer. */
export function getOutcome(content: SafetyContent): Outcome | null {
  const outcome = safetyForms[content.kind].getOutcome?.(readSafetyDoc(content));
  if (!outcome) return null;
  return isWarning(outcome) || isComplete(content) ? outcome : null;
}

/** Returns the outcome as it now stands: a close-out replaces it. */
function getCurrentOutcome(safetyDoc: SafetyDoc): Outcome | null {
  const label = safetyForms[safetyDoc.kind].followUp?.doneLabel;
  if (!safetyDoc.followUp || !label) return getOutcome(safetyDoc);
  const { data } = safetyDoc.followUp;
  return {
    tone: 'good',
    label,
    title: `${label} on ${formatDate(String(data.date))}`,
    detail: getAnswer(data, 'resolution', 'choice'),
  };
}

const incompleteOutcome: Outcome = {
  tone: 'warning',
  label: 'Incomplete',
  title: 'Incomplete record',
  detail: 'It was recorded as signed on paper, and some answers are missing or not valid. Check the paper original.',
};

/** Lists what to show above the answers, most important first. An incomplete record shows only warnings. */
export function listOutcomes(safetyDoc: SafetyDoc): Outcome[] {
  const outcomes = compact([getCurrentOutcome(safetyDoc)]);
  return isIncompletePaperRecord(safetyDoc) ? [...outcomes.filter(isWarning), incompleteOutcome] : outcomes;
}

export function getSafetyStatus(safetyDoc: SafetyDoc): Pick<Outcome, 'label' | 'tone'> {
  if (safetyDoc.voidedAt) return { label: 'Void', tone: 'neutral' };
  if (!safetyDoc.signedAt) return { label: 'Draft', tone: 'neutral' };
  const outcome = listOutcomes(safetyDoc).at(0);
  const pendingCount = listPendingSigners(safetyDoc).length;
  if (pendingCount > 0 && (!outcome || outcome.tone === 'good')) {
    return { label: `${pendingCount} to sign`, tone: 'info' };
  }
  return outcome ?? { label: 'Signed', tone: 'good' };
}

export function isStanding(safetyDoc: SafetyDoc): boolean {
  return safetyDoc.signedAt !== null && safetyDoc.voidedAt === null;
}

export function isOpenDefect(safetyDoc: SafetyDoc): boolean {
  return safetyDoc.kind === 'defect' && isStanding(safetyDoc) && !safetyDoc.followUp;
}

/** True for an incident that may have to be reported under RIDDOR and has not been closed out. */
export function isAwaitingRiddor(safetyDoc: SafetyDoc): boolean {
  if (!['accident', 'nearMiss'].includes(safetyDoc.kind) || !isStanding(safetyDoc) || safetyDoc.followUp) return false;
  return isWarning(getOutcome(safetyDoc));
}

export function getSafetyDocDate(safetyDoc: SafetyDoc): CalendarDate {
  return getAnswer(readSafetyDoc(safetyDoc), 'date', 'date') ?? getLondonDate(safetyDoc.createdAt);
}

export function getSummary(content: SafetyContent): string {
  return safetyForms[content.kind].getSummary(readSafetyDoc(content)).split('\n')[0];
}

/** Returns an empty string until the server has numbered the document. */
export function formatSafetyReference({ kind, number }: Pick<SafetyDoc, 'kind' | 'number'>): string {
  return number === null ? '' : `${safetyForms[kind].referencePrefix}-${String(number).padStart(4, '0')}`;
}

/** True for the questions whose answer `formatAnswer` can give as one piece of text. */
export function isScalarQuestion({ type }: Question): boolean {
  return type === 'text' || type === 'date' || type === 'time' || type === 'choice';
}

export function formatAnswer({ key, type }: Question, answers: Answers): string {
  const text = String(answers[key] ?? '');
  return type === 'date' && text ? formatDate(text) : text;
}

const SHORT_ANSWER_LENGTH = 60;

/** True if the answer fits beside its label or in a narrow column. */
export function isShortAnswer(question: Question, answers: Answers): boolean {
  return (
    isScalarQuestion(question) &&
    !('lineCount' in question) &&
    formatAnswer(question, answers).length <= SHORT_ANSWER_LENGTH
  );
}

/** Members are matched by id, since two can share a name. Anyone else is matched by name. */
export function isSamePerson(first: Signer, second: Signer): boolean {
  return first.userId && second.userId
    ? first.userId === second.userId
    : first.name.toLowerCase() === second.name.toLowerCase();
}

/** Lists the people named on the document who have not signed it. */
export function listPendingSigners(safetyDoc: SafetyContent & Pick<SafetyDoc, 'signatures'>): Person[] {
  return getAnswer(readSafetyDoc(safetyDoc), 'people', 'people').filter(
    (person) => !safetyDoc.signatures.some((signature) => isSamePerson(signature, person)),
  );
}

/** Returns the words printed under signature number `index`. */
export function getCapacity({ kind, signatures }: SafetyDoc, index: number): string {
  return signatures[index].imageKey ? safetyForms[kind].capacities[Math.min(index, 1)] : 'Signed on paper';
}
