export { DisplaysScreen as default } from '@/features/checkin/screens/DisplaysScreen';
