import fc from 'fast-check';
import { isIP } from 'node:net';

import { SITE_LINK } from '@test/fixtures/links';
import { typedTextArbitrary } from '@test/fixtures/typedTextArbitrary';
import { propertyOptions } from '@test/setup/propertyOptions';

import { normalizeConnectAddress, parseConnectAddress } from './connectAddress';

it('normalizes twice to the same inputs as once', () => {
  fc.assert(
    fc.property(typedTextArbitrary, typedTextArbitrary, (host, port) => {
      const normalizedInputs = normalizeConnectAddress({ host, port });

      expect(normalizeConnectAddress(normalizedInputs)).toEqual(normalizedInputs);
    }),
    propertyOptions,
  );
});

it('accepts only hosts that are IP literals', () => {
  fc.assert(
    fc.property(typedTextArbitrary, (host) => {
      const { endpoint } = parseConnectAddress({ host, port: '22' }, SITE_LINK);
      fc.pre(endpoint !== null);

      expect(isIP(endpoint.host.split('%')[0])).not.toBe(0);
    }),
    propertyOptions,
  );
});
