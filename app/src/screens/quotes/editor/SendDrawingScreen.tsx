import { LoadingState } from '@/components/common';
import { Screen } from '@/components/frame';
import { showError } from '@/hooks/useAction';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { createId } from '@/services/ids';
import { saveQuote } from '@/services/quoteService';
import { applyCurrentTax, createBlankOffer, type OfferContext } from '@soleboard/core/quotes/offer';
import { applyDrawingPrice, hasDrawingChanged } from '@soleboard/core/quotes/priceDrawing';
import { getQuoteState } from '@soleboard/core/quotes/quoteState';
import type { RecordOf } from '@soleboard/core/records/registry';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { confirmRevision } from './confirmRevision';
import { useDrawingPricer } from './useDrawingPricer';

/** Prices `drawing` and goes on to sending. An unanswered quote that already holds the drawing is reused. */
export function SendDrawingScreen({
  context,
  drawing,
}: {
  context: OfferContext;
  drawing: RecordOf<'drawings'>;
}): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const quotes = useRecordsWhere('quotes', 'jobId', context.job.id);
  const { requestLines, rateSheet } = useDrawingPricer();
  const hasStarted = useRef(false);

  /** Resolves with the quote's id, or with null if the user cancels. */
  const prepareQuote = async (): Promise<string | null> => {
    const existing = quotes.find(
      (quote) =>
        ['draft', 'sent'].includes(getQuoteState(quote, context.today)) &&
        quote.drawings.some(({ id }) => id === drawing.id),
    );
    if (existing?.drawings.some((quoted) => quoted.id === drawing.id && !hasDrawingChanged(quoted, drawing))) {
      return existing.id;
    }
    const lines = (await confirmRevision(existing)) && (await requestLines(drawing));
    if (!lines) return null;
    const offer = existing ? applyCurrentTax(existing, context) : createBlankOffer(context);
    const quoteId = existing?.id ?? createId();
    await saveQuote(quoteId, { ...offer, ...applyDrawingPrice(offer, drawing, lines) });
    return quoteId;
  };

  const openQuote = useEffectEvent(async (): Promise<void> => {
    const quoteId = await prepareQuote().catch(showError);
    if (quoteId) navigation.replace('Quote', { quoteId, send: 'true' });
    else goBack();
  });

  useEffect(() => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    void openQuote();
  }, []);

  return <Screen title="New quote">{rateSheet ?? <LoadingState message="Pricing the drawing" />}</Screen>;
}
