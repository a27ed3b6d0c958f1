import { Card, Columns, Notice } from '@/components/common';
import {
  ChoiceField,
  DateField,
  DraftNotice,
  SuggestionChips,
  SwitchField,
  TextField,
  type Option,
} from '@/components/fields';
import { AttachmentField } from '@/components/fields/AttachmentField';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { walletSizes } from '@/theme/wallet';
import type { RecordOf } from '@soleboard/core/records/registry';
import { WALLET_KINDS, walletItemDefinition, type WalletKind } from '@soleboard/core/records/wallet/walletItem';
import { expiryStates, getExpiryState } from '@soleboard/core/rules/expiry';
import { describeExpiry, walletKinds } from '@soleboard/core/wallet/entries';
import { useState, type ReactElement } from 'react';
import { kindOptions } from './kindOptions';

/** A new team card is a training record, so `card` is offered only to an item that already is one. */
function listKindChoices(initialKind: WalletKind): Option<WalletKind>[] {
  return WALLET_KINDS.filter((kind) => kind !== 'card' || kind === initialKind).map((kind) => ({
    value: kind,
    label: walletKinds[kind].label,
  }));
}

function WalletItemForm({ item, kind }: { item?: RecordOf<'walletItems'>; kind: WalletKind }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [id] = useState(() => item?.id ?? createId());
  const form = useDraftForm({
    schema: walletItemDefinition.input,
    draftKey: `walletItem/${item?.id ?? kind}`,
    initialValues: item ?? {
      kind,
      title: '',
      issuer: '',
      reference: '',
      expires: null,
      fileKey: null,
      fileType: 'photo',
      isShared: true,
    },
  });
  const { values, bindField } = form;
  const { issuerLabel, referenceLabel } = walletKinds[values.kind];
  const titleSuggestions = values.title === '' ? kindOptions[values.kind].commonTitles : [];
  const expiryState = getExpiryState(values.expires, today);

  const openWallet = (): void => openSection(navigation, 'Wallet');
  const createSave = (onSaved: () => void): (() => Promise<void>) =>
    form.createSubmit(async (input) => {
      await saveRecord('walletItems', id, input);
      onSaved();
    });
  const saveItem = createSave(openWallet);
  const saveAndOpenPdf = createSave(() => navigation.navigate('Document', { collection: 'walletItems', id }));

  return (
    <Screen
      title={item ? 'Edit document' : 'Add document'}
      layout="form"
      onSubmit={saveItem}
      menu={[item && buildDeleteItem('walletItems', id, openWallet)]}
      actions={[
        item && { label: 'View PDF', icon: 'file-pdf-box', onPress: saveAndOpenPdf },
        { label: 'Save document', onPress: saveItem },
      ]}
    >
      <DraftNotice form={form} />
      <Card>
        <ChoiceField label="Type" options={listKindChoices(item?.kind ?? kind)} {...bindField('kind')} />
        <TextField label="Title" {...bindField('title')} />
        <SuggestionChips suggestions={titleSuggestions} onSelect={bindField('title').onChange} />
        <Columns minWidth={walletSizes.fieldColumn}>
          <TextField label={issuerLabel} kind="name" placeholder="Optional" {...bindField('issuer')} />
          <TextField label={referenceLabel} kind="code" placeholder="Optional" {...bindField('reference')} />
        </Columns>
        <DateField
          label="Expires"
          placeholder="Does not expire"
          {...bindField('expires')}
          onClear={() => bindField('expires').onChange(null)}
        />
        {expiryState !== 'valid' && (
          <Notice
            tone={expiryStates[expiryState].tone}
            title={describeExpiry(values.expires, today)}
            message="When it is renewed, change the date and the file here. Your link stays the same."
          />
        )}
      </Card>
      <Card>
        <AttachmentField label="Photo or PDF" keyField={bindField('fileKey')} typeField={bindField('fileType')} />
        <SwitchField
          label="Show on your link"
          hint="Anyone with your wallet link can see it"
          {...bindField('isShared')}
        />
      </Card>
      <MessageLog recordId={id} />
    </Screen>
  );
}

export function WalletItemScreen({ route: { params } }: ScreenProps<'WalletItem'>): ReactElement {
  const item = useRecord('walletItems', params?.walletItemId);
  if (params?.walletItemId && !item) return <MissingRecordScreen label="document" />;
  return (
    <WalletItemForm
      key={item?.id}
      item={item}
      kind={WALLET_KINDS.find((kind) => kind === params?.kind) ?? 'insurance'}
    />
  );
}
