/** Keeps the company's logo on the device, for PDFs made without signal. */
import { getDevice } from '@/device/current';
import axios from 'axios';
import { fetchMediaUrl } from '../mediaService';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Inside the account's directory, so that signing out removes it. */
function getLogoPath(userId: string, key: string): string {
  return `${userId}/logos/${key}`;
}

/** Returns null if `key` is not a cached logo. */
export function readCachedLogo(userId: string, key: string): Promise<Uint8Array | null> {
  return getDevice()
    .files.readBytes(getLogoPath(userId, key))
    .catch(() => null);
}

export async function cacheLogo(userId: string, key: string): Promise<void> {
  if (await readCachedLogo(userId, key)) return;
  const response = await axios.get<ArrayBuffer>(await fetchMediaUrl(key), {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const contentType = String(response.headers['content-type']);
  if (contentType.startsWith('image/')) {
    await getDevice().files.writeBytes(getLogoPath(userId, key), new Uint8Array(response.data), contentType);
  }
}
