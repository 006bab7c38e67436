import type { TFunction } from 'i18next';
import { getSound } from '../../../catalog/sounds';
import type { Language } from '../../../i18n/language';
import type { Scene } from '../../../project/schema/scene';
import { normalizeLine } from '../../../project/text';
import type { TimelineRow } from './timeline-rows';
import type { Span } from './timeline-spans';

export function getRowLabel(
  { type, node }: Pick<TimelineRow, 'type' | 'node'>,
  t: TFunction,
): string {
  return t(`timeline.row.${type}`, { name: node?.name ?? '' });
}

export function getSpanLabel(
  span: Span,
  scene: Scene,
  t: TFunction,
  language: Language,
): string {
  if (span.kind === 'block') {
    return span.block.name;
  }
  if (span.kind === 'bubble') {
    return span.bubble.ink === null
      ? normalizeLine(span.bubble.text)
      : t('timeline.handwriting');
  }
  const { clip } = span;
  if (clip.kind === 'effect') {
    return getSound(clip.soundId).title[language];
  }
  return (
    scene.nodes.find(node => node.id === clip.speakerCharacterId)?.name ??
    t('timeline.narrator')
  );
}
