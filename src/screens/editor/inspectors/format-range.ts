import { formatTimecode } from '../../../i18n/format-time';
import type { FrameRange } from '../../../project/schema/track';

export function formatRange(
  { startFrame, endFrame }: FrameRange,
  fps: number,
): string {
  return `${formatTimecode(startFrame / fps)} – ${formatTimecode((endFrame + 1) / fps)}`;
}
