import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchServices } from '@test/fixtures/launchServices';

it('follows the system and enables diagnostics on a fresh install', async () => {
  const { preferences } = await launchServices();

  expect(preferences.getSnapshot()).toEqual({
    language: 'system',
    theme: 'system',
    isDiagnosticsEnabled: true,
    hasSeenGuide: false,
  });
});

it('keeps separate changes across a relaunch', async () => {
  const phone = createSimulatedPhone();
  const { preferences } = await launchServices({ phone });

  await preferences.updatePreferences({ language: 'nl' });
  await preferences.updatePreferences({ theme: 'dark' });

  const relaunched = await launchServices({ phone });
  expect(relaunched.preferences.getSnapshot()).toMatchObject({ language: 'nl', theme: 'dark' });
});
