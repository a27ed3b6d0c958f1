import { AppText, Notice, Stack } from '@/components/common';
import { DraftNotice, SignatureSheet } from '@/components/fields';
import { Screen } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useUser } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { UserError } from '@/services/errors';
import { saveRecord } from '@/services/recordService';
import { signSafetyDoc, type SafetyInput } from '@/services/safetyService';
import { showToast } from '@/stores/overlayStore';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { listQuestions } from '@soleboard/core/safety/questions';
import { getOutcome } from '@soleboard/core/safety/safetyDoc';
import { findFormatErrors } from '@soleboard/core/safety/validation';
import { omit, range } from 'lodash-es';
import { useState, type ReactElement, type ReactNode } from 'react';
import { OutcomeNotice } from '../OutcomeNotice';
import { JobRow } from './JobRow';
import { QuestionList } from './QuestionList';
import { StepLayout } from './StepLayout';
import { useSafetyEditor, type SafetyEditorOptions } from './useSafetyEditor';

interface SafetyEditorProps extends SafetyEditorOptions {
  safetyDocId: string;
  /** Shown under the job on the first step. */
  extraRow?: ReactNode;
  /** Runs once the record exists and the user is staying with it: after signing, and before a preview. */
  onStored?(): void;
  /** Runs after the user discards the device's draft. */
  onRestart?(): void;
}

export function SafetyEditor({
  safetyDocId,
  extraRow,
  onStored,
  onRestart,
  ...options
}: SafetyEditorProps): ReactElement {
  const { name, title, steps, jobRule, declaration } = safetyForms[options.kind];
  const user = useUser();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const editor = useSafetyEditor(options);
  const { form, answers, input, stepIndex, visibleErrors, changeAnswer } = editor;
  const job = useRecord('jobs', input.jobId);
  const isSaved = useRecord('safetyDocs', safetyDocId) !== undefined;
  // Fixed when the pad opens, so that a change synced meanwhile cannot end up above the signature.
  const [inputToSign, setInputToSign] = useState<SafetyInput | null>(null);
  const step = steps[stepIndex];
  const nextStep = steps[stepIndex + 1];
  const outcome = getOutcome(input);

  const storeDraft = async (): Promise<void> => {
    const [message] = Object.values(findFormatErrors(listQuestions(safetyForms[options.kind]), answers));
    if (message) throw new UserError(message);
    await saveRecord('safetyDocs', safetyDocId, { ...input, data: omit(input.data, 'rescuePlan') });
  };
  const saveDraft = form.createSubmit(async () => {
    await storeDraft();
    goBack();
    showToast('Draft saved');
  });
  const previewPdf = form.createSubmit(async () => {
    await storeDraft();
    onStored?.();
    navigation.navigate('Document', { collection: 'safetyDocs', id: safetyDocId });
  });
  const discardDraft = (): void => {
    form.discardDraft();
    onRestart?.();
  };
  const openNextStep = (): void => {
    editor.assertStepsComplete([stepIndex]);
    editor.setStepIndex(stepIndex + 1);
  };
  const openSignaturePad = (): void => {
    editor.assertStepsComplete(range(steps.length));
    setInputToSign(input);
  };
  const signDocument = async (signedInput: SafetyInput, imageKey: string): Promise<void> => {
    await form.createSubmit(() =>
      signSafetyDoc(safetyDocId, signedInput, { userId: user.id, name: user.name, imageKey }),
    )();
    onStored?.();
  };

  return (
    <Screen
      title={name}
      subtitle={job?.siteAddress ?? (title === name ? undefined : title)}
      layout="fill"
      bottom={outcome?.tone === 'danger' && <Notice tone="danger" title={outcome.title} />}
      actions={[
        { label: 'Save draft', onPress: saveDraft },
        nextStep
          ? { label: `Next: ${nextStep.name.toLowerCase()}`, onPress: openNextStep }
          : { label: 'Sign', icon: 'draw-pen', onPress: openSignaturePad },
      ]}
      menu={[
        { label: 'Preview PDF', hint: 'Saves a draft first', icon: 'file-pdf-box', onPress: previewPdf },
        isSaved && buildDeleteItem('safetyDocs', safetyDocId, goBack),
      ]}
    >
      <StepLayout
        names={steps.map((each) => each.name)}
        completion={editor.stepCompletion}
        index={stepIndex}
        onChange={editor.setStepIndex}
      >
        {stepIndex === 0 && (
          <>
            <DraftNotice form={{ isRestored: form.isRestored, discardDraft }} />
            {jobRule !== 'none' && (
              <JobRow
                value={input.jobId}
                isOptional={jobRule === 'optional'}
                error={visibleErrors.jobId}
                onChange={(jobId) => changeAnswer('jobId', jobId)}
              />
            )}
            {extraRow}
          </>
        )}
        <Stack gap="xs">
          <AppText variant="title" role="heading" aria-level={2}>
            {step.heading}
          </AppText>
          {step.hint ? <AppText variant="small">{step.hint}</AppText> : null}
        </Stack>
        <QuestionList
          questions={step.questions}
          answers={answers}
          errors={visibleErrors}
          jobId={input.jobId}
          onChange={changeAnswer}
        />
        {!nextStep && <OutcomeNotice outcome={outcome} />}
        {!nextStep && (
          <Notice tone="neutral" icon="lock-outline" title="Signing locks these answers" message={declaration} />
        )}
      </StepLayout>
      {inputToSign && (
        <SignatureSheet
          title={`Sign as ${user.name}`}
          onSign={(imageKey) => signDocument(inputToSign, imageKey)}
          onClose={() => setInputToSign(null)}
        />
      )}
    </Screen>
  );
}
