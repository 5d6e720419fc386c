import { toPasswordInputs } from '@controller/config/configInputs';
import { NON_ASCII_PASSWORD, SHELL_CHARACTER_PASSWORD } from '@dev/simulator/credentials';
import { runSshCommand } from '@dev/testbed/openSshClient';
import { waitUntil } from '@dev/testbed/waitUntil';

import { setUpTestbed } from './setUpTestbed';

const { context, prepareRun } = setUpTestbed();

it.each([
  ['shell characters', SHELL_CHARACTER_PASSWORD],
  ['non-ASCII characters', NON_ASCII_PASSWORD],
])('changes the address together with a password that has %s', async (_, password) => {
  const laptop = await context.testbed.addHost('10.20.4.18');
  const { run } = await prepareRun({
    'network.ip': '10.20.4.60',
    ...toPasswordInputs(password),
  });

  expect(await run.start()).toMatchObject({ status: 'verified' });
  expect(await runSshCommand(laptop, '10.20.4.60', password, 'hostname')).toBe('front-entrance');
});

it.each([true, false])(
  'finds a controller by MAC after a switch to DHCP (mDNS %s)',
  async (hasMdns) => {
    const { host, run } = await prepareRun({ 'network.mode': 'dhcp' }, { hasMdns });

    const outcome = await run.start();

    const { lease } = host.readState();
    expect(outcome).toMatchObject({ status: 'verified', activeConfig: { network: lease } });
    expect(await host.readInterfaceAddress()).toBe(`${outcome.endpoint.host}/24`);
  },
);

it('verifies a move to another subnet once the phone follows', async () => {
  const { run } = await prepareRun({ 'network.ip': '10.30.0.60', 'network.gateway': '10.30.0.1' });
  const outcome = run.start();
  await waitUntil(() => run.getSnapshot().reconnect?.replugHint);

  context.testbed.setPhoneAddress({ ip: '10.30.0.17', prefix: 24 });

  expect(await outcome).toMatchObject({ status: 'verified', endpoint: { host: '10.30.0.60' } });
});

it('turns SSH off after it has verified the new address', async () => {
  const { host, run } = await prepareRun({
    'network.ip': '10.20.4.60',
    'security.sshEnabled': false,
  });

  const outcome = await run.start();

  expect(outcome).toMatchObject({ sshState: 'off', endpoint: { host: '10.20.4.60' } });
  expect(await host.hasTcpListener()).toBe(false);
});
