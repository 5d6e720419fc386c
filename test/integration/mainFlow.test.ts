import { hasExcessiveDrift, measureClockOffset, synchronizeClock } from '@controller/session/clock';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';

import { setUpTestbed } from './setUpTestbed';

const { context, connectController, prepareRun } = setUpTestbed();

it('finds a controller, logs in, sets its clock and moves it from .50 to .60', async () => {
  const host = await context.testbed.addController(FRONT_ENTRANCE);

  const session = await context.app.openSession(FRONT_ENTRANCE.mac);
  await synchronizeClock(session.connection);
  const outcome = await context.app.createRun(session, { 'network.ip': '10.20.4.60' }).start();

  expect(outcome).toMatchObject({ status: 'verified', endpoint: { host: '10.20.4.60' } });
  expect(await host.readInterfaceAddress()).toBe('10.20.4.60/24');
  expect(hasExcessiveDrift(host.readState().clockOffsetMs)).toBe(false);
});

it('measures the drift of a clock that is 8 minutes slow', async () => {
  const { session } = await connectController();

  const { offsetMs } = await measureClockOffset(session.connection);

  expect(Math.round(offsetMs / 60_000)).toBe(-8);
});

it('verifies an address change that cuts the connection before the reply', async () => {
  const { host, run } = await prepareRun({ 'network.ip': '10.20.4.60' }, { activationDelayMs: 0 });

  expect(await run.start()).toMatchObject({ status: 'verified' });
  expect(await host.readInterfaceAddress()).toBe('10.20.4.60/24');
});

it('sets the hostname of the host', async () => {
  const { host, run } = await prepareRun({ 'network.hostname': 'side-door' });

  expect(await run.start()).toMatchObject({ status: 'verified' });
  expect(await host.runScript('hostname')).toBe('side-door');
});

it('keeps the config properties that the app does not know', async () => {
  const { host, run } = await prepareRun({ 'server.port': '8443' });
  const oldConfig = host.readState().activeConfig;

  await run.start();

  const expectedConfig = { ...oldConfig, server: { ...oldConfig.server, port: 8443 } };
  expect(host.readState().activeConfig).toEqual(expectedConfig);
});

it('leaves one config file, with mode 0600', async () => {
  const { host, run } = await prepareRun({ 'server.port': '8443' });

  await run.start();

  expect(await host.runScript('stat -c "%n %a" /etc/doorctl/*')).toBe(
    '/etc/doorctl/config.json 600',
  );
});
