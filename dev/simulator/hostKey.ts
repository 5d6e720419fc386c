import { fromByteArray } from 'base64-js';

import type { HostKey } from '@controller/transports';

const KEY_TYPE = 'ssh-ed25519';
const PUBLIC_KEY_LENGTH = 32;

/** An RFC 4251 string, for ASCII `text` of at most 255 characters. */
function encodeSshString(text: string): number[] {
  return [0, 0, 0, text.length, ...new TextEncoder().encode(text)];
}

/** A well-formed key blob with no private key. `hostId` and `generation` determine its bytes. */
export function createHostKey(hostId: string, generation = 0): HostKey {
  const publicKey = `${generation}/${hostId}`.padEnd(PUBLIC_KEY_LENGTH).slice(0, PUBLIC_KEY_LENGTH);
  const blob = Uint8Array.from([KEY_TYPE, publicKey].flatMap(encodeSshString));
  return { type: KEY_TYPE, base64: fromByteArray(blob) };
}
