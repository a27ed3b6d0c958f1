import { useGoBack } from '@/navigation/hooks';
import type { ReactElement } from 'react';
import { EmptyState } from '../common';
import { Screen } from './Screen';

/** For an address whose record is deleted, hidden from this role or not yet synced. `label` is its singular noun. */
export function MissingRecordScreen({ label }: { label: string }): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title={`This ${label} is not here`}
        message="It may have been deleted, or it has not reached this device yet."
        action={{ label: 'Go back', icon: 'chevron-left', onPress: goBack }}
      />
    </Screen>
  );
}
