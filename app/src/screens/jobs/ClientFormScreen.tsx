import { Card, Columns, ListRow, RowCard, Section, StatusTag } from '@/components/common';
import { ChoiceField, DraftNotice, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { BuilderTaxFields } from '@/components/pricing/BuilderTaxFields';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { sizes } from '@/theme';
import { clientDefinition } from '@soleboard/core/records/jobs/client';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { clientKinds } from './clientKinds';

const RECENT_JOB_COUNT = 20;

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>): ReactElement {
  const [clientId] = useState(() => route.params?.clientId ?? createId());
  const client = useRecord('clients', clientId);
  const jobs = useRecordsWhere('jobs', 'clientId', clientId);
  const goBack = useGoBack();
  const form = useDraftForm({
    schema: clientDefinition.input,
    draftKey: `client/${route.params?.clientId ?? 'new'}`,
    initialValues: client ?? {
      name: '',
      email: null,
      phone: null,
      isPrivate: true,
      address: '',
      postcode: null,
      reverseCharge: false,
      cisRate: null,
    },
  });
  const { values, bindField } = form;
  if (route.params?.clientId && !client) return <MissingRecordScreen label="client" />;

  const saveClient = form.createSubmit(async (input) => {
    await saveRecord('clients', clientId, input.isPrivate ? { ...input, reverseCharge: false, cisRate: null } : input);
    goBack();
  });
  const deleteItem = buildDeleteItem('clients', clientId, goBack);
  const refuseDelete = (): void =>
    showToast('This client has jobs. Delete them or move them to another client first.', true);

  return (
    <Screen
      title={client?.name ?? 'New client'}
      layout="form"
      onSubmit={saveClient}
      actions={[{ label: 'Save client', onPress: saveClient }]}
      menu={[client && (jobs.length > 0 ? { ...deleteItem, onPress: refuseDelete } : deleteItem)]}
    >
      <DraftNotice form={form} />
      <Card>
        <TextField label="Name" kind="name" {...bindField('name')} />
        <ChoiceField<boolean> label="Type of client" options={clientKinds} {...bindField('isPrivate')} />
        <Columns minWidth={sizes.sidebar}>
          <TextField label="Phone" kind="phone" {...bindField('phone')} />
          <TextField label="E-mail" kind="email" {...bindField('email')} />
        </Columns>
        <Columns minWidth={sizes.sidebar}>
          <TextField label="Billing address" kind="name" {...bindField('address')} />
          <TextField label="Postcode" kind="postcode" {...bindField('postcode')} />
        </Columns>
      </Card>
      {!values.isPrivate && (
        <Section title="Tax" hint="New quotes and invoices for this client start with these.">
          <Card>
            <BuilderTaxFields reverseCharge={bindField('reverseCharge')} cisRate={bindField('cisRate')} />
          </Card>
        </Section>
      )}
      {client && (
        <Section
          title="Recent jobs"
          link={{ label: 'Add job', onPress: () => navigation.navigate('JobForm', { clientId }) }}
          hint={jobs.length === 0 ? 'No jobs yet.' : undefined}
        >
          {jobs.length > 0 && (
            <RowCard>
              {jobs.slice(0, RECENT_JOB_COUNT).map((job) => (
                <ListRow
                  key={job.id}
                  title={job.siteAddress}
                  subtitle={joinParts([formatJobReference(job.number), job.postcode])}
                  trailing={<StatusTag {...jobStatuses[job.status]} />}
                  onPress={() => navigation.navigate('Job', { jobId: job.id })}
                />
              ))}
            </RowCard>
          )}
        </Section>
      )}
    </Screen>
  );
}
