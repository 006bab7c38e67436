import { listItemStartFrames } from '../animation/locate-cartoon-frame';
import { getCartoonFrameCount } from '../project/cartoon-duration';
import { getClipRange } from '../project/clip-range';
import type { AudioClip, VoiceEffect } from '../project/schema/audio-clip';
import type { MediaReference } from '../project/schema/media';
import type { Project, Soundtrack } from '../project/schema/project';
import type { Scene } from '../project/schema/scene';
import type { SampleRange } from './audio-signal';

export const MIX_SAMPLE_RATE = 44100;
const SOUNDTRACK_PREVIEW_SECONDS = 20;

export type AudioSource =
  | { kind: 'voice'; file: MediaReference }
  | { kind: 'effect'; soundId: string }
  | { kind: 'music'; musicId: string };

/** A clip and the samples of the mix during which it plays. */
export interface MixClip extends SampleRange {
  source: AudioSource;
  /** Samples skipped at the start of the source, at `MIX_SAMPLE_RATE`. */
  trimSampleCount: number;
  voiceEffect: VoiceEffect;
  gain: number;
}

/** Everything that determines the samples of a mix, and nothing else: equal plans sound the same. */
export interface MixPlan {
  sampleCount: number;
  clips: MixClip[];
  soundtrack: Soundtrack | null;
}

type SceneAudio = Pick<Scene, 'audioClips' | 'durationFrames'>;

/** Takes an absolute frame, so that rounding errors do not accumulate. */
function convertFrameToSample(frame: number, fps: number): number {
  return Math.round((frame * MIX_SAMPLE_RATE) / fps);
}

function describeClipSound(
  clip: AudioClip,
): Pick<MixClip, 'source' | 'voiceEffect' | 'gain'> {
  return clip.kind === 'voice'
    ? {
        source: { kind: 'voice', file: clip.file },
        voiceEffect: clip.voiceEffect,
        gain: clip.volume * clip.normalizationGain,
      }
    : {
        source: { kind: 'effect', soundId: clip.soundId },
        voiceEffect: 'none',
        gain: clip.volume,
      };
}

/** Cuts the clips at the end of the scene, and omits those that are inaudible. */
function listMixClips(
  scene: SceneAudio,
  sceneStartFrame: number,
  fps: number,
): MixClip[] {
  return scene.audioClips
    .map(clip => {
      const endFrame = Math.min(
        getClipRange(clip, fps).endFrame + 1,
        scene.durationFrames,
      );
      return {
        ...describeClipSound(clip),
        startSample: convertFrameToSample(
          sceneStartFrame + clip.startFrame,
          fps,
        ),
        endSample: convertFrameToSample(sceneStartFrame + endFrame, fps),
        trimSampleCount: convertFrameToSample(clip.trimStartFrames, fps),
      };
    })
    .filter(clip => clip.gain > 0 && clip.endSample > clip.startSample);
}

function createPlan(
  { fps, soundtrack }: Pick<Project, 'fps' | 'soundtrack'>,
  frameCount: number,
  clips: MixClip[],
): MixPlan | null {
  const audibleSoundtrack =
    soundtrack !== null && soundtrack.volume > 0 ? soundtrack : null;
  return clips.length === 0 && audibleSoundtrack === null
    ? null
    : {
        sampleCount: convertFrameToSample(frameCount, fps),
        clips,
        soundtrack: audibleSoundtrack,
      };
}

/** Plans one scene over the project's soundtrack. Returns null if it is silent. */
export function planSceneMix(
  project: Pick<Project, 'fps' | 'soundtrack'>,
  scene: SceneAudio,
): MixPlan | null {
  return createPlan(
    project,
    scene.durationFrames,
    listMixClips(scene, 0, project.fps),
  );
}

/** Plans the whole cartoon. Returns null if it is silent. */
export function planCartoonMix(project: Project): MixPlan | null {
  const startFrames = listItemStartFrames(project);
  const clips = project.items.flatMap(({ content }, index) =>
    content.kind === 'scene'
      ? listMixClips(content, startFrames[index], project.fps)
      : [],
  );
  return createPlan(project, getCartoonFrameCount(project), clips);
}

/** Plans `clip` alone, with its trim, volume and effect. Returns null if it is muted. */
export function planClipMix(
  clip: AudioClip,
  fps: Project['fps'],
): MixPlan | null {
  const soloClip = { ...clip, startFrame: 0 };
  return planSceneMix(
    { fps, soundtrack: null },
    {
      audioClips: [soloClip],
      durationFrames: getClipRange(soloClip, fps).endFrame + 1,
    },
  );
}

export function planSoundtrackPreview(soundtrack: Soundtrack): MixPlan {
  return {
    sampleCount: SOUNDTRACK_PREVIEW_SECONDS * MIX_SAMPLE_RATE,
    clips: [],
    soundtrack,
  };
}
