import { Button, Card, Columns, Notice } from '@/components/common';
import { ChoiceField, DraftNotice, SwitchField, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen, type MenuItems } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { canDeleteRecord, saveRecord, waitForDelivery } from '@/services/recordService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import { sizes } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { InviteNotice } from './InviteNotice';
import { assertOwnerRemains, personFormSchema, savePerson } from './personForm';
import { accessDescriptions, accessLabels, getAccess, type Access } from './staffStatus';

const LOGIN_ACCESS: readonly Access[] = ['lead', 'inspector', 'manager', 'owner'];

function buildMenu(user: RecordOf<'users'>, onRemoved: () => void): MenuItems {
  const deactivateUser = async (): Promise<void> => {
    assertOwnerRemains(user);
    const accessText = user.email && 'Their access ends now. Their phone sends any signed work, then clears itself.';
    const isConfirmed = await askToConfirm({
      title: `Deactivate ${user.name}?`,
      message: joinParts([accessText, 'They come off upcoming bookings. Their past work is kept.'], ' '),
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await waitForDelivery(await saveRecord('users', user.id, { active: false }));
    onRemoved();
  };
  const isDeletable = !user.email && !user.joinedAt && canDeleteRecord('users', user.id);
  return [
    user.active && { label: 'Deactivate', icon: 'account-off-outline', isDestructive: true, onPress: deactivateUser },
    isDeletable &&
      buildDeleteItem('users', user.id, onRemoved, 'They are taken out of every gang. This cannot be undone.'),
  ];
}

function DeactivatedNotice({ user }: { user: RecordOf<'users'> }): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="account-off-outline"
      title={joinParts(['Deactivated', user.deactivatedAt && formatInstant(user.deactivatedAt, 'D MMM YYYY')], ' ')}
      message={user.email ? 'Reactivating them e-mails a new invite.' : 'Reactivate them to put them in gangs again.'}
    >
      <Button variant="secondary" label="Reactivate" onPress={() => saveRecord('users', user.id, { active: true })} />
    </Notice>
  );
}

export function PersonScreen({ route: { params } }: ScreenProps<'Person'>): ReactElement {
  const [userId] = useState(() => params?.userId ?? createId());
  const isNew = !params?.userId;
  const user = useRecord('users', userId);
  const invite = useRecordsWhere('invites', 'userId', userId).at(0);
  const company = useCompany();
  const goBack = useGoBack();
  const form = useDraftForm({
    schema: personFormSchema,
    draftKey: `person/${params?.userId ?? 'new'}`,
    initialValues: {
      name: user?.name ?? '',
      phone: user?.phone ?? null,
      access: user ? getAccess(user, invite) : params?.access === 'none' ? 'none' : 'lead',
      email: user?.email ?? invite?.email ?? null,
      isDefaultInspector: company.defaultInspectorId === (isNew ? null : userId),
    },
  });
  const { values, bindField } = form;
  if (!isNew && !user) return <MissingRecordScreen label="person" />;

  const submitPerson = form.createSubmit(async (input) => {
    const isInvited = await savePerson({ userId, user, invite, company }, input);
    if (isInvited) showToast(`Invite on its way to ${input.email}`);
    goBack();
  });
  const hasLogin = Boolean(user?.email);
  const sendsInvite = values.access !== 'none' && !hasLogin && values.email !== invite?.email;
  const accessChoices: readonly Access[] = hasLogin ? LOGIN_ACCESS : [...LOGIN_ACCESS, 'none'];

  return (
    <Screen
      title={!isNew && user ? user.name : 'Add a person'}
      layout="form"
      onSubmit={submitPerson}
      actions={[{ label: sendsInvite ? 'Send invite' : 'Save', onPress: submitPerson }]}
      menu={!isNew && user ? buildMenu(user, goBack) : []}
    >
      <DraftNotice form={form} />
      {user && !user.active && <DeactivatedNotice user={user} />}
      {invite && !isNew && <InviteNotice invite={invite} onWithdrawn={goBack} />}
      <Card>
        <Columns minWidth={sizes.sidebar}>
          <TextField label="Name" kind="name" {...bindField('name')} />
          <TextField label="Phone" kind="phone" {...bindField('phone')} />
        </Columns>
      </Card>
      <Card>
        <ChoiceField<Access>
          label="Role"
          hint={accessDescriptions[values.access]}
          options={accessChoices.map((value) => ({ value, label: accessLabels[value] }))}
          {...bindField('access')}
          onChange={(access) => {
            bindField('access').onChange(access);
            if (access === 'none') bindField('email').onChange(invite?.email ?? null);
          }}
        />
        {values.access !== 'none' && (
          <TextField
            label="E-mail"
            kind="email"
            readOnly={hasLogin}
            hint={hasLogin ? 'They sign in with this address.' : 'They join when they sign in with this address.'}
            {...bindField('email')}
          />
        )}
        {values.access === 'inspector' && (user?.active ?? true) && (
          <SwitchField
            label="Default inspector"
            hint="Suggested at each handover, and given the live jobs that have no inspector."
            {...bindField('isDefaultInspector')}
          />
        )}
      </Card>
    </Screen>
  );
}
