import { screen } from 'expo-router/testing-library';

import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite } from '@dev/simulator/simulatedSite';
import { launchServices } from '@test/fixtures/launchServices';
import { openRoute, renderApp } from '@test/screens/renderApp';
import { pressButtons } from '@test/screens/userActions';

it('opens on the first launch', async () => {
  await renderApp(await launchServices(), { isFirstLaunch: true });

  expect(screen.getByRole('heading', { name: 'Power on the controller' })).toBeOnTheScreen();
});

it('leads to the home screen after Start', async () => {
  await renderApp(await launchServices(), { isFirstLaunch: true });

  await pressButtons('Next', 'Next', 'Start');

  expect(screen).toHavePathname('/');
});

it('shows an error when Start cannot be saved', async () => {
  const phone = createSimulatedPhone();
  await renderApp(await launchServices({ phone }), { isFirstLaunch: true });
  phone.failNextOperation('storageWrite');

  await pressButtons('Next', 'Next', 'Start');

  expect(screen.getByText(/cannot save on this phone/)).toBeOnTheScreen();
});

it.each([
  { supportsTethering: true, expectedOption: 'Tethering' },
  { supportsTethering: false, expectedOption: 'Direct cable' },
])(
  'describes $expectedOption when supportsTethering is $supportsTethering',
  async ({ supportsTethering, expectedOption }) => {
    const site = createSimulatedSite({ supportsTethering });
    await renderApp(await launchServices({ site }), { isFirstLaunch: true });

    await pressButtons('Next');

    expect(screen.getByText(expectedOption)).toBeOnTheScreen();
  },
);

it('has a back button when it is opened again', async () => {
  await renderApp(await launchServices());
  await openRoute('/guide');

  await pressButtons('Back');

  expect(screen).toHavePathname('/');
});
