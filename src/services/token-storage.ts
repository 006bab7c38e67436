export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** The platform keystore. */
export interface TokenStorage {
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
