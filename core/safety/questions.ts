/** The declaration of a safety form. One declaration drives its screen, its validation and its PDF. */
import type { Tone } from '../brand/tokens';
import type { Answers } from './answers';
import type { RegisterKind } from './equipmentTypes';

export interface Conditional {
  /** Asked always if absent. It may read only the answers to earlier questions. */
  isAsked?(answers: Answers): boolean;
}

export interface CheckItem extends Conditional {
  key: string;
  label: string;
  hint: string;
}

interface QuestionBase extends Conditional {
  key: string;
  label: string;
  hint?: string;
  /** Makes the question required, with this message for a blank answer. */
  requiredMessage?: string;
  /** Returns a message if the answer contradicts the others. */
  findError?(answers: Answers): string | null;
}

type QuestionDetails =
  | { type: 'text'; lineCount?: number; placeholder?: string; isName?: boolean }
  | { type: 'date'; allowsFuture?: boolean }
  | { type: 'choice'; options: readonly string[] }
  | { type: 'ticks'; options: readonly string[] }
  | {
      type: 'checklist';
      items: readonly CheckItem[];
      verdicts: readonly [pass: string, fail: string];
      notePrompt: string;
    }
  | { type: 'people'; showsCards?: boolean }
  | { type: 'equipment'; register?: RegisterKind }
  | { type: 'time' }
  | { type: 'photos' }
  | { type: 'scaffolds' }
  | { type: 'hazards' }
  | { type: 'method' }
  | { type: 'rescuePlan' };

export type Question = QuestionBase & QuestionDetails;
export type QuestionOf<Type extends Question['type']> = Extract<Question, { type: Type }>;

export interface FormStep {
  /** One or two words, for the step's tab. */
  name: string;
  heading: string;
  hint?: string;
  questions: readonly Question[];
}

/** What the answers add up to. `label` is its short form, for a status tag. */
export interface Outcome {
  tone: Tone;
  label: string;
  title: string;
  detail?: string;
}

/** Questions answered once, after signing. */
export interface FollowUp {
  heading: string;
  actionLabel: string;
  /** Replaces the outcome's label once answered. */
  doneLabel?: string;
  questions: readonly Question[];
}

export interface SafetyForm {
  /** The name on screen. */
  name: string;
  /** The title of the PDF. */
  title: string;
  referencePrefix: string;
  jobRule: 'required' | 'optional' | 'none';
  steps: readonly FormStep[];
  /** What each signer agrees to. */
  declaration: string;
  /** Printed under the first signature, and under the later ones. */
  capacities: readonly [first: string, later: string];
  followUp?: FollowUp;
  /** Returns one line that tells this document from others of its kind. */
  getSummary(answers: Answers): string;
  getOutcome?(answers: Answers): Outcome | null;
  /** Returns the answers to fill in after the user's edit turned `previous` into `current`. */
  deriveAnswers?(previous: Answers, current: Answers): Answers;
}

export function listQuestions(form: SafetyForm): Question[] {
  return form.steps.flatMap((step) => step.questions);
}

export function listAsked<Entry extends Conditional>(entries: readonly Entry[], answers: Answers): Entry[] {
  return entries.filter((entry) => entry.isAsked?.(answers) ?? true);
}

/** Splits `entries` into runs: neighbours that satisfy `isGrouped` share one, and every other entry has its own. */
export function groupAdjacent<Entry>(entries: readonly Entry[], isGrouped: (entry: Entry) => boolean): Entry[][] {
  const groups: Entry[][] = [];
  entries.forEach((entry, index) => {
    if (index > 0 && isGrouped(entry) && isGrouped(entries[index - 1])) groups[groups.length - 1].push(entry);
    else groups.push([entry]);
  });
  return groups;
}

const LONG_OPTION_LENGTH = 40;

/** True if the options are sentences, which need a line each. */
export function hasLongOptions({ options }: QuestionOf<'ticks'>): boolean {
  return options.some((option) => option.length > LONG_OPTION_LENGTH);
}
