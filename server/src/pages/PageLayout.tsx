import type { Letterhead } from '@soleboard/core/records/parties';
import { getInitials } from '@soleboard/core/rules/text';
import type { ReactElement, ReactNode } from 'react';
import { createMediaUrl } from '../media/storage';
import type { CompanyRecords } from '../records/CompanyRecords';
import { pageStylesheet } from './stylesheet';

export interface PageBrand {
  name: string;
  logoUrl: string | null;
  phone: string | null;
  email: string | null;
}

export function createPageBrand(records: CompanyRecords, { name, logoKey, phone, email }: Letterhead): PageBrand {
  return { name, phone, email, logoUrl: logoKey && createMediaUrl(records, logoKey) };
}

interface PageLayoutProps {
  title: string;
  brand?: PageBrand;
  /** Shown at the right of the header, for example `Q-1042`. */
  reference?: string;
  /** Full-width content above the column. */
  hero?: ReactNode;
  /** Buttons in the bar fixed to the bottom. */
  actions?: ReactNode;
  /** Page-specific CSS. Must be a constant: it is not escaped. */
  stylesheet?: string;
  children: ReactNode;
}

export function PageLayout({
  title,
  brand,
  reference,
  hero,
  actions,
  stylesheet = '',
  children,
}: PageLayoutProps): ReactElement {
  return (
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: pageStylesheet + stylesheet }} />
      </head>
      <body>
        {brand && (
          <header className="top">
            <div className="column">
              {brand.logoUrl ? (
                <img src={brand.logoUrl} alt="" />
              ) : (
                <span className="initials" aria-hidden="true">
                  {getInitials(brand.name)}
                </span>
              )}
              <b>{brand.name}</b>
              <span className="muted">{reference}</span>
            </div>
          </header>
        )}
        <main>
          {hero}
          <div className="column stack">{children}</div>
        </main>
        {actions && (
          <footer className="bottom">
            <div className="column">{actions}</div>
          </footer>
        )}
      </body>
    </html>
  );
}
