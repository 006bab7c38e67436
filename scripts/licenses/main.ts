import { writeFileSync } from 'node:fs';
import { collectCredits, OUTPUT_PATH } from './collect-credits';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectCredits(), null, 2)}\n`);
