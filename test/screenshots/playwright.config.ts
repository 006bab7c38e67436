import { defineConfig, type Project } from '@playwright/test';
import { createPreviewConfig } from '../browser/create-config';

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24 },
};
const DEVICES = [
  SMALL_PHONE,
  {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
];

// `captureScreen` takes its output directory from the project name: <viewport>-<theme>.
const projects: Project[] = [
  ...DEVICES.flatMap(device =>
    (['dark', 'light'] as const).map(colorScheme => ({
      name: `${device.viewport.width}x${device.viewport.height}-${colorScheme}`,
      use: { ...device, colorScheme },
    })),
  ),
  { name: '360x640-german', use: { ...SMALL_PHONE, locale: 'de-DE' } },
];

export default defineConfig(createPreviewConfig(), {
  projects,
  workers: '50%',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
