import { mdiChevronDown, mdiDownload, mdiFileOutline, mdiTextBoxOutline } from '@mdi/js';
import {
  ACCEPT_LABEL,
  describeHireForClient,
  formatQuoteNumber,
  getTermsHeading,
  getVatNote,
} from '@soleboard/core/quotes/wording';
import { describeScaffold } from '@soleboard/core/quotes/priceDrawing';
import type { QuoteContent } from '@soleboard/core/records/quotes/quote';
import { formatDate } from '@soleboard/core/rules/calendar';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { splitClauses } from '@soleboard/core/terms/wording';
import { formatLegalFooter } from '@soleboard/documents/parts/page';
import type { ReactElement } from 'react';
import { CancellationNotice } from '../../../links/CancellationNotice';
import { ContactCard } from '../../../pages/OutcomePage';
import { PageIcon } from '../../../pages/PageIcon';
import { PageLayout, type PageBrand } from '../../../pages/PageLayout';
import { VIEWER_SCRIPT_PATH } from '../../drawings/viewerScript';
import { ACCEPT_FORM_ID, AcceptForm, type RefusedForm } from './AcceptForm';
import { PricedLines } from './PricedLines';
import { ScaffoldScene } from './ScaffoldScene';
import { quoteStylesheet, sceneStylesheet } from './stylesheet';

export interface QuotePageProps {
  content: QuoteContent;
  brand: PageBrand;
  /** The link's own path. Its forms and pictures are below it. */
  path: string;
  asksForEmail: boolean;
  refused?: RefusedForm;
}

function StreetPictures({ content: { offer }, path }: QuotePageProps): ReactElement | null {
  if (offer.photoKeys.length === 0) return null;
  return (
    <div className="photos">
      {offer.photoKeys.map((key, index) => (
        <figure key={key}>
          <a href={`${path}/photos/${index}`}>
            <img src={`${path}/photos/${index}`} alt={`Street picture ${index + 1}`} loading="lazy" />
          </a>
          <figcaption className="muted">{offer.photoCaptions[key]}</figcaption>
        </figure>
      ))}
    </div>
  );
}

function Terms({ content }: QuotePageProps): ReactElement | null {
  const { offer, parties } = content;
  const heading = getTermsHeading(content);
  if (!heading) return null;
  return (
    <details className="card">
      <summary className="row">
        <PageIcon path={mdiTextBoxOutline} />
        <strong className="grow">{heading}</strong>
        <PageIcon path={mdiChevronDown} />
      </summary>
      <div className="padded stack terms">
        {splitClauses(offer.termsText).map((clause, index) => (
          <section key={index}>
            {clause.heading && <h2>{clause.heading}</h2>}
            <p className="typed">{clause.text}</p>
          </section>
        ))}
        {parties.client?.isPrivate && <CancellationNotice company={parties.company} />}
      </div>
    </details>
  );
}

export function QuotePage(props: QuotePageProps): ReactElement {
  const { content, brand, path } = props;
  const { offer, parties } = content;
  const title = joinParts(['Your quote', parties.job?.siteAddress], ' for ');
  const hasDrawings = offer.drawings.length > 0;
  const actions = (
    <>
      <a className="button" href={`${path}/decline`}>
        Decline
      </a>
      <button className="button primary" form={ACCEPT_FORM_ID}>
        {ACCEPT_LABEL}
      </button>
    </>
  );
  return (
    <PageLayout
      title={`${title} from ${brand.name}`}
      brand={brand}
      reference={formatQuoteNumber(content)}
      hero={
        hasDrawings && (
          <div className="hero">
            <ScaffoldScene {...props} index={0} />
            <script src={VIEWER_SCRIPT_PATH} defer />
          </div>
        )
      }
      actions={actions}
      stylesheet={hasDrawings ? quoteStylesheet + sceneStylesheet : quoteStylesheet}
    >
      <div>
        <h1 className="muted">{title}</h1>
        <p className="price">
          <b>{formatPence(calculateTotals(offer).totalPence)}</b> <span className="muted">{getVatNote(offer)}</span>
        </p>
        <p className="muted">{describeHireForClient(content)}</p>
        {offer.validUntil && <p className="muted">{`Valid until ${formatDate(offer.validUntil)}`}</p>}
      </div>
      {offer.summary.trim() && <p className="typed">{offer.summary}</p>}
      <PricedLines content={content} />
      {parties.client?.isPrivate && (
        <p className="muted">
          You have 14 days to cancel. Need it sooner? <a href={`#${ACCEPT_FORM_ID}`}>Ask for an early start</a> when you
          accept.
        </p>
      )}
      {offer.drawings.slice(1).map((drawing, index) => (
        <div key={drawing.id} className="card">
          <h2 className="row">{describeScaffold(drawing)}</h2>
          <ScaffoldScene {...props} index={index + 1} />
        </div>
      ))}
      <StreetPictures {...props} />
      <Terms {...props} />
      <a className="card row" href={`${path}/pdf`}>
        <PageIcon path={mdiFileOutline} />
        <strong className="grow">Save this quote as a PDF</strong>
        <PageIcon path={mdiDownload} />
      </a>
      <AcceptForm {...props} />
      <ContactCard brand={brand} />
      <p className="muted">
        {joinParts([
          formatLegalFooter(parties.company),
          !parties.company.registeredOffice && joinParts([parties.company.address, parties.company.postcode], ' '),
        ])}
      </p>
    </PageLayout>
  );
}
