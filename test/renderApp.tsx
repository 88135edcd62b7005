import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { openAccountStorage } from '@/services/account/accountStorage';
import { storeSession } from '@/services/auth/session';
import { saveAiConsent } from '@/services/coach/aiConsent';

import { saveRecordSet, type RecordSet } from '../dev/recordSet';
import { createOnboardingAnswers, createPurpose } from './factories';
import { TEST_PROVIDER_NAME } from './fakes/network';
import { createFakePlatform, TEST_SESSION } from './fakes/platform';

/** Renders the whole app. By default it is signed in, with a purpose and AI consent, on Home. */
export async function renderApp({
  platform = createFakePlatform(),
  records = {} as RecordSet,
  isSignedIn = true,
} = {}) {
  const storage = await openAccountStorage(platform, TEST_SESSION.userId);
  if (isSignedIn) {
    await storeSession(platform, TEST_SESSION);
    await saveAiConsent(storage.database, { granted: true, providerName: TEST_PROVIDER_NAME });
    await saveRecordSet(storage.database, {
      purpose: [createPurpose()],
      onboardingAnswers: [createOnboardingAnswers()],
      ...records,
    });
  }
  render(<App platform={platform} />);

  function restartApp() {
    screen.unmount();
    render(<App platform={platform} />);
  }

  return { ...storage, platform, restartApp };
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
