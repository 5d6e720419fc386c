import type {
  AnnouncedIdentity,
  DiscoveredController,
  Discovery,
  DiscoverySnapshot,
  EndpointProbeResult,
} from '@controller/discovery/types';
import { isSupportedModel } from '@controller/protocol/supportedModels';
import { createSnapshotPublisher } from '@controller/snapshotSource';
import type { Endpoint } from '@controller/transports';

import type { FakeController } from './fakeController';
import { ReplyScript } from './replyScript';
import { SITE_LINK } from '../fixtures/links';

function toAnnouncedIdentity({
  identity: { mac, name, model },
}: FakeController): AnnouncedIdentity {
  return { mac, name, model, isSupported: isSupportedModel(model) };
}

function toDiscoveredController(controller: FakeController): DiscoveredController {
  return {
    ...toAnnouncedIdentity(controller),
    ipv4: controller.config.network.ip,
    ipv6: null,
    port: 22,
    source: 'mdns',
    lastSeenMs: Date.now(),
    isStale: false,
  };
}

/** Starts on `SITE_LINK` with `controllers` listed, and changes only through `updateSnapshot`. */
export class FakeDiscovery
  extends ReplyScript<{ probeEndpoint: EndpointProbeResult }>
  implements Discovery
{
  scanSubscriptionCount = 0;
  readonly restartScan = jest.fn();
  readonly setForeground = jest.fn();
  readonly addKnownAddresses = jest.fn();

  private readonly controllers: readonly FakeController[];
  private readonly publisher = createSnapshotPublisher<DiscoverySnapshot>({
    link: SITE_LINK,
    controllers: [],
    subnetScan: { status: 'idle' },
    hasSearchTimedOut: false,
    isListFull: false,
    blockedBy: null,
  });

  readonly getSnapshot = this.publisher.source.getSnapshot;
  readonly addSnapshotListener = this.publisher.source.addSnapshotListener;

  constructor(controllers: readonly FakeController[]) {
    super();
    this.controllers = controllers;
    this.updateSnapshot({ controllers: controllers.map(toDiscoveredController) });
  }

  updateSnapshot(changes: Partial<DiscoverySnapshot>): void {
    this.publisher.publishSnapshot({ ...this.getSnapshot(), ...changes });
  }

  startScanning() {
    this.scanSubscriptionCount += 1;
    return {
      remove: () => {
        this.scanSubscriptionCount -= 1;
      },
    };
  }

  probeEndpoint({ host }: Endpoint) {
    return this.takeReply('probeEndpoint', () => {
      const controller = this.controllers.find(({ config }) => config.network.ip === host);
      return controller
        ? { status: 'controller', identity: toAnnouncedIdentity(controller) }
        : { status: 'noAnswer' };
    });
  }
}
