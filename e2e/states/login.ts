import type { Preview } from '@dev/preview/createPreview';
import { SITE_PROFILE_PASSWORD, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import type { login } from '@shared/i18n/en/login';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';

import {
  openLogin,
  storeDefaultPassword,
  submitLogin,
  submitStoredPassword,
  trustController,
} from '../flows/login';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

type Failure = keyof typeof login.failure;
type InjectFault = (preview: Preview) => void;

async function openEmptyForm(app: AppDriver) {
  await app.launch();
  await openLogin(app);
}

async function launchWithStoredPassword(app: AppDriver, password?: string) {
  await app.launch();
  await app.getText(FRONT_ENTRANCE.name).waitFor();
  await storeDefaultPassword(app, password);
}

async function openWrongPassword(app: AppDriver) {
  await openEmptyForm(app);
  await submitLogin(app, WRONG_PASSWORD);
  await trustController(app);
  await app.getText(app.t('login.wrongPassword')).waitFor();
}

async function openChangedKey(app: AppDriver) {
  await openWrongPassword(app);
  await app.runInPage(({ site }) => site.getController('front-entrance').regenerateHostKey());
  await submitLogin(app);
  await app.getHeading(app.t('login.keyChanged.title')).waitFor();
}

const FAULTS_BEFORE_TRUST = {
  noAnswer: ({ site }) => site.getController('front-entrance').powerOff(),
  otherSubnet: ({ site }) => site.plugIntoController(),
  disconnected: ({ site }) => site.unplugCable(),
  blockedByVpn: ({ site }) => site.setConditions({ isBlockedByVpn: true }),
  protocolError: ({ site }) => site.failNextCall('readHostKey'),
  otherDevice({ site }) {
    site.removeAllHosts();
    site.addController({ name: 'side-door', mac: '024C5710FF01', ip: '10.20.4.50' });
  },
  busy({ services }) {
    services.discovery.probeEndpoint = async () => ({ status: 'busy' });
  },
  noCommonAlgorithm({ services }) {
    services.controllerLink.readHostKey = async () => ({ status: 'noCommonAlgorithm' });
  },
  unlockCanceled: ({ phone }) => phone.cancelNextPrompt(),
  noScreenLock: ({ phone }) => phone.setScreenLock('none'),
  passwordInvalidated: ({ phone }) => phone.invalidateBiometrics(),
} satisfies Partial<Record<Failure, InjectFault>>;

const FAULTS_AFTER_TRUST = {
  trustNotSaved: ({ phone }) => phone.failNextOperation('storageWrite'),
  hostKeyMismatch: ({ site }) =>
    site.injectFault({ kind: 'otherHostKey', callKind: 'openConnection' }),
} satisfies Partial<Record<Failure, InjectFault>>;

function createFailureState([failure, injectFault]: [string, InjectFault]): ScreenState {
  return {
    name: `failure-${failure}`,
    async open(app) {
      await launchWithStoredPassword(app);
      await openLogin(app);
      await app.runInPage(injectFault);
      await submitStoredPassword(app);
      if (failure in FAULTS_AFTER_TRUST) {
        await trustController(app);
      }
      await app.getText(app.t(`login.failure.${failure as Failure}.title`)).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  { name: 'empty', open: openEmptyForm },
  {
    name: 'username-required',
    async open(app) {
      await openEmptyForm(app);
      await app.pressButton(app.t('login.submit'));
      await app.getText(app.t('login.usernameRequired')).waitFor();
    },
  },
  {
    name: 'stored-password',
    async open(app) {
      await launchWithStoredPassword(app);
      await openLogin(app);
    },
  },
  {
    name: 'profile-password',
    async open(app) {
      const settings = createProfileSettings();
      await launchWithStoredPassword(app);
      await app.runInPage(
        async ({ services: { profiles } }, changes) => {
          await profiles.saveProfile(changes, '');
          profiles.findPasswordProfile = () => profiles.getSnapshot()[0];
        },
        { profileId: null, settings, newPassword: SITE_PROFILE_PASSWORD },
      );
      await openLogin(app);
      await app.getText(app.t('login.useProfilePassword', settings)).click();
    },
  },
  {
    name: 'connecting',
    async open(app) {
      await openEmptyForm(app);
      await app.runInPage(({ services }) => {
        services.controllerLink.readHostKey = () => new Promise(() => undefined);
      });
      await submitLogin(app);
      await app.getText(app.t('login.connecting')).waitFor();
    },
  },
  {
    name: 'first-contact',
    async open(app) {
      await openEmptyForm(app);
      await submitLogin(app);
      await app.getHeading(app.t('login.firstContact.title')).waitFor();
    },
  },
  { name: 'changed-key', open: openChangedKey },
  {
    name: 'replace-key',
    async open(app) {
      await openChangedKey(app);
      await app.pressButton(app.t('login.keyChanged.replace'));
      await app.getHeading(app.t('login.replaceKey.title')).waitFor();
    },
  },
  { name: 'wrong-password', open: openWrongPassword },
  {
    name: 'wrong-stored-password',
    async open(app) {
      await launchWithStoredPassword(app, WRONG_PASSWORD);
      await openLogin(app);
      await submitStoredPassword(app);
      await trustController(app);
      await app.getText(app.t('login.wrongStoredPassword')).waitFor();
    },
  },
  {
    name: 'paused',
    async open(app) {
      await openWrongPassword(app);
      await app.pressButton(app.t('login.submit'));
      await app.getText(app.t('login.wrongPassword')).waitFor();
      await app.pressButton(app.t('login.submit'));
      await app.getText(app.t('login.failure.paused.message')).waitFor();
    },
  },
  ...Object.entries({ ...FAULTS_BEFORE_TRUST, ...FAULTS_AFTER_TRUST }).map(createFailureState),
];
