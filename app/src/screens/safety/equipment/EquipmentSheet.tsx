import { Columns } from '@/components/common';
import { ChoiceField, DateField, DraftNotice, NumberField, SelectField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { UserError } from '@/services/errors';
import { createId } from '@/services/ids';
import { canDeleteRecord, saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { equipmentItemDefinition } from '@soleboard/core/records/safety/equipmentItem';
import { equipmentTypes, listEquipmentTypes, type RegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { DUPLICATE_SERIAL_MESSAGE, isDuplicateEquipment } from '@soleboard/core/safety/serialNumbers';
import type { ReactElement } from 'react';
import { useActiveMembers } from '../useActiveMembers';

interface EquipmentSheetProps {
  register: RegisterKind;
  item?: RecordOf<'equipmentItems'>;
  onSaved?(itemId: string): void;
  onClose(): void;
}

export function EquipmentSheet({ register, item, onSaved, onClose }: EquipmentSheetProps): ReactElement {
  const types = listEquipmentTypes(register);
  const items = useRecords('equipmentItems');
  const holderOptions = [{ userId: null, name: 'Nobody' }, ...useActiveMembers()].map(({ userId, name }) => ({
    value: userId,
    label: name,
  }));
  const form = useDraftForm({
    schema: equipmentItemDefinition.input,
    draftKey: `equipment/${item?.id ?? register}`,
    initialValues: item ?? {
      type: types[0],
      serialNumber: '',
      model: '',
      safeWorkingLoadKg: null,
      manufacturedOn: null,
      holderId: null,
      location: '',
      retiredOn: null,
    },
  });
  const { bindField } = form;

  const saveItem = form.createSubmit(async (input) => {
    if (isDuplicateEquipment(input, item ?? null, items)) {
      throw new UserError(DUPLICATE_SERIAL_MESSAGE, { serialNumber: DUPLICATE_SERIAL_MESSAGE });
    }
    const itemId = item?.id ?? createId();
    await saveRecord('equipmentItems', itemId, input);
    onClose();
    onSaved?.(itemId);
  });

  return (
    <Sheet
      title={item ? 'Edit item' : 'Add item'}
      onClose={onClose}
      actions={[{ label: 'Save item', onPress: saveItem }]}
    >
      <DraftNotice form={form} />
      {(!item || canDeleteRecord('equipmentItems', item.id)) && (
        <ChoiceField
          label="What it is"
          options={types.map((value) => ({ value, label: equipmentTypes[value].label }))}
          {...bindField('type')}
        />
      )}
      <Columns>
        <TextField label="Serial number" kind="code" {...bindField('serialNumber')} />
        {register === 'loler' && (
          <NumberField label="Safe working load" suffix="kg" {...bindField('safeWorkingLoadKg')} />
        )}
      </Columns>
      <TextField label="Make and model" {...bindField('model')} />
      <DateField
        label="Date made"
        {...bindField('manufacturedOn')}
        onClear={() => bindField('manufacturedOn').onChange(null)}
      />
      <Columns>
        <SelectField label="Issued to" options={holderOptions} {...bindField('holderId')} />
        <TextField label="Kept at" placeholder="Yard or lorry" {...bindField('location')} />
      </Columns>
    </Sheet>
  );
}
