import { ChoiceField } from '@/components/fields';
import { askToConfirm } from '@/stores/overlayStore';
import { SYSTEM_LABELS, type ScaffoldSystem } from '@soleboard/core/scaffold/options';
import { listSwitchLosses } from '@soleboard/core/scaffold/switchSystem';
import type { ReactElement } from 'react';
import { listOptions } from './paramFields';
import type { CustomFieldProps } from './paramForm';

/** Short enough to share one row of the editor's narrow column. */
const systemOptions = listOptions({ ...SYSTEM_LABELS, layher: 'Layher' });

export function SystemField({ form }: CustomFieldProps): ReactElement {
  const changeSystem = async (system: ScaffoldSystem): Promise<void> => {
    if (system === form.system) return;
    const losses = listSwitchLosses(form.model, system);
    const question = {
      title: `Switch to ${SYSTEM_LABELS[system]}?`,
      message: `The building stays as it is. These do not carry over: ${losses.join(', ')}.`,
      confirmLabel: 'Switch',
    };
    if (losses.length === 0 || (await askToConfirm(question))) form.changeSystem(system);
  };
  return (
    <ChoiceField
      label="System"
      options={systemOptions}
      value={form.system}
      onChange={(system) => void changeSystem(system)}
    />
  );
}
