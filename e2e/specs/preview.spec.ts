import { expect } from '@playwright/test';

import { TEST_LOGIN } from '@dev/simulator/credentials';

import { test } from '../harness/fixtures';

test('the guide stays finished after a reload', async ({ app }) => {
  await app.launch({ preferences: { hasSeenGuide: false } });
  await app.pressButton('Next');
  await app.pressButton('Next');
  await app.pressButton('Start');
  await app.getHeading('Controllers').waitFor();

  await app.relaunch();

  await expect(app.getHeading('Controllers')).toBeVisible();
});

test('a swipe moves the guide to its next step', async ({ app, page }) => {
  await app.launch({ preferences: { hasSeenGuide: false } });

  await app.getHeading('Power on the controller').hover();
  await page.mouse.wheel(390, 0);

  await expect(app.getText('Step 2 of 3')).toBeVisible();
});

test('a phone-size window shows no panel', async ({ app, page }) => {
  await page.goto('/');
  await app.getButton('Next').waitFor();

  await expect(app.getText(TEST_LOGIN.password)).toHaveCount(0);
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('shows the test login', async ({ app, page }) => {
    await page.goto('/');

    await expect(app.getText(TEST_LOGIN.password)).toBeVisible();
  });

  test('has a switch that unplugs the cable', async ({ app, page }) => {
    await page.goto('/');

    await app.pressButton('Cable out');

    const link = await app.runInPage(({ services }) => services.wiredNetwork.getLink());
    expect(link).toEqual({ status: 'disconnected' });
  });
});
