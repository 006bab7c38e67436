import type { Services } from '../services/services';
import { audioDecoder } from './audio-decoder';
import { audioPlayer } from './audio-player';
import { unavailableBilling } from './billing';
import { bundledAssets } from './bundled-assets';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { fallbackFonts } from './fallback-fonts';
import { fileSystem } from './file-system';
import { fileTransfer } from './file-transfer';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageCodec } from './image-codec';
import { imagePicker } from './image-picker';
import { keepAwake } from './keep-awake';
import { microphone } from './microphone';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { permissions } from './permissions';
import { createPoseDetector } from './pose-detector';
import { parseServerUrl } from './server-url';
import { shareSheet } from './share-sheet';
import { surfaceFactory } from './surface-factory';
import { thumbnailCapturer } from './thumbnail-capturer';
import { tokenStorage } from './token-storage';
import { videoEncoder } from './video-encoder';

/** Throws unless `serverUrl` is unset or an HTTPS URL. */
export function createNativeServices(serverUrl?: string | null): Services {
  return {
    serverUrl: parseServerUrl(serverUrl),
    audioDecoder,
    audioPlayer,
    billing: unavailableBilling,
    bundledAssets,
    camera,
    connectivity,
    fallbackFonts,
    fileSystem,
    fileTransfer,
    gallery,
    haptics,
    imageCodec,
    imagePicker,
    keepAwake,
    microphone,
    permissions,
    poseDetector: createPoseDetector({ bundledAssets, fileSystem }),
    shareSheet,
    surfaceFactory,
    thumbnailCapturer,
    tokenStorage,
    videoEncoder,
    VideoPlayer: NativeVideoPlayer,
  };
}
