import { z } from 'zod';

import { sanitizeDisplayText } from './announcement';
import { overrideSecurity } from '../config/configChange';
import { controllerConfigSchema } from '../config/schema';
import type { ControllerConfig } from '../config/types';
import { normalizeMac } from '../network/mac';
import type { ControllerIdentity } from '../session/types';
import { removeControlCharacters } from '../text';

export const MAX_REASON_LENGTH = 300;

/** The last millisecond of the year 9999. Date formatters throw on values far beyond it. */
const MAX_EPOCH_MS = 253_402_300_799_999;

const displayTextSchema = z.string().transform(sanitizeDisplayText);

const identitySchema = z.object({
  mac: z.string().transform(normalizeMac).pipe(z.string()),
  model: displayTextSchema,
  firmware: displayTextSchema,
  name: displayTextSchema,
});

const clockSchema = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.int().max(MAX_EPOCH_MS));

function parseJsonOutput<Value>(stdout: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(stdout));
  } catch {
    return null;
  }
}

export function parseIdentifyOutput(stdout: string): ControllerIdentity | null {
  return parseJsonOutput(stdout, identitySchema);
}

/** Drops a password that the controller echoes, so that it is never stored or written back. */
export function parseConfigOutput(stdout: string): ControllerConfig | null {
  const config = parseJsonOutput(stdout, controllerConfigSchema);
  return config && overrideSecurity(config, { newPassword: null });
}

export function parseClockOutput(stdout: string): number | null {
  return clockSchema.safeParse(stdout).data ?? null;
}

/** Makes the stderr of `doorctl apply` fit for display: one line of limited length. */
export function parseRejectionReason(stderr: string): string {
  const line = removeControlCharacters(stderr.replace(/\s/g, ' ')).replace(/ +/g, ' ').trim();
  return Array.from(line).slice(0, MAX_REASON_LENGTH).join('').trim();
}
