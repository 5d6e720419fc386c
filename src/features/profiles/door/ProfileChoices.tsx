import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { RadioRow } from '@shared/ui/list/RadioRow';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { profilesAtom } from '@state/snapshots';

import { formatAddressRange } from '../formatAddressRange';

interface ProfileChoicesProps {
  selectedProfileId: string;
  onSelect: (profileId: string) => void;
}

export function ProfileChoices({ selectedProfileId, onSelect }: ProfileChoicesProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useAtomValue(profilesAtom);

  return (
    <ListSection>
      {profiles.map((profile) => (
        <RadioRow
          key={profile.id}
          title={profile.name}
          subtitle={formatAddressRange(t, profile)}
          leading={<RowIcon icon="business-outline" />}
          isSelected={profile.id === selectedProfileId}
          onSelect={() => onSelect(profile.id)}
        />
      ))}
    </ListSection>
  );
}
