import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { WebSocket } from 'ws';
import { startInMemoryServer } from '../../dev/in-memory-server/http-server';
import { createFetchFileTransfer } from '../../dev/stand-ins/fetch-file-transfer';
import type { Schemas } from '../../src/api/api-types';
import { refreshTokens, requestCode, verifyCode } from '../../src/api/auth-api';
import { receiveChangeEvents } from '../../src/api/change-events';
import { createHttpClient } from '../../src/api/http-client';
import { Session, SignedOutError } from '../../src/auth/session';
import {
  createUniqueEmail,
  fetchVerificationCode,
  getWrongCode,
} from '../browser/account-flows';
import { type RunningServer, startGoServer } from '../browser/go-server';
import { FakeTokenStorage } from '../fakes/fake-token-storage';
import { MemoryFileSystem } from '../fakes/memory-file-system';

// The app's own API client, against both servers.

const SERVERS = {
  'Go server': startGoServer,
  'in-memory server': startInMemoryServer,
};
const MEDIA_TEXT = 'felt';
const MEDIA_KEY = createHash('sha256').update(MEDIA_TEXT).digest('hex');
const MEDIA_PATH = '/documents/media';

Object.assign(globalThis, { WebSocket });

function buildPut(
  changes: Partial<Schemas['PutRecordRequest']> = {},
): Schemas['PutRecordRequest'] {
  return {
    remoteVersion: 0,
    mutationId: randomUUID(),
    title: 'Picnic 🧵',
    updatedAt: '2027-01-01T00:00:00.120Z',
    document: { text: '<ü>', values: [0.1, null] },
    mediaKeys: [],
    ...changes,
  };
}

function expectApiError(
  request: Promise<unknown>,
  status: number,
  body: Record<string, unknown>,
) {
  return expect(request).rejects.toMatchObject({ status, body });
}

