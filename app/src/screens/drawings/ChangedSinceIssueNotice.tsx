import { Notice } from '@/components/common';
import { isIssueOutdated } from '@soleboard/core/records/drawings/revisions';
import type { RecordOf } from '@soleboard/core/records/registry';
import { last } from 'lodash-es';
import type { ReactElement } from 'react';

/** Warns that the screen differs from the latest issued sheet. It renders nothing otherwise. */
export function ChangedSinceIssueNotice({ drawing }: { drawing: RecordOf<'drawings'> }): ReactElement | null {
  if (isIssueOutdated(drawing)) {
    return (
      <Notice
        tone="warning"
        title={`Rev ${drawing.revision} was issued under earlier rules`}
        message="Its PDF may not show the parts or checks that you see now. The office should issue it again."
      />
    );
  }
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
