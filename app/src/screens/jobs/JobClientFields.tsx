import { Button, Card, Columns, ListRow, RowCard } from '@/components/common';
import { ChoiceField, TextField } from '@/components/fields';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { sizes } from '@/theme';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { clientKinds, getClientKind } from './clientKinds';
import { createClientValues, type JobFormValues } from './jobForm';
import { useMatchingClients } from './useMatchingClients';

const SUGGESTION_COUNT = 4;

/** Typing a name either finds an existing client or starts a new one. */
export function JobClientFields({ form: { values, bindField } }: { form: DraftForm<JobFormValues> }): ReactElement {
  const selected = useRecord('clients', values.client.id);
  const matches = useMatchingClients(values.client.name);
  const suggestions = values.client.name.trim() ? matches.slice(0, SUGGESTION_COUNT) : [];
  const selectClient = (id: string | null): void => bindField('client').onChange(createClientValues(id));

  if (selected) {
    return (
      <RowCard>
        <ListRow
          title={selected.name}
          subtitle={joinParts([getClientKind(selected).label, selected.phone, selected.email])}
          icon={getClientKind(selected).icon}
          tone="info"
          action={
            <Button
              variant="secondary"
              label="Change"
              accessibilityLabel="Change client"
              onPress={() => selectClient(null)}
            />
          }
        />
      </RowCard>
    );
  }
  return (
    <Card>
      <TextField
        label="Client name"
        kind="name"
        placeholder="Find a client or add a new one"
        {...bindField('client.name')}
      />
      {suggestions.length > 0 && (
        <RowCard>
          {suggestions.map((client) => (
            <ListRow
              key={client.id}
              title={client.name}
              subtitle={joinParts([client.address, client.phone])}
              icon={getClientKind(client).icon}
              tone="info"
              onPress={() => selectClient(client.id)}
            />
          ))}
        </RowCard>
      )}
      <ChoiceField<boolean>
        label="Type of client"
        hint={values.client.isPrivate ? 'A private client has 14 days to cancel.' : undefined}
        options={clientKinds}
        {...bindField('client.isPrivate')}
      />
      <Columns minWidth={sizes.sidebar}>
        <TextField label="Client phone" kind="phone" {...bindField('client.phone')} />
        <TextField label="Client e-mail" kind="email" {...bindField('client.email')} />
      </Columns>
      {(!values.client.isPrivate || Boolean(values.client.postcode)) && (
        <Columns minWidth={sizes.sidebar}>
          <TextField label="Billing address" kind="name" {...bindField('client.address')} />
          <TextField label="Billing postcode" kind="postcode" {...bindField('client.postcode')} />
        </Columns>
      )}
    </Card>
  );
}
