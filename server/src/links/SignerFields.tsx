import { mdiChevronDown, mdiDrawPen } from '@mdi/js';
import { EARLY_START_WORDING } from '@soleboard/core/signing/cancellation';
import { limits } from '@soleboard/core/rules/limits';
import type { ReactElement, ReactNode } from 'react';
import { PageIcon } from '../pages/PageIcon';
import { PAD_SIZE } from './evidence';
import { SIGNER_SCRIPT_PATH } from './routes';

interface SignerFieldsProps {
  name: string;
  /** Offers the early-start request, for a private client. */
  offersEarlyStart: boolean;
  /** `earlyStart`, `strokes` and `error` are set only when showing a refused form again. */
  earlyStart?: boolean;
  strokes?: string;
  error?: string;
  /** Further fields, shown under the name. */
  children?: ReactNode;
}

/** The fields that `signerFormSchema` reads. Place them in a `form` on a page that includes `signingStylesheet`. */
export function SignerFields({
  name,
  offersEarlyStart,
  earlyStart,
  strokes,
  error,
  children,
}: SignerFieldsProps): ReactElement {
  return (
    <>
      {/* A disabled default button stops Enter in the name field from submitting the form. */}
      <button type="submit" disabled hidden />
      {error && (
        <p className="notice danger" role="alert">
          {error}
        </p>
      )}
      <label className="field">
        Your name
        <input
          name="name"
          defaultValue={name}
          maxLength={limits.shortTextLength}
          autoComplete="name"
          autoFocus={Boolean(error)}
          required
        />
      </label>
      {children}
      <details className="signature" data-signature hidden>
        <summary>
          <PageIcon path={mdiDrawPen} />
          <strong className="grow">Draw your signature (optional)</strong>
          <PageIcon path={mdiChevronDown} />
        </summary>
        <canvas role="img" aria-label="Signature pad" {...PAD_SIZE} />
        {/* On Back, browsers restore a text input but not one of type `hidden`. */}
        <input name="strokes" defaultValue={strokes} hidden />
        <button type="button" className="button">
          Clear
        </button>
      </details>
      {offersEarlyStart && (
        <label className="check">
          <input type="checkbox" name="earlyStart" defaultChecked={earlyStart} />
          <span>{EARLY_START_WORDING}</span>
        </label>
      )}
      <script type="module" src={SIGNER_SCRIPT_PATH} />
    </>
  );
}
