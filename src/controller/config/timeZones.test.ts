import tzdata from 'tzdata';

import timeZoneNames from './timeZoneNames.json';
import { parseTimeZone, searchTimeZones } from './timeZones';

it('has the names of the installed tzdata (npm run update:time-zones)', () => {
  expect(timeZoneNames).toEqual(Object.keys(tzdata.zones).sort());
});

describe('parseTimeZone', () => {
  it.each([
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['Europe/Kiev', 'Europe/Kiev'],
    ['UTC', 'UTC'],
    [' europe/AMSTERDAM ', 'Europe/Amsterdam'],
    ['America/New York', 'America/New_York'],
  ])('reads "%s" as %s', (input, expected) => {
    expect(parseTimeZone(input).value).toBe(expected);
  });

  it.each(['Europe/Utrecht', 'constructor', '+01:00'])('rejects %s', (input) => {
    expect(parseTimeZone(input).error).toEqual({ code: 'unknownTimeZone' });
  });
});

describe('searchTimeZones', () => {
  it.each([
    ['new york', ['America/New_York']],
    [' AMSTERDAM', ['Europe/Amsterdam']],
    ['europe/ams', ['Europe/Amsterdam']],
    ['São Paulo', ['America/Sao_Paulo']],
    ['utc', ['UTC']],
    ['gmt+1', []],
  ])('finds for "%s" %j', (query, expected) => {
    expect(searchTimeZones(query)).toEqual(expected);
  });

  it('ranks a city that starts with the query first', () => {
    expect(searchTimeZones('ber').slice(0, 2)).toEqual(['Atlantic/Bermuda', 'Europe/Berlin']);
  });

  it('lists every city for an empty query', () => {
    expect(searchTimeZones('').length).toBeGreaterThan(400);
  });
});
