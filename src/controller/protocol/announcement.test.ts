import { parseBanner, parseTxtRecord } from './announcement';

const VERSION = 'SSH-2.0-OpenSSH_9.2p1 Debian-2';
const BANNER = `${VERSION} doorctl model=DC-400 mac=024C5710A13F name=front-entrance`;
const TXT = { model: 'DC-400', mac: '024C5710A13F', name: 'front-entrance' };
const IDENTITY = { ...TXT, isSupported: true };

describe('parseBanner', () => {
  it.each([
    ['a banner', `${BANNER}\r\n`],
    ['a banner without a carriage return', `${BANNER}\n`],
    ['a banner after another line', `Authorized use only\r\n${BANNER}\r\n`],
    ['a banner before key exchange bytes', `${BANNER}\r\n\0\0\u0004\n\ufffd`],
    ['a banner with an unknown attribute', `${BANNER} doors=2\r\n`],
  ])('reads the identity from %s', (_description, text) => {
    expect(parseBanner(text)).toEqual({ status: 'controller', identity: IDENTITY });
  });

  it('keeps the spaces in a name', () => {
    expect(parseBanner(`${BANNER} east\r\n`)).toMatchObject({
      identity: { name: 'front-entrance east' },
    });
  });

  it.each([
    ['another SSH server', 'otherDevice', `${VERSION}\r\n`],
    ['another protocol', 'otherDevice', '220 doorctl model=DC-400 mac=024C5710A13F\r\n'],
    ['an invalid MAC', 'otherDevice', `${VERSION} doorctl model=DC-400 mac=024C\r\n`],
    ['1 KiB without a line break', 'otherDevice', 'é'.repeat(512)],
    ['no text', 'silent', ''],
    ['an incomplete banner', 'silent', BANNER],
    ['the OpenSSH penalty line', 'busy', 'Not allowed at this time\r\n'],
  ])('classifies %s as %s', (_description, status, text) => {
    expect(parseBanner(text)).toEqual({ status });
  });
});

describe('parseTxtRecord', () => {
  it('ignores the case of keys', () => {
    expect(parseTxtRecord({ Model: TXT.model, MAC: TXT.mac, NAME: TXT.name })).toEqual(IDENTITY);
  });

  it('marks another model as unsupported', () => {
    expect(parseTxtRecord({ ...TXT, model: 'DC-200' })).toMatchObject({ isSupported: false });
  });

  it.each(['mac', 'model'])('rejects a record without a %s', (key) => {
    expect(parseTxtRecord({ ...TXT, [key]: '' })).toBeNull();
  });

  it.each([
    ['removes control characters from the name', 'fro\u0007nt\n\u202e', 'front'],
    ['truncates the name to 63 code points', '🚪'.repeat(70), '🚪'.repeat(63)],
    ['uses the MAC for a missing name', '', '02:4C:57:10:A1:3F'],
  ])('%s', (_description, name, expected) => {
    expect(parseTxtRecord({ ...TXT, name })).toMatchObject({ name: expected });
  });
});
