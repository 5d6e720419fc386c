import path from 'node:path';

import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';

import { parseCommandLine } from './commandLine';
import { startControllerServer } from './controllerServer';
import { loadPrivateHostKey } from './hostKeyFile';

const HOST_KEY_PATH = path.resolve('artifacts/ssh-server/host-key.pem');

async function runSimulator(): Promise<void> {
  const { address, port, hasMdns } = parseCommandLine(process.argv.slice(2));
  const { controller, stop } = await startControllerServer({
    address,
    controllerOptions: { ...FRONT_ENTRANCE, port, hasMdns },
    privateHostKey: loadPrivateHostKey(HOST_KEY_PATH),
    logEvent: console.log,
  });
  console.log(`Controller  ${controller.name} (${controller.identity.model})`);
  console.log(`Address     ${address.ip}, port ${port}`);
  console.log(`mDNS        ${hasMdns ? 'on' : 'off; pass --host <address> to serve a phone'}`);
  console.log(`Test login  ${TEST_LOGIN.username} / ${TEST_LOGIN.password}\n`);
  process.once('SIGINT', stop).once('SIGTERM', stop);
}

runSimulator().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
