import { NEW_PASSWORD, SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createRunStart } from '@test/fixtures/history';
import { launchServices } from '@test/fixtures/launchServices';

const { identity } = createRunStart();
const MANUAL_PASSWORD_RUN = { hasNewPassword: true };

let phone;
let profiles;
let history;
let profileRun;

function saveProfile(profileId, newPassword) {
  return profiles.saveProfile(
    { profileId, settings: createProfileSettings(), newPassword },
    'Save',
  );
}

async function recordRun(overrides, outcome = { status: 'verified' }) {
  const recordId = await history.recordRunStart(createRunStart(overrides));
  await history.recordRunOutcome(recordId, outcome);
  return recordId;
}

function hasProfilePassword() {
  return profiles.findPasswordProfile(identity.mac)?.id === profileRun.profile.id;
}

beforeEach(async () => {
  phone = createSimulatedPhone();
  ({ profiles, history } = await launchServices({ phone }));
  await saveProfile(null, SITE_PROFILE_PASSWORD);
  const [{ id, name, passwordReference }] = profiles.getSnapshot();
  profileRun = { profile: { id, name, passwordId: passwordReference.id }, hasNewPassword: true };
});

describe('a controller without the profile password', () => {
  it.each([
    [{ status: 'verified' }, true],
    [{ status: 'notVerified' }, true],
    [{ status: 'failed' }, false],
    [{ status: 'failed', passwordState: 'new' }, true],
    [{ status: 'failed', passwordState: 'either' }, true],
  ])('after a profile run with the outcome %j has it: %s', async (outcome, expected) => {
    await recordRun(profileRun, outcome);

    expect(hasProfilePassword()).toBe(expected);
  });

  it('may have it after the app is killed during the run', async () => {
    await history.recordRunStart(createRunStart(profileRun));

    ({ profiles } = await launchServices({ phone }));

    expect(hasProfilePassword()).toBe(true);
  });

  it('has it when a failed run is verified later', async () => {
    const recordId = await recordRun(profileRun, { status: 'failed' });

    await history.recordRunOutcome(recordId, { status: 'verified' });

    expect(hasProfilePassword()).toBe(true);
  });

  it('has it when the profile was saved from its manual run', async () => {
    const recordId = await recordRun(MANUAL_PASSWORD_RUN);

    await history.linkRecordToProfile(recordId, profileRun.profile);

    expect(hasProfilePassword()).toBe(true);
  });
});

it('records the profile password of a controller that had it before its profile run', async () => {
  await recordRun({ ...profileRun, hasNewPassword: false });

  expect(hasProfilePassword()).toBe(true);
});

describe('a controller with the profile password', () => {
  beforeEach(() => recordRun(profileRun));

  it.each([
    ['the history is cleared', () => history.clearHistory()],
    ['a manual run without a password', () => recordRun({})],
    ['a failed password change', () => recordRun(MANUAL_PASSWORD_RUN, { status: 'failed' })],
    [
      'an unverified password change',
      () => recordRun(MANUAL_PASSWORD_RUN, { status: 'notVerified' }),
    ],
    ['a failed second profile run', () => recordRun(profileRun, { status: 'failed' })],
    ['an edit of the profile settings', () => saveProfile(profileRun.profile.id, null)],
  ])('still has it after %s', async (_title, runAction) => {
    await runAction();

    expect(hasProfilePassword()).toBe(true);
  });

  it.each([
    ['a verified manual password change', () => recordRun(MANUAL_PASSWORD_RUN)],
    ['the profile password is replaced', () => saveProfile(profileRun.profile.id, NEW_PASSWORD)],
    ['the profile password is deleted', () => profiles.deletePassword(profileRun.profile.id)],
  ])('no longer has it after %s', async (_title, runAction) => {
    await runAction();

    expect(hasProfilePassword()).toBe(false);
  });

  it('still has it after the invalidated password is entered again', async () => {
    phone.invalidateBiometrics();
    await profiles.readPassword(profileRun.profile.id, 'Unlock');

    await saveProfile(profileRun.profile.id, SITE_PROFILE_PASSWORD);

    expect(hasProfilePassword()).toBe(true);
  });

  it('is counted once, however many runs it had', async () => {
    await recordRun(profileRun, { status: 'notVerified' });
    await recordRun({ ...profileRun, identity: { ...identity, mac: '024C5710B207' } });

    expect(profiles.countControllersWithPassword(profileRun.profile.id)).toBe(2);
  });
});
