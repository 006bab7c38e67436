import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/token-storage';

const SERVICE = 'auth-tokens';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    // A refresh token is single-use, so a backup must not copy it to another device.
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
