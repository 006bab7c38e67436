import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useEditorState } from '../../../app/useEditor';
import { planSoundtrackPreview } from '../../../audio/mix-plan';
import type { MusicTrack } from '../../../catalog/music';
import { useAudioPreview } from '../../../components/audio/useAudioPreview';
import { useEdit } from '../../../components/useEdit';
import { useIsPro } from '../../../components/useIsPro';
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
  const navigation = useNavigation();
  const isPro = useIsPro();
  const soundtrack = useEditorState(state => state.project.soundtrack);
  const { editProject } = useEdit();
  const { playingId, startPreview, stopPreview } = useAudioPreview();
  const lockedTrackId = useRef<string | null>(null);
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

  const selectPurchasedTrack = useEffectEvent(() => {
    if (lockedTrackId.current !== null) {
      setSoundtrack({ musicId: lockedTrackId.current, volume });
    }
  });
  useEffect(() => {
    if (isPro) {
      selectPurchasedTrack();
    }
  }, [isPro]);

  return {
    selectedId: soundtrack?.musicId ?? null,
    playingId,
    volume,
    isTrackLocked,
    selectTrack(track) {
      lockedTrackId.current = isTrackLocked(track) ? track.id : null;
      if (isTrackLocked(track)) {
        stopPreview();
        navigation.navigate('Paywall');
      } else {
        setSoundtrack({ musicId: track.id, volume });
        previewSoundtrack({ musicId: track.id, volume });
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
        setSoundtrack({ ...soundtrack, volume: nextVolume });
        previewSoundtrack({ ...soundtrack, volume: nextVolume });
      }
    },
  };
}
