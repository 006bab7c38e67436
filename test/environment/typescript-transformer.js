const { transformSync } = require('esbuild');

/** Removes types only, which is much faster than Babel. It does not hoist `jest.mock` calls. */
exports.process = (source, sourcePath) =>
  transformSync(source, {
    sourcefile: sourcePath,
    loader: sourcePath.endsWith('.tsx') ? 'tsx' : 'ts',
    jsx: 'automatic',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    sourcemap: true,
  });
