import { PREVIEW_URL } from '../browser/create-config';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';

test('a guest launch requests nothing from another origin', async ({
  page,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await expect(page.getByText('Create your first character')).toBeVisible();
  expect([...origins]).toEqual([PREVIEW_URL]);
});
