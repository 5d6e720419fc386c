import { z } from 'zod';

export const passwordReferenceSchema = z.object({
  /** Random, so it says nothing about the password. A replacement gets another one. */
  id: z.string(),
  slotIndex: z.int().min(0),
  /** `biometrics`: the keystore prompts. `screenLock`: the app prompts before it reads. */
  protection: z.enum(['biometrics', 'screenLock']),
  updatedAtMs: z.number(),
  /** True once a read has found that the keystore lost the password. */
  isInvalidated: z.boolean(),
});

/** What is known about a stored password without a prompt. It lives outside the keystore. */
export type PasswordReference = Readonly<z.infer<typeof passwordReferenceSchema>>;
