import { EmptyState } from '@/components/common';
import { Screen } from '@/components/frame';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';

/** The server stores only drawings that build, so this shows when the app is older than the server. */
export function UnbuildableDrawingScreen({
  drawing,
  message,
}: {
  drawing: RecordOf<'drawings'>;
  message: string;
}): ReactElement {
  return (
    <Screen title={getDrawingTitle(drawing)}>
      <EmptyState icon="update" tone="warning" title="Update the app to open this drawing" message={message} />
    </Screen>
  );
}
