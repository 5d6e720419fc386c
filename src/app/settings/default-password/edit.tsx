export { PasswordFormScreen as default } from '@features/settings/defaultPassword/CredentialFormScreen';
