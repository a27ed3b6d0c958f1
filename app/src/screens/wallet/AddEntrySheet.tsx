import { ListRow } from '@/components/common';
import { PickerSheet } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useRecordMap } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import { waitForDismissal } from '@/stores/overlayStore';
import { WALLET_KINDS, type WalletKind } from '@soleboard/core/records/wallet/walletItem';
import { walletKinds } from '@soleboard/core/wallet/entries';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { TrainingSheet } from '../safety/training/TrainingSheet';
import { useTrainingMatrix } from '../safety/training/useTrainingMatrix';
import { kindOptions } from './kindOptions';

type SheetName = 'kinds' | 'newCard' | 'matrix';

/** Asks what to add. A team card is a training record, either new or chosen from the matrix. */
export function AddEntrySheet({ onClose }: { onClose(): void }): ReactElement | null {
  const navigation = useAppNavigation();
  const trainingRecords = useRecordMap('trainingRecords');
  const [openSheet, setOpenSheet] = useState<SheetName | null>('kinds');
  const unlistedCards = useTrainingMatrix().rows.flatMap(({ name, cards }) =>
    compact(cards)
      .filter(({ id }) => !trainingRecords.get(id)?.showInWallet)
      .map(({ id, course }) => ({ value: id, label: name, hint: course })),
  );

  const switchSheet = async (name: SheetName): Promise<void> => {
    setOpenSheet(null);
    await waitForDismissal();
    setOpenSheet(name);
  };
  const selectKind = async (kind: WalletKind): Promise<void> => {
    if (kind === 'card') return switchSheet('newCard');
    onClose();
    navigation.navigate('WalletItem', { kind });
  };

  if (openSheet === null) return null;
  if (openSheet === 'newCard') return <TrainingSheet target={{ showInWallet: true }} onClose={onClose} />;
  if (openSheet === 'matrix') {
    return (
      <PickerSheet
        title="Which card?"
        options={unlistedCards}
        onSelect={(id) => saveRecord('trainingRecords', id, { showInWallet: true })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Add to the wallet" layout="list" onClose={onClose}>
      {WALLET_KINDS.map((kind) => {
        const { icon, tone, hint } = kindOptions[kind];
        return (
          <ListRow
            key={kind}
            icon={icon}
            tone={tone}
            title={walletKinds[kind].label}
            subtitle={hint}
            onPress={() => selectKind(kind)}
          />
        );
      })}
      {unlistedCards.length > 0 && (
        <ListRow
          icon="table-account"
          title="From the training matrix"
          subtitle="Show a card you have already entered"
          onPress={() => switchSheet('matrix')}
        />
      )}
    </Sheet>
  );
}
