export { RecordCheckScreen as default } from '@features/history/check/RecordCheckScreen';
