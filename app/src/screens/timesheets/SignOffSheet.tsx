import { AppText, ListRow, RowCard } from '@/components/common';
import { SignatureField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { Avatar } from '@/components/staff/Avatar';
import { useUser } from '@/hooks/useAccount';
import { useRecordMap } from '@/hooks/useRecords';
import { signTimesheet, type TimesheetWrite } from '@/services/timesheetService';
import { showToast } from '@/stores/overlayStore';
import { formatCount } from '@soleboard/core/rules/text';
import { formatWeekTotals } from '@soleboard/core/timesheets/hours';
import { useState, type ReactElement } from 'react';

interface SignOffSheetProps {
  writes: readonly TimesheetWrite[];
  onSigned?(): void;
  onClose(): void;
}

/** Signs off one or several timesheets with one signature. */
export function SignOffSheet({ writes, onSigned, onClose }: SignOffSheetProps): ReactElement {
  const signer = useUser();
  const users = useRecordMap('users');
  const [signatureKey, setSignatureKey] = useState<string | null>(null);

  const signAll = async (): Promise<void> => {
    await Promise.all(writes.map((write) => signTimesheet(write, signer, signatureKey)));
    onSigned?.();
    onClose();
    showToast(`${formatCount(writes.length, 'timesheet')} signed off`);
  };

  return (
    <Sheet
      title="Sign off the week"
      onClose={onClose}
      actions={[{ label: 'Sign off and lock', icon: 'lock-outline', onPress: signAll }]}
    >
      <RowCard>
        {writes.map(({ id, input }) => {
          const name = users.get(input.userId)?.name ?? '';
          return (
            <ListRow key={id} leading={<Avatar name={name} />} title={name} subtitle={formatWeekTotals(input.days)} />
          );
        })}
      </RowCard>
      <SignatureField
        label="Your signature"
        hint={`Optional. It is signed off as ${signer.name} either way.`}
        value={signatureKey}
        onChange={setSignatureKey}
      />
      <AppText>Once signed off, these hours cannot be changed.</AppText>
    </Sheet>
  );
}
