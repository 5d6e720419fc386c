import type { ControllerOptions } from './controllerOptions';
import { createFactoryControllers } from './defaultControllers';
import type { SimulatedHost } from './host';
import { createOrdinaryHost, type OrdinaryHostOptions } from './ordinaryHost';
import { SimulatedController } from './simulatedController';
import type { SimulatedNetwork } from './simulatedNetwork';

export interface HostControls {
  getControllers: () => readonly SimulatedController[];
  /** Throws when no controller has `macOrName` as its MAC or current hostname. */
  getController: (macOrName: string) => SimulatedController;
  addController: (options: ControllerOptions) => SimulatedController;
  addFactoryControllers: (count: number) => SimulatedController[];
  /** An ordinary host answers in place of a controller that has the same address. */
  addOrdinaryHost: (options: OrdinaryHostOptions) => SimulatedHost;
  /** Takes a controller or an ordinary host. */
  removeHost: (host: SimulatedHost) => void;
  removeAllHosts: () => void;
}

export function createHostControls(
  network: SimulatedNetwork,
  controllerDefaults: Partial<ControllerOptions>,
): HostControls {
  let nextFactorySerial = 1;

  function addController(options: ControllerOptions): SimulatedController {
    const controller = new SimulatedController({ ...controllerDefaults, ...options }, network);
    network.controllers = [...network.controllers, controller];
    network.onControllerChanged(controller);
    return controller;
  }

  return {
    addController,
    getControllers: () => network.controllers,
    getController(macOrName) {
      const controller = network.controllers.find(({ id, name }) => [id, name].includes(macOrName));
      if (!controller) {
        throw new Error(`no controller matches macOrName "${macOrName}"`);
      }
      return controller;
    },
    addFactoryControllers(count) {
      const controllers = createFactoryControllers(count, nextFactorySerial).map(addController);
      nextFactorySerial += count;
      return controllers;
    },
    addOrdinaryHost(options) {
      const host = createOrdinaryHost(options);
      network.ordinaryHosts.push(host);
      return host;
    },
    removeHost(removedHost) {
      network.controllers.find((host) => host === removedHost)?.powerOff();
      network.controllers = network.controllers.filter((host) => host !== removedHost);
      network.ordinaryHosts = network.ordinaryHosts.filter((host) => host !== removedHost);
    },
    removeAllHosts() {
      const removedControllers = network.controllers;
      network.controllers = [];
      network.ordinaryHosts = [];
      removedControllers.forEach((controller) => controller.powerOff());
      nextFactorySerial = 1;
    },
  };
}
