import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';
import { createFakeController } from '@test/fakes/fakeController';
import { launchFakeServices } from '@test/fakes/launchFakeServices';
import { createConfig } from '@test/fixtures/createConfig';
import { createSessionStore } from '@test/fixtures/createSessionStore';
import { startTestSession } from '@test/fixtures/startTestSession';

import { controllerLoginAtom } from './login';
import { activeConfigAtom, sessionAtom } from './session';
import { endSessionAtom, readActiveConfigAtom, reconnectSessionAtom } from './sessionActions';
import { createStateStore } from './store';

const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createLostSessionStore() {
  const context = await createSessionStore();
  context.site.unplugCable();
  context.site.plugIntoSite();
  context.site.traffic.clear();
  return context;
}

describe('a connected session', () => {
  it('is lost at once when the cable is pulled', async () => {
    const { site, store } = await createSessionStore();

    site.unplugCable();

    expect(store.get(sessionAtom).status).toBe('lost');
  });

  it('is lost within 15 s of a silent drop', async () => {
    const { site, store } = await createSessionStore();

    site.getController(FRONT_ENTRANCE.mac).powerOff();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(store.get(sessionAtom).status).toBe('lost');
  });

  it('is closed when another session starts', async () => {
    const { site, store } = await createSessionStore();

    await startTestSession(store, LOADING_DOCK);

    expect(site.countOpenResources().sshConnectionCount).toBe(1);
  });

  it('ignores a late config reply from the previous controller', async () => {
    const loadingDock = createFakeController({
      mac: LOADING_DOCK.mac,
      config: createConfig({ network: { ip: LOADING_DOCK.ip } }),
    });
    const services = await launchFakeServices({
      controllers: [createFakeController(), loadingDock],
    });
    const store = createStateStore(services);
    await startTestSession(store);
    const lateReply = new Promise((resolve) =>
      setTimeout(resolve, 1_000, { status: 'ok', value: createConfig() }),
    );
    services.controllerLink.queueReply('readConfig', lateReply);

    void store.set(readActiveConfigAtom);
    await startTestSession(store, LOADING_DOCK);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(store.get(activeConfigAtom)).toBeNull();
  });
});

describe('endSessionAtom', () => {
  it('closes the connection', async () => {
    const { site, store } = await createSessionStore();

    store.set(endSessionAtom);

    expect(site.countOpenResources().sshConnectionCount).toBe(0);
  });

  it('leaves no timer', async () => {
    const { store } = await createSessionStore();

    store.set(endSessionAtom);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('reconnectSessionAtom', () => {
  it('reopens a lost session', async () => {
    const { store } = await createLostSessionStore();

    await store.set(reconnectSessionAtom, signal);

    expect(store.get(sessionAtom).status).toBe('connected');
  });

  it('reads the active config again', async () => {
    const { site, store } = await createLostSessionStore();
    site.getController(FRONT_ENTRANCE.mac).activeConfig.server.port = 9000;

    await store.set(reconnectSessionAtom, signal);

    expect(store.get(activeConfigAtom).server.port).toBe(9000);
  });

  it('sends no password to a changed host key', async () => {
    const { site, store } = await createLostSessionStore();
    site.getController(FRONT_ENTRANCE.mac).regenerateHostKey();

    const status = await store.set(reconnectSessionAtom, signal);

    expect(status).toBe('hostKeyMismatch');
    expect(site.traffic.logins).toEqual([]);
  });

  it('does not count a rejected password toward the login pause', async () => {
    const { site, store } = await createLostSessionStore();
    site.getController(FRONT_ENTRANCE.mac).password = NEW_PASSWORD;

    await store.set(reconnectSessionAtom, signal);
    await store.set(reconnectSessionAtom, signal);
    await store.set(reconnectSessionAtom, signal);

    expect(site.traffic.logins).toHaveLength(3);
    expect(store.get(controllerLoginAtom).getPauseEndMs(FRONT_ENTRANCE.mac)).toBeNull();
  });

  it('closes a connection that opens after Disconnect', async () => {
    const { site, store, services } = await createLostSessionStore();
    const { openConnection } = services.controllerLink;
    jest.spyOn(services.controllerLink, 'openConnection').mockImplementation((...parameters) => {
      store.set(endSessionAtom);
      return openConnection(...parameters);
    });

    await store.set(reconnectSessionAtom, signal);

    expect(site.traffic.logins).toHaveLength(1);
    expect(site.countOpenResources().sshConnectionCount).toBe(0);
  });
});
