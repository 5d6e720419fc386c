import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModeField } from '@features/editors/groups/ModeField';
import { NewPasswordFields } from '@features/editors/groups/NewPasswordFields';
import { ServerFields } from '@features/editors/groups/ServerFields';
import { SubnetFields } from '@features/editors/groups/SubnetFields';
import { TimeFields } from '@features/editors/groups/TimeFields';
import { KEYBOARD_TYPES } from '@features/editors/keyboardTypes';
import { createDoorHostname } from '@services/profiles/doorHostname';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { createSlug } from '@services/slug';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { Icon, type IconName } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';

import { ProfileTextField } from './ProfileTextField';
import type { ProfileGroupProps } from './useProfileForm';

interface ProfileFieldsProps {
  form: ProfileGroupProps;
  /** The stored profile, or null for a new one. */
  profile: SiteProfile | null;
}

export function ProfileFields({ form, profile }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ProfileTextField
        form={form}
        field="profile.name"
        autoFocus={profile === null}
        autoCapitalize="sentences"
        placeholder={t('profiles.form.namePlaceholder')}
      />
      <GroupHeading icon="git-network-outline" title={t('editors.sections.network')} />
      <NetworkFields {...form} />
      <GroupHeading icon="server-outline" title={t('editors.sections.server')} />
      <ServerFields {...form} />
      <GroupHeading icon="time-outline" title={t('editors.sections.time')} />
      <TimeFields {...form} />
      <GroupHeading icon="key-outline" title={t('profiles.password.title')} />
      <PasswordFields form={form} profile={profile} />
    </>
  );
}

function GroupHeading({ icon, title }: { icon: IconName; title: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Icon name={icon} color="accent" />
      <Text role="heading" variant="headline" style={styles.headingText}>
        {title}
      </Text>
    </View>
  );
}

function NetworkFields(form: ProfileGroupProps): ReactNode {
  const { t } = useTranslation();
  const doorName = t('profiles.form.exampleDoorName');
  const hostnamePrefix = createSlug(form.values['profile.hostnamePrefix']);
  const hostname = createDoorHostname(hostnamePrefix, doorName).value;
  const addressProps = { form, isMono: true, keyboardType: KEYBOARD_TYPES.ipv4WithPrefix };

  return (
    <>
      <ModeField {...form} />
      {form.values['network.mode'] === 'static' ? (
        <>
          <ProfileTextField {...addressProps} field="profile.firstAddress" />
          <ProfileTextField
            {...addressProps}
            field="profile.lastAddress"
            hint={t('profiles.form.rangeHint')}
          />
          <SubnetFields {...form} />
        </>
      ) : (
        <FieldMessage message={t('profiles.form.dhcpHint')} />
      )}
      <ProfileTextField
        form={form}
        field="profile.hostnamePrefix"
        isMono
        keyboardType={KEYBOARD_TYPES.host}
        placeholder={t('editors.optional')}
        hint={hostname && t('profiles.form.hostnameHint', { doorName, hostname })}
      />
    </>
  );
}

function PasswordFields({ form, profile }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const reference = profile?.passwordReference;

  if (!form.hasScreenLock) {
    return (
      <Banner
        tone="warning"
        title={t('settings.defaultPassword.noScreenLock.title')}
        message={`${t('settings.defaultPassword.noScreenLock.message')} ${t('profiles.password.omitted')}`}
      />
    );
  }
  if (reference?.isInvalidated) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('settings.defaultPassword.invalidated.title')}
          message={t('settings.defaultPassword.invalidated.message')}
        />
        <NewPasswordFields {...form} hint={t('profiles.password.hints.invalidated')} />
      </>
    );
  }
  const hint = t(`profiles.password.hints.${reference ? 'stored' : 'none'}`);
  return <NewPasswordFields {...form} hint={hint} />;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  headingText: { flex: 1 },
});
