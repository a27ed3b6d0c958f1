import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { applyCurrentTax } from '@soleboard/core/quotes/offer';
import type { ReactElement } from 'react';
import { useOfferContext } from '../useOfferContext';
import { QuoteEditor } from './QuoteEditor';

export function EditQuoteScreen({ route }: ScreenProps<'EditQuote'>): ReactElement {
  const quote = useRecord('quotes', route.params.quoteId);
  const context = useOfferContext(quote?.jobId);
  if (!quote || !context) return <MissingRecordScreen label="quote" />;
  return (
    <QuoteEditor
      context={context}
      quote={quote}
      initialValues={applyCurrentTax(quote, context)}
      draftKey={`quote/${quote.id}`}
    />
  );
}
