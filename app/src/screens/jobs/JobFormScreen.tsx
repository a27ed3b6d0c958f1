import { Card, Columns, Section } from '@/components/common';
import { DraftNotice, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { lookUpPostcode } from '@/services/postcodeService';
import { saveRecord } from '@/services/recordService';
import { parsePostcode } from '@soleboard/core/rules/identifiers';
import { joinParts } from '@soleboard/core/rules/text';
import { useRef, useState, type ReactElement } from 'react';
import { JobClientFields } from './JobClientFields';
import { createClientValues, emptyJobValues, jobFormSchema } from './jobForm';

export function JobFormScreen({ route, navigation }: ScreenProps<'JobForm'>): ReactElement {
  const job = useRecord('jobs', route.params?.jobId);
  const initialClient = useRecord('clients', route.params?.clientId);
  const company = useCompany();
  const goBack = useGoBack();
  // Fixed for the life of the form, so that saving again after a failure cannot make a second copy.
  const [newIds] = useState(() => ({ job: createId(), client: createId() }));
  const suggestedTown = useRef(job?.town ?? '');
  const form = useDraftForm({
    schema: jobFormSchema,
    draftKey: `job/${job?.id ?? route.params?.clientId ?? 'new'}`,
    initialValues: {
      ...(job ?? emptyJobValues),
      client: createClientValues(job?.clientId ?? route.params?.clientId ?? null),
    },
  });
  const { bindField, methods } = form;
  if (route.params?.jobId && !job) return <MissingRecordScreen label="job" />;
  if (route.params?.clientId && !initialClient) return <MissingRecordScreen label="client" />;

  /** Fills the town and coordinates, unless the user has typed a town or moved on to another postcode. */
  const changePostcode = async (text: string): Promise<void> => {
    bindField('postcode').onChange(text);
    methods.setValue('lat', null);
    methods.setValue('lng', null);
    const postcode = parsePostcode(text);
    const location = postcode && (await lookUpPostcode(postcode));
    if (!location || methods.getValues('postcode') !== text) return;
    methods.setValue('lat', location.lat);
    methods.setValue('lng', location.lng);
    if (['', suggestedTown.current].includes(methods.getValues('town'))) methods.setValue('town', location.town);
    suggestedTown.current = location.town;
  };

  const saveJob = form.createSubmit(async ({ client: { id: existingClientId, ...client }, ...values }) => {
    if (!existingClientId) {
      const homeAddress = { address: joinParts([values.siteAddress, values.town], ', '), postcode: values.postcode };
      await saveRecord('clients', newIds.client, { ...client, ...(client.isPrivate && homeAddress) });
    }
    const defaults = job ? {} : { includedWeeks: company.defaultIncludedWeeks };
    await saveRecord('jobs', job?.id ?? newIds.job, {
      ...defaults,
      ...values,
      clientId: existingClientId ?? newIds.client,
    });
    if (job) goBack();
    else navigation.replace('Job', { jobId: newIds.job });
  });

  return (
    <Screen
      title={job ? 'Edit job' : 'New job'}
      layout="form"
      onSubmit={saveJob}
      actions={[{ label: 'Save job', onPress: saveJob }]}
    >
      <DraftNotice form={form} />
      <Section title="Client">
        <JobClientFields form={form} />
      </Section>
      <Section title="Site">
        <Card>
          <TextField label="Site address" kind="name" placeholder="Number and street" {...bindField('siteAddress')} />
          <Columns>
            <TextField label="Postcode" kind="postcode" {...bindField('postcode')} onChange={changePostcode} />
            <TextField label="Town" kind="name" {...bindField('town')} />
          </Columns>
          <TextField
            label="Description"
            placeholder="What the scaffold is for"
            lineCount={3}
            {...bindField('description')}
          />
        </Card>
      </Section>
      <Section title="Site contact" hint="Only if the gang should ring someone other than the client.">
        <Card>
          <Columns>
            <TextField label="Contact name" kind="name" {...bindField('siteContactName')} />
            <TextField label="Contact phone" kind="phone" {...bindField('siteContactPhone')} />
          </Columns>
        </Card>
      </Section>
    </Screen>
  );
}
