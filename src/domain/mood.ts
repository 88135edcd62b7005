export const MOODS = [
  'joyful',
  'grateful',
  'calm',
  'hopeful',
  'proud',
  'neutral',
  'tired',
  'anxious',
  'sad',
  'frustrated',
  'angry',
] as const;

export type Mood = (typeof MOODS)[number];
