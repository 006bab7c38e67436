import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { useImages } from '../../../components/stage/useImages';
import { usePreparedFonts } from '../../../components/stage/usePreparedFonts';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Character } from '../../../project/schema/character';
import {
  type ImageRequest,
  listCharacterImages,
} from '../../../render/list-image-requests';
import { getSceneText } from '../../../render/scene-text';
import { useColors } from '../../../theme/useColors';
import { getRiggedCharacter } from '../active-track';
import { useSelectedNode } from '../hooks/useActiveTrack';
import { getRestBounds } from '../../../render/node-bounds';
import { THUMBNAIL_SIZE } from './draw-pose-thumbnails';
import type { TimelineStyle } from './timeline-painter';

function listThumbnailImages(character: Character): ImageRequest[] {
  return listCharacterImages(
    character,
    (THUMBNAIL_SIZE.height * PixelRatio.get()) /
      getRestBounds(character).height,
  );
}

export function useTimelineStyle(): TimelineStyle {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const character = getRiggedCharacter(useSelectedNode());
  const images = useImages(character ? listThumbnailImages(character) : []);
  const labelText = useEditorState(
    ({ scene }) =>
      getSceneText(scene) + scene.nodes.map(node => node.name).join(),
  );
  const preparedFonts = usePreparedFonts(labelText);
  return useMemo(
    () => ({
      ...preparedFonts,
      images: images ?? new Map(),
      colors,
      t,
      language,
    }),
    [preparedFonts, images, colors, t, language],
  );
}
