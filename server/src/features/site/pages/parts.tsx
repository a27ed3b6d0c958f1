import type { Tone } from '@soleboard/core/brand/tokens';
import type { Fact } from '@soleboard/core/site/reportFacts';
import type { ReactElement } from 'react';
import { PageIcon } from '../../../pages/PageIcon';

export interface PagePhoto {
  url: string;
  caption: string;
}

export function IconRow({
  icon,
  tone = 'neutral',
  title,
  detail,
}: {
  icon: string;
  tone?: Tone;
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <div className="row">
      <span className={`tile ${tone}`}>
        <PageIcon path={icon} />
      </span>
      <div className="grow">
        <strong className="typed">{title}</strong>
        {detail && <p className="muted typed">{detail}</p>}
      </div>
    </div>
  );
}

export function FactCard({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <div className="card">
      {facts.map(([label, value]) => (
        <div key={label} className="row">
          <div className="grow">
            <p className="muted">{label}</p>
            <p className="typed">{value}</p>
          </div>
        </div>
      ))}
    </div>
  );
}

export function PhotoGallery({ photos }: { photos: PagePhoto[] }): ReactElement | null {
  if (photos.length === 0) return null;
  return (
    <>
      <h2>Photos</h2>
      <div className="photos">
        {photos.map(({ url, caption }) => (
          <a key={url} href={url}>
            <img src={url} alt="" loading="lazy" />
            <span className="muted">{caption}</span>
          </a>
        ))}
      </div>
    </>
  );
}
