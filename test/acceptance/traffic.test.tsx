import axios from 'axios';

import { NEW_PASSWORD, WRONG_PASSWORD } from '@dev/simulator/credentials';
import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { createSimulatedSite, type SimulatedSite } from '@dev/simulator/simulatedSite';

import { applyEdits, CONTROLLER_ROW, editSection, launchApp } from './installerSteps';
import { pressButtons, submitLogin } from '../screens/userActions';

describe('12. the traffic of a full session', () => {
  const diagnosticsEndpoint = 'https://diagnostics.invalid/events';
  let site: SimulatedSite;
  let httpRequests: { url: string; payload: unknown }[];
  let otherHttpClient: jest.Mock;

  beforeEach(async () => {
    httpRequests = [];
    axios.defaults.adapter = async (config) => {
      httpRequests.push({ url: axios.getUri(config), payload: JSON.parse(config.data) });
      return { status: 204, statusText: 'No Content', headers: {}, data: '', config };
    };
    otherHttpClient = jest.fn();
    Object.assign(globalThis, {
      fetch: otherHttpClient,
      XMLHttpRequest: otherHttpClient,
      WebSocket: otherHttpClient,
    });
    site = createSimulatedSite({ latencyMs: 0 });

    await launchApp({ site, diagnosticsEndpoint });
    await pressButtons(CONTROLLER_ROW);
    await submitLogin(WRONG_PASSWORD);
    await pressButtons('Trust');
    site.getController(FRONT_ENTRANCE.mac).regenerateHostKey();
    await submitLogin();
    await pressButtons('Replace and continue', 'Replace key', 'Set to phone time');
    await editSection('Network', { 'IP address': '10.20.4.60' });
    await editSection('Security', {
      'New password': NEW_PASSWORD,
      'Repeat new password': NEW_PASSWORD,
    });
    await applyEdits();
    await pressButtons('Next controller');
  });

  it('opens sockets only to port 22 in the wired subnet', () => {
    const destinations = [...site.traffic.destinations].map((destination) =>
      destination.replace(/\.\d+:/, '.x:'),
    );

    expect(new Set(destinations)).toEqual(new Set(['10.20.4.x:22']));
  });

  it('speaks SSH only to the chosen controller', () => {
    const sshHosts = site.traffic.sshCalls.map(({ endpoint }) => endpoint.host);

    expect(new Set(sshHosts)).toEqual(new Set(['10.20.4.50', '10.20.4.60']));
  });

  it('posts only anonymous events, and only to the diagnostics endpoint', () => {
    const expectedEvents = [
      { name: 'loginFailed', appVersion: '1.0.0', errorCode: 'authenticationFailed' },
      { name: 'hostKeyChanged', appVersion: '1.0.0', errorCode: null },
      { name: 'applyVerified', appVersion: '1.0.0', errorCode: null },
    ];

    expect(httpRequests).toEqual(
      expectedEvents.map((payload) => ({ url: diagnosticsEndpoint, payload })),
    );
  });

  it('uses no other HTTP client', () => {
    expect(otherHttpClient).not.toHaveBeenCalled();
  });
});
