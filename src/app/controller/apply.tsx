export { ApplyScreen as default } from '@features/apply/ApplyScreen';
