import { AppText, Button, Notice, Stack } from '@/components/common';
import { SendLinkSheet } from '@/components/documents/SendLinkSheet';
import { useUser } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';
import { emailQuoteLink, saveQuote, shareQuoteLink } from '@/services/quoteService';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { listDrawingWarnings } from '@soleboard/core/quotes/drawingWarnings';
import { createBlankOffer } from '@soleboard/core/quotes/offer';
import { findReusableUrl, hasOutdatedParties } from '@soleboard/core/quotes/quoteState';
import { describeHire, describeTotal } from '@soleboard/core/quotes/wording';
import { canWrite } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { STARTER_TERMS_CAUTION, starterTerms } from '@soleboard/core/signing/starterTerms';
import { useMemo, type ReactElement } from 'react';
import type { QuoteProps } from '../quoteProps';

export function SendQuoteSheet({ quote, context, onClose }: QuoteProps & { onClose(): void }): ReactElement {
  const { company, client, job } = context;
  const { role } = useUser();
  const rates = useRecords('prices');
  const isDraft = quote.status === 'draft';
  const warnings = useMemo(
    () => (isDraft ? listDrawingWarnings(quote.drawings, rates) : []),
    [isDraft, quote.drawings, rates],
  );

  const lastRecipient = hasOutdatedParties(quote, context) ? null : quote.sentTo;
  const companyTerms = createBlankOffer(context).termsText;
  const hasCompanyTerms = companyTerms.trim() !== '';

  /** Starter wording is also kept in the settings, for the next quote. */
  const addTerms = async (): Promise<void> => {
    const termsText = hasCompanyTerms ? companyTerms : starterTerms[client.isPrivate ? 'private' : 'business'];
    await saveQuote(quote.id, { ...quote, termsText });
    if (hasCompanyTerms) return;
    if (canWrite('companies', role)) {
      await saveRecord('companies', company.id, client.isPrivate ? { termsText } : { businessTermsText: termsText });
    }
    showToast(STARTER_TERMS_CAUTION);
  };

  return (
    <SendLinkSheet
      title="Send the quote"
      recipient={{ phone: client.phone, email: lastRecipient ?? client.email }}
      message={`Hello ${client.name}, here is your quote from ${company.name} for ${job.siteAddress}. You can see it and accept it here:`}
      hasLink={findReusableUrl(quote, context) !== null}
      getUrl={(channel) => shareQuoteLink(quote, context, channel)}
      sendEmail={(mail) => emailQuoteLink(quote, context, mail)}
      onClose={onClose}
    >
      <Stack gap="xs">
        <AppText variant="heading" isNumeric>
          {describeTotal(quote)}
        </AppText>
        <AppText variant="small">{joinParts([client.name, describeHire(quote)], '\n')}</AppText>
      </Stack>
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />}
      {isDraft && client.isPrivate && company.address === '' && (
        <Notice
          tone="warning"
          message="By law a private client’s quote must show your address. The owner can add it in Settings."
        />
      )}
      {isDraft && quote.termsText.trim() === '' && (
        <Notice tone="info" title="This quote has no terms">
          <Button
            variant="secondary"
            label={hasCompanyTerms ? 'Add your terms' : 'Add starter terms'}
            onPress={addTerms}
          />
        </Notice>
      )}
    </SendLinkSheet>
  );
}
