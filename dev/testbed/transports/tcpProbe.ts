import { connect } from 'node:net';

import { createTcpProbe } from '@controller/network/tcpProbe';

export const nodeTcpProbe = createTcpProbe((endpoint) => connect(endpoint));
