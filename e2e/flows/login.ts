import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';

import type { AppDriver } from '../harness/AppDriver';

function getControllerRow(app: AppDriver, controllerName: string) {
  return app.page.getByRole('button').filter({ has: app.getText(controllerName) });
}

/** Starts on Discovery. */
export async function openLogin(app: AppDriver, controllerName = FRONT_ENTRANCE.name) {
  await getControllerRow(app, controllerName).click();
  await app.getHeading(app.t('login.title')).waitFor();
}

/** Starts on Login. For a trusted controller this is the whole login. */
export async function submitLogin(app: AppDriver, password = TEST_LOGIN.password) {
  await app.getField(app.t('login.username')).fill(TEST_LOGIN.username);
  await app.getField(app.t('login.password')).fill(password);
  await app.pressButton(app.t('login.submit'));
}

export async function trustController(app: AppDriver) {
  await app.pressButton(app.t('login.firstContact.trust'));
}

/** A first login with a typed password, from Discovery to the overview. */
export async function logIn(app: AppDriver, controllerName = FRONT_ENTRANCE.name) {
  await openLogin(app, controllerName);
  await submitLogin(app);
  await trustController(app);
  await app.page.waitForURL('**/controller');
}

/** Requires a started app. */
export async function storeDefaultPassword(app: AppDriver, password = TEST_LOGIN.password) {
  await app.runInPage(
    ({ services }, credential) => services.defaultCredential.saveCredential(credential, ''),
    { ...TEST_LOGIN, password },
  );
}

/** Starts on Login. */
export async function submitStoredPassword(app: AppDriver) {
  await app.page.getByRole('switch', { name: app.t('login.useDefaultPassword') }).click();
  await app.pressButton(app.t('login.submit'));
}

/** A first login with the stored default password, from Discovery. */
export async function logInWithStoredPassword(app: AppDriver, controllerName: string) {
  await openLogin(app, controllerName);
  await submitStoredPassword(app);
  await trustController(app);
}
