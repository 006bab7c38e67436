import type { AudioDecoder } from './audio-decoder';
import type { AudioPlayer } from './audio-player';
import type { Billing } from './billing';
import type { BundledAssets } from './bundled-assets';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { FallbackFonts } from './fallback-fonts';
import type { FileSystem } from './file-system';
import type { FileTransfer } from './file-transfer';
import type { Gallery } from './gallery';
import type { Haptics } from './haptics';
import type { ImageCodec } from './image-codec';
import type { ImagePicker } from './image-picker';
import type { KeepAwake } from './keep-awake';
import type { Permissions } from './permissions';
import type { PoseDetector } from './pose-detector';
import type { ShareSheet } from './share-sheet';
import type { Microphone } from './microphone';
import type { SurfaceFactory } from './surface-factory';
import type { ThumbnailCapturer } from './thumbnail-capturer';
import type { TokenStorage } from './token-storage';
import type { VideoEncoder } from './video-encoder';
import type { VideoPlayer } from './video-player';

/** Everything that differs between the release, the phone dev build, the preview and tests. */
export interface Services {
  /** Base URL of the sync server, or null in a build without one. */
  serverUrl: string | null;
  audioDecoder: AudioDecoder;
  audioPlayer: AudioPlayer;
  billing: Billing;
  bundledAssets: BundledAssets;
  camera: Camera;
  connectivity: Connectivity;
  fallbackFonts: FallbackFonts;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  gallery: Gallery;
  haptics: Haptics;
  imageCodec: ImageCodec;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  microphone: Microphone;
  permissions: Permissions;
  poseDetector: PoseDetector;
  shareSheet: ShareSheet;
  surfaceFactory: SurfaceFactory;
  thumbnailCapturer: ThumbnailCapturer;
  tokenStorage: TokenStorage;
  videoEncoder: VideoEncoder;
  VideoPlayer: VideoPlayer;
}
