import { createSessionFixture } from '@test/fixtures/sessionFixture';
import { resolveWithTimers } from '@test/setup/advanceTimers';

import { hasExcessiveDrift, measureClockOffset, synchronizeClock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('measures the offset against the midpoint of the request', async () => {
  const { site, connection } = await createSessionFixture({
    controller: { clockOffsetMs: -480_000 },
  });
  site.setConditions({ latencyMs: 6_000 });

  expect(await resolveWithTimers(measureClockOffset(connection))).toEqual({
    status: 'ok',
    offsetMs: -480_000,
  });
});

it.each([
  [300_000, false],
  [300_001, true],
  [-300_001, true],
])('classifies an offset of %i ms as excessive: %s', (offsetMs, expected) => {
  expect(hasExcessiveDrift(offsetMs)).toBe(expected);
});

it("sets a clock at 1970 to the phone's time", async () => {
  const { controller, connection } = await createSessionFixture({
    controller: { clockOffsetMs: -Date.now() },
  });

  expect(await resolveWithTimers(synchronizeClock(connection))).toMatchObject({ status: 'ok' });
  expect(Math.abs(controller.clockOffsetMs)).toBeLessThan(2_000);
});

it('reports a clock that reads back 2 s from the phone', async () => {
  const { site, connection } = await createSessionFixture();
  site.setConditions({ latencyMs: 4_000 });

  expect(await resolveWithTimers(synchronizeClock(connection))).toEqual({
    status: 'stillDrifting',
    offsetMs: -2_000,
  });
});

it.each(['setClock', 'readClock'])('reports a failure of %s', async (callKind) => {
  const { site, connection } = await createSessionFixture();
  site.failNextCall(callKind);

  expect(await resolveWithTimers(synchronizeClock(connection))).toEqual({
    status: 'commandFailed',
  });
});
