import { buildBiped } from '../../test/builders/biped';
import {
  buildCharacter,
  buildProject,
  buildScene,
  buildTrack,
  buildTransform,
} from '../../test/builders/scenes';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import { createCharacterLayer } from '../project/create-node';
import { createRestPose } from '../project/create-track';
import { copyNode } from '../project/node-operations';
import { instantiateCharacter } from '../project/reusable-characters';
import { ProjectDamagedError } from './project-loader';
import { scanCharacters } from './scan-characters';
import { openStorage } from './storage';

let storage;

beforeEach(async () => {
  storage = await openStorage(new MemoryFileSystem());
});

async function storeCharacter(name, properties = {}) {
  const bitmap = {
    file: await storage.blobs.putText(name, 'png'),
    bounds: { x: 0, y: 0, width: 8, height: 8 },
  };
  return buildCharacter(buildBiped(), {
    name,
    layers: [{ ...createCharacterLayer('Body'), bitmap }],
    ...properties,
  });
}

async function storeProjectWith(...nodes) {
  const project = buildProject(buildScene({ nodes }));
  await storage.projects.createProject(project);
  return project;
}

async function listMyCharacters(openProject = buildProject(buildScene())) {
  const onProgress = jest.fn();
  await scanCharacters(storage.projects, {
    openProject,
    signal: new AbortController().signal,
    onProgress,
  });
  return onProgress.mock.lastCall?.[0] ?? [];
}

test('lists a character once, however often it was copied', async () => {
  const character = await storeCharacter('Ruby');
  const { id } = await storeProjectWith(character, copyNode(character));
  await storage.projects.duplicateProject(id, 'Copy');
  await storeProjectWith(instantiateCharacter(character, { x: 0, y: 0 }));
  expect(await listMyCharacters()).toHaveLength(1);
});

test('omits a drawing without bones', async () => {
  const { layers } = await storeCharacter('Ruby');
  await storeProjectWith(buildCharacter([], { layers }));
  expect(await listMyCharacters()).toEqual([]);
});

test('lists a character without its keyframes', async () => {
  await storeProjectWith(
    await storeCharacter('Ruby', {
      transformTrack: buildTrack({ 5: buildTransform() }),
      poseTrack: buildTrack({ 5: createRestPose(buildBiped()) }),
    }),
  );
  expect(await listMyCharacters()).toMatchObject([
    { transformTrack: { keyframes: [] }, poseTrack: { keyframes: [] } },
  ]);
});

test('prefers the unsaved state of the open project', async () => {
  const character = await storeCharacter('Ruby');
  const { id } = await storeProjectWith(character);
  const openProject = {
    ...buildProject(buildScene({ nodes: [{ ...character, name: 'Renamed' }] })),
    id,
  };
  expect(await listMyCharacters(openProject)).toMatchObject([
    { name: 'Renamed' },
  ]);
});

test('reads only projects with bitmaps, and each of them once', async () => {
  await storeProjectWith();
  const { id } = await storeProjectWith(await storeCharacter('Ruby'));
  const readProject = jest.spyOn(storage.projects, 'readProject');
  await listMyCharacters();
  await listMyCharacters();
  expect(readProject.mock.calls).toEqual([[id]]);
});

test('continues after a damaged project', async () => {
  await storeProjectWith(await storeCharacter('Ruby'));
  await storeProjectWith(await storeCharacter('Sprout'));
  jest
    .spyOn(storage.projects, 'readProject')
    .mockRejectedValueOnce(new ProjectDamagedError());
  expect(await listMyCharacters()).toHaveLength(1);
});

test('the bitmap of a copy survives the purge of its source project', async () => {
  const source = await storeProjectWith(await storeCharacter('Ruby'));
  const [character] = await listMyCharacters();
  await storeProjectWith(instantiateCharacter(character, { x: 0, y: 0 }));
  await storage.projects.deleteProject(source.id);
  await storage.projects.purgeProject(source.id);
  await storage.collectGarbage();
  expect(await storage.blobs.hasBlob(character.layers[0].bitmap.file)).toBe(
    true,
  );
});
