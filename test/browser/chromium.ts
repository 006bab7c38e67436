import { execFileSync } from 'node:child_process';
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

/** Uses the executable at `CHROMIUM_PATH`, or else `chromium` on `PATH`. */
export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  };
}
