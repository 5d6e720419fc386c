import { once } from 'node:events';

import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';

import { setUpTestbed } from './setUpTestbed';

const LAPTOP_ENDPOINT = { host: '10.20.4.18', port: 2222 };

// The host's root file system is read-only, so the server writes its key under /etc.
const SERVER_SCRIPT = `
  cd /etc/device
  TSX_DISABLE_CACHE=1 TSX_TSCONFIG_PATH="$2/tsconfig.json" \\
    "$1" --require "$3" "$2/dev/ssh-server/main.ts" --host ${LAPTOP_ENDPOINT.host}`;

const { context } = setUpTestbed();

beforeEach(async () => {
  const laptop = await context.testbed.addHost(LAPTOP_ENDPOINT.host);
  const operands = [process.execPath, process.cwd(), require.resolve('tsx/cjs')];
  const server = laptop.spawnScript(SERVER_SCRIPT, ...operands);
  server.stderr.pipe(process.stderr);
  await once(server.stdout, 'data');
});

it('serves a controller that the app finds through mDNS', async () => {
  const session = await context.app.openSession(FRONT_ENTRANCE.mac);

  expect(session.endpoint).toEqual(LAPTOP_ENDPOINT);
});

it('lets an address change end as verified at the address of the laptop', async () => {
  const session = await context.app.openSession(FRONT_ENTRANCE.mac);
  const draft = { 'network.mode': 'static', 'network.ip': '10.20.4.60' };

  const outcome = await context.app.createRun(session, draft).start();

  expect(outcome).toMatchObject({
    status: 'verified',
    endpoint: LAPTOP_ENDPOINT,
    activeConfig: { network: { ip: '10.20.4.60' } },
  });
});
