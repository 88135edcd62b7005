export const reminder = {
  title: 'Daily reminder',
  heading: 'A daily moment for yourself',
  description: 'Pick a time that is usually quiet. The reminder never shows what you write.',
  toggle: 'Remind me to write',
  time: 'Time',
  off: 'Off',
  blocked: 'Not allowed',
  blockedTitle: 'Notifications are off.',
  blockedMessage: 'Allow them for Norte in your device’s settings to get your reminder.',
  preview: 'Preview',
  notificationTitle: 'How are you today?',
  notificationBody: 'Take a minute to write it down.',
};
