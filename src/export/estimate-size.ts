import { MIX_SAMPLE_RATE } from '../audio/mix-plan';
import { MIX_CHANNEL_COUNT } from '../audio/mix-signal';
import { getWavByteLength } from '../audio/wav';
import { listScenes } from '../project/cartoon-operations';
import type { ExportPlan } from './export-plan';

const VIDEO_BITS_PER_PIXEL = 0.2;
const AUDIO_BIT_RATE = 128_000;
// Compressed sizes of felt artwork.
const GIF_BYTES_PER_PIXEL = 0.6;
const PNG_BYTES_PER_PIXEL = 2.2;
/** The part of the frame that a typical character or prop covers. */
const NODE_COVERAGE = 0.15;
/** Accounts for flat colour, bubbles and the watermark. */
const BASE_COVERAGE = 0.02;

export function getVideoBitRate({ size, fps }: ExportPlan): number {
  return Math.round(size.width * size.height * fps * VIDEO_BITS_PER_PIXEL);
}

/** Estimates the size of the exported file. */
export function estimateFileBytes(plan: ExportPlan): number {
  const { cartoon, size, frameCount } = plan;
  const [{ nodes, background, cameraTrack }] = listScenes(cartoon);
  const pixelCount = size.width * size.height;
  const nodeCoverage = Math.min(
    1,
    BASE_COVERAGE + nodes.length * NODE_COVERAGE,
  );
  const artworkCoverage =
    background.kind === 'backdrop' && !plan.isTransparent ? 1 : nodeCoverage;

  switch (plan.format) {
    case 'mp4': {
      const bitRate = getVideoBitRate(plan) + (plan.mix ? AUDIO_BIT_RATE : 0);
      return (bitRate / 8) * (frameCount / plan.fps);
    }
    case 'gif': {
      // After the first frame only changed pixels are stored, and a camera move changes them all.
      const changedCoverage =
        cameraTrack.keyframes.length > 1 ? artworkCoverage : nodeCoverage;
      return (
        pixelCount *
        GIF_BYTES_PER_PIXEL *
        (artworkCoverage + (frameCount - 1) * changedCoverage)
      );
    }
    case 'png':
      return pixelCount * PNG_BYTES_PER_PIXEL * frameCount * artworkCoverage;
  }
}

/** Estimates the free space that the export needs, which includes its temporary audio mix. */
export function estimateRequiredBytes(plan: ExportPlan): number {
  const mixBytes = plan.mix
    ? getWavByteLength({
        sampleRate: MIX_SAMPLE_RATE,
        channelCount: MIX_CHANNEL_COUNT,
        sampleCount: plan.mix.sampleCount,
      })
    : 0;
  return estimateFileBytes(plan) + mixBytes;
}
