import { getVideoBitRate } from '../estimate-size';
import type { FrameWriter, WriterOptions } from './frame-writer';

export function openMp4Writer({
  services,
  plan,
  outputPath,
  audioPath,
}: WriterOptions): Promise<FrameWriter> {
  return services.videoEncoder.startEncoding({
    ...plan.size,
    outputPath,
    audioPath,
    fps: plan.fps,
    bitRate: getVideoBitRate(plan),
  });
}
