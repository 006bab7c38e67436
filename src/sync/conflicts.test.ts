import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import { listLayerNames, storeEdit } from '../../test/builders/stored-projects';
import { createDevicePair, syncInTurn } from '../../test/sync/device-pair';
import type { TestDevice } from '../../test/sync/test-device';
import { Editor } from '../editor/editor';
import { SCHEMA_VERSION } from '../project/schema/project';

const HOUR_MS = 3_600_000;

let backend: InMemoryBackend;
let phone: TestDevice;
let tablet: TestDevice;
let projectId: string;

jest.useFakeTimers();

beforeEach(async () => {
  ({ backend, phone, tablet, projectId } = await createDevicePair());
});

/** Edits the project one second after the previous edit. */
async function editProject(device: TestDevice, layerName: string) {
  jest.advanceTimersByTime(1000);
  await storeEdit(device.storage, projectId, layerName);
}

async function expectOnBothDevices(expected: string[]) {
  expect([
    await phone.describeProjects(),
    await tablet.describeProjects(),
  ]).toEqual([expected, expected]);
}

describe.each(['phone', 'tablet'])('when the %s syncs first', firstName => {
  const syncBoth = () =>
    firstName === 'phone'
      ? syncInTurn(phone, tablet, phone)
      : syncInTurn(tablet, phone, tablet);

  test('the newer edit wins and the older is a conflict copy', async () => {
    await editProject(phone, 'older');
    await editProject(tablet, 'newer');
    await syncBoth();
    await syncBoth();
    await expectOnBothDevices([
      'Picnic (conflict copy): base older',
      'Picnic: base newer',
    ]);
  });

  test('Y1: a clock that is 1 h ahead yields one conflict copy in 10 syncs', async () => {
    jest.setSystemTime(Date.now() + HOUR_MS);
    await editProject(phone, 'ahead');
    jest.setSystemTime(Date.now() - HOUR_MS);
    await editProject(tablet, 'correct');
    for (let index = 0; index < 10; index++) {
      await syncBoth();
    }
    await expectOnBothDevices([
      'Picnic (conflict copy): base correct',
      'Picnic: base ahead',
    ]);
  });

  test('Y3: an edit survives a concurrent delete', async () => {
    await phone.storage.projects.deleteProject(projectId);
    await editProject(tablet, 'edit');
    await syncBoth();
    await syncBoth();
    await expectOnBothDevices([expect.stringMatching(/^Picnic.*: base edit$/)]);
  });

  test('equal edits make no conflict copy', async () => {
    await phone.storage.projects.renameProject(projectId, 'Moon');
    jest.advanceTimersByTime(1000);
    await tablet.storage.projects.renameProject(projectId, 'Moon');
    await syncBoth();
    await expectOnBothDevices(['Moon: base']);
  });

  test('a new thumbnail does not conflict with an edit', async () => {
    const { projects, blobs } = phone.storage;
    const { project } = await projects.openProject(projectId);
    await projects.saveProject({
      ...project,
      thumbnail: await blobs.putText('thumbnail', 'jpg'),
    });
    await projects.closeProject(projectId);
    await editProject(tablet, 'edit');
    await syncBoth();
    await expectOnBothDevices(['Picnic: base edit']);
  });
});

test('shortens the title of a conflict copy to 60 code points', async () => {
  await phone.storage.projects.renameProject(projectId, '🧵'.repeat(60));
  await editProject(tablet, 'newer');
  await syncInTurn(tablet, phone);
  expect(phone.listSummaries()[1].title).toBe(
    `${'🧵'.repeat(44)} (conflict copy)`,
  );
});

test('a conflict copy has the conflict state until it is acknowledged', async () => {
  await editProject(phone, 'older');
  await editProject(tablet, 'newer');
  await syncInTurn(tablet, phone, phone);
  const copy = phone.listSummaries()[1];
  await phone.storage.projects.acknowledgeConflict(copy.id);
  expect([copy.syncState, phone.getSummary(copy.id).syncState]).toEqual([
    'conflict',
    'synced',
  ]);
});

