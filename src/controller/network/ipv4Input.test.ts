import { parseIpv4, parseIpv4WithPrefix, parsePrefix } from './ipv4Input';

describe('parseIpv4', () => {
  it.each([
    ['surrounding spaces', '  10.20.4.60 '],
    ['a pasted line break', '10.20.4.60\r\n'],
    ['commas', '10,20,4,60'],
    ['leading zeros', '010.020.004.060'],
    ['a trailing dot', '10.20.4.60.'],
    ['a space after each dot', '10. 20. 4. 60'],
    ['non-breaking spaces', '\u00a010.20.4.60\u202f'],
    ['zero-width characters and direction marks', '\u202a10.20.\u200b4.60\u202c'],
    ['full-width characters', '１０．２０．４．６０'],
  ])('normalizes %s', (_description, input) => {
    expect(parseIpv4(input).value).toBe('10.20.4.60');
  });

  it.each([
    [' ', 'required'],
    ['10.20.4', 'invalidAddress'],
    ['0x0a.1.1.1', 'invalidAddress'],
    ['10.0.0.300', 'invalidAddress'],
    ['10.20..60', 'invalidAddress'],
    ['10.20.4.6 0', 'invalidAddress'],
    ['10.20.4.60.1', 'invalidAddress'],
    ['169083964', 'invalidAddress'],
    ['0.0.0.0', 'reservedAddress'],
    ['255.255.255.0', 'reservedAddress'],
    ['127.0.0.1', 'loopbackAddress'],
    ['224.0.0.251', 'multicastAddress'],
    ['255.255.255.255', 'broadcastAddress'],
  ])('rejects "%s" with %s', (input, code) => {
    expect(parseIpv4(input).error).toEqual({ code });
  });
});

describe('parsePrefix', () => {
  it.each([
    ['24', 24],
    ['/24', 24],
    [' / 24 ', 24],
    ['255.255.255.0', 24],
    ['255,255,252,000', 22],
    ['0', 0],
    ['32', 32],
  ])('reads "%s" as %d', (input, expected) => {
    expect(parsePrefix(input).value).toBe(expected);
  });

  it.each([
    ['', 'required'],
    ['33', 'invalidPrefix'],
    ['-1', 'invalidPrefix'],
    ['2.4', 'invalidPrefix'],
    ['255.0.255.0', 'nonContiguousMask'],
    ['0.0.0.255', 'nonContiguousMask'],
  ])('rejects "%s" with %s', (input, code) => {
    expect(parsePrefix(input).error).toEqual({ code });
  });
});

describe('parseIpv4WithPrefix', () => {
  it.each([
    ['10.20.4.60', null],
    ['10.20.4.60/', null],
    ['10.20.4.60/22', 22],
    ['10.20.4.60 / 255.255.0.0', 16],
  ])('reads the prefix of "%s" as %s', (input, prefix) => {
    expect(parseIpv4WithPrefix(input).value).toEqual({ ip: '10.20.4.60', prefix });
  });

  it('rejects an invalid prefix', () => {
    expect(parseIpv4WithPrefix('10.20.4.60/33').error).toEqual({ code: 'invalidPrefix' });
  });
});
