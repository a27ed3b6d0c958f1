import { Button, Notice } from '@/components/common';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useRecordMap } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { saveQuote } from '@/services/quoteService';
import { applyCurrentTax, copyOffer, isTaxOutdated } from '@soleboard/core/quotes/offer';
import { hasDrawingChanged } from '@soleboard/core/quotes/priceDrawing';
import { hasOutdatedParties, isExpired } from '@soleboard/core/quotes/quoteState';
import { describeTotal } from '@soleboard/core/quotes/wording';
import { formatCount } from '@soleboard/core/rules/text';
import { findLast } from 'lodash-es';
import type { ReactElement } from 'react';
import { confirmRevision } from '../editor/confirmRevision';
import type { QuoteProps } from '../quoteProps';

function OutdatedTaxNotice({ quote, context }: QuoteProps): ReactElement {
  const offer = applyCurrentTax(quote, context);
  const updateTax = async (): Promise<void> => {
    if (await confirmRevision(quote)) await saveQuote(quote.id, offer);
  };
  return (
    <Notice
      tone="warning"
      title="The tax on this quote is out of date"
      message={`Your VAT registration or the kind of client has changed. It would now come to ${describeTotal(offer)}.`}
    >
      <Button variant="secondary" label="Update the tax" onPress={updateTax} />
    </Notice>
  );
}

/** Whatever about the quote needs the user's attention. */
export function QuoteNotices({ quote, context }: QuoteProps): ReactElement {
  const navigation = useAppNavigation();
  const drawings = useRecordMap('drawings');
  if (quote.voidedAt) return <VoidNotice record={quote} />;

  const isSigned = quote.signedAt !== null;
  const decline = findLast(quote.history, { kind: 'declined' });
  const hasStaleDrawing = quote.drawings.some((quoted) => hasDrawingChanged(quoted, drawings.get(quoted.id) ?? quoted));
  const renewQuote = (): Promise<unknown> => saveQuote(quote.id, copyOffer(quote, context));

  return (
    <>
      {quote.lateSignatures.length > 0 && (
        <Notice
          tone="warning"
          title="This quote was accepted twice"
          message="It was also signed in person, on a device with no signal. Both signed copies are kept below: check that they agree."
        />
      )}
      {quote.status === 'declined' && (
        <Notice
          tone="danger"
          title="The client declined"
          message={decline && (decline.detail || 'They gave no reason.')}
        />
      )}
      {!isSigned && isExpired(quote, context.today) && (
        <Notice tone="warning" title="This quote has expired" message="Renew it to send the client a new link.">
          <Button
            variant="secondary"
            label={`Renew for ${formatCount(context.company.quoteValidityDays, 'day')}`}
            onPress={renewQuote}
          />
        </Notice>
      )}
      {!isSigned && isTaxOutdated(quote, context) && <OutdatedTaxNotice quote={quote} context={context} />}
      {!isSigned && hasOutdatedParties(quote, context) && (
        <Notice
          tone="warning"
          title="The client or site has changed"
          message="Its link still has the details it was sent with. Send it again to make a revision with the new ones."
        />
      )}
      {hasStaleDrawing && (
        <Notice
          tone="warning"
          title="The drawing has changed since it was priced"
          message={isSigned ? 'The client accepted it as it was. Quote separately for any extra work.' : undefined}
        >
          {!isSigned && (
            <Button
              variant="secondary"
              label="Review the price"
              onPress={() => navigation.navigate('EditQuote', { quoteId: quote.id })}
            />
          )}
        </Notice>
      )}
    </>
  );
}
