import { createStore } from 'zustand/vanilla';
import { PuppetryTake } from '../../../animation/puppetry/puppetry-take';
import { hasSpeech } from '../../../audio/analyze-speech';
import { GAIT_MOTIONS } from '../../../catalog/motions';
import type {
  Take,
  VoiceRecorder,
} from '../../../components/audio/voice-recorder';
import { type PlayOptions, startSilentClock } from '../../../editor/playhead';
import { addAudioClip } from '../../../project/audio-clip-operations';
import { listScenes, updateScene } from '../../../project/cartoon-operations';
import { createId } from '../../../project/create-id';
import type { StopReason } from '../../../types/stop-reason';
import type { EditorContext } from '../editor-context';
import { NO_DRAFT } from '../editor-view';
import { playRange } from '../play-range';
import { findSpeakerId, getMaxTakeMs } from './take-rules';

type StartAudio = Required<PlayOptions>['startAudio'];

export interface PuppetryState {
  phase: 'idle' | 'playing' | 'starting' | 'recording' | 'saving';
  hasVoice: boolean;
  /** How the last take ended. `silent` added only movement, and `empty` added nothing. */
  outcome: StopReason | 'silent' | 'empty' | null;
  /** The undo steps that takes have added since `resetSession`. */
  takeCount: number;
}

export function isTakeInProgress(phase: PuppetryState['phase']): boolean {
  return phase !== 'idle' && phase !== 'playing';
}

/** What the speech of a take needs, which is ready later than its movement. */
interface FinishedTake {
  mergeId: string;
  sceneId: string;
  startFrame: number;
  speakerCharacterId: string | null;
  hasMovement: boolean;
}

/** Records takes into the active scene from the playhead, each as one undo step. */
export class PuppetrySession {
  readonly store = createStore<PuppetryState>(() => ({
    phase: 'idle',
    hasVoice: false,
    outcome: null,
    takeCount: 0,
  }));
  /** The take that is being recorded. */
  take: PuppetryTake | null = null;
  private finishedTake: FinishedTake | null = null;
  private pendingSpeech = Promise.resolve();
  private stopClock: (() => void) | null = null;

  constructor(
    private readonly context: EditorContext,
    private readonly recorder: VoiceRecorder,
  ) {
    recorder.store.subscribe(({ phase }) => {
      if (phase === 'processing' && this.take !== null) {
        this.finishTake('interruption');
      }
    });
  }

  setVoiceEnabled(hasVoice: boolean): void {
    if (!isTakeInProgress(this.store.getState().phase)) {
      this.store.setState({ hasVoice });
    }
  }

  /** The scene's audio plays only in a take without voice, since playback ends a recording on iOS. */
  async startTake(blockName: string, startAudio: StartAudio): Promise<void> {
    this.stopPlayback();
    const { phase, hasVoice } = this.store.getState();
    if (phase !== 'idle') {
      return;
    }
    const maxTakeMs = getMaxTakeMs(this.context.editor);
    this.store.setState({ phase: 'starting', outcome: null });
    await this.recorder.discardTake();
    const isReady =
      !hasVoice || (await this.recorder.startRecording(maxTakeMs));
    if (this.store.getState().phase !== 'starting') {
      await this.recorder.discardTake();
    } else if (isReady) {
      this.recordMovement(blockName, maxTakeMs, hasVoice ? null : startAudio);
    } else {
      this.store.setState({ phase: 'idle' });
    }
  }

  /** Stops whatever runs. The movement is stored at once; the promise resolves when the speech is too. */
  finishTake(reason: StopReason): Promise<void> {
    const { take } = this;
    const { phase, hasVoice } = this.store.getState();
    if (phase !== 'idle' && phase !== 'saving') {
      this.take = null;
      this.stopClock?.();
      this.context.view.draft.setState(NO_DRAFT);
      this.store.setState({ phase: 'idle' });
    }
    if (take !== null) {
      this.storeMovement(take, reason);
      if (hasVoice) {
        this.pendingSpeech = this.storeSpeech(
          this.recorder.stopRecording(reason),
        );
      }
    }
    return this.pendingSpeech;
  }

  /** Tries again to prepare a recording that could not be decoded. */
  retrySpeech(): Promise<void> {
    if (this.store.getState().phase !== 'saving') {
      this.stopPlayback();
      this.pendingSpeech = this.storeSpeech(this.recorder.retryProcessing());
    }
    return this.pendingSpeech;
  }

  /** Whether a recording failed to decode and awaits `retrySpeech` or `discardSpeech`. */
  hasUnsavedSpeech(): boolean {
    const state = this.recorder.store.getState();
    return state.phase === 'failed' && state.failure === 'decoding';
  }

  discardSpeech(): Promise<void> {
    return this.recorder.discardTake();
  }

