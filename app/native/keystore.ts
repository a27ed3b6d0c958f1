import type { Keystore } from '@/device/types';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'uk.co.soleboard.session';

export const keystore: Keystore = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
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
