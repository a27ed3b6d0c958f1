import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import { OFFICE_ROLES } from '../roles';

export const WALLET_SHARE_PATH = '/wallet/share';

/** The wallet's public link. A company has one at most, and revoking it deletes the record. */
export const walletLinkDefinition = {
  label: 'wallet link',
  input: z.object({}),
  managed: z.object({ shareToken: z.string().default(''), shareUrl: z.string().default('') }),
  readers: OFFICE_ROLES,
  writers: [],
} satisfies RecordDefinition;
