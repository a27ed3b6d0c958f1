import { ACCEPT_LABEL, describeHireForClient, describeTotal } from '@soleboard/core/quotes/wording';
import { limits } from '@soleboard/core/rules/limits';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { SignerFields } from '../../../links/SignerFields';
import type { QuotePageProps } from './QuotePage';

export const ACCEPT_FORM_ID = 'accept';

export interface RefusedForm {
  values: Record<string, unknown>;
  messages: Record<string, string>;
}

export function AcceptForm({ content, path, asksForEmail, refused }: QuotePageProps): ReactElement {
  const { client } = content.parties;
  const getPostedText = (field: string): string | undefined => {
    const value = refused?.values[field];
    return typeof value === 'string' ? value : undefined;
  };
  return (
    <form id={ACCEPT_FORM_ID} method="post" action={`${path}/accept`} className="card padded stack">
      <h2>Accept this quote</h2>
      <SignerFields
        name={getPostedText('name') ?? client?.name ?? ''}
        offersEarlyStart={Boolean(client?.isPrivate)}
        earlyStart={Boolean(getPostedText('earlyStart'))}
        strokes={refused?.messages.strokes ? undefined : getPostedText('strokes')}
        error={refused && Object.values(refused.messages).join(' ')}
      >
        {asksForEmail && (
          <label className="field">
            E-mail address for your signed copy (optional)
            <input type="email" name="email" autoComplete="email" defaultValue={getPostedText('email')} />
          </label>
        )}
        {!client?.isPrivate && (
          <label className="field">
            Order number (optional)
            <input name="orderNumber" maxLength={limits.shortTextLength} defaultValue={getPostedText('orderNumber')} />
          </label>
        )}
      </SignerFields>
      <p className="muted">
        {joinParts(
          [
            `Pressing “${ACCEPT_LABEL}” signs this quote and orders the work at ${describeTotal(content.offer)}`,
            describeHireForClient(content),
            'We keep your name, the time and your IP address with the signed copy.',
          ],
          '. ',
        )}
      </p>
    </form>
  );
}
