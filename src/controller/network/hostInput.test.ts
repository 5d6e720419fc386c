import { parseHost, parseHostname, parsePort } from './hostInput';

describe('parseHostname', () => {
  it.each([
    [' door-12\n', 'door-12'],
    ['Door-12', 'door-12'],
    ['door-12.', 'door-12'],
    ['door\u00ad-12', 'door-12'],
    ['12b', '12b'],
    ['door-12.site', 'door-12.site'],
    ['a'.repeat(63), 'a'.repeat(63)],
  ])('reads %j as %s', (input, expected) => {
    expect(parseHostname(input).value).toBe(expected);
  });

  it.each([
    ['door_12', '_'],
    ['café', 'é'],
    ['door–12', '–'],
    ['door🚪', '🚪'],
  ])('names the invalid character of %s', (input, character) => {
    expect(parseHostname(input).error).toEqual({ code: 'invalidCharacter', params: { character } });
  });

  it.each([
    ['', 'required'],
    ['front door', 'containsSpace'],
    ['-door', 'misplacedHyphen'],
    ['door-', 'misplacedHyphen'],
    ['door..a', 'misplacedDot'],
    ['101', 'numericHostname'],
    ['10.20.4.60', 'numericHostname'],
    ['a'.repeat(64), 'hostnameTooLong'],
  ])('rejects "%s" with %s', (input, code) => {
    expect(parseHostname(input).error).toMatchObject({ code });
  });
});

describe('parseHost', () => {
  it.each([
    ['Access.Example.', 'access.example'],
    ['0.pool.ntp.org', '0.pool.ntp.org'],
    ['010,020,000,010', '10.20.0.10'],
    ['[2001:DB8:0::5]', '2001:db8::5'],
  ])('reads %s as %s', (input, expected) => {
    expect(parseHost(input).value).toBe(expected);
  });

  it.each([
    ['10.0.0.300', 'invalidAddress'],
    ['10.20.4', 'invalidAddress'],
    ['0x0a.1.1.1', 'invalidAddress'],
    ['0x0a14000a', 'invalidAddress'],
    ['fe80::1%eth0', 'invalidAddress'],
    ['::', 'reservedAddress'],
    ['::1', 'loopbackAddress'],
    ['ff02::1', 'multicastAddress'],
    ['https://access.example:8443/', 'hostOnly'],
    ['access.example:8443', 'hostOnly'],
    ['[2001:db8::5]:8443', 'hostOnly'],
    ['access.example/api', 'hostOnly'],
    [`${'a'.repeat(64)}.example`, 'hostnameTooLong'],
    [`${'abc.'.repeat(63)}example`, 'hostnameTooLong'],
  ])('rejects %s with %s', (input, code) => {
    expect(parseHost(input).error).toMatchObject({ code });
  });
});

describe('parsePort', () => {
  it.each([
    ['1', 1],
    ['65535', 65535],
    [' 0443 ', 443],
    [':8443', 8443],
  ])('reads "%s" as %d', (input, expected) => {
    expect(parsePort(input).value).toBe(expected);
  });

  it.each(['0', '65536', '-22', '8.080', '1e3', '0x16'])('rejects %s', (input) => {
    expect(parsePort(input).error).toEqual({ code: 'invalidPort' });
  });
});
