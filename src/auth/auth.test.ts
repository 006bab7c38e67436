import { InMemoryBackend } from '../../dev/in-memory-server/backend';
import { storeProject } from '../../test/builders/stored-projects';
import { TestDevice } from '../../test/sync/test-device';
import { NetworkError } from '../api/api-error';
import { type Session, SignedOutError } from './session';

let backend: InMemoryBackend;
let device: TestDevice;
let session: Session;

beforeEach(async () => {
  backend = new InMemoryBackend();
  device = await TestDevice.createSignedIn(backend);
  session = device.auth.getSession();
});

test('resumes the session after a restart', async () => {
  await device.restartApp();
  expect((await device.auth.getSession().api.getAccount()).email).toBe(
    'robin@example.com',
  );
});

test('stays a guest if the server does not answer', async () => {
  const guest = await TestDevice.createGuest(backend);
  backend.faults = [{ kind: 'timeout', route: 'POST /auth/verify' }];
  await expect(guest.signIn()).rejects.toThrow(NetworkError);
  expect(guest.auth.store.getState()).toEqual({ owner: null, session: null });
});

test('ignores tokens that an earlier installation left in the keystore', async () => {
  const guest = await TestDevice.createGuest(backend);
  guest.tokenStorage.tokens = device.tokenStorage.tokens;
  await guest.restartApp();
  expect(guest.auth.store.getState().session).toBeNull();
});

test('treats an unreadable keystore as an expired login', async () => {
  device.tokenStorage.loadTokens = () =>
    Promise.reject(new Error('decryption failed'));
  await device.restartApp();
  expect(device.auth.store.getState()).toMatchObject({
    owner: { email: 'robin@example.com' },
    session: null,
  });
});

test('shares one refresh between concurrent requests', async () => {
  backend.authenticator.expireAccessTokens();
  await Promise.all([1, 2, 3].map(() => session.api.getAccount()));
  expect(
    backend.requestLog.filter(
      request => request.route === 'POST /auth/refresh',
    ),
  ).toHaveLength(1);
});

test('Y2: stays signed in when the response to a refresh is lost', async () => {
  backend.authenticator.expireAccessTokens();
  backend.faults = [
    { kind: 'lostResponse', route: 'POST /auth/refresh', count: 1 },
  ];
  await expect(session.api.getAccount()).rejects.toThrow(NetworkError);
  expect((await session.api.getAccount()).accountId).toBe(session.accountId);
});

describe('when the server refuses the refresh token', () => {
  beforeEach(async () => {
    backend.authenticator.revokeSessions();
    await expect(session.api.getAccount()).rejects.toThrow(SignedOutError);
  });

  test('the session and its tokens are gone', () => {
    expect([
      device.auth.store.getState().session,
      device.tokenStorage.tokens,
    ]).toEqual([null, null]);
  });

  test('new work still belongs to the account', async () => {
    const { id } = await storeProject(device.storage);
    expect(device.getSummary(id).ownerId).toBe(session.accountId);
  });
});

test('sign-out revokes the session on the server', async () => {
  const { accessToken } = device.tokenStorage.tokens!;
  await device.auth.signOut();
  expect(() => backend.authenticator.authenticateToken(accessToken)).toThrow(
    'no session',
  );
});

test('sign-out works offline', async () => {
  device.transport.isConnected = false;
  await device.auth.signOut();
  await device.restartApp();
  expect(device.auth.store.getState()).toEqual({ owner: null, session: null });
});

test('discards a response that arrives after sign-out', async () => {
  device.transport.beforeResponse = async route =>
    route === 'GET /account' && device.auth.signOut();
  await expect(session.api.getAccount()).rejects.toThrow(SignedOutError);
});
