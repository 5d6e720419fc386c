import type { ReactNode } from 'react';

import type { ConfigField, ConfigValue } from '@controller/config/types';
import { getSubnetMask } from '@controller/network/subnet';
import { formatFieldValue, getFieldLabel } from '@features/editors/fieldText';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';

export function SettingSections({ profile }: { profile: SiteProfile }): ReactNode {
  const { t } = useTranslation();
  const { hostnamePrefix, network, server, time } = profile;

  function getRowProps(field: ConfigField, value: ConfigValue): TextRowProps {
    return { title: getFieldLabel(t, field), value: formatFieldValue(t, field, value, '') };
  }

  return (
    <>
      <ListSection title={t('editors.sections.network')}>
        <ValueRow {...getRowProps('network.mode', network.mode)} />
        {network.mode === 'static' && (
          <>
            <TextRow
              title={t('profiles.fields.profile.firstAddress')}
              value={network.firstAddress}
            />
            <TextRow title={t('profiles.fields.profile.lastAddress')} value={network.lastAddress} />
            <TextRow title={t('editors.subnetMask')} value={getSubnetMask(network.prefix)} />
            <TextRow {...getRowProps('network.gateway', network.gateway)} />
            <TextRow {...getRowProps('network.dns', network.dns)} />
          </>
        )}
        <TextRow title={t('profiles.fields.profile.hostnamePrefix')} value={hostnamePrefix} />
      </ListSection>
      <ListSection title={t('editors.sections.server')}>
        <TextRow {...getRowProps('server.host', server.host)} />
        <TextRow {...getRowProps('server.port', server.port)} />
        <ValueRow {...getRowProps('server.useTls', server.useTls)} />
      </ListSection>
      <ListSection title={t('editors.sections.time')}>
        <ValueRow {...getRowProps('time.timezone', time.timezone)} />
        <TextRow {...getRowProps('time.ntpServers', time.ntpServers)} />
      </ListSection>
    </>
  );
}

interface TextRowProps {
  title: string;
  value: string;
}

/** A value that the user typed, which may be empty. */
function TextRow({ title, value }: TextRowProps): ReactNode {
  const { t } = useTranslation();

  return value === '' ? (
    <ValueRow title={title} value={t('common.none')} />
  ) : (
    <ValueRow title={title} value={value} isMono isCopyable />
  );
}
