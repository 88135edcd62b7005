export const lock = {
  setting: 'App lock',
  title: 'Norte is locked',
  message: 'Your journal is for your eyes only.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Norte',
  enablePrompt: 'Turn on app lock',
  disablePrompt: 'Turn off app lock',
  rejectedTitle: 'Still locked.',
  rejectedMessage: 'We couldn’t confirm it’s you.',
  passcodeRequired: 'To use app lock, set a passcode in your device’s settings.',
  passcodeRemoved: 'App lock is paused until this device has a passcode again.',
};
