import fc from 'fast-check';

import { createConfig } from '@test/fixtures/createConfig';
import { propertyOptions } from '@test/setup/propertyOptions';

import {
  MAX_REASON_LENGTH,
  parseClockOutput,
  parseConfigOutput,
  parseIdentifyOutput,
  parseRejectionReason,
} from './commandOutput';
import { CONFIG_FIELDS } from '../config/fields';
import { parseConfigDraft } from '../config/parseConfigDraft';
import { MAX_COMMAND_OUTPUT_BYTES } from '../transports';

const textArbitrary = fc.string({ unit: 'binary' });

/** A valid config in which one field has an arbitrary value. */
const configOutputArbitrary = fc
  .tuple(fc.constantFrom(...CONFIG_FIELDS), fc.oneof(fc.jsonValue(), textArbitrary, fc.integer()))
  .map(([field, value]) => {
    const [section, property] = field.split('.');
    return JSON.stringify(createConfig({ [section]: { [property]: value } }));
  });

const outputArbitrary = fc.oneof(
  textArbitrary,
  fc.json(),
  fc.bigInt().map(String),
  configOutputArbitrary,
  fc
    .record({
      mac: textArbitrary,
      model: textArbitrary,
      firmware: fc.jsonValue(),
      name: textArbitrary,
    })
    .map((identity) => JSON.stringify(identity)),
  fc
    .constantFrom('[', '{"a":', ' ', '9')
    .map((text) => text.padEnd(MAX_COMMAND_OUTPUT_BYTES, text)),
);

it.each([parseIdentifyOutput, parseConfigOutput, parseClockOutput])(
  '%p never throws',
  (parseOutput) => {
    const property = fc.property(outputArbitrary, (stdout) => {
      expect(() => parseOutput(stdout)).not.toThrow();
    });

    fc.assert(property, propertyOptions);
  },
);

it('accepts only configs that a draft can be put on', () => {
  const link = { status: 'wired', ip: '10.20.4.17', prefix: 24 };
  const property = fc.property(configOutputArbitrary, (stdout) => {
    const config = parseConfigOutput(stdout);
    fc.pre(config !== null);

    expect(() => parseConfigDraft(config, { 'network.ip': '10.20.4.60' }, link)).not.toThrow();
  });

  fc.assert(property, propertyOptions);
});

it('makes any stderr one line of limited length', () => {
  const linePattern = new RegExp(`^\\P{Cc}{0,${MAX_REASON_LENGTH}}$`, 'u');
  const property = fc.property(outputArbitrary, (stderr) => {
    expect(parseRejectionReason(stderr)).toMatch(linePattern);
  });

  fc.assert(property, propertyOptions);
});

it('leaves a cleaned rejection reason unchanged', () => {
  const property = fc.property(outputArbitrary.map(parseRejectionReason), (reason) => {
    expect(parseRejectionReason(reason)).toBe(reason);
  });

  fc.assert(property, propertyOptions);
});
