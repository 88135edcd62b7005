export const home = {
  greetings: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  newEntry: 'Nueva entrada',
  talkToCoach: 'Coach de voz',
  chat: 'Chat',
};
