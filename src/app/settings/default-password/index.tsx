export { DefaultPasswordScreen as default } from '@features/settings/defaultPassword/DefaultPasswordScreen';
