import pLimit from 'p-limit';

import type { EndpointProbeResult } from './types';
import { addAbortListener, waitUntilTime } from '../cancellation';
import { formatEndpoint } from '../network/endpoint';
import { parseBanner } from '../protocol/announcement';
import type { Endpoint, TcpProbe } from '../transports';

export const MAX_CONCURRENT_PROBE_COUNT = 32;
const SCAN_PROBE_TIMEOUT_MS = 800;

/** Keeps a burst of mDNS records from delaying a probe for which a user is waiting. */
const MAX_URGENT_PROBE_COUNT = 8;

/** OpenSSH withholds its banner from a client that connects more often without authenticating. */
const MIN_PROBE_INTERVAL_MS = 1000;

interface AbortableProbe<Result> {
  abortController: AbortController;
  result: Promise<Result>;
}

/**
 * Shares the socket limit between scan probes and priority probes, for which a user is waiting.
 * A priority probe preempts a scan probe: reserving a socket would add a ninth round to a /24.
 */
export class ProbeScheduler {
  private readonly tcpProbe: TcpProbe;
  private readonly scanLimit = pLimit(MAX_CONCURRENT_PROBE_COUNT);
  /** Each priority probe lowers the concurrency of `scanLimit`, which must stay above 0. */
  private readonly priorityLimit = pLimit(MAX_CONCURRENT_PROBE_COUNT - 1);
  private readonly requestedScanProbes = new Map<
    string,
    AbortableProbe<EndpointProbeResult | null>
  >();
  private readonly runningScanProbes = new Set<AbortableProbe<EndpointProbeResult>>();
  /** In order of start time. */
  private readonly startTimesByHost = new Map<string, number>();

  constructor(tcpProbe: TcpProbe) {
    this.tcpProbe = tcpProbe;
  }

  runPriorityProbe(
    endpoint: Endpoint,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<EndpointProbeResult> {
    return this.priorityLimit(async () => {
      this.scanLimit.concurrency -= 1;
      try {
        await this.preemptExcessScanProbe();
        return await this.readBanner(endpoint, timeoutMs, signal);
      } finally {
        this.scanLimit.concurrency += 1;
      }
    });
  }

  /** Concurrent calls for one endpoint share a probe. Resolves with null after `cancelScanProbes`. */
  runScanProbe(endpoint: Endpoint): Promise<EndpointProbeResult | null> {
    const key = formatEndpoint(endpoint);
    const requestedProbe = this.requestedScanProbes.get(key);
    if (requestedProbe) {
      return requestedProbe.result;
    }
    const abortController = new AbortController();
    const result = this.retryScanProbe(endpoint, abortController.signal).finally(() => {
      if (!abortController.signal.aborted) {
        this.requestedScanProbes.delete(key);
      }
    });
    this.requestedScanProbes.set(key, { abortController, result });
    return result;
  }

  /** Skips the scan queue, unless that would exceed the probe rate for the host. */
  runUrgentScanProbe(endpoint: Endpoint, signal: AbortSignal): Promise<EndpointProbeResult | null> {
    return this.priorityLimit.activeCount < MAX_URGENT_PROBE_COUNT &&
      this.tryReserveHost(endpoint.host)
      ? this.runPriorityProbe(endpoint, SCAN_PROBE_TIMEOUT_MS, signal)
      : this.runScanProbe(endpoint);
  }

  cancelScanProbes(): void {
    this.requestedScanProbes.forEach(({ abortController }) => abortController.abort());
    this.requestedScanProbes.clear();
  }

  private async preemptExcessScanProbe(): Promise<void> {
    const excessProbe = [...this.runningScanProbes][this.scanLimit.concurrency];
    if (excessProbe) {
      this.runningScanProbes.delete(excessProbe);
      excessProbe.abortController.abort();
      await excessProbe.result;
    }
  }

  private async retryScanProbe(
    endpoint: Endpoint,
    signal: AbortSignal,
  ): Promise<EndpointProbeResult | null> {
    while (!signal.aborted) {
      const result = await this.scanLimit(() => this.attemptScanProbe(endpoint, signal));
      if (result !== null) {
        return result;
      }
      const startTimeMs = this.startTimesByHost.get(endpoint.host) ?? 0;
      await waitUntilTime(startTimeMs + MIN_PROBE_INTERVAL_MS, signal);
    }
    return null;
  }

  /** Resolves with null if the probe cannot start yet, is preempted or is canceled. */
  private async attemptScanProbe(
    endpoint: Endpoint,
    signal: AbortSignal,
  ): Promise<EndpointProbeResult | null> {
    // p-limit starts a task asynchronously, so a priority probe can take its socket first.
    const hasFreeSocket = this.runningScanProbes.size < this.scanLimit.concurrency;
    if (signal.aborted || !hasFreeSocket || !this.tryReserveHost(endpoint.host)) {
      return null;
    }
    const abortController = new AbortController();
    const subscription = addAbortListener(signal, () => abortController.abort());
    const probe = {
      abortController,
      result: this.readBanner(endpoint, SCAN_PROBE_TIMEOUT_MS, abortController.signal),
    };
    this.runningScanProbes.add(probe);
    const result = await probe.result;
    this.runningScanProbes.delete(probe);
    subscription.remove();
    return abortController.signal.aborted ? null : result;
  }

  /** Returns false if a scan probe of `host` started within `MIN_PROBE_INTERVAL_MS`. */
  private tryReserveHost(host: string): boolean {
    this.removeExpiredStartTimes();
    if (this.startTimesByHost.has(host)) {
      return false;
    }
    this.startTimesByHost.set(host, Date.now());
    return true;
  }

  private removeExpiredStartTimes(): void {
    for (const [host, startTimeMs] of this.startTimesByHost) {
      // The difference is negative after the phone's clock is set back.
      if (Math.abs(Date.now() - startTimeMs) < MIN_PROBE_INTERVAL_MS) {
        return;
      }
      this.startTimesByHost.delete(host);
    }
  }

  private async readBanner(
    endpoint: Endpoint,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<EndpointProbeResult> {
    const result = await this.tcpProbe.probeTcpPort(endpoint, timeoutMs, signal);
    return result.status === 'open' ? parseBanner(result.receivedText) : result;
  }
}
