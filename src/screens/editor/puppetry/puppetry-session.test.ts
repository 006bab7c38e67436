import {
  buildWav,
  readSpeechWav,
} from '../../../../test/builders/audio-signals';
import { buildBiped } from '../../../../test/builders/biped';
import {
  buildCharacter,
  buildProject,
  buildScene,
  FORMAT,
} from '../../../../test/builders/scenes';
import { createFakeServices } from '../../../../test/fakes/create-fake-services';
import { VoiceRecorder } from '../../../components/audio/voice-recorder';
import { Editor } from '../../../editor/editor';
import { openStorage } from '../../../storage/storage';
import { createEditorView } from '../editor-view';
import { PuppetrySession } from './puppetry-session';

const CHARACTERS = [buildCharacter(buildBiped()), buildCharacter(buildBiped())];

beforeEach(() => {
  jest.useFakeTimers();
  global.requestAnimationFrame = callback => setTimeout(callback, 40);
});
afterEach(() => jest.useRealTimers());

async function createFixture({ hasVoice = false, durationFrames = 120 } = {}) {
  const services = createFakeServices();
  const { blobs } = await openStorage(services.fileSystem);
  const scene = buildScene({ nodes: CHARACTERS, durationFrames });
  const editor = new Editor(buildProject(scene), async () => {});
  const wrapEdit = methodName => (edit, options) => {
    editor[methodName](edit, options);
    return true;
  };
  const session = new PuppetrySession(
    {
      editor,
      view: createEditorView(53),
      format: FORMAT,
      triggerHaptic: () => {},
      editScene: wrapEdit('editScene'),
      editProject: wrapEdit('editProject'),
    },
    new VoiceRecorder({ services, blobs, fps: FORMAT.fps }),
  );
  services.microphone.wavBytes = readSpeechWav();
  session.setVoiceEnabled(hasVoice);
  return {
    ...services,
    scene,
    editor,
    session,
    getScene: () => editor.store.getState().scene,
  };
}

/** Starts a take and drags the second character for one second. */
async function performDrag(session, startAudio = async () => null) {
  await session.startTake('Take', startAudio);
  session.take.beginDrag(
    { nodeId: CHARACTERS[1].id, handle: null },
    { x: 0, y: 0 },
  );
  session.take.movePointer({ x: 200, y: 0 });
  await jest.advanceTimersByTimeAsync(1000);
}

test('the document is unchanged while a take runs', async () => {
  const { session, scene, getScene } = await createFixture();
  await performDrag(session);
  expect(getScene()).toBe(scene);
});

test('the speech belongs to the dragged character and starts at the playhead', async () => {
  const { session, editor, getScene } = await createFixture({ hasVoice: true });
  editor.playhead.seekFrame(30);
  await performDrag(session);
  await session.finishTake('user');
  expect(getScene().audioClips).toMatchObject([
    { speakerCharacterId: CHARACTERS[1].id, startFrame: 30 },
  ]);
});

test('movement and speech are one undo step', async () => {
  const { session, scene, getScene } = await createFixture({ hasVoice: true });
  await performDrag(session);
  await session.finishTake('user');
  session.undoTake();
  expect(getScene()).toBe(scene);
});

test('a take without a drag or speech changes nothing', async () => {
  const { session, scene, getScene } = await createFixture();
  await session.startTake('Take', async () => null);
  await session.finishTake('user');
  expect([getScene(), session.store.getState().outcome]).toEqual([
    scene,
    'empty',
  ]);
});

test('a silent recording adds no clip', async () => {
  const { session, microphone, getScene } = await createFixture({
    hasVoice: true,
  });
  microphone.wavBytes = buildWav(1, () => 0);
  await performDrag(session);
  await session.finishTake('user');
  expect([getScene().audioClips, session.store.getState().outcome]).toEqual([
    [],
    'silent',
  ]);
});

test('an interrupted microphone ends the take and keeps it', async () => {
  const { session, microphone } = await createFixture({ hasVoice: true });
  await performDrag(session);
  microphone.reportProgress({ positionMs: 1000, level: 0.5 });
  await jest.advanceTimersByTimeAsync(3000);
  expect(session.store.getState()).toMatchObject({
    outcome: 'interruption',
    takeCount: 1,
  });
});

describe('a recording that failed to decode', () => {
  async function createFailedFixture() {
    const fixture = await createFixture({ hasVoice: true });
    jest
      .spyOn(fixture.audioDecoder, 'decodeAudio')
      .mockRejectedValueOnce(new Error('decoder failure'));
    await performDrag(fixture.session);
    fixture.microphone.reportProgress({ positionMs: 1000, level: 0.5 });
    await fixture.session.finishTake('user');
    return fixture;
  }

  test('is added by a retry', async () => {
    const { session, getScene } = await createFailedFixture();
    await session.retrySpeech();
    expect(getScene().audioClips).toHaveLength(1);
  });

  test('is kept when the panel closes', async () => {
    const { session } = await createFailedFixture();
    await session.resetSession();
    expect(session.hasUnsavedSpeech()).toBe(true);
  });
});

test('no audio plays while the microphone records', async () => {
  const { session } = await createFixture({ hasVoice: true });
  const startAudio = jest.fn();
  await performDrag(session, startAudio);
  expect(startAudio).not.toHaveBeenCalled();
});

test('finishing while the take starts leaves the microphone off', async () => {
  const { session, microphone } = await createFixture({ hasVoice: true });
  await Promise.all([
    session.startTake('Take', async () => null),
    session.finishTake('interruption'),
  ]);
  expect(microphone.activeRecording).toBeNull();
});

test('a take extends the scene and stops at the cartoon limit', async () => {
  const { session, editor, getScene } = await createFixture({
    hasVoice: true,
    durationFrames: 14_360,
  });
  editor.playhead.seekFrame(14_350);
  await performDrag(session);
  await jest.advanceTimersByTimeAsync(2000);
  await session.finishTake('user');
  expect([getScene().durationFrames, session.store.getState().outcome]).toEqual(
    [14_400, 'limit'],
  );
});

test('an interrupted take is saved without waiting for the autosave delay', async () => {
  const { session, editor } = await createFixture();
  await performDrag(session);
  await session.finishTake('interruption');
  await jest.advanceTimersByTimeAsync(0);
  expect(editor.store.getState()).toMatchObject({
    history: { undoStack: [expect.anything()] },
    saveStatus: 'saved',
  });
});
