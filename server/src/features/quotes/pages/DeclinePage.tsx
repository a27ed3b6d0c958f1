import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import { limits } from '@soleboard/core/rules/limits';
import type { ReactElement } from 'react';
import { PageLayout } from '../../../pages/PageLayout';
import type { QuotePageProps } from './QuotePage';

const FORM_ID = 'decline';
const REASONS = [
  'The price is too high',
  'I have chosen another firm',
  'The work is not going ahead',
  'I need something changed',
];

export function DeclinePage({ content, brand, path }: QuotePageProps): ReactElement {
  const actions = (
    <>
      <a className="button" href={path}>
        Back to the quote
      </a>
      <button className="button primary" form={FORM_ID}>
        Decline quote
      </button>
    </>
  );
  return (
    <PageLayout title="Decline this quote" brand={brand} reference={formatQuoteNumber(content)} actions={actions}>
      <h1>Decline this quote?</h1>
      <p id="reason-label">It helps us to know why, but you do not have to say.</p>
      <form id={FORM_ID} method="post" action={`${path}/decline`} className="stack">
        <div className="card" role="radiogroup" aria-labelledby="reason-label">
          {REASONS.map((reason) => (
            <label key={reason} className="row check">
              <input type="radio" name="reason" value={reason} />
              {reason}
            </label>
          ))}
        </div>
        <label className="field">
          Anything to add
          <textarea name="comment" rows={3} maxLength={limits.shortTextLength} />
        </label>
      </form>
    </PageLayout>
  );
}
