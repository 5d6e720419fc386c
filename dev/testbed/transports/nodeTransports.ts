import type { Transports } from '@controller/transports';

import { assertInsideTestbed } from '../isolation';
import { PHONE_INTERFACE } from '../testbed';
import { nodeMdnsBrowser } from './mdnsBrowser';
import { nodeSshClient } from './sshClient';
import { nodeTcpProbe } from './tcpProbe';
import { createNodeWiredNetwork } from './wiredNetwork';

/** Abort `signal` before the testbed stops. */
export function createNodeTransports(signal: AbortSignal): Transports {
  assertInsideTestbed();
  return {
    sshClient: nodeSshClient,
    tcpProbe: nodeTcpProbe,
    mdnsBrowser: nodeMdnsBrowser,
    wiredNetwork: createNodeWiredNetwork(PHONE_INTERFACE, signal),
  };
}
