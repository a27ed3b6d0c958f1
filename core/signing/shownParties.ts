/** The client and site that a device displayed to a signer. They win over edits that the device had not received. */
import * as z from 'zod';
import * as fields from '../records/fields';
import type { Parties } from '../records/parties';

const { shortText } = fields;

const shownPartiesSchema = z.object({
  client: z.object({ name: shortText, address: shortText, postcode: shortText.nullable(), isPrivate: z.boolean() }),
  job: z.object({ siteAddress: shortText, town: shortText, postcode: shortText }),
});
export type ShownParties = z.output<typeof shownPartiesSchema>;

/** Returns the `shownParties` field of a sign request. */
export function pickShownParties(parties: Pick<Parties, 'client' | 'job'>): ShownParties {
  return shownPartiesSchema.parse(parties);
}

/** Returns `stored` unchanged if `shownParties` is absent or malformed, so that it never causes a signature's refusal. */
export function applyShownParties(stored: Parties, shownParties: unknown): Parties {
  const shown = shownPartiesSchema.safeParse(shownParties).data;
  if (!shown) return stored;
  return { ...stored, client: shown.client, job: { ...shown.job, number: stored.job?.number ?? null } };
}
