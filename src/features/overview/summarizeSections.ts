import type { ConfigSection, ControllerConfig } from '@controller/config/types';
import { formatControllerAddress } from '@features/editors/fieldText';
import type { Translate } from '@shared/i18n/translate';
import type { IconName } from '@shared/ui/Icon';

export interface SectionSummary {
  section: ConfigSection;
  icon: IconName;
  value: string;
  caption: string;
}

/** What the tiles show: the active config, never the pending edits. */
export function summarizeSections(
  t: Translate,
  { network, server, time, security }: ControllerConfig,
): SectionSummary[] {
  return [
    {
      section: 'network',
      icon: 'git-network-outline',
      value: formatControllerAddress(t, network),
      caption: t(`editors.modes.${network.mode}`),
    },
    {
      section: 'server',
      icon: 'server-outline',
      value: server.host || t('common.none'),
      caption: t(`overview.tiles.${server.useTls ? 'tlsOn' : 'tlsOff'}`, { port: server.port }),
    },
    {
      section: 'time',
      icon: 'time-outline',
      value: time.timezone,
      caption: t('overview.tiles.timeServerCount', { count: time.ntpServers.length }),
    },
    {
      section: 'security',
      icon: 'shield-checkmark-outline',
      value: t(`overview.tiles.${security.sshEnabled ? 'sshOn' : 'sshOff'}`),
      caption: t('overview.tiles.password'),
    },
  ];
}
