import { createDoorHostname } from './doorHostname';

describe('createDoorHostname', () => {
  it.each([
    ['hq', 'Hal 2 Oost', 'hq-hal-2-oost'],
    ['hq', 'Entrée', 'hq-entree'],
    ['hq', 'door_12', 'hq-door-12'],
    ['hq', ' Deur 1.12 (achter)\n', 'hq-deur-1-12-achter'],
    ['hq', 'Manager’s office', 'hq-managers-office'],
    ['hq', 'Zĳingang', 'hq-zijingang'],
    ['hq', '12', 'hq-12'],
    ['hq', 'HQ-Hal 2', 'hq-hal-2'],
    ['hq-b', 'hq b lobby', 'hq-b-lobby'],
    ['door', 'Door12', 'door-12'],
    ['b1', 'B12', 'b1-b12'],
    ['hal', 'Halte 3', 'hal-halte-3'],
    ['', 'Hal 2', 'hal-2'],
  ])('turns the prefix %p and the name %p into %s', (prefix, doorName, expected) => {
    expect(createDoorHostname(prefix, doorName).value).toBe(expected);
  });

  it.each([
    ['hq', '', { code: 'required' }],
    ['hq', ' -_ ', { code: 'required' }],
    ['hq', 'a'.repeat(61), { code: 'hostnameTooLong', params: { maxLength: 63 } }],
    ['hq', '門 1', { code: 'invalidCharacter', params: { character: '門' } }],
    ['', '12', { code: 'numericHostname' }],
  ])('rejects the prefix %p and the name %p with %j', (prefix, doorName, expected) => {
    expect(createDoorHostname(prefix, doorName).error).toEqual(expected);
  });
});
