import { screen } from 'expo-router/testing-library';

import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createSimulatedSite, type SimulatedSite } from '@dev/simulator/simulatedSite';

import {
  applyEdits,
  CONTROLLER_ROW,
  editSection,
  launchApp,
  logInAndTrust,
} from './installerSteps';
import { launchServices } from '../fixtures/launchServices';
import { advanceTime, renderApp } from '../screens/renderApp';
import { pressButtons, submitLogin, typeText } from '../screens/userActions';

describe('1. a fresh install with no adapter', () => {
  beforeEach(async () => {
    const site = createSimulatedSite({ linkStatus: 'disconnected' });
    await renderApp(await launchServices({ site }), { isFirstLaunch: true });
  });

  it('shows the guide', () => {
    expect(screen.getByText('Power on the controller')).toBeOnTheScreen();
  });

  it('shows "No wired network" and no list after Start', async () => {
    await pressButtons('Next', 'Next', 'Start');
    await advanceTime(10_000);

    expect(screen.getByText('No wired network')).toBeOnTheScreen();
    expect(screen.queryByText('front-entrance')).toBeNull();
  });
});

describe('2. a subnet with one supported controller', () => {
  it.each([true, false])(
    'lists its name, IP and MAC within 10 s (hasMdns: %s)',
    async (hasMdns) => {
      const site = createSimulatedSite({
        controllers: [{ ...FRONT_ENTRANCE, ip: '10.20.4.254', hasMdns }],
      });
      await renderApp(await launchServices({ site }));

      await advanceTime(10_000);

      expect(screen.getByRole('button', { name: CONTROLLER_ROW })).toHaveTextContent(
        /front-entrance.*10\.20\.4\.254.*02:4C:57:10:A1:3F/,
      );
    },
  );
});

describe('3. two listed controllers', () => {
  it('are filtered by the last four MAC characters without colons', async () => {
    await launchApp({ site: createSimulatedSite({ controllers: [FRONT_ENTRANCE, LOADING_DOCK] }) });
    const otherController = screen.getByText('loading-dock');

    typeText('Search by name or MAC', 'a13f');
    await advanceTime(0);

    expect(screen.getByText('front-entrance')).toBeOnTheScreen();
    expect(otherController).not.toBeOnTheScreen();
  });
});

