import { createApplyRun } from '@controller/apply/applyRun';
import type { ApplyRun, ApplySession } from '@controller/apply/types';
import { parseConfigDraft } from '@controller/config/parseConfigDraft';
import type { ConfigDraft } from '@controller/config/types';
import { createDiscovery } from '@controller/discovery/createDiscovery';
import { getControllerEndpoint } from '@controller/discovery/getControllerEndpoint';
import type { Discovery } from '@controller/discovery/types';
import { createControllerLink } from '@controller/session/controllerLink';
import { createControllerLogin } from '@controller/session/controllerLogin';
import type { ControllerLogin } from '@controller/session/types';
import type { Endpoint } from '@controller/transports';
import { TEST_LOGIN } from '@dev/simulator/credentials';

import { computeSha256 } from './computeSha256';
import { createNodeTransports } from './transports/nodeTransports';
import { waitUntil } from './waitUntil';

/** The app's controller logic on the Node transports, without screens or stored data. */
export interface HeadlessApp {
  discovery: Discovery;
  controllerLogin: ControllerLogin;
  /** Aborts on `stop`. */
  signal: AbortSignal;
  /** Scans until `stop`. */
  startScanning: () => void;
  /** Finds the controller, trusts its key, logs in with the test login and reads the config. */
  openSession: (mac: string) => Promise<ApplySession>;
  /** Confirms every warning. */
  createRun: (session: ApplySession, draft: ConfigDraft) => ApplyRun;
  stop: () => void;
}

export function startHeadlessApp(): HeadlessApp {
  const abortController = new AbortController();
  const { signal } = abortController;
  const transports = createNodeTransports(signal);
  const discovery = createDiscovery(transports);
  const controllerLink = createControllerLink(transports.sshClient);
  const controllerLogin = createControllerLogin({ controllerLink, discovery, computeSha256 });

  async function findEndpoint(mac: string): Promise<Endpoint> {
    const scan = discovery.startScanning();
    return waitUntil(() => {
      const { controllers, link } = discovery.getSnapshot();
      const controller = controllers.find((entry) => entry.mac === mac);
      return controller && getControllerEndpoint(controller, link);
    }).finally(() => scan.remove());
  }

  async function openSession(mac: string): Promise<ApplySession> {
    const endpoint = await findEndpoint(mac);
    const inspection = await controllerLogin.inspectEndpoint(endpoint, mac, signal);
    if (inspection.status !== 'ok') {
      throw new Error(`inspectEndpoint ended with status ${inspection.status}`);
    }
    const parameters = { endpoint, mac, hostKey: inspection.hostKey, ...TEST_LOGIN };
    const login = await controllerLogin.authenticateUser(parameters, signal);
    if (login.status !== 'connected') {
      throw new Error(`authenticateUser ended with status ${login.status}`);
    }
    const { connection } = login;
    signal.addEventListener('abort', () => connection.close());
    const config = await connection.readConfig();
    if (config.status !== 'ok') {
      throw new Error(`readConfig ended with status ${config.status}`);
    }
    return { ...parameters, connection, activeConfig: config.value };
  }

  return {
    discovery,
    controllerLogin,
    signal,
    openSession,
    startScanning() {
      const scan = discovery.startScanning();
      signal.addEventListener('abort', () => scan.remove());
    },
    createRun(session, draft) {
      const { link } = discovery.getSnapshot();
      const confirmedWarnings = parseConfigDraft(session.activeConfig, draft, link).warnings;
      const run = createApplyRun(
        { controllerLink, discovery },
        {
          session,
          draft,
          confirmedWarnings,
          hasUnverifiedRun: false,
          onBeforeWrite: () => Promise.resolve(),
        },
      );
      signal.addEventListener('abort', () => run.dispose());
      return run;
    },
    stop: () => abortController.abort(),
  };
}
