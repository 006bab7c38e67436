import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import { SwitchableConnectivity } from '../../dev/stand-ins/switchable-connectivity';
import {
  addLayer,
  storeEdit,
  storeFilm,
} from '../../test/builders/stored-projects';
import { createDevicePair } from '../../test/sync/device-pair';
import { FakeWebSocket } from '../../test/sync/fake-web-socket';
import type { TestDevice } from '../../test/sync/test-device';
import { STALL_TIMEOUT_MS } from '../api/media-api';
import { downloadAccount } from './leave-account';
import { CHANGE_DELAY_MS, EDITING_DELAY_MS } from './sync-scheduler';

let backend: InMemoryBackend;
let phone: TestDevice;
let tablet: TestDevice;
let projectId: string;
let connectivity: SwitchableConnectivity;
let stopSyncing: () => void;

jest.useFakeTimers();
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  ({ backend, phone, tablet, projectId } = await createDevicePair());
  connectivity = new SwitchableConnectivity();
  stopSyncing = phone.sync.startSyncing(connectivity);
  await jest.advanceTimersByTimeAsync(0);
  backend.requestLog.length = 0;
});

afterEach(() => stopSyncing());

async function editOnTablet() {
  await storeEdit(tablet.storage, projectId, 'remote');
  await tablet.syncOnce();
}

test('uploads shortly after an edited project has closed', async () => {
  await storeEdit(phone.storage, projectId, 'edit');
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(phone.getSummary(projectId).syncState).toBe('synced');
});

test('uploads an open project after a longer delay', async () => {
  const { project } = await phone.storage.projects.openProject(projectId);
  await phone.storage.projects.saveProject(
    await addLayer(phone.storage, project, 'edit'),
  );
  await jest.advanceTimersByTimeAsync(EDITING_DELAY_MS - 1);
  expect(phone.getSummary(projectId).syncState).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.getSummary(projectId).syncState).toBe('synced');
});

test('has no timer left once everything is synced', async () => {
  await storeEdit(phone.storage, projectId, 'edit');
  await jest.advanceTimersByTimeAsync(5 * CHANGE_DELAY_MS);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['Sync now', () => phone.sync.syncNow()],
  ['foregrounding', () => phone.sync.setForeground(true)],
  [
    'reconnecting',
    () => [false, true].forEach(isOnline => connectivity.setOnline(isOnline)),
  ],
  [
    'a WebSocket notification',
    () => FakeWebSocket.openSockets[0].onmessage?.(),
  ],
])('pulls on %s', async (_, triggerSync) => {
  await editOnTablet();
  triggerSync();
  await jest.advanceTimersByTimeAsync(0);
  expect(await phone.describeProjects()).toEqual(['Picnic: base remote']);
});

test('pulls a deferred change when the project closes', async () => {
  await phone.storage.projects.openProject(projectId);
  await editOnTablet();
  await phone.sync.syncNow();
  await phone.storage.projects.closeProject(projectId);
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(await phone.describeProjects()).toEqual(['Picnic: base remote']);
});

test('sends nothing while offline', async () => {
  connectivity.setOnline(false);
  await storeEdit(phone.storage, projectId, 'edit');
  await phone.sync.syncNow();
  await jest.advanceTimersByTimeAsync(EDITING_DELAY_MS);
  expect(backend.requestLog).toEqual([]);
});

test('doubles the delay between retries', async () => {
  backend.faults = [{ kind: 'internalError', route: 'GET /projects' }];
  await phone.sync.syncNow();
  // With jitter, retry 4 starts by 2 + 4 + 8 + 16 s, and retry 5 after 46 s.
  await jest.advanceTimersByTimeAsync(40_000);
  expect(
    backend.requestLog.filter(request => request.status === 500),
  ).toHaveLength(5);
});

test('recovers by itself after a forced 409', async () => {
  backend.faults = [{ kind: 'conflict', route: 'PUT /projects', count: 1 }];
  await storeEdit(phone.storage, projectId, 'edit');
  await jest.advanceTimersByTimeAsync(5_000);
  expect(phone.listSummaries()).toMatchObject([{ syncState: 'synced' }]);
});

test('Sync now retries an upload that a full account refused', async () => {
  const account = phone.getServerAccount();
  account.quotaBytes = 0;
  await storeEdit(phone.storage, projectId, 'edit');
  await phone.sync.syncNow();
  expect(phone.sync.store.getState().failure).toBe('accountFull');
  account.quotaBytes = Infinity;
  await phone.sync.syncNow();
  expect(phone.sync.store.getState().failure).toBeNull();
});

describe('a film that a full account refused', () => {
  let filmId: string;

  beforeEach(async () => {
    const account = phone.getServerAccount();
    account.quotaBytes = account.describeAccount().storageBytes;
    filmId = (await storeFilm(phone.storage)).id;
    await phone.sync.syncNow();
  });

  test('waits while nothing is deleted', async () => {
    await jest.advanceTimersByTimeAsync(2 * CHANGE_DELAY_MS);
    expect(phone.storage.films.getFilm(filmId).syncFailure).toBe('accountFull');
  });

  test('is uploaded once this device deletes a project', async () => {
    await phone.storage.projects.deleteProject(projectId);
    await jest.advanceTimersByTimeAsync(2 * CHANGE_DELAY_MS);
    expect(phone.storage.films.getFilm(filmId).syncState).toBe('synced');
  });

  test('is uploaded once another device deletes a project', async () => {
    await tablet.storage.projects.deleteProject(projectId);
    await tablet.syncOnce();
    FakeWebSocket.openSockets[0].onmessage?.();
    await jest.advanceTimersByTimeAsync(2 * CHANGE_DELAY_MS);
    expect(phone.storage.films.getFilm(filmId).syncState).toBe('synced');
  });
});

describe('while a film upload makes no progress', () => {
  beforeEach(async () => {
    phone.transport.uploadFile = ({ signal }) =>
      new Promise((_, reject) => signal?.addEventListener('abort', reject));
    await storeFilm(phone.storage);
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  });

  test('projects still sync', async () => {
    await phone.storage.projects.renameProject(projectId, 'Moon');
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
    expect(phone.getSummary(projectId).syncState).toBe('synced');
  });

  test('the upload times out', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    expect(phone.sync.store.getState().failure).toBe('unreachable');
  });
});

test('closes the WebSocket in the background', async () => {
  await phone.sync.setForeground(false);
  expect(FakeWebSocket.openSockets).toEqual([]);
});

test('reconnects a WebSocket that the server closed', async () => {
  FakeWebSocket.openSockets[0].close(1001);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(FakeWebSocket.openSockets).toHaveLength(1);
});

test('reconnects with a refreshed token after close code 4401', async () => {
  backend.authenticator.expireAccessTokens();
  FakeWebSocket.openSockets[0].close(4401);
  await jest.advanceTimersByTimeAsync(0);
  const [socket] = FakeWebSocket.openSockets;
  socket.onopen?.();
  const { accessToken } = JSON.parse(socket.sentMessages[0]);
  expect(backend.authenticator.authenticateToken(accessToken)).toBe(
    phone.getServerAccount(),
  );
});

test('downloadAccount fetches the films that exist only on the server', async () => {
  const film = await storeFilm(tablet.storage);
  await tablet.syncOnce();
  await downloadAccount(phone);
  expect(await phone.storage.blobs.readText(film.file)).toBe('video');
});

test('downloadAccount rejects if a project could not be pulled', async () => {
  await editOnTablet();
  backend.faults = [{ kind: 'internalError', route: 'GET /media' }];
  await expect(downloadAccount(phone)).rejects.toThrow('not pulled completely');
});
