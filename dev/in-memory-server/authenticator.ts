import { randomInt, randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/api-types';
import {
  CODE_LENGTH,
  isValidEmail,
  normalizeCode,
  normalizeEmail,
} from '../../src/auth/credentials';
import { Account } from './account';
import { HttpError } from './messages';

const CODE_LIFETIME_MS = 600_000;
const RESEND_INTERVAL_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;

interface Challenge {
  code: string;
  sentAtMs: number;
  remainingAttemptCount: number;
}

interface Session {
  account: Account;
  /** Oldest first. The last two are valid. */
  refreshTokens: string[];
  accessTokens: string[];
}

/** Accounts, sign-in codes and sessions. */
export class Authenticator {
  readonly accountsByEmail = new Map<string, Account>();
  readonly challengesByEmail = new Map<string, Challenge>();
  private sessions: Session[] = [];

  requestCode(typedEmail: string): void {
    const email = normalizeEmail(typedEmail);
    if (!isValidEmail(email)) {
      throw new HttpError(400, {
        code: 'invalid_request',
        message: 'email is not an address',
      });
    }
    const waitMs =
      (this.challengesByEmail.get(email)?.sentAtMs ?? 0) +
      RESEND_INTERVAL_MS -
      Date.now();
    if (waitMs > 0) {
      throw new HttpError(429, {
        code: 'rate_limited',
        message: 'a code was sent recently',
        retryAfterSeconds: Math.ceil(waitMs / 1000),
      });
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    this.challengesByEmail.set(email, {
      code,
      sentAtMs: Date.now(),
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
    });
  }

  verifyCode(typedEmail: string, code: string): Schemas['Tokens'] {
    const email = normalizeEmail(typedEmail);
    const challenge = this.challengesByEmail.get(email);
    if (
      !challenge ||
      challenge.remainingAttemptCount === 0 ||
      Date.now() > challenge.sentAtMs + CODE_LIFETIME_MS
    ) {
      throw new HttpError(400, {
        code: 'expired_code',
        message: 'email has no active code',
      });
    }
    if (normalizeCode(code) !== challenge.code) {
      challenge.remainingAttemptCount -= 1;
      throw new HttpError(400, {
        code: 'invalid_code',
        message: 'code is wrong',
      });
    }
    this.challengesByEmail.delete(email);
    const account = this.accountsByEmail.get(email) ?? new Account(email);
    this.accountsByEmail.set(email, account);
    const session = {
      account,
      refreshTokens: [randomUUID()],
      accessTokens: [],
    };
    this.sessions.push(session);
    return this.issueTokens(session);
  }

  refreshTokens(refreshToken: string): Schemas['Tokens'] {
    this.revokeSessions(({ refreshTokens }) =>
      refreshTokens.slice(0, -2).includes(refreshToken),
    );
    const session = this.getSession(({ refreshTokens }) =>
      refreshTokens.includes(refreshToken),
    );
    if (session.refreshTokens.at(-1) === refreshToken) {
      session.refreshTokens.push(randomUUID());
    }
    return this.issueTokens(session);
  }

  authenticateToken(accessToken: string): Account {
    return this.getSession(({ accessTokens }) =>
      accessTokens.includes(accessToken),
    ).account;
  }

  signOut(refreshToken: string): void {
    this.revokeSessions(({ refreshTokens }) =>
      refreshTokens.includes(refreshToken),
    );
  }

  deleteAccount(account: Account): void {
    this.accountsByEmail.delete(account.email);
    this.revokeSessions(session => session.account === account);
  }

  expireAccessTokens(): void {
    this.sessions.forEach(session => session.accessTokens.splice(0));
  }

  revokeSessions(isRevoked: (session: Session) => boolean = () => true): void {
    this.sessions = this.sessions.filter(session => !isRevoked(session));
  }

  private getSession(isMatch: (session: Session) => boolean): Session {
    const session = this.sessions.find(isMatch);
    if (session === undefined) {
      throw new HttpError(401, {
        code: 'unauthorized',
        message: 'token has no session',
      });
    }
    return session;
  }

  private issueTokens({
    account,
    accessTokens,
    refreshTokens,
  }: Session): Schemas['Tokens'] {
    const accessToken = randomUUID();
    accessTokens.push(accessToken);
    return {
      accessToken,
      refreshToken: refreshTokens[refreshTokens.length - 1],
      accountId: account.id,
    };
  }
}
