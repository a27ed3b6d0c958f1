import { AppText } from '@/components/common';
import { ChoiceField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { declineQuote } from '@/services/quoteService';
import { declineSchema } from '@soleboard/core/quotes/decline';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';

const reasonOptions = ['Price too high', 'Chose another firm', 'Work not going ahead', 'No reply'].map((value) => ({
  value,
  label: value,
}));

export function DeclineQuoteSheet({ quote, onClose }: { quote: RecordOf<'quotes'>; onClose(): void }): ReactElement {
  const { bindField, createSubmit } = useDraftForm({
    schema: declineSchema,
    draftKey: `quote-decline/${quote.id}`,
    initialValues: { reason: '', comment: '' },
  });

  const saveDecline = createSubmit(async (decline) => {
    await declineQuote(quote, decline);
    onClose();
  });

  return (
    <Sheet title="Mark as declined" onClose={onClose} actions={[{ label: 'Mark as declined', onPress: saveDecline }]}>
      <AppText>Any link to this quote stops working. You can revise it or send it again later.</AppText>
      <ChoiceField label="Why" options={reasonOptions} {...bindField('reason')} />
      <TextField label="Note" placeholder="Optional" hint="The client does not see this." {...bindField('comment')} />
    </Sheet>
  );
}
