import { useStore } from 'zustand';
import { useMixedAudio } from '../../../components/audio/useMixedAudio';
import { useEditorContext } from '../editor-context';

interface Playback {
  isPlaying: boolean;
  togglePlayback: () => void;
  toggleLooping: () => void;
}

export function usePlayback(): Playback {
  const { editor, view, format } = useEditorContext();
  const { playhead } = editor;
  const startAudio = useMixedAudio('scene');
  const isPlaying = useStore(playhead.store, state => state.isPlaying);

  function startPlayback(): void {
    playhead.startPlayback({
      fps: format.fps,
      frameCount: editor.store.getState().scene.durationFrames,
      isLooping: view.store.getState().isLooping,
      startAudio,
    });
  }

  return {
    isPlaying,
    togglePlayback: () =>
      isPlaying ? playhead.pausePlayback() : startPlayback(),
    toggleLooping: () => {
      view.store.setState(({ isLooping }) => ({ isLooping: !isLooping }));
      if (isPlaying) {
        startPlayback();
      }
    },
  };
}
