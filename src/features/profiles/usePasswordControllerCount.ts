import { useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';

import { servicesAtom } from '@state/services';

/** How many controllers have, or may have, the profile's stored password. */
export function usePasswordControllerCount(profileId: string | null): number {
  const { profiles } = useAtomValue(servicesAtom);

  return useSyncExternalStore(
    (listener) => {
      const subscription = profiles.addSnapshotListener(listener);
      return () => subscription.remove();
    },
    () => (profileId === null ? 0 : profiles.countControllersWithPassword(profileId)),
  );
}
