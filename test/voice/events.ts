export function createFinalEvent(turnIndex: number, role: 'user' | 'coach', text: string) {
  return { type: 'final', turnIndex, role, text } as const;
}

export const GREETING_EVENT = createFinalEvent(0, 'coach', 'Where would you like to start?');
export const ANSWER_EVENT = createFinalEvent(1, 'user', 'With the class I keep postponing.');
