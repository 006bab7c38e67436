import { useEffect, useState } from 'react';
import { useApplication } from '../../app/useApplication';
import type { RenderResources } from '../../render/render-resources';

/** Returns a new object once the fallback fonts for `text` have loaded, so that a canvas redraws. */
export function usePreparedFonts(text: string): Pick<RenderResources, 'fonts'> {
  const { fonts } = useApplication();
  const [preparedFonts, setPreparedFonts] = useState({ fonts });
  useEffect(() => {
    if (text !== '') {
      fonts.prepareText(text).then(() => setPreparedFonts({ fonts }));
    }
  }, [fonts, text]);
  return preparedFonts;
}
