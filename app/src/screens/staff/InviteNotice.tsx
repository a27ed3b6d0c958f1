import { Button, Notice } from '@/components/common';
import { useRecordsWhere } from '@/hooks/useRecords';
import { deleteRecord, queueAction, saveRecord } from '@/services/recordService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { isInviteExpired } from './staffStatus';

function describeInvite(invite: RecordOf<'invites'>, hasFailed: boolean): { title: string; message: string } {
  if (hasFailed) {
    return { title: 'The invite could not be delivered', message: 'Check the address, then send it again.' };
  }
  if (isInviteExpired(invite)) return { title: 'The invite has expired', message: 'Send it again to let them join.' };
  const sentText = invite.sentAt ? `Sent ${formatInstant(invite.sentAt)}.` : 'It will be sent when you have signal.';
  return { title: 'Invited', message: `${sentText} They join by signing in as ${invite.email}.` };
}

export function InviteNotice({
  invite,
  onWithdrawn,
}: {
  invite: RecordOf<'invites'>;
  onWithdrawn(): void;
}): ReactElement {
  const hasFailed = useRecordsWhere('messages', 'recordId', invite.id)[0]?.status === 'failed';

  const resendInvite = async (): Promise<void> => {
    await queueAction('invites', invite.id, { action: 'resend', label: 'Invite sent again' });
    showToast(`Invite on its way to ${invite.email}`);
  };

  const withdrawInvite = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: 'Withdraw this invite?',
      message: 'They will not be able to join. They stay on your staff list without a login.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord('invites', invite.id);
    // A person without a login must not remain on offer as an inspector.
    await saveRecord('users', invite.userId, { role: 'lead' });
    onWithdrawn();
  };

  return (
    <Notice
      tone={hasFailed || isInviteExpired(invite) ? 'danger' : 'warning'}
      icon="email-outline"
      {...describeInvite(invite, hasFailed)}
    >
      <Button variant="secondary" label="Send again" onPress={resendInvite} />
      <Button variant="secondary" label="Withdraw invite" onPress={withdrawInvite} />
    </Notice>
  );
}
