import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createConfig } from '@test/fixtures/createConfig';

import { parseProfileInputs } from './parseProfileInputs';
import {
  createEmptyProfileInputs,
  createInputsFromConfig,
  normalizeProfileInput,
} from './profileInputs';

describe('createInputsFromConfig', () => {
  it('needs only a name to give a profile with the settings of the controller', () => {
    const config = createConfig({ security: { newPassword: NEW_PASSWORD } });

    const inputs = { ...createInputsFromConfig(config), 'profile.name': 'Head office' };

    expect(parseProfileInputs(inputs, []).value).toMatchObject({
      settings: {
        network: { firstAddress: '10.20.4.50', prefix: 24, gateway: '10.20.4.1' },
        server: config.server,
        time: config.time,
      },
      newPassword: NEW_PASSWORD,
    });
  });

  it.each([
    [26, '10.20.4.62'],
    [24, '10.20.4.254'],
    [16, '10.20.4.254'],
  ])('ends the range of a /%i at %s', (prefix, expected) => {
    const inputs = createInputsFromConfig(createConfig({ network: { prefix } }));

    expect(inputs['profile.lastAddress']).toBe(expected);
  });
});

describe('normalizeProfileInput', () => {
  it.each([
    ['profile.name', ' Head \n office ', 'Head office'],
    ['profile.hostnamePrefix', 'HQ_', 'hq'],
    ['profile.lastAddress', '010,020,004,099', '10.20.4.99'],
    ['network.prefix', '255.255.255.0', '24'],
  ])('turns %s %p into %p', (field, input, expected) => {
    const inputs = { ...createEmptyProfileInputs('UTC'), [field]: input };

    expect(normalizeProfileInput(inputs, field)).toEqual({ [field]: expected });
  });
});
