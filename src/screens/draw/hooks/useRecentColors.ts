import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';

const MAX_RECENT_COLOR_COUNT = 8;

/** Returns the colours last painted with, newest first, and a function that records one. */
export function useRecentColors(): [
  readonly string[],
  (color: string) => void,
] {
  const { preferences } = useApplication().storage;
  const recentColors = useStore(preferences, state => state.recentColors);

  function recordColor(color: string): void {
    if (color !== recentColors[0]) {
      preferences.setState({
        recentColors: [...new Set([color, ...recentColors])].slice(
          0,
          MAX_RECENT_COLOR_COUNT,
        ),
      });
    }
  }

  return [recentColors, recordColor];
}
