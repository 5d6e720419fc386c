import type {
  ConnectionParameters,
  ControllerConnection,
  ControllerLink,
} from '@controller/session/types';
import type { Endpoint } from '@controller/transports';

import type { FakeController } from './fakeController';
import { ReplyScript } from './replyScript';

type ScriptedMethods = ControllerLink &
  Pick<
    ControllerConnection,
    'readConfig' | 'readClock' | 'setClock' | 'writeConfig' | 'activateConfig'
  >;

type Replies = { [Method in keyof ScriptedMethods]: Awaited<ReturnType<ScriptedMethods[Method]>> };

/** Answers from `controllers` at once. `queueReply` makes any one call fail or wait. */
export class FakeControllerLink extends ReplyScript<Replies> implements ControllerLink {
  readonly loginAttempts: ConnectionParameters[] = [];
  readonly openConnections = new Set<ControllerConnection>();
  private readonly controllers: readonly FakeController[];

  constructor(controllers: readonly FakeController[]) {
    super();
    this.controllers = controllers;
  }

  readHostKey(endpoint: Endpoint) {
    return this.takeReply('readHostKey', () => {
      const controller = this.findController(endpoint);
      return controller ? { status: 'ok', hostKey: controller.hostKey } : { status: 'noAnswer' };
    });
  }

  openConnection(parameters: ConnectionParameters) {
    this.loginAttempts.push(parameters);
    return this.takeReply('openConnection', () => {
      const controller = this.findController(parameters.endpoint);
      if (!controller) {
        return { status: 'noAnswer' };
      }
      if (controller.hostKey.base64 !== parameters.hostKey.base64) {
        return { status: 'hostKeyMismatch' };
      }
      if (controller.password !== parameters.password) {
        return { status: 'authenticationFailed' };
      }
      return {
        status: 'connected',
        connection: this.createConnection(controller, parameters.endpoint),
      };
    });
  }

  dropConnections(): void {
    this.openConnections.forEach((connection) => connection.close());
  }

  private findController({ host }: Endpoint): FakeController | undefined {
    return this.controllers.find(({ config }) => config.network.ip === host);
  }

  private createConnection(controller: FakeController, endpoint: Endpoint): ControllerConnection {
    const closeListeners = new Set<() => void>();
    let storedConfig = controller.config;

    const connection: ControllerConnection = {
      identity: controller.identity,
      endpoint,
      readConfig: () =>
        this.takeReply('readConfig', () => ({ status: 'ok', value: controller.config })),
      readClock: () =>
        this.takeReply('readClock', () => ({
          status: 'ok',
          value: Date.now() + controller.clockOffsetMs,
        })),
      setClock: (epochMs) =>
        this.takeReply('setClock', () => {
          controller.clockOffsetMs = epochMs - Date.now();
          return { status: 'ok', value: null };
        }),
      writeConfig: (config) =>
        this.takeReply('writeConfig', () => {
          storedConfig = config;
          return { status: 'ok' };
        }),
      removeTemporaryFile: async () => ({ status: 'ok', value: null }),
      activateConfig: () =>
        this.takeReply('activateConfig', () => {
          const { security } = storedConfig;
          controller.password = security.newPassword ?? controller.password;
          controller.config = { ...storedConfig, security: { ...security, newPassword: null } };
          return { status: 'accepted' };
        }),
      isOpen: () => this.openConnections.has(connection),
      addCloseListener: (listener) => {
        closeListeners.add(listener);
        return { remove: () => closeListeners.delete(listener) };
      },
      close: () => {
        if (this.openConnections.delete(connection)) {
          closeListeners.forEach((listener) => listener());
        }
      },
    };
    this.openConnections.add(connection);
    return connection;
  }
}
