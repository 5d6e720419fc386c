import {
  convertIntegerToIpv4,
  convertIpv4ToInteger,
  formatSubnet,
  getSubnetMask,
  isInSubnet,
  isOutsideSubnet,
  listHostAddresses,
} from './subnet';

describe('isInSubnet', () => {
  it.each([
    ['10.20.4.255', 24, true],
    ['10.20.5.0', 24, false],
    ['10.20.5.0', 23, true],
    ['192.168.1.1', 0, true],
    ['access.example', 0, false],
    ['fe80::1%eth0', 0, false],
  ])('for %s and 10.20.4.17/%d is %s', (host, prefix, expected) => {
    expect(isInSubnet(host, { ip: '10.20.4.17', prefix })).toBe(expected);
  });
});

describe('isOutsideSubnet', () => {
  it.each([
    ['10.20.4.50', false],
    ['10.20.5.50', true],
    ['2001:db8::5', false],
  ])('for %s and 10.20.4.17/24 is %s', (host, expected) => {
    expect(isOutsideSubnet(host, { ip: '10.20.4.17', prefix: 24 })).toBe(expected);
  });
});

describe('listHostAddresses', () => {
  it.each([
    [30, ['192.168.1.5', '192.168.1.6']],
    [31, ['192.168.1.4', '192.168.1.5']],
    [32, ['192.168.1.5']],
  ])('lists the hosts of a /%d', (prefix, expected) => {
    expect(listHostAddresses({ ip: '192.168.1.5', prefix })).toEqual(expected);
  });
});

it('formats a subnet with its network address', () => {
  expect(formatSubnet({ ip: '10.20.5.17', prefix: 22 })).toBe('10.20.4.0/22');
});

it('gives the mask of a prefix', () => {
  expect(getSubnetMask(22)).toBe('255.255.252.0');
});

it('counts across an octet boundary above 2^31', () => {
  expect(convertIntegerToIpv4(convertIpv4ToInteger('192.168.1.255') + 1)).toBe('192.168.2.0');
});
