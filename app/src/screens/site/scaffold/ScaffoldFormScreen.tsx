import { Card, Columns } from '@/components/common';
import { DateField, DraftNotice, SelectField, SwitchField, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { sizes } from '@/theme';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import { findLast } from 'lodash-es';
import type { ReactElement } from 'react';
import { LoadClassField } from '../common/LoadClassField';
import { getDrawingFormValues, getScaffoldFormValues, saveScaffoldForm, scaffoldFormSchema } from './scaffoldForm';

export function ScaffoldFormScreen({ route, navigation }: ScreenProps<'ScaffoldForm'>): ReactElement {
  const { jobId, scaffoldId } = route.params;
  const job = useRecord('jobs', jobId);
  const scaffold = useRecord('scaffolds', scaffoldId) ?? null;
  const drawings = useRecordsWhere('drawings', 'jobId', jobId);
  const hasCertificate = useRecordsWhere('handovers', 'scaffoldId', scaffoldId).some((handover) => !handover.voidedAt);
  const usedDrawingIds = useRecordsWhere('scaffolds', 'jobId', jobId).map(({ drawingId }) => drawingId);
  const oldestUnusedDrawing = findLast(drawings, ({ id }) => !usedDrawingIds.includes(id));
  const drawingValues = !scaffold && job && oldestUnusedDrawing && getDrawingFormValues(oldestUnusedDrawing, job);
  const goBack = useGoBack();
  const form = useDraftForm({
    schema: scaffoldFormSchema,
    draftKey: `scaffold/${scaffoldId ?? jobId}`,
    initialValues: { ...getScaffoldFormValues(scaffold), ...drawingValues },
  });
  if (!job || (scaffoldId && !scaffold)) return <MissingRecordScreen label={job ? 'scaffold' : 'job'} />;

  const { values, bindField } = form;
  const drawingOptions = [
    ...drawings.map((drawing) => ({
      value: drawing.id,
      label: getDrawingTitle(drawing),
      hint: `Revision ${drawing.revision}`,
    })),
    { value: null, label: 'No drawing' },
  ];

  const chooseDrawing = (drawingId: string | null): void => {
    bindField('drawingId').onChange(drawingId);
    const drawing = drawings.find(({ id }) => id === drawingId);
    if (!drawing || scaffold) return;
    const { description, loadClass } = getDrawingFormValues(drawing, job);
    const hasTypedDescription = !['', ...drawings.map(getDrawingTitle)].includes(values.description);
    if (!hasTypedDescription) bindField('description').onChange(description);
    bindField('loadClass').onChange(loadClass);
  };

  const saveScaffold = form.createSubmit(async (input) => {
    const savedId = await saveScaffoldForm(jobId, scaffold, input);
    if (scaffold) goBack();
    else navigation.replace('Scaffold', { scaffoldId: savedId });
  });

  return (
    <Screen
      title={scaffold ? 'Edit scaffold' : 'New scaffold'}
      subtitle={job.siteAddress}
      layout="form"
      onSubmit={saveScaffold}
      actions={[{ label: 'Save scaffold', onPress: saveScaffold }]}
    >
      <DraftNotice form={form} />
      <Card>
        {drawings.length > 0 && (
          <SelectField<string | null>
            label="From drawing"
            options={drawingOptions}
            value={values.drawingId}
            onChange={chooseDrawing}
          />
        )}
        <TextField label="Which scaffold is it?" placeholder="Rear elevation" {...bindField('description')} />
        {!hasCertificate && <LoadClassField {...bindField('loadClass')} />}
      </Card>
      {!hasCertificate && (
        <Card>
          <SwitchField
            label="Already standing"
            hint="It was handed over before you added it here."
            {...bindField('isAlreadyStanding')}
          />
          {values.isAlreadyStanding && (
            <Columns minWidth={sizes.sidebar}>
              <DateField label="Handed over on" {...bindField('handoverDate')} />
              <DateField
                label="Last passed inspection on"
                hint="Leave it empty if there has been none."
                {...bindField('priorInspectionDate')}
                onClear={() => bindField('priorInspectionDate').onChange(null)}
              />
            </Columns>
          )}
        </Card>
      )}
    </Screen>
  );
}
