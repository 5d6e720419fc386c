import { isSupportedModel } from './supportedModels';
import type { AnnouncedIdentity, EndpointProbeResult } from '../discovery/types';
import { formatMac, normalizeMac } from '../network/mac';
import { MAX_PROBE_BYTES } from '../network/tcpProbe';
import { removeControlCharacters } from '../text';

/** Controllers announce `_doorctl._tcp`. */
export const MDNS_SERVICE_NAME = 'doorctl';

const MAX_DISPLAY_LENGTH = 63;
const BANNER_MARKER = ' doorctl ';

/** OpenSSH sends these in place of its version line to a penalized client, and when overloaded. */
const BUSY_LINE = /^(Not allowed at this time|Exceeded MaxStartups)/;

/** Makes a name or model from the network fit for display: one line of at most 63 code points. */
export function sanitizeDisplayText(text: string): string {
  const codePoints = Array.from(removeControlCharacters(text).trim());
  return codePoints.slice(0, MAX_DISPLAY_LENGTH).join('').trim();
}

function parseIdentity(entries: [key: string, value: string][]): AnnouncedIdentity | null {
  // RFC 6763 §6.4: keys are case-insensitive, and the first of duplicate keys applies.
  function getValue(expectedKey: string): string {
    const [, value = ''] = entries.find(([key]) => key.toLowerCase() === expectedKey) ?? [];
    return sanitizeDisplayText(value);
  }

  const mac = normalizeMac(getValue('mac'));
  const model = getValue('model');
  if (mac === null || model === '') {
    return null;
  }
  const name = getValue('name') || formatMac(mac);
  return { mac, name, model, isSupported: isSupportedModel(model) };
}

/** Null unless the record has a MAC and a model. */
export function parseTxtRecord(txt: Record<string, string>): AnnouncedIdentity | null {
  return parseIdentity(Object.entries(txt));
}

function parseVersionLine(line: string): AnnouncedIdentity | null {
  const markerIndex = line.indexOf(BANNER_MARKER);
  if (markerIndex === -1) {
    return null;
  }
  // A value extends to the next key, so a name can contain spaces.
  const attributes = line.slice(markerIndex + BANNER_MARKER.length).split(/ (?=\w+=)/);
  return parseIdentity(
    attributes.map((attribute) => {
      const [key = '', ...valueParts] = attribute.split('=');
      return [key, valueParts.join('=')];
    }),
  );
}

/** Classifies the text that a probe received from an open port. */
export function parseBanner(receivedText: string): EndpointProbeResult {
  if (BUSY_LINE.test(receivedText)) {
    return { status: 'busy' };
  }
  const completeLines = receivedText.split('\n').slice(0, -1);
  const identity = parseVersionLine(completeLines.find((line) => line.startsWith('SSH-')) ?? '');
  if (identity !== null) {
    return { status: 'controller', identity };
  }
  const hasReachedLimit = new TextEncoder().encode(receivedText).length >= MAX_PROBE_BYTES;
  return { status: completeLines.length > 0 || hasReachedLimit ? 'otherDevice' : 'silent' };
}
