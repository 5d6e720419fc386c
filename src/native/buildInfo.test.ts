import Constants from 'expo-constants';

import { readBuildInfo } from './buildInfo';
import { version } from '../../package.json';

jest.mock('expo-constants', () => ({}));

/** Evaluates `app.config.ts` and embeds it as JSON, as a build does. */
function embedAppConfig(diagnosticsEndpoint) {
  process.env.LATCHWIRE_DIAGNOSTICS_ENDPOINT = diagnosticsEndpoint;
  jest.isolateModules(() => {
    Constants.expoConfig = JSON.parse(
      JSON.stringify(jest.requireActual('../../app.config').default),
    );
  });
}

afterEach(() => {
  delete process.env.LATCHWIRE_DIAGNOSTICS_ENDPOINT;
});

it('has the package version and no endpoint by default', () => {
  embedAppConfig('');

  expect(readBuildInfo()).toEqual({ appVersion: version, diagnosticsEndpoint: null });
});

it('has the endpoint of the build environment, without surrounding whitespace', () => {
  embedAppConfig(' https://diagnostics.example/events\n');

  expect(readBuildInfo().diagnosticsEndpoint).toBe('https://diagnostics.example/events');
});

it.each(['http://diagnostics.example', 'diagnostics.example'])(
  'fails the build for the endpoint %s',
  (endpoint) => {
    expect(() => embedAppConfig(endpoint)).toThrow('must be an HTTPS URL');
  },
);
