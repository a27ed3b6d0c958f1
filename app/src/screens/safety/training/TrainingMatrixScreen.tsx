import { EmptyState, ListRow, Notice, RowCard, Section, StatusTag } from '@/components/common';
import { Screen } from '@/components/frame';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { formatDate } from '@soleboard/core/rules/calendar';
import { expiryStates, getExpiryState } from '@soleboard/core/rules/expiry';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { listFlaggedCards } from '@soleboard/core/safety/training';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { createStatus } from '../kindStyles';
import { TrainingGrid, type TrainingViewProps } from './TrainingGrid';
import { TrainingSheet, type TrainingTarget } from './TrainingSheet';
import { useTrainingMatrix } from './useTrainingMatrix';

/** Names the flagged cards, whose columns or rows may be scrolled out of view. */
function ExpiryNotice({ matrix }: TrainingViewProps): ReactElement | null {
  const today = useToday();
  const lines = listFlaggedCards(matrix, today).map(
    ({ name, course, expires }) =>
      `${name}: ${course}, ${expiryStates[getExpiryState(expires, today)].label.toLowerCase()}`,
  );
  return lines.length > 0 ? (
    <Notice tone="warning" title={`${formatCount(lines.length, 'card')} to renew`} message={lines.join('\n')} />
  ) : null;
}

function TrainingList({ matrix, onSelect }: TrainingViewProps): ReactElement[] {
  const today = useToday();
  return matrix.rows.map(({ userId, name, cards }) => (
    <Section
      key={userId}
      title={name}
      hint={cards.some(Boolean) ? undefined : 'No training recorded.'}
      link={
        onSelect && {
          label: 'Add',
          accessibilityLabel: `Add training for ${name}`,
          onPress: () => onSelect({ userId }),
        }
      }
    >
      {cards.some(Boolean) && (
        <RowCard>
          {compact(cards).map(({ id, course, cardNumber, expires }) => (
            <ListRow
              key={id}
              title={course}
              subtitle={joinParts([
                cardNumber && `No. ${cardNumber}`,
                expires ? `To ${formatDate(expires)}` : 'No expiry',
              ])}
              trailing={<StatusTag {...createStatus(expiryStates[getExpiryState(expires, today)])} />}
              onPress={onSelect && (() => onSelect({ id }))}
            />
          ))}
        </RowCard>
      )}
    </Section>
  ));
}

export function TrainingMatrixScreen({ navigation }: ScreenProps<'TrainingMatrix'>): ReactElement {
  const isOffice = useIsOffice();
  const { isWide } = useLayout();
  const matrix = useTrainingMatrix();
  const [latestRecord] = useRecords('trainingRecords');
  const [target, setTarget] = useState<TrainingTarget | null>(null);
  const hasTraining = matrix.courses.length > 0;
  const addAction = isOffice && { label: 'Add training', icon: 'plus' as const, onPress: () => setTarget({}) };
  const openPdf = (): void => navigation.navigate('Document', { collection: 'trainingRecords', id: latestRecord.id });
  const TrainingView = isWide ? TrainingGrid : TrainingList;

  return (
    <Screen
      title="Training matrix"
      actions={hasTraining ? [{ label: 'View PDF', icon: 'file-pdf-box', onPress: openPdf }, addAction] : []}
    >
      <ExpiryNotice matrix={matrix} />
      {hasTraining ? (
        <TrainingView matrix={matrix} onSelect={isOffice ? setTarget : undefined} />
      ) : (
        <EmptyState
          icon="card-account-details-outline"
          title="No training recorded yet"
          message="Cards added here go into your RAMS, and are flagged 30 days before they expire."
          action={addAction}
        />
      )}
      {target && <TrainingSheet target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
