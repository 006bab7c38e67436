import {
  buildCartoon,
  buildColorScene,
  buildDanceScene,
  buildTitleCard,
} from '../../test/builders/cartoons';
import {
  buildPlan,
  buildSmallPlan,
  createExportContext,
  runExport,
} from '../../test/builders/export-context';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { StorageFullError } from '../services/file-system';
import { estimateRequiredBytes } from './estimate-size';
import { ProRequiredError, UnsupportedSizeError } from './export-errors';

const project = buildCartoon(buildColorScene('#FF0000'));
const projectWithMusic = {
  ...project,
  soundtrack: { musicId: 'sunny-ukulele', volume: 1 },
};
let context;
let services;

function listExportFiles() {
  return services.fileSystem
    .listFilePaths('')
    .filter(path => /\.(mp4|gif|png|zip)$/.test(path));
}

function listFilms() {
  return context.storage.films.store.getState().films;
}

beforeEach(async () => {
  context = await createExportContext();
  ({ services } = context);
});

test('stores a Film that describes the output', async () => {
  await runExport(
    context,
    buildPlan(buildCartoon(buildColorScene('#FF0000', 6)), { resolution: 480 }),
  );
  expect(listFilms()).toMatchObject([
    {
      format: 'mp4',
      width: 854,
      height: 480,
      frameCount: 6,
      durationMs: 250,
      watermarked: true,
      isDownloaded: true,
    },
  ]);
});

test('a whole cartoon is one MP4 of its items and transitions', async () => {
  const cartoon = buildCartoon(
    buildTitleCard({ durationSec: 1 }),
    { type: 'fade', durationSec: 0.5 },
    buildColorScene('#FF0000'),
  );
  await runExport(
    context,
    buildSmallPlan(cartoon, { sceneId: null, format: 'gif' }),
  );
  expect(services.videoEncoder.sessions).toMatchObject([
    { frameCount: 60, state: 'finished' },
  ]);
});

test('the mix exists only while the encoder needs it', async () => {
  const hasMix = () =>
    services.fileSystem.pathExists(
      services.videoEncoder.sessions[0].options.audioPath,
    );
  let hadMix;
  services.videoEncoder.onFrame = async () => (hadMix = await hasMix());
  await runExport(context, buildSmallPlan(projectWithMusic));
  expect([hadMix, await hasMix()]).toEqual([true, false]);
});

test('the screen stays awake only during the export', async () => {
  let wasAwake;
  services.videoEncoder.onFrame = () =>
    (wasAwake = services.keepAwake.isEnabled);
  await runExport(context, buildSmallPlan(project));
  expect([wasAwake, services.keepAwake.isEnabled]).toEqual([true, false]);
});

test('a timer can cancel an export whose writer never waits', async () => {
  const controller = new AbortController();
  services.videoEncoder.onFrame = () => {
    setTimeout(() => controller.abort(), 0);
  };
  const plan = buildSmallPlan(buildCartoon(buildColorScene('#FF0000', 14_400)));
  await expect(
    runExport(context, plan, { signal: controller.signal }),
  ).rejects.toThrow('aborted');
  expect(services.videoEncoder.sessions[0].state).toBe('cancelled');
});

describe('refuses', () => {
  test('1080p without Pro', async () => {
    await expect(
      runExport(context, buildPlan(project, { resolution: 1080 })),
    ).rejects.toThrow(ProRequiredError);
  });

  test('a Pro puppet after the subscription has lapsed', async () => {
    await context.entitlements.purchasePlan('yearly');
    await services.billing.expireSubscription();
    const plan = buildPlan(buildCartoon(buildDanceScene(1, 'pickle')));
    await expect(runExport(context, plan)).rejects.toThrow(ProRequiredError);
  });

  test('a size that the encoder does not support', async () => {
    services.videoEncoder.maxSideLength = 1000;
    await expect(runExport(context, buildPlan(project))).rejects.toThrow(
      UnsupportedSizeError,
    );
  });

  test('an estimate above the free space', async () => {
    const plan = buildPlan(project);
    services.fileSystem.setFreeBytes(estimateRequiredBytes(plan) - 1);
    await expect(runExport(context, plan)).rejects.toThrow(StorageFullError);
  });
});

describe('leaves no file and no Film', () => {
  async function expectCleanFailure(pendingExport, expectedError) {
    await expect(pendingExport).rejects.toThrow(expectedError);
    expect([...listExportFiles(), ...listFilms()]).toEqual([]);
  }

  test.each([
    ['mixing', 'mp4'],
    ['drawing', 'mp4'],
    ['drawing', 'gif'],
    ['drawing', 'png'],
    ['saving', 'mp4'],
    ['saving', 'png'],
  ])('after Cancel while %s a %s', async (cancelledStage, format) => {
    const controller = new AbortController();
    const pendingExport = runExport(
      context,
      buildSmallPlan(projectWithMusic, { format }),
      {
        signal: controller.signal,
        onProgress({ stage, fraction }) {
          if (
            stage === cancelledStage &&
            (stage !== 'drawing' || fraction > 0.5)
          ) {
            controller.abort();
          }
        },
      },
    );
    await expectCleanFailure(pendingExport, 'aborted');
  });

  test.each([0, 23])(
    'after an encoder failure at frame %i',
    async frameIndex => {
      services.videoEncoder.failingFrameIndex = frameIndex;
      await expectCleanFailure(
        runExport(context, buildSmallPlan(project)),
        'encoder failure',
      );
    },
  );

  test.each([
    ['drawing', 'mp4'],
    ['drawing', 'gif'],
    ['drawing', 'png'],
    ['saving', 'mp4'],
  ])('if the disk fills while %s a %s', async (failingStage, format) => {
    const pendingExport = runExport(
      context,
      buildSmallPlan(project, { format }),
      {
        onProgress: ({ stage }) =>
          stage === failingStage && services.fileSystem.setFreeBytes(0),
      },
    );
    await expectCleanFailure(pendingExport, StorageFullError);
  });
});

test('a failed save keeps the file of an identical earlier Film', async () => {
  const plan = buildSmallPlan(project, { format: 'gif' });
  const { file } = await runExport(context, plan);
  jest
    .spyOn(context.storage.films, 'addFilm')
    .mockRejectedValue(new Error('write failed'));
  await expect(runExport(context, plan)).rejects.toThrow('write failed');
  expect(await context.storage.blobs.verifyBlob(file)).toBe(true);
});

test('the next launch removes the file of a killed export', async () => {
  await new Promise(resolve => {
    services.videoEncoder.onFrame = () => new Promise(() => resolve());
    runExport(context, buildSmallPlan(project));
  });
  expect(listExportFiles()).toHaveLength(1);
  await createExportContext(createFakeServices(services.fileSystem));
  expect(listExportFiles()).toEqual([]);
});
