import { parseCommandLine } from './commandLine';

it('serves loopback without mDNS by default', () => {
  expect(parseCommandLine([])).toEqual({
    address: { ip: '127.0.0.1', prefix: 8 },
    port: 2222,
    hasMdns: false,
  });
});

it.each([
  ['--host', '0.0.0.0'],
  ['--host', 'laptop.example'],
  ['--port', '65536'],
  ['--port', 'ssh'],
])('rejects %s %s and names the option', (option, value) => {
  expect(() => parseCommandLine([option, value])).toThrow(`${option} must be`);
});
