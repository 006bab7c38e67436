import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../app/useApplication';
import type { MixPlan } from '../../audio/mix-plan';
import { MixPlayer } from '../../export/audio/mix-player';
import type {
  AudioPlayback,
  PlaybackOptions,
} from '../../services/audio-player';
import { CancelledError } from '../../services/cancellation';
import { StorageFullError } from '../../services/file-system';
import { useToast } from '../toast/useToast';

/** Never rejects: resolves to null for a null plan, and after showing a failure in a toast. */
type PlayMix = (
  plan: MixPlan | null,
  options: PlaybackOptions,
) => Promise<AudioPlayback | null>;

export function useMixPlayer(): PlayMix {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { audioMixer, services } = useApplication();
  const [player] = useState(() => new MixPlayer(audioMixer, services));
  useEffect(() => () => player.releaseFiles(), [player]);

  return useCallback(
    async (plan, { startMs = 0, onEnd }) => {
      function reportError(error: unknown): null {
        if (!(error instanceof CancelledError)) {
          const message = t(
            error instanceof StorageFullError
              ? 'sounds.storageFull'
              : 'sounds.playbackFailed',
          );
          showToast({ message, kind: 'error' });
        }
        return null;
      }
      return (
        plan &&
        player
          .playMix(plan, startMs, { onEnd, onError: reportError })
          .catch(reportError)
      );
    },
    [player, showToast, t],
  );
}
