import { Card, FactRow, Notice, PanelColumns, RowCard, Section } from '@/components/common';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { saveRecord } from '@/services/recordService';
import { askToConfirm } from '@/stores/overlayStore';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { formatDate } from '@soleboard/core/rules/calendar';
import { equipmentStatuses, getEquipmentState, type EquipmentState } from '@soleboard/core/safety/equipmentState';
import { equipmentTypes, formatEquipmentName, listEquipmentFacts } from '@soleboard/core/safety/equipmentTypes';
import { useState, type ReactElement } from 'react';
import { getKindName, SafetyDocRow } from '../hub/SafetyDocRow';
import { kindStyles } from '../kindStyles';
import { EquipmentSheet } from './EquipmentSheet';

function describeState({ status, nextDueDate }: EquipmentState): string {
  if (status === 'retired') return 'It is out of service. Its history is kept.';
  if (status === 'quarantined') {
    return 'Do not use. It needs any defect closed out and any failed check passed again. If it has stopped a fall, scrap it.';
  }
  if (!nextDueDate) return 'Do not use it until it has passed a check.';
  return status === 'overdue'
    ? `Do not use. Its check was due by ${formatDate(nextDueDate)}.`
    : `The next check is due by ${formatDate(nextDueDate)}.`;
}

export function EquipmentItemScreen({ route, navigation }: ScreenProps<'EquipmentItem'>): ReactElement {
  const { equipmentItemId } = route.params;
  const item = useRecord('equipmentItems', equipmentItemId);
  const holder = useRecord('users', item?.holderId);
  const history = useRecordsWhere('safetyDocs', 'equipmentItemId', equipmentItemId);
  const today = useToday();
  const goBack = useGoBack();
  const [isEditing, setIsEditing] = useState(false);
  if (!item) return <MissingRecordScreen label="item" />;

  const { register, intervalMonths } = equipmentTypes[item.type];
  const state = getEquipmentState(item, history, today);
  const isInService = item.retiredOn === null;
  const startDoc = (kind: SafetyKind): void => navigation.navigate('NewSafetyDoc', { kind, equipmentItemId });
  const scrapItem = async (): Promise<void> => {
    const message = 'Destroy it so that nobody can use it. Its history stays on the register.';
    if (await askToConfirm({ title: 'Scrap this item?', message, confirmLabel: 'Scrap', isDestructive: true })) {
      await saveRecord('equipmentItems', equipmentItemId, { retiredOn: today });
    }
  };

  return (
    <Screen
      title={formatEquipmentName(item)}
      actions={[
        isInService && { label: kindStyles[register].addLabel, icon: 'plus', onPress: () => startDoc(register) },
      ]}
      menu={[
        { label: 'Edit item', icon: 'pencil-outline', onPress: () => setIsEditing(true) },
        isInService && {
          label: kindStyles.defect.addLabel,
          icon: kindStyles.defect.icon,
          onPress: () => startDoc('defect'),
        },
        isInService
          ? { label: 'Scrap item', icon: 'cancel', isDestructive: true, onPress: scrapItem }
          : {
              label: 'Undo scrapping',
              icon: 'undo',
              onPress: () => saveRecord('equipmentItems', equipmentItemId, { retiredOn: null }),
            },
        history.every(({ signedAt }) => !signedAt) && buildDeleteItem('equipmentItems', equipmentItemId, goBack),
      ]}
    >
      <Notice
        tone={equipmentStatuses[state.status].tone}
        title={equipmentStatuses[state.status].label}
        message={describeState(state)}
      />
      <PanelColumns>
        <Section title="Details">
          <Card>
            {listEquipmentFacts(item).map(([label, value]) => (
              <FactRow key={label} label={label} value={value} />
            ))}
            {holder && <FactRow label="Issued to" value={holder.name} />}
            {item.location ? <FactRow label="Kept at" value={item.location} /> : null}
            <FactRow label="Checked every" value={`${intervalMonths} months`} />
          </Card>
        </Section>
        <Section title="History" hint={history.length === 0 ? 'No checks yet.' : undefined}>
          {history.length > 0 && (
            <RowCard>
              {history.map((safetyDoc) => (
                <SafetyDocRow key={safetyDoc.id} safetyDoc={safetyDoc} title={getKindName(safetyDoc)} />
              ))}
            </RowCard>
          )}
        </Section>
      </PanelColumns>
      {isEditing && <EquipmentSheet register={register} item={item} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
