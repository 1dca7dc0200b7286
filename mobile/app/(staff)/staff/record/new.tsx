export { NewRecordScreen as default } from '@/features/records/screens/NewRecordScreen';
