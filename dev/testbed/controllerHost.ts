import type { ControllerOptions } from '@dev/simulator/controllerOptions';
import { CONFIG_DIRECTORY } from '@dev/simulator/firmware/doorctl';

import { HOST_KEY_PATH, SSHD_LOG_PATH, SSHD_PID_PATH } from './device/daemons';
import { DEVICE_SERVICE_PATH, DEVICE_STATE_PATH, type DeviceState } from './device/deviceState';
import type { TestHost } from './testHost';
import { waitUntil } from './waitUntil';

const FILLER_PATH = `${CONFIG_DIRECTORY}/filler`;

/** A controller, inspected on its own host rather than through SSH. */
export interface ControllerHost extends TestHost {
  readState: () => DeviceState;
  /** The IPv4 address and prefix of the interface, such as `10.20.4.50/24`. */
  readInterfaceAddress: () => Promise<string | undefined>;
  /** As `ssh-keygen -l` prints it. */
  readFingerprint: () => Promise<string | undefined>;
  /** How many passwords sshd has received, accepted or not. */
  countPasswordAttempts: () => number;
  regenerateHostKey: () => Promise<void>;
  fillDisk: () => Promise<unknown>;
  freeDisk: () => Promise<unknown>;
}

export async function generateHostKey(host: TestHost): Promise<void> {
  await host.runScript('rm -f "$1"; ssh-keygen -q -t ed25519 -N "" -f "$1"', HOST_KEY_PATH);
}

export async function bootController(
  host: TestHost,
  options: ControllerOptions,
): Promise<ControllerHost> {
  function countLogMatches(pattern: RegExp): number {
    return [...host.readFile(SSHD_LOG_PATH).matchAll(pattern)].length;
  }

  await generateHostKey(host);
  await host.runScript(`${DEVICE_SERVICE_PATH} boot "$1"`, JSON.stringify(options));
  return {
    ...host,
    readState: () => JSON.parse(host.readFile(DEVICE_STATE_PATH)) as DeviceState,
    readInterfaceAddress: async () =>
      /inet (\S+)/.exec(await host.runScript('ip -4 address show eth0'))?.[1],
    readFingerprint: async () =>
      (await host.runScript(`ssh-keygen -l -f ${HOST_KEY_PATH}.pub`)).split(' ')[1],
    countPasswordAttempts: () => countLogMatches(/(Accepted|Failed) password/g),
    async regenerateHostKey() {
      const countStarts = (): number => countLogMatches(/Server listening on 0\.0\.0\.0/g);
      const startCount = countStarts();
      await generateHostKey(host);
      await host.runScript(`kill -HUP "$(cat ${SSHD_PID_PATH})"`);
      await waitUntil(() => countStarts() > startCount);
    },
    fillDisk: () => host.runScript(`cat /dev/zero > ${FILLER_PATH} || test -s ${FILLER_PATH}`),
    freeDisk: () => host.runScript(`rm ${FILLER_PATH}`),
  };
}
