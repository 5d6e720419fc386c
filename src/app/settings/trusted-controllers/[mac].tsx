export { TrustedHostScreen as default } from '@features/settings/trustedHosts/TrustedHostScreen';
