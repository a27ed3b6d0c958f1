import { Button, Card, Notice, PanelColumns, Section, Stack } from '@/components/common';
import { DraftNotice } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFailedCheckCount } from '@/hooks/useFailedCheckCount';
import { useRecord } from '@/hooks/useRecords';
import { useScaffoldRow, type ScaffoldRow } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { listHandoverTerms } from '@soleboard/core/site/reportFacts';
import type { ReactElement } from 'react';
import { describeExcess, readDrawingDetails } from '../common/drawingDetails';
import { FactList } from '../common/ReportParts';
import { ScaffoldHeading } from '../common/ScaffoldHeading';
import { HandoverChecks, HandoverLimits, HandoverSignOff } from './HandoverFields';
import {
  getHandoverFormValues,
  handoverFormSchema,
  hasSignature,
  signHandover,
  type HandoverForm,
} from './handoverForm';

/** Replaces the fields once anyone has signed, so that nobody's signature ends up under text they did not see. */
function SignedLimits({ form: { values, bindField } }: { form: HandoverForm }): ReactElement {
  const inspectorName = useRecord('users', values.inspectorId)?.name ?? '';
  const clearSignatures = (): void => {
    bindField('signature').onChange('');
    bindField('clientSignature').onChange(null);
  };
  return (
    <Section title="Loading and use">
      <Card>
        <FactList facts={listHandoverTerms({ ...values, inspectorName })} />
        <Button variant="secondary" icon="pencil-outline" label="Change and sign again" onPress={clearSignatures} />
      </Card>
    </Section>
  );
}

function HandoverEditor({ row }: { row: ScaffoldRow }): ReactElement {
  const { scaffold, job, tag } = row;
  const navigation = useAppNavigation();
  const user = useUser();
  const drawing = useRecord('drawings', scaffold.drawingId);
  const failCount = useFailedCheckCount(drawing);
  const form = useDraftForm({
    schema: handoverFormSchema,
    draftKey: `handover/${scaffold.id}`,
    initialValues: getHandoverFormValues(row, user),
    hasSignature,
  });
  const excessMessage = drawing && describeExcess(form.values, readDrawingDetails(drawing, job));
  const saveHandover = form.createSubmit(async (values) => {
    navigation.replace('Handover', { handoverId: await signHandover(scaffold, user, values) });
  });

  return (
    <Screen
      title="Handover"
      actions={[{ label: 'Complete handover', icon: 'handshake-outline', onPress: saveHandover }]}
    >
      <ScaffoldHeading scaffold={{ ...scaffold, loadClass: form.values.loadClass }} siteAddress={job.siteAddress} />
      <DraftNotice form={form} />
      {tag.isDue && (
        <Notice
          tone="warning"
          message="This scaffold still needs an inspection. A handover certificate does not change its tag."
        />
      )}
      {failCount > 0 && (
        <Notice
          tone="warning"
          message="Its drawing fails a check. Make sure that what is built is right before you sign."
        />
      )}
      <PanelColumns>
        <Stack gap="xl">
          <HandoverChecks form={form} />
          {hasSignature(form.values) ? <SignedLimits form={form} /> : <HandoverLimits form={form} />}
          {excessMessage ? <Notice tone="warning" message={excessMessage} /> : null}
        </Stack>
        <Stack gap="xl">
          <HandoverSignOff form={form} tagCode={scaffold.tagCode} />
        </Stack>
      </PanelColumns>
    </Screen>
  );
}

export function HandoverFormScreen({ route }: ScreenProps<'HandoverForm'>): ReactElement {
  const row = useScaffoldRow(route.params.scaffoldId);
  return row ? <HandoverEditor key={row.scaffold.id} row={row} /> : <MissingRecordScreen label="scaffold" />;
}
