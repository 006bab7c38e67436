import type { BrowserContext } from '@playwright/test';

/** Messages from the browser and from libraries that indicate no fault in the app. */
const IGNORED_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /GL Driver Message/,
  /^WebGL: CONTEXT_LOST_WEBGL: loseContext/,
  /^Animated: `useNativeDriver` is not supported/,
  // LiteRT logs its start-up to stderr, and looks for WebGPU although it runs on the CPU.
  /^(INFO: |WARNING: \[npu_registry)/,
  /^(No available adapters|Failed to create (default )?WebGPU)/,
  /^BackHandler is not supported on web/,
];

/** Appends each uncaught error, console error and console warning in `context` to `errors`. */
export function collectPageErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on('weberror', webError =>
    errors.push(webError.error().stack || webError.error().message),
  );
  context.on('console', message => {
    const isIgnored = IGNORED_MESSAGES.some(pattern =>
      pattern.test(message.text()),
    );
    if (['error', 'warning'].includes(message.type()) && !isIgnored) {
      errors.push(message.text());
    }
  });
}
