import {
  mdiAccountHardHatOutline,
  mdiAlert,
  mdiArchiveOutline,
  mdiCancel,
  mdiCheckCircleOutline,
  mdiClipboardClockOutline,
  mdiFileOutline,
  mdiHandshakeOutline,
  mdiInformationOutline,
  mdiMapMarkerOutline,
  mdiPhoneOutline,
  mdiWeight,
  mdiWrenchOutline,
} from '@mdi/js';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import { buildPhoneUrl } from '@soleboard/core/rules/links';
import { formatLoadClass, formatMaximumLoad } from '@soleboard/core/site/loadClass';
import { listDefects } from '@soleboard/core/site/reportFacts';
import { inspectionTitles } from '@soleboard/core/site/reports';
import { buildTagUrl } from '@soleboard/core/site/tagCode';
import type { Tag, TagState } from '@soleboard/core/site/tagState';
import { describeTag } from '@soleboard/core/site/tagWording';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { PageIcon } from '../../../pages/PageIcon';
import { PageLayout, type PageBrand } from '../../../pages/PageLayout';
import { IconRow } from './parts';
import { siteStylesheet } from './stylesheet';

const stateIcons: Record<TagState, string> = {
  struck: mdiArchiveOutline,
  unsafe: mdiCancel,
  building: mdiAccountHardHatOutline,
  altered: mdiAlert,
  overdue: mdiAlert,
  handedOver: mdiCheckCircleOutline,
  safe: mdiCheckCircleOutline,
};

export interface TagView {
  brand: PageBrand;
  scaffold: RecordOf<'scaffolds'>;
  siteName: string;
  tag: Tag;
  now: string;
}

function Findings({ inspection }: { inspection: RecordOf<'inspections'> }): ReactElement | null {
  const defects = listDefects(inspection);
  if (defects.length === 0 && !inspection.actionNeeded) return null;
  return (
    <>
      <h2>Found</h2>
      <div className="card">
        {defects.map(({ label, note, isFixed }, index) => (
          <IconRow
            key={index}
            icon={isFixed ? mdiWrenchOutline : mdiAlert}
            tone={isFixed ? 'neutral' : 'danger'}
            title={note || label}
            detail={joinParts([note && label, isFixed && 'Fixed on the spot'])}
          />
        ))}
        {inspection.actionNeeded && (
          <IconRow icon={mdiWrenchOutline} title="Still to do" detail={inspection.actionNeeded} />
        )}
        {inspection.safeExplanation && (
          <IconRow icon={mdiInformationOutline} title="Why it is safe to use" detail={inspection.safeExplanation} />
        )}
      </div>
    </>
  );
}

function LastCheckRow({ scaffold, tag }: Pick<TagView, 'scaffold' | 'tag'>): ReactElement | null {
  const { latestInspection: inspection, handedOverAt } = tag;
  if (inspection) {
    const detail = joinParts([
      inspectionTitles[inspection.reason],
      inspection.inspectorName,
      inspection.voidedAt && 'Report voided',
    ]);
    return (
      <IconRow icon={mdiClipboardClockOutline} title={`Inspected ${formatInstant(inspection.date)}`} detail={detail} />
    );
  }
  if (scaffold.priorInspectionDate) {
    const title = `Inspected ${formatDate(scaffold.priorInspectionDate)}`;
    return <IconRow icon={mdiClipboardClockOutline} title={title} detail="Ask us for that report" />;
  }
  return handedOverAt ? (
    <IconRow icon={mdiHandshakeOutline} title={`Handed over ${formatInstant(handedOverAt, 'D MMM YYYY')}`} />
  ) : null;
}

/** What anyone who scans a tag sees. It holds no price and nothing about the client. */
export function TagPage({ brand, scaffold, siteName, tag, now }: TagView): ReactElement {
  const { title, message, tone } = describeTag(tag);
  const restrictions = tag.certificate?.restrictions;
  const hero = (
    <div className={`state ${tone}`}>
      <PageIcon path={stateIcons[tag.state]} size={84} />
      <h1>{title}</h1>
      <p>{message}</p>
    </div>
  );
  const actions = (tag.latestInspection || brand.phone) && (
    <>
      {tag.latestInspection && (
        <a className="button" href={`${buildTagUrl('', scaffold.tagCode)}/report`}>
          <PageIcon path={mdiFileOutline} />
          Full report
        </a>
      )}
      {brand.phone && (
        <a className="button primary" href={buildPhoneUrl(brand.phone)}>
          <PageIcon path={mdiPhoneOutline} />
          Call us
        </a>
      )}
    </>
  );
  return (
    <PageLayout
      title={`${title} · ${scaffold.description}`}
      brand={brand}
      reference={scaffold.tagCode}
      hero={hero}
      actions={actions}
      stylesheet={siteStylesheet}
    >
      <div className="card">
        <IconRow icon={mdiMapMarkerOutline} title={scaffold.description} detail={siteName} />
        <LastCheckRow scaffold={scaffold} tag={tag} />
        <IconRow
          icon={mdiWeight}
          title={formatLoadClass(scaffold.loadClass)}
          detail={formatMaximumLoad(scaffold.loadClass)}
        />
        {restrictions && (
          <IconRow icon={mdiInformationOutline} tone="warning" title="Restrictions" detail={restrictions} />
        )}
      </div>
      {tag.latestInspection && <Findings inspection={tag.latestInspection} />}
      <p className="muted centred">
        As recorded at {formatInstant(now, 'HH:mm [on] D MMM YYYY')}. Scan again each day.
        <br />
        <a href={`/app/scaffolds/${scaffold.id}`}>Staff: open this scaffold</a>
      </p>
    </PageLayout>
  );
}
