import { availableParallelism } from 'node:os';
import path from 'node:path';
import { findDevelopmentSources } from './development-sources';
import {
  createOutputDirectory,
  PLATFORMS,
  PROJECT_ROOT,
  readJsonFile,
  runTool,
  type Platform,
} from './workspace';

const ENTRY_FILE = 'index.js';
const HERMESC_PATH =
  process.platform === 'darwin'
    ? 'hermes-compiler/hermesc/osx-bin/hermesc'
    : 'hermes-compiler/hermesc/linux64-bin/hermesc';

/** Bundles and compiles the release entry, and returns the relative paths of its sources. */
function buildReleaseBundle(platform: Platform): string[] {
  const outputDirectory = createOutputDirectory(platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runTool('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runTool(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const { sources } = readJsonFile<{ sources: string[] }>(sourceMapPath);
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source),
  );
  if (!sourcePaths.includes(ENTRY_FILE)) {
    throw new Error(
      `The sources of ${sourceMapPath} do not include ${ENTRY_FILE}`,
    );
  }
  return sourcePaths;
}

export function checkBundles(): string[] {
  // Sequential: loading the Metro config empties NativeWind's output for every platform.
  return PLATFORMS.flatMap(platform =>
    findDevelopmentSources(buildReleaseBundle(platform)).map(
      source => `The ${platform} release bundle contains ${source}`,
    ),
  );
}
