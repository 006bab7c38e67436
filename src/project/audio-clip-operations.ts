import { getAvailableFrameCount } from './cartoon-duration';
import { getClipRange } from './clip-range';
import { createId } from './create-id';
import { MAX_AUDIO_CLIP_MS } from './limits';
import { removeById, updateById } from './list-operations';
import { extendScene } from './scene-tracks';
import type { AudioClip, EffectClip, VoiceClip } from './schema/audio-clip';
import type { Project } from './schema/project';
import type { Scene } from './schema/scene';

const DEFAULT_SETTINGS = { trimStartFrames: 0, trimEndFrames: 0, volume: 1 };

export function createEffectClip(
  sound: { id: string; durationMs: number },
  startFrame: number,
): EffectClip {
  return {
    ...DEFAULT_SETTINGS,
    kind: 'effect',
    id: createId(),
    soundId: sound.id,
    durationMs: sound.durationMs,
    startFrame,
  };
}

/** Returns a clip of the narrator at frame 0. */
export function createVoiceClip(
  recording: Pick<
    VoiceClip,
    'file' | 'durationMs' | 'mouthKeyframes' | 'waveform' | 'normalizationGain'
  >,
): VoiceClip {
  return {
    ...DEFAULT_SETTINGS,
    ...recording,
    kind: 'voice',
    id: createId(),
    startFrame: 0,
    speakerCharacterId: null,
    voiceEffect: 'none',
  };
}

/** Extends the scene if the clip runs past its end. */
export function addAudioClip(
  scene: Scene,
  clip: AudioClip,
  fps: number,
): Scene {
  return extendScene(
    { ...scene, audioClips: [...scene.audioClips, clip] },
    getClipRange(clip, fps).endFrame,
  );
}

export function updateAudioClip(
  scene: Scene,
  clipId: string,
  update: (clip: AudioClip) => AudioClip,
): Scene {
  return { ...scene, audioClips: updateById(scene.audioClips, clipId, update) };
}

export function removeAudioClip(scene: Scene, clipId: string): Scene {
  return { ...scene, audioClips: removeById(scene.audioClips, clipId) };
}

/** Returns the duration of the longest clip that fits at `startFrame` without exceeding a limit. */
export function getMaxClipMs(
  project: Project,
  scene: Scene,
  startFrame: number,
): number {
  const frameCount = getAvailableFrameCount(project, scene, startFrame);
  return Math.min(
    MAX_AUDIO_CLIP_MS,
    Math.floor((frameCount * 1000) / project.fps),
  );
}

export function getFrameAfterClip(clip: AudioClip, fps: number): number {
  return getClipRange(clip, fps).endFrame + 1;
}

/** Like `addAudioClip`, but the scene also contains the frame after the clip, where the next line starts. */
export function addDialogueLine(
  scene: Scene,
  clip: VoiceClip,
  fps: number,
): Scene {
  return extendScene(
    addAudioClip(scene, clip, fps),
    getFrameAfterClip(clip, fps),
  );
}
