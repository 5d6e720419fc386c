import type { AddressedLink, Subscription, WiredLink } from '@controller/transports';

import { SITE_ADDRESSING } from './controllerOptions';
import { createDhcpServer, type DhcpServer } from './dhcpServer';
import type { Addressing } from './firmware/deviceConfig';
import type { SimulatedHost } from './host';
import type { ControllerUplink, SimulatedController } from './simulatedController';
import { isInSubnet, offsetAddress, type InterfaceAddress } from './subnet';

export interface NetworkConditions {
  /** The round-trip time. With 0, replies arrive in microtasks and need no timer to advance. */
  latencyMs: number;
  supportsTethering: boolean;
  /** Connections time out and the mDNS browse reports the denial. */
  isPermissionDenied: boolean;
  isBlockedByVpn: boolean;
  /** Whether the site network hands out leases. A tethering phone always does. */
  hasDhcpServer: boolean;
}

export const DEFAULT_CONDITIONS: NetworkConditions = {
  latencyMs: 60,
  supportsTethering: true,
  isPermissionDenied: false,
  isBlockedByVpn: false,
  hasDhcpServer: true,
};

type Route =
  { status: 'reachable'; host: SimulatedHost } | { status: 'unreachable' | 'blockedByVpn' };

const SITE_DHCP_POOL_START = '10.20.4.120';
const SYN_RETRANSMIT_INTERVAL_MS = 1000;

/** The cable, the hosts on it, and the rules for which of them the phone can reach. */
export class SimulatedNetwork implements ControllerUplink {
  readonly conditions = { ...DEFAULT_CONDITIONS };
  readonly linkListeners = new Set<(link: WiredLink) => void>();
  readonly announcementListeners = new Set<(controller: SimulatedController) => void>();
  controllers: SimulatedController[] = [];
  ordinaryHosts: SimulatedHost[] = [];
  link: WiredLink = { status: 'disconnected' };

  private readonly siteDhcpServer: DhcpServer;
  private tether: { controller?: SimulatedController; dhcpServer: DhcpServer } | null = null;

  constructor(sitePrefix: number) {
    const firstLease = { ...SITE_ADDRESSING, ip: SITE_DHCP_POOL_START, prefix: sitePrefix };
    this.siteDhcpServer = createDhcpServer(firstLease);
  }

  get addressedLink(): AddressedLink | null {
    return 'ip' in this.link ? this.link : null;
  }

  /** The controllers on the phone's Ethernet segment, whatever their subnet. */
  get attachedControllers(): SimulatedController[] {
    const { tether, controllers } = this;
    return tether ? controllers.filter(({ id }) => id === tether.controller?.id) : controllers;
  }

  setLink(link: WiredLink): void {
    if (JSON.stringify(link) !== JSON.stringify(this.link)) {
      this.link = link;
      [...this.linkListeners].forEach((listener) => listener(link));
    }
  }

  startTethering(controller: SimulatedController | undefined, phone: InterfaceAddress): void {
    this.stopTethering();
    const { ip, prefix } = phone;
    const firstLease = { ip: offsetAddress(ip, 1), prefix, gateway: ip, dns: [ip] };
    this.tether = { controller, dhcpServer: createDhcpServer(firstLease) };
    controller?.renewLease();
  }

  stopTethering(): void {
    const controller = this.tether?.controller;
    this.tether = null;
    controller?.renewLease();
  }

  /** Like TCP, repeats an unanswered connect until a host answers or the caller removes it. */
  connectToHost(hostAddress: string, onSettled: (route: Route) => void): Subscription {
    let retransmitTimer: ReturnType<typeof setTimeout> | undefined;
    let isRemoved = false;
    const attemptConnect = (): void => {
      const route = this.findRoute(hostAddress);
      if (route) {
        this.scheduleCallback(1, () => !isRemoved && onSettled(route));
      } else {
        retransmitTimer = setTimeout(attemptConnect, SYN_RETRANSMIT_INTERVAL_MS);
      }
    };
    attemptConnect();
    return {
      remove() {
        isRemoved = true;
        clearTimeout(retransmitTimer);
      },
    };
  }

  /** Runs `callback` after `roundTripCount` times the latency. */
  scheduleCallback(roundTripCount: number, callback: () => void): void {
    if (this.conditions.latencyMs === 0) {
      void Promise.resolve().then(callback);
    } else {
      setTimeout(callback, roundTripCount * this.conditions.latencyMs);
    }
  }

  requestLease(mac: string, requestedIp?: string): Addressing | null {
    const hosts = [...this.controllers, ...this.ordinaryHosts];
    const usedIps = new Set(hosts.flatMap((host) => host.address?.ip ?? []));
    if (this.tether?.controller?.id === mac) {
      return this.tether.dhcpServer.requestLease(mac, usedIps);
    }
    return this.conditions.hasDhcpServer
      ? this.siteDhcpServer.requestLease(mac, usedIps, requestedIp)
      : null;
  }

  onControllerChanged(controller: SimulatedController): void {
    if (this.attachedControllers.includes(controller)) {
      this.announcementListeners.forEach((listener) => listener(controller));
    }
  }

  /** When hosts share an address, an ordinary host answers, or else the controller added first. */
  findHost(hostAddress: string): SimulatedHost | undefined {
    const link = this.addressedLink;
    if (!link || this.conditions.isPermissionDenied) {
      return undefined;
    }
    if (!isInSubnet(hostAddress, link)) {
      const [addressWithoutZone] = hostAddress.split('%');
      return this.attachedControllers.find(({ ipv6 }) => ipv6 === addressWithoutZone);
    }
    const isAnswering = ({ address }: SimulatedHost): boolean =>
      address?.ip === hostAddress && isInSubnet(link.ip, address);
    const ordinaryHost = this.tether ? undefined : this.ordinaryHosts.find(isAnswering);
    return ordinaryHost ?? this.attachedControllers.find(isAnswering);
  }

  /** Returns null when nothing answers. */
  private findRoute(hostAddress: string): Route | null {
    if (!this.addressedLink) {
      return { status: 'unreachable' };
    }
    if (this.conditions.isBlockedByVpn) {
      return { status: 'blockedByVpn' };
    }
    const host = this.findHost(hostAddress);
    return host ? { status: 'reachable', host } : null;
  }
}
