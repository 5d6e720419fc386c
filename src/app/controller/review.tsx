export { ReviewScreen as default } from '@features/apply/review/ReviewScreen';
