import { AppText, Card, PanelColumns, Section, Stack } from '@/components/common';
import { MissingRecordScreen, Screen, type MenuItems, type ScreenAction } from '@/components/frame';
import { PricedLinesCard } from '@/components/pricing/PricedLinesCard';
import { MessageLog } from '@/components/records/MessageLog';
import { buildDeleteItem, buildVoidItem } from '@/components/records/recordMenu';
import { getDevice } from '@/device/current';
import { useLayout } from '@/hooks/useLayout';
import { useRecord } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { convertQuoteToInvoice } from '@/services/quoteConversionService';
import { isTaxOutdated, shouldShowVat } from '@soleboard/core/quotes/offer';
import { canConvertQuote, hasOutdatedParties, isExpired } from '@soleboard/core/quotes/quoteState';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import { useState, type ReactElement } from 'react';
import { RecordAcceptanceSheet } from '../acceptance/RecordAcceptanceSheet';
import { NewQuoteSheet } from '../NewQuoteSheet';
import { StreetPictureList } from '../StreetPictureList';
import { useOfferContext } from '../useOfferContext';
import { DeclineQuoteSheet } from './DeclineQuoteSheet';
import { QuoteDocuments } from './QuoteDocuments';
import { QuoteHistory } from './QuoteHistory';
import { QuoteNextSteps } from './QuoteNextSteps';
import { QuoteNotices } from './QuoteNotices';
import { QuoteSummaryCard } from './QuoteSummaryCard';
import { SendQuoteSheet } from './SendQuoteSheet';

export function QuoteScreen({ route, navigation }: ScreenProps<'Quote'>): ReactElement {
  const { quoteId, send } = route.params;
  const quote = useRecord('quotes', quoteId);
  const context = useOfferContext(quote?.jobId);
  const { isDesk } = useLayout();
  const goBack = useGoBack();
  const [openSheet, setOpenSheet] = useState<'acceptance' | 'decline' | 'duplicate' | null>(null);
  if (!quote || !context) return <MissingRecordScreen label="quote" />;

  const { acceptUrl, invoiceId, jobId } = quote;
  const isUnsigned = !quote.signedAt;
  // A new client must not sign under the previous client's tax. The quote's notice offers to update it.
  const canSign = isUnsigned && !(hasOutdatedParties(quote, context) && isTaxOutdated(quote, context));
  const canSend = isUnsigned && !isExpired(quote, context.today);
  const closeSheet = (): void => setOpenSheet(null);
  const convertQuote = async (): Promise<void> =>
    navigation.navigate('Invoice', { invoiceId: await convertQuoteToInvoice(quote) });

  const editAction = {
    label: quote.status === 'draft' ? 'Edit quote' : 'Revise quote',
    icon: 'pencil-outline' as const,
    onPress: () => navigation.navigate('EditQuote', { quoteId }),
  };
  const actions: ScreenAction[] = [
    isUnsigned && isDesk && editAction,
    canSign && {
      label: 'Sign in person',
      icon: 'draw-pen',
      onPress: () => navigation.navigate('SignQuote', { quoteId }),
    },
    canSend && { label: 'Send link', icon: 'send-outline', onPress: () => navigation.setParams({ send: 'true' }) },
    canConvertQuote(quote) && { label: 'Convert to invoice', icon: 'receipt-text-outline', onPress: convertQuote },
    invoiceId !== null && {
      label: 'Open invoice',
      icon: 'receipt-text-outline',
      onPress: () => navigation.navigate('Invoice', { invoiceId }),
    },
  ];
  const menu: MenuItems = [
    isUnsigned && editAction,
    isUnsigned && {
      label: 'Record an acceptance',
      hint: 'Agreed by phone, message or purchase order',
      icon: 'phone-check-outline',
      onPress: () => setOpenSheet('acceptance'),
    },
    isUnsigned &&
      quote.status !== 'declined' && {
        label: 'Mark as declined',
        icon: 'close-circle-outline',
        onPress: () => setOpenSheet('decline'),
      },
    quote.status === 'sent' &&
      acceptUrl !== null && {
        label: 'See the client’s page',
        icon: 'open-in-new',
        onPress: () => getDevice().share.openUrl(`${acceptUrl}?preview`),
      },
    { label: 'Duplicate quote', icon: 'content-copy', onPress: () => setOpenSheet('duplicate') },
    {
      label: 'Open job',
      icon: 'briefcase-outline',
      onPress: () => navigation.navigate('Job', { jobId, tab: 'quotes' }, { pop: true }),
    },
    isUnsigned && buildDeleteItem('quotes', quoteId, goBack, 'Any link to it stops working. This cannot be undone.'),
    !isUnsigned &&
      !quote.voidedAt &&
      buildVoidItem(
        'quotes',
        quoteId,
        invoiceId ? 'It is kept with its PDF and marked void. Its invoice is not changed.' : undefined,
      ),
  ];

  return (
    <Screen
      title={quote.number === null ? 'New quote' : `Quote ${formatQuoteNumber(quote)}`}
      subtitle={context.client.name}
      actions={actions}
      menu={menu}
    >
      <QuoteNotices quote={quote} context={context} />
      <PanelColumns>
        <Stack>
          <QuoteSummaryCard quote={quote} context={context} />
          {quote.status === 'accepted' && !quote.voidedAt && <QuoteNextSteps job={context.job} />}
          <PricedLinesCard
            document={quote}
            showsVat={shouldShowVat(quote, quote.parties?.company ?? context.company)}
          />
        </Stack>
        <Stack gap="lg">
          <QuoteDocuments quote={quote} />
          <QuoteHistory quote={quote} />
          {quote.summary.trim() !== '' && (
            <Section title="Note to the client">
              <Card>
                <AppText>{quote.summary}</AppText>
              </Card>
            </Section>
          )}
          <StreetPictureList offer={quote} />
          <MessageLog recordId={quoteId} jobId={quote.jobId} />
        </Stack>
      </PanelColumns>
      {send === 'true' && canSend && (
        <SendQuoteSheet quote={quote} context={context} onClose={() => navigation.setParams({ send: undefined })} />
      )}
      {openSheet === 'acceptance' && <RecordAcceptanceSheet quote={quote} context={context} onClose={closeSheet} />}
      {openSheet === 'decline' && <DeclineQuoteSheet quote={quote} onClose={closeSheet} />}
      {openSheet === 'duplicate' && <NewQuoteSheet original={quote} onClose={closeSheet} />}
    </Screen>
  );
}
