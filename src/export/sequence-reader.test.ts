import { buildCartoon, buildColorScene } from '../../test/builders/cartoons';
import {
  buildSmallPlan,
  createExportContext,
  runExport,
  SMALL_FRAME_SIZE,
} from '../../test/builders/export-context';
import { SequenceReader } from './sequence-reader';

let services;
let path;
let reader;

beforeEach(async () => {
  const context = await createExportContext();
  const plan = buildSmallPlan(buildCartoon(buildColorScene('#FF0000', 4)), {
    format: 'png',
  });
  ({ services } = context);
  path = context.storage.blobs.getPath((await runExport(context, plan)).file);
  reader = new SequenceReader(services, path, SMALL_FRAME_SIZE);
});

test('skips the frames that are requested during a decode, except the last', async () => {
  const shownIndices = [];
  reader.store.subscribe(({ frameIndex }) => shownIndices.push(frameIndex));
  await Promise.all([0, 1, 2, 3].map(index => reader.requestFrame(index)));
  expect(shownIndices).toEqual([0, 3]);
});

test('releases a frame that arrives after dispose', async () => {
  const request = reader.requestFrame(0);
  reader.dispose();
  await request;
  expect(reader.store.getState()).toBeNull();
});

test('rejects a truncated archive', async () => {
  const bytes = await services.fileSystem.readBytes(path);
  await services.fileSystem.writeBytes(path, bytes.slice(0, bytes.length / 2));
  await expect(reader.requestFrame(0)).rejects.toThrow('not a complete ZIP');
});
