export { TrustedHostsScreen as default } from '@features/settings/trustedHosts/TrustedHostsScreen';
