import { NEW_PASSWORD, SITE_PROFILE_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { launchServices } from '@test/fixtures/launchServices';

const PROMPT = 'Unlock';
const SETTINGS = createProfileSettings();
const RENAMED_SETTINGS = { ...SETTINGS, name: 'Annex' };

let phone;
let profiles;
let defaultCredential;
let profileId;

beforeEach(async () => {
  phone = createSimulatedPhone();
  ({ profiles, defaultCredential } = await launchServices({ phone }));
  const changes = { profileId: null, settings: SETTINGS, newPassword: SITE_PROFILE_PASSWORD };
  ({ profileId } = await profiles.saveProfile(changes, PROMPT));
});

it('lists the profiles by name after a relaunch', async () => {
  await profiles.saveProfile(
    { profileId: null, settings: RENAMED_SETTINGS, newPassword: null },
    PROMPT,
  );

  const relaunched = await launchServices({ phone });

  expect(relaunched.profiles.getSnapshot()).toMatchObject([RENAMED_SETTINGS, SETTINGS]);
});

it('writes no password to the key-value storage', () => {
  expect([...phone.storedValues].join()).not.toContain(SITE_PROFILE_PASSWORD);
});

it('keeps a profile password and the default password apart when both are saved at once', async () => {
  await Promise.all([
    profiles.saveProfile({ profileId, settings: SETTINGS, newPassword: NEW_PASSWORD }, PROMPT),
    defaultCredential.saveCredential(TEST_LOGIN, PROMPT),
  ]);

  const results = [
    await profiles.readPassword(profileId, PROMPT),
    await defaultCredential.readPassword(PROMPT),
  ];
  expect(results).toMatchObject([{ password: NEW_PASSWORD }, { password: TEST_LOGIN.password }]);
});

it('saves no setting when the prompt for a new password is canceled', async () => {
  const changes = { profileId, settings: RENAMED_SETTINGS, newPassword: NEW_PASSWORD };
  phone.cancelNextPrompt();

  const result = await profiles.saveProfile(changes, PROMPT);

  expect(result).toEqual({ status: 'canceled' });
  expect(profiles.getSnapshot()).toMatchObject([SETTINGS]);
});

it.each(['deleteProfile', 'deletePassword'])('empties the keystore on %s', async (methodName) => {
  await profiles[methodName](profileId);

  expect(phone.secrets.size).toBe(0);
});

it('keeps the settings when the password is deleted', async () => {
  await profiles.deletePassword(profileId);

  expect(profiles.getSnapshot()).toEqual([{ ...SETTINGS, id: profileId, passwordReference: null }]);
});
