import { ERROR_CODE, getGenericPassword } from 'react-native-keychain';
import { keystore } from '../../app/native/keystore';

jest.mock('react-native-keychain', () => ({
  ERROR_CODE: {
    AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
    INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    STORAGE_ACCESS_ERROR: 'E_STORAGE_ACCESS_ERROR',
  },
  getGenericPassword: jest.fn(),
}));

it('reads a token that can no longer be decrypted as absent', async () => {
  getGenericPassword.mockRejectedValue({ code: ERROR_CODE.INTERNAL_ERROR });
  expect(await keystore.readToken()).toBeNull();
});

it('rejects when the keystore is inaccessible, so that the user can retry', async () => {
  getGenericPassword.mockRejectedValue({ code: ERROR_CODE.STORAGE_ACCESS_ERROR });
  await expect(keystore.readToken()).rejects.toEqual({ code: 'E_STORAGE_ACCESS_ERROR' });
});
