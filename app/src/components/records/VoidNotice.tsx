import { useRecord } from '@/hooks/useRecords';
import type { VoidFields } from '@soleboard/core/records/definition';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { Notice } from '../common';

/** Says who voided a record, when and why. It renders nothing for a record that stands. */
export function VoidNotice({ record }: { record: VoidFields }): ReactElement | null {
  const user = useRecord('users', record.voidedBy);
  if (!record.voidedAt) return null;
  return (
    <Notice
      tone="danger"
      icon="cancel"
      title="Void"
      message={`${joinParts([user?.name, formatInstant(record.voidedAt)])}\n${record.voidReason}`}
    />
  );
}
