import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ConfigDraft } from '@controller/config/types';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import type { Fault } from '@dev/simulator/faults';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite } from '@dev/simulator/simulatedSite';
import { parsedDraftAtom } from '@state/configDraft';
import { DRAFTS } from '@test/fixtures/applyFixture';
import { launchServices } from '@test/fixtures/launchServices';
import { mockBackButton } from '@test/screens/mockBackButton';
import { advanceTime, openRoute } from '@test/screens/renderApp';
import { renderOverview } from '@test/screens/renderOverview';
import { pressButtons } from '@test/screens/userActions';

jest.mock('expo-keep-awake');

const RESTART_DELAY_MS = 20_000;
const TIME_UNTIL_RECONNECT_MS = 5000;

const REJECTION: Fault = { kind: 'error', callKind: 'apply' };
const WRITE_BACK_FAILURE: Fault = { kind: 'error', callKind: 'upload', callIndex: 1 };

/** Resolves with the run ended or, after an address change, waiting for the controller. */
async function applyDraft(draft: ConfigDraft, faults: Fault[] = []) {
  const site = createSimulatedSite({
    latencyMs: 0,
    restartDelayMs: RESTART_DELAY_MS,
    controllers: [FRONT_ENTRANCE],
  });
  const phone = createSimulatedPhone();
  const store = await renderOverview(await launchServices({ site, phone }), draft);
  faults.forEach(site.injectFault);
  const confirmation = store.get(parsedDraftAtom)?.warnings.length ? ['Apply anyway'] : [];
  await pressButtons('Review & apply', 'Write and activate', ...confirmation);
  await advanceTime(TIME_UNTIL_RECONNECT_MS);
  return { site, phone };
}

