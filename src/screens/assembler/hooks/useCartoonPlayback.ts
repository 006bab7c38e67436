import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '../../../app/useEditor';
import { useOnBackground } from '../../../app/useOnBackground';
import { useMixedAudio } from '../../../components/audio/useMixedAudio';
import { Playhead } from '../../../editor/playhead';
import { getCartoonFrameCount } from '../../../project/cartoon-duration';
import type { Project } from '../../../project/schema/project';

interface CartoonPlayback {
  playhead: Playhead;
  isPlaying: boolean;
  togglePlayback: () => void;
}

export function useCartoonPlayback(project: Project): CartoonPlayback {
  const [playhead] = useState(() => new Playhead());
  const editor = useEditor();
  const startAudio = useMixedAudio('cartoon');
  const isPlaying = useStore(playhead.store, state => state.isPlaying);

  useOnBackground(() => playhead.pausePlayback());
  useFocusEffect(
    useCallback(() => {
      // An edit changes the timing, so the mix that is playing no longer matches.
      const unsubscribe = editor.store.subscribe((state, previous) => {
        if (state.project.items !== previous.project.items) {
          playhead.pausePlayback();
        }
      });
      return () => {
        unsubscribe();
        playhead.pausePlayback();
      };
    }, [editor, playhead]),
  );

  return {
    playhead,
    isPlaying,
    togglePlayback: () =>
      isPlaying
        ? playhead.pausePlayback()
        : playhead.startPlayback({
            fps: project.fps,
            frameCount: getCartoonFrameCount(project),
            isLooping: false,
            startAudio,
          }),
  };
}
