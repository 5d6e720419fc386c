import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { CONFIG_PATH } from '@dev/simulator/firmware/doorctl';
import { waitUntil } from '@dev/testbed/waitUntil';

import { setUpTestbed } from './setUpTestbed';

const NEW_IP = '10.20.4.60';
const ADDRESS_DRAFT = { 'network.ip': NEW_IP };

const { context, prepareRun } = setUpTestbed();

function unplugCableAtStep(run, stepName) {
  const subscription = run.addSnapshotListener(() => {
    const step = run.getSnapshot().steps.find(({ name }) => name === stepName);
    if (step.status === 'running') {
      subscription.remove();
      context.testbed.unplugCable();
    }
  });
}

const waitUntilOffline = (host) => waitUntil(async () => !(await host.readInterfaceAddress()));
const readStoredIp = (host) => JSON.parse(host.readFile(CONFIG_PATH)).network.ip;

describe('another device at the new address', () => {
  it('blocks the run before the write', async () => {
    await context.testbed.addHost(NEW_IP);
    const { host, run } = await prepareRun(ADDRESS_DRAFT);

    expect(await run.start()).toMatchObject({ step: 'validate', code: 'addressInUse' });
    expect(readStoredIp(host)).toBe(FRONT_ENTRANCE.ip);
  });

  it.each([
    ['another MAC', LOADING_DOCK],
    ['the same banner', FRONT_ENTRANCE],
  ])('gets no password when it appears with %s during the restart', async (_, identity) => {
    const { host, run } = await prepareRun(ADDRESS_DRAFT, { restartDelayMs: 600_000 });
    const outcome = run.start();
    await waitUntilOffline(host);

    const otherDevice = await context.testbed.addController({ ...identity, ip: NEW_IP });
    await waitUntil(() => run.getSnapshot().reconnect?.otherDeviceHosts.includes(NEW_IP));
    run.stopWaiting();

    expect(await outcome).toMatchObject({ status: 'notVerified', otherDeviceHosts: [NEW_IP] });
    expect(otherDevice.countPasswordAttempts()).toBe(0);
  });
});

describe('a pulled cable', () => {
  it('during the write leaves the controller unchanged', async () => {
    const { host, run } = await prepareRun(ADDRESS_DRAFT);
    unplugCableAtStep(run, 'write');

    const outcome = run.start();
    await waitUntil(() => run.getSession().connection === null);
    context.testbed.plugInCable();

    expect(await outcome).toMatchObject({ step: 'write', controllerState: 'unchanged' });
    expect(readStoredIp(host)).toBe(FRONT_ENTRANCE.ip);
  });

  it('before the activation arrives ends with both addresses as possible', async () => {
    const { run } = await prepareRun(ADDRESS_DRAFT);
    unplugCableAtStep(run, 'activate');

    const outcome = run.start();
    await waitUntil(() => run.getSnapshot().reconnect);
    run.stopWaiting();

    expect(await outcome).toMatchObject({
      status: 'notVerified',
      possibleHosts: [NEW_IP, FRONT_ENTRANCE.ip],
    });
  });

  it('during the activation is verified after the replug', async () => {
    const timing = { activationDelayMs: 0, restartDelayMs: 4000 };
    const { host, run } = await prepareRun(ADDRESS_DRAFT, timing);
    const outcome = run.start();
    await waitUntilOffline(host);

    context.testbed.unplugCable();
    await waitUntil(() => context.app.discovery.getSnapshot().link.status === 'disconnected');
    context.testbed.plugInCable();

    expect(await outcome).toMatchObject({ status: 'verified', endpoint: { host: NEW_IP } });
  });
});

describe('a full disk', () => {
  it('fails the write and leaves only the old file', async () => {
    const { host, run } = await prepareRun(ADDRESS_DRAFT);
    await host.fillDisk();

    const outcome = await run.start();

    expect(outcome).toMatchObject({ code: 'uploadFailed', controllerState: 'unchanged' });
    expect(await host.runScript(`ls ${CONFIG_PATH}*`)).toBe(CONFIG_PATH);
    expect(readStoredIp(host)).toBe(FRONT_ENTRANCE.ip);
  });

  it('lets Retry succeed once space is free', async () => {
    const { host, run } = await prepareRun({ 'server.port': '8443' });
    await host.fillDisk();
    await run.start();

    await host.freeDisk();

    expect(await run.retry()).toMatchObject({ status: 'verified' });
  });
});
