import { TEST_LOGIN } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { generateHostKey } from '@dev/testbed/controllerHost';
import { nodeSshClient } from '@dev/testbed/transports/sshClient';
import { waitUntil } from '@dev/testbed/waitUntil';

import { setUpTestbed } from './setUpTestbed';

const ENDPOINT = { host: FRONT_ENTRANCE.ip, port: 22 };
const TIMEOUT_MS = 30_000;

const { context } = setUpTestbed();

it.each([
  ['refused', '10.20.4.1'],
  ['unreachable', '10.30.0.1'],
])('rejects with %s for the host %s', async (code, host) => {
  const attempt = nodeSshClient.readHostKey({ host, port: 22 }, TIMEOUT_MS);

  await expect(attempt).rejects.toMatchObject({ code });
});

it('rejects with timeout for a silent port', async () => {
  await context.testbed.addOrdinaryServer('silentPort', ENDPOINT.host);

  await expect(nodeSshClient.readHostKey(ENDPOINT, 300)).rejects.toMatchObject({ code: 'timeout' });
});

it('rejects with noCommonAlgorithm for a server with only an obsolete cipher', async () => {
  const host = await context.testbed.addHost(ENDPOINT.host);
  await generateHostKey(host);
  await host.runScript('/usr/sbin/sshd -f /dev/null -o PidFile=none -o Ciphers=3des-cbc');
  await waitUntil(host.hasTcpListener);

  const attempt = nodeSshClient.readHostKey(ENDPOINT, TIMEOUT_MS);

  await expect(attempt).rejects.toMatchObject({ code: 'noCommonAlgorithm' });
});

it.each([
  ['outputTooLarge', 'head -c 300000 /dev/zero'],
  ['connectionClosed', 'kill -KILL $$'],
])('rejects with %s for the command %s', async (code, command) => {
  await context.testbed.addController(FRONT_ENTRANCE);
  const expectedHostKey = await nodeSshClient.readHostKey(ENDPOINT, TIMEOUT_MS);
  const options = { endpoint: ENDPOINT, expectedHostKey, timeoutMs: TIMEOUT_MS, ...TEST_LOGIN };
  const connection = await nodeSshClient.openConnection(options);

  const attempt = connection.executeCommand(command, TIMEOUT_MS).finally(connection.close);

  await expect(attempt).rejects.toMatchObject({ code });
});
