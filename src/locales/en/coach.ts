export const coach = {
  offlineTitle: 'You are offline.',
  offTitle: 'The AI coach is off.',
  offMessage: 'Nothing is sent to it until you agree.',
  turnOn: 'Turn on',
  consentTitle: 'Turn on the AI coach?',
  agree: 'Agree',
  disclosure:
    'Your coach is an AI. To reply, it sends your answers, purpose, goals, recent journal excerpts, chat messages and voice audio to {{providerName}}. Your account details and photos are never sent.',
};
