export { UsernameFormScreen as default } from '@features/settings/defaultPassword/CredentialFormScreen';
