import type { FieldError } from './issues';
// The names from `tzdata` without its 200 KB of rules. `npm run update:time-zones` writes the file.
import timeZoneNames from './timeZoneNames.json';
import { acceptInput, rejectInput, type ParseResult } from '../parseResult';
import { normalizeText, toSearchText } from '../text';

/** Excludes legacy aliases, and `Etc/GMT+1`, whose sign is the opposite of what people expect. */
const LISTED_NAME =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

interface SearchEntry {
  name: string;
  searchText: string;
  citySearchText: string;
}

let namesByLowercaseName: Map<string, string> | undefined;
let searchEntries: SearchEntry[] | undefined;

/** Accepts every IANA name and alias in any letter case. The value has the case that IANA uses. */
export function parseTimeZone(input: string): ParseResult<string, FieldError> {
  namesByLowercaseName ??= new Map(timeZoneNames.map((name) => [name.toLowerCase(), name]));
  const text = normalizeText(input);
  const name = namesByLowercaseName.get(text.toLowerCase().replace(/ /g, '_'));
  if (name === undefined) {
    return rejectInput({ code: text === '' ? 'required' : 'unknownTimeZone' });
  }
  return acceptInput(name);
}

function createSearchEntry(name: string): SearchEntry {
  const city = name.slice(name.lastIndexOf('/') + 1);
  return { name, searchText: toSearchText(name), citySearchText: toSearchText(city) };
}

/**
 * The zones that contain every word of `query`, alphabetically, after those whose city starts with
 * it. An empty `query` lists all.
 */
export function searchTimeZones(query: string): string[] {
  searchEntries ??= timeZoneNames.filter((name) => LISTED_NAME.test(name)).map(createSearchEntry);
  const queryText = toSearchText(query);
  const words = queryText.split(' ');
  const matches = searchEntries.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  return [
    ...matches.filter(({ citySearchText }) => citySearchText.startsWith(queryText)),
    ...matches.filter(({ citySearchText }) => !citySearchText.startsWith(queryText)),
  ].map(({ name }) => name);
}
