import { fromByteArray, toByteArray } from 'base64-js';

import type { HostKey } from '../transports';
import type { HostKeyFingerprint, TrustDecision } from './types';

export type ComputeSha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

/** Returns the fingerprint as `ssh-keygen -l` prints it. */
export async function computeFingerprint(
  hostKey: HostKey,
  computeSha256: ComputeSha256,
): Promise<string> {
  const digest = await computeSha256(toByteArray(hostKey.base64));
  return `SHA256:${fromByteArray(digest).replace(/=+$/, '')}`;
}

/** `trustedKey` is the key stored for the controller's MAC, if there is one. */
export function decideTrust(
  presentedKey: HostKeyFingerprint,
  trustedKey: HostKeyFingerprint | null | undefined,
): TrustDecision {
  if (!trustedKey) {
    return 'firstContact';
  }
  const isSameKey =
    trustedKey.hostKeyType === presentedKey.hostKeyType &&
    trustedKey.fingerprintSha256 === presentedKey.fingerprintSha256;
  return isSameKey ? 'trusted' : 'changed';
}
