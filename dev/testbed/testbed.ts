import { SITE_ADDRESSING, type ControllerOptions } from '@dev/simulator/controllerOptions';
import { PHONE_SITE_IP } from '@dev/simulator/linkControls';
import type { InterfaceAddress } from '@dev/simulator/subnet';

import { bootController, generateHostKey, type ControllerHost } from './controllerHost';
import { HOST_KEY_PATH } from './device/daemons';
import { runProgram } from './runProgram';
import { startTestHost, type TestHost } from './testHost';
import { waitUntil } from './waitUntil';

export const PHONE_INTERFACE = 'eth0';

const ROUTER_SCRIPT = `
  ip link add switch up type bridge mcast_snooping 0
  ip link set switch address 02:00:00:00:00:01
  ip address add ${SITE_ADDRESSING.gateway}/${SITE_ADDRESSING.prefix} dev switch
  dnsmasq --conf-file=/dev/null --pid-file --user=root --group=root --port=0 --no-ping \\
    --leasefile-ro --dhcp-range=10.20.4.120,10.20.4.199 \\
    --dhcp-option=option:dns-server,${SITE_ADDRESSING.dns.join()}`;

const ORDINARY_SERVER_SCRIPTS = {
  sshServer: `/usr/sbin/sshd -D -e -f /dev/null -o PidFile=none -h ${HOST_KEY_PATH}`,
  silentPort: 'busybox nc -ll -p 22 -e sleep 60',
  endlessSender: 'busybox nc -ll -p 22 -e yes',
};

type OrdinaryServerKind = keyof typeof ORDINARY_SERVER_SCRIPTS;

/** A site network. The calling process is the phone, so one testbed can run at a time. */
export interface Testbed {
  addController: (options: ControllerOptions) => Promise<ControllerHost>;
  /** A host with no server, which refuses every connection. */
  addHost: (ip: string) => Promise<TestHost>;
  addOrdinaryServer: (kind: OrdinaryServerKind, ip: string) => Promise<TestHost>;
  unplugCable: () => void;
  plugInCable: () => void;
  setPhoneAddress: (address: InterfaceAddress) => void;
  stop: () => void;
}

function setPhoneAddress({ ip, prefix }: InterfaceAddress): void {
  const commands = [
    `address flush dev ${PHONE_INTERFACE}`,
    `address add ${ip}/${prefix} dev ${PHONE_INTERFACE}`,
    `route replace 224.0.0.0/4 dev ${PHONE_INTERFACE}`,
  ];
  runProgram('ip -4 -batch -', commands.join('\n'));
}

export async function startTestbed(): Promise<Testbed> {
  const router = await startTestHost();
  const hosts = [router];

  function setSwitchPort(portName: string, state: 'up' | 'down'): void {
    runProgram(
      `nsenter --target=${router.pid} --net ip link set ${portName} master switch ${state}`,
    );
  }

  function createCable(portName: string, hostEnd: string): void {
    runProgram(`ip link add ${portName} netns ${router.pid} type veth peer name ${hostEnd}`);
    setSwitchPort(portName, 'up');
  }

  async function attachHost(): Promise<TestHost> {
    const host = await startTestHost();
    hosts.push(host);
    createCable(`host${host.pid}`, `eth0 netns ${host.pid}`);
    await host.runScript('ip link set eth0 up');
    return host;
  }

  async function addHost(ip: string): Promise<TestHost> {
    const host = await attachHost();
    await host.runScript(`ip address add ${ip}/${SITE_ADDRESSING.prefix} dev eth0`);
    return host;
  }

  await router.runScript(ROUTER_SCRIPT);
  // The reverse-path filter would drop the mDNS answers of a controller in another subnet.
  runProgram('busybox sysctl -w net.ipv4.conf.all.rp_filter=0 net.ipv4.conf.default.rp_filter=0');
  createCable('phone', PHONE_INTERFACE);
  runProgram(`ip link set ${PHONE_INTERFACE} up`);
  setPhoneAddress({ ip: PHONE_SITE_IP, prefix: SITE_ADDRESSING.prefix });

  return {
    addHost,
    addController: async (options) => bootController(await attachHost(), options),
    async addOrdinaryServer(kind, ip) {
      const host = await addHost(ip);
      await generateHostKey(host);
      host.spawnScript(ORDINARY_SERVER_SCRIPTS[kind]);
      await waitUntil(host.hasTcpListener);
      return host;
    },
    unplugCable: () => setSwitchPort('phone', 'down'),
    plugInCable: () => setSwitchPort('phone', 'up'),
    setPhoneAddress,
    stop() {
      runProgram(`ip link delete ${PHONE_INTERFACE}`);
      hosts.forEach((host) => host.stop());
    },
  };
}
