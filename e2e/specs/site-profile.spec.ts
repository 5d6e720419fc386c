import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { toPasswordInputs } from '@controller/config/configInputs';
import { NEW_PASSWORD, SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { createFactoryControllers } from '@dev/simulator/defaultControllers';

import { editSection, launchIntoOverview, startApply } from '../flows/controller';
import { logInWithStoredPassword, openLogin, storeDefaultPassword } from '../flows/login';
import { applyAndContinue, storeProfile, submitDoorName } from '../flows/profiles';
import type { AppDriver } from '../harness/AppDriver';
import { test } from '../harness/fixtures';

const CONTROLLER_COUNT = 40;
const TIMEOUT_PER_CONTROLLER_MS = 30_000;

/** Starts on Discovery. */
async function exportProfileRows(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton('Site profiles');
  await app.pressButton('Head office');
  const download = app.page.waitForEvent('download');
  await app.pressButton(/^Export history/);
  const text = await readFile(await (await download).path(), 'utf16le');
  return Papa.parse<Record<string, string>>(text, {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell.replace(/^="(.*)"$/, '$1'),
  }).data;
}

test('commissions 40 factory controllers from one profile', async ({ app }) => {
  test.setTimeout(CONTROLLER_COUNT * TIMEOUT_PER_CONTROLLER_MS);
  const controllers = createFactoryControllers(CONTROLLER_COUNT);
  const expectedDoors = controllers.map(({ mac }, index) => ({
    mac,
    hostname: `hq-door-${index + 1}`,
    ip: `10.20.4.${60 + index}`,
  }));
  await app.launch({
    site: { controllers, latencyMs: 0, activationDelayMs: 1, restartDelayMs: 0 },
  });
  await app.getHeading('Controllers').waitFor();
  await storeDefaultPassword(app);
  await storeProfile(app);

  for (const [index, { name }] of controllers.entries()) {
    await test.step(name, async () => {
      // The virtualized list does not mount all 40 rows.
      await app.page.getByRole('searchbox').fill(name);
      await logInWithStoredPassword(app, name);
      await submitDoorName(app, `Door ${index + 1}`);
      await applyAndContinue(app);
    });
  }

  await test.step('each controller has its own address and hostname', async () => {
    const doors = await app.runInPage(
      ({ site }, macs) =>
        macs.map((mac) => {
          const { activeConfig, address, password, clockOffsetMs } = site.getController(mac);
          const { hostname, mode } = activeConfig.network;
          const isClockSet = Math.abs(clockOffsetMs) < 60_000;
          return { mac, hostname, ip: address?.ip, mode, password, isClockSet };
        }),
      controllers.map(({ mac }) => mac),
    );
    const sharedValues = { mode: 'static', password: SITE_PROFILE_PASSWORD, isClockSet: true };
    expect(doors).toEqual(expectedDoors.map((door) => ({ ...door, ...sharedValues })));
  });

  await test.step('the export has a verified row for each', async () => {
    expect(await exportProfileRows(app)).toMatchObject(
      expectedDoors.map(({ hostname, ip }) => ({
        [app.t('history.columns.profile')]: 'Head office',
        [app.t('history.columns.hostname')]: hostname,
        [app.t('history.columns.newAddress')]: ip,
        [app.t('history.columns.status')]: 'Verified',
      })),
    );
  });
});

test('logs in with the password of a profile that was saved from the controller', async ({
  app,
}) => {
  await launchIntoOverview(app);
  await editSection(app, 'security', toPasswordInputs(NEW_PASSWORD));
  await startApply(app);
  await app.pressButton('Save as site profile');
  await app.getField('Profile name').fill('Head office');
  await app.pressButton('Save');
  await app.pressButton('Next controller');

  await openLogin(app);
  await app.page.getByRole('switch', { name: 'Use password of “Head office”' }).click();
  await app.pressButton('Log in');

  await expect(app.getText('Connected')).toBeVisible();
});
