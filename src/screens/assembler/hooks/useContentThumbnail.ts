import { ImageFormat } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApplication } from '../../../app/useApplication';
import { renderPoster } from '../../../export/render-poster';
import { isolateContent } from '../../../project/cartoon-items';
import { getFrameSize } from '../../../project/resolution';
import type { CartoonContent, Project } from '../../../project/schema/project';
import { TimeSlicer } from '../../../render/time-slicer';

const SHORT_SIDE = 270;
const JPEG_QUALITY = 85;

const urisByContent = new WeakMap<CartoonContent, string>();
/** Rendering one thumbnail at a time keeps one scene's images leased. */
const renderLock = new Mutex();

/** Returns a data URI of the content's middle frame. Null until the first one is rendered. */
export function useContentThumbnail(
  project: Project,
  content: CartoonContent,
): string | null {
  const application = useApplication();
  const [uri, setUri] = useState(urisByContent.get(content) ?? null);
  const renderImage = useEffectEvent((renderedContent: CartoonContent) =>
    renderPoster(application, isolateContent(project, renderedContent), {
      size: getFrameSize(project.aspect, SHORT_SIDE),
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    async function loadThumbnail(): Promise<void> {
      if (isCurrent && !urisByContent.has(content)) {
        await new TimeSlicer().yieldThread();
        const image = await renderImage(content);
        const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
        image.dispose();
        urisByContent.set(content, `data:image/jpeg;base64,${base64}`);
      }
      if (isCurrent) {
        setUri(urisByContent.get(content) ?? null);
      }
    }
    renderLock
      .runExclusive(loadThumbnail)
      // The item keeps its placeholder. The preview and the editor report unreadable artwork.
      .catch(error =>
        console.error(`thumbnail of ${content.id} failed`, error),
      );
    return () => {
      isCurrent = false;
    };
  }, [content]);

  return uri;
}
