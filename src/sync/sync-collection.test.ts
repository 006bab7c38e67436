import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import { storeEdit, storeProject } from '../../test/builders/stored-projects';
import { createDevicePair, syncInTurn } from '../../test/sync/device-pair';
import type { TestDevice } from '../../test/sync/test-device';

let backend: InMemoryBackend;
let phone: TestDevice;
let tablet: TestDevice;
let projectId: string;

jest.useFakeTimers();

beforeEach(async () => {
  ({ backend, phone, tablet, projectId } = await createDevicePair());
});

function countRequests(routePrefix: string) {
  return backend.requestLog.filter(request =>
    request.route.startsWith(routePrefix),
  ).length;
}

async function deleteBitmaps(device: TestDevice) {
  for (const path of device.fileSystem
    .listFilePaths()
    .filter(name => name.endsWith('.png'))) {
    await device.fileSystem.deletePath(path);
  }
}

test('transfers only the blobs that an edit added', async () => {
  await storeEdit(phone.storage, projectId, 'edit');
  await syncInTurn(phone, tablet);
  expect(
    ['HEAD /media', 'PUT /media', 'GET /media'].map(countRequests),
  ).toEqual([2, 2, 2]);
});

test('uploads no media for a duplicate', async () => {
  await phone.storage.projects.duplicateProject(projectId, 'Copy');
  await phone.syncOnce();
  expect(['PUT /media', 'PUT /projects'].map(countRequests)).toEqual([0, 1]);
});

test('uploads the media that a 422 names', async () => {
  phone.getServerAccount().data.media.clear();
  await phone.storage.projects.renameProject(projectId, 'Moon');
  await phone.syncOnce();
  expect(phone.getSummary(projectId).syncState).toBe('synced');
});

test('pulls every page of changes', async () => {
  for (let index = 0; index < 24; index++) {
    await phone.storage.projects.duplicateProject(projectId, 'Copy');
  }
  await syncInTurn(phone, tablet);
  expect(tablet.listSummaries()).toHaveLength(25);
});

test('an edit that is saved during an upload stays pending', async () => {
  await storeEdit(phone.storage, projectId, 'first');
  phone.transport.beforeResponse = async route =>
    route.startsWith('PUT /projects') &&
    storeEdit(phone.storage, projectId, 'second');
  await phone.syncOnce();
  expect(phone.getSummary(projectId).syncState).toBe('pending');
});

test('a project that another device deletes stays restorable', async () => {
  await phone.storage.projects.deleteProject(projectId);
  await syncInTurn(phone, tablet);
  expect(tablet.storage.projects.store.getState()).toMatchObject({
    summaries: [],
    deletedSummaries: [{ id: projectId }],
  });
});

test('a failing project does not block the others', async () => {
  backend.faults = [
    { kind: 'internalError', route: `PUT /projects/${projectId}` },
  ];
  await storeEdit(phone.storage, projectId, 'edit');
  const other = await storeProject(phone.storage, 'Moon');
  await phone.syncOnce();
  expect(
    [projectId, other.id].map(id => phone.getSummary(id).syncState),
  ).toEqual(['error', 'synced']);
});

describe('when the account is full', () => {
  beforeEach(async () => {
    phone.getServerAccount().quotaBytes = 0;
    await storeEdit(phone.storage, projectId, 'edit');
    await phone.syncOnce();
  });

  test('the project names the cause', () => {
    expect(phone.getSummary(projectId)).toMatchObject({
      syncState: 'error',
      syncFailure: 'accountFull',
    });
  });

  test('the next pass does not repeat the upload', async () => {
    backend.requestLog.length = 0;
    await phone.syncOnce();
    expect(countRequests('PUT')).toBe(0);
  });
});

test('a project past the manifest quota names the cause', async () => {
  phone.getServerAccount().manifestQuotaBytes = 0;
  await storeProject(phone.storage, 'Moon');
  expect(await phone.syncOnce()).toEqual(['manifestQuotaExceeded']);
});

test('purging does not delete a project that another device has revived', async () => {
  await phone.storage.projects.deleteProject(projectId);
  await storeEdit(tablet.storage, projectId, 'edit');
  await syncInTurn(tablet, phone);
  await phone.storage.projects.purgeProject(projectId);
  expect(await phone.describeProjects()).toEqual(['Picnic: base edit']);
});

describe('a pull that fails', () => {
  beforeEach(async () => {
    await storeEdit(phone.storage, projectId, 'edit');
    await phone.syncOnce();
  });

  test('does not apply a project whose download is corrupt', async () => {
    phone.getServerAccount().data.media.forEach(bytes => bytes.fill(0));
    expect(await tablet.syncOnce()).toEqual(['failed']);
    expect(await tablet.describeProjects()).toEqual(['Picnic: base']);
  });

  test('reports a full device', async () => {
    tablet.fileSystem.setFreeBytes(0);
    expect(await tablet.syncOnce()).toEqual(['deviceFull']);
  });

  test('is repeated although later changes were applied', async () => {
    await storeProject(phone.storage, 'Moon');
    await phone.syncOnce();
    backend.faults = [{ kind: 'internalError', route: 'GET /media', count: 1 }];
    await syncInTurn(tablet, tablet);
    expect(await tablet.describeProjects()).toEqual([
      'Moon: base',
      'Picnic: base edit',
    ]);
  });
});

test.each([
  ['id', { id: '../escaped' }],
  ['document', { document: { title: 'Foreign' } }],
])('ignores a record with an invalid %s', async (_, changes) => {
  const { projects } = phone.getServerAccount().data;
  projects.set(projectId, {
    ...projects.get(projectId)!,
    remoteVersion: 99,
    ...changes,
  });
  expect(await tablet.syncOnce()).toEqual([]);
  expect(await tablet.describeProjects()).toEqual(['Picnic: base']);
});

test('never uploads a partly recovered project', async () => {
  const { id } = await storeProject(phone.storage, 'Moon');
  await deleteBitmaps(phone);
  await storeEdit(phone.storage, id, 'edit');
  expect(await phone.syncOnce()).toEqual(['damaged']);
  expect(countRequests('PUT')).toBe(0);
});

test('repairs a partly recovered project from the server', async () => {
  const { projects } = phone.storage;
  await deleteBitmaps(phone);
  await projects.openProject(projectId);
  await projects.closeProject(projectId);
  await phone.syncOnce();
  expect((await projects.openProject(projectId)).recovery).toBe('none');
});

test('a server that is restored from a backup gets the later work again', async () => {
  const account = phone.getServerAccount();
  const backup = structuredClone(account.data);
  await storeProject(phone.storage, 'Later');
  await phone.syncOnce();
  account.data = backup;
  backend.epoch = 'restored';
  await storeProject(tablet.storage, 'Reused version');
  await syncInTurn(tablet, phone, tablet);
  const expected = ['Later: base', 'Picnic: base', 'Reused version: base'];
  expect([
    await phone.describeProjects(),
    await tablet.describeProjects(),
  ]).toEqual([expected, expected]);
});
