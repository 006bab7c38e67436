import { getSound } from '../../../catalog/sounds';
import type { Rect } from '../../../geometry/rect';
import { getUntrimmedFrameCount } from '../../../project/clip-range';
import type { AudioClip } from '../../../project/schema/audio-clip';
import {
  drawLine,
  drawRoundedRect,
  drawWithPaint,
} from '../../../render/draw-shapes';
import { getSpanEdges } from './timeline-hit-test';
import { getSpanLabel } from './timeline-labels';
import { getFrameAt, getFrameX } from './timeline-model';
import { drawLabel, type TimelinePainter } from './timeline-painter';
import type { Span } from './timeline-spans';

export const CLIP_RADIUS = 9;
const BAR_SPACING = 4;
const CONTENT_PADDING = 11;

/** Draws a clip's rounded body: tinted with a border, or solid. */
export function drawClipBody(
  { canvas, colors }: TimelinePainter,
  rect: Rect,
  color: string,
  isSolid: boolean,
): void {
  drawRoundedRect(canvas, rect, CLIP_RADIUS, {
    color: isSolid ? color : colors.background,
  });
  if (!isSolid) {
    drawRoundedRect(canvas, rect, CLIP_RADIUS, { color, opacity: 0.28 });
    drawRoundedRect(canvas, rect, CLIP_RADIUS, {
      color,
      opacity: 0.45,
      strokeWidth: 1,
    });
  }
}

function drawWaveform(
  { canvas, model }: TimelinePainter,
  clip: AudioClip,
  rect: Rect,
  color: string,
): void {
  const levels =
    clip.kind === 'voice' ? clip.waveform : getSound(clip.soundId).waveform;
  const levelsPerFrame =
    levels.length / getUntrimmedFrameCount(clip, model.fps);
  const originFrame = clip.startFrame - clip.trimStartFrames;
  const originX = getFrameX(model, originFrame);
  const firstX =
    originX + Math.ceil((rect.x - originX) / BAR_SPACING) * BAR_SPACING;
  const centerY = rect.y + rect.height / 2;
  drawWithPaint({ color, strokeWidth: 2 }, paint => {
    for (
      let x = firstX;
      x < Math.min(rect.x + rect.width, model.width);
      x += BAR_SPACING
    ) {
      const level =
        levels[
          Math.floor((getFrameAt(model, x) - originFrame) * levelsPerFrame)
        ] ?? 0;
      const halfHeight = 0.5 + (level / 100) * (rect.height / 2 - 6);
      canvas.drawLine(x, centerY - halfHeight, x, centerY + halfHeight, paint);
    }
  });
}

function drawTrimHandles(
  { canvas, colors }: TimelinePainter,
  rect: Rect,
): void {
  const centerY = rect.y + rect.height / 2;
  drawRoundedRect(canvas, rect, CLIP_RADIUS, {
    color: colors.primary,
    strokeWidth: 2,
  });
  for (const x of [rect.x + 5.5, rect.x + rect.width - 5.5]) {
    drawLine(
      canvas,
      { x, y: centerY - 6 },
      { x, y: centerY + 6 },
      { color: colors.onTrack, strokeWidth: 2 },
    );
  }
}

/** Draws a block, audio clip or bubble inside the vertical extent of `lane`. */
export function drawSpan(
  painter: TimelinePainter,
  span: Span,
  lane: Rect,
  color: string,
): void {
  const { model, colors, t, language } = painter;
  const [left, right] = getSpanEdges(model, span.range);
  if (right < 0 || left > model.width) {
    return;
  }
  const isSelected =
    model.selection?.kind === 'span' && model.selection.spanId === span.id;
  const rect = { ...lane, x: left, width: right - left - 1 };
  drawClipBody(painter, rect, color, isSelected);

  const contentLeft = Math.max(0, left) + CONTENT_PADDING;
  const contentWidth = right - CONTENT_PADDING - contentLeft;
  const labelWidth = drawLabel(
    painter,
    getSpanLabel(span, model.scene, t, language),
    {
      x: contentLeft,
      y: rect.y + rect.height / 2,
      maxWidth: contentWidth,
      color: isSelected ? colors.onTrack : colors.primary,
    },
  );
  if (span.kind === 'clip') {
    const inset =
      labelWidth === 0 ? -BAR_SPACING : labelWidth + BAR_SPACING * 2;
    const waveformRect = {
      ...rect,
      x: contentLeft + inset,
      width: contentWidth - inset + BAR_SPACING,
    };
    drawWaveform(
      painter,
      span.clip,
      waveformRect,
      isSelected ? colors.onTrack : color,
    );
  }
  if (isSelected) {
    drawTrimHandles(painter, rect);
  }
}
