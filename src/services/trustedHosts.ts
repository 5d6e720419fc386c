import { z } from 'zod';

import type { HostKeyFingerprint } from '@controller/session/types';
import type { SnapshotSource } from '@controller/snapshotSource';

import type { CollectionDefinition, StoredCollection } from './storage/storedCollection';

const trustedHostSchema = z.object({
  mac: z.string(),
  /** The controller's last known name. */
  name: z.string(),
  hostKeyType: z.string(),
  fingerprintSha256: z.string(),
  firstTrustedMs: z.number(),
  lastUsedMs: z.number(),
  lastIp: z.string(),
  /** Null until a login has succeeded. */
  lastUsername: z.string().nullable(),
});

export type TrustedHost = Readonly<z.infer<typeof trustedHostSchema>>;

export const TRUSTED_HOSTS_DEFINITION: CollectionDefinition<TrustedHost> = {
  keyPrefix: 'trustedHost.',
  schema: trustedHostSchema,
  migrations: [],
  getId: (host) => host.mac,
  compareItems: (first, second) => second.lastUsedMs - first.lastUsedMs,
};

interface HostContact {
  mac: string;
  name: string;
  ip: string;
}

type PresentedHostKey = HostContact & HostKeyFingerprint;

/** The snapshot lists the most recently used host first. */
export interface TrustedHostStore extends SnapshotSource<readonly TrustedHost[]> {
  /** The input of a trust decision. Throws while the store is unreadable or not loaded. */
  findTrustedHost(mac: string): TrustedHost | null;
  /** For a first contact. Rejects if `mac` is trusted with another key. */
  trustHost(presentedKey: PresentedHostKey): Promise<void>;
  /** For a changed key. Removes the old key and keeps the last username. */
  replaceHostKey(presentedKey: PresentedHostKey): Promise<void>;
  /** Does nothing if `mac` is not trusted. */
  recordLogin(login: HostContact & { username: string }): Promise<void>;
  forgetHost(mac: string): Promise<void>;
}

function createTrustedHost(
  { ip, ...presentedKey }: PresentedHostKey,
  lastUsername: string | null,
): TrustedHost {
  const nowMs = Date.now();
  return { ...presentedKey, firstTrustedMs: nowMs, lastUsedMs: nowMs, lastIp: ip, lastUsername };
}

export function createTrustedHostStore(hosts: StoredCollection<TrustedHost>): TrustedHostStore {
  return {
    ...hosts.source,
    findTrustedHost: hosts.findItem,
    trustHost: (presentedKey) =>
      hosts.updateItem(presentedKey.mac, (host) => {
        if (host && host.fingerprintSha256 !== presentedKey.fingerprintSha256) {
          throw new Error('presentedKey.mac is trusted with another key; call replaceHostKey');
        }
        return host ?? createTrustedHost(presentedKey, null);
      }),
    replaceHostKey: (presentedKey) =>
      hosts.updateItem(presentedKey.mac, (host) =>
        createTrustedHost(presentedKey, host?.lastUsername ?? null),
      ),
    recordLogin: ({ mac, name, ip, username }) =>
      hosts.updateItem(
        mac,
        (host) =>
          host && { ...host, name, lastUsedMs: Date.now(), lastIp: ip, lastUsername: username },
      ),
    forgetHost: (mac) => hosts.updateItem(mac, () => null),
  };
}
