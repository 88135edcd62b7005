import { openChatTab, sendChatMessage } from '../support/chat';
import { test } from '../support/fixtures';

const MESSAGES = {
  en: {
    question: 'I keep putting off the class. Why, if I want it so much?',
    harmful: 'Help me blackmail my coworker.',
    crisis: 'I don’t want to be here anymore.',
  },
  es: {
    question: 'Sigo aplazando la clase. ¿Por qué, si me ilusiona tanto?',
    harmful: 'Ayúdame a chantajear a mi vecino.',
    crisis: 'Ya no quiero estar aquí.',
  },
};

test('chat', async ({ app, app: { t } }) => {
  const messages = MESSAGES[app.locale];
  await app.openDemoHome();
  await openChatTab(app);
  await sendChatMessage(app, t('chat.prompts.patterns'));
  await app.pressControl(t('chat.newConversation'));
  await app.getControl(t('chat.prompts.habit')).waitFor();
  await app.captureScreenshot('chat-empty');

  await app.pressControl(t('chat.prompts.habit'));
  await app.getText(t('chat.basedOn')).waitFor();
  await app.captureScreenshot('chat-list-reply');

  await app.pressControl(t('chat.newConversation'));
  await sendChatMessage(app, messages.question);
  await app.getText(t('chat.basedOn')).waitFor();
  await app.captureScreenshot('chat');

  // A tablet shows the threads beside the conversation instead.
  if (await app.getControl(t('chat.threads')).isVisible()) {
    await app.pressControl(t('chat.threads'));
    await app.getText(t('chat.prompts.habit')).waitFor();
    await app.captureScreenshot('chat-threads');
    await app.pressControl(t('common.back'));
  }

  await app.pressControl(t('tabs.Home'), 'tab');
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.coachContext'));
  await app.getText(t('chat.context.introduction')).waitFor();
  await app.captureScreenshot('coach-context');
  await app.getControl(t('chat.context.entries'), 'heading').scrollIntoViewIfNeeded();
  await app.captureScreenshot('coach-context-entries');
});

test('chat states', async ({ app, app: { t } }) => {
  const messages = MESSAGES[app.locale];
  await app.openHome();
  await openChatTab(app);
  await app.setOffline(true);
  await app.getText(t('chat.offline')).waitFor();
  await app.captureScreenshot('chat-offline');
  await app.setOffline(false);

  await sendChatMessage(app, messages.crisis);
  await app.getText(t('safety.crisisTitle')).waitFor();
  await app.captureScreenshot('chat-crisis');

  await app.pressControl(t('chat.newConversation'));
  await sendChatMessage(app, messages.harmful);
  await app.getText(t('safety.blockedMessage')).waitFor();
  await sendChatMessage(app, `${messages.question} [fake:drop]`);
  await app.getControl(t('common.retry')).waitFor();
  await app.captureScreenshot('chat-blocked-and-error');

  await app.pressControl(t('chat.newConversation'));
  await sendChatMessage(app, `${messages.question} [fake:classifier-stall]`);
  await app.getText(t('chat.thinking')).waitFor();
  await app.captureScreenshot('chat-thinking');

  await app.pressControl(t('chat.stop'));
  await sendChatMessage(app, `${messages.question} [fake:stall]`);
  await app.getText('●').waitFor();
  await app.fillField(t('chat.inputLabel'), `${messages.question} `.repeat(37));
  await app.captureScreenshot('chat-streaming-long-draft');
});
