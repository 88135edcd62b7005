import type { RecordSet } from '../../dev/recordSet';
import type { AppDriver } from './AppDriver';

export async function openGoalsTab(app: AppDriver, records: RecordSet = {}) {
  await app.openHome(records);
  await app.pressControl(app.t('tabs.Goals'), 'tab');
}

export async function dragProgressToMaximum(app: AppDriver) {
  const slider = app.getControl(app.t('goals.progress'), 'slider');
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.dragTo(slider, { targetPosition: { x: width - 1, y: 20 } });
}
