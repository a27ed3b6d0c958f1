import {
  mdiAlert,
  mdiAlertCircle,
  mdiCardAccountDetailsOutline,
  mdiCertificateOutline,
  mdiCheck,
  mdiShieldCheckOutline,
} from '@mdi/js';
import { colors, space } from '@soleboard/core/brand/tokens';
import type { WalletKind } from '@soleboard/core/records/wallet/walletItem';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { expiryStates, type ExpiryState } from '@soleboard/core/rules/expiry';
import { describeExpiry, groupEntriesByKind, walletKinds, type WalletEntry } from '@soleboard/core/wallet/entries';
import type { ReactElement } from 'react';
import { ContactCard } from '../../pages/OutcomePage';
import { PageIcon } from '../../pages/PageIcon';
import { PageLayout, type PageBrand } from '../../pages/PageLayout';

const kindIcons: Record<WalletKind, string> = {
  insurance: mdiShieldCheckOutline,
  accreditation: mdiCertificateOutline,
  card: mdiCardAccountDetailsOutline,
};
const stateIcons: Record<ExpiryState, string> = { valid: mdiCheck, expiring: mdiAlert, expired: mdiAlertCircle };

interface WalletPageProps {
  brand: PageBrand;
  entries: readonly WalletEntry[];
  today: CalendarDate;
  pagePath: string;
}

function EntryRow({
  entry,
  today,
  pagePath,
}: Pick<WalletPageProps, 'today' | 'pagePath'> & { entry: WalletEntry }): ReactElement {
  const { label, tone } = expiryStates[entry.state];
  const content = (
    <>
      <span className="tile neutral">
        <PageIcon path={kindIcons[entry.kind]} />
      </span>
      <div className="grow">
        <h3>{entry.title}</h3>
        {entry.detail && <p className="muted typed">{entry.detail}</p>}
        <p className="validity">
          <span className={`tag ${tone}`}>
            <PageIcon path={stateIcons[entry.state]} size={14} />
            {label}
          </span>
          <span className="muted">{describeExpiry(entry.expires, today)}</span>
        </p>
      </div>
    </>
  );
  return (
    <li>
      {entry.fileKey ? (
        <a className="row" href={`${pagePath}/files/${entry.id}`}>
          {content}
          <strong className="view">View</strong>
        </a>
      ) : (
        <div className="row">{content}</div>
      )}
    </li>
  );
}

export function WalletPage({ brand, entries, today, pagePath }: WalletPageProps): ReactElement {
  return (
    <PageLayout title={`${brand.name}: insurance, accreditations and cards`} brand={brand} stylesheet={stylesheet}>
      <h1>Insurance, accreditations and cards</h1>
      <p className="muted">{`Our documents as of ${formatDate(today)}`}</p>
      {entries.length === 0 && <p className="card padded">No documents are shared at the moment.</p>}
      {groupEntriesByKind(entries).map((group) => (
        <section key={group.kind} className="stack">
          <h2>{walletKinds[group.kind].heading}</h2>
          <ul className="card">
            {group.entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} today={today} pagePath={pagePath} />
            ))}
          </ul>
        </section>
      ))}
      <ContactCard brand={brand} />
    </PageLayout>
  );
}

const stylesheet = `
h2{margin-top:${space.sm}px}h3{font-weight:600}
ul{margin:0;padding:0;list-style:none}li+li{border-top:1px solid ${colors.border}}
.validity{display:flex;flex-wrap:wrap;align-items:center;gap:${space.xs}px ${space.sm}px;margin-top:${space.xs}px}
.view{flex:none;color:${colors.brand}}
`;
