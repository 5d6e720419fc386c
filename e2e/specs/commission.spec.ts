import { expect } from '@playwright/test';

import { editSection, launchIntoOverview, startApply } from '../flows/controller';
import { logIn } from '../flows/login';
import { test } from '../harness/fixtures';

test('commissions a controller, from Discovery to its new address', async ({ app }) => {
  await app.launch();
  await logIn(app, 'front-entrance');

  await test.step('set the clock', async () => {
    await expect(app.getText('Clock is 8 minutes behind')).toBeVisible();
    await app.pressButton('Set to phone time');
    await expect(app.getText('In sync')).toBeVisible();
  });

  await test.step('change the address', async () => {
    await editSection(app, 'network', { 'network.ip': '10.20.4.60' });
    await startApply(app);
    await expect(app.getHeading('Controller configured')).toBeVisible();
    await app.pressButton('Back to overview');
  });

  await expect(app.getText('10.20.4.60/24')).toBeVisible();
  await expect(app.getText('Connected')).toBeVisible();
  const controller = await app.runInPage(({ site }) => {
    const { address, clockOffsetMs } = site.getController('front-entrance');
    return { ip: address?.ip, driftMs: Math.abs(clockOffsetMs) };
  });
  expect(controller.ip).toBe('10.20.4.60');
  expect(controller.driftMs).toBeLessThan(2000);
});

test('"Next controller" closes the connection and returns to Discovery', async ({ app }) => {
  await launchIntoOverview(app);
  await editSection(app, 'server', { 'server.port': '8443' });
  await startApply(app);

  await app.pressButton('Next controller');

  await expect(app.getHeading('Controllers')).toBeVisible();
  await expect
    .poll(() => app.runInPage(({ site }) => site.countOpenResources().sshConnectionCount))
    .toBe(0);
});