for (const [serverName, startServer] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    const fileSystem = new MemoryFileSystem();
    const id = randomUUID();
    let server: RunningServer;
    let httpClient: AxiosInstance;

    async function sendCode() {
      const email = createUniqueEmail();
      await requestCode(httpClient, { email });
      return { email, code: await fetchVerificationCode(server.url, email) };
    }

    async function createSession() {
      const tokens = await verifyCode(httpClient, await sendCode());
      return new Session(tokens.accountId, tokens, {
        httpClient,
        fileTransfer: createFetchFileTransfer(fileSystem),
        tokenStorage: new FakeTokenStorage(),
        onExpire: async () => {},
      });
    }

    test.beforeAll(async () => {
      server = await startServer();
      httpClient = createHttpClient(server.url);
      await fileSystem.writeText(MEDIA_PATH, MEDIA_TEXT);
    });
    test.afterAll(() => server.stopServer());

    test('rejects a wrong code', async () => {
      const { email, code } = await sendCode();
      await expectApiError(
        verifyCode(httpClient, { email, code: getWrongCode(code) }),
        400,
        { code: 'invalid_code' },
      );
    });

    test('rejects a used code as expired', async () => {
      const request = await sendCode();
      await verifyCode(httpClient, request);
      await expectApiError(verifyCode(httpClient, request), 400, {
        code: 'expired_code',
      });
    });

    test('limits the rate of codes', async () => {
      const { email } = await sendCode();
      await expectApiError(requestCode(httpClient, { email }), 429, {
        code: 'rate_limited',
        retryAfterSeconds: expect.any(Number),
      });
    });

    test('Y2: a repeated refresh yields the same successor', async () => {
      const { refreshToken } = await verifyCode(httpClient, await sendCode());
      const expected = await refreshTokens(httpClient, { refreshToken });
      expect(
        (await refreshTokens(httpClient, { refreshToken })).refreshToken,
      ).toBe(expected.refreshToken);
    });

    test('sign-out ends the session', async () => {
      const session = await createSession();
      await session.revokeTokens();
      await expect(session.api.getAccount()).rejects.toThrow(SignedOutError);
    });

    test('deleting the account ends the session', async () => {
      const { api } = await createSession();
      await api.deleteAccount();
      await expect(api.getAccount()).rejects.toThrow(SignedOutError);
    });

    for (const collectionName of ['projects', 'films'] as const) {
      test(`${collectionName}: lists a record as it was put`, async () => {
        const { api } = await createSession();
        const { title, updatedAt, document } = buildPut();
        const { remoteVersion } = await api.putRecord(
          collectionName,
          id,
          buildPut(),
        );
        expect(await api.listRecords(collectionName, 0)).toEqual({
          records: [
            {
              id,
              remoteVersion,
              deleted: false,
              title,
              updatedAt,
              document,
              mediaKeys: [],
            },
          ],
          cursor: remoteVersion,
          hasMore: false,
          epoch: expect.any(String),
        });
      });

      test(`${collectionName}: a repeated DELETE leaves one tombstone`, async () => {
        const { api } = await createSession();
        const { remoteVersion } = await api.putRecord(
          collectionName,
          id,
          buildPut(),
        );
        await api.deleteRecord(collectionName, id, remoteVersion);
        await api.deleteRecord(collectionName, id, remoteVersion);
        expect(
          (await api.listRecords(collectionName, remoteVersion)).records,
        ).toMatchObject([
          { id, deleted: true, remoteVersion: remoteVersion + 1 },
        ]);
      });
    }

    test('pages through every record once', async () => {
      const { api } = await createSession();
      const expectedIds = Array.from({ length: 110 }, () => randomUUID());
      for (const recordId of expectedIds) {
        await api.putRecord('projects', recordId, buildPut());
      }
      const pages = [await api.listRecords('projects', 0)];
      while (pages.at(-1)!.hasMore) {
        pages.push(await api.listRecords('projects', pages.at(-1)!.cursor));
      }
      expect(pages.length).toBeGreaterThan(1);
      expect(
        pages.flatMap(page => page.records.map(record => record.id)),
      ).toEqual(expectedIds);
    });

    test('Y2: a repeated mutationId yields its first result', async () => {
      const { api } = await createSession();
      const request = buildPut();
      const expected = await api.putRecord('projects', id, request);
      await api.putRecord('projects', id, buildPut(expected));
      expect(await api.putRecord('projects', id, request)).toEqual(expected);
    });

    test('rejects a stale PUT', async () => {
      const { api } = await createSession();
      await api.putRecord('projects', id, buildPut());
      await expectApiError(api.putRecord('projects', id, buildPut()), 409, {
        code: 'version_conflict',
      });
    });

    test('rejects a stale DELETE', async () => {
      const { api } = await createSession();
      const first = await api.putRecord('projects', id, buildPut());
      await api.putRecord('projects', id, buildPut(first));
      await expectApiError(
        api.deleteRecord('projects', id, first.remoteVersion),
        409,
        { code: 'version_conflict' },
      );
    });

    test('rejects a creation over a tombstone', async () => {
      const { api } = await createSession();
      const { remoteVersion } = await api.putRecord('projects', id, buildPut());
      await api.deleteRecord('projects', id, remoteVersion);
      await expectApiError(api.putRecord('projects', id, buildPut()), 409, {
        code: 'version_conflict',
      });
    });

    test('names the media that a PUT lacks', async () => {
      const { api } = await createSession();
      await expectApiError(
        api.putRecord('projects', id, buildPut({ mediaKeys: [MEDIA_KEY] })),
        422,
        { missingMediaKeys: [MEDIA_KEY] },
      );
    });

    test('returns uploaded media', async () => {
      const { media } = await createSession();
      await media.uploadMedia(MEDIA_KEY, MEDIA_PATH);
      await media.downloadMedia(MEDIA_KEY, '/documents/download');
      expect(await fileSystem.readText('/documents/download')).toBe(MEDIA_TEXT);
    });

    test('counts a repeated upload once', async () => {
      const { api, media } = await createSession();
      await media.uploadMedia(MEDIA_KEY, MEDIA_PATH);
      await media.uploadMedia(MEDIA_KEY, MEDIA_PATH);
      expect((await api.getAccount()).storageBytes).toBe(MEDIA_TEXT.length);
    });

    test('rejects media whose digest is not its key', async () => {
      const { media } = await createSession();
      await expectApiError(media.uploadMedia('0'.repeat(64), MEDIA_PATH), 400, {
        code: 'digest_mismatch',
      });
    });

    test('scopes media to the account', async () => {
      const [owner, other] = [await createSession(), await createSession()];
      await owner.media.uploadMedia(MEDIA_KEY, MEDIA_PATH);
      expect([
        await owner.api.hasMedia(MEDIA_KEY),
        await other.api.hasMedia(MEDIA_KEY),
      ]).toEqual([true, false]);
    });

    test('notifies a WebSocket on connecting and after a commit', async () => {
      const session = await createSession();
      let eventCount = 0;
      const controller = new AbortController();
      const connection = session.watchChanges({
        signal: controller.signal,
        onChange: () => eventCount++,
      });
      await expect.poll(() => eventCount).toBe(1);
      await session.api.putRecord('projects', id, buildPut());
      await expect.poll(() => eventCount).toBe(2);
      controller.abort();
      await connection;
    });

    test('refuses a WebSocket with an invalid token', async () => {
      const options = {
        signal: new AbortController().signal,
        onChange: () => {},
      };
      await expectApiError(
        receiveChangeEvents(httpClient, 'invalid', options),
        401,
        { code: 'unauthorized' },
      );
    });
  });
}
