import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { copyOffer, createBlankOffer } from '@soleboard/core/quotes/offer';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { useOfferContext } from '../useOfferContext';
import { QuoteEditor } from './QuoteEditor';
import { SendDrawingScreen } from './SendDrawingScreen';

export function NewQuoteScreen({ route }: ScreenProps<'NewQuote'>): ReactElement {
  const { jobId, drawingId, copyOf, send } = route.params;
  const context = useOfferContext(jobId);
  const drawing = useRecord('drawings', drawingId);
  const original = useRecord('quotes', copyOf);
  if (!context) return <MissingRecordScreen label="job" />;
  if (drawing && send) return <SendDrawingScreen context={context} drawing={drawing} />;
  return (
    <QuoteEditor
      context={context}
      initialValues={original ? copyOffer(original, context) : createBlankOffer(context)}
      initialDrawing={drawing}
      draftKey={joinParts(['new-quote', jobId, drawingId, copyOf], '/')}
    />
  );
}
