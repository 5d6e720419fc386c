import fc from 'fast-check';

import { propertyOptions } from '@test/setup/propertyOptions';

import { parseBanner, parseTxtRecord, sanitizeDisplayText } from './announcement';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', size: 'medium' }),
  fc.string({ unit: 'binary-ascii', size: 'medium' }),
);
const DISPLAY_TEXT = /^\P{Cc}{1,63}$/u;

it('never finds a controller in arbitrary text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(['silent', 'otherDevice']).toContain(parseBanner(`SSH-2.0-${text}`).status);
    }),
    propertyOptions,
  );
});

it('gives a displayable name for any banner name', () => {
  fc.assert(
    fc.property(textArbitrary, (name) => {
      const banner = `SSH-2.0-x doorctl model=DC-400 mac=024C5710A13F name=${name}\r\n`;

      expect(parseBanner(banner).identity.name).toMatch(DISPLAY_TEXT);
    }),
    propertyOptions,
  );
});

it('gives a displayable name for any TXT record with a model and a MAC', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.dictionary(textArbitrary, textArbitrary),
      (name, otherEntries) => {
        const txt = { model: 'DC-400', mac: '024C5710A13F', name, ...otherEntries };

        expect(parseTxtRecord(txt).name).toMatch(DISPLAY_TEXT);
      },
    ),
    propertyOptions,
  );
});

it('sanitizes twice to the same text as once', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const sanitizedText = sanitizeDisplayText(text);

      expect(sanitizeDisplayText(sanitizedText)).toBe(sanitizedText);
    }),
    propertyOptions,
  );
});
