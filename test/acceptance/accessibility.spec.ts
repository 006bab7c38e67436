import { listAccessibilityFaults } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';
import { visitEveryRoute } from '../browser/route-flows';

test('every control of every route has a role, a label and a 44 px target', async ({
  page,
}) => {
  await visitEveryRoute(page, async routeName => {
    expect.soft(await listAccessibilityFaults(page), routeName).toEqual([]);
  });
});
