import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { createInputsFromProfile } from '@services/profiles/profileInputs';

import { useRouteProfile } from '../useRouteProfile';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactNode {
  const profile = useRouteProfile();

  if (!profile) {
    return <Redirect href="/profiles" />;
  }
  const initialInputs = createInputsFromProfile(profile);
  return (
    <ProfileForm
      key={profile.id}
      profile={profile}
      sourceRun={null}
      initialInputs={initialInputs}
    />
  );
}
