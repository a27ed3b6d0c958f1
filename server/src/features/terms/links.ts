import { ClientLinks } from '../../links/ClientLinks';
import type { Patch } from '../../records/behaviour';

export const termsLinks = new ClientLinks('terms');

/** The fields of unsigned terms that have no open link. */
export const UNSENT_FIELDS: Patch<'hireTerms'> = { signUrl: null, sentAt: null, sentTo: null, parties: null };
