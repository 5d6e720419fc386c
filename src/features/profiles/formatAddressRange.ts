import type { SiteProfile } from '@services/profiles/siteProfile';
import type { Translate } from '@shared/i18n/translate';

/** `10.20.4.60–99`, `10.20.4.60 – 10.20.5.99` or `DHCP`. */
export function formatAddressRange(t: Translate, { network }: SiteProfile): string {
  if (network.mode === 'dhcp') {
    return t('editors.modes.dhcp');
  }
  const { firstAddress, lastAddress } = network;
  const firstThreeOctets = firstAddress.replace(/\d+$/, '');
  return lastAddress.startsWith(firstThreeOctets)
    ? `${firstAddress}–${lastAddress.slice(firstThreeOctets.length)}`
    : `${firstAddress} – ${lastAddress}`;
}
