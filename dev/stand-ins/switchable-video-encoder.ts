import type { Size } from '../../src/geometry/rect';
import type {
  EncodingSession,
  VideoEncoder,
  VideoOptions,
} from '../../src/services/video-encoder';

/** Adds a phone encoder's constraints, and switchable failures, to the sessions of a subclass. */
export abstract class SwitchableVideoEncoder implements VideoEncoder {
  /** Frames with a longer side, in pixels, are refused. */
  maxSideLength = 3840;
  /** The index of the frame at which `appendFrame` rejects. */
  failingFrameIndex: number | null = null;

  protected abstract openSession(
    options: VideoOptions,
  ): Promise<EncodingSession>;

  async isSizeSupported({ width, height }: Size): Promise<boolean> {
    return [width, height].every(
      side => side % 2 === 0 && side <= this.maxSideLength,
    );
  }

  async startEncoding(options: VideoOptions): Promise<EncodingSession> {
    const { width, height } = options;
    if (!(await this.isSizeSupported(options))) {
      throw new Error(`the encoder does not support ${width}x${height}`);
    }
    const session = await this.openSession(options);
    let frameIndex = 0;
    return {
      ...session,
      appendFrame: async rgba => {
        if (rgba.length !== width * height * 4) {
          throw new Error(
            `rgba has ${rgba.length} bytes, expected ${width * height * 4}`,
          );
        }
        if (frameIndex === this.failingFrameIndex) {
          throw new Error(`simulated encoder failure at frame ${frameIndex}`);
        }
        frameIndex += 1;
        await session.appendFrame(rgba);
      },
    };
  }
}
