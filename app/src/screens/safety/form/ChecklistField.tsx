import { RowCard, Section } from '@/components/common';
import { TextField } from '@/components/fields';
import { CheckRow } from '@/components/fields/CheckRow';
import type { FieldBinding } from '@/hooks/useDraftForm';
import type { AnswerOf } from '@soleboard/core/safety/answers';
import type { CheckItem, QuestionOf } from '@soleboard/core/safety/questions';
import type { ReactElement } from 'react';

interface ChecklistFieldProps extends FieldBinding<AnswerOf<'checklist'>> {
  question: QuestionOf<'checklist'>;
  /** The items that apply, given the other answers. */
  items: readonly CheckItem[];
}

export function ChecklistField({
  question: { label, verdicts, notePrompt },
  items,
  value,
  onChange,
  error,
}: ChecklistFieldProps): ReactElement {
  const unanswered = items.filter((item) => !value[item.key]);
  const passUnanswered = (): void =>
    onChange({ ...value, ...Object.fromEntries(unanswered.map(({ key }) => [key, { ok: true, note: '' }])) });
  return (
    <Section
      title={`${label} · ${items.length - unanswered.length} of ${items.length}`}
      link={
        unanswered.length > 0 && {
          label: unanswered.length === items.length ? 'Tick all' : 'Tick the rest',
          onPress: passUnanswered,
        }
      }
    >
      <RowCard>
        {items.map(({ key, label: itemLabel, hint }) => {
          const check = value[key];
          return (
            <CheckRow
              key={key}
              label={itemLabel}
              hint={hint}
              verdicts={verdicts}
              value={check?.ok}
              error={error !== undefined && !check && 'Answer this one.'}
              onChange={(ok) => onChange({ ...value, [key]: { ok, note: check?.note ?? '' } })}
            >
              {check?.ok === false && (
                <TextField
                  label={`Note on ${itemLabel}`}
                  hidesLabel
                  placeholder={notePrompt}
                  value={check.note}
                  error={error && !check.note.trim() ? 'Add a note.' : undefined}
                  onChange={(note) => onChange({ ...value, [key]: { ok: false, note } })}
                />
              )}
            </CheckRow>
          );
        })}
      </RowCard>
    </Section>
  );
}
