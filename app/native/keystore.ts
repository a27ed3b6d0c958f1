import type { Keystore } from '@/device/types';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'uk.co.soleboard.session';
/** Android reports these when the token's encryption key has been lost or invalidated. */
const DECRYPTION_ERROR_CODES: unknown[] = [ERROR_CODE.INTERNAL_ERROR, ERROR_CODE.AUTH_INVALIDATED];

/** Retrying cannot decrypt such a token. Without one the app asks for a new sign-in and keeps its unsent writes. */
function ignoreDecryptionError(error: { code?: string }): null {
  if (DECRYPTION_ERROR_CODES.includes(error.code)) return null;
  throw error;
}

export const keystore: Keystore = {
  async readToken() {
    const credentials = await getGenericPassword({ service }).catch(ignoreDecryptionError);
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`Keychain refused to store the token for service "${service}"`);
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
