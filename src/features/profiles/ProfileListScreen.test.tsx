import { screen } from 'expo-router/testing-library';

import { toPasswordInputs } from '@controller/config/configInputs';
import { NEW_PASSWORD, SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite } from '@dev/simulator/simulatedSite';
import { createRunStart } from '@test/fixtures/history';
import { launchServices } from '@test/fixtures/launchServices';
import { storeProfilePassword } from '@test/fixtures/storeProfilePassword';
import { advanceTime, renderApp } from '@test/screens/renderApp';
import { renderOverview } from '@test/screens/renderOverview';
import { fillFields, pressButtons } from '@test/screens/userActions';

const PASSWORD_IN_USE_TITLE = '1 controller has this profile’s password';
const REQUIRED_TEXTS = {
  'Profile name': ' Depot ',
  'First address': '10,20,4,060',
  'Last address': '10.20.4.99',
  'Server host': 'access.example',
  'Server port': '8443',
};

let phone;
let services;

beforeEach(async () => {
  phone = createSimulatedPhone();
  const site = createSimulatedSite({ latencyMs: 0, controllers: [FRONT_ENTRANCE] });
  services = await launchServices({ site, phone });
});

async function openFromList(...buttonNames) {
  await renderApp(services, { initialUrl: '/profiles' });
  await pressButtons(...buttonNames);
}

function fillPassword(password) {
  fillFields({ 'New password': password, 'Repeat new password': password });
}

async function readStoredPassword() {
  const [{ id }] = services.profiles.getSnapshot();
  return (await services.profiles.readPassword(id, '')).password;
}

describe('a new profile', () => {
  it('starts without errors', async () => {
    await openFromList('Add profile');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is listed with normalized values after Save', async () => {
    await openFromList('Add profile');
    fillFields(REQUIRED_TEXTS);

    await pressButtons('Save');

    expect(screen.getByRole('button', { name: 'Depot' })).toHaveAccessibilityValue({
      text: '10.20.4.60–99, access.example',
    });
  });

  it('counts the required fields on Save', async () => {
    await openFromList('Add profile', 'Save');

    expect(screen.getByText('Correct 5 fields to save.')).toBeOnTheScreen();
  });

  it.each([
    [/could not store it/, () => phone.failNextOperation('storageWrite')],
    [/Unlocking was canceled/, () => phone.cancelNextPrompt()],
    [/no screen lock/, () => phone.setScreenLock('none')],
  ])('keeps its input and shows %s', async (message, arrangeFailure) => {
    await openFromList('Add profile');
    fillFields(REQUIRED_TEXTS);
    fillPassword(NEW_PASSWORD);
    arrangeFailure();

    await pressButtons('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it('asks before it discards input', async () => {
    await openFromList('Add profile');
    fillFields({ 'Profile name': 'Depot' });

    await pressButtons('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('a profile whose password a controller has', () => {
  beforeEach(async () => {
    const profile = await storeProfilePassword(services);
    await services.history.recordRunStart(createRunStart({ profile, hasNewPassword: true }));
  });

  it('reveals the password', async () => {
    await openFromList('Head office', 'Show password');

    expect(screen.getByText(SITE_PROFILE_PASSWORD)).toBeOnTheScreen();
  });

  it('asks for the password again once the phone has erased it', async () => {
    phone.invalidateBiometrics();

    await openFromList('Head office', 'Show password');

    expect(screen.getByText('The stored password was erased')).toBeOnTheScreen();
  });

  it('shows an edited setting after Save', async () => {
    await openFromList('Head office', 'Edit profile');
    fillFields({ 'Server port': '9443' });

    await pressButtons('Save');

    expect(screen.getByLabelText('Server port, 9443')).toBeOnTheScreen();
  });

  it.each(['Delete password', 'Delete profile'])('counts the controller on %s', async (name) => {
    await openFromList('Head office', name);

    expect(screen.getByText(PASSWORD_IN_USE_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['Replace password', NEW_PASSWORD],
    ['Cancel', SITE_PROFILE_PASSWORD],
  ])(
    'has the expected password after "%s" in the confirmation',
    async (buttonName, expectedPassword) => {
      await openFromList('Head office', 'Edit profile');
      fillPassword(NEW_PASSWORD);

      await pressButtons('Save', buttonName);

      expect(await readStoredPassword()).toBe(expectedPassword);
    },
  );

  it('returns to the empty list after its deletion', async () => {
    await openFromList('Head office', 'Delete profile', 'Delete');
    await advanceTime(1000);

    expect(screen.getByText('No site profiles')).toBeOnTheScreen();
  });

  it('exports its history', async () => {
    await openFromList('Head office', /Export history/);

    expect(phone.sharedFiles).toMatchObject([{ fileName: expect.stringContaining('head-office') }]);
  });
});

describe('"Save as site profile"', () => {
  async function openFormAfterRun(password) {
    await renderOverview(services, {
      'server.port': '8443',
      ...toPasswordInputs(password),
    });
    await pressButtons('Review & apply', 'Write and activate');
    await advanceTime(10_000);
    await pressButtons('Save as site profile');
    fillFields({ 'Profile name': 'Depot' });
  }

  it('adds the run to the profile', async () => {
    await openFormAfterRun('');

    await pressButtons('Save');

    expect(services.history.getSnapshot()).toMatchObject([{ profile: { name: 'Depot' } }]);
  });

  it('does not take the login password of a run that set none', async () => {
    await openFormAfterRun('');

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('');
  });

  it('stores the password that the run set', async () => {
    await openFormAfterRun(NEW_PASSWORD);

    await pressButtons('Save');

    expect(await readStoredPassword()).toBe(NEW_PASSWORD);
  });

  it('assigns the password that the run set to the controller', async () => {
    await openFormAfterRun(NEW_PASSWORD);

    await pressButtons('Save');

    expect(services.profiles.findPasswordProfile(FRONT_ENTRANCE.mac)?.name).toBe('Depot');
  });

  it('does not assign a password that was changed in the form', async () => {
    await openFormAfterRun(NEW_PASSWORD);
    fillPassword(SITE_PROFILE_PASSWORD);

    await pressButtons('Save');

    expect(await readStoredPassword()).toBe(SITE_PROFILE_PASSWORD);
    expect(services.profiles.findPasswordProfile(FRONT_ENTRANCE.mac)).toBeNull();
  });
});
