import type { AppDriver } from './AppDriver';

export const SMALL_PHOTO = 'gps-800x600.jpg';

/** Fills the open editor with a calm family entry. */
export async function fillEntry(app: AppDriver, body: string) {
  await app.pressControl(app.t('moods.calm'), 'radio');
  await app.pressControl(app.t('areas.family'), 'radio');
  await app.fillField(app.t('journal.editor.body'), body);
}

/** `fileNames` are relative to e2e/fixtures. */
export async function attachPhotos(app: AppDriver, fileNames: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(app.t('journal.photos.library'));
  await (await fileChooser).setFiles(fileNames.map((name) => `e2e/fixtures/${name}`));
}

/** Drags one finger leftward across the window, `y` points below its top. */
export async function swipeLeft({ page }: AppDriver, y: number) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove', x: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  await dispatchTouch('touchStart', 290);
  for (let x = 270; x >= 30; x -= 20) await dispatchTouch('touchMove', x);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
