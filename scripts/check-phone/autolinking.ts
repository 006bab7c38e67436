import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  PROJECT_ROOT,
  readJsonFile,
  runTool,
  type Platform,
} from './workspace';

interface PackageManifest {
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', packageName);
}

function readManifest(packageDirectory: string): PackageManifest {
  return readJsonFile(path.join(packageDirectory, 'package.json'));
}

function listRequiredPeers(packageName: string): string[] {
  const { peerDependencies = {}, peerDependenciesMeta = {} } = readManifest(
    getPackageDirectory(packageName),
  );
  return Object.keys(peerDependencies).filter(
    name => !peerDependenciesMeta[name]?.optional,
  );
}

function isNativeLibrary(packageName: string): boolean {
  const directory = getPackageDirectory(packageName);
  return (
    packageName !== 'react-native' &&
    readdirSync(directory).some(
      entry => entry === 'android' || entry.endsWith('.podspec'),
    )
  );
}

/** Includes peer dependencies: npm installs them, but only direct dependencies are autolinked. */
function listNativeLibraries(): string[] {
  const directNames = Object.keys(
    readManifest(PROJECT_ROOT).dependencies ?? {},
  );
  const peerNames = directNames.flatMap(listRequiredPeers);
  return [...new Set([...directNames, ...peerNames])].filter(isNativeLibrary);
}

export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(
    runTool('.bin/react-native', ['config']),
  );
  return listNativeLibraries().flatMap(name =>
    PLATFORMS.filter(
      platform => !config.dependencies[name]?.platforms[platform],
    ).map(platform => `${name} is not autolinked on ${platform}`),
  );
}
