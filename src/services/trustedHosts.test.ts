import { TEST_LOGIN } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { launchServices } from '@test/fixtures/launchServices';

const CONTACT = { mac: '024C5710A13F', name: 'front-entrance', ip: '10.20.4.50' };
const FIRST_KEY = { ...CONTACT, hostKeyType: 'ssh-ed25519', fingerprintSha256: 'SHA256:first' };
const SECOND_KEY = { ...FIRST_KEY, fingerprintSha256: 'SHA256:second' };
const LOGIN = { ...CONTACT, ip: '10.20.4.60', username: TEST_LOGIN.username };

let phone;
let trustedHosts;

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_000 });
  phone = createSimulatedPhone();
  ({ trustedHosts } = await launchServices({ phone }));
  await trustedHosts.trustHost(FIRST_KEY);
  jest.setSystemTime(2_000);
});

it('finds a trusted key after a relaunch', async () => {
  const relaunched = await launchServices({ phone });

  expect(relaunched.trustedHosts.findTrustedHost(CONTACT.mac)).toMatchObject({
    hostKeyType: 'ssh-ed25519',
    fingerprintSha256: 'SHA256:first',
  });
});

it('refuses to treat a changed key as a first contact', async () => {
  await expect(trustedHosts.trustHost(SECOND_KEY)).rejects.toThrow('another key');
});

it('removes the old key on replacement', async () => {
  await trustedHosts.replaceHostKey(SECOND_KEY);

  expect(trustedHosts.getSnapshot()).toMatchObject([
    { fingerprintSha256: 'SHA256:second', firstTrustedMs: 2_000 },
  ]);
});

it('keeps the last username on replacement', async () => {
  await trustedHosts.recordLogin(LOGIN);

  await trustedHosts.replaceHostKey(SECOND_KEY);

  expect(trustedHosts.findTrustedHost(CONTACT.mac).lastUsername).toBe(TEST_LOGIN.username);
});

it('records the time, address and username of a login', async () => {
  await trustedHosts.recordLogin(LOGIN);

  expect(trustedHosts.findTrustedHost(CONTACT.mac)).toMatchObject({
    firstTrustedMs: 1_000,
    lastUsedMs: 2_000,
    lastIp: '10.20.4.60',
    lastUsername: TEST_LOGIN.username,
  });
});

it('lists the most recently used host first', async () => {
  await trustedHosts.trustHost({ ...SECOND_KEY, mac: '024C5710B207' });

  expect(trustedHosts.getSnapshot().map((host) => host.mac)).toEqual(['024C5710B207', CONTACT.mac]);
});

it('does not trust a forgotten host again on a later login', async () => {
  await trustedHosts.forgetHost(CONTACT.mac);

  await trustedHosts.recordLogin(LOGIN);

  expect(trustedHosts.findTrustedHost(CONTACT.mac)).toBeNull();
});

it('throws instead of reporting an unreadable host as unknown', async () => {
  phone.storedValues.set(`trustedHost.${CONTACT.mac}`, 'corrupt');

  const relaunched = await launchServices({ phone });

  expect(() => relaunched.trustedHosts.findTrustedHost(CONTACT.mac)).toThrow('unreadable');
});
