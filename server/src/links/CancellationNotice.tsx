import type { Letterhead } from '@soleboard/core/records/parties';
import { getCancellationForm, getCancellationNotice } from '@soleboard/core/signing/cancellation';
import { Fragment, type ReactElement } from 'react';

/** The statutory notice and form for a private client. Place it in a `.stack` on a page with `signingStylesheet`. */
export function CancellationNotice({ company }: { company: Letterhead }): ReactElement {
  const form = getCancellationForm(company);
  return (
    <>
      {getCancellationNotice(company).map(({ heading, paragraphs }) => (
        <Fragment key={heading}>
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </Fragment>
      ))}
      <div className="stack cancellation-form">
        <h2>{form.heading}</h2>
        <p className="muted">{form.instruction}</p>
        <p>{form.addressee}</p>
        {form.prompts.map((prompt) => (
          <p key={prompt} className="prompt">
            {prompt}
          </p>
        ))}
        <p className="muted">{form.footnote}</p>
      </div>
    </>
  );
}
