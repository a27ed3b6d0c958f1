import * as z from 'zod';

const text = z.string();
const optionalText = z.string().nullable();

/** Names and addresses as a document prints them. Holds no prices or bank details, so any role may read it. */
export const partiesSchema = z.object({
  company: z.object({
    name: text,
    legalName: text,
    address: text,
    postcode: optionalText,
    phone: optionalText,
    email: optionalText,
    companyNumber: text,
    registeredIn: text,
    registeredOffice: text,
    vatRegistered: z.boolean(),
    vatNumber: optionalText,
    logoKey: optionalText,
  }),
  client: z.object({ name: text, address: text, postcode: optionalText, isPrivate: z.boolean() }).nullable(),
  job: z.object({ number: z.number().nullable(), siteAddress: text, town: text, postcode: text }).nullable(),
});

export type Parties = z.output<typeof partiesSchema>;
export type Letterhead = Parties['company'];

/** Copies the printed fields out of whole company, client and job records. */
export function copyParties(company: Letterhead, client?: Parties['client'], job?: Parties['job']): Parties {
  return partiesSchema.parse({ company, client: client ?? null, job: job ?? null });
}
