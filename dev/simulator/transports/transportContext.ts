import type { Subscription } from '@controller/transports';

import type { FaultQueue } from '../faults';
import type { SimulatedHost } from '../host';
import type { SimulatedNetwork } from '../simulatedNetwork';
import type { TrafficLog } from '../trafficLog';

/** The state that the simulated transports share with the site's controls. */
export interface TransportContext {
  network: SimulatedNetwork;
  traffic: TrafficLog;
  faults: FaultQueue;
  /** Hosts whose new SSH connections an impostor takes, because of an `otherHostKey` fault. */
  impersonatedHosts: Set<SimulatedHost>;
  openCounts: { probeSocketCount: number; sshConnectionCount: number };
  tetheringSettingsOpenCount: number;
}

export function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Subscription {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
