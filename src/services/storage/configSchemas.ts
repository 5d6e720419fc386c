import { z } from 'zod';

// These are part of the stored formats, so they do not follow the controller protocol's schemas.

export const storedServerSchema = z.object({
  host: z.string(),
  port: z.number(),
  useTls: z.boolean(),
});

export const storedTimeSchema = z.object({
  ntpServers: z.array(z.string()),
  timezone: z.string(),
});
