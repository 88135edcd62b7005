export function VoiceSessionScreen(): null {
  return null;
}
