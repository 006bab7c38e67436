import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useFadeDuration } from '../theme/useFadeDuration';
import { useLayout } from '../theme/useLayout';

type ScreenKind = 'page' | 'editor' | 'modal' | 'form' | 'modalForm';

/** Returns the presentation and transition of each kind of screen. */
export function useScreenOptions(): Record<
  ScreenKind,
  NativeStackNavigationOptions
> {
  const isMotionReduced = useReducedMotion();
  // A mounted native screen cannot change its presentation, so the window size at launch decides.
  const [hasDialogs] = useState(useLayout().isTablet);
  const fade: NativeStackNavigationOptions = {
    animation: 'fade',
    animationDuration: useFadeDuration(),
  };
  const page = isMotionReduced ? fade : {};
  const modal: NativeStackNavigationOptions = {
    ...(isMotionReduced ? fade : { animation: 'slide_from_bottom' }),
    gestureEnabled: false,
  };
  const dialog: NativeStackNavigationOptions = {
    ...fade,
    presentation: 'containedTransparentModal',
  };
  return {
    page,
    // The swipe-back gesture would take over strokes and drags.
    editor: { ...page, gestureEnabled: false },
    modal,
    form: hasDialogs ? dialog : page,
    modalForm: hasDialogs ? dialog : modal,
  };
}
