export function MusicScreen(): null {
  return null;
}
