import { SITE_PROFILE_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { launchServices } from '@test/fixtures/launchServices';
import { STORED_DATA_VERSION_1 } from '@test/fixtures/storedDataVersion1';

function createVersion1Phone(overrides = {}) {
  const phone = createSimulatedPhone();
  Object.entries({ ...STORED_DATA_VERSION_1, ...overrides }).forEach(([key, text]) =>
    phone.storedValues.set(key, text),
  );
  phone.secrets.set('passwordSlotCount', { secret: '2', requiresBiometrics: false });
  phone.secrets.set('password.0', { secret: TEST_LOGIN.password, requiresBiometrics: false });
  phone.secrets.set('password.1', { secret: SITE_PROFILE_PASSWORD, requiresBiometrics: true });
  return phone;
}

describe('a fresh install', () => {
  it('has no unreadable store', async () => {
    const { storedData } = await launchServices();

    expect(await storedData.loadStoredData()).toEqual([]);
  });

  it.each([
    ['trustedHosts', []],
    ['defaultCredential', null],
    ['profiles', []],
    ['history', []],
  ])('has nothing in %s', async (storeName, expected) => {
    const services = await launchServices();

    expect(services[storeName].getSnapshot()).toEqual(expected);
  });
});

describe('data of version 1', () => {
  let services;

  beforeEach(async () => {
    services = await launchServices({ phone: createVersion1Phone() });
  });

  it('has no unreadable store', async () => {
    expect(await services.storedData.loadStoredData()).toEqual([]);
  });

  it('gives the preferences', () => {
    expect(services.preferences.getSnapshot()).toMatchObject({
      language: 'nl',
      theme: 'dark',
      isDiagnosticsEnabled: false,
      hasSeenGuide: true,
    });
  });

  it('gives the trusted host key', () => {
    expect(services.trustedHosts.findTrustedHost('024C5710A13F')).toMatchObject({
      hostKeyType: 'ssh-ed25519',
      fingerprintSha256: 'SHA256:47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU',
    });
  });

  it('gives the default password', async () => {
    const result = await services.defaultCredential.readPassword('Unlock');

    expect(result).toEqual({ status: 'unlocked', password: TEST_LOGIN.password });
  });

  it('gives the profiles', () => {
    expect(services.profiles.getSnapshot()).toMatchObject([
      createProfileSettings(),
      { name: 'Warehouse', network: { mode: 'dhcp' } },
    ]);
  });

  it('gives the profile password of a controller', async () => {
    const profile = services.profiles.findPasswordProfile('024C5710A13F');

    const result = await services.profiles.readPassword(profile.id, 'Unlock');

    expect(result).toEqual({ status: 'unlocked', password: SITE_PROFILE_PASSWORD });
  });

  it('gives the history', () => {
    expect(services.history.getSnapshot()).toMatchObject([
      { id: 'record-2', status: 'notVerified', isInterrupted: true, newAddress: null },
      { id: 'record-1', status: 'verified', isInterrupted: false, newAddress: '10.20.4.60' },
    ]);
  });
});

describe.each([
  ['preferences', 'preferences'],
  ['trustedHost.024C5710A13F', 'trustedHosts'],
  ['defaultCredential', 'defaultCredential'],
  ['profile.profile-1', 'profiles'],
  ['passwordAssignment.record-1', 'passwordAssignments'],
  ['history.record-1', 'history'],
])('a corrupt value at key %s', (corruptKey, storeName) => {
  let phone;
  let storedData;

  beforeEach(async () => {
    phone = createVersion1Phone({ [corruptKey]: 'corrupt' });
    ({ storedData } = await launchServices({ phone }));
  });

  it('is reported under the name of its store', async () => {
    expect(await storedData.loadStoredData()).toEqual([storeName]);
  });

  it('causes no password to be deleted at launch', () => {
    expect(phone.secrets).toEqual(createVersion1Phone().secrets);
  });

  it('is the only value that a reset removes', async () => {
    await storedData.resetUnreadableData();

    expect(Object.fromEntries(phone.storedValues)).toEqual({
      ...STORED_DATA_VERSION_1,
      [corruptKey]: undefined,
    });
  });
});

it('deletes the password of a profile that a reset removes', async () => {
  const phone = createVersion1Phone({ 'profile.profile-1': 'corrupt' });
  const { storedData } = await launchServices({ phone });

  await storedData.resetUnreadableData();

  expect([...phone.secrets.keys()]).toEqual(['passwordSlotCount', 'password.0']);
});

it('deletes the default and profile passwords that an earlier install left', async () => {
  const phone = createVersion1Phone();
  phone.storedValues.clear();

  await launchServices({ phone });

  expect(phone.secrets.size).toBe(0);
});

it('shows no prompt at launch', async () => {
  const phone = createVersion1Phone();

  await launchServices({ phone });

  expect(phone.promptCount).toBe(0);
});
