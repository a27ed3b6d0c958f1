import { colors } from '@soleboard/core/brand/tokens';
import sharp from 'sharp';
import { readMedia } from '../media/storage';
import type { CompanyRecords } from '../records/CompanyRecords';
import type { MailAttachment } from './mailer';

export interface MailLogo {
  attachment: Required<MailAttachment>;
  /** In CSS pixels. Outlook sizes an image only by its attributes. */
  width: number;
  height: number;
}

const MAX_WIDTH = 200;
const MAX_HEIGHT = 56;
const PIXEL_RATIO = 2;

/** Returns the logo as an inline attachment, or null if `logoKey` is null or names a file that is not an image. */
export async function loadMailLogo(records: CompanyRecords, logoKey: string | null): Promise<MailLogo | null> {
  const file = logoKey ? await readMedia(records, logoKey) : null;
  if (!file?.contentType.startsWith('image/')) return null;
  const { data, info } = await sharp(file.bytes)
    .resize(MAX_WIDTH * PIXEL_RATIO, MAX_HEIGHT * PIXEL_RATIO, { fit: 'inside' })
    .flatten({ background: colors.card })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    attachment: { filename: 'logo.png', content: data, cid: 'logo' },
    width: Math.ceil(info.width / PIXEL_RATIO),
    height: Math.ceil(info.height / PIXEL_RATIO),
  };
}
