import { useState } from 'react';
import { useStore } from 'zustand';
import { useEditor, useEditorState } from '../../../app/useEditor';
import { useHaptics } from '../../../app/useHaptics';
import { hasSpeech } from '../../../audio/analyze-speech';
import {
  useVoiceRecorder,
  type VoiceRecorderControls,
} from '../../../components/audio/useVoiceRecorder';
import type {
  RecorderFailure,
  RecorderState,
  Take,
} from '../../../components/audio/voice-recorder';
import { useEdit } from '../../../components/hooks/useEdit';
import {
  addDialogueLine,
  getFrameAfterClip,
  getMaxClipMs,
} from '../../../project/audio-clip-operations';
import { listCharacters } from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';
import type { Scene } from '../../../project/schema/scene';
import { type TakePlayback, useTakePlayback } from './useTakePlayback';

const MIN_LINE_MS = 1000;

export interface VoiceSession extends Pick<
  VoiceRecorderControls,
  'recorder' | 'permission'
> {
  phase: RecorderState['phase'] | 'saved';
  take: Take | null;
  failure: RecorderFailure | null;
  hasUnsavedTake: boolean;
  playback: TakePlayback;
  characters: Character[];
  /** Null for the narrator. */
  speaker: Character | null;
  /** Where in the scene the next saved take starts. */
  startSeconds: number;
  maxDurationMs: number;
  isCartoonFull: boolean;
  selectSpeaker: (speakerId: string | null) => void;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
  saveTake: () => Promise<void>;
}

function containsTake(scene: Scene, take: Take | null): boolean {
  return scene.audioClips.some(({ id }) => id === take?.clip.id);
}

/** Records the lines of a dialogue, one after another, from the playhead. */
export function useVoiceSession(): VoiceSession {
  const editor = useEditor();
  const project = useEditorState(state => state.project);
  const scene = useEditorState(state => state.scene);
  const startFrame = useStore(editor.playhead.store, state => state.frame);
  const { editScene } = useEdit();
  const triggerHaptic = useHaptics();
  const characters = listCharacters(scene);
  const [speakerId, setSpeakerId] = useState<string | null>(() => {
    const { selectedNodeId } = editor.store.getState();
    return (
      (characters.find(({ id }) => id === selectedNodeId) ?? characters[0])
        ?.id ?? null
    );
  });

  function addTake(take: Take): void {
    const clip = { ...take.clip, startFrame, speakerCharacterId: speakerId };
    const isNew = !containsTake(editor.store.getState().scene, take);
    if (
      isNew &&
      editScene(currentScene =>
        addDialogueLine(currentScene, clip, project.fps),
      )
    ) {
      editor.playhead.seekFrame(getFrameAfterClip(clip, project.fps));
      if (speakerId !== null) {
        editor.selectNode(speakerId);
      }
      // The autosave timer does not run in the background.
      editor.flushChanges();
    }
  }

  const { recorder, state, permission } = useVoiceRecorder(take => {
    if (take.stopReason === 'interruption') {
      addTake(take);
    }
  });
  const take = state.phase === 'recorded' ? state.take : null;
  const failure = state.phase === 'failed' ? state.failure : null;
  const phase = containsTake(scene, take) ? 'saved' : state.phase;
  const playback = useTakePlayback(phase === 'recorded' ? take : null);
  // A saved line needs one more frame after it, for the playhead.
  const maxDurationMs = getMaxClipMs(project, scene, startFrame + 1);

  return {
    recorder,
    permission,
    phase,
    take,
    failure,
    hasUnsavedTake:
      ['recording', 'processing', 'recorded'].includes(phase) ||
      failure === 'decoding',
    playback,
    characters,
    speaker: characters.find(({ id }) => id === speakerId) ?? null,
    startSeconds: startFrame / project.fps,
    maxDurationMs,
    isCartoonFull: maxDurationMs < MIN_LINE_MS,
    selectSpeaker(nextSpeakerId) {
      setSpeakerId(nextSpeakerId);
      if (phase === 'saved') {
        recorder.discardTake();
      }
    },
    async startRecording() {
      if (await permission.requestPermission()) {
        editor.playhead.pausePlayback();
        triggerHaptic('medium');
        await recorder.startRecording(maxDurationMs);
      }
    },
    stopRecording() {
      triggerHaptic('medium');
      recorder.stopRecording();
    },
    async saveTake() {
      const stoppedTake = await recorder.stopRecording();
      // A silent take is saved only after the user has seen the warning.
      if (
        stoppedTake !== null &&
        (stoppedTake === take || hasSpeech(stoppedTake.clip))
      ) {
        addTake(stoppedTake);
      }
    },
  };
}
