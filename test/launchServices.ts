import { createServices, type Services } from '@services/createServices';

import { createTestAdapters } from './createTestAdapters';

/** The services as the app has them after launch. */
export async function launchServices(
  options?: Parameters<typeof createTestAdapters>[0],
): Promise<Services> {
  const services = createServices(createTestAdapters(options));
  await services.storedData.loadStoredData();
  return services;
}
