import { Notice, PanelColumns, Section, Stack } from '@/components/common';
import { DraftNotice, TextField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useAppNavigation } from '@/navigation/hooks';
import { createId } from '@/services/ids';
import { saveQuote } from '@/services/quoteService';
import { NEGATIVE_TOTAL_MESSAGE, pickOffer, type OfferContext } from '@soleboard/core/quotes/offer';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import { offerSchema, type Offer, type QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateLinePence } from '@soleboard/core/rules/totals';
import { isEqual, sumBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { TermsField } from '../TermsField';
import { confirmRevision } from './confirmRevision';
import { HireSection } from './HireSection';
import { PriceSection } from './PriceSection';
import { StreetPicturesSection } from './StreetPicturesSection';
import { TaxSection } from './TaxSection';

const editorSchema = offerSchema.extend({
  lines: offerSchema.shape.lines
    .refine((lines) => lines.length > 0, 'Add at least one line.')
    .refine((lines) => sumBy(lines, calculateLinePence) >= 0, NEGATIVE_TOTAL_MESSAGE),
});

interface QuoteEditorProps {
  context: OfferContext;
  /** Omitted for a new quote. */
  quote?: RecordOf<'quotes'>;
  initialValues: Offer;
  /** A drawing to price as the editor opens. */
  initialDrawing?: QuotedDrawing;
  draftKey: string;
}

export function QuoteEditor({
  context,
  quote,
  initialValues,
  initialDrawing,
  draftKey,
}: QuoteEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const [quoteId] = useState(() => quote?.id ?? createId());
  const form = useDraftForm<Offer>({ schema: editorSchema, initialValues, draftKey });
  const { client, job } = context;

  const createSaveHandler = (opensPreview: boolean) => async (): Promise<void> => {
    const isChanged = quote && !isEqual(form.values, pickOffer(quote));
    if (isChanged && !(await confirmRevision(quote))) return;
    await form.createSubmit(async (offer) => {
      await saveQuote(quoteId, offer);
      if (quote) navigation.popTo('Quote', { quoteId });
      else navigation.replace('Quote', { quoteId });
      if (opensPreview) navigation.navigate('Document', { collection: 'quotes', id: quoteId });
    })();
  };

  return (
    <Screen
      title={quote?.number ? `Edit ${formatQuoteNumber(quote)}` : 'New quote'}
      subtitle={joinParts([job.siteAddress, client.name])}
      onSubmit={createSaveHandler(false)}
      actions={[
        { label: 'Save and preview', onPress: createSaveHandler(true) },
        { label: 'Save quote', onPress: createSaveHandler(false) },
      ]}
    >
      {quote?.signedAt ? (
        <Notice
          tone="warning"
          title="This quote has been accepted"
          message="It can no longer be changed. Duplicate it to quote for something different."
        />
      ) : (
        <DraftNotice form={form} />
      )}
      <PanelColumns>
        <Stack gap="lg">
          <PriceSection form={form} context={context} initialDrawing={initialDrawing} />
          <Section title="Note to the client">
            <TextField
              label="Note to the client"
              hidesLabel
              placeholder="Optional: what the price covers, and when you can start"
              lineCount={3}
              {...form.bindField('summary')}
            />
          </Section>
          <StreetPicturesSection form={form} />
        </Stack>
        <Stack gap="lg">
          <HireSection form={form} />
          <TaxSection form={form} context={context} />
          <Section title="Terms">
            <TermsField clientKind={client.isPrivate ? 'private' : 'business'} {...form.bindField('termsText')} />
          </Section>
        </Stack>
      </PanelColumns>
    </Screen>
  );
}
