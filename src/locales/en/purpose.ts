export const purpose = {
  title: 'Your purpose',
  versionAndDate: 'Version {{version}} · {{date}}',
  analysisTitle: 'Why this fits you',
  elements: {
    positiveEmotion: 'Positive emotion',
    engagement: 'Engagement',
    relationships: 'Relationships',
    meaning: 'Meaning',
    accomplishment: 'Accomplishment',
  },
  sourcesTitle: 'Drawn from your journal',
  showAllSources: 'Show all {{entryCount}}',
  versions: 'Versions',
  earlierTitle: 'This is an earlier version.',
  earlierMessage: 'Your purpose has grown since.',
  showCurrent: 'See the current one',
  regenerate: 'Regenerate',
  regenerateTitle: 'Write a new version?',
  regenerateMessage:
    'It will draw on your answers, your last 30 entries and your goals. You can revise your answers first, and this version is kept.',
  regenerateConfirm: 'Continue',
  suggestGoals: 'Suggest goals',
};
