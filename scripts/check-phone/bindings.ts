import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createOutputDirectory, PROJECT_ROOT, runTool } from './workspace';

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/media-codec');

/** Maps the relative path of each file under `directory` to its text. */
function readFileTree(directory: string): Map<string, string> {
  return new Map(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
      .map(entry => path.join(entry.parentPath, entry.name))
      .map(filePath => [
        path.relative(directory, filePath),
        readFileSync(filePath, 'utf8'),
      ]),
  );
}

export function checkBindings(): string[] {
  const outputDirectory = createOutputDirectory('bindings');
  runTool('.bin/nitrogen', ['--out', outputDirectory], MODULE_DIRECTORY);

  const expected = readFileTree(outputDirectory);
  const actual = readFileTree(
    path.join(MODULE_DIRECTORY, 'nitrogen/generated'),
  );
  return [...new Set([...expected.keys(), ...actual.keys()])]
    .filter(filePath => actual.get(filePath) !== expected.get(filePath))
    .map(filePath => `${filePath} is stale; run \`npm run generate:codec\``);
}
