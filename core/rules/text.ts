import { groupThousands } from './money';

/** Joins the non-empty `parts`. */
export function joinParts(parts: readonly (string | null | undefined | false)[], separator: string = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns `1 job` or `1,200 jobs`. */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${groupThousands(count)} ${count === 1 ? singular : plural}`;
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => word !== '' && word !== '&');
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

export function formatSiteAddress(site: { siteAddress: string; town: string; postcode: string }): string {
  return joinParts([site.siteAddress, joinParts([site.town, site.postcode], ' ')], ', ');
}

/** `number` is null until the server has assigned it. */
export function formatJobReference(number: number | null): string {
  return number === null ? 'New job' : `J-${String(number).padStart(4, '0')}`;
}

export function formatQuoteReference(number: number | null): string {
  return number === null ? 'New quote' : `Q-${number}`;
}

export function formatInvoiceReference(number: number | null): string {
  return number === null ? 'New invoice' : `INV-${number}`;
}

/** Matches a job or drawing reference, a tag code, or else one word. */
const FILENAME_PART_PATTERN = /J-\d{4,}(-\d{2,})?|[A-Z\d]{4}-[A-Z\d]{4}\b|[^-]+/g;

/** Replaces the hyphens of a PDF's `filename` with spaces, except those inside a reference. */
export function formatDocumentTitle(filename: string): string {
  const parts = filename.replace(/\.pdf$/, '').match(FILENAME_PART_PATTERN) ?? [];
  return joinParts(parts, ' ').replace(/ signed$/, ' (signed copy)');
}
