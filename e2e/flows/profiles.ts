import { SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import type { ProfileSettings } from '@services/profiles/siteProfile';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';

import type { AppDriver } from '../harness/AppDriver';

/** Requires loaded stored data. */
export async function storeProfile(
  app: AppDriver,
  settings: ProfileSettings = createProfileSettings(),
  newPassword: string | null = SITE_PROFILE_PASSWORD,
) {
  await app.runInPage(({ services }, changes) => services.profiles.saveProfile(changes, ''), {
    profileId: null,
    settings,
    newPassword,
  });
}

/** Two profiles without a password: one on DHCP, and one with a long name. */
export async function storeOtherProfiles(app: AppDriver) {
  const settings = createProfileSettings({
    firstAddress: '192.168.100.200',
    lastAddress: '192.168.101.250',
    prefix: 23,
    gateway: '192.168.100.1',
  });
  await storeProfile(app, { ...settings, name: 'Regional hospital, outpatient wing' }, null);
  await storeProfile(app, { ...settings, name: 'Warehouse', network: { mode: 'dhcp' } }, null);
}

/** Starts on the overview. */
export async function openDoorSheet(app: AppDriver) {
  await app.pressButton(app.t('profiles.door.open'));
  await app.getField(app.t('profiles.door.name')).and(app.page.locator(':focus')).waitFor();
}

/** From the overview to Review, with the keyboard's Go key. */
export async function submitDoorName(app: AppDriver, doorName: string) {
  await openDoorSheet(app);
  await app.page.keyboard.insertText(doorName);
  await app.page.keyboard.press('Enter');
}

/** From Review to Discovery. */
export async function applyAndContinue(app: AppDriver) {
  await app.pressButton(app.t('review.apply'));
  await app.getHeading(app.t('apply.verified.title')).waitFor();
  await app.pressButton(app.t('apply.nextController'));
}
