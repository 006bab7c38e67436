import { request } from '@playwright/test';
import { PREVIEW_URL } from './create-config';

const BUNDLE_URL = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false&minify=false&unstable_transformProfile=hermes-stable`;

/** Builds the bundle before the first test, so that a cold build counts against no test's timeout. */
export default async function buildBundle(): Promise<void> {
  const context = await request.newContext();
  const response = await context.get(BUNDLE_URL, { timeout: 600_000 });
  if (!response.ok()) {
    throw new Error(
      `the preview bundle failed to build: ${(await response.json()).message}`,
    );
  }
  await context.dispose();
}
