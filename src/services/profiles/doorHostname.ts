import { MAX_HOSTNAME_LENGTH, parseHostname } from '@controller/network/hostInput';
import { acceptInput, rejectInput, type ParseResult } from '@controller/parseResult';

import { createSlug } from '../slug';

/** Leaves room for the hyphen and a door name of one character. */
const MAX_PREFIX_LENGTH = MAX_HOSTNAME_LENGTH - 2;

/** `HQ`, `hq-` and `hq_` all give `hq`. An empty prefix is valid. */
export function parseHostnamePrefix(input: string): ParseResult<string> {
  const prefix = createSlug(input);
  if (prefix.length > MAX_PREFIX_LENGTH) {
    return rejectInput({ code: 'hostnameTooLong', params: { maxLength: MAX_PREFIX_LENGTH } });
  }
  const shortestHostname = createDoorHostname(prefix, 'a');
  return shortestHostname.isValid ? acceptInput(prefix) : shortestHostname;
}

/** `door-12` and `door12` have the prefix `door`, but `doorway` does not, nor does `b12` have `b1`. */
function removeTypedPrefix(slug: string, hostnamePrefix: string): string {
  const remainder = slug.startsWith(hostnamePrefix) ? slug.slice(hostnamePrefix.length) : '';
  if (remainder.startsWith('-')) {
    return remainder.slice(1);
  }
  return /^\d/.test(remainder) && /\D$/.test(hostnamePrefix) ? remainder : slug;
}

/** With the prefix `hq`, both `Hal 2 Oost` and `HQ hal 2 oost` give `hq-hal-2-oost`. */
export function createDoorHostname(hostnamePrefix: string, doorName: string): ParseResult<string> {
  const slug = createSlug(doorName);
  if (slug === '' || hostnamePrefix === '') {
    return parseHostname(slug);
  }
  return parseHostname(`${hostnamePrefix}-${removeTypedPrefix(slug, hostnamePrefix)}`);
}
