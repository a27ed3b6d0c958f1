import { AppText, FigureTile, Inline, ListRow, StatusTag, type TableColumn } from '@/components/common';
import { MissingRecordScreen } from '@/components/frame';
import type { ScreenProps } from '@/navigation/types';
import { safetySizes } from '@/theme/safety';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { DUE_SOON_DAYS, equipmentStatuses, isUnusable, type RegisterRow } from '@soleboard/core/safety/equipmentState';
import { formatEquipmentName, formatSafeWorkingLoad, isRegisterKind } from '@soleboard/core/safety/equipmentTypes';
import { useState, type ReactElement } from 'react';
import { createStatus, kindStyles } from '../kindStyles';
import { SearchableListScreen } from '../SearchableListScreen';
import { EquipmentSheet } from './EquipmentSheet';
import { useRegisterRows } from './useRegisterRows';

function renderStatus({ status }: RegisterRow): ReactElement {
  return <StatusTag {...createStatus(equipmentStatuses[status])} />;
}

function renderName({ item }: RegisterRow): ReactElement {
  const details = joinParts([item.model, formatSafeWorkingLoad(item)]);
  return (
    <>
      <AppText variant="strong" numberOfLines={2}>
        {formatEquipmentName(item)}
      </AppText>
      {details ? (
        <AppText variant="small" numberOfLines={1}>
          {details}
        </AppText>
      ) : null}
    </>
  );
}

const columns: TableColumn<RegisterRow>[] = [
  { title: 'Item', flex: 3, render: renderName },
  { title: 'Held by or kept at', flex: 2, render: ({ item, holderName }) => holderName || item.location },
  {
    title: 'Next due',
    width: safetySizes.dateColumn,
    render: ({ nextDueDate }) => (nextDueDate ? formatDate(nextDueDate) : ''),
  },
  { title: 'Status', width: safetySizes.statusColumn, render: renderStatus },
];

function listSearchTerms({ item, holderName }: RegisterRow): string[] {
  return [formatEquipmentName(item), item.model, item.location, holderName];
}

function RegisterFigures({ rows }: { rows: readonly RegisterRow[] }): ReactElement {
  const dueSoonCount = rows.filter(({ status }) => status === 'dueSoon').length;
  const usableCount = dueSoonCount + rows.filter(({ status }) => status === 'inDate').length;
  const unusableCount = rows.filter(({ status }) => isUnusable(status)).length;
  const quarantinedCount = rows.filter(({ status }) => status === 'quarantined').length;
  return (
    <Inline gap="md">
      <FigureTile
        figure={String(usableCount)}
        label="Fit for use"
        detail={`${dueSoonCount} due in ${DUE_SOON_DAYS} days`}
        icon="check-circle-outline"
        tone="good"
      />
      <FigureTile
        figure={String(unusableCount)}
        label="Do not use"
        detail={`${quarantinedCount} in quarantine`}
        icon="cancel"
        tone={unusableCount > 0 ? 'danger' : 'neutral'}
      />
    </Inline>
  );
}

export function EquipmentRegisterScreen({ route, navigation }: ScreenProps<'EquipmentRegister'>): ReactElement {
  const { register } = route.params;
  const rows = useRegisterRows(register);
  const [isAdding, setIsAdding] = useState(false);
  if (!isRegisterKind(register)) return <MissingRecordScreen label="register" />;
  const { listTitle, icon, tone } = kindStyles[register];
  const openItem = (equipmentItemId: string): void => navigation.navigate('EquipmentItem', { equipmentItemId });
  const openPdf = (): void => navigation.navigate('Document', { collection: 'equipmentItems', id: rows[0].item.id });

  return (
    <SearchableListScreen
      title={listTitle}
      searchPlaceholder="Serial number or name"
      listSearchTerms={listSearchTerms}
      add={{ label: 'Add item', onPress: () => setIsAdding(true) }}
      menu={[
        rows.length > 0 && {
          label: 'Register PDF',
          hint: 'View, save or share',
          icon: 'file-pdf-box',
          onPress: openPdf,
        },
      ]}
      emptyState={{
        icon,
        tone,
        title: 'Nothing on this register yet',
        message: 'Add each item with its serial number to see when its next check is due.',
      }}
      header={rows.length > 0 && <RegisterFigures rows={rows} />}
      items={rows}
      columns={columns}
      getKey={({ item }) => item.id}
      onPress={({ item }) => openItem(item.id)}
      renderRow={(row) => (
        <ListRow
          title={formatEquipmentName(row.item)}
          subtitle={joinParts([
            row.holderName || row.item.location,
            row.nextDueDate && `Due ${formatDate(row.nextDueDate)}`,
          ])}
          trailing={renderStatus(row)}
          onPress={() => openItem(row.item.id)}
        />
      )}
    >
      {isAdding && <EquipmentSheet register={register} onSaved={openItem} onClose={() => setIsAdding(false)} />}
    </SearchableListScreen>
  );
}
