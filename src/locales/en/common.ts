export const common = {
  appName: 'Norte',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeSheet: 'Close sheet',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  openSettings: 'Open settings',
  retry: 'Retry',
  save: 'Save',
  today: 'Today',
  yesterday: 'Yesterday',
  draftSaved: 'Draft saved',
  draftNotSaved: 'Draft not saved',
  characterCount: '{{length, number}} / {{maxLength, number}}',
  area: 'Life area',
  mood: 'Mood',
  datePatterns: {
    long: 'MMMM D, YYYY',
    short: 'MMM D',
    weekday: 'dddd, MMMM D',
    weekdayWithYear: 'dddd, MMMM D, YYYY',
  },
};

export const tabs = { Home: 'Home', Journal: 'Journal', Chat: 'Chat', Goals: 'Goals' };

export const areas = { personal: 'Personal', family: 'Family', professional: 'Professional' };

export const moods = {
  joyful: 'Joyful',
  grateful: 'Grateful',
  calm: 'Calm',
  hopeful: 'Hopeful',
  proud: 'Proud',
  neutral: 'Neutral',
  tired: 'Tired',
  anxious: 'Anxious',
  sad: 'Sad',
  frustrated: 'Frustrated',
  angry: 'Angry',
};
