import { mdiAccountOutline, mdiAlert, mdiCheck, mdiChevronLeft, mdiMapMarkerOutline } from '@mdi/js';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatItemOutcome, inspectionResults, listFindingFacts } from '@soleboard/core/site/reportFacts';
import { inspectionTitles, isOpenDefect } from '@soleboard/core/site/reports';
import { buildTagUrl } from '@soleboard/core/site/tagCode';
import { describeTag } from '@soleboard/core/site/tagWording';
import type { ReactElement } from 'react';
import { PageIcon } from '../../../pages/PageIcon';
import { PageLayout } from '../../../pages/PageLayout';
import { FactCard, IconRow, PhotoGallery, type PagePhoto } from './parts';
import { siteStylesheet } from './stylesheet';
import type { TagView } from './TagPage';

interface ReportPageProps extends TagView {
  inspection: RecordOf<'inspections'>;
  photos: PagePhoto[];
}

/** The latest report, without the client's name and address or the signature. The tag's current state comes first. */
export function ReportPage({ brand, scaffold, siteName, tag, inspection, photos }: ReportPageProps): ReactElement {
  const wording = describeTag(tag);
  const title = inspectionTitles[inspection.reason];
  const backButton = (
    <a className="button" href={buildTagUrl('', scaffold.tagCode)}>
      <PageIcon path={mdiChevronLeft} />
      Back to the tag
    </a>
  );
  return (
    <PageLayout
      title={title}
      brand={brand}
      reference={scaffold.tagCode}
      actions={backButton}
      stylesheet={siteStylesheet}
    >
      <p className={`notice ${wording.tone}`}>
        {wording.title}. {wording.message}
      </p>
      <h1>{title}</h1>
      {inspection.voidedAt && (
        <p>This report has been voided. The scaffold stays out of use until it passes a new inspection.</p>
      )}
      <div className="card">
        <IconRow icon={mdiMapMarkerOutline} title={scaffold.description} detail={siteName} />
        <IconRow
          icon={mdiAccountOutline}
          title={`${inspection.inspectorName}, ${inspection.inspectorPosition}`}
          detail={formatInstant(inspection.date)}
        />
      </div>
      <FactCard
        facts={[['Result at the time', inspectionResults[inspection.result].label], ...listFindingFacts(inspection)]}
      />
      <PhotoGallery photos={photos} />
      {inspection.items.length > 0 && (
        <>
          <h2>Checklist</h2>
          <div className="card">
            {inspection.items.map((item, index) => (
              <div key={index} className="row">
                <span className="grow">{item.label}</span>
                <span className={`tag ${isOpenDefect(item) ? 'danger' : 'neutral'}`}>
                  <PageIcon path={isOpenDefect(item) ? mdiAlert : mdiCheck} size={14} />
                  {formatItemOutcome(item)}
                </span>
              </div>
            ))}
          </div>
        </>
      )}
    </PageLayout>
  );
}
