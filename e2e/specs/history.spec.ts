import { expect } from '@playwright/test';

import { createDoorRecords } from '@test/fixtures/history';

import { launchWithHistory } from '../flows/history';
import { swipeRow } from '../flows/swipeRow';
import { test } from '../harness/fixtures';

test.describe('a history of 2,000 records', () => {
  test.beforeEach(({ app }) =>
    launchWithHistory(app, createDoorRecords(2000), { path: '/history' }),
  );

  test('unmounts the rows that have scrolled away', async ({ app, page }) => {
    await app.getButton('door-1980').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await app.getButton('door-1980').count()).toBe(0);
    }).toPass();

    await expect(app.getButton(/^door-/).last()).toBeAttached();
  });

  test('finds the oldest record by its MAC', async ({ app }) => {
    await app.getField(app.t('history.search')).fill('57:20:00:01');

    await expect(app.getText(/^door-/)).toHaveText(['door-1']);
  });

  test('closes a swiped row when a search replaces its record', async ({ app }) => {
    await swipeRow(app, 'door-2000');
    await app.getButton(app.t('common.delete')).waitFor();

    await app.getField(app.t('history.search')).fill('door-19');

    await expect(app.getButton(app.t('common.delete'))).toBeHidden();
  });

  test('deletes a record with a swipe', async ({ app }) => {
    await swipeRow(app, 'door-2000');
    await app.pressButton(app.t('common.delete'));
    await app.getHeading(app.t('history.record.deleteTitle')).waitFor();
    await app.pressButton(app.t('common.delete'));

    await expect(app.getText(/^door-/).first()).toHaveText('door-1999');
  });
});
