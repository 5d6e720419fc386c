import Constants from 'expo-constants';
import { z } from 'zod';

import type { BuildInfo } from '@services/adapters';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ diagnosticsEndpoint: z.string().optional() }),
});

export function readBuildInfo(): BuildInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return { appVersion: version, diagnosticsEndpoint: extra.diagnosticsEndpoint ?? null };
}
