import { DateField, DraftNotice, SelectField, SuggestionChips, SwitchField, TextField } from '@/components/fields';
import { AttachmentField } from '@/components/fields/AttachmentField';
import { Sheet } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { trainingRecordDefinition } from '@soleboard/core/records/safety/trainingRecord';
import { createSearchMatcher } from '@soleboard/core/rules/search';
import { COMMON_COURSES, getCourseKey } from '@soleboard/core/safety/training';
import { union } from 'lodash-es';
import type { ReactElement } from 'react';
import { useActiveMembers } from '../useActiveMembers';
import { useTrainingMatrix } from './useTrainingMatrix';

const MAX_SUGGESTION_COUNT = 4;

/** The `id` of the record to edit, or what is known about a new one. */
export interface TrainingTarget {
  id?: string;
  userId?: string;
  course?: string;
  showInWallet?: boolean;
}

export function TrainingSheet({
  target: { id, userId = '', course = '', showInWallet = false },
  onClose,
}: {
  target: TrainingTarget;
  onClose(): void;
}): ReactElement {
  const record = useRecord('trainingRecords', id);
  const memberOptions = useActiveMembers().map((member) => ({ value: member.userId, label: member.name }));
  const knownCourses = union(COMMON_COURSES, useTrainingMatrix().courses);
  const form = useDraftForm({
    schema: trainingRecordDefinition.input,
    draftKey: `training/${id ?? `${userId}/${course}`}`,
    initialValues: record ?? {
      userId,
      course,
      cardNumber: null,
      expires: null,
      fileKey: null,
      fileType: 'photo',
      showInWallet,
    },
  });
  const { values, bindField } = form;
  const matchesCourse = createSearchMatcher(values.course);
  const suggestions = knownCourses.includes(values.course)
    ? []
    : knownCourses.filter((name) => matchesCourse(getCourseKey(name))).slice(0, MAX_SUGGESTION_COUNT);

  const saveTraining = form.createSubmit(async (input) => {
    await saveRecord('trainingRecords', id ?? createId(), input);
    onClose();
  });

  return (
    <Sheet
      title={id ? 'Edit training' : 'Add training'}
      onClose={onClose}
      actions={[
        record && { label: 'Delete', onPress: buildDeleteItem('trainingRecords', record.id, onClose).onPress },
        { label: 'Save training', onPress: saveTraining },
      ]}
    >
      <DraftNotice form={form} />
      <SelectField label="Person" options={memberOptions} {...bindField('userId')} />
      <TextField label="Course or card" placeholder="Start typing" {...bindField('course')} />
      <SuggestionChips suggestions={suggestions} onSelect={bindField('course').onChange} />
      <TextField label="Card number" kind="code" {...bindField('cardNumber')} />
      <DateField
        label="Expires"
        placeholder="Does not expire"
        {...bindField('expires')}
        onClear={() => bindField('expires').onChange(null)}
      />
      <AttachmentField
        label="Photo or PDF of the card"
        keyField={bindField('fileKey')}
        typeField={bindField('fileType')}
      />
      <SwitchField
        label="Show in the company wallet"
        hint="Anyone with your wallet link can see it"
        {...bindField('showInWallet')}
      />
    </Sheet>
  );
}
