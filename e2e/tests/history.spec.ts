import dayjs from 'dayjs';

import { toEntryDate } from '@/domain/dates';
import { createEntry } from '@test/factories';

import { expect, test } from '../support/fixtures';

test('a tap in the middle of the timeline opens the day in the middle of the period', async ({
  app,
}) => {
  const entries = [0, 1, 15].map((dayCount) =>
    createEntry({
      title: `${dayCount} days ago`,
      entryDate: toEntryDate(dayjs().subtract(dayCount, 'day')),
    }),
  );
  await app.openHome({ entry: entries });
  await app.pressControl('Journal', 'tab');
  await app.pressControl('Emotional history');

  await app.pressControl(/^Mood timeline/, 'img');

  await expect(app.getText(/days ago/)).toHaveText(['15 days ago']);
});
