import { AppText, Card, PanelColumns, Section, Stack } from '@/components/common';
import { CheckboxField, SignatureField, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { PricedLinesCard } from '@/components/pricing/PricedLinesCard';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { acceptQuote } from '@/services/quoteService';
import { findRecord } from '@/services/recordService';
import { quoteSizes } from '@/theme/quotes';
import { deviceAcceptanceSchema } from '@soleboard/core/quotes/acceptance';
import { getQuoteContent, shouldShowVat } from '@soleboard/core/quotes/offer';
import { ACCEPT_LABEL, describeHireForClient, formatQuoteNumber, getVatNote } from '@soleboard/core/quotes/wording';
import { copyParties } from '@soleboard/core/records/parties';
import { formatPence } from '@soleboard/core/rules/money';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { EARLY_START_WORDING } from '@soleboard/core/signing/cancellation';
import { hashContent } from '@soleboard/core/signing/contentHash';
import { applyShownParties, pickShownParties } from '@soleboard/core/signing/shownParties';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuoteProps } from '../quoteProps';
import { StreetPictureList } from '../StreetPictureList';
import { useOfferContext } from '../useOfferContext';
import { TermsCard } from './TermsCard';

function SigningForm({ quote, context }: QuoteProps): ReactElement {
  const navigation = useAppNavigation();
  // Read once, like the quote.
  const [{ company, client, job }] = useState(context);
  // The signer is the job's current client, even if the quote was sent to an earlier one.
  const shownParties = pickShownParties({ client, job });
  const content = getQuoteContent(
    quote,
    applyShownParties(quote.parties ?? copyParties(company, client, job), shownParties),
  );
  const [hashes] = useState(() => ({ offer: hashContent(content.offer), parties: hashContent(shownParties) }));
  const { bindField, createSubmit } = useDraftForm({
    schema: deviceAcceptanceSchema,
    // A signature left in a draft is never applied to a changed quote or another client.
    draftKey: `quote-signature/${quote.id}/${hashes.offer}`,
    draftScope: `${client.id}/${hashes.parties}`,
    initialValues: {
      method: 'device',
      signerName: client.isPrivate ? client.name : '',
      signatureKey: '',
      earlyStart: false,
      orderNumber: '',
    },
  });

  const signQuote = createSubmit(async (request) => {
    await acceptQuote(quote, request, shownParties);
    navigation.popTo('Quote', { quoteId: quote.id });
  });

  return (
    <Screen
      title={content.parties.company.name}
      subtitle={formatQuoteNumber(quote)}
      actions={[{ label: ACCEPT_LABEL, onPress: signQuote }]}
    >
      <PanelColumns>
        <Stack>
          {quote.drawings.map((drawing) => (
            <ScaffoldPicture key={drawing.id} drawing={drawing} style={styles.picture} />
          ))}
          <View>
            <AppText tone="neutral">{`Your quote for ${content.parties.job?.siteAddress}`}</AppText>
            <AppText variant="hero" isNumeric>
              {formatPence(calculateTotals(quote).totalPence)} <AppText variant="small">{getVatNote(quote)}</AppText>
            </AppText>
            <AppText variant="small">{describeHireForClient(content)}</AppText>
          </View>
          {quote.summary.trim() !== '' && <AppText>{quote.summary}</AppText>}
          <PricedLinesCard document={quote} showsVat={shouldShowVat(quote, content.parties.company)} />
          <StreetPictureList offer={quote} />
        </Stack>
        <Stack gap="lg">
          <TermsCard content={content} />
          <Section title="Accept this quote">
            <Card>
              <TextField label="Your name" kind="name" {...bindField('signerName')} />
              {content.parties.client?.isPrivate ? (
                <CheckboxField label={EARLY_START_WORDING} {...bindField('earlyStart')} />
              ) : (
                <TextField label="Order number" kind="code" placeholder="Optional" {...bindField('orderNumber')} />
              )}
              <SignatureField label="Your signature" {...bindField('signatureKey')} />
            </Card>
          </Section>
        </Stack>
      </PanelColumns>
    </Screen>
  );
}

/** The quote as its client sees it, to sign on this device. */
export function SignQuoteScreen({ route }: ScreenProps<'SignQuote'>): ReactElement {
  // Read once: an edit that syncs while the client is reading must not change what they sign.
  const [quote] = useState(() => findRecord('quotes', route.params.quoteId));
  const context = useOfferContext(quote?.jobId);
  if (!quote || quote.signedAt || !context) return <MissingRecordScreen label="unsigned quote" />;
  return <SigningForm quote={quote} context={context} />;
}

const styles = StyleSheet.create({
  picture: { height: quoteSizes.pictureHeight },
});
