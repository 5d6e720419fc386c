import { createSuccess } from '@dev/simulator/firmware/doorctl';
import { createConfig } from '@test/fixtures/createConfig';
import { createSessionFixture } from '@test/fixtures/sessionFixture';
import { resolveWithTimers } from '@test/setup/advanceTimers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['readConfig', 10_000, 'timeout', (connection) => connection.readConfig()],
  ['upload', 10_000, 'timeout', (connection) => connection.writeConfig(createConfig())],
  ['apply', 30_000, 'unknown', (connection) => connection.activateConfig()],
])(
  'ends a silent %s after %i ms with the status %s',
  async (callKind, timeoutMs, status, sendRequest) => {
    const { site, connection } = await createSessionFixture();
    site.injectFault({ kind: 'silence', callKind });
    const startedAtMs = Date.now();

    expect(await resolveWithTimers(sendRequest(connection))).toMatchObject({ status });
    expect(Date.now() - startedAtMs).toBe(timeoutMs);
  },
);

it('closes after a timeout', async () => {
  const { site, connection } = await createSessionFixture();
  site.injectFault({ kind: 'silence' });

  await resolveWithTimers(connection.readClock());

  expect(connection.isOpen()).toBe(false);
});

it.each([
  [256 * 1024, 'ok'],
  [256 * 1024 + 1, 'outputTooLarge'],
])('gives an output of %i bytes the status %s', async (byteCount, status) => {
  const { controller, connection } = await createSessionFixture();
  const stdout = JSON.stringify(createConfig()).padEnd(byteCount);
  jest.spyOn(controller, 'executeCommand').mockReturnValue(createSuccess(stdout));

  expect(await resolveWithTimers(connection.readConfig())).toMatchObject({ status });
});

it('reports an output that it cannot parse', async () => {
  const { controller, connection } = await createSessionFixture();
  jest.spyOn(controller, 'executeCommand').mockReturnValue(createSuccess('Welcome'));

  expect(await resolveWithTimers(connection.readConfig())).toEqual({ status: 'protocolError' });
});
