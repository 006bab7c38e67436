import { execSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

const CHROMIUM_ARGUMENTS = [
  // Skia needs WebGL. Without a GPU, everything else is cheaper on the software compositor.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
];

/** Uses the executable at `CHROMIUM_PATH`, or else Chromium on `PATH`, preferring its cheaper headless shell. */
export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium-headless-shell || command -v chromium', {
        encoding: 'utf8',
      }).trim(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  };
}
