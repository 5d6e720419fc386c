import type { ReactNode } from 'react';

import type { ConfigField, ConfigValue } from '@controller/config/types';
import { getSubnetMask } from '@controller/network/subnet';
import { formatFieldValue, getFieldLabel } from '@features/editors/fieldText';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { OptionalValueRow } from '@shared/ui/list/OptionalValueRow';
import { ValueRow } from '@shared/ui/list/ValueRow';

export function SettingSections({ profile }: { profile: SiteProfile }): ReactNode {
  const { t } = useTranslation();
  const { hostnamePrefix, network, server, time } = profile;

  function getRowProps(field: ConfigField, value: ConfigValue): { title: string; value: string } {
    return { title: getFieldLabel(t, field), value: formatFieldValue(t, field, value, '') };
  }

  return (
    <>
      <ListSection title={t('editors.sections.network')}>
        <ValueRow {...getRowProps('network.mode', network.mode)} />
        {network.mode === 'static' && (
          <>
            <OptionalValueRow
              title={t('profiles.fields.profile.firstAddress')}
              value={network.firstAddress}
            />
            <OptionalValueRow
              title={t('profiles.fields.profile.lastAddress')}
              value={network.lastAddress}
            />
            <OptionalValueRow
              title={t('editors.subnetMask')}
              value={getSubnetMask(network.prefix)}
            />
            <OptionalValueRow {...getRowProps('network.gateway', network.gateway)} />
            <OptionalValueRow {...getRowProps('network.dns', network.dns)} />
          </>
        )}
        <OptionalValueRow
          title={t('profiles.fields.profile.hostnamePrefix')}
          value={hostnamePrefix}
        />
      </ListSection>
      <ListSection title={t('editors.sections.server')}>
        <OptionalValueRow {...getRowProps('server.host', server.host)} />
        <OptionalValueRow {...getRowProps('server.port', server.port)} />
        <ValueRow {...getRowProps('server.useTls', server.useTls)} />
      </ListSection>
      <ListSection title={t('editors.sections.time')}>
        <ValueRow {...getRowProps('time.timezone', time.timezone)} />
        <OptionalValueRow {...getRowProps('time.ntpServers', time.ntpServers)} />
      </ListSection>
    </>
  );
}
