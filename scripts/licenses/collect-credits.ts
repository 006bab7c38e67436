import { readdirSync, readFileSync } from 'node:fs';

export const OUTPUT_PATH = 'assets/licenses.json';

interface Credit {
  name: string;
  /** An SPDX identifier. */
  license: string;
  notice: string;
}

interface PackageJson {
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Joins the lines of each paragraph, so that the text wraps on a narrow screen. */
function readNotice(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function creditPackage(name: string): Credit {
  const directory = `node_modules/${name}`;
  const { license, author = `the authors of ${name}` } =
    readPackageJson(directory);
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const authorName = typeof author === 'string' ? author : author.name;
  return {
    name,
    license,
    notice: fileName
      ? readNotice(`${directory}/${fileName}`)
      : `Copyright ${authorName}`,
  };
}

/** Lists the bundled works and the app's direct dependencies. */
export function collectCredits(): Record<
  'fonts' | 'media' | 'libraries',
  Credit[]
> {
  const packageNames = Object.entries(readPackageJson('.').dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([name]) => name);
  return {
    fonts: [
      {
        name: 'Fredoka',
        license: 'OFL-1.1',
        notice: readNotice('assets/fonts/Fredoka-OFL.txt'),
      },
      {
        name: 'Patrick Hand',
        license: 'OFL-1.1',
        notice: readNotice('assets/fonts/PatrickHand-OFL.txt'),
      },
    ],
    media: [
      {
        name: 'FluidR3 SoundFont',
        license: 'MIT',
        notice: readNotice('scripts/licenses/FluidR3-MIT.txt'),
      },
      {
        name: 'BlazePose',
        license: 'Apache-2.0',
        notice: 'Copyright Google LLC',
      },
    ],
    libraries: [
      {
        name: 'Hermes',
        license: 'MIT',
        notice: 'Copyright Meta Platforms, Inc. and affiliates',
      },
      { name: 'LiteRT', license: 'Apache-2.0', notice: 'Copyright Google LLC' },
      {
        name: 'Skia',
        license: 'BSD-3-Clause',
        notice: 'Copyright Google Inc.',
      },
      ...packageNames.map(creditPackage),
    ],
  };
}
