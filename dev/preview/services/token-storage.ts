import type { TokenStorage } from '../../../src/services/token-storage';

const STORAGE_KEY = 'bobbin-tokens';

export const tokenStorage: TokenStorage = {
  loadTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