test('Y2: a lost PUT response, a restart and a further edit make no conflict copy', async () => {
  backend.faults = [{ kind: 'lostResponse', route: 'PUT /projects', count: 1 }];
  await editProject(phone, 'first');
  await phone.syncOnce();
  await phone.restartApp();
  await editProject(phone, 'second');
  await syncInTurn(phone, tablet);
  await expectOnBothDevices(['Picnic: base first second']);
});

test('Y5: a remote edit to an open project causes a 409 and a conflict copy', async () => {
  const { projects } = phone.storage;
  const { project } = await projects.openProject(projectId);
  const editor = new Editor(project, edited => projects.saveProject(edited));
  await editProject(tablet, 'remote');
  await syncInTurn(tablet, phone);

  jest.advanceTimersByTime(1000);
  editor.editScene(scene => ({ ...scene, name: 'Local' }));
  editor.undoEdit();
  await editor.flushChanges();
  await phone.syncOnce();
  await projects.closeProject(projectId);
  await syncInTurn(phone, phone, tablet);

  expect(
    backend.requestLog.filter(request => request.status === 409),
  ).toHaveLength(1);
  await expectOnBothDevices([
    'Picnic (conflict copy): base remote',
    'Picnic: base',
  ]);
});

test('applies a remote edit only after the project has closed', async () => {
  await phone.storage.projects.openProject(projectId);
  await editProject(tablet, 'remote');
  await syncInTurn(tablet, phone);
  expect(await phone.describeProjects()).toEqual(['Picnic: base']);
  await phone.storage.projects.closeProject(projectId);
  await phone.syncOnce();
  expect(await phone.describeProjects()).toEqual(['Picnic: base remote']);
});

test('deleted local edits stay restorable when a remote edit revives the project', async () => {
  const { projects } = phone.storage;
  await editProject(phone, 'deleted');
  await projects.deleteProject(projectId);
  await editProject(tablet, 'remote');
  await syncInTurn(tablet, phone);
  const restoredId = await projects.restoreProject(
    projects.store.getState().deletedSummaries[0].id,
  );
  expect(listLayerNames(await projects.readProject(restoredId))).toEqual([
    'base',
    'deleted',
  ]);
});

test('a later edit never overwrites a project from a newer version', async () => {
  const { records } = tablet.storage.projects;
  await records.appendManifest(projectId, {
    ...records.getRecord(projectId).manifest!,
    schemaVersion: SCHEMA_VERSION + 1,
    content: 'unknown format',
  });
  await editProject(phone, 'later');
  await syncInTurn(tablet, phone);
  expect(phone.listSummaries()).toMatchObject([
    { title: 'Picnic (conflict copy)' },
    { id: projectId, availability: 'tooNew' },
  ]);
});

describe('an edit to an older revision does not overwrite the uploaded one', () => {
  const getManifestPath = () => `/documents/projects/${projectId}/2.json`;

  async function editAfterRestart() {
    await phone.restartApp();
    await editProject(phone, 'recovered');
    await syncInTurn(phone, phone, tablet);
  }

  const expected = [
    'Picnic (conflict copy): base uploaded',
    'Picnic: base recovered',
  ];

  beforeEach(() => editProject(phone, 'uploaded'));

  test('when that manifest is truncated', async () => {
    await phone.syncOnce();
    await phone.fileSystem.writeText(getManifestPath(), '{');
    await editAfterRestart();
    await expectOnBothDevices(expected);
  });

  test('when that manifest is missing', async () => {
    await phone.syncOnce();
    await phone.fileSystem.deletePath(getManifestPath());
    await editAfterRestart();
    await expectOnBothDevices(expected);
  });

  test('when that manifest is truncated and its response was lost', async () => {
    backend.faults = [
      { kind: 'lostResponse', route: 'PUT /projects', count: 1 },
    ];
    await phone.syncOnce();
    await phone.fileSystem.writeText(getManifestPath(), '{');
    await editAfterRestart();
    await expectOnBothDevices(expected);
  });
});
