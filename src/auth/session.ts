import type { AxiosInstance } from 'axios';
import { AccountApi } from '../api/account-api';
import { hasStatus } from '../api/api-error';
import { refreshTokens, revokeSession } from '../api/auth-api';
import type { Authorizer } from '../api/authorizer';
import {
  type ChangeEventOptions,
  receiveChangeEvents,
} from '../api/change-events';
import { MediaApi } from '../api/media-api';
import type { FileTransfer } from '../services/file-transfer';
import type { AuthTokens, TokenStorage } from '../services/token-storage';

/** Thrown when an operation needs a session and there is none, or it has ended. */
export class SignedOutError extends Error {}

export interface SessionOptions {
  httpClient: AxiosInstance;
  fileTransfer: FileTransfer;
  tokenStorage: TokenStorage;
  /** Called when the server refuses the refresh token. */
  onExpire(): Promise<void>;
}

/** One sign-in. Once it has ended it sends nothing, and discards the responses that are still due. */
export class Session implements Authorizer {
  readonly api: AccountApi;
  readonly media: MediaApi;
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    readonly accountId: string,
    private tokens: AuthTokens,
    private readonly options: SessionOptions,
  ) {
    this.api = new AccountApi(options.httpClient, this);
    this.media = new MediaApi(options.httpClient, options.fileTransfer, this);
  }

  async authorizeRequest<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const sendWithCurrentToken = (): Promise<Result> =>
      this.runWhileActive(() => sendRequest(this.tokens.accessToken));
    const sentTokens = this.tokens;
    try {
      return await sendWithCurrentToken();
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.renewTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return sendWithCurrentToken();
  }

  /** Resolves when the connection closes. */
  watchChanges(options: ChangeEventOptions): Promise<void> {
    return this.authorizeRequest(accessToken =>
      receiveChangeEvents(this.options.httpClient, accessToken, options),
    );
  }

  endSession(): void {
    this.controller.abort();
  }

  revokeTokens(): Promise<void> {
    return revokeSession(this.options.httpClient, {
      refreshToken: this.tokens.refreshToken,
    });
  }

  /** Only a 401 ends the session: after a timeout, the same refresh token is still valid. */
  private async renewTokens(): Promise<void> {
    const { httpClient, tokenStorage, onExpire } = this.options;
    try {
      const { accessToken, refreshToken } = await this.runWhileActive(() =>
        refreshTokens(httpClient, { refreshToken: this.tokens.refreshToken }),
      );
      await tokenStorage.saveTokens({ accessToken, refreshToken });
      this.tokens = { accessToken, refreshToken };
    } catch (error) {
      if (hasStatus(error, 401)) {
        await onExpire();
        throw new SignedOutError(
          `the refresh token of account ${this.accountId} was refused`,
        );
      }
      throw error;
    }
  }

  private async runWhileActive<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    this.assertActive();
    return task().finally(() => this.assertActive());
  }

  private assertActive(): void {
    if (this.signal.aborted) {
      throw new SignedOutError(
        `the session of account ${this.accountId} has ended`,
      );
    }
  }
}
