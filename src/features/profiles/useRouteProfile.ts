import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { SiteProfile } from '@services/profiles/siteProfile';
import { profilesAtom } from '@state/snapshots';

/** The profile that the route names. A deleted one stays while its screen slides away. */
export function useRouteProfile(): SiteProfile | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useAtomValue(profilesAtom).find((candidate) => candidate.id === id);
  const [lastProfile, setLastProfile] = useState(profile);
  if (profile && profile !== lastProfile) {
    setLastProfile(profile);
  }
  return lastProfile;
}
