import { writeGeneratedModule } from '../../support/write-generated-module';
import { type PcmBuffer, writeM4aFile } from './audio-buffer';

export interface BakedAudio<Entry> {
  entry: Entry;
  buffer: PcmBuffer;
}

/** Writes one M4A file per item, and a module that lists the entries, to `assets/<catalogName>`. */
export async function writeCatalog(
  catalogName: 'music' | 'sounds',
  items: readonly BakedAudio<{ id: string }>[],
): Promise<void> {
  const outputDirectory = `assets/${catalogName}`;
  items.forEach(({ entry, buffer }) =>
    writeM4aFile(buffer, `${outputDirectory}/${entry.id}.m4a`),
  );

  const entries = JSON.stringify(
    items.map(({ entry }) => ({ ...entry, asset: `./${entry.id}.m4a` })),
  );
  await writeGeneratedModule(
    outputDirectory,
    `bake:${catalogName}`,
    `export default ${entries.replace(/"[^"]+\.m4a"/g, 'require($&) as number')};`,
  );
}
