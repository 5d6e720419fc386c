import type { Discovery } from '../discovery/types';
import { CONNECT_TIMEOUT_MS } from '../protocol/timeouts';
import type { Endpoint } from '../transports';
import { computeFingerprint, type ComputeSha256 } from './hostKeyTrust';
import { createLoginThrottle } from './loginThrottle';
import type { BannerResult, ControllerLink, ControllerLogin } from './types';

interface LoginDependencies {
  controllerLink: ControllerLink;
  discovery: Discovery;
  computeSha256: ComputeSha256;
}

/** Create one per app: the login pause lives in it, and must outlive the Login screen. */
export function createControllerLogin({
  controllerLink,
  discovery,
  computeSha256,
}: LoginDependencies): ControllerLogin {
  const throttle = createLoginThrottle();

  async function checkBanner(
    endpoint: Endpoint,
    expectedMac: string | null,
    signal: AbortSignal,
  ): Promise<BannerResult> {
    const probe = await discovery.probeEndpoint(endpoint, CONNECT_TIMEOUT_MS, signal);
    if (signal.aborted) {
      return { status: 'canceled' };
    }
    if (probe.status === 'silent' || probe.status === 'otherDevice') {
      return { status: 'notController' };
    }
    if (probe.status !== 'controller') {
      return probe;
    }
    const { identity } = probe;
    if (expectedMac !== null && identity.mac !== expectedMac) {
      return { status: 'otherDevice' };
    }
    return identity.isSupported ? { status: 'ok', identity } : { status: 'unsupportedModel' };
  }

  return {
    checkBanner,
    getPauseEndMs: throttle.getPauseEndMs,

    async inspectEndpoint(endpoint, expectedMac, signal) {
      const banner = await checkBanner(endpoint, expectedMac, signal);
      if (banner.status !== 'ok') {
        return banner;
      }
      const keyExchange = await controllerLink.readHostKey(endpoint, signal);
      if (keyExchange.status !== 'ok') {
        return keyExchange;
      }
      const { hostKey } = keyExchange;
      const fingerprintSha256 = await computeFingerprint(hostKey, computeSha256);
      const fingerprint = { hostKeyType: hostKey.type, fingerprintSha256 };
      return signal.aborted ? { status: 'canceled' } : { ...banner, hostKey, fingerprint };
    },

    async authenticateUser(parameters, signal) {
      const { endpoint, mac } = parameters;
      if (throttle.getPauseEndMs(mac) !== null) {
        return { status: 'paused' };
      }
      // New controllers can share an address and a host key, and the cable may have moved to
      // another one while the trust sheet was open.
      const banner = await checkBanner(endpoint, mac, signal);
      if (banner.status !== 'ok') {
        return banner;
      }
      const result = await controllerLink.openConnection(parameters, signal);
      if (result.status === 'authenticationFailed') {
        throttle.recordRejection(mac);
      } else if (result.status === 'connected') {
        throttle.recordSuccess(mac);
      }
      return result;
    },
  };
}
