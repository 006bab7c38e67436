// Text lengths count Unicode code points.
export const MAX_TITLE_LENGTH = 60;
export const MAX_NAME_LENGTH = 60;
export const MAX_BUBBLE_TEXT_LENGTH = 200;
export const MAX_TITLE_CARD_TEXT_LENGTH = 80;

export const MAX_SCENE_COUNT = 50;
export const MAX_LAYER_COUNT = 30;
export const MAX_UNDO_STEP_COUNT = 100;

export const MAX_CARTOON_SECONDS = 600;
export const MIN_TITLE_CARD_SECONDS = 1;
export const MAX_TITLE_CARD_SECONDS = 10;
export const MAX_TRANSITION_SECONDS = 2;
export const MAX_AUDIO_CLIP_MS = 120_000;
export const MAX_MOTION_TAKE_MS = 60_000;

export type LimitName = 'sceneCount' | 'layerCount' | 'cartoonDuration';

/** Thrown by an edit operation whose result would exceed a limit. */
export class LimitExceededError extends Error {
  readonly limitName: LimitName;

  constructor(limitName: LimitName, value: number, maximum: number) {
    super(`${limitName} ${value} exceeds the maximum of ${maximum}`);
    this.limitName = limitName;
  }
}
