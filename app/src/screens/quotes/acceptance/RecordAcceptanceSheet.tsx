import { AppText } from '@/components/common';
import { CheckboxField, ChoiceField, DateField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { acceptQuote } from '@/services/quoteService';
import { FUTURE_AGREEMENT_MESSAGE, officeAcceptanceSchema } from '@soleboard/core/quotes/acceptance';
import { isExpired } from '@soleboard/core/quotes/quoteState';
import { describeTotal } from '@soleboard/core/quotes/wording';
import type { ReactElement } from 'react';
import type { QuoteProps } from '../quoteProps';

const wayOptions = ['By phone', 'By e-mail or message', 'By purchase order', 'In person'].map((value) => ({
  value,
  label: value,
}));

export function RecordAcceptanceSheet({ quote, context, onClose }: QuoteProps & { onClose(): void }): ReactElement {
  const { client, today } = context;
  const form = useDraftForm({
    schema: officeAcceptanceSchema.refine(({ agreedOn }) => agreedOn <= today, {
      path: ['agreedOn'],
      error: FUTURE_AGREEMENT_MESSAGE,
    }),
    draftKey: `quote-acceptance/${quote.id}`,
    initialValues: {
      method: 'office',
      signerName: client.isPrivate ? client.name : '',
      agreedOn: today,
      note: wayOptions[0].value,
      orderNumber: '',
      earlyStart: false,
    },
  });
  const { values, bindField } = form;

  const saveAcceptance = form.createSubmit(async (request) => {
    await acceptQuote(quote, request);
    onClose();
  });

  return (
    <Sheet
      title="Record an acceptance"
      onClose={onClose}
      actions={[{ label: 'Mark as accepted', onPress: saveAcceptance }]}
    >
      <AppText>{`This locks the quote at ${describeTotal(quote)}. The client’s copy says that the office recorded it.`}</AppText>
      <ChoiceField label="How it was agreed" options={wayOptions} {...bindField('note')} />
      <TextField label="Who agreed" kind="name" {...bindField('signerName')} />
      <DateField
        label="Day it was agreed"
        hint={isExpired(quote, values.agreedOn) ? 'The quote had expired by this day.' : undefined}
        {...bindField('agreedOn')}
      />
      {client.isPrivate ? (
        <CheckboxField
          label="The client asked to start early"
          hint="Within their 14 days to cancel. Get it in writing."
          {...bindField('earlyStart')}
        />
      ) : (
        <TextField
          label="Order number"
          kind="code"
          placeholder="Optional"
          hint="Printed on the invoice."
          {...bindField('orderNumber')}
        />
      )}
    </Sheet>
  );
}