describe('4. Connect by address', () => {
  it('refuses 10.0.0.300', async () => {
    await launchApp();
    await pressButtons('Connect by address');

    typeText('Address', '10.0.0.300');

    expect(screen.getByText('Invalid address')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  });
});

describe('5. a controller that was never seen', () => {
  beforeEach(() => launchApp());

  it('shows its fingerprint at login', async () => {
    await pressButtons(CONTROLLER_ROW);

    await submitLogin();

    expect(screen.getByText('SHA-256 fingerprint · ED25519')).toBeOnTheScreen();
  });

  it('is listed under Trusted controllers after Trust', async () => {
    await logInAndTrust();

    await pressButtons('Disconnect', 'Settings', /^Trusted controllers/);

    expect(screen).toHavePathname('/settings/trusted-controllers');
    expect(screen.getByText('front-entrance')).toBeOnTheScreen();
  });
});

describe('6. a trusted controller with a regenerated host key', () => {
  let site: SimulatedSite;

  beforeEach(async () => {
    site = createSimulatedSite({ latencyMs: 0 });
    await launchApp({ site });
    await logInAndTrust();
    await pressButtons('Disconnect', CONTROLLER_ROW);
    site.getController(FRONT_ENTRANCE.mac).regenerateHostKey();
    site.traffic.clear();
    await submitLogin();
  });

  it('shows a mismatch warning', () => {
    expect(screen.getByText('Controller identity changed')).toBeOnTheScreen();
  });

  it('gets no password before the second confirmation', async () => {
    await pressButtons('Replace and continue');

    expect(site.traffic.logins).toEqual([]);
  });

  it('gets the password once the replacement is confirmed', async () => {
    await pressButtons('Replace and continue', 'Replace key');

    expect(site.traffic.logins).toMatchObject([{ password: TEST_LOGIN.password }]);
  });
});

describe('7. a controller whose clock is 8 minutes behind', () => {
  let site: SimulatedSite;

  beforeEach(async () => {
    site = createSimulatedSite({ latencyMs: 0 });
    await launchApp({ site });
    await logInAndTrust();
  });

  it('shows the drift banner', () => {
    expect(screen.getByText('Clock is 8 minutes behind')).toBeOnTheScreen();
  });

  it('hides the banner after Set', async () => {
    await pressButtons('Set to phone time');

    expect(screen.queryByText('Clock is 8 minutes behind')).toBeNull();
  });

  it('is within 2 s of the phone after Set', async () => {
    await pressButtons('Set to phone time');

    expect(Math.abs(site.getController(FRONT_ENTRANCE.mac).clockOffsetMs)).toBeLessThan(2_000);
  });
});

describe('8. a static IP with a gateway outside the subnet', () => {
  beforeEach(async () => {
    await launchApp();
    await logInAndTrust();
    await editSection('Network', { Gateway: '10.20.5.1' });
    await pressButtons('Review & apply');
  });

  it('disables Apply on Review', () => {
    expect(screen.getByRole('button', { name: 'Write and activate' })).toBeDisabled();
  });

  it('shows the error on the gateway', () => {
    expect(screen.getByRole('button', { name: /^Gateway/ })).toHaveTextContent(
      /The gateway must be inside 10\.20\.4\.0\/24/,
    );
  });
});

describe('9. a change of the IP from .50 to .60', () => {
  let site: SimulatedSite;

  beforeEach(async () => {
    site = createSimulatedSite({ latencyMs: 0 });
    await launchApp({ site });
    await logInAndTrust();
    await editSection('Network', { 'IP address': '10.20.4.60' });
    await applyEdits();
  });

  it('completes its steps', () => {
    expect(screen.getByText('Controller configured')).toBeOnTheScreen();
  });

  it('reconnects at .60', () => {
    expect(site.traffic.logins.at(-1)).toMatchObject({
      endpoint: { host: '10.20.4.60' },
      isAccepted: true,
    });
  });

  it('shows the new IP on the overview', async () => {
    await pressButtons('Back to overview');

    expect(screen).toHavePathname('/controller');
    expect(screen.getByRole('button', { name: 'Network' })).toHaveTextContent(/10\.20\.4\.60\/24/);
  });
});

describe('10. a stored default password', () => {
  const toggleQuery = { name: 'Use stored default password' };

  beforeEach(async () => {
    await launchApp();
    await pressButtons('Settings', /^Default password/, 'Set default password');
    typeText('Username', TEST_LOGIN.username);
    typeText('Password', TEST_LOGIN.password);
    await pressButtons('Save');
  });

  it('is offered on Login', async () => {
    await pressButtons('Back', 'Back', CONTROLLER_ROW);

    expect(screen.getByRole('switch', toggleQuery)).toBeOnTheScreen();
  });

  it('is no longer offered after Delete', async () => {
    await pressButtons('Delete', 'Delete');

    await pressButtons('Back', 'Back', CONTROLLER_ROW);

    expect(screen).toHavePathname('/login');
    expect(screen.queryByRole('switch', toggleQuery)).toBeNull();
  });
});

describe('11. a relaunch after choosing Dutch and Dark', () => {
  beforeEach(async () => {
    const phone = createSimulatedPhone();
    await launchApp({ phone });
    await pressButtons('Settings', /^Dark/, /^Nederlands/);
    screen.unmount();
    await launchApp({ phone });
  });

  it('is in Dutch', () => {
    expect(screen.getByRole('button', { name: 'Instellingen' })).toBeOnTheScreen();
  });

  it('is dark', () => {
    expect(screen.getByRole('heading', { name: 'Controllers' })).toHaveStyle({ color: '#F3F4F8' });
  });
});
