import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the path of `build/check-phone/<name>`, emptied. */
export function createOutputDirectory(name: string): string {
  const directory = path.join(PROJECT_ROOT, 'build/check-phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Runs an executable, given relative to `node_modules`, and returns its standard output. */
export function runTool(
  executablePath: string,
  args: string[],
  workingDirectory = PROJECT_ROOT,
): string {
  return execFileSync(
    path.join(PROJECT_ROOT, 'node_modules', executablePath),
    args,
    { cwd: workingDirectory, encoding: 'utf8' },
  );
}

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
