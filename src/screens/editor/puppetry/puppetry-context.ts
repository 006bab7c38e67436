import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useOnBackground } from '../../../app/useOnBackground';
import { useRequiredContext } from '../../../app/useRequiredContext';
import { useVoiceRecorder } from '../../../components/audio/useVoiceRecorder';
import type { RecorderFailure } from '../../../components/audio/voice-recorder';
import type { Permission } from '../../../components/hooks/usePermission';
import { useEditorContext, useViewState } from '../editor-context';
import { PuppetrySession, type PuppetryState } from './puppetry-session';

interface Puppetry {
  session: PuppetrySession;
  permission: Permission;
  failure: RecorderFailure | null;
}

export const PuppetryProvider = createContext<Puppetry | null>(null);

/** The screen owns the session, not its panel, so a take survives a rotation and is kept when the panel closes. */
export function useCreatePuppetry(): Puppetry {
  const context = useEditorContext();
  const isOpen = useViewState(({ panel }) => panel === 'puppetry');
  const { recorder, state, permission } = useVoiceRecorder();
  const [session] = useState(() => new PuppetrySession(context, recorder));

  useOnBackground(() => session.finishTake('interruption'));
  useFocusEffect(
    useCallback(() => {
      if (isOpen) {
        return () => session.resetSession();
      }
    }, [isOpen, session]),
  );

  return {
    session,
    permission,
    failure: state.phase === 'failed' ? state.failure : null,
  };
}

export function usePuppetry(): Puppetry {
  return useRequiredContext(PuppetryProvider, 'PuppetryProvider');
}

export function usePuppetryState(): PuppetryState {
  return useStore(usePuppetry().session.store);
}
