import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useApplication } from '../../../app/useApplication';
import {
  getBrushPreferences,
  restoreToolSettings,
  type ToolSettings,
} from '../tool-settings';

/** A slider changes its value on every frame of a drag. */
const SAVE_INTERVAL_MS = 1000;

/** Holds the tool settings. The brush settings among them last from one visit to the next. */
export function useToolStore(): StoreApi<ToolSettings> {
  const { preferences } = useApplication().storage;
  const [toolStore] = useState(() =>
    createStore(() =>
      restoreToolSettings(preferences.getState().brushPreferences),
    ),
  );

  useEffect(() => {
    const saveSettings = throttle(
      () =>
        preferences.setState({
          brushPreferences: getBrushPreferences(toolStore.getState()),
        }),
      SAVE_INTERVAL_MS,
    );
    const unsubscribe = toolStore.subscribe((settings, previous) => {
      if (
        !shallow(getBrushPreferences(settings), getBrushPreferences(previous))
      ) {
        saveSettings();
      }
    });
    return () => {
      unsubscribe();
      saveSettings.flush();
    };
  }, [toolStore, preferences]);

  return toolStore;
}
