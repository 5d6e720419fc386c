import { useCalendars } from 'expo-localization';
import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';

import { createEmptyProfileInputs, createInputsFromConfig } from '@services/profiles/profileInputs';

import { ProfileForm } from './ProfileForm';
import { getSourceRunAtom } from './sourceRun';

/** Above the result of a verified run, it starts from that controller's settings. */
export function NewProfileScreen(): ReactNode {
  const phoneZone = useCalendars()[0].timeZone ?? 'UTC';
  const getSourceRun = useSetAtom(getSourceRunAtom);
  const [sourceRun] = useState(getSourceRun);
  const initialInputs = sourceRun
    ? createInputsFromConfig(sourceRun.config)
    : createEmptyProfileInputs(phoneZone);

  return <ProfileForm profile={null} sourceRun={sourceRun} initialInputs={initialInputs} />;
}
