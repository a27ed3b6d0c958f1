import { mdiAccountHardHatOutline, mdiMapMarkerOutline } from '@mdi/js';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { CLIENT_DECLARATION, CONTRACTOR_DECLARATION, listHandoverFacts } from '@soleboard/core/site/reportFacts';
import { formatSiteAddress } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { SignerFields } from '../../../links/SignerFields';
import { signingStylesheet } from '../../../links/stylesheet';
import { PageLayout, type PageBrand } from '../../../pages/PageLayout';
import { FactCard, IconRow, PhotoGallery, type PagePhoto } from './parts';
import { siteStylesheet } from './stylesheet';

export const COUNTERSIGN_LABEL = 'Accept the scaffold';

interface CountersignPageProps {
  brand: PageBrand;
  handover: RecordOf<'handovers'>;
  photos: PagePhoto[];
  formAction: string;
  /** Set when showing a refused form again. */
  refusal?: { name: string; error: string };
}

export function CountersignPage({ brand, handover, photos, formAction, refusal }: CountersignPageProps): ReactElement {
  const { parties, scaffold } = handover;
  const defaultName = parties?.client?.isPrivate ? parties.client.name : '';
  return (
    <PageLayout
      title="Handover certificate"
      brand={brand}
      reference={scaffold?.tagCode}
      stylesheet={siteStylesheet + signingStylesheet}
    >
      <h1>Handover certificate</h1>
      <div className="card">
        <IconRow
          icon={mdiMapMarkerOutline}
          title={scaffold?.description ?? ''}
          detail={parties?.job ? formatSiteAddress(parties.job) : undefined}
        />
        <IconRow
          icon={mdiAccountHardHatOutline}
          title={`Signed by ${handover.signerName}, ${formatInstant(handover.signedAt ?? handover.createdAt)}`}
          detail={CONTRACTOR_DECLARATION}
        />
      </div>
      <FactCard facts={listHandoverFacts(handover)} />
      <PhotoGallery photos={photos} />
      <h2>Your acceptance</h2>
      <form method="post" action={formAction} className="card padded stack">
        <p>{CLIENT_DECLARATION}</p>
        <SignerFields name={refusal?.name ?? defaultName} error={refusal?.error} offersEarlyStart={false} />
        <button type="submit" className="button primary">
          {COUNTERSIGN_LABEL}
        </button>
      </form>
    </PageLayout>
  );
}
