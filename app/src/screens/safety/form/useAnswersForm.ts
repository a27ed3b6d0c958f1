import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import type { Answers } from '@soleboard/core/safety/answers';
import { isEqual } from 'lodash-es';
import * as z from 'zod';

/** The answers are validated against their questions by the caller, one step at a time. */
const answersSchema = z.record(z.string(), z.unknown());

export interface AnswersForm extends DraftForm<Answers> {
  setAnswers(changes: Answers): void;
}

export function useAnswersForm(draftKey: string, initialValues: Answers): AnswersForm {
  const form = useDraftForm<Answers>({ schema: answersSchema, initialValues, draftKey });
  const setAnswers = (changes: Answers): void => {
    for (const [key, value] of Object.entries(changes)) {
      if (!isEqual(value, form.methods.getValues(key))) form.methods.setValue(key, value);
    }
  };
  return { ...form, setAnswers };
}
