import { toPasswordInputs } from '@controller/config/configInputs';
import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createFactoryControllers } from '@dev/simulator/defaultControllers';
import type { ProfileOnlyError } from '@services/profiles/parseProfileInputs';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createRunStart } from '@test/fixtures/history';

import { editSection, fillFields, launchIntoOverview, startApply } from '../flows/controller';
import { storeOtherProfiles, storeProfile } from '../flows/profiles';
import type { AppDriver } from '../harness/AppDriver';
import type { ScreenState } from '../harness/stateCatalog';

const PROFILE_NAME = createProfileSettings().name;
const PASSWORD_TEXTS = toPasswordInputs(NEW_PASSWORD);

/** Three verified runs that set the password of the only stored profile. */
async function storeProfileRuns(app: AppDriver) {
  const runs = createFactoryControllers(3).map(({ mac }) =>
    createRunStart({ identity: { ...createRunStart().identity, mac }, hasNewPassword: true }),
  );
  await app.runInPage(async ({ services: { profiles, history } }, runStarts) => {
    const [{ id, name, passwordReference }] = profiles.getSnapshot();
    const profile = { id, name, passwordId: passwordReference!.id };
    for (const runStart of runStarts) {
      const recordId = await history.recordRunStart({ ...runStart, profile });
      await history.recordRunOutcome(recordId, { status: 'verified' });
    }
  }, runs);
}

async function launchIntoList(app: AppDriver) {
  await app.launch({ path: '/profiles' });
  await app.getText(app.t('profiles.empty.title')).waitFor();
  await storeProfile(app);
  await storeProfileRuns(app);
  await storeOtherProfiles(app);
  await app.getButton('Warehouse').waitFor();
}

async function launchIntoDetail(app: AppDriver, profileName = PROFILE_NAME) {
  await launchIntoList(app);
  await app.pressButton(profileName);
  await app.getButton(app.t('profiles.detail.edit')).waitFor();
}

async function launchIntoNewForm(app: AppDriver) {
  await launchIntoList(app);
  await app.pressButton(app.t('profiles.add'));
  await app.getHeading(app.t('profiles.form.newTitle')).waitFor();
}

async function fillProfileField(app: AppDriver, field: ProfileOnlyError['field'], text: string) {
  await app.getField(app.t(`profiles.fields.${field}`)).fill(text);
}

/** Starts on the detail screen. */
async function invalidatePassword(app: AppDriver) {
  await app.runInPage(({ phone }) => phone.invalidateBiometrics());
  await app.pressButton(app.t('common.field.showPassword'));
  await app.getText(app.t('settings.defaultPassword.invalidated.title')).waitFor();
}

/** Starts on the detail screen. */
async function submitNewPassword(app: AppDriver) {
  await app.pressButton(app.t('profiles.detail.edit'));
  await fillFields(app, PASSWORD_TEXTS);
  await app.pressButton(app.t('common.save'));
}

async function waitForPasswordInUse(app: AppDriver) {
  await app.getText(app.t('profiles.password.inUse.title', { count: 3 })).waitFor();
}

export const states: ScreenState[] = [
  {
    name: 'empty',
    async open(app) {
      await app.launch({ path: '/profiles' });
      await app.getText(app.t('profiles.empty.title')).waitFor();
    },
  },
  { name: 'list', open: launchIntoList },
  { name: 'detail', open: launchIntoDetail },
  { name: 'detail-dhcp', open: (app) => launchIntoDetail(app, 'Warehouse') },
  {
    name: 'password-revealed',
    async open(app) {
      await launchIntoDetail(app);
      await app.pressButton(app.t('common.field.showPassword'));
      await app.getButton(app.t('common.field.hidePassword')).waitFor();
    },
  },
  {
    name: 'password-invalidated',
    async open(app) {
      await launchIntoDetail(app);
      await invalidatePassword(app);
    },
  },
  {
    name: 'password-reentry',
    async open(app) {
      await launchIntoDetail(app);
      await invalidatePassword(app);
      await submitNewPassword(app);
      await waitForPasswordInUse(app);
    },
  },
  {
    name: 'password-replace',
    async open(app) {
      await launchIntoDetail(app);
      await submitNewPassword(app);
      await waitForPasswordInUse(app);
    },
  },
  {
    name: 'password-delete',
    async open(app) {
      await launchIntoDetail(app);
      await app.pressButton(app.t('profiles.password.deletion.action'));
      await waitForPasswordInUse(app);
    },
  },
  {
    name: 'delete',
    async open(app) {
      await launchIntoDetail(app);
      await app.pressButton(app.t('profiles.deletion.action'));
      await waitForPasswordInUse(app);
    },
  },
  { name: 'form-new', open: launchIntoNewForm },
  {
    name: 'form-from-controller',
    async open(app) {
      await launchIntoOverview(app);
      await editSection(app, 'security', PASSWORD_TEXTS);
      await startApply(app);
      await app.pressButton(app.t('profiles.saveFromRun'));
      await app.getHeading(app.t('profiles.form.newTitle')).waitFor();
    },
  },
  {
    name: 'form-errors',
    async open(app) {
      await launchIntoNewForm(app);
      await fillProfileField(app, 'profile.name', PROFILE_NAME);
      await fillProfileField(app, 'profile.firstAddress', '10.20.4.60');
      await fillProfileField(app, 'profile.lastAddress', '10.20.5.99');
      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('profiles.form.errorCount', { count: 4 })).waitFor();
    },
  },
  {
    name: 'form-no-screen-lock',
    async open(app) {
      const beforeStart = () => app.runInPage(({ phone }) => phone.setScreenLock('none'));
      await app.launch({ path: '/profiles/new', beforeStart });
      await app
        .getText(app.t('settings.defaultPassword.noScreenLock.title'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-unlock-canceled',
    async open(app) {
      await launchIntoDetail(app, 'Warehouse');
      await app.runInPage(({ phone }) => phone.cancelNextPrompt());
      await submitNewPassword(app);
      await app.getText(app.t('settings.defaultPassword.saveErrors.canceled')).waitFor();
    },
  },
  {
    name: 'form-save-failed',
    async open(app) {
      await launchIntoDetail(app, 'Warehouse');
      await app.pressButton(app.t('profiles.detail.edit'));
      await app.runInPage(({ phone }) => phone.failNextOperation('storageWrite'));
      await app.pressButton(app.t('common.save'));
      await app.getText(app.t('settings.defaultPassword.saveErrors.failed')).waitFor();
    },
  },
  {
    name: 'form-discard',
    async open(app) {
      await launchIntoNewForm(app);
      await fillProfileField(app, 'profile.name', 'Depot');
      await app.pressButton(app.t('common.back'));
      await app.getHeading(app.t('common.discard.title')).waitFor();
    },
  },
];
