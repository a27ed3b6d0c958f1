import { ListRow, RowCard, Section } from '@/components/common';
import { PhotoThumbnail } from '@/components/media/PhotoThumbnail';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import type { ReactElement } from 'react';

export function StreetPictureList({ offer }: { offer: Offer }): ReactElement | null {
  if (offer.photoKeys.length === 0) return null;
  return (
    <Section title="Street pictures">
      <RowCard>
        {offer.photoKeys.map((key, index) => {
          const label = offer.photoCaptions[key] || `Photo ${index + 1}`;
          return <ListRow key={key} title={label} leading={<PhotoThumbnail mediaKey={key} label={label} />} />;
        })}
      </RowCard>
    </Section>
  );
}
