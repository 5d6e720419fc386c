import type { Transports, WiredLink } from '@controller/transports';

import {
  SITE_ADDRESSING,
  type ControllerOptions,
  type ControllerTiming,
} from './controllerOptions';
import { DEFAULT_CONTROLLERS } from './defaultControllers';
import { FaultQueue, type Fault, type SshCallKind } from './faults';
import { createHostControls, type HostControls } from './hostControls';
import { createLinkControls, type LinkControls } from './linkControls';
import { DEFAULT_CONDITIONS, SimulatedNetwork, type NetworkConditions } from './simulatedNetwork';
import { TrafficLog } from './trafficLog';
import { createSimulatedMdnsBrowser } from './transports/mdnsBrowser';
import { createSimulatedSshClient } from './transports/sshClient';
import { createSimulatedTcpProbe } from './transports/tcpProbe';
import type { TransportContext } from './transports/transportContext';
import { createSimulatedWiredNetwork } from './transports/wiredNetwork';

export interface SiteOptions extends Partial<NetworkConditions>, Partial<ControllerTiming> {
  /** Defaults to `DEFAULT_CONTROLLERS`. */
  controllers?: readonly ControllerOptions[];
  /** Defaults to `wired`. */
  linkStatus?: WiredLink['status'];
  /** Defaults to 24, whose DHCP pool holds 135 controllers. */
  sitePrefix?: number;
}

interface OpenResourceCounts {
  probeSocketCount: number;
  /** Includes handshakes in progress. */
  sshConnectionCount: number;
  mdnsBrowseCount: number;
  linkListenerCount: number;
}

export interface SimulatedSite extends LinkControls, HostControls {
  readonly transports: Transports;
  readonly traffic: TrafficLog;
  readonly conditions: Readonly<NetworkConditions>;
  setConditions: (conditions: Partial<NetworkConditions>) => void;
  injectFault: (fault: Fault) => void;
  /** Injects an `error` fault: `upload` fails the next write, `apply` the next activation. */
  failNextCall: (callKind: SshCallKind) => void;
  getPendingFaults: () => readonly Fault[];
  /** Also removes the impostor of `otherHostKey`. A silent connection stays silent. */
  clearFaults: () => void;
  countOpenResources: () => OpenResourceCounts;
  getTetheringSettingsOpenCount: () => number;
  /** Returns to the initial options with new controllers. `transports` keeps its identity. */
  reset: () => void;
}

export function createSimulatedSite({
  controllers = DEFAULT_CONTROLLERS,
  linkStatus = 'wired',
  sitePrefix = SITE_ADDRESSING.prefix,
  activationDelayMs,
  restartDelayMs,
  ...initialConditions
}: SiteOptions = {}): SimulatedSite {
  const network = new SimulatedNetwork(sitePrefix);
  const traffic = new TrafficLog();
  const faults = new FaultQueue();
  const context: TransportContext = {
    network,
    traffic,
    faults,
    impersonatedHosts: new Set(),
    openCounts: { probeSocketCount: 0, sshConnectionCount: 0 },
    tetheringSettingsOpenCount: 0,
  };
  const linkControls = createLinkControls(network, sitePrefix);
  const controllerDefaults = { prefix: sitePrefix, activationDelayMs, restartDelayMs };
  const hostControls = createHostControls(network, controllerDefaults);
  const setInitialLink = {
    disconnected: linkControls.unplugCable,
    waitingForAddress: linkControls.plugInWithoutAddress,
    wired: linkControls.plugIntoSite,
    tethering: linkControls.plugIntoController,
  }[linkStatus];

  function clearFaults(): void {
    faults.clearFaults();
    context.impersonatedHosts.clear();
  }

  function reset(): void {
    clearFaults();
    traffic.clear();
    Object.assign(network.conditions, DEFAULT_CONDITIONS, initialConditions);
    hostControls.removeAllHosts();
    network.stopTethering();
    controllers.forEach((options) => hostControls.addController(options));
    setInitialLink();
  }

  reset();
  return {
    ...linkControls,
    ...hostControls,
    transports: {
      sshClient: createSimulatedSshClient(context),
      tcpProbe: createSimulatedTcpProbe(context),
      mdnsBrowser: createSimulatedMdnsBrowser(context),
      wiredNetwork: createSimulatedWiredNetwork(context),
    },
    traffic,
    conditions: network.conditions,
    setConditions(conditions) {
      Object.assign(network.conditions, conditions);
      if (conditions.hasDhcpServer) {
        network.controllers.forEach((controller) => controller.renewLease());
      }
    },
    injectFault: (fault) => faults.addFault(fault),
    failNextCall: (callKind) => faults.addFault({ kind: 'error', callKind }),
    getPendingFaults: () => faults.pendingFaults,
    clearFaults,
    countOpenResources: () => ({
      ...context.openCounts,
      mdnsBrowseCount: network.announcementListeners.size,
      linkListenerCount: network.linkListeners.size,
    }),
    getTetheringSettingsOpenCount: () => context.tetheringSettingsOpenCount,
    reset,
  };
}
