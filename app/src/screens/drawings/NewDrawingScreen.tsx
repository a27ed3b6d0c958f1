import { Grid, GridCell, Section } from '@/components/common';
import { ChoiceField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { UserError } from '@/services/errors';
import { drawingSizes } from '@/theme/drawings';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import { SYSTEM_LABELS, type ScaffoldSystem } from '@soleboard/core/scaffold/options';
import { STARTING_POINTS, type StartingPoint } from '@soleboard/core/scaffold/startingPoints';
import { groupBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { createDrawing } from './drawingWrites';
import { listOptions } from './params/paramFields';
import { PictureCard } from './PictureCard';

type StartingDrawing = StartingPoint & DrawingInput;

function groupStartingDrawings(system: ScaffoldSystem): Record<string, StartingDrawing[]> {
  return groupBy(
    STARTING_POINTS.map((point) => ({
      ...point,
      system,
      params: { ...point.params, ...point.systemParams?.[system] },
    })),
    ({ type }) => (type === 'independent' ? 'Independent scaffold' : 'Other types'),
  );
}

const startingDrawings = { tube: groupStartingDrawings('tube'), layher: groupStartingDrawings('layher') };

export function NewDrawingScreen({ route, navigation }: ScreenProps<'NewDrawing'>): ReactElement {
  const { jobId } = route.params;
  const { isWide, isDesk } = useLayout();
  const job = useRecord('jobs', jobId);
  const siblings = useRecordsWhere('drawings', 'jobId', jobId);
  const [chosenSystem, setChosenSystem] = useState<ScaffoldSystem>('tube');
  if (!job) return <MissingRecordScreen label="job" />;

  const wideColumnCount = isDesk ? 5 : 3;
  const startDrawing = async ({ name, type, system, params }: StartingDrawing): Promise<void> => {
    const result = buildScaffold({ type, system, params });
    if (!result.ok) throw new UserError(result.message);
    const drawingId = await createDrawing({ jobId, name, type, system, params: result.model.params }, siblings);
    navigation.replace('Drawing', { drawingId });
  };

  return (
    <Screen title="New drawing" subtitle={job.siteAddress}>
      <ChoiceField
        label="System"
        options={listOptions(SYSTEM_LABELS)}
        value={chosenSystem}
        onChange={setChosenSystem}
      />
      {Object.entries(startingDrawings[chosenSystem]).map(([heading, drawings], index) => (
        <Section
          key={heading}
          title={heading}
          hint={index === 0 ? 'Pick the nearest. Every size can be changed next.' : undefined}
        >
          <Grid>
            {drawings.map((drawing) => (
              <GridCell key={drawing.id} columnCount={isWide ? wideColumnCount : 2}>
                <PictureCard
                  drawing={drawing}
                  pictureHeight={isWide ? drawingSizes.wideStartingPicture : drawingSizes.startingPicture}
                  title={drawing.name}
                  subtitle={drawing.description}
                  onPress={() => startDrawing(drawing)}
                />
              </GridCell>
            ))}
          </Grid>
        </Section>
      ))}
    </Screen>
  );
}
