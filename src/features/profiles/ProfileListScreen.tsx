import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SiteProfile } from '@services/profiles/siteProfile';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';
import { Button } from '@shared/ui/Button';
import { DetailLine } from '@shared/ui/DetailLine';
import { EmptyState } from '@shared/ui/EmptyState';
import { EmptyProfilesIllustration } from '@shared/ui/illustrations/emptyListIllustrations';
import { ListCell } from '@shared/ui/list/ListCell';
import { SectionFooter } from '@shared/ui/list/ListSection';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { SwipeRow } from '@shared/ui/list/SwipeRow';
import { ListScreen } from '@shared/ui/screen/ListScreen';
import { Text } from '@shared/ui/Text';
import { profilesAtom } from '@state/snapshots';

import { DeleteProfileSheet } from './DeleteProfileSheet';
import { formatAddressRange } from './formatAddressRange';
import { openProfile } from './profileRoutes';

export function ProfileListScreen(): ReactNode {
  const { t } = useTranslation();
  const profiles = useAtomValue(profilesAtom);
  const [profileToDelete, setProfileToDelete] = useState<SiteProfile | null>(null);

  return (
    <>
      <ListScreen
        title={t('profiles.title')}
        onBack={goBack}
        data={profiles}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === profiles.length - 1}>
            <ProfileRow profile={item} onDelete={setProfileToDelete} />
          </ListCell>
        )}
        listFooter={profiles.length > 0 ? <SectionFooter text={t('profiles.listFooter')} /> : null}
        emptyState={
          <EmptyState
            graphic={<EmptyProfilesIllustration />}
            title={t('profiles.empty.title')}
            message={t('profiles.empty.message')}
          />
        }
        footer={
          <Button
            icon="add"
            label={t('profiles.add')}
            onPress={() => router.navigate('/profiles/new')}
          />
        }
      />
      {profileToDelete && (
        <DeleteProfileSheet profile={profileToDelete} onClose={() => setProfileToDelete(null)} />
      )}
    </>
  );
}

interface ProfileRowProps {
  profile: SiteProfile;
  onDelete: (profile: SiteProfile) => void;
}

function ProfileRow({ profile, onDelete }: ProfileRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, server, passwordReference } = profile;
  const details = [formatAddressRange(t, profile), server.host];
  const isErased = passwordReference?.isInvalidated;
  const passwordLabel =
    passwordReference && t(`profiles.password.${isErased ? 'erased' : 'included'}`);

  return (
    <SwipeRow
      aria-label={name}
      aria-valuetext={[...details, passwordLabel].filter(Boolean).join(', ')}
      leading={<RowIcon icon="business-outline" />}
      hasChevron
      deleteLabel={t('common.delete')}
      onDelete={() => onDelete(profile)}
      onPress={() => openProfile(id)}
    >
      <Text variant="headline">{name}</Text>
      <DetailLine details={details} />
      {passwordLabel !== null && (
        <View style={styles.badgeLine}>
          <Badge
            icon={isErased ? 'warning' : 'key'}
            tone={isErased ? 'warning' : 'neutral'}
            label={passwordLabel}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  badgeLine: { flexDirection: 'row', marginTop: SPACING.xs },
});
