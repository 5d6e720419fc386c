import { screen } from 'expo-router/testing-library';

import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchServices } from '@test/fixtures/launchServices';
import { renderApp } from '@test/screens/renderApp';
import { pressButtons } from '@test/screens/userActions';

const UNREADABLE_KEY = 'trustedHost.024C5710A13F';

async function renderWithUnreadableData() {
  const phone = createSimulatedPhone();
  phone.storedValues.set(UNREADABLE_KEY, '{');
  await renderApp(await launchServices({ phone }));
  return phone;
}

it('shows an error when Retry fails', async () => {
  await renderWithUnreadableData();

  await pressButtons('Retry');

  expect(screen.getByText('The data still cannot be read')).toBeOnTheScreen();
});

it('keeps the data when the reset is canceled', async () => {
  const phone = await renderWithUnreadableData();

  await pressButtons('Reset unreadable data', 'Cancel');

  expect(phone.storedValues.get(UNREADABLE_KEY)).toBe('{');
});

it('opens the app after a confirmed reset', async () => {
  await renderWithUnreadableData();

  await pressButtons('Reset unreadable data', 'Reset');

  expect(screen.getByRole('heading', { name: 'Controllers' })).toBeOnTheScreen();
});
