import { Card, Section } from '@/components/common';
import { PhotoStrip, TextField } from '@/components/fields';
import type { DraftForm } from '@/hooks/useDraftForm';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import { pick } from 'lodash-es';
import type { ReactElement } from 'react';

export function StreetPicturesSection({ form: { values, bindField } }: { form: DraftForm<Offer> }): ReactElement {
  const changePhotos = (keys: string[]): void => {
    bindField('photoKeys').onChange(keys);
    bindField('photoCaptions').onChange(pick(values.photoCaptions, keys));
  };
  return (
    <Section title="Street pictures">
      <Card>
        <PhotoStrip label="Street pictures" hidesLabel {...bindField('photoKeys')} onChange={changePhotos} />
        {values.photoKeys.map((key, index) => (
          <TextField
            key={key}
            label={`Caption for photo ${index + 1}`}
            placeholder="Optional"
            {...bindField(`photoCaptions.${key}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
