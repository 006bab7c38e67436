import { FakeBilling } from '../../dev/fake-billing';
import { createFetchFileTransfer } from '../../dev/stand-ins/fetch-file-transfer';
import { HapticsLog } from '../../dev/stand-ins/haptics-log';
import { inlineImageCodec } from '../../dev/stand-ins/inline-image-codec';
import { KeepAwakeFlag } from '../../dev/stand-ins/keep-awake-flag';
import { createNotoFallbackFonts } from '../../dev/stand-ins/noto-fallback-fonts';
import { SwitchableConnectivity } from '../../dev/stand-ins/switchable-connectivity';
import { SwitchablePermissions } from '../../dev/stand-ins/switchable-permissions';
import { readSystemFont } from '../../dev/stand-ins/system-font';
import type { FileSystem } from '../../src/services/file-system';
import type { Services } from '../../src/services/services';
import { createFakeAudioDecoder } from './fake-audio-decoder';
import { FakeAudioPlayer } from './fake-audio-player';
import { createFakeBundledAssets } from './fake-bundled-assets';
import { createFakeCamera } from './fake-camera';
import { FakeGallery } from './fake-gallery';
import { FakeImagePicker } from './fake-image-picker';
import { FakeMicrophone } from './fake-microphone';
import { createFakePoseDetector } from './fake-pose-detector';
import { FakeShareSheet } from './fake-share-sheet';
import { createFakeSurfaceFactory } from './fake-surface-factory';
import { createFakeThumbnailCapturer } from './fake-thumbnail-capturer';
import { FakeTokenStorage } from './fake-token-storage';
import { FakeVideoEncoder } from './fake-video-encoder';
import { FakeVideoPlayer } from './fake-video-player';
import { MemoryFileSystem } from './memory-file-system';

export function createServicesOnFileSystem<Files extends FileSystem>(
  fileSystem: Files,
) {
  const connectivity = new SwitchableConnectivity();
  return {
    serverUrl: null as string | null,
    audioDecoder: createFakeAudioDecoder(fileSystem),
    audioPlayer: new FakeAudioPlayer(),
    billing: new FakeBilling(fileSystem, connectivity),
    bundledAssets: createFakeBundledAssets(fileSystem),
    camera: createFakeCamera(),
    connectivity,
    fallbackFonts: createNotoFallbackFonts(readSystemFont),
    fileSystem,
    fileTransfer: createFetchFileTransfer(fileSystem),
    gallery: new FakeGallery(fileSystem),
    haptics: new HapticsLog(),
    imageCodec: { ...inlineImageCodec },
    imagePicker: new FakeImagePicker(),
    keepAwake: new KeepAwakeFlag(),
    microphone: new FakeMicrophone(fileSystem),
    permissions: new SwitchablePermissions(),
    poseDetector: createFakePoseDetector(),
    shareSheet: new FakeShareSheet(fileSystem),
    surfaceFactory: createFakeSurfaceFactory(),
    thumbnailCapturer: createFakeThumbnailCapturer(fileSystem),
    tokenStorage: new FakeTokenStorage(),
    videoEncoder: new FakeVideoEncoder(fileSystem),
    VideoPlayer: FakeVideoPlayer,
  } satisfies Services;
}

/** Pass the `fileSystem` of earlier services to simulate a restart. */
export function createFakeServices(fileSystem = new MemoryFileSystem()) {
  return createServicesOnFileSystem(fileSystem);
}
