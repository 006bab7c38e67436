import { defineConfig, type Project } from '@playwright/test';
import { createPreviewConfig } from '../browser/create-config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
];

// `captureScreen` takes its output directory from the project name: <viewport>-<theme>.
const projects: Project[] = [
  ...VIEWPORTS.flatMap(viewport =>
    (['dark', 'light'] as const).map(colorScheme => ({
      name: `${viewport.width}x${viewport.height}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
  { name: '360x640-german', use: { viewport: VIEWPORTS[0], locale: 'de-DE' } },
];

export default defineConfig(createPreviewConfig(), {
  projects,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
