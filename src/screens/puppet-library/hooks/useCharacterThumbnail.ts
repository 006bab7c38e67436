import { useQuery } from '@tanstack/react-query';
import { createCharacterState } from '../../../animation/evaluate-character';
import type { Application } from '../../../app/create-application';
import { useApplication } from '../../../app/useApplication';
import { createRestPose } from '../../../project/create-track';
import { getArtworkBounds } from '../../../project/reusable-characters';
import type { Character } from '../../../project/schema/character';
import type { MediaReference } from '../../../project/schema/media';
import { listCharacterImages } from '../../../render/list-image-requests';
import { renderImage } from '../../../render/surface';
import { storeImage } from '../../../storage/store-image';
import { drawCardCharacter, getCardScale } from '../draw-card-character';

const THUMBNAIL_RECT = { x: 0, y: 0, width: 384, height: 384 };

async function createThumbnail(
  application: Application,
  character: Character,
): Promise<MediaReference> {
  const bounds = getArtworkBounds(character);
  const { images, releaseImages } = await application.imageCache.acquireImages(
    listCharacterImages(character, getCardScale(bounds, THUMBNAIL_RECT)),
  );
  // Without bones, the rest pose needs no skin mesh.
  const state = createCharacterState(
    { ...character, bones: [] },
    createRestPose([]),
  );
  const image = renderImage(THUMBNAIL_RECT, canvas =>
    drawCardCharacter(canvas, THUMBNAIL_RECT, { state, bounds, images }),
  );
  releaseImages();
  return storeImage(application, image, 'png');
}

/** Returns null until the picture is ready. No project refers to it, so garbage collection removes it later. */
export function useCharacterThumbnail(
  character: Character,
): MediaReference | null {
  const application = useApplication();
  const { data } = useQuery({
    queryKey: ['characterThumbnail', character.id],
    queryFn: () => createThumbnail(application, character),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}
