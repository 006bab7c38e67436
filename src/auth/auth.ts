import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { ApiError, NetworkError } from '../api/api-error';
import { requestCode, verifyCode } from '../api/auth-api';
import type { Services } from '../services/services';
import type { AuthTokens } from '../services/token-storage';
import type { Owner, Storage } from '../storage/storage';
import { Session, SignedOutError } from './session';

/** A guest has neither field. An owner without a session has an expired login. */
export interface AuthState {
  owner: Owner | null;
  session: Session | null;
}

export class Auth {
  readonly store = createStore<AuthState>(() => ({
    owner: null,
    session: null,
  }));

  constructor(
    /** Null in a build without a server. */
    private readonly httpClient: AxiosInstance | null,
    private readonly services: Pick<Services, 'fileTransfer' | 'tokenStorage'>,
    private readonly ownerStore: Storage['owner'],
  ) {}

  /** Resumes the stored session without contacting the server. */
  async restoreSession(): Promise<void> {
    const owner = this.ownerStore.getValue();
    // The iOS keychain outlives an uninstall, so tokens count only together with an owner.
    if (owner !== null && this.httpClient !== null) {
      // A keystore that cannot decrypt its entry, as after a restore on Android, is an expired login.
      const tokens = await this.services.tokenStorage
        .loadTokens()
        .catch(() => null);
      this.store.setState({
        owner,
        session: tokens && this.createSession(owner, tokens),
      });
    }
  }

  getSession(): Session {
    const { session } = this.store.getState();
    if (session === null) {
      throw new SignedOutError('no account is signed in');
    }
    return session;
  }

  async requestCode(email: string): Promise<void> {
    await requestCode(this.getHttpClient(), { email });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { tokenStorage } = this.services;
    const { accountId, ...tokens } = await verifyCode(this.getHttpClient(), {
      email,
      code,
    });
    const owner = { accountId, email };
    this.store.getState().session?.endSession();
    // In this order, a crash never leaves one account's tokens with another account's id.
    await tokenStorage.clearTokens();
    await this.ownerStore.saveValue(owner);
    this.store.setState({ owner, session: null });
    await tokenStorage.saveTokens(tokens);
    this.store.setState({ session: this.createSession(owner, tokens) });
  }

  /** Also works offline: the tokens are erased here, and expire on the server. */
  async signOut(): Promise<void> {
    this.store
      .getState()
      .session?.revokeTokens()
      .catch(error => {
        if (!(error instanceof NetworkError || error instanceof ApiError)) {
          throw error;
        }
      });
    await this.endSession();
    await this.ownerStore.saveValue(null);
    this.store.setState({ owner: null });
  }

  private async endSession(): Promise<void> {
    this.store.getState().session?.endSession();
    this.store.setState({ session: null });
    await this.services.tokenStorage.clearTokens();
  }

  private createSession({ accountId }: Owner, tokens: AuthTokens): Session {
    const { fileTransfer, tokenStorage } = this.services;
    return new Session(accountId, tokens, {
      httpClient: this.getHttpClient(),
      fileTransfer,
      tokenStorage,
      onExpire: () => this.endSession(),
    });
  }

  private getHttpClient(): AxiosInstance {
    if (this.httpClient === null) {
      throw new Error('serverUrl is null, so this build has no accounts');
    }
    return this.httpClient;
  }
}
