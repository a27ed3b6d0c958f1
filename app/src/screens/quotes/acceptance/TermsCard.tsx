import { AppText, ListRow, RowCard, Section } from '@/components/common';
import { Sheet } from '@/components/frame';
import { getTermsHeading } from '@soleboard/core/quotes/wording';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { getCancellationForm, getCancellationNotice, type NoticeSection } from '@soleboard/core/signing/cancellation';
import { useState, type ReactElement } from 'react';

function listCancellationSections({ parties }: QuoteContent): NoticeSection[] {
  if (!parties.client?.isPrivate) return [];
  const { heading, instruction, addressee, prompts, footnote } = getCancellationForm(parties.company);
  return [
    ...getCancellationNotice(parties.company),
    { heading, paragraphs: [instruction, addressee, ...prompts, footnote] },
  ];
}

/** Opens the terms and, for a private client, the cancellation notice and form. */
export function TermsCard({ content }: { content: QuoteContent }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const title = getTermsHeading(content);
  if (!title) return null;
  return (
    <>
      <RowCard>
        <ListRow
          title={title}
          subtitle="Read these before you sign"
          icon="text-box-outline"
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <Sheet title={title} isLarge onClose={() => setIsOpen(false)}>
          {content.offer.termsText !== '' && <AppText>{content.offer.termsText}</AppText>}
          {listCancellationSections(content).map(({ heading, paragraphs }) => (
            <Section key={heading} title={heading}>
              <AppText>{paragraphs.join('\n\n')}</AppText>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