describe('a running attempt', () => {
  it('shows the current step', async () => {
    await applyDraft(DRAFTS.address);

    expect(screen.getByText('front-entrance · step 4 of 5')).toBeOnTheScreen();
  });

  it('shows the awaited address', async () => {
    await applyDraft(DRAFTS.address);

    expect(screen.getByText('Waiting for 10.20.4.60')).toBeOnTheScreen();
  });

  it('announces the current step to a screen reader', async () => {
    await applyDraft(DRAFTS.address);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Reconnect, Waiting for 10.20.4.60',
    );
  });

  it("ignores Android's back button", async () => {
    const pressBackButton = mockBackButton();
    await applyDraft(DRAFTS.address);

    pressBackButton();

    expect(screen).toHavePathname('/controller/apply');
  });

  it('keeps the screen awake until it ends', async () => {
    const releaseWakeLock = jest.fn();
    jest.mocked(useKeepAwake).mockImplementation(function useWakeLock() {
      useEffect(() => releaseWakeLock, []);
    });
    await applyDraft(DRAFTS.address);
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await advanceTime(RESTART_DELAY_MS);

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('asks for a re-plug while the phone is outside the new subnet', async () => {
    await applyDraft(DRAFTS.otherSubnet);

    expect(
      screen.getByText(/moving to 10\.20\.9\.0\/24, but this phone is on 10\.20\.4\.0\/24/),
    ).toBeOnTheScreen();
  });

  it('says when another device answers at the new address', async () => {
    const { site } = await applyDraft(DRAFTS.address);

    site.addOrdinaryHost({ kind: 'impostor', target: site.getControllers()[0], ip: '10.20.4.60' });
    await advanceTime(TIME_UNTIL_RECONNECT_MS);

    expect(screen.getByText('Another device answers at 10.20.4.60')).toBeOnTheScreen();
  });

  it('ends when a link opens another screen', async () => {
    const { site } = await applyDraft(DRAFTS.address);

    await openRoute('/settings');
    await advanceTime(RESTART_DELAY_MS);

    expect(site.countOpenResources()).toMatchObject({ probeSocketCount: 0, sshConnectionCount: 0 });
  });
});

describe('a verified run', () => {
  it('returns to an overview with the new address and no pending edits', async () => {
    await applyDraft(DRAFTS.address);
    await advanceTime(RESTART_DELAY_MS);

    await pressButtons('Back to overview');

    expect(screen.getByRole('button', { name: 'Network' })).toHaveAccessibilityValue({
      text: '10.20.4.60/24, Static',
    });
  });

  it('opens Discovery on "Next controller"', async () => {
    await applyDraft(DRAFTS.server);

    await pressButtons('Next controller');

    expect(screen).toHavePathname('/');
  });

  it('disconnects on "Next controller"', async () => {
    const { site } = await applyDraft(DRAFTS.server);

    await pressButtons('Next controller');

    expect(site.countOpenResources().sshConnectionCount).toBe(0);
  });

  it.each([
    ['SSH is off', []],
    ['SSH is still on', [REJECTION]],
    ['SSH may still be on', [REJECTION, WRITE_BACK_FAILURE]],
  ])('reports that %s', async (expectedTitle, faults) => {
    await applyDraft(DRAFTS.sshOff, faults);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('says when the history could not be updated', async () => {
    const { phone } = await applyDraft(DRAFTS.address);

    jest.spyOn(phone.storedValues, 'set').mockImplementation(() => {
      throw new Error('storage is full');
    });
    await advanceTime(RESTART_DELAY_MS);

    expect(screen.getByText('The history was not updated')).toBeOnTheScreen();
  });
});

describe('a failed run', () => {
  it.each<[string, string, Fault[]]>([
    ['Write failed', 'The controller is unchanged', [{ kind: 'error', callKind: 'upload' }]],
    ['Activation failed', 'The controller is unchanged', [REJECTION]],
    ['Activation failed', 'The new settings may apply at restart', [REJECTION, WRITE_BACK_FAILURE]],
  ])('shows "%s" with "%s"', async (expectedTitle, expectedState, faults) => {
    await applyDraft(DRAFTS.server, faults);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByText(expectedState)).toBeOnTheScreen();
  });

  it('names the field that the controller ignored', async () => {
    await applyDraft({ ...DRAFTS.server, 'server.useTls': true }, [
      { kind: 'ignoredField', field: 'server.port' },
    ]);
    await advanceTime(RESTART_DELAY_MS);

    expect(screen.getByText('Only some new settings are active')).toBeOnTheScreen();
    expect(screen.getByText('Server port')).toBeOnTheScreen();
  });

  it('succeeds on Retry once the fault has cleared', async () => {
    await applyDraft(DRAFTS.server, [REJECTION]);

    await pressButtons('Retry');

    expect(screen.getByText('Controller configured')).toBeOnTheScreen();
  });

  it('keeps the connection on Back', async () => {
    await applyDraft(DRAFTS.server, [REJECTION]);

    await pressButtons('Back');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('keeps the edits on Back', async () => {
    await applyDraft(DRAFTS.server, [REJECTION]);

    await pressButtons('Back');

    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });
});

describe('a run that is not verified', () => {
  it('lists both addresses, the new one first', async () => {
    await applyDraft(DRAFTS.address);

    await pressButtons('Stop waiting');

    expect(screen.getByLabelText('Try first, 10.20.4.60')).toBeOnTheScreen();
    expect(screen.getByLabelText('Otherwise, 10.20.4.50')).toBeOnTheScreen();
  });

  it('says that either password may be active', async () => {
    await applyDraft({ ...DRAFTS.address, ...DRAFTS.password }, [
      { kind: 'reboot', callKind: 'apply' },
    ]);

    await pressButtons('Stop waiting');

    expect(screen.getByLabelText('Password, The new or the old one')).toBeOnTheScreen();
  });

  it('is verified by "Check again" once the controller is back', async () => {
    await applyDraft(DRAFTS.address);
    await pressButtons('Stop waiting');
    await advanceTime(RESTART_DELAY_MS);

    await pressButtons('Check again');

    expect(screen.getByText('Controller configured')).toBeOnTheScreen();
  });
});

it('does not show an earlier result when a link opens the route', async () => {
  await applyDraft(DRAFTS.server);
  await pressButtons('Back to overview');

  await openRoute('/controller/apply');

  expect(screen).toHavePathname('/controller');
});
