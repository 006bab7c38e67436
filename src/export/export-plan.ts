import { type MixPlan, planCartoonMix } from '../audio/mix-plan';
import type { Size } from '../geometry/rect';
import { getCartoonFrameCount } from '../project/cartoon-duration';
import { isolateContent } from '../project/cartoon-items';
import { getScene } from '../project/cartoon-operations';
import { getFrameSize, type Resolution } from '../project/resolution';
import type { FilmFormat } from '../project/schema/film';
import type { Project } from '../project/schema/project';

const MAX_GIF_FPS = 15;

export const MAX_RESOLUTIONS: Record<FilmFormat, Resolution> = {
  mp4: 2160,
  gif: 1080,
  png: 2160,
};

export interface ExportOptions {
  /** Null exports the whole cartoon, which is always an MP4. */
  sceneId: string | null;
  format: FilmFormat;
  /** Lowered to the format's maximum. */
  resolution: Resolution;
  /** Keeps the scene background in a PNG sequence. The other formats always have it. */
  hasBackground: boolean;
}

export interface ExportPlan {
  project: Project;
  /** The part of `project` that is exported. */
  cartoon: Project;
  format: FilmFormat;
  resolution: Resolution;
  size: Size;
  /** Frame rate and frame count of the output. */
  fps: number;
  frameCount: number;
  isTransparent: boolean;
  /** Null if the output is silent. */
  mix: MixPlan | null;
}

export function getOutputFps(format: FilmFormat, projectFps: number): number {
  return format === 'gif' ? Math.min(projectFps, MAX_GIF_FPS) : projectFps;
}

export function planExport(
  project: Project,
  options: ExportOptions,
): ExportPlan {
  const { sceneId } = options;
  const cartoon =
    sceneId === null
      ? project
      : isolateContent(project, getScene(project, sceneId));
  const format = sceneId === null ? 'mp4' : options.format;
  const maxResolution = MAX_RESOLUTIONS[format];
  const resolution =
    options.resolution > maxResolution ? maxResolution : options.resolution;
  const fps = getOutputFps(format, project.fps);
  return {
    project,
    cartoon,
    format,
    resolution,
    size: getFrameSize(project.aspect, resolution),
    fps,
    frameCount: Math.round((getCartoonFrameCount(cartoon) * fps) / project.fps),
    isTransparent: format === 'png' && !options.hasBackground,
    mix: format === 'mp4' ? planCartoonMix(cartoon) : null,
  };
}

/** Returns the cartoon frame that is visible at the time of output frame `frameIndex`. */
export function getCartoonFrame(plan: ExportPlan, frameIndex: number): number {
  return Math.floor((frameIndex * plan.cartoon.fps) / plan.fps);
}
