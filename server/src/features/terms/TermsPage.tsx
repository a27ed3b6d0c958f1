import { mdiChevronDown, mdiUndoVariant } from '@mdi/js';
import { space } from '@soleboard/core/brand/tokens';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { TERMS_DECLARATION } from '@soleboard/core/records/terms/hireTerms';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { formatJobReference, formatSiteAddress } from '@soleboard/core/rules/text';
import { listChargeFacts, splitClauses } from '@soleboard/core/terms/wording';
import type { ReactElement } from 'react';
import { CancellationNotice } from '../../links/CancellationNotice';
import { SignerFields } from '../../links/SignerFields';
import { signingStylesheet } from '../../links/stylesheet';
import { ContactCard } from '../../pages/OutcomePage';
import { PageIcon } from '../../pages/PageIcon';
import { PageLayout, type PageBrand } from '../../pages/PageLayout';

export interface RefusedForm {
  name: string;
  earlyStart: boolean;
  error: string;
}

interface TermsPageProps {
  terms: RecordOf<'hireTerms'>;
  parties: Parties;
  brand: PageBrand;
  signPath: string;
  /** The end of the cancellation period if the terms are signed today. */
  cancelUntil: CalendarDate;
  refusedForm?: RefusedForm;
}

/** The sign button follows the wording instead of staying in view, so that the client passes every clause first. */
export function TermsPage({ terms, parties, brand, signPath, cancelUntil, refusedForm }: TermsPageProps): ReactElement {
  const { client, job, company } = parties;
  const facts: [string, string][] = [
    ['Client', client?.name ?? ''],
    ['Site', job ? formatSiteAddress(job) : ''],
    ...listChargeFacts(terms.charges, Boolean(client?.isPrivate)),
  ];
  return (
    <PageLayout
      title={`Hire terms from ${company.name}`}
      brand={brand}
      reference={formatJobReference(job?.number ?? null)}
      stylesheet={signingStylesheet + termsStylesheet}
    >
      <h1>Scaffold hire terms</h1>
      <p>Please read these terms for {job?.siteAddress}, then sign at the foot of the page.</p>
      <div className="card padded stack">
        {splitClauses(terms.termsText).map(({ heading, text }, index) => (
          <section key={index}>
            {heading && <h2>{heading}</h2>}
            <p className="typed">{text}</p>
          </section>
        ))}
      </div>
      {client?.isPrivate && (
        <details className="card padded">
          <summary>
            <span className="tile info">
              <PageIcon path={mdiUndoVariant} />
            </span>
            <span className="grow">
              <strong>Your 14-day right to cancel</strong>
              <br />
              <span className="muted">Sign today and it lasts until {formatDate(cancelUntil)}.</span>
            </span>
            <PageIcon path={mdiChevronDown} />
          </summary>
          <div className="stack">
            <CancellationNotice company={company} />
          </div>
        </details>
      )}
      <div className="card">
        {facts.map(([label, value]) => (
          <p key={label} className="row fact">
            <span className="muted">{label}</span>
            <strong>{value}</strong>
          </p>
        ))}
      </div>
      <form className="card padded stack" method="post" action={signPath}>
        <h2>Sign</h2>
        <SignerFields name={client?.name ?? ''} offersEarlyStart={Boolean(client?.isPrivate)} {...refusedForm} />
        <button type="submit" className="button primary">
          {TERMS_DECLARATION}
        </button>
        <p className="muted">We record your name, the time and your IP address, and give you a signed copy.</p>
      </form>
      <ContactCard brand={brand} />
    </PageLayout>
  );
}

const termsStylesheet = `.fact>span{flex:none}.fact>strong{flex:1;text-align:right}details>.stack{margin-top:${space.lg}px}`;
