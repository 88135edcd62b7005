import { createEntry, createPurpose, createVoiceSession } from '@test/factories';

import { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';
import {
  chooseAreaAndMood,
  createVoiceTest,
  getTranscriptTurns,
  openVoiceEntry,
  startConversation,
} from '../support/voice';

// The fake model ends a turn after 1.5 s of silence.
const test = createVoiceTest({ pauseMs: 4000 });

const USER_TEXT = 'I keep putting off the project I care about most.';
const REPLY_TEXT = 'So it matters';

async function saveAndOpenTranscript(app: AppDriver) {
  await chooseAreaAndMood(app);
  await app.pressControl('Save as journal entry');
  await openVoiceEntry(app);
  await app.pressControl(/^Full transcript/);
}

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] });

  test('explains the need, links to settings and starts no session', async ({ app, page }) => {
    const socketUrls: string[] = [];
    page.on('websocket', (socket) => socketUrls.push(socket.url()));
    await app.openHome();
    await app.pressControl('Talk to coach');

    await expect(app.getText('Your coach needs it to hear you.')).toBeVisible();
    await expect(app.getControl('Open settings')).toBeVisible();
    await app.pressControl('Talk to Alma');
    await expect(app.getText('Allow the microphone in settings to start.')).toBeVisible();
    expect(socketUrls).toEqual([]);
  });
});

test('saves a conversation with the third persona as a professional voice entry', async ({
  app,
}) => {
  await app.openHome();
  await startConversation(app);
  await app.getText(USER_TEXT).waitFor();
  await app.pressControl('End');
  await saveAndOpenTranscript(app);

  await expect(getTranscriptTurns(app)).toContainText([createPurpose().statement, USER_TEXT]);
  await expect(app.getText(/^You noticed that you keep putting off/)).toBeVisible();
  await expect(app.getText(`You: ${USER_TEXT}`)).toBeVisible();
  await expect(app.getText(/^Professional$/)).toBeVisible();
  await expect(app.getText(/^Voice/)).toBeVisible();
});

test('hears the person only after a tap interrupts a long greeting', async ({ app, page }) => {
  const sentFrameTypes: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) =>
      sentFrameTypes.push(typeof payload === 'string' ? JSON.parse(payload).type : 'audio'),
    ),
  );
  await app.openHome({ entry: [createEntry({ body: '[fake:voice-long-reply]' })] });
  await startConversation(app);
  await app.getText('Where would you like to start?').waitFor();
  await app.pressControl('Interrupt');

  await expect(getTranscriptTurns(app)).toContainText([USER_TEXT]);
  expect(sentFrameTypes.slice(0, 3)).toEqual(['start', 'interrupt', 'audio']);
});

test('orders a late user transcript before the reply', async ({ app }) => {
  await app.openHome({ entry: [createEntry({ body: '[fake:voice-late-transcript]' })] });
  await startConversation(app);
  await app.getText(USER_TEXT).waitFor();
  await expect(getTranscriptTurns(app)).toContainText([USER_TEXT, REPLY_TEXT]);
});

test('speaks and summarizes in Spanish on an English device', async ({ app, page }) => {
  await app.openHome();
  await app.pressControl('Settings');
  await app.pressControl('Language, System');
  await app.pressControl('Español', 'radio');
  await app.pressControl('Atrás');
  await startConversation(new AppDriver(page, 'es'));
  await app.getText('Sigo posponiendo el proyecto que más me importa.').waitFor();
  await app.pressControl('Terminar');
  await expect(app.getText('Te diste cuenta de que sigues posponiendo')).toBeVisible();
});

test('saves the transcript after the model drops the connection', async ({ app }) => {
  await app.openHome({ entry: [createEntry({ body: '[fake:voice-drop]' })] });
  await startConversation(app);
  await app.getText(REPLY_TEXT).waitFor();
  await app.getText('The conversation was cut off.').waitFor();
  await saveAndOpenTranscript(app);
  await expect(getTranscriptTurns(app)).toContainText([USER_TEXT, REPLY_TEXT]);
});

test('saves the transcript from Home after the app was terminated', async ({ app, page }) => {
  await app.openHome();
  await startConversation(app);
  await app.getText(USER_TEXT).waitFor();
  await page.reload();
  await app.pressControl(/^Unsaved conversation/);
  await saveAndOpenTranscript(app);
  await expect(getTranscriptTurns(app)).toContainText(['Where would you like to start?']);
});

test('syncs a saved transcript to another device', async ({ app, secondDevice }) => {
  const session = createVoiceSession();
  await app.openHome({ voiceSession: [session] });
  await app.pressControl(/^Unsaved conversation/);
  await chooseAreaAndMood(app);
  const pushResponse = app.page.waitForResponse(
    (response) => response.request().postData()?.includes(session.id) ?? false,
  );
  await app.pressControl('Save as journal entry');
  await pushResponse;

  await secondDevice.signIn();
  await openVoiceEntry(secondDevice);
  await secondDevice.pressControl(/^Full transcript/);
  await expect(getTranscriptTurns(secondDevice)).toContainText(['What is on your mind?']);
});
