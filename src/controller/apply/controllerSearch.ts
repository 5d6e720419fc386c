import { startHostPoller, type HostPoller } from './hostPoller';
import { createReconnectLogin, type BannerStatus } from './reconnectLogin';
import { reopenSession } from './reopenSession';
import type { RunContext } from './runContext';
import { addAbortListener } from '../cancellation';
import { getNewHost } from '../config/configChange';
import { getControllerEndpoint } from '../discovery/getControllerEndpoint';

/** Announcements are unauthenticated, and each polled address occupies one of the shared probes. */
const MAX_HOST_COUNT = 8;

export interface ControllerSearch {
  /** The likeliest first. */
  listHosts: () => string[];
  listOtherDeviceHosts: () => string[];
  hasLoggedIn: () => boolean;
  /** Call after `signal` has aborted. Rejects if a poll threw. */
  waitForPolls: () => Promise<unknown>;
}

/**
 * Polls the new address, the old one and each one that discovery reports for the MAC, until `signal`
 * aborts. Each address has its own loop, so that a silent one delays no other. The first loop to
 * read a settled config replaces `state.session`. `onEnd` must abort `signal`.
 */
export function startControllerSearch(
  context: RunContext,
  signal: AbortSignal,
  onEnd: (status: 'connected' | 'passwordRejected' | 'stopped') => void,
): ControllerSearch {
  const { discovery, state } = context;
  const { mac, endpoint: oldEndpoint } = state.session;
  const login = createReconnectLogin(context, signal);
  const pollersByHost = new Map<string, HostPoller>();
  const otherDeviceHosts = new Set<string>();

  function recordAnswer(host: string, isOtherDevice: boolean): void {
    if (isOtherDevice) {
      otherDeviceHosts.add(host);
    } else if (!signal.aborted) {
      otherDeviceHosts.delete(host);
    }
  }

  async function pollHost(host: string, probeSignal: AbortSignal): Promise<BannerStatus> {
    const endpoint = { host, port: oldEndpoint.port };
    const bannerStatus = await login.checkBanner(endpoint, probeSignal);
    if (bannerStatus !== 'controller') {
      recordAnswer(host, bannerStatus === 'otherDevice');
      return bannerStatus;
    }
    const result = await reopenSession(state, login, endpoint, signal);
    recordAnswer(host, result.status === 'hostKeyMismatch' || result.status === 'otherDevice');
    if (result.status === 'reopened' && !signal.aborted) {
      state.session.connection?.close();
      state.session = result.session;
      onEnd('connected');
    } else if (login.getRemainingRejectionCount() === 0) {
      onEnd('passwordRejected');
    }
    return bannerStatus;
  }

  function addHost(host: string | null): void {
    if (host !== null && !pollersByHost.has(host) && pollersByHost.size < MAX_HOST_COUNT) {
      const poller = startHostPoller((probeSignal) => pollHost(host, probeSignal), signal);
      poller.completion.catch(() => onEnd('stopped'));
      pollersByHost.set(host, poller);
    }
  }

  function findDiscoveredHost(): string | null {
    const { controllers, link } = discovery.getSnapshot();
    const controller = controllers.find((candidate) => candidate.mac === mac);
    const endpoint = controller && getControllerEndpoint(controller, link);
    return endpoint?.host ?? null;
  }

  let discoveredHost = findDiscoveredHost();
  const newHost = state.storedChange && getNewHost(state.storedChange);
  [oldEndpoint.host, discoveredHost, newHost].forEach(addHost);

  const subscriptions = [
    discovery.addSnapshotListener(() => {
      const host = findDiscoveredHost();
      if (host !== null && host !== discoveredHost) {
        discoveredHost = host;
        pollersByHost.get(host)?.pollNow();
        addHost(host);
      }
    }),
    discovery.startScanning(),
  ];
  addAbortListener(signal, () => subscriptions.forEach((subscription) => subscription.remove()));

  return {
    listHosts: () => [...pollersByHost.keys()].reverse(),
    listOtherDeviceHosts: () => [...otherDeviceHosts],
    hasLoggedIn: login.hasSucceeded,
    waitForPolls: () =>
      Promise.all([...pollersByHost.values()].map(({ completion }) => completion)),
  };
}
