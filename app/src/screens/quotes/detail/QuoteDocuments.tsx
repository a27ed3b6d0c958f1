import { IconButton, ListRow, RowCard, Section } from '@/components/common';
import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { useAppNavigation } from '@/navigation/hooks';
import type { DocumentAddress } from '@/services/documentService';
import { colors, type Tone } from '@/theme';
import { acceptanceLabels, describeTotal, getQuoteFilename } from '@soleboard/core/quotes/wording';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { hasSigningTime } from '@soleboard/core/signing/evidenceFacts';
import { useState, type ReactElement } from 'react';

function describeAcceptance(evidence: Evidence): string {
  const pattern = hasSigningTime(evidence) ? 'D MMM, HH:mm' : 'D MMM';
  return joinParts([acceptanceLabels[evidence.method], formatInstant(evidence.signedAt, pattern)]);
}

/** The quote's PDF, or its signed copies once it is accepted. */
export function QuoteDocuments({ quote }: { quote: RecordOf<'quotes'> }): ReactElement {
  const navigation = useAppNavigation();
  const [sharedAddress, setSharedAddress] = useState<DocumentAddress | null>(null);

  const renderRow = (
    filename: string,
    subtitle: string,
    tone: Tone,
    query: Record<string, string> = {},
  ): ReactElement => {
    const address: DocumentAddress = { ...query, collection: 'quotes', id: quote.id };
    return (
      <ListRow
        key={query.signature ?? 'main'}
        title={filename}
        subtitle={subtitle}
        icon={quote.signedAt ? 'file-sign' : 'file-eye-outline'}
        tone={tone}
        onPress={() => navigation.navigate('Document', address)}
        action={
          <IconButton
            icon="share-variant-outline"
            label={`Share ${filename}`}
            color={colors.secondary}
            onPress={() => setSharedAddress(address)}
          />
        }
      />
    );
  };

  return (
    <Section title={quote.signedAt ? 'Signed copy' : 'Preview'}>
      <RowCard>
        {quote.signedAt
          ? renderRow(
              getQuoteFilename(quote, 'signed'),
              quote.acceptance ? describeAcceptance(quote.acceptance) : 'Made once this device has synced',
              'good',
            )
          : renderRow(getQuoteFilename(quote), 'With the pictures and terms', 'info')}
        {quote.lateSignatures.map(({ content, evidence }, index) =>
          renderRow(
            getQuoteFilename(content, 'signed-in-person'),
            joinParts([describeAcceptance(evidence), describeTotal(content.offer)]),
            'warning',
            { signature: String(index) },
          ),
        )}
      </RowCard>
      {sharedAddress && <ShareDocumentSheet address={sharedAddress} onClose={() => setSharedAddress(null)} />}
    </Section>
  );
}
