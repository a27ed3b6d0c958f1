import { EmptyState, Grid, GridCell, Inline, Section, StatusTag, type Status } from '@/components/common';
import { useCompany, useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { drawingSizes } from '@/theme/drawings';
import { formatDrawingReference, getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { formatMetres, formatTonnes } from '@soleboard/core/scaffold/format';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import type { ReactElement } from 'react';
import { getSummaryStatus } from './checks/checkStatuses';
import { PictureCard } from './PictureCard';
import { useBuildResult } from './useBuildResult';

function getRevisionStatus({ revision, pdfKey }: RecordOf<'drawings'>): Status {
  return pdfKey
    ? { label: `Rev ${revision} issued`, tone: 'info', icon: 'file-check-outline' }
    : { label: `Rev ${revision} draft`, tone: 'neutral', icon: 'pencil-outline' };
}

function DrawingCard({ drawing, job }: JobTabProps & { drawing: RecordOf<'drawings'> }): ReactElement {
  const navigation = useAppNavigation();
  const { partOverrides } = useCompany();
  const result = useBuildResult(drawing);
  const model = result.ok ? result.model : null;
  return (
    <PictureCard
      drawing={drawing}
      pictureHeight={drawingSizes.cardPicture}
      title={getDrawingTitle(drawing)}
      subtitle={joinParts([
        formatDrawingReference(job.number, drawing.number),
        model && `${formatMetres(model.layout.height)} high`,
        model && `${formatTonnes(extendLoadList(model.loadList, drawing, partOverrides).totalWeightKg)} to load`,
      ])}
      onPress={() => navigation.navigate('Drawing', { drawingId: drawing.id })}
    >
      <Inline wraps>
        {model && <StatusTag {...getSummaryStatus(model.summary)} />}
        <StatusTag {...getRevisionStatus(drawing)} />
      </Inline>
    </PictureCard>
  );
}

export function JobDrawingsTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const { isWide, isDesk } = useLayout();
  const drawings = useRecordsWhere('drawings', 'jobId', job.id);
  const addAction = isOffice && {
    label: 'Add drawing',
    onPress: () => navigation.navigate('NewDrawing', { jobId: job.id }),
  };
  const wideColumnCount = isDesk ? 3 : 2;

  if (drawings.length === 0) {
    const message = isOffice
      ? 'Draw the scaffold to check it, price it and get its load list.'
      : 'The drawing and its load list show here once the office has made them.';
    return <EmptyState icon="pencil-ruler" title="No drawings yet" message={message} action={addAction} />;
  }
  return (
    <Section title="Drawings" link={addAction}>
      <Grid>
        {drawings.map((drawing) => (
          <GridCell key={drawing.id} columnCount={isWide ? wideColumnCount : 1}>
            <DrawingCard drawing={drawing} job={job} />
          </GridCell>
        ))}
      </Grid>
    </Section>
  );
}
