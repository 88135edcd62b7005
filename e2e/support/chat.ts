import type { AppDriver } from './AppDriver';

export async function openChatTab(app: AppDriver) {
  await app.pressControl(app.t('tabs.Chat'), 'tab');
  await app.getControl(app.t('chat.inputLabel'), 'textbox').waitFor();
}

export async function sendChatMessage(app: AppDriver, text: string) {
  await app.fillField(app.t('chat.inputLabel'), text);
  await app.pressControl(app.t('chat.send'));
}
