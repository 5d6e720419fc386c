import { SITE_PROFILE_PASSWORD } from '@dev/simulator/credentials';
import type { Services } from '@services/createServices';
import type { ProfileUsage } from '@services/history/historyStore';

import { createProfileSettings } from './fixtures/createProfileSettings';

/** Creates the only profile, with `SITE_PROFILE_PASSWORD`. Resolves with a run's reference to it. */
export async function storeProfilePassword({ profiles }: Services): Promise<ProfileUsage> {
  const settings = createProfileSettings();
  await profiles.saveProfile({ profileId: null, settings, newPassword: SITE_PROFILE_PASSWORD }, '');
  const [{ id, name, passwordReference }] = profiles.getSnapshot();
  return { id, name, passwordId: passwordReference.id };
}
