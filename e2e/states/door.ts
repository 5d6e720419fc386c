import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import type { DoorFailure } from '@features/profiles/door/useDoorSubmission';
import { createConfig } from '@test/fixtures/createConfig';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';

import { launchIntoOverview } from '../flows/controller';
import { openDoorSheet, storeOtherProfiles, storeProfile, submitDoorName } from '../flows/profiles';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const CONTROLLERS = [FRONT_ENTRANCE, { ...LOADING_DOCK, name: 'hq-loading-dock' }];

async function launchWithProfile(app: AppDriver, settings = createProfileSettings()) {
  await launchIntoOverview(app, { controllers: CONTROLLERS });
  await storeProfile(app, settings);
  await app.getButton(app.t('profiles.door.open')).waitFor();
}

async function launchIntoSheet(app: AppDriver, settings = createProfileSettings()) {
  await launchWithProfile(app, settings);
  await openDoorSheet(app);
  await app.page.keyboard.insertText('Lobby east');
}

function createFailureState(
  name: string,
  failure: DoorFailure,
  arrangeFailure: Parameters<AppDriver['runInPage']>[0],
): ScreenState {
  return {
    name,
    async open(app) {
      await launchWithProfile(app);
      await app.runInPage(arrangeFailure);
      await submitDoorName(app, 'Lobby east');
      await app.getText(app.t(`profiles.door.failures.${failure}`)).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  { name: 'overview', open: launchWithProfile },
  {
    name: 'searching',
    async open(app) {
      await launchWithProfile(app);
      await app.runInPage(({ services }) => {
        services.discovery.probeEndpoint = () => new Promise(() => undefined);
      });
      await openDoorSheet(app);
    },
  },
  {
    name: 'proposed',
    async open(app) {
      await launchIntoSheet(app);
      await storeOtherProfiles(app);
      await app.getText(app.t('profiles.door.address.proposed')).waitFor();
    },
  },
  {
    name: 'choose-profile',
    async open(app) {
      await launchIntoSheet(app);
      await storeOtherProfiles(app);
      await app.pressButton(app.t('profiles.door.chooseProfile'));
      await app.getText('Warehouse').waitFor();
    },
  },
  {
    name: 'kept',
    async open(app) {
      const settings = createProfileSettings({ firstAddress: '10.20.4.40' });
      await launchIntoSheet(app, { ...settings, server: createConfig().server });
      await app.getText(app.t('profiles.door.address.kept')).waitFor();
    },
  },
  {
    name: 'not-probed',
    async open(app) {
      const range = { firstAddress: '192.168.100.200', lastAddress: '192.168.100.250' };
      await launchIntoSheet(app, createProfileSettings({ ...range, gateway: '192.168.100.1' }));
      await app.getText(app.t('profiles.door.address.notProbed')).waitFor();
    },
  },
  {
    name: 'range-full',
    async open(app) {
      const range = { firstAddress: '10.20.4.0', lastAddress: '10.20.4.1' };
      await launchIntoSheet(app, createProfileSettings(range));
      await app.getText(app.t('profiles.door.rangeFull.title')).waitFor();
    },
  },
  {
    name: 'dhcp',
    async open(app) {
      await launchIntoSheet(app, { ...createProfileSettings(), network: { mode: 'dhcp' } });
      await app.getText(app.t('profiles.door.address.dhcp')).waitFor();
    },
  },
  {
    name: 'duplicates',
    async open(app) {
      await launchIntoSheet(app);
      await app.getField(app.t('profiles.door.name')).fill('Loading dock');
      await app.getField(app.t('editors.fields.network.ip')).fill(LOADING_DOCK.ip);
      await app.getText(app.t('profiles.door.address.reserved')).waitFor();
    },
  },
  {
    name: 'errors',
    async open(app) {
      await launchWithProfile(app);
      await openDoorSheet(app);
      await app.getField(app.t('editors.fields.network.ip')).fill('10.20.4.255');
      await app.pressButton(app.t('profiles.door.submit'));
      await app.getText(app.t('profiles.door.nameRequired')).waitFor();
    },
  },
  {
    name: 'security-editor',
    async open(app) {
      await launchWithProfile(app);
      await submitDoorName(app, 'Lobby east');
      await app.pressButton(app.t('editors.fields.security.newPassword'));
      await app.getButton(app.t('editors.profilePassword.remove')).waitFor();
    },
  },
  createFailureState('unlock-canceled', 'canceled', ({ phone }) => phone.cancelNextPrompt()),
  createFailureState('no-screen-lock', 'noScreenLock', ({ phone }) => phone.setScreenLock('none')),
  createFailureState('invalidated', 'invalidated', ({ phone }) => phone.invalidateBiometrics()),
  createFailureState('clock-not-set', 'clockNotSet', ({ site }) => site.failNextCall('setClock')),
];
