import { Notice } from '@/components/common';
import type { RecordOf } from '@soleboard/core/records/registry';
import { last } from 'lodash-es';
import type { ReactElement } from 'react';

/** Warns that the screen shows a draft that differs from the latest issued sheet. It renders nothing otherwise. */
export function ChangedSinceIssueNotice({ drawing }: { drawing: RecordOf<'drawings'> }): ReactElement | null {
  const latestFinal = last(drawing.finals);
  if (!latestFinal || drawing.pdfKey) return null;
  return (
    <Notice
      tone="warning"
      title={`Changed since Rev ${latestFinal.revision} was issued`}
      message={`This is Rev ${drawing.revision}, which is still a draft.`}
    />
  );
}
