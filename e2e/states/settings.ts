import { createHash } from 'node:crypto';

import { NEW_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { DEFAULT_CONTROLLERS, FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';

import { storeDefaultPassword } from '../flows/login';
import { swipeRow } from '../flows/swipeRow';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const TRUSTED_HOSTS = DEFAULT_CONTROLLERS.slice(0, 4).map(({ mac, name, ip }) => ({
  mac,
  name,
  ip: ip!,
  username: TEST_LOGIN.username,
  hostKeyType: 'ssh-ed25519',
  fingerprintSha256: `SHA256:${createHash('sha256').update(mac).digest('base64').slice(0, -1)}`,
}));

async function openSettings(app: AppDriver) {
  await app.launch({ path: '/settings' });
  await app.getHeading(app.t('settings.title')).waitFor();
}

async function openFilledSettings(app: AppDriver) {
  await openSettings(app);
  await storeDefaultPassword(app);
  await app.runInPage(async ({ services }, hosts) => {
    for (const host of hosts) {
      await services.trustedHosts.trustHost(host);
      await services.trustedHosts.recordLogin(host);
    }
  }, TRUSTED_HOSTS);
}

async function openStoredPassword(app: AppDriver) {
  await openFilledSettings(app);
  await app.pressButton(app.t('settings.defaultPassword.title'));
  await app.getText(app.t('settings.defaultPassword.stored.title')).waitFor();
}

async function openReplacement(app: AppDriver) {
  await openStoredPassword(app);
  await app.pressButton(app.t('settings.defaultPassword.replace'));
  await app.getField(app.t('settings.defaultPassword.password')).fill(NEW_PASSWORD);
}

async function openWithoutScreenLock(app: AppDriver) {
  await app.runInPage(({ phone }) => phone.setScreenLock('none'));
  await app.pressButton(app.t('settings.defaultPassword.title'));
  await app.getText(app.t('settings.defaultPassword.noScreenLock.title')).waitFor();
}

async function openTrustedList(app: AppDriver) {
  await openFilledSettings(app);
  await app.pressButton(app.t('settings.trusted.title'));
  await app.getButton(FRONT_ENTRANCE.name).waitFor();
}

async function openTrustedHost(app: AppDriver) {
  await openTrustedList(app);
  await app.pressButton(FRONT_ENTRANCE.name);
  await app.getHeading(FRONT_ENTRANCE.name).waitFor();
}

async function openPath(app: AppDriver, path: string, heading: string) {
  await app.launch({ path: `/settings/${path}` });
  await app.getHeading(heading).waitFor();
}

export const states: ScreenState[] = [
  { name: 'root', open: openFilledSettings },
  {
    name: 'password-none',
    open: (app) => openPath(app, 'default-password', app.t('settings.defaultPassword.none.title')),
  },
  {
    name: 'password-incomplete',
    async open(app) {
      await app.launch({ path: '/settings/default-password/edit' });
      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('settings.defaultPassword.passwordRequired')).waitFor();
    },
  },
  { name: 'password-stored', open: openStoredPassword },
  {
    name: 'password-revealed',
    async open(app) {
      await openStoredPassword(app);
      await app.pressButton(app.t('common.field.showPassword'));
      await app.getText(TEST_LOGIN.password).waitFor();
    },
  },
  { name: 'password-replace', open: openReplacement },
  {
    name: 'password-save-failed',
    async open(app) {
      await openReplacement(app);
      await app.runInPage(({ phone }) => phone.failNextOperation('keystoreWrite'));
      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('settings.defaultPassword.notSaved')).waitFor();
    },
  },
  {
    name: 'password-discard',
    async open(app) {
      await openReplacement(app);
      await app.pressButton(app.t('common.back'));
      await app.getHeading(app.t('common.discard.title')).waitFor();
    },
  },
  {
    name: 'password-username',
    async open(app) {
      await openStoredPassword(app);
      await app.pressButton(app.t('settings.defaultPassword.username'));
      await app.getButton(app.t('common.save')).waitFor();
    },
  },
  {
    name: 'password-delete',
    async open(app) {
      await openStoredPassword(app);
      await app.pressButton(app.t('common.delete'));
      await app.getHeading(app.t('settings.defaultPassword.deleteTitle')).waitFor();
    },
  },
  {
    name: 'password-invalidated',
    async open(app) {
      await openStoredPassword(app);
      await app.runInPage(({ phone }) => phone.invalidateBiometrics());
      await app.pressButton(app.t('common.field.showPassword'));
      await app.getText(app.t('settings.defaultPassword.invalidated.title')).waitFor();
    },
  },
  {
    name: 'password-no-screen-lock',
    async open(app) {
      await openSettings(app);
      await openWithoutScreenLock(app);
    },
  },
  {
    name: 'password-screen-lock-removed',
    async open(app) {
      await openFilledSettings(app);
      await openWithoutScreenLock(app);
    },
  },
  {
    name: 'trusted-empty',
    open: (app) => openPath(app, 'trusted-controllers', app.t('settings.trusted.empty.title')),
  },
  { name: 'trusted-list', open: openTrustedList },
  {
    name: 'trusted-no-match',
    async open(app) {
      await openTrustedList(app);
      await app.getField(app.t('discovery.search')).fill('kitchen');
      await app.getHeading(app.t('discovery.noMatch.title')).waitFor();
    },
  },
  {
    name: 'trusted-swipe',
    async open(app) {
      await openTrustedList(app);
      await swipeRow(app, FRONT_ENTRANCE.name);
      await app.getButton(app.t('settings.trusted.forget')).waitFor();
    },
  },
  { name: 'trusted-detail', open: openTrustedHost },
  {
    name: 'trusted-forget',
    async open(app) {
      await openTrustedHost(app);
      await app.pressButton(app.t('settings.trusted.forgetController'));
      await app.getHeading(app.t('settings.trusted.forgetTitle')).waitFor();
    },
  },
  { name: 'about', open: (app) => openPath(app, 'about', app.t('settings.about.title')) },
  { name: 'licenses', open: (app) => openPath(app, 'licenses', app.t('settings.licenses.title')) },
  { name: 'license-text', open: (app) => openPath(app, 'licenses/text?name=Citadel', 'Citadel') },
];
