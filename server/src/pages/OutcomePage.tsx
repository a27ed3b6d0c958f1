import { mdiEmailOutline, mdiPhoneOutline } from '@mdi/js';
import type { Tone } from '@soleboard/core/brand/tokens';
import { buildPhoneUrl } from '@soleboard/core/rules/links';
import type { ReactElement, ReactNode } from 'react';
import { PageIcon } from './PageIcon';
import { PageLayout, type PageBrand } from './PageLayout';

function ContactRow({ href, icon, label }: { href: string; icon: string; label: string }): ReactElement {
  return (
    <a className="row" href={href}>
      <span className="tile neutral">
        <PageIcon path={icon} />
      </span>
      <strong className="grow">{label}</strong>
    </a>
  );
}

export function ContactCard({ brand }: { brand: PageBrand }): ReactElement | null {
  if (!brand.phone && !brand.email) return null;
  return (
    <>
      <h2>Contact {brand.name}</h2>
      <div className="card">
        {brand.phone && <ContactRow href={buildPhoneUrl(brand.phone)} icon={mdiPhoneOutline} label={brand.phone} />}
        {brand.email && <ContactRow href={`mailto:${brand.email}`} icon={mdiEmailOutline} label={brand.email} />}
      </div>
    </>
  );
}

interface OutcomePageProps {
  title: string;
  message: string;
  tone: Tone;
  icon: string;
  brand?: PageBrand;
  reference?: string;
  children?: ReactNode;
}

/** A page that reports one result: accepted, expired, not found. */
export function OutcomePage({
  title,
  message,
  tone,
  icon,
  brand,
  reference,
  children,
}: OutcomePageProps): ReactElement {
  return (
    <PageLayout title={title} brand={brand} reference={reference}>
      <div className="card stack outcome">
        <span className={`tile ${tone}`}>
          <PageIcon path={icon} size={36} />
        </span>
        <h1>{title}</h1>
        <p>{message}</p>
        {children}
      </div>
      {brand && <ContactCard brand={brand} />}
    </PageLayout>
  );
}
