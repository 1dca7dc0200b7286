export { RecordScreen as default } from '@/features/records/screens/RecordScreen';
