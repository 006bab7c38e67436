export async function waitForFrames(frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    await new Promise(requestAnimationFrame);
  }
}

/** Resolves once the current render is on screen. Await it before work that blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return waitForFrames(2);
}
