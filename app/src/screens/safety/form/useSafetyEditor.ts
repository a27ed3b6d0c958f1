import { useCompany } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import type { SafetyInput } from '@/services/safetyService';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { copyEquipment, getAnswer, type Answers } from '@soleboard/core/safety/answers';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { findSafetyDocErrors, readSafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { isEmpty, pick, union } from 'lodash-es';
import { useState } from 'react';
import { useAnswersForm, type AnswersForm } from './useAnswersForm';

export interface SafetyEditorOptions {
  kind: SafetyKind;
  initialJobId: string | null;
  initialAnswers: Answers;
  draftKey: string;
  /** Stored with the device's draft. */
  startedAt?: string;
}

interface SafetyEditorState {
  form: AnswersForm;
  /** The values as typed. */
  answers: Answers;
  /** The normalised values to save or sign. */
  input: SafetyInput;
  stepIndex: number;
  setStepIndex(index: number): void;
  /** Whether the user has been through each step and it has every answer that signing needs. */
  stepCompletion: boolean[];
  /** The current step's messages, once the user has tried to leave it. */
  visibleErrors: Record<string, string>;
  changeAnswer(key: string, value: unknown): void;
  /** Opens the first incomplete step of `stepIndexes` and throws its first message. */
  assertStepsComplete(stepIndexes: number[]): void;
}

export function useSafetyEditor({
  kind,
  initialJobId,
  initialAnswers,
  draftKey,
  startedAt,
}: SafetyEditorOptions): SafetyEditorState {
  const { steps, deriveAnswers } = safetyForms[kind];
  const today = useToday();
  const { rescuePlan } = useCompany();
  const form = useAnswersForm(draftKey, { ...initialAnswers, jobId: initialJobId });
  const [stepIndex, setStepIndex] = useState(0);
  const [checkedStepIndexes, setCheckedStepIndexes] = useState<number[]>([]);
  const item = useRecord('equipmentItems', getAnswer(form.values, 'item', 'equipment')?.id);

  // The rescue plan and the item's particulars follow their records until the document is signed.
  const answers = { ...form.values, rescuePlan, item: item ? copyEquipment(item) : null };
  const jobId = form.values.jobId as string | null;
  const data = readSafetyDoc({ kind, data: answers });
  const errors = findSafetyDocErrors({ kind, jobId, data: answers }, today);
  const stepErrors = steps.map((step, index) =>
    pick(
      errors,
      index === 0 ? ['jobId'] : [],
      step.questions.map(({ key }) => key),
    ),
  );

  const changeAnswer = (key: string, value: unknown): void =>
    form.setAnswers({ ...deriveAnswers?.(answers, { ...answers, [key]: value }), [key]: value, startedAt });

  const assertStepsComplete = (stepIndexes: number[]): void => {
    setCheckedStepIndexes(union(checkedStepIndexes, stepIndexes));
    const incompleteIndex = stepIndexes.find((index) => !isEmpty(stepErrors[index]));
    if (incompleteIndex === undefined) return;
    setStepIndex(incompleteIndex);
    throw new UserError(Object.values(stepErrors[incompleteIndex])[0]);
  };

  return {
    form,
    answers,
    input: { kind, jobId, data, equipmentItemId: getAnswer(data, 'item', 'equipment')?.id ?? null },
    stepIndex,
    setStepIndex,
    stepCompletion: stepErrors.map((messages, index) => checkedStepIndexes.includes(index) && isEmpty(messages)),
    visibleErrors: checkedStepIndexes.includes(stepIndex) ? stepErrors[stepIndex] : {},
    changeAnswer,
    assertStepsComplete,
  };
}
