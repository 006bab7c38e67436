import type { Services } from '../../src/services/services';
import { FakeBilling } from '../fake-billing';
import { getDevServerUrl } from '../server-url';
import { createFetchFileTransfer } from '../stand-ins/fetch-file-transfer';
import { HapticsLog } from '../stand-ins/haptics-log';
import { inlineImageCodec } from '../stand-ins/inline-image-codec';
import { KeepAwakeFlag } from '../stand-ins/keep-awake-flag';
import type { SwitchableConnectivity } from '../stand-ins/switchable-connectivity';
import { createVideoPlayer } from './services/VideoPlayer';
import { createAudioDecoder } from './services/audio-decoder';
import { createAudioPlayer } from './services/audio-player';
import { createBundledAssets } from './services/bundled-assets';
import { createCamera } from './services/camera';
import { createConnectivity } from './services/connectivity';
import { Downloads } from './services/downloads';
import { fallbackFonts } from './services/fallback-fonts';
import { BrowserFileSystem } from './services/file-system';
import { createImagePicker } from './services/image-picker';
import { createMicrophone } from './services/microphone';
import { BrowserPermissions } from './services/permissions';
import { createPoseDetector } from './services/pose-detector';
import { createSurfaceFactory } from './services/surface-factory';
import { createThumbnailCapturer } from './services/thumbnail-capturer';
import { tokenStorage } from './services/token-storage';
import { BrowserVideoEncoder } from './services/video-encoder';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  connectivity: SwitchableConnectivity;
  fileSystem: BrowserFileSystem;
  haptics: HapticsLog;
  keepAwake: KeepAwakeFlag;
  permissions: BrowserPermissions;
  videoEncoder: BrowserVideoEncoder;
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const fileSystem = new BrowserFileSystem();
  await fileSystem.loadEntries();
  const downloads = new Downloads(fileSystem);
  const connectivity = createConnectivity();
  return {
    serverUrl: getDevServerUrl(location.href),
    audioDecoder: createAudioDecoder(fileSystem),
    audioPlayer: createAudioPlayer(fileSystem),
    billing: new FakeBilling(fileSystem, connectivity),
    bundledAssets: createBundledAssets(fileSystem),
    camera: createCamera(),
    connectivity,
    fallbackFonts,
    fileSystem,
    fileTransfer: createFetchFileTransfer(fileSystem),
    gallery: downloads,
    haptics: new HapticsLog(),
    imageCodec: inlineImageCodec,
    imagePicker: createImagePicker(fileSystem),
    keepAwake: new KeepAwakeFlag(),
    microphone: createMicrophone(fileSystem),
    permissions: new BrowserPermissions(),
    poseDetector: createPoseDetector(),
    shareSheet: downloads,
    surfaceFactory: createSurfaceFactory(),
    thumbnailCapturer: createThumbnailCapturer(fileSystem),
    tokenStorage,
    videoEncoder: new BrowserVideoEncoder(fileSystem),
    VideoPlayer: createVideoPlayer(fileSystem),
  };
}
