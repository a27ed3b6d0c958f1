import { Card, Columns, Stack } from '@/components/common';
import {
  CheckboxField,
  ChoiceField,
  DateField,
  FieldFrame,
  MultiChoiceField,
  PhotoStrip,
  SelectField,
  TextField,
  TimeField,
} from '@/components/fields';
import { useLayout } from '@/hooks/useLayout';
import { getAnswer, type Answers } from '@soleboard/core/safety/answers';
import { groupAdjacent, hasLongOptions, listAsked, type Question } from '@soleboard/core/safety/questions';
import { isScalarQuestion } from '@soleboard/core/safety/safetyDoc';
import { chunk, xor } from 'lodash-es';
import type { ReactElement } from 'react';
import { HazardsField } from '../rams/HazardsField';
import { MethodField } from '../rams/MethodField';
import { RescuePlanField } from '../rams/RescuePlanField';
import { ScaffoldsField } from '../rams/ScaffoldsField';
import { ChecklistField } from './ChecklistField';
import { EquipmentField } from './EquipmentField';
import { createOptions } from './options';
import { PeopleField } from './PeopleField';

/** A choice with more options than this opens a list. */
const MAX_CHIP_COUNT = 8;

interface QuestionListProps {
  questions: readonly Question[];
  answers: Answers;
  errors: Record<string, string>;
  jobId: string | null;
  onChange(key: string, value: unknown): void;
}

function QuestionField({
  question,
  answers,
  errors,
  jobId,
  onChange,
}: Omit<QuestionListProps, 'questions'> & { question: Question }): ReactElement {
  const { key, label, hint } = question;
  const frame = { label, hint, error: errors[key] };
  const field = { ...frame, onChange: (value: unknown) => onChange(key, value) };
  switch (question.type) {
    case 'text':
      return (
        <TextField
          {...field}
          value={getAnswer(answers, key, 'text')}
          lineCount={question.lineCount}
          placeholder={question.placeholder}
          kind={question.isName ? 'name' : 'text'}
        />
      );
    case 'date':
      return (
        <DateField
          {...field}
          value={getAnswer(answers, key, 'date')}
          placeholder="Choose"
          onClear={question.requiredMessage ? undefined : () => onChange(key, null)}
        />
      );
    case 'time':
      return <TimeField {...field} value={getAnswer(answers, key, 'time')} />;
    case 'choice': {
      const Field = question.options.length > MAX_CHIP_COUNT ? SelectField : ChoiceField;
      return <Field {...field} options={createOptions(question.options)} value={getAnswer(answers, key, 'choice')} />;
    }
    case 'ticks': {
      const ticked = getAnswer(answers, key, 'ticks');
      if (!hasLongOptions(question)) {
        return <MultiChoiceField {...field} options={createOptions(question.options)} value={ticked} />;
      }
      return (
        <FieldFrame {...frame}>
          <Stack gap="xs">
            {question.options.map((option) => (
              <CheckboxField
                key={option}
                label={option}
                value={ticked.includes(option)}
                onChange={() => onChange(key, xor(ticked, [option]))}
              />
            ))}
          </Stack>
        </FieldFrame>
      );
    }
    case 'photos':
      return <PhotoStrip {...field} value={getAnswer(answers, key, 'photos')} />;
    case 'checklist':
      return (
        <ChecklistField
          {...field}
          question={question}
          items={listAsked(question.items, answers)}
          value={getAnswer(answers, key, 'checklist')}
        />
      );
    case 'people':
      return <PeopleField {...field} showsCards={question.showsCards} value={getAnswer(answers, key, 'people')} />;
    case 'equipment':
      return <EquipmentField {...field} register={question.register} value={getAnswer(answers, key, 'equipment')} />;
    case 'scaffolds':
      return <ScaffoldsField {...field} jobId={jobId} value={getAnswer(answers, key, 'scaffolds')} />;
    case 'hazards':
      return <HazardsField {...field} value={getAnswer(answers, key, 'hazards')} />;
    case 'method':
      return <MethodField {...field} value={getAnswer(answers, key, 'method')} />;
    case 'rescuePlan':
      return <RescuePlanField value={getAnswer(answers, key, 'rescuePlan')} />;
  }
}

function sharesCard(question: Question): boolean {
  return isScalarQuestion(question) || ['ticks', 'photos', 'equipment'].includes(question.type);
}

/** Pairs neighbouring one-line fields. A phone has room only for a date beside its time. */
function groupIntoRows(questions: readonly Question[], isWide: boolean): Question[][] {
  const sharesRow = (question: Question): boolean => {
    const precedesDateAndTime = questions[questions.indexOf(question) + 2]?.type === 'time';
    if (question.type === 'text') return isWide && question.lineCount === undefined && !precedesDateAndTime;
    return question.type === 'time' || (question.type === 'date' && (isWide || question.requiredMessage !== undefined));
  };
  return groupAdjacent(questions, sharesRow).flatMap((group) => chunk(group, 2));
}

/** Neighbouring simple questions share a card. */
export function QuestionList({ questions, ...fieldProps }: QuestionListProps): ReactElement {
  const { isWide } = useLayout();
  const renderField = (question: Question): ReactElement => (
    <QuestionField key={question.key} question={question} {...fieldProps} />
  );
  const renderRow = (row: Question[]): ReactElement =>
    row.length === 1 ? renderField(row[0]) : <Columns key={row[0].key}>{row.map(renderField)}</Columns>;
  return (
    <Stack gap="lg">
      {groupAdjacent(listAsked(questions, fieldProps.answers), sharesCard).map((group) =>
        sharesCard(group[0]) ? (
          <Card key={group[0].key}>{groupIntoRows(group, isWide).map(renderRow)}</Card>
        ) : (
          renderField(group[0])
        ),
      )}
    </Stack>
  );
}
