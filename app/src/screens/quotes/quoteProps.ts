import type { OfferContext } from '@soleboard/core/quotes/offer';
import type { RecordOf } from '@soleboard/core/records/registry';

export interface QuoteProps {
  quote: RecordOf<'quotes'>;
  context: OfferContext;
}
