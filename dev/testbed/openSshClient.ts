import { TEST_LOGIN } from '@dev/simulator/credentials';

import type { TestHost } from './testHost';

/** Takes its password from the environment variable `SSHPASS`. */
export const SSH_COMMAND = [
  `sshpass -e ssh -F /dev/null -l ${TEST_LOGIN.username}`,
  '-o StrictHostKeyChecking=accept-new -o UserKnownHostsFile=/etc/ssh/known_hosts',
].join(' ');

/** Logs in from `laptop` with OpenSSH's own client, and resolves with the command's stdout. */
export function runSshCommand(
  laptop: TestHost,
  ip: string,
  password: string,
  command: string,
): Promise<string> {
  return laptop.runScript(`SSHPASS="$1" ${SSH_COMMAND} -n "$2" "$3"`, password, ip, command);
}
