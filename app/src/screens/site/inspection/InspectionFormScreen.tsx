import { AppText, Notice, PanelColumns } from '@/components/common';
import { DraftNotice, SignatureSheet } from '@/components/fields';
import { MissingRecordScreen, Screen, ScrollBody } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useScaffoldRow, type ScaffoldRow } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { UserError } from '@/services/errors';
import type { RecordOf } from '@soleboard/core/records/registry';
import { roleLabels } from '@soleboard/core/records/roles';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { inspectionTitles, isOpenDefect } from '@soleboard/core/site/reports';
import { alterationLabels } from '@soleboard/core/site/tagWording';
import { joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { ScaffoldHeading } from '../common/ScaffoldHeading';
import { InspectionChecklist } from './InspectionChecklist';
import { findItemError, getInspectionFormValues, inspectionFormSchema, signInspection } from './inspectionForm';
import { InspectionResultFields } from './InspectionResultFields';

function OutstandingWorkNotice({ inspection }: { inspection: RecordOf<'inspections'> }): ReactElement | null {
  const defects = inspection.items.filter(isOpenDefect).map(({ label, note }) => joinParts([label, note], ': '));
  const message = joinParts([...defects, inspection.actionNeeded], '\n');
  return message ? <Notice tone="warning" title="Left open last time" message={message} /> : null;
}

/** Two steps on a phone, and two columns when wide. */
function InspectionEditor({ row }: { row: ScaffoldRow }): ReactElement {
  const { scaffold, job, tag } = row;
  const navigation = useAppNavigation();
  const user = useUser();
  const { isWide } = useLayout();
  const [lastOwnReport] = useRecordsWhere('inspections', 'inspectorId', user.id);
  const [step, setStep] = useState<'checklist' | 'result'>('checklist');
  const [showsItemErrors, setShowsItemErrors] = useState(false);
  const [isSigning, setIsSigning] = useState(false);
  const form = useDraftForm({
    schema: inspectionFormSchema,
    draftKey: `inspection/${scaffold.id}`,
    initialValues: getInspectionFormValues(tag, lastOwnReport?.inspectorPosition ?? roleLabels[user.role]),
  });
  const showsChecklist = isWide || step === 'checklist';
  const showsResult = isWide || step === 'result';

  const finishChecklist = (): void => {
    const incompleteItem = form.values.items.find(findItemError);
    setShowsItemErrors(incompleteItem !== undefined);
    setStep(incompleteItem ? 'checklist' : 'result');
    if (incompleteItem) throw new UserError(`${incompleteItem.label}: ${findItemError(incompleteItem)}`);
  };

  const startSigning = async (): Promise<void> => {
    finishChecklist();
    await form.validateValues();
    setIsSigning(true);
  };

  const saveReport = (signature: string): Promise<void> => {
    const submitForm = form.createSubmit(async (values) => {
      navigation.replace('Inspection', { inspectionId: await signInspection(row, user, values, signature) });
    });
    return submitForm();
  };

  return (
    <Screen
      title={inspectionTitles[form.values.reason]}
      layout="fill"
      actions={[
        !showsChecklist && { label: 'Checklist', icon: 'chevron-left', onPress: () => setStep('checklist') },
        showsResult
          ? { label: 'Sign and save', icon: 'draw-pen', onPress: startSigning }
          : { label: 'Next: result and signature', onPress: finishChecklist },
      ]}
    >
      <ScrollBody key={isWide ? 'columns' : step}>
        <ScaffoldHeading scaffold={scaffold} siteAddress={job.siteAddress} />
        {showsChecklist && <DraftNotice form={form} />}
        {form.isRestored && form.values.checkedAt && (
          <AppText variant="small">
            A safe report will be dated {formatInstant(form.values.checkedAt, 'D MMM, HH:mm')}, when this checklist was
            last changed.
          </AppText>
        )}
        {showsChecklist && tag.latestInspection && <OutstandingWorkNotice inspection={tag.latestInspection} />}
        {showsChecklist && tag.trigger?.note ? (
          <Notice tone="warning" title={alterationLabels[tag.trigger.kind]} message={tag.trigger.note} />
        ) : null}
        <PanelColumns>
          {showsChecklist && <InspectionChecklist form={form} showsErrors={showsItemErrors} />}
          {showsResult && <InspectionResultFields form={form} />}
        </PanelColumns>
      </ScrollBody>
      {isSigning && (
        <SignatureSheet title={`Sign as ${user.name}`} onSign={saveReport} onClose={() => setIsSigning(false)} />
      )}
    </Screen>
  );
}

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>): ReactElement {
  const row = useScaffoldRow(route.params.scaffoldId);
  return row ? <InspectionEditor key={row.scaffold.id} row={row} /> : <MissingRecordScreen label="scaffold" />;
}
