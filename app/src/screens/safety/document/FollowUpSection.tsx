import { Button, Section } from '@/components/common';
import { Sheet } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import { addFollowUp } from '@/services/safetyService';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import type { FollowUp } from '@soleboard/core/safety/questions';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { findSigningErrors, readAnswers } from '@soleboard/core/safety/validation';
import { useState, type ReactElement } from 'react';
import { QuestionList } from '../form/QuestionList';
import { useAnswersForm } from '../form/useAnswersForm';
import { AnswerList } from './DocAnswers';

function FollowUpSheet({
  safetyDoc,
  followUp: { heading, questions },
  onClose,
}: {
  safetyDoc: SafetyDoc;
  followUp: FollowUp;
  onClose(): void;
}): ReactElement {
  const user = useUser();
  const today = useToday();
  const form = useAnswersForm(`safety/${safetyDoc.id}/followUp`, readAnswers(questions, { date: today }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findSigningErrors(questions, form.values, today);

  const saveFollowUp = form.createSubmit(async (values) => {
    setIsSubmitted(true);
    const [message] = Object.values(errors);
    if (message) throw new UserError(message);
    await addFollowUp(safetyDoc, readAnswers(questions, values), user.name);
    onClose();
  });

  return (
    <Sheet
      title={heading}
      onClose={onClose}
      actions={[{ label: 'Save and lock', icon: 'lock-outline', onPress: saveFollowUp }]}
    >
      <QuestionList
        questions={questions}
        answers={form.values}
        errors={isSubmitted ? errors : {}}
        jobId={safetyDoc.jobId}
        onChange={(key, value) => form.setAnswers({ [key]: value })}
      />
    </Sheet>
  );
}

export function FollowUpSection({ safetyDoc }: { safetyDoc: SafetyDoc }): ReactElement | null {
  const { followUp } = safetyForms[safetyDoc.kind];
  const [isOpen, setIsOpen] = useState(false);
  if (!followUp) return null;
  if (safetyDoc.followUp) {
    const { name, recordedAt, data } = safetyDoc.followUp;
    return (
      <Section title={followUp.heading} hint={`${name} · ${formatInstant(recordedAt)}`}>
        <AnswerList questions={followUp.questions} answers={data} />
      </Section>
    );
  }
  if (safetyDoc.voidedAt) return null;
  return (
    <Section title={followUp.heading}>
      <Button variant="secondary" icon="check-all" label={followUp.actionLabel} onPress={() => setIsOpen(true)} />
      {isOpen && <FollowUpSheet safetyDoc={safetyDoc} followUp={followUp} onClose={() => setIsOpen(false)} />}
    </Section>
  );
}
