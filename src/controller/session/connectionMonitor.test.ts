import { createSessionFixture } from '@test/fixtures/sessionFixture';

import { monitorConnection } from './connectionMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createMonitorFixture() {
  const fixture = await createSessionFixture();
  const onLost = jest.fn();
  const subscription = monitorConnection(fixture.connection, fixture.discovery, onLost);
  return { ...fixture, onLost, subscription };
}

it('reports nothing while the controller answers, also with an error', async () => {
  const { site, onLost } = await createMonitorFixture();
  site.failNextCall('readClock');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onLost).not.toHaveBeenCalled();
});

it.each([0, 4_040, 30_000])('reports a silent drop at %i ms within 15 s', async (dropDelayMs) => {
  const { controller, onLost } = await createMonitorFixture();
  await jest.advanceTimersByTimeAsync(dropDelayMs);

  controller.powerOff();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onLost).toHaveBeenCalledTimes(1);
});

it.each([
  ['the connection closes', ({ connection }) => connection.close()],
  ['the cable is pulled', ({ site }) => site.unplugCable()],
  [
    "the phone's address changes",
    ({ site }) => site.setPhoneAddress({ ip: '10.20.4.18', prefix: 24 }),
  ],
])('reports the loss at once when %s', async (_cause, loseConnection) => {
  const fixture = await createMonitorFixture();

  loseConnection(fixture);

  expect(fixture.onLost).toHaveBeenCalledTimes(1);
});

it('leaves no socket or timer after a loss', async () => {
  const { site } = await createMonitorFixture();

  site.unplugCable();

  expect([site.countOpenResources().sshConnectionCount, jest.getTimerCount()]).toEqual([0, 0]);
});

it('reports a connection that closed before the monitor started', async () => {
  const { connection, discovery } = await createSessionFixture();
  const onLost = jest.fn();
  connection.close();

  monitorConnection(connection, discovery, onLost);
  await jest.advanceTimersByTimeAsync(0);

  expect(onLost).toHaveBeenCalledTimes(1);
});

describe('after its subscription is removed', () => {
  it('sends no heartbeat after the pending one', async () => {
    const { site, subscription } = await createMonitorFixture();
    await jest.advanceTimersToNextTimerAsync();

    subscription.remove();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(site.traffic.commands).toHaveLength(1);
  });

  it('ignores a link change', async () => {
    const { site, connection, subscription, onLost } = await createMonitorFixture();

    subscription.remove();
    site.unplugCable();

    expect(onLost).not.toHaveBeenCalled();
    expect(connection.isOpen()).toBe(true);
  });
});
