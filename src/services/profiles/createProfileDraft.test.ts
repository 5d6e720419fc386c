import { parseConfigDraft } from '@controller/config/parseConfigDraft';
import { SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';
import { createProfileSettings } from '@test/fixtures/createProfileSettings';

import { createProfileDraft } from './createProfileDraft';

const PROFILE = createProfileSettings({ prefix: 23, gateway: null, dns: [] });
const DOOR = { hostname: 'hq-lobby', address: '10.20.4.60', password: SITE_PROFILE_PASSWORD };

function parseProfileDraft(profile, door) {
  const draft = createProfileDraft(profile, door);
  return parseConfigDraft(createConfig(), draft, { status: 'disconnected' });
}

it('gives a valid target with every value of the profile and the door', () => {
  expect(parseProfileDraft(PROFILE, DOOR)).toMatchObject({
    errors: [],
    targetConfig: {
      network: { ip: '10.20.4.60', prefix: 23, gateway: null, dns: [], hostname: 'hq-lobby' },
      server: PROFILE.server,
      time: PROFILE.time,
      security: { newPassword: SITE_PROFILE_PASSWORD, sshEnabled: true },
    },
  });
});

it('keeps the password of the controller when the profile has none', () => {
  const { targetConfig } = parseProfileDraft(PROFILE, { ...DOOR, password: null });

  expect(targetConfig.security.newPassword).toBeNull();
});

it('does not skip the warning for a switch to DHCP', () => {
  const { warnings } = parseProfileDraft({ ...PROFILE, network: { mode: 'dhcp' } }, DOOR);

  expect(warnings).toMatchObject([{ code: 'switchToDhcp' }]);
});
