import fc from 'fast-check';

import { parseConfigFile } from '@dev/simulator/firmware/deviceConfig';
import { createConfig } from '@test/fixtures/createConfig';
import { SITE_LINK } from '@test/fixtures/links';
import { typedTextArbitrary } from '@test/fixtures/typedTextArbitrary';
import { propertyOptions } from '@test/setup/propertyOptions';

import { normalizeInput } from './configInputs';
import { parseConfigDraft } from './parseConfigDraft';
import { serializeConfig } from './schema';

const fieldInputArbitrary = fc.oneof(
  fc.tuple(
    fc.constantFrom(
      'network.ip',
      'network.prefix',
      'network.gateway',
      'network.hostname',
      'server.host',
      'server.port',
      'time.timezone',
    ),
    typedTextArbitrary,
  ),
  fc.tuple(
    fc.constantFrom('network.dns', 'time.ntpServers'),
    fc.array(typedTextArbitrary, { maxLength: 4 }),
  ),
);

function normalizeDraft(draft, field) {
  return { ...draft, ...normalizeInput(draft, field) };
}

function parseDraft(draft) {
  const { targetConfig, errors } = parseConfigDraft(createConfig(), draft, SITE_LINK);
  return { targetConfig, errors };
}

it('normalizes twice to the same draft as once', () => {
  fc.assert(
    fc.property(fieldInputArbitrary, ([field, input]) => {
      const normalizedDraft = normalizeDraft({ [field]: input }, field);

      expect(normalizeDraft(normalizedDraft, field)).toEqual(normalizedDraft);
    }),
    propertyOptions,
  );
});

it('parses a draft to the same result before and after normalization', () => {
  fc.assert(
    fc.property(fieldInputArbitrary, ([field, input]) => {
      const draft = { [field]: input };

      expect(parseDraft(normalizeDraft(draft, field))).toEqual(parseDraft(draft));
    }),
    propertyOptions,
  );
});

it('accepts only drafts whose config file the simulated firmware accepts', () => {
  fc.assert(
    fc.property(fieldInputArbitrary, ([field, input]) => {
      const { targetConfig, errors } = parseDraft({ [field]: input });
      fc.pre(errors.length === 0);

      expect(parseConfigFile(serializeConfig(targetConfig))).toMatchObject({ status: 'valid' });
    }),
    propertyOptions,
  );
});
