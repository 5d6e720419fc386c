import { NEW_PASSWORD, SITE_PROFILE_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createHistoryRecord } from '@test/fixtures/history';
import { launchServices } from '@test/fixtures/launchServices';
import { storeProfilePassword } from '@test/fixtures/storeProfilePassword';

import type { HistoryRecord } from './historyRecord';
import { identifyLoginPassword } from './identifyLoginPassword';

async function createFixture(overrides: Partial<HistoryRecord> = {}) {
  const phone = createSimulatedPhone();
  const services = await launchServices({ phone });
  const { id: profileId, passwordId } = await storeProfilePassword(services);
  const record = createHistoryRecord({
    hasNewPassword: true,
    profilePasswordId: passwordId,
    ...overrides,
  });
  const identifyPassword = (password: string) =>
    identifyLoginPassword(services.profiles, { record, password, promptMessage: '' });
  return { phone, profiles: services.profiles, profileId, identifyPassword };
}

it.each([
  ['the profile password', SITE_PROFILE_PASSWORD, 'new'],
  ['another password', TEST_LOGIN.password, 'old'],
])('identifies %s', async (_description, password, expected) => {
  const { identifyPassword } = await createFixture();

  expect(await identifyPassword(password)).toBe(expected);
});

it('cannot identify the password of a run that used no profile password', async () => {
  const { identifyPassword } = await createFixture({ profilePasswordId: null });

  expect(await identifyPassword(SITE_PROFILE_PASSWORD)).toBe('either');
});

it('cannot identify the password when the prompt is canceled', async () => {
  const { phone, identifyPassword } = await createFixture();
  phone.cancelNextPrompt();

  expect(await identifyPassword(SITE_PROFILE_PASSWORD)).toBe('either');
});

it('does not compare with a profile password that was replaced after the run', async () => {
  const { profiles, profileId, identifyPassword } = await createFixture();
  await profiles.saveProfile(
    { profileId, settings: createProfileSettings(), newPassword: NEW_PASSWORD },
    '',
  );

  expect(await identifyPassword(NEW_PASSWORD)).toBe('either');
});
