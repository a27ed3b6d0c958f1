import { colors } from '@soleboard/core/brand/tokens';
import type { Evidence } from '@soleboard/core/records/evidence';
import * as fields from '@soleboard/core/records/fields';
import { isLegibleSignature } from '@soleboard/core/rules/signature';
import { hashContent } from '@soleboard/core/signing/contentHash';
import sharp from 'sharp';
import * as z from 'zod';
import { storeMedia } from '../media/storage';
import type { RecordTransaction } from '../records/RecordTransaction';

/** The coordinate space of the strokes that a client page posts. */
export const PAD_SIZE = { width: 480, height: 200 } as const;

const STROKES_PATTERN = /^[-\d,; ]*$/;
const MAX_STROKES_LENGTH = 100_000;
const SIGNATURE_MESSAGE = 'Sign your name in the box or leave it empty. A dot is not enough.';

/** `text` holds strokes separated by semicolons, each a list of `x,y` points separated by spaces. */
function parseStrokes(text: string): { x: number; y: number }[][] {
  return text.split(';').map((stroke) =>
    stroke.split(' ').map((point) => {
      const [x, y] = point.split(',').map(Number);
      return { x, y };
    }),
  );
}

/** What `SignerFields` posts. Every field is optional. */
export const signerFormSchema = z.object({
  name: fields.shortText.default(''),
  strokes: z
    .string()
    .max(MAX_STROKES_LENGTH, { error: SIGNATURE_MESSAGE, abort: true })
    .regex(STROKES_PATTERN, SIGNATURE_MESSAGE)
    .refine((text) => text === '' || isLegibleSignature(parseStrokes(text)), SIGNATURE_MESSAGE)
    .default(''),
  earlyStart: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type SignerForm = z.output<typeof signerFormSchema>;

type EvidenceSource = Pick<Evidence, 'method' | 'signerName' | 'ipAddress'> &
  Partial<Omit<Evidence, 'contentHash' | 'receivedAt' | 'recordedBy'>>;

/** Completes `source` with the hash of `content`, the time of receipt and the signed-in user. */
export function createEvidence(transaction: RecordTransaction, content: object, source: EvidenceSource): Evidence {
  return {
    signatureKey: null,
    signedAt: transaction.now,
    declaration: '',
    earlyStart: false,
    note: '',
    ...source,
    receivedAt: transaction.now,
    contentHash: hashContent(content),
    recordedBy: transaction.user?.name ?? null,
  };
}

async function storeStrokes(transaction: RecordTransaction, strokes: string): Promise<string> {
  const { width, height } = PAD_SIZE;
  const polylines = strokes.split(';').map((points) => `<polyline points="${points}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}" viewBox="0 0 ${width} ${height}" fill="none" stroke="${colors.ink}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${polylines.join('')}</svg>`;
  return storeMedia(transaction, { bytes: await sharp(Buffer.from(svg)).png().toBuffer(), contentType: 'image/png' });
}

interface OnlineSigning {
  form: SignerForm;
  /** Supplies the name if the form has none, and decides whether an early start applies. */
  client: { name: string; isPrivate: boolean } | null;
  ipAddress: string;
  /** The label of the button that was pressed. */
  declaration: string;
}

/** Stores the drawn signature, if any, and returns the evidence of a client page's form. */
export async function createOnlineEvidence(
  transaction: RecordTransaction,
  content: object,
  { form, client, ipAddress, declaration }: OnlineSigning,
): Promise<Evidence> {
  return createEvidence(transaction, content, {
    method: 'online',
    signerName: form.name || (client?.name ?? ''),
    signatureKey: form.strokes ? await storeStrokes(transaction, form.strokes) : null,
    earlyStart: form.earlyStart && Boolean(client?.isPrivate),
    ipAddress,
    declaration,
  });
}
