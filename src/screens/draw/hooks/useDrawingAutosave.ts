import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../../app/useEditor';
import { useOnBackground } from '../../../app/useOnBackground';
import { useToast } from '../../../components/toast/useToast';
import { createDrawingSaver } from '../../../drawing/document/drawing-saver';
import { Autosaver, type SaveStatus } from '../../../editor/autosaver';
import { useDrawContext } from '../draw-context';

/** Saves the drawing into the scene after each change. The returned function saves now and resolves to whether that worked. */
export function useDrawingAutosave(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const editor = useEditor();
  const { target, drawingEditor } = useDrawContext();
  const [failure, setFailure] = useState<'storageFull' | 'failed' | null>(null);
  const [autosaver] = useState(
    () =>
      new Autosaver(
        createDrawingSaver(editor, target, drawingEditor.rasterStore),
        (status: SaveStatus) =>
          setFailure(
            status === 'saved' || status === 'pending' ? null : status,
          ),
      ),
  );

  const flushChanges = useCallback(async () => {
    await drawingEditor.waitForEdits();
    return autosaver.flushChanges();
  }, [drawingEditor, autosaver]);
  useOnBackground(() => {
    // The app can be suspended before a running fill ends, so finished edits do not wait for it.
    autosaver.flushChanges();
    flushChanges();
  });

  useEffect(
    () =>
      drawingEditor.store.subscribe(({ drawing, changeCount }, previous) => {
        if (changeCount !== previous.changeCount) {
          autosaver.scheduleSave(drawing);
        }
      }),
    [drawingEditor, autosaver],
  );

  useEffect(() => {
    if (failure !== null) {
      return showToast({
        message: t(`draw.save.${failure}`),
        kind: 'error',
        isPersistent: true,
        action: { label: t('common.retry'), onPress: flushChanges },
      });
    }
  }, [failure, flushChanges, showToast, t]);

  return flushChanges;
}
