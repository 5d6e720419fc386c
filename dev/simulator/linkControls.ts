import type { SimulatedController } from './simulatedController';
import type { SimulatedNetwork } from './simulatedNetwork';
import type { InterfaceAddress } from './subnet';

export const PHONE_SITE_IP = '10.20.4.17';
const PHONE_TETHERING_ADDRESS = { ip: '192.168.42.129', prefix: 24 };

/** Each `plug` method gives a new `linkId`. Any change of the link silences open connections. */
export interface LinkControls {
  unplugCable: () => void;
  plugInWithoutAddress: () => void;
  plugIntoSite: (phoneAddress?: Partial<InterfaceAddress>) => void;
  /** Tethering. `controller` defaults to the first one on DHCP, which the phone gives a lease. */
  plugIntoController: (
    controller?: SimulatedController,
    phoneAddress?: Partial<InterfaceAddress>,
  ) => void;
  /** Keeps the cable and its `linkId`. */
  setPhoneAddress: (phoneAddress: InterfaceAddress) => void;
}

export function createLinkControls(network: SimulatedNetwork, sitePrefix: number): LinkControls {
  let plugCount = 0;

  function createAttachment(): { linkId: string; interfaceName: string } {
    plugCount += 1;
    return { linkId: `link-${plugCount}`, interfaceName: 'eth0' };
  }

  function findDhcpController(): SimulatedController | undefined {
    return network.controllers.find(({ activeConfig }) => activeConfig.network.mode === 'dhcp');
  }

  return {
    unplugCable: () => network.setLink({ status: 'disconnected' }),
    plugInWithoutAddress() {
      network.stopTethering();
      network.setLink({ status: 'waitingForAddress', ...createAttachment() });
    },
    plugIntoSite(phoneAddress) {
      network.stopTethering();
      const address = { ip: PHONE_SITE_IP, prefix: sitePrefix, ...phoneAddress };
      network.setLink({ status: 'wired', ...createAttachment(), ...address });
    },
    plugIntoController(controller = findDhcpController() ?? network.controllers[0], phoneAddress) {
      const address = { ...PHONE_TETHERING_ADDRESS, ...phoneAddress };
      network.startTethering(controller, address);
      network.setLink({ status: 'tethering', ...createAttachment(), ...address });
    },
    setPhoneAddress(phoneAddress) {
      const { link } = network;
      if (link.status === 'disconnected') {
        throw new Error('setPhoneAddress requires a cable, but the link status is disconnected');
      }
      const status = link.status === 'tethering' ? 'tethering' : 'wired';
      network.setLink({ ...link, status, ...phoneAddress });
    },
  };
}