  undoTake(): void {
    const { takeCount } = this.store.getState();
    if (takeCount > 0) {
      this.stopPlayback();
      this.recorder.discardTake();
      this.context.editor.undoEdit();
      this.store.setState({ takeCount: takeCount - 1, outcome: null });
    }
  }

  /** Plays from the playhead without moving it, so that the next take starts at the same frame. */
  startPlayback(startAudio: StartAudio): void {
    const { editor, view, format } = this.context;
    this.stopPlayback();
    this.store.setState({ phase: 'playing' });
    this.stopClock = playRange({
      startFrame: editor.playhead.getFrame(),
      endFrame: editor.store.getState().scene.durationFrames - 1,
      fps: format.fps,
      startAudio,
      onFrame: frame => view.draft.setState({ frame }),
      onEnd: () => this.stopPlayback(),
    });
  }

  stopPlayback(): void {
    if (this.store.getState().phase === 'playing') {
      this.finishTake('user');
    }
  }

  /** Keeps a running take, and forgets the earlier ones: other edits can follow them in the undo history. */
  async resetSession(): Promise<void> {
    await this.finishTake('user');
    if (!this.hasUnsavedSpeech()) {
      await this.recorder.discardTake();
    }
    this.store.setState({ takeCount: 0, outcome: null });
  }

  private recordMovement(
    blockName: string,
    maxTakeMs: number,
    startAudio: StartAudio | null,
  ): void {
    const { editor, view, format, triggerHaptic } = this.context;
    const startFrame = editor.playhead.getFrame();
    const range = {
      startFrame,
      endFrame: startFrame + Math.round((maxTakeMs * format.fps) / 1000) - 1,
    };
    const { scene } = editor.store.getState();
    const take = new PuppetryTake({
      scene,
      format,
      gaitMotions: GAIT_MOTIONS,
      range,
      blockName,
    });
    this.take = take;
    this.store.setState({ phase: 'recording' });
    triggerHaptic('medium');
    this.stopClock = playRange({
      ...range,
      fps: format.fps,
      // The audio cannot be the clock, because the take may outlast it.
      startAudio: async startMs => {
        const audio = await startAudio?.(startMs);
        return {
          ...startSilentClock(startMs),
          stopPlayback: async () => audio?.stopPlayback(),
        };
      },
      onFrame: frame => {
        take.advanceToFrame(frame);
        view.draft.setState({ scene: take.getScene(), frame });
      },
      onEnd: () => this.finishTake('limit'),
    });
  }

  private storeMovement(take: PuppetryTake, reason: StopReason): void {
    const { editor, editScene, triggerHaptic } = this.context;
    const { scene, range } = take.options;
    const mergeId = createId();
    take.endDrag();
    const hasMovement =
      take.draggedNodeIds.length > 0 &&
      editScene(() => take.getScene(), { mergeId });
    this.finishedTake = {
      mergeId,
      sceneId: scene.id,
      startFrame: range.startFrame,
      speakerCharacterId: findSpeakerId(
        take,
        editor.store.getState().selectedNodeId,
      ),
      hasMovement,
    };
    this.store.setState(({ takeCount }) =>
      hasMovement
        ? { outcome: reason, takeCount: takeCount + 1 }
        : { outcome: 'empty' },
    );
    triggerHaptic('medium');
    // The autosave timer may not run in the background. Otherwise it saves after the screen has responded.
    if (reason === 'interruption') {
      editor.flushChanges();
    }
  }

  private async storeSpeech(
    pendingVoiceTake: Promise<Take | null>,
  ): Promise<void> {
    const { editor, editProject, format } = this.context;
    this.store.setState({ phase: 'saving' });
    const voiceTake = await pendingVoiceTake;
    this.store.setState({ phase: 'idle' });
    if (voiceTake === null || this.finishedTake === null) {
      return;
    }
    const { mergeId, sceneId, hasMovement, ...placement } = this.finishedTake;
    const clip = { ...voiceTake.clip, ...placement };
    const scenes = listScenes(editor.store.getState().project);
    // The scene can be deleted in the assembler before a retry.
    if (!scenes.some(({ id }) => id === sceneId)) {
      return;
    }
    if (!hasSpeech(clip)) {
      this.store.setState({ outcome: hasMovement ? 'silent' : 'empty' });
    } else if (
      editProject(
        project =>
          updateScene(project, sceneId, scene =>
            addAudioClip(scene, clip, format.fps),
          ),
        { mergeId },
      )
    ) {
      this.store.setState(({ takeCount }) => ({
        outcome: voiceTake.stopReason,
        takeCount: hasMovement ? takeCount : takeCount + 1,
      }));
      await editor.flushChanges();
    }
  }
}
