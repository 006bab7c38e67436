import { readFileSync } from 'node:fs';
import { collectCredits, OUTPUT_PATH } from './collect-credits';

test('the bundled credits are current (regenerate them with `npx tsx scripts/licenses/main.ts`)', () => {
  expect(JSON.parse(readFileSync(OUTPUT_PATH, 'utf8'))).toEqual(
    collectCredits(),
  );
});
