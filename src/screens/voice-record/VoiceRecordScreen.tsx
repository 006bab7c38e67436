export function VoiceRecordScreen(): null {
  return null;
}
