import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import {
  storeEdit,
  storeFilm,
  storeProject,
} from '../../test/builders/stored-projects';
import { createDevicePair, syncInTurn } from '../../test/sync/device-pair';
import type { TestDevice } from '../../test/sync/test-device';
import { NetworkError } from '../api/api-error';
import { deleteAccount, signOutAndRemoveSyncedWork } from './leave-account';
import { addToAccount, listUnownedWork } from './unowned-work';

let backend: InMemoryBackend;
let phone: TestDevice;
let tablet: TestDevice;
let projectId: string;

jest.useFakeTimers();

beforeEach(async () => {
  ({ backend, phone, tablet, projectId } = await createDevicePair());
});

async function switchAccount(device: TestDevice) {
  await device.auth.signOut();
  await device.signIn('other@example.com');
}

function listOfferedWork({ storage, auth }: TestDevice) {
  return listUnownedWork(storage, auth.getSession().accountId);
}

async function addOfferedWork(device: TestDevice) {
  await addToAccount(
    device.storage,
    device.auth.getSession().accountId,
    listOfferedWork(device),
  );
  await device.syncOnce();
}

test('Y4: signing in to an empty account deletes and uploads nothing', async () => {
  await storeProject(phone.storage, 'Moon');
  await storeProject(phone.storage, 'Stars');
  await phone.syncOnce();
  await switchAccount(phone);
  await phone.syncOnce();
  expect(await phone.describeProjects()).toEqual([
    'Moon: base',
    'Picnic: base',
    'Stars: base',
  ]);
  expect(phone.getServerAccount().data).toMatchObject({
    version: 0,
    media: new Map(),
  });
});

test('a duplicate of another account’s project is not uploaded', async () => {
  await switchAccount(phone);
  await phone.storage.projects.duplicateProject(projectId, 'Copy');
  await phone.syncOnce();
  expect(phone.getServerAccount().data.version).toBe(0);
});

test('an edit made while signed out syncs after the next sign-in', async () => {
  await phone.auth.signOut();
  await storeEdit(phone.storage, projectId, 'edit');
  await phone.signIn();
  await syncInTurn(phone, tablet);
  expect(await tablet.describeProjects()).toEqual(['Picnic: base edit']);
});

test('guest work is uploaded only once it is added to the account', async () => {
  await phone.auth.signOut();
  const { id } = await storeProject(phone.storage, 'Guest');
  await phone.signIn();
  await phone.syncOnce();
  expect(phone.getSummary(id).syncState).toBe('local');
  await addOfferedWork(phone);
  expect(phone.getSummary(id).syncState).toBe('synced');
});

describe('copying another account’s work', () => {
  beforeEach(async () => {
    await switchAccount(phone);
    await addOfferedWork(phone);
  });

  test('uploads a copy and leaves the original with its owner', () => {
    expect(phone.getServerAccount().data.projects.size).toBe(1);
    expect(phone.getSummary(projectId).ownerId).toBe(
      tablet.auth.getSession().accountId,
    );
  });

  test('is not offered again', () => {
    expect(listOfferedWork(phone)).toEqual([]);
  });
});

describe('sign-out with removal', () => {
  test('keeps unsynced work', async () => {
    await storeProject(phone.storage, 'Unsynced');
    await signOutAndRemoveSyncedWork(phone);
    expect(await phone.describeProjects()).toEqual(['Unsynced: base']);
  });

  test('is undone by the next sign-in', async () => {
    await signOutAndRemoveSyncedWork(tablet);
    await tablet.signIn();
    await tablet.syncOnce();
    expect(await tablet.describeProjects()).toEqual(['Picnic: base']);
  });

  test('removes nothing if the server is unreachable', async () => {
    phone.transport.isConnected = false;
    await expect(signOutAndRemoveSyncedWork(phone)).rejects.toThrow(
      NetworkError,
    );
    expect(await phone.describeProjects()).toEqual(['Picnic: base']);
  });

  test('removes nothing if the server was restored from a backup', async () => {
    backend.epoch = 'restored';
    await expect(signOutAndRemoveSyncedWork(phone)).rejects.toThrow('epoch');
    expect(await phone.describeProjects()).toEqual(['Picnic: base']);
  });
});

describe('deleting the account', () => {
  test('erases it on the server', async () => {
    await deleteAccount(phone);
    expect(backend.authenticator.accountsByEmail.size).toBe(0);
  });

  test('turns local work into guest work', async () => {
    await deleteAccount(phone);
    expect(phone.getSummary(projectId)).toMatchObject({
      ownerId: null,
      syncState: 'local',
    });
  });

  test('keeps only the films whose file is on the device', async () => {
    await storeFilm(tablet.storage, 'remote');
    const { id } = await storeFilm(phone.storage, 'local');
    await syncInTurn(tablet, phone);
    await deleteAccount(phone);
    expect(phone.storage.films.store.getState().films).toMatchObject([{ id }]);
  });

  test('a new account that reuses an id does not overwrite the old account’s edit', async () => {
    await storeEdit(tablet.storage, projectId, 'unsynced');
    await deleteAccount(phone);
    await phone.signIn();
    await addOfferedWork(phone);
    await tablet.signIn();
    await tablet.syncOnce();
    expect(await tablet.describeProjects()).toEqual([
      'Picnic: base',
      'Picnic: base unsynced',
    ]);
  });
});
