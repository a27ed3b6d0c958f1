import {
  mdiCheck,
  mdiClockAlertOutline,
  mdiClose,
  mdiDownload,
  mdiFileCancelOutline,
  mdiFileReplaceOutline,
} from '@mdi/js';
import type { Tone } from '@soleboard/core/brand/tokens';
import { formatQuoteNumber } from '@soleboard/core/quotes/wording';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { OutcomePage } from '../../../pages/OutcomePage';
import { PageIcon } from '../../../pages/PageIcon';
import type { PageBrand } from '../../../pages/PageLayout';
import type { ClosedReason } from '../clientAnswer';
import type { Quote } from '../quoteRecord';

const closedOutcomes: Record<ClosedReason, { title: string; message: string; tone: Tone; icon: string }> = {
  accepted: {
    title: 'This quote has been accepted',
    message: 'There is nothing more to do here. If you need the signed copy again, ask us and we will send it.',
    tone: 'good',
    icon: mdiCheck,
  },
  declined: {
    title: 'This quote was declined',
    message: 'If you have changed your mind, get in touch and we will send it again.',
    tone: 'neutral',
    icon: mdiClose,
  },
  expired: {
    title: 'This quote has expired',
    message: 'Get in touch and we will send you an up-to-date one.',
    tone: 'warning',
    icon: mdiClockAlertOutline,
  },
  replaced: {
    title: 'This quote has been replaced',
    message: 'We have changed it since this link was sent. Use the newest link from us, or get in touch for it.',
    tone: 'info',
    icon: mdiFileReplaceOutline,
  },
  withdrawn: {
    title: 'This quote has been withdrawn',
    message: 'Get in touch if you would like a new one.',
    tone: 'neutral',
    icon: mdiFileCancelOutline,
  },
};

/** Shows the outcome and the contractor's contact details, and nothing of the quote. */
export function ClosedLinkPage({ reason, brand }: { reason: ClosedReason; brand: PageBrand }): ReactElement {
  return <OutcomePage {...closedOutcomes[reason]} brand={brand} />;
}

export function AcceptedPage({
  quote,
  brand,
  copyUrl,
}: {
  quote: Quote;
  brand: PageBrand;
  copyUrl: string;
}): ReactElement {
  return (
    <OutcomePage
      title="Quote accepted"
      message={`Thank you. ${brand.name} has been told, and will be in touch to agree a date.`}
      tone="good"
      icon={mdiCheck}
      brand={brand}
      reference={formatQuoteNumber(quote)}
    >
      <a className="button primary" href={copyUrl} download>
        <PageIcon path={mdiDownload} />
        Download your signed copy
      </a>
      <p className="muted">
        {quote.sentTo ? 'We are e-mailing it to you as well.' : 'Download it now: this page cannot be opened again.'}
        {quote.cancelUntil && ` You can cancel until the end of ${formatDate(quote.cancelUntil)}.`}
      </p>
    </OutcomePage>
  );
}

export function DeclinedPage({ brand }: { brand: PageBrand }): ReactElement {
  const message = 'Thank you for letting us know. If anything changes, we would be glad to quote again.';
  return <OutcomePage {...closedOutcomes.declined} title="Quote declined" message={message} brand={brand} />;
}
