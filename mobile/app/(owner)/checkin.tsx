export { ScanScreen as default } from '@/features/checkin/screens/ScanScreen';
