import type {
  AuthTokens,
  TokenStorage,
} from '../../src/services/token-storage';

export class FakeTokenStorage implements TokenStorage {
  tokens: AuthTokens | null = null;

  async loadTokens(): Promise<AuthTokens | null> {
    return this.tokens;
  }

  async saveTokens(tokens: AuthTokens): Promise<void> {
    this.tokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
  }
}
