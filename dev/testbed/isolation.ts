import { existsSync, readFileSync, readlinkSync } from 'node:fs';

/** `isolate.sh` creates both paths, on a mount that only its own processes see. */
export const TESTBED_BIN_DIRECTORY = '/run/testbed/bin';
const OUTER_NAMESPACE_PATH = '/run/testbed/outer-network-namespace';

export const HOST_SEARCH_PATH = `${TESTBED_BIN_DIRECTORY}:/usr/sbin:/usr/bin:/sbin:/bin`;

/** The testbed changes interfaces and scans subnets, which must never happen on a real network. */
export function assertInsideTestbed(): void {
  const isInside =
    existsSync(OUTER_NAMESPACE_PATH) &&
    readFileSync(OUTER_NAMESPACE_PATH, 'utf8').trim() !== readlinkSync('/proc/self/ns/net');
  if (!isInside) {
    throw new Error('the testbed runs only inside the namespaces of dev/testbed/isolate.sh');
  }
}
