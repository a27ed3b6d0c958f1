import { Card, EmptyState, ListRow, RowCard, Section } from '@/components/common';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import { useIsOffice } from '@/hooks/useAccount';
import { useFailedCheckCount } from '@/hooks/useFailedCheckCount';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { colors, space } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { formatFailureCount } from '@soleboard/core/scaffold/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLoadWeight } from './useLoadWeight';

function DrawingCard({ drawing }: { drawing: RecordOf<'drawings'> }): ReactElement {
  const navigation = useAppNavigation();
  const weight = useLoadWeight([drawing]);
  const failCount = useFailedCheckCount(drawing);
  const revisionText = `Rev ${drawing.revision} ${drawing.pdfKey ? 'issued' : 'draft'}`;
  return (
    <RowCard>
      <View style={styles.picture}>
        <ScaffoldPicture drawing={drawing} />
      </View>
      <ListRow
        title={getDrawingTitle(drawing)}
        subtitle={joinParts([revisionText, failCount > 0 && formatFailureCount(failCount)])}
        icon={failCount > 0 ? 'alert-circle' : 'pencil-ruler'}
        tone={failCount > 0 ? 'danger' : 'info'}
        onPress={() => navigation.navigate('Drawing', { drawingId: drawing.id })}
      />
      <ListRow
        title="Load list"
        subtitle={weight}
        icon="truck-outline"
        tone="warning"
        onPress={() => navigation.navigate('LoadList', { drawingId: drawing.id })}
      />
    </RowCard>
  );
}

export function BookingDrawings({ jobId }: { jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const drawings = useRecordsWhere('drawings', 'jobId', jobId);
  return (
    <Section title="Drawing and load list">
      {drawings.length === 0 && (
        <Card>
          <EmptyState
            icon="pencil-ruler"
            title="No drawing yet"
            message="Once the scaffold is drawn, its load list shows here."
            action={isOffice && { label: 'Draw scaffold', onPress: () => navigation.navigate('NewDrawing', { jobId }) }}
          />
        </Card>
      )}
      {drawings.map((drawing) => (
        <DrawingCard key={drawing.id} drawing={drawing} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { height: scheduleSizes.bookingPicture, padding: space.md, backgroundColor: colors.scene },
});
