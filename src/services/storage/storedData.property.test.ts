import fc from 'fast-check';

import { TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { launchServices } from '@test/fixtures/launchServices';
import { STORED_DATA_VERSION_1 } from '@test/fixtures/storedDataVersion1';
import { propertyOptions } from '@test/setup/propertyOptions';

function createDamagedTextArbitrary(validText) {
  const { data } = JSON.parse(validText);
  return fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
    fc.jsonValue().map((version) => JSON.stringify({ version, data })),
    fc
      .tuple(fc.constantFrom(...Object.keys(data)), fc.jsonValue())
      .map(([name, value]) => JSON.stringify({ version: 1, data: { ...data, [name]: value } })),
  );
}

const damagedEntryArbitrary = fc.oneof(
  ...Object.entries(STORED_DATA_VERSION_1).map(([key, validText]) =>
    fc.record({ key: fc.constant(key), text: createDamagedTextArbitrary(validText) }),
  ),
);

async function launchWithEntry({ key, text }) {
  const phone = createSimulatedPhone();
  Object.entries({ ...STORED_DATA_VERSION_1, [key]: text }).forEach((entry) =>
    phone.storedValues.set(...entry),
  );
  return { phone, services: await launchServices({ phone }) };
}

function writeToEveryKey({ preferences, trustedHosts, defaultCredential, profiles, history }) {
  const settings = createProfileSettings();
  return Promise.allSettled([
    preferences.updatePreferences({ theme: 'light' }),
    trustedHosts.forgetHost('024C5710A13F'),
    defaultCredential.saveCredential(TEST_LOGIN, 'Save'),
    profiles.saveProfile({ profileId: 'profile-1', settings, newPassword: null }, 'Save'),
    profiles.deleteProfile('profile-2'),
    history.recordRunOutcome('record-1', { status: 'failed' }),
    history.deleteRecord('record-2'),
  ]);
}

it('never overwrites a value that it reports as unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(damagedEntryArbitrary, async (entry) => {
      const { phone, services } = await launchWithEntry(entry);
      const unreadableStores = await services.storedData.loadStoredData();
      fc.pre(unreadableStores.length > 0);

      await writeToEveryKey(services);

      expect(phone.storedValues.get(entry.key)).toBe(entry.text);
    }),
    propertyOptions,
  );
});

it('launches with any stored text, and with no unreadable store after a reset', async () => {
  await fc.assert(
    fc.asyncProperty(damagedEntryArbitrary, async (entry) => {
      const { phone, services } = await launchWithEntry(entry);

      await services.storedData.resetUnreadableData();

      const { storedData } = await launchServices({ phone });
      expect(await storedData.loadStoredData()).toEqual([]);
    }),
    propertyOptions,
  );
});
