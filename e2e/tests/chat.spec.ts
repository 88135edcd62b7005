import { randomUUID } from 'node:crypto';

import { createChatMessage, createChatThread, createEntry, createGoal } from '@test/factories';

import { AppDriver } from '../support/AppDriver';
import { openChatTab, sendChatMessage } from '../support/chat';
import { FAKE_MODEL_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function openLongThread(app: AppDriver, messageCount: number) {
  const thread = createChatThread();
  const chatMessage = Array.from({ length: messageCount }, (_, index) =>
    createChatMessage({
      threadId: thread.id,
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: `Message ${index}.`,
      createdAt: thread.createdAt + index,
    }),
  );
  await app.openHome({ chatThread: [thread], chatMessage });
  await openChatTab(app);
}

async function scrollUp(app: AppDriver, distance: number) {
  await app.page.mouse.move(195, 400);
  await app.page.mouse.wheel(0, -distance);
}

test('offline, Chat disables Send and a journal entry still saves', async ({ app }) => {
  await app.openHome();
  await app.setOffline(true);
  await openChatTab(app);
  await app.fillField('Message', 'Are you there?');
  await expect(app.getText(/Connect to chat/)).toBeVisible();
  await expect(app.getControl('Send')).toBeDisabled();

  await app.pressControl('Home', 'tab');
  await app.pressControl('New entry');
  await app.pressControl('Personal', 'radio');
  await app.pressControl('Calm', 'radio');
  await app.fillField(app.t('journal.editor.body'), 'Written above the clouds.');
  await app.pressControl('Save');
  await app.pressControl('Journal', 'tab');
  await expect(app.getText('Written above the clouds.')).toBeVisible();
});

test('with the language set to Spanish, the interface and the reply are Spanish', async ({
  app,
}) => {
  const spanishApp = new AppDriver(app.page, 'es');
  await app.openHome();
  await app.pressControl('Settings');
  await app.pressControl(/^Language/);
  await app.pressControl('Español', 'radio');
  await app.pressControl(spanishApp.t('common.back'));
  await expect(app.getControl('Inicio', 'tab')).toBeVisible();

  await openChatTab(spanishApp);
  await sendChatMessage(spanishApp, '¿Por dónde empiezo?');
  await expect(app.getText(/¿qué notarías primero\?$/)).toBeVisible();
});

test('a reply links to the entry and the goal that it drew on', async ({ app }) => {
  const entry = createEntry({
    title: 'First dovetail',
    body: 'I could show this to a class. No gaps at all.',
  });
  const goal = createGoal();
  await app.openHome({ entry: [entry], goal: [goal] });
  await openChatTab(app);
  await sendChatMessage(app, 'Why do I keep putting off the class?');
  await app.getControl('Copy reply').waitFor();
  await expect(app.getText(/\[[EG]/)).toHaveCount(0);

  await app.pressControl('First dovetail');
  await expect(app.getText(entry.body)).toBeVisible();
  await app.pressControl('Back');
  await app.pressControl(goal.title);
  await expect(app.getText(goal.achievable)).toBeVisible();
});

test('the model receives excerpts, and no hidden entry, id or date', async ({ app, request }) => {
  const excerpt = 'a'.repeat(500);
  const entry = createEntry({ body: `${excerpt}Past the excerpt` });
  const goal = createGoal();
  const message = `Hello ${randomUUID()}`;
  await app.openHome({
    entry: [entry, createEntry({ body: 'A private thought', hiddenFromCoach: true })],
    goal: [goal],
  });
  await openChatTab(app);
  await sendChatMessage(app, message);
  await app.getControl('Copy reply').waitFor();

  const modelRequests: unknown[] = await (await request.get(`${FAKE_MODEL_URL}/requests`)).json();
  const modelInput = modelRequests
    .map((modelRequest) => JSON.stringify(modelRequest))
    .filter((json) => json.includes(message))
    .join();
  const privateValues = [
    'Past the excerpt',
    'A private thought',
    entry.id,
    entry.entryDate.slice(0, 10),
    goal.id,
    app.subject,
  ];
  expect(modelInput).toContain(excerpt);
  expect(privateValues.filter((value) => modelInput.includes(value))).toEqual([]);
});

test('a restart during a reply keeps the message and offers Retry', async ({ app }) => {
  await app.openHome();
  await openChatTab(app);
  await sendChatMessage(app, 'Hello [fake:stall]');
  await app.getText(/you brought this here/).waitFor();

  await app.page.reload();
  await openChatTab(app);
  await expect(app.getText('Hello [fake:stall]')).toBeVisible();
  await expect(app.getControl('Retry')).toBeVisible();
});

test('a long thread follows a reply to its end', async ({ app }) => {
  await openLongThread(app, 1000);
  await expect(app.getText('Message 999.')).toBeInViewport();
  await sendChatMessage(app, 'Help me build a habit');
  await expect(app.getText(/two minutes to spare\?$/)).toBeInViewport();
  await expect(app.getControl('Try another reply')).toBeInViewport({ ratio: 0.9 });
});

test('scrolling up during a reply is respected', async ({ app }) => {
  await openLongThread(app, 40);
  await app.page.route('**/ai/chat', async (route) => {
    await app.getControl('Go to the latest message').waitFor();
    await route.continue();
  });
  await sendChatMessage(app, 'Help me build a habit');
  await expect(app.getText('Thinking…')).toBeInViewport();

  await scrollUp(app, 600);
  await app.getControl('Send').waitFor();
  await expect(app.getText('Help me build a habit')).not.toBeInViewport();

  await app.pressControl('Go to the latest message');
  await expect(app.getText(/two minutes to spare\?$/)).toBeInViewport();
});

test('scrolling up loads earlier messages', async ({ app }) => {
  await openLongThread(app, 120);
  await expect(async () => {
    await scrollUp(app, 5000);
    await expect(app.getText('Message 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('Send stays reachable with eight lines in a window shortened by the keyboard', async ({
  app,
}) => {
  await app.openHome();
  await openChatTab(app);
  await app.page.setViewportSize({ width: 320, height: 340 });

  await app.fillField(app.t('chat.inputLabel'), 'A line of text\n'.repeat(8));

  await expect(app.getControl(app.t('chat.send'))).toBeInViewport({ ratio: 1 });
});
