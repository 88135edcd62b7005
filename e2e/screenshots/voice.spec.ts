import type { Page, WebSocketRoute } from '@playwright/test';

import type { ApiSchemas } from '@/services/api/types';
import { createVoiceSession } from '@test/factories';
import { createFinalEvent } from '@test/voice/events';

import type { AppDriver } from '../support/AppDriver';
import {
  chooseAreaAndMood,
  createVoiceTest,
  openVoiceEntry,
  startConversation,
} from '../support/voice';

// A constant tone keeps the level meter still.
const test = createVoiceTest({ pauseMs: 0 });

const DIALOGUES = {
  en: {
    question:
      'You said the class feels too big. What is the smallest version that would still feel real?',
    answer: 'Maybe three friends in my garage, on a Saturday.',
    reply: 'That sounds like you. Who is the first person you would ask?',
    summary:
      'You named the fear behind the class: that nobody will come. One step is to ask three friends.',
  },
  es: {
    question:
      'Dices que la clase se te hace enorme. ¿Cuál sería la versión más pequeña que aún cuente?',
    answer: 'Quizá tres amigos en mi garaje, un sábado.',
    reply: 'Eso suena muy a ti. ¿A quién se lo dirías primero?',
    summary:
      'Le pusiste nombre al miedo detrás de la clase: que no vaya nadie. Un paso es invitar a tres amigos.',
  },
};

function setAppVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Takes the server's side of the socket, so that each state lasts until it is captured. */
async function startScriptedConversation(app: AppDriver) {
  const startedAt = Date.now();
  await app.page.clock.setFixedTime(startedAt);
  const connection = new Promise<WebSocketRoute>(
    (resolve) => void app.page.routeWebSocket(/\/ai\/voice/, resolve),
  );
  await app.openHome();
  await startConversation(app);
  const socket = await connection;

  function sendEvents(...events: ApiSchemas['VoiceServerEvent'][]) {
    events.forEach((event) => socket.send(JSON.stringify(event)));
  }
  const heartbeatTimer = setInterval(() => sendEvents({ type: 'heartbeat' }), 2000);
  app.page.on('close', () => clearInterval(heartbeatTimer));

  async function sendFirstExchange() {
    const { question, answer } = DIALOGUES[app.locale];
    sendEvents({ type: 'ready' }, createFinalEvent(0, 'coach', question), { type: 'listening' });
    sendEvents({ ...createFinalEvent(1, 'user', answer), type: 'partial' });
    await app.getText(app.t('voice.activity.listening')).waitFor();
    await app.page.clock.setFixedTime(startedAt + 252_000);
    await app.getText('04:12').waitFor();
  }

  return { socket, sendEvents, sendFirstExchange };
}

test('persona picker', async ({ app, app: { t } }) => {
  await app.openHome();
  await app.pressControl(t('home.talkToCoach'));
  await app.pressControl(/^Sol,/, 'radio');
  await app.pressControl(t('voice.picker.playSample', { name: 'Sol' }));
  await app.getControl(t('voice.picker.stopSample', { name: 'Sol' })).waitFor();
  await app.captureScreenshot('voice-picker');

  await app.setOffline(true);
  await app.captureScreenshot('voice-picker-offline');
  await app.setOffline(false);

  await app.pressControl(t('common.close'));
  await app.pressControl(t('settings.title'));
  await app.pressControl(`${t('voice.defaultCoach')}, Sol`);
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('voice-default-coach');
});

test('voice unavailable', async ({ app, app: { t }, page }) => {
  await page.route('**/ai/config', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), voiceAvailable: false } });
  });
  await app.openHome();
  await app.pressControl(t('home.talkToCoach'));
  await app.getText(t('voice.picker.unavailableTitle')).waitFor();
  await app.captureScreenshot('voice-picker-unavailable');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('microphone denied and coach turned off', async ({ app, app: { t } }) => {
    await app.openHome({ aiConsent: [{ id: 'current', granted: false, providerName: '' }] });
    await app.pressControl(t('home.talkToCoach'));
    await app.getControl(t('coach.turnOn')).waitFor();
    await app.captureScreenshot('voice-picker-consent');

    await app.pressControl(t('coach.turnOn'));
    await app.answerDialog(t('coach.agree'));
    await app.getControl(t('common.openSettings')).waitFor();
    await app.captureScreenshot('voice-picker-denied');
  });
});

test('conversation and saving', async ({ app, app: { t } }) => {
  const { answer, reply, summary } = DIALOGUES[app.locale];
  const { sendEvents, sendFirstExchange } = await startScriptedConversation(app);
  await app.captureScreenshot('voice-live-connecting');
  await sendFirstExchange();
  await app.captureScreenshot('voice-live-listening');
  sendEvents(createFinalEvent(1, 'user', answer), { type: 'thinking' });
  await app.captureScreenshot('voice-live-thinking');
  sendEvents({ type: 'speaking', turnIndex: 2 }, createFinalEvent(2, 'coach', reply));
  await app.captureScreenshot('voice-live-speaking');

  await app.pressControl(t('voice.controls.end'));
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('voice-save-pending');
  sendEvents({ type: 'summary', text: summary });
  await chooseAreaAndMood(app);
  await app.captureScreenshot('voice-save');

  await app.pressControl(t('voice.save.action'));
  await openVoiceEntry(app);
  await app.getText(t('voice.fullTranscript')).click();
  await app.captureScreenshot('voice-entry');
});

test('conversation notices', async ({ app, app: { t }, page }) => {
  const { question, summary } = DIALOGUES[app.locale];
  const { socket, sendEvents, sendFirstExchange } = await startScriptedConversation(app);
  await sendFirstExchange();
  sendEvents({ type: 'turn_failed' });
  await app.captureScreenshot('voice-notice-turn-failed');
  sendEvents({ type: 'blocked', crisis: false });
  await app.captureScreenshot('voice-notice-blocked');
  sendEvents({ type: 'blocked', crisis: true });
  await app.captureScreenshot('voice-notice-crisis');
  await app.pressControl(t('voice.controls.keepTalking'));

  sendEvents(
    { type: 'speaking', turnIndex: 2 },
    createFinalEvent(2, 'coach', `${summary} ${question}`),
    { type: 'listening' },
  );
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await app.captureScreenshot('voice-notice-paused');
  await app.pressControl(t('voice.controls.resume'));

  sendEvents({ type: 'time_warning', remainingMs: 120_000 });
  await app.pressControl(t('voice.controls.mute'));
  await app.captureScreenshot('voice-notice-muted-time-warning');

  await socket.close();
  await page.getByRole('dialog').waitFor();
  await app.captureScreenshot('voice-save-failed');
});

test('refused conversation', async ({ app, app: { t } }) => {
  const { sendEvents } = await startScriptedConversation(app);
  sendEvents({ type: 'error', code: 'ai_unavailable', message: '' });
  await app.getControl(t('common.retry')).waitFor();
  await app.captureScreenshot('voice-error');
});

test('unsaved conversation', async ({ app, app: { t } }) => {
  await app.openHome({ voiceSession: [createVoiceSession()] });
  await app.getText(t('voice.unsavedTitle')).waitFor();
  await app.captureScreenshot('voice-home-unsaved');
});
