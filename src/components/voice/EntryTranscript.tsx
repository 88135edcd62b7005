export function EntryTranscript(_props: { voiceSessionId: string }): null {
  return null;
}
