import { RowCard, Section } from '@/components/common';
import { inspectionChecklist } from '@soleboard/core/site/checklists';
import type { ReactElement } from 'react';
import { ChecklistItemRow } from './ChecklistItemRow';
import { countFreePhotoSlots, findItemError, type FormItem, type InspectionForm } from './inspectionForm';

const hints = new Map(inspectionChecklist.map(({ label, hint }) => [label, hint]));

export function InspectionChecklist({
  form,
  showsErrors,
}: {
  form: InspectionForm;
  showsErrors: boolean;
}): ReactElement {
  const { items } = form.values;
  const answeredCount = items.filter((item) => item.ok !== null).length;

  const setItems = (changedItems: FormItem[]): void => {
    form.bindField('items').onChange(changedItems);
    form.bindField('checkedAt').onChange(new Date().toISOString());
  };
  // Reads the form rather than `items`, which is stale by the time the camera returns.
  const updateItem = (itemIndex: number, patch: Partial<FormItem>): void =>
    setItems(
      form.methods.getValues('items').map((item, index) => (index === itemIndex ? { ...item, ...patch } : item)),
    );
  const markRestLink = {
    label: answeredCount === 0 ? 'Mark all OK' : 'Mark the rest OK',
    onPress: () => setItems(items.map((item) => ({ ...item, ok: item.ok ?? true }))),
  };

  return (
    <Section
      title={`Checklist · ${answeredCount} of ${items.length}`}
      link={answeredCount < items.length && markRestLink}
    >
      <RowCard>
        {items.map((item, index) => (
          <ChecklistItemRow
            key={item.label}
            item={item}
            hint={hints.get(item.label) ?? ''}
            error={showsErrors ? findItemError(item) : undefined}
            canAddPhoto={countFreePhotoSlots(form.values) > 0}
            onChange={(patch) => updateItem(index, patch)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
