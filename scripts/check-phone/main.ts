import { parseArgs } from 'node:util';
import { checkAutolinking } from './autolinking';
import { checkBindings } from './bindings';
import { checkBundles } from './bundles';

/** Each check returns one message per violation. */
const CHECKS = new Map<string, () => string[]>([
  ['autolinking', checkAutolinking],
  ['bindings', checkBindings],
  ['bundles', checkBundles],
]);

function runCheck(name: string): void {
  const check = CHECKS.get(name);
  if (!check) {
    throw new Error(
      `Unknown check "${name}", expected one of ${[...CHECKS.keys()].join(', ')}`,
    );
  }
  const violations = check();
  console.log(`${name}: ${violations.length === 0 ? 'passed' : 'failed'}`);
  for (const violation of violations) {
    console.error(`  ${violation}`);
    process.exitCode = 1;
  }
}

const { positionals } = parseArgs({ allowPositionals: true });
for (const name of positionals.length > 0 ? positionals : CHECKS.keys()) {
  runCheck(name);
}
