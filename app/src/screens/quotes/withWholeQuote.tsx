import { ErrorState, LoadingState } from '@/components/common';
import { Screen } from '@/components/frame';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useRecord } from '@/hooks/useRecords';
import { api } from '@/services/api';
import { getEngine } from '@/services/sync/activeEngine';
import { isAbridged } from '@soleboard/core/records/abridgement';
import { getRecordPath, type RecordOf } from '@soleboard/core/records/registry';
import { formatQuoteReference } from '@soleboard/core/rules/text';
import type { ComponentType, ReactElement } from 'react';

async function fetchWholeQuote(id: string): Promise<void> {
  const { data: record } = await api.get<RecordOf<'quotes'>>(getRecordPath('quotes', id));
  await getEngine().storeFetchedRecords([{ collection: 'quotes', id, record }]);
}

function AbridgedQuoteScreen({ quote }: { quote: RecordOf<'quotes'> }): ReactElement {
  const { error, reload } = useAsyncValue(`${quote.id}/${quote.syncRevision}`, () => fetchWholeQuote(quote.id));
  return (
    <Screen title={formatQuoteReference(quote.number)}>
      {error ? (
        <ErrorState
          title="This quote needs signal"
          message="Its job is closed, so the whole quote is not kept on this device."
          onRetry={reload}
        />
      ) : (
        <LoadingState message="Loading the quote" />
      )}
    </Screen>
  );
}

/** Wraps a screen so that it never sees an abridged copy of the quote that `getQuoteId` names. */
export function withWholeQuote<Props extends object>(
  QuoteScreen: ComponentType<Props>,
  getQuoteId: (props: Props) => string | undefined,
): ComponentType<Props> {
  return function WholeQuoteScreen(props: Props): ReactElement {
    const quote = useRecord('quotes', getQuoteId(props));
    return quote && isAbridged(quote) ? <AbridgedQuoteScreen quote={quote} /> : <QuoteScreen {...props} />;
  };
}
