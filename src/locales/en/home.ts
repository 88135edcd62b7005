export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  newEntry: 'New entry',
  talkToCoach: 'Talk to coach',
  chat: 'Chat',
};
