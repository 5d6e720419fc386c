import { fireEvent, screen } from 'expo-router/testing-library';

import { SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { configDraftAtom, parsedDraftAtom } from '@state/configDraft';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { createConfig } from '@test/fixtures/createConfig';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';
import { createRunStart } from '@test/fixtures/history';
import { advanceTime } from '@test/screens/renderApp';
import { renderOverview } from '@test/screens/renderOverview';
import { doublePressButton, pressButtons, typeText } from '@test/screens/userActions';

const CLOCK_OFFSET_MS = -8 * 60_000;
const PROBE_DELAY_MS = 800;
const WAREHOUSE = { ...createProfileSettings(), name: 'Warehouse', network: { mode: 'dhcp' } };

let phone;
let controller;
let services;
let store;

beforeEach(async () => {
  phone = createSimulatedPhone();
  controller = createFakeController({ clockOffsetMs: CLOCK_OFFSET_MS });
  services = await launchFakeServices({ phone, controllers: [controller] });
});

async function storeProfile(
  settings = createProfileSettings(),
  newPassword = SITE_PROFILE_PASSWORD,
) {
  const result = await services.profiles.saveProfile(
    { profileId: null, settings, newPassword },
    '',
  );
  phone.promptCount = 0;
  return { id: result.profileId, name: settings.name, passwordId: null };
}

/** Another controller got 10.20.4.60 and the hostname `hq-lobby`. */
function recordOtherController(profile = null) {
  return services.history.recordRunStart(
    createRunStart({
      identity: { ...controller.identity, mac: LOADING_DOCK.mac },
      targetConfig: createConfig({ network: { ip: '10.20.4.60', hostname: 'hq-lobby' } }),
      profile,
    }),
  );
}

async function openSheet() {
  store = await renderOverview(services);
  await pressButtons('Use profile');
  typeText('Door name', 'Lobby');
}

async function openSheetDuringProbe() {
  let resolveProbe;
  services.discovery.queueReply(
    'probeEndpoint',
    new Promise((resolve) => (resolveProbe = resolve)),
  );
  await openSheet();
  setTimeout(() => resolveProbe({ status: 'noAnswer' }), PROBE_DELAY_MS);
}

function getTargetConfig() {
  return store.get(parsedDraftAtom).targetConfig;
}

it('is not offered without a profile', async () => {
  await renderOverview(services);

  expect(screen.queryByRole('button', { name: 'Use profile' })).not.toBeOnTheScreen();
});

it('says when the range is full', async () => {
  await storeProfile(createProfileSettings({ lastAddress: '10.20.4.60' }));
  await recordOtherController();

  await openSheet();

  expect(screen.getByText('The address range is full')).toBeOnTheScreen();
});

describe('with a profile', () => {
  beforeEach(() => storeProfile());

  it('opens Review with the settings as pending edits', async () => {
    await openSheet();

    await pressButtons('Continue to review');

    expect(screen).toHavePathname('/controller/review');
    expect(getTargetConfig()).toMatchObject({
      network: { ip: '10.20.4.60', hostname: 'hq-lobby' },
      server: createProfileSettings().server,
      security: { newPassword: SITE_PROFILE_PASSWORD },
    });
  });

  it('prompts once for a double tap', async () => {
    await openSheet();

    await doublePressButton('Continue to review');

    expect(phone.promptCount).toBe(1);
  });

  it('takes a typed address over the proposal', async () => {
    await openSheet();
    typeText('IP address', '10,20,4,077');

    await pressButtons('Continue to review');

    expect(getTargetConfig().network.ip).toBe('10.20.4.77');
  });

  it('refuses a door name without a letter or digit', async () => {
    await openSheet();
    typeText('Door name', ' - ');

    await pressButtons('Continue to review');

    expect(screen.getByText('Enter a name with a letter or a digit')).toBeOnTheScreen();
  });

  it('warns about a hostname that another controller has', async () => {
    await recordOtherController();

    await openSheet();

    expect(screen.getByText(/02:4C:57:10:B2:07 already has this hostname/)).toBeOnTheScreen();
  });

  it('keeps the door name when the sheet is closed', async () => {
    await openSheet();
    await pressButtons('Close');
    await advanceTime(1000);

    await pressButtons('Use profile');

    expect(screen.getByLabelText('Door name')).toHaveDisplayValue('Lobby');
  });

  it('waits for a running address search', async () => {
    await openSheetDuringProbe();

    await pressButtons('Continue to review');
    await advanceTime(PROBE_DELAY_MS);

    expect(getTargetConfig().network.ip).toBe('10.20.4.60');
  });

  it('neither prompts nor edits when the search ends after Close', async () => {
    await openSheetDuringProbe();

    await pressButtons('Continue to review', 'Close');
    await advanceTime(PROBE_DELAY_MS);

    expect(phone.promptCount).toBe(0);
    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('sets a wrong clock', async () => {
    await openSheet();

    await pressButtons('Continue to review');

    expect(controller.clockOffsetMs).toBe(0);
  });

  it('leaves the clock when its checkbox is cleared', async () => {
    await openSheet();
    fireEvent.press(screen.getByRole('checkbox'));

    await pressButtons('Continue to review');

    expect(controller.clockOffsetMs).toBe(CLOCK_OFFSET_MS);
  });

  it('stays open when the clock cannot be set', async () => {
    await openSheet();
    services.controllerLink.queueReply('setClock', { status: 'commandFailed' });

    await pressButtons('Continue to review');

    expect(screen.getByText(/clear the checkbox to go on/)).toBeOnTheScreen();
  });

  it.each([
    ['Stored password not unlocked', () => phone.cancelNextPrompt()],
    ['The stored password was erased', () => phone.invalidateBiometrics()],
    ['This phone has no screen lock', () => phone.setScreenLock('none')],
  ])('shows "%s" and edits nothing', async (title, arrangeFailure) => {
    await openSheet();
    arrangeFailure();

    await pressButtons('Continue to review');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(store.get(configDraftAtom)).toEqual({});
  });

  it('can skip a password that was not unlocked', async () => {
    await openSheet();
    phone.cancelNextPrompt();

    await pressButtons('Continue to review', 'Skip the new password');

    expect(getTargetConfig()).toMatchObject({
      network: { hostname: 'hq-lobby' },
      security: { newPassword: null },
    });
  });

  it('continues after an erased password is entered again', async () => {
    await openSheet();
    phone.invalidateBiometrics();
    await pressButtons('Continue to review', 'Enter password again');
    await advanceTime(1000);
    typeText('New password', SITE_PROFILE_PASSWORD);
    typeText('Repeat new password', SITE_PROFILE_PASSWORD);

    await pressButtons('Save', 'Use profile', 'Continue to review');

    expect(getTargetConfig().security.newPassword).toBe(SITE_PROFILE_PASSWORD);
  });

  it('preselects the profile of the latest run', async () => {
    await recordOtherController(await storeProfile(WAREHOUSE, null));

    await openSheet();

    expect(screen.getByRole('heading', { name: 'Use “Warehouse”' })).toBeOnTheScreen();
  });

  it('returns from the profile choice to the typed door name', async () => {
    await storeProfile(WAREHOUSE, null);
    await openSheet();

    await pressButtons('Choose another profile', 'Back');

    expect(screen.getByLabelText('Door name')).toHaveDisplayValue('Lobby');
  });

  it('drops the password of the first profile when another is used', async () => {
    await storeProfile(WAREHOUSE, null);
    await openSheet();
    await pressButtons('Continue to review');
    await advanceTime(1000);
    await pressButtons('Back', 'Use profile', 'Choose another profile');

    fireEvent.press(screen.getByRole('radio', { name: /Warehouse/ }));
    await pressButtons('Continue to review');

    expect(getTargetConfig()).toMatchObject({
      network: { mode: 'dhcp' },
      security: { newPassword: null },
    });
  });
});
