const DEVELOPMENT_PATTERNS = [
  /^(dev|test)\//,
  /(^|\/)node_modules\/(react-native-web|canvaskit-wasm)\//,
];

/** Selects the paths, relative to the project root, that a release bundle must not contain. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATTERNS.some(pattern => pattern.test(sourcePath)),
  );
}
