import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../app/useApplication';
import { useProjectFormat } from '../../app/useEditor';
import { useOnBackground } from '../../app/useOnBackground';
import { type Permission, usePermission } from '../hooks/usePermission';
import { type RecorderState, type Take, VoiceRecorder } from './voice-recorder';

export interface VoiceRecorderControls {
  recorder: VoiceRecorder;
  state: RecorderState;
  /** Request it before `recorder.startRecording`. */
  permission: Permission;
}

/**
 * Stops the recording when the app leaves the foreground, and discards it on
 * unmount. `onTake` receives every finished take, whatever stopped it.
 */
export function useVoiceRecorder(
  onTake?: (take: Take) => void,
): VoiceRecorderControls {
  const { services, storage } = useApplication();
  const { fps } = useProjectFormat();
  const [recorder] = useState(
    () => new VoiceRecorder({ services, blobs: storage.blobs, fps }),
  );
  const notifyTake = useEffectEvent((take: Take) => onTake?.(take));

  useOnBackground(() => recorder.stopRecording('interruption'));
  useEffect(() => {
    const unsubscribe = recorder.store.subscribe(state => {
      if (state.phase === 'recorded') {
        notifyTake(state.take);
      }
    });
    return () => {
      unsubscribe();
      recorder.discardTake();
    };
  }, [recorder]);

  return {
    recorder,
    state: useStore(recorder.store),
    permission: usePermission('microphone'),
  };
}
