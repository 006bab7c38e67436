// The preview and the other tests call worklets directly, so they never copy a closure.
import { readdirSync, readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';

const workletPaths = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('.ts'))
  .filter(path => readFileSync(`src/${path}`, 'utf8').startsWith("'worklet'"));

/** Collects everything that copying `value` to another thread visits. */
function collectValues(value, values = new Set()) {
  if (value !== Skia && !values.has(value)) {
    values.add(value);
    const members = typeof value === 'function' ? value.__closure : value;
    if (members && typeof members === 'object') {
      Object.values(members).forEach(member => collectValues(member, values));
    }
  }
  return values;
}

function isTransferable(value) {
  if (typeof value === 'function') {
    return '__workletHash' in value;
  }
  if (value && typeof value === 'object') {
    return [Array, Object].includes(value.constructor);
  }
  // A constant that was captured before its definition is undefined.
  return value !== undefined;
}

test.each(workletPaths)('%s captures only worklets and plain data', path => {
  const values = collectValues({ ...require(`../../src/${path}`) });
  expect([...values].filter(value => !isTransferable(value))).toEqual([]);
});
