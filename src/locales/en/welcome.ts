export const welcome = {
  taglineStart: 'Find your',
  taglineEnd: 'north.',
  description:
    'Discover what your life is for, then live it a little each day with a coach who knows you.',
  signIn: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
  signingIn: 'Signing in…',
  note: 'No ads, no tracking. In English and Spanish.',
  cancelled: 'Sign-in was cancelled.',
  failedTitle: 'We couldn’t sign you in.',
  expiredTitle: 'Your session has ended.',
  expiredMessage: 'Sign in again. Everything you wrote is still here.',
};
