import { fireEvent, screen } from 'expo-router/testing-library';

import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { advanceTime, openRoute, renderApp } from '@test/screens/renderApp';
import { pressButtons, typeText } from '@test/screens/userActions';

const HOST_KEY = { hostKeyType: 'ssh-ed25519', fingerprintSha256: 'SHA256:nT8xQm2L0vKc' };

async function renderSettings() {
  const phone = createSimulatedPhone();
  const services = await launchFakeServices({ phone, controllers: [] });
  await services.trustedHosts.trustHost({ ...FRONT_ENTRANCE, ...HOST_KEY });
  await services.trustedHosts.trustHost({ ...LOADING_DOCK, ...HOST_KEY });
  await renderApp(services, { initialUrl: '/settings' });
  return { phone, services };
}

describe('preferences', () => {
  it('switches the language at once', async () => {
    await renderSettings();

    await pressButtons('Nederlands');

    expect(screen.getByRole('heading', { name: 'Instellingen' })).toBeOnTheScreen();
  });

  it('stores the appearance', async () => {
    const { services } = await renderSettings();

    await pressButtons('Dark');

    expect(services.preferences.getSnapshot().theme).toBe('dark');
  });

  it('turns diagnostics off', async () => {
    const { services } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Send diagnostics' }));
    await advanceTime(0);

    expect(services.preferences.getSnapshot().isDiagnosticsEnabled).toBe(false);
  });

  it('reports a failed save', async () => {
    const { phone } = await renderSettings();
    phone.failNextOperation('storageWrite');

    await pressButtons('Dark');

    expect(screen.getByText('Could not save this setting. Try again.')).toBeOnTheScreen();
  });
});

describe('trusted controllers', () => {
  it('shows the fingerprint of a controller', async () => {
    await renderSettings();

    await pressButtons('Trusted controllers', FRONT_ENTRANCE.name);

    expect(screen.getByText('nT8x Qm2L 0vKc')).toBeOnTheScreen();
  });

  it('filters by part of the MAC', async () => {
    await renderSettings();
    await pressButtons('Trusted controllers');

    typeText('Search by name or MAC', 'b2:07');

    expect(screen.getByText(/^02:4C/)).toHaveTextContent('02:4C:57:10:B2:07');
  });

  it('forgets a controller through its swipe action', async () => {
    const { services } = await renderSettings();
    await pressButtons('Trusted controllers');

    fireEvent(screen.getByRole('button', { name: FRONT_ENTRANCE.name }), 'accessibilityAction');
    await pressButtons('Forget');

    expect(services.trustedHosts.getSnapshot()).toMatchObject([{ mac: LOADING_DOCK.mac }]);
  });

  it('returns to the updated list after forgetting from the detail screen', async () => {
    await renderSettings();

    await pressButtons('Trusted controllers', FRONT_ENTRANCE.name, 'Forget controller', 'Forget');

    expect(screen.getByText(LOADING_DOCK.name)).toBeOnTheScreen();
    expect(screen.queryByText(FRONT_ENTRANCE.name)).not.toBeOnTheScreen();
  });

  it('reports a failure to forget', async () => {
    const { phone } = await renderSettings();
    phone.failNextOperation('storageWrite');

    await pressButtons('Trusted controllers', FRONT_ENTRANCE.name, 'Forget controller', 'Forget');

    expect(screen.getByText('Could not forget the controller. Try again.')).toBeOnTheScreen();
  });

  it('redirects an unknown MAC to the list', async () => {
    await renderSettings();

    await openRoute('/settings/trusted-controllers/000000000000');

    expect(screen).toHavePathname('/settings/trusted-controllers');
  });
});

it('shows the license text of a font', async () => {
  await renderSettings();

  await pressButtons('About', 'Open-source licenses', '@expo-google-fonts/inter');

  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
