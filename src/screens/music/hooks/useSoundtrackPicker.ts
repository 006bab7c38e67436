import { useEditorState } from '../../../app/useEditor';
import { planSoundtrackPreview } from '../../../audio/mix-plan';
import type { MusicTrack } from '../../../catalog/music';
import { useAudioPreview } from '../../../components/audio/useAudioPreview';
import { useEdit } from '../../../components/hooks/useEdit';
import { useIsPro } from '../../../components/hooks/useIsPro';
import { usePaywall } from '../../../components/hooks/usePaywall';
import type { Soundtrack } from '../../../project/schema/project';

export interface SoundtrackPicker {
  selectedId: string | null;
  playingId: string | null;
  volume: number;
  isTrackLocked: (track: MusicTrack) => boolean;
  selectTrack: (track: MusicTrack) => void;
  removeSoundtrack: () => void;
  togglePreview: (track: MusicTrack) => void;
  changeVolume: (volume: number) => void;
}

export function useSoundtrackPicker(): SoundtrackPicker {
  const openPaywall = usePaywall();
  const isPro = useIsPro();
  const soundtrack = useEditorState(state => state.project.soundtrack);
  const { editProject } = useEdit();
  const { playingId, startPreview, stopPreview } = useAudioPreview();
  const volume = soundtrack?.volume ?? 1;
  const isTrackLocked = (track: MusicTrack): boolean => track.proOnly && !isPro;

  function setSoundtrack(nextSoundtrack: Soundtrack | null): void {
    editProject(project => ({ ...project, soundtrack: nextSoundtrack }), {
      mergeId: 'soundtrack',
    });
  }

  function previewSoundtrack(previewed: Soundtrack): void {
    startPreview(previewed.musicId, planSoundtrackPreview(previewed));
  }

  function setAndPreviewSoundtrack(nextSoundtrack: Soundtrack): void {
    setSoundtrack(nextSoundtrack);
    previewSoundtrack(nextSoundtrack);
  }

  return {
    selectedId: soundtrack?.musicId ?? null,
    playingId,
    volume,
    isTrackLocked,
    selectTrack(track) {
      const applyTrack = (): void =>
        setAndPreviewSoundtrack({ musicId: track.id, volume });
      if (isTrackLocked(track)) {
        stopPreview();
        openPaywall(applyTrack);
      } else {
        applyTrack();
      }
    },
    removeSoundtrack() {
      stopPreview();
      setSoundtrack(null);
    },
    togglePreview: track =>
      track.id === playingId
        ? stopPreview()
        : previewSoundtrack({ musicId: track.id, volume }),
    changeVolume(nextVolume) {
      if (soundtrack !== null) {
        setAndPreviewSoundtrack({ ...soundtrack, volume: nextVolume });
      }
    },
  };
}
