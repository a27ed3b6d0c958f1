import { SelectField, type Option } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { useRecordMap } from '@/hooks/useRecords';
import { findRecord } from '@/services/recordService';
import { joinParts } from '@soleboard/core/rules/text';
import { copyEquipment, type EquipmentSnapshot } from '@soleboard/core/safety/answers';
import { equipmentTypes, formatEquipmentName, type RegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { EquipmentSheet } from '../equipment/EquipmentSheet';

const unregisteredOption: Option<string> = { value: '', label: 'Not on a register' };

interface EquipmentFieldProps extends FieldBinding<EquipmentSnapshot | null> {
  label: string;
  hint?: string;
  /** Without it, the field offers both registers and may be left blank. */
  register?: RegisterKind;
}

export function EquipmentField({ register, value, onChange, ...frameProps }: EquipmentFieldProps): ReactElement {
  const items = useRecordMap('equipmentItems');
  const users = useRecordMap('users');
  const [isAdding, setIsAdding] = useState(false);
  const options = [...items.values()]
    .filter((item) => !item.retiredOn && (!register || equipmentTypes[item.type].register === register))
    .map((item) => ({
      value: item.id,
      label: formatEquipmentName(item),
      hint: joinParts([item.model, users.get(item.holderId ?? '')?.name]),
    }));
  const selectItem = (itemId: string): void => {
    const item = findRecord('equipmentItems', itemId);
    onChange(item ? copyEquipment(item) : null);
  };
  return (
    <>
      <SelectField
        {...frameProps}
        options={[...(register ? [] : [unregisteredOption]), ...sortBy(options, 'label')]}
        value={value?.id ?? ''}
        onChange={selectItem}
        addAction={register && { label: 'Add an item', onPress: () => setIsAdding(true) }}
      />
      {register && isAdding && (
        <EquipmentSheet register={register} onSaved={selectItem} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
