import type { LocalizedText } from '../catalog/artwork-types';

/** The user's plan does not cover the resolution or an item in the project. */
export class ProRequiredError extends Error {
  constructor(
    message: string,
    readonly itemNames: readonly LocalizedText[],
  ) {
    super(message);
  }
}

/** The device's video encoder refuses the frame size. */
export class UnsupportedSizeError extends Error {}
