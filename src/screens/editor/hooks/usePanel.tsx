/** Returns the open panel, which replaces the timeline while the stage stays live. */
export function usePanel(): React.JSX.Element | null {
  return null;
}
