import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { NEW_PASSWORD, SITE_PROFILE_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { LOCATE_TIMEOUT_MS } from '@services/history/locateController';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { createConfig } from '@test/fixtures/createConfig';
import { createRunStart } from '@test/fixtures/history';
import { storeProfilePassword } from '@test/fixtures/storeProfilePassword';
import { advanceTime, openRoute, renderApp } from '@test/screens/renderApp';
import { pressButtons, submitLogin } from '@test/screens/userActions';

const RUN = createRunStart();

/** Discovery, after a run with no recorded outcome. */
async function renderUnverifiedRun({
  targetConfig = RUN.targetConfig,
  activeConfig = targetConfig,
  password = TEST_LOGIN.password,
  hasNewPassword = false,
  hasProfile = false,
  isOnline = true,
} = {}) {
  const phone = createSimulatedPhone();
  const controllers = isOnline ? [createFakeController({ config: activeConfig, password })] : [];
  const services = await launchFakeServices({ phone, controllers });
  const profile = hasProfile ? await storeProfilePassword(services) : null;
  await services.history.recordRunStart({ ...RUN, targetConfig, hasNewPassword, profile });
  await renderApp(services);

  async function runCheck() {
    await pressButtons('Check now');
    await submitLogin(password);
    await pressButtons('Trust');
    await advanceTime(0);
  }

  return { ...services, phone, runCheck, getRecord: () => services.history.getSnapshot()[0] };
}

describe('the banner', () => {
  it('shows both addresses of the run', async () => {
    await renderUnverifiedRun();

    expect(screen.getByText('10.20.4.50 → 10.20.4.60')).toBeOnTheScreen();
  });

  it('leads to the filtered history when several runs need a check', async () => {
    const { history } = await renderUnverifiedRun();
    await act(() => history.recordRunStart(RUN));

    await pressButtons('Show and check');

    expect(screen).toHavePathnameWithParams('/history?filter=unresolved');
  });

  it('says when the controller answers nowhere', async () => {
    await renderUnverifiedRun({ isOnline: false });

    await pressButtons('Check now');
    await advanceTime(LOCATE_TIMEOUT_MS);

    expect(screen.getByText('Controller not found')).toBeOnTheScreen();
  });

  it('shows no result for a canceled search', async () => {
    await renderUnverifiedRun({ isOnline: false });

    await pressButtons('Check now', 'Cancel');
    await advanceTime(LOCATE_TIMEOUT_MS);

    expect(screen.queryByText('Controller not found')).not.toBeOnTheScreen();
  });

  it('disappears once the run is verified', async () => {
    const { runCheck } = await renderUnverifiedRun();
    await runCheck();

    await pressButtons('Back to controllers');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Check now')).not.toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  it('records the lease of a verified DHCP run', async () => {
    const { runCheck, getRecord } = await renderUnverifiedRun({
      targetConfig: createConfig({ network: { mode: 'dhcp', ip: null } }),
      activeConfig: createConfig({ network: { mode: 'dhcp', ip: '10.20.4.113' } }),
    });

    await runCheck();

    expect(getRecord()).toMatchObject({ status: 'verified', newAddress: '10.20.4.113' });
  });

  it('names the differing fields in its summary', async () => {
    const { runCheck } = await renderUnverifiedRun({ activeConfig: RUN.previousConfig });

    await runCheck();

    expect(screen.getByText('Not as intended on front-entrance: IP address.')).toBeOnTheScreen();
  });

  it('lists both values of a differing field', async () => {
    const { runCheck } = await renderUnverifiedRun({ activeConfig: RUN.previousConfig });

    await runCheck();

    const texts = screen.getAllByText(/^(IP address|10\.20\.4\.\d+)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'IP address',
      '10.20.4.60',
      '10.20.4.50',
    ]);
  });

  it('leaves a differing run unverified', async () => {
    const { runCheck, getRecord } = await renderUnverifiedRun({ activeConfig: RUN.previousConfig });

    await runCheck();

    expect(getRecord().status).toBe('notVerified');
  });

  it('lets the user mark a differing run as failed', async () => {
    const { runCheck, getRecord } = await renderUnverifiedRun({ activeConfig: RUN.previousConfig });
    await runCheck();

    await pressButtons('Mark as failed');

    expect(getRecord().status).toBe('failed');
  });

  it('reconnects on Retry after a failed read', async () => {
    const { controllerLink, runCheck } = await renderUnverifiedRun();
    controllerLink.queueReply('readConfig', { status: 'timeout' });
    await runCheck();
    act(() => controllerLink.dropConnections());

    await pressButtons('Retry');

    expect(screen.getByText('Change verified')).toBeOnTheScreen();
  });

  it('says when the result cannot be stored', async () => {
    const { history, runCheck } = await renderUnverifiedRun();
    jest.spyOn(history, 'recordRunOutcome').mockRejectedValueOnce(new Error('storage is full'));

    await runCheck();

    expect(screen.getByText('The result was not saved')).toBeOnTheScreen();
  });
});

describe('a run that set a password', () => {
  it.each([
    ['the profile password', SITE_PROFILE_PASSWORD, 'Change verified'],
    ['another password', TEST_LOGIN.password, 'Settings differ'],
  ])('needs no question after a login with %s', async (_description, password, title) => {
    const { runCheck } = await renderUnverifiedRun({
      hasNewPassword: true,
      hasProfile: true,
      password,
    });

    await runCheck();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each([
    ['Yes, the new password', 'verified'],
    ['No, the old password', 'notVerified'],
    ['I am not sure', 'notVerified'],
  ])('without a profile, the answer "%s" gives the status %s', async (answer, status) => {
    const { runCheck, getRecord } = await renderUnverifiedRun({
      hasNewPassword: true,
      password: NEW_PASSWORD,
    });
    await runCheck();

    await pressButtons(answer);

    expect(getRecord().status).toBe(status);
  });
});

describe('leaving', () => {
  it.each([
    ['Back to controllers', 0],
    ['Open overview', 1],
  ])('"%s" leaves %i connections open', async (buttonName, connectionCount) => {
    const { controllerLink, runCheck } = await renderUnverifiedRun();
    await runCheck();

    await pressButtons(buttonName);

    expect(controllerLink.openConnections.size).toBe(connectionCount);
  });

  it('closes the connection on a back gesture', async () => {
    const { controllerLink, runCheck } = await renderUnverifiedRun();
    await runCheck();

    await act(async () => router.back());

    expect(controllerLink.openConnections.size).toBe(0);
  });

  it('redirects to Discovery without a session', async () => {
    await renderUnverifiedRun();

    await openRoute('/history/check');

    expect(screen).toHavePathname('/');
  });
});
