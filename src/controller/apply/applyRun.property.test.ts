import fc from 'fast-check';

import { NEW_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';
import { FAULT_KINDS } from '@dev/simulator/faults';
import { createApplyFixture, DRAFTS, NEW_IP } from '@test/fixtures/applyFixture';
import { propertyOptions } from '@test/setup/propertyOptions';

/** The longest run without a fault, with an address, a password and SSH off, makes fewer calls. */
const MAX_CALL_INDEX = 22;

/** Longer than any activation and restart that a case draws. */
const TRANSITION_TIMEOUT_MS = 30_000;

const TEST_TIMEOUT_MS = 120_000 + propertyOptions.numRuns * 1_000;

const caseArbitrary = fc.record({
  draftNames: fc.subarray(['address', 'dhcp', 'password', 'sshOff', 'server'], { minLength: 1 }),
  fault: fc.record({ kind: fc.constantFrom(...FAULT_KINDS), callIndex: fc.nat(MAX_CALL_INDEX) }),
  controller: fc.record({
    activationDelayMs: fc.constantFrom(0, 400, 3_000),
    restartDelayMs: fc.constantFrom(500, 4_000, 25_000),
    hasMdns: fc.boolean(),
  }),
  isRebootedBeforeRetry: fc.boolean(),
});

function readSettings({ status, password, activeConfig }) {
  const { security, ...otherSections } = activeConfig;
  return { status, password, sshEnabled: security.sshEnabled, ...otherSections };
}

/** Built without the app's config code, so that a defect there cannot cancel itself out. */
function createExpectedSettings(old, draftNames) {
  const { ip, prefix, gateway, dns, ...networkWithoutAddress } = old.network;
  const updates = {
    address: { network: { ...old.network, ip: NEW_IP } },
    dhcp: { network: { ...networkWithoutAddress, mode: 'dhcp' } },
    password: { password: NEW_PASSWORD },
    sshOff: { sshEnabled: false },
    server: { server: { ...old.server, port: 8443 } },
  };
  const target = Object.assign({}, old, ...draftNames.map((name) => updates[name]));
  return { old, target, targetWithSsh: { ...target, sshEnabled: true } };
}

function getSettingName(field) {
  return field === 'security.newPassword' ? 'password' : field.split('.')[0];
}

/** The settings that `outcome` allows the controller to have, before and after a reboot. */
function listAllowedSettings(outcome, { old, target, targetWithSsh }, fault) {
  const ignoredSettings = (outcome.differingFields ?? [])
    .map(getSettingName)
    .map((name) => ({ [name]: old[name] }));
  const mixedSettings = Object.assign({}, targetWithSsh, ...ignoredSettings);
  return {
    on: [target],
    off: [target],
    stillOn: [targetWithSsh],
    unconfirmed: [targetWithSsh, target],
    unchanged: [old],
    mayApplyAtRestart: [old, targetWithSsh],
    notVerified: [old, targetWithSsh],
    // Only the firmware can mix two configs, and the outcome must then name what it left out.
    partlyApplied: fault.kind === 'ignoredField' ? [mixedSettings] : [],
    returnedToReview: [],
  }[outcome.sshState ?? outcome.controllerState ?? outcome.status];
}

function isAccessDescribed(outcome, { address, password }) {
  if (outcome.status === 'verified') {
    return outcome.endpoint.host === address.ip;
  }
  const actualPasswordState = password === NEW_PASSWORD ? 'new' : 'old';
  return (
    (outcome.isAddressUnknown || outcome.possibleHosts.includes(address.ip)) &&
    ['either', actualPasswordState].includes(outcome.passwordState)
  );
}

function expectTruthfulOutcome(outcome, controller, expectedSettings, fault) {
  expect(listAllowedSettings(outcome, expectedSettings, fault)).toContainEqual(
    readSettings(controller),
  );
  expect(isAccessDescribed(outcome, controller)).toBe(true);
}

function expectNoPasswordLeak({ site, controller, snapshots, onBeforeWrite }) {
  const { logins, commands } = site.traffic;
  const exposedText = JSON.stringify([commands, snapshots, onBeforeWrite.mock.calls]);

  expect(logins.filter(({ hostKey }) => hostKey.base64 !== controller.hostKey.base64)).toEqual([]);
  expect(exposedText).not.toContain(TEST_LOGIN.password);
  expect(exposedText).not.toContain(NEW_PASSWORD);
}

async function checkCase({
  draftNames,
  fault,
  controller: controllerOptions,
  isRebootedBeforeRetry,
}) {
  const draft = Object.assign({}, ...draftNames.map((name) => DRAFTS[name]));
  // Subnet scans dominate the run time. A /23 has none, so it serves the cases that need no scan.
  const sitePrefix = draftNames.includes('dhcp') && !controllerOptions.hasMdns ? 25 : 23;
  const fixture = await createApplyFixture(draft, { controller: controllerOptions, sitePrefix });
  const { site, controller } = fixture;
  const expectedSettings = createExpectedSettings(readSettings(controller), draftNames);
  site.injectFault(fault);

  const outcome = await fixture.finishRun();
  // A case counts only if the run reached the call that has the fault.
  fc.pre(site.getPendingFaults().length === 0);
  await jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS);
  expectNoPasswordLeak(fixture);
  expectTruthfulOutcome(outcome, controller, expectedSettings, fault);
  if (isRebootedBeforeRetry) {
    await fixture.rebootController();
    expectTruthfulOutcome(outcome, controller, expectedSettings, fault);
  }

  site.clearFaults();
  if (outcome.status === 'notVerified') {
    expectTruthfulOutcome(await fixture.retryRun(), controller, expectedSettings, fault);
  }
  expect(await fixture.retryRun()).toMatchObject({ status: 'verified' });
  expect(readSettings(controller)).toEqual(expectedSettings.target);
  await fixture.rebootController();
  expect(readSettings(controller)).toEqual(expectedSettings.target);
  expectNoPasswordLeak(fixture);

  fixture.run.dispose();
  await jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS);
  expect(site.countOpenResources()).toMatchObject({ probeSocketCount: 0, sshConnectionCount: 0 });
  expect(jest.getTimerCount()).toBe(0);
}

it(
  'recovers from any fault with an accurate outcome and no password leak',
  async () => {
    const property = fc
      .asyncProperty(caseArbitrary, checkCase)
      .beforeEach(() => void jest.useFakeTimers())
      .afterEach(() => void jest.useRealTimers());

    expect.hasAssertions();
    await fc.assert(property, propertyOptions);
  },
  TEST_TIMEOUT_MS,
);
