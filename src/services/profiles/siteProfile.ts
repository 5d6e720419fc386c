import { z } from 'zod';

import { passwordReferenceSchema } from '../credentials/passwordReference';
import { storedServerSchema, storedTimeSchema } from '../storage/configSchemas';
import type { CollectionDefinition } from '../storage/storedCollection';

const staticNetworkSchema = z.object({
  mode: z.literal('static'),
  /** The range includes both ends, which lie in one subnet. */
  firstAddress: z.ipv4(),
  lastAddress: z.ipv4(),
  prefix: z.int().min(0).max(32),
  gateway: z.ipv4().nullable(),
  dns: z.array(z.string()),
});

const siteProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Without the hyphen that joins it to a door name. May be empty. */
  hostnamePrefix: z.string(),
  network: z.discriminatedUnion('mode', [
    z.object({ mode: z.literal('dhcp') }),
    staticNetworkSchema,
  ]),
  server: storedServerSchema,
  time: storedTimeSchema,
  passwordReference: passwordReferenceSchema.nullable(),
});

export type SiteProfile = Readonly<z.infer<typeof siteProfileSchema>>;

export type StaticProfileNetwork = z.infer<typeof staticNetworkSchema>;

export type ProfileSettings = Omit<SiteProfile, 'id' | 'passwordReference'>;

export const PROFILES_DEFINITION: CollectionDefinition<SiteProfile> = {
  keyPrefix: 'profile.',
  schema: siteProfileSchema,
  migrations: [],
  getId: (profile) => profile.id,
  compareItems: (first, second) => first.name.localeCompare(second.name),
};
