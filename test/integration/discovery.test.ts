import { DEFAULT_CONTROLLERS, SERVER_ROOM } from '@dev/simulator/defaultControllers';
import { waitUntil } from '@dev/testbed/waitUntil';

import { setUpTestbed } from './setUpTestbed';

const { context } = setUpTestbed();

const getSnapshot = () => context.app.discovery.getSnapshot();
const listNames = () => getSnapshot().controllers.map(({ name }) => name);

it('lists every controller of the default site once', async () => {
  await Promise.all(DEFAULT_CONTROLLERS.map(context.testbed.addController));

  context.app.startScanning();
  await waitUntil(() => listNames().length >= DEFAULT_CONTROLLERS.length);

  expect(listNames().sort()).toEqual(DEFAULT_CONTROLLERS.map(({ name }) => name).sort());
});

it('lists a controller in another subnet through mDNS', async () => {
  const addressing = { ip: '192.168.1.50', gateway: null };
  await context.testbed.addController({ ...SERVER_ROOM, ...addressing, hasMdns: true });

  context.app.startScanning();
  const controller = await waitUntil(() => getSnapshot().controllers.find(({ ipv4 }) => ipv4));

  expect(controller).toMatchObject({ ipv4: '192.168.1.50', source: 'mdns' });
});

it('finishes the scan past ordinary hosts and lists none of them', async () => {
  await context.testbed.addOrdinaryServer('sshServer', '10.20.4.2');
  await context.testbed.addOrdinaryServer('silentPort', '10.20.4.3');
  await context.testbed.addOrdinaryServer('endlessSender', '10.20.4.4');
  await context.testbed.addController({ ...SERVER_ROOM, ip: '10.20.4.254' });

  context.app.startScanning();
  await waitUntil(() => listNames().length > 0);
  await waitUntil(() => getSnapshot().subnetScan.status === 'idle');

  expect(listNames()).toEqual(['server-room']);
});
