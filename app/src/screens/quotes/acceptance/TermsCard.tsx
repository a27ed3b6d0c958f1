import { ListRow, RowCard } from '@/components/common';
import { Sheet } from '@/components/frame';
import { getTermsHeading } from '@soleboard/core/quotes/wording';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { useState, type ReactElement } from 'react';
import { TermsWording } from '../../../components/terms/TermsWording';

/** Opens the terms and, for a private client, the cancellation notice and form. */
export function TermsCard({ content }: { content: QuoteContent }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { offer, parties } = content;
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
          <TermsWording
            termsText={offer.termsText}
            charges={null}
            company={parties.company}
            isPrivate={Boolean(parties.client?.isPrivate)}
            isCollapsible={false}
          />
        </Sheet>
      )}
    </>
  );
}
