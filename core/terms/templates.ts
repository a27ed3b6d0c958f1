import { sortBy } from 'lodash-es';
import type { InputOf } from '../records/registry';
import { starterTerms } from '../signing/starterTerms';

export type Template = InputOf<'termsTemplates'>;

export const starterTemplates: readonly Template[] = [
  { name: 'Starter terms for private clients', audience: 'private', text: starterTerms.private },
  { name: 'Starter terms for business clients', audience: 'business', text: starterTerms.business },
];

/** Lists the wording that suits a client, best first: the company's templates, its quote terms, then the starter. */
export function listTemplatesFor(
  client: { isPrivate: boolean },
  companyTemplates: readonly Template[],
  quoteTermsText: string,
): Template[] {
  const audience = client.isPrivate ? 'private' : 'business';
  const quoteTerms: Template = { name: 'Same terms as your quotes', audience: 'all', text: quoteTermsText };
  const isOwnWording = quoteTermsText.trim() !== '' && !starterTemplates.some(({ text }) => text === quoteTermsText);
  return [
    ...sortBy(companyTemplates, [(template) => template.audience === 'all', 'name']),
    ...(isOwnWording ? [quoteTerms] : []),
    ...starterTemplates,
  ].filter((template) => template.audience === audience || template.audience === 'all');
}
