export { ProfileListScreen as default } from '@features/profiles/ProfileListScreen';
